import type { Logger } from 'pino';
import type { Config } from './config.js';
import { DailyCounts } from './database/daily-counts.js';
import { Database } from './database/database.js';
import { RateLimitStore } from './database/rate-limit-store.js';
import { createApp } from './http/app.js';
import { startListener } from './http/listener.js';
import { startPeriodicTask } from './periodic-task.js';
import type { Recognizer } from './recognizer/index.js';

const COUNT_FLUSH_INTERVAL_MS = 1_000;
const WINDOW_CLEANUP_INTERVAL_MS = 30_000;

interface RunningServer {
  port: number;
  /** Answers the requests in progress, stores their counts and closes the database connections. */
  stop(): Promise<void>;
}

/** Starts the API and its database upkeep. PostgreSQL need not be reachable. */
export async function startServer(
  config: Config,
  recognizer: Recognizer,
  logger: Logger,
): Promise<RunningServer> {
  const database = new Database(config.databaseUrl, logger);
  const dailyCounts = new DailyCounts(database, recognizer.modelVersion);
  const rateLimitStore = new RateLimitStore(database);
  const app = createApp({ config, logger, recognizer, database, dailyCounts, rateLimitStore });
  const listener = await startListener(app, config.port);
  const tasks = [
    startPeriodicTask(() => dailyCounts.flush(), COUNT_FLUSH_INTERVAL_MS),
    startPeriodicTask(() => rateLimitStore.deleteExpiredWindows(), WINDOW_CLEANUP_INTERVAL_MS),
  ];

  return {
    port: listener.port,
    async stop() {
      await listener.close();
      await Promise.all(tasks.map((task) => task.stop()));
      await dailyCounts.flush();
      rateLimitStore.shutdown();
      await database.close();
    },
  };
}
