import { pino } from 'pino';
import type { Config } from './config.js';
import { startRecognizerPool } from './inference/recognizer-pool.js';
import { startServer } from './server.js';

/** The listeners stay, because npm forwards a signal that the terminal has also sent to this process. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

/** Serves until SIGTERM or SIGINT, then stops gracefully. */
export async function runServer(config: Config): Promise<void> {
  const logger = pino({ timestamp: pino.stdTimeFunctions.isoTime });
  const stopSignal = waitForStopSignal();
  const recognizerPool = await startRecognizerPool(logger);
  try {
    const server = await startServer(config, recognizerPool, logger);
    logger.info({ port: server.port, modelVersion: recognizerPool.modelVersion }, 'Server listening');
    logger.info({ signal: await stopSignal }, 'Server stopping');
    await server.stop();
  } finally {
    await recognizerPool.close();
  }
  logger.info('Server stopped');
}
