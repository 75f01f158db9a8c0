import { extname } from 'node:path';
import { SHARE_ENV } from 'node:worker_threads';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { ApiError } from '../api-error.js';
import { MAXIMUM_QUEUED_PHOTOS, OVERLOAD_RETRY_AFTER_SECONDS } from '../limits.js';
import type { Recognizer } from '../recognizer/index.js';
import type { RecognitionResult } from './worker.js';

/** The extension is .ts under tsx and .js in the build. */
const WORKER_URL = new URL(`./worker${extname(import.meta.url)}`, import.meta.url);
/** One worker uses two cores, and a second would add over 100 MB. A larger machine runs more instances. */
const WORKER_COUNT = 1;
/** sharp decodes one photo on its own thread while the networks read the other. */
const CONCURRENT_PHOTO_COUNT = 2;
/** A small young generation is collected often, which releases the large tensors that it refers to. */
const YOUNG_GENERATION_MEGABYTES = 3;

/** `recognizePhoto` rejects with an `ApiError` when the queue is full or the photo cannot be decoded. */
export interface RecognizerPool extends Recognizer {
  close(): Promise<void>;
}

/** Inference blocks its thread, so it runs in a worker, and the main thread stays free to answer and refuse. */
export async function startRecognizerPool(logger: Logger): Promise<RecognizerPool> {
  // libvips would otherwise keep recent photos in a process-wide cache.
  sharp.cache(false);

  const pool = new Piscina<Uint8Array | undefined, unknown>({
    filename: WORKER_URL.href,
    minThreads: WORKER_COUNT,
    maxThreads: WORKER_COUNT,
    concurrentTasksPerWorker: CONCURRENT_PHOTO_COUNT,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MEGABYTES },
    // A worker's process.env is otherwise a copy, and onnxruntime would not see its telemetry switch.
    env: SHARE_ENV,
    // An idle worker keeps running its event loop, on which earlier photos' native buffers are freed.
    atomics: 'disabled',
  });
  pool.on('error', (error) => logger.error({ err: error }, 'Recognition worker failed'));

  const modelVersion = (await pool.run(undefined, { name: 'getModelVersion' })) as string;

  return {
    modelVersion,
    async recognizePhoto(jpeg) {
      if (pool.queueSize >= MAXIMUM_QUEUED_PHOTOS) {
        throw new ApiError('overloaded', 'The recognition queue is full', OVERLOAD_RETRY_AFTER_SECONDS);
      }
      const result = (await pool.run(jpeg)) as RecognitionResult;
      if (!result.isDecodable) throw new ApiError('corrupt_image', 'The JPEG data is truncated or corrupt');
      return result.lines;
    },
    close: () => pool.close(),
  };
}
