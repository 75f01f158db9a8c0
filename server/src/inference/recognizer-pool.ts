import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { SHARE_ENV } from 'node:worker_threads';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { ApiError } from '../api-error.js';
import { MAXIMUM_QUEUED_PHOTOS_PER_WORKER, OVERLOAD_RETRY_AFTER_SECONDS } from '../limits.js';
import type { Recognizer } from '../recognizer/index.js';
import type { RecognitionResult } from './worker.js';

/** The extension is .ts under tsx and .js in the build. */
const WORKER_URL = new URL(`./worker${extname(import.meta.url)}`, import.meta.url);
/** Each worker holds its own copy of the networks. A larger machine runs more instances. */
const MAXIMUM_WORKER_COUNT = 2;

/** `recognizePhoto` rejects with an `ApiError` when the queue is full or the photo cannot be decoded. */
export interface RecognizerPool extends Recognizer {
  close(): Promise<void>;
}

/** Inference blocks its thread, so it runs in workers, and the main thread stays free to answer and refuse. */
export async function startRecognizerPool(logger: Logger): Promise<RecognizerPool> {
  // libvips would otherwise keep recent photos in a process-wide cache.
  sharp.cache(false);

  const workerCount = Math.min(MAXIMUM_WORKER_COUNT, availableParallelism());
  const pool = new Piscina<Uint8Array | undefined, unknown>({
    filename: WORKER_URL.href,
    minThreads: workerCount,
    maxThreads: workerCount,
    // A worker's process.env is otherwise a copy, and onnxruntime would not see its telemetry switch.
    env: SHARE_ENV,
    // An idle worker must keep running its event loop, which frees the buffers of earlier photos.
    atomics: 'disabled',
  });
  pool.on('error', (error) => logger.error({ err: error }, 'Recognition worker failed'));

  // One task for each worker, so that all have loaded the networks before the first request.
  const [modelVersion] = await Promise.all(
    Array.from(
      { length: workerCount },
      () => pool.run(undefined, { name: 'getModelVersion' }) as Promise<string>,
    ),
  );

  return {
    modelVersion,
    async recognizePhoto(jpeg) {
      if (pool.queueSize >= workerCount * MAXIMUM_QUEUED_PHOTOS_PER_WORKER) {
        throw new ApiError('overloaded', 'The recognition queue is full', OVERLOAD_RETRY_AFTER_SECONDS);
      }
      const result = (await pool.run(jpeg)) as RecognitionResult;
      if (!result.isDecodable) throw new ApiError('corrupt_image', 'The JPEG data is truncated or corrupt');
      return result.lines;
    },
    close: () => pool.close(),
  };
}
