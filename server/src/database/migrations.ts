import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { describeError, StartupError } from '../errors.js';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;

function ignoreMessage(): void {}

/** Applies the pending migrations in one transaction and returns their names. Concurrent calls take turns. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  try {
    const migrations = await runner({
      databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: ignoreMessage,
    });
    return migrations.map(({ name }) => name);
  } catch (error) {
    throw new StartupError(`Cannot migrate the database at DATABASE_URL: ${describeError(error)}`);
  }
}
