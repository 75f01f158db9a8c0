import type { SqlConnection } from '@/services/DatabaseService';

import { withTransaction } from './database';
import { StorageOpenError } from './StorageOpenError';

/** Applies all pending `migrations` in one transaction, so that a failure leaves the database unchanged. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new StorageOpenError('newerVersion');
  if (version === migrations.length) return;

  try {
    await withTransaction(connection, async () => {
      for (const script of migrations.slice(version)) await connection.execAsync(script);
      await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
    });
  } catch (cause) {
    throw new StorageOpenError('migrationFailed', { cause });
  }
}
