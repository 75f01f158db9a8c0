import { pino } from 'pino';
import { test } from 'vitest';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/temporary-database.js';
import { type Config, parseConfig } from '../../src/config.js';
import { applyMigrations } from '../../src/database/migrations.js';
import { type RecognizerPool, startRecognizerPool } from '../../src/inference/recognizer-pool.js';
import type { Recognizer } from '../../src/recognizer/index.js';
import { startServer } from '../../src/server.js';
import { createClient } from './client.js';
import { type DatabaseProxy, startDatabaseProxy } from './database-proxy.js';

async function startTestServer(config: Config, recognizer: Recognizer) {
  const logEntries: Record<string, unknown>[] = [];
  const logger = pino(
    { base: null, timestamp: false },
    { write: (line) => logEntries.push(JSON.parse(line)) },
  );
  const server = await startServer(config, recognizer, logger);
  const url = `http://127.0.0.1:${server.port}`;
  let stopPromise: Promise<void> | undefined;
  return { ...createClient(url), url, logEntries, stop: () => (stopPromise ??= server.stop()) };
}

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface Fixtures {
  /** The real model, loaded once per test file. */
  recognizer: RecognizerPool;
  emptyDatabase: TemporaryDatabase;
  /** `emptyDatabase` after the migrations. */
  database: TemporaryDatabase;
  proxy: DatabaseProxy;
  createServer: (overrides?: Partial<Config>, recognizer?: Recognizer) => Promise<TestServer>;
  server: TestServer;
}

/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from its destructuring pattern. */
export const it = test.extend<Fixtures>({
  recognizer: [
    async ({}, use) => {
      const pool = await startRecognizerPool(pino());
      await use(pool);
      await pool.close();
    },
    { scope: 'file' },
  ],
  emptyDatabase: async ({}, use) => {
    const database = await createTemporaryDatabase();
    await use(database);
    await database.drop();
  },
  database: async ({ emptyDatabase }, use) => {
    await applyMigrations(emptyDatabase.url);
    await use(emptyDatabase);
  },
  proxy: async ({ database }, use) => {
    const proxy = await startDatabaseProxy(database.url);
    await use(proxy);
    proxy.close();
  },
  createServer: async ({ database, recognizer }, use) => {
    const config = parseConfig({ DATABASE_URL: database.url, PORT: '0', RATE_LIMIT_PER_MINUTE: '1000' });
    const servers: TestServer[] = [];
    await use(async (overrides, serverRecognizer = recognizer) => {
      const server = await startTestServer({ ...config, ...overrides }, serverRecognizer);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },
  server: async ({ createServer }, use) => use(await createServer()),
});
