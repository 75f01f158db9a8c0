import cors from 'cors';
import express, { type Express } from 'express';
import type { Store } from 'express-rate-limit';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { ApiError } from '../api-error.js';
import type { Config } from '../config.js';
import type { DailyCounts } from '../database/daily-counts.js';
import type { Database } from '../database/database.js';
import type { Recognizer } from '../recognizer/index.js';
import { createErrorHandler } from './error-handler.js';
import { createRateLimiter } from './rate-limiter.js';
import { createRecognitionHandler } from './recognition-handler.js';
import { observeRequests } from './request-observer.js';

interface AppDependencies {
  config: Config;
  logger: Logger;
  recognizer: Recognizer;
  database: Database;
  dailyCounts: DailyCounts;
  rateLimitStore: Store;
}

export function createApp(dependencies: AppDependencies): Express {
  const { config, logger, recognizer, database, dailyCounts, rateLimitStore } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);

  app.use(helmet());
  // The API has no cookies or credentials, so any origin may call it.
  app.use(cors({ methods: ['GET', 'POST'], exposedHeaders: ['Retry-After'] }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    const isDatabaseUp = await database.isAvailable();
    response.json({
      status: isDatabaseUp ? 'ok' : 'degraded',
      database: isDatabaseUp ? 'up' : 'down',
      modelVersion: recognizer.modelVersion,
    });
  });

  app.post(
    '/ocr',
    observeRequests((summary) => {
      logger.info(summary, 'POST /ocr');
      dailyCounts.recordRequest(summary.outcome, summary.durationMs);
    }),
    createRateLimiter(rateLimitStore, config.rateLimitPerMinute),
    createRecognitionHandler(recognizer, config.uploadTimeoutMs),
  );

  app.use(() => {
    throw new ApiError('not_found', 'The API has only POST /ocr and GET /health');
  });
  app.use(createErrorHandler(logger));
  return app;
}
