import type { RequestHandler } from 'express';
import { ApiError } from '../api-error.js';
import { MAXIMUM_CONCURRENT_UPLOADS, OVERLOAD_RETRY_AFTER_SECONDS } from '../limits.js';
import type { Recognizer } from '../recognizer/index.js';
import { validateJpeg } from './jpeg-validation.js';
import { receiveImage } from './upload.js';

/** Handles POST /ocr. */
export function createRecognitionHandler(recognizer: Recognizer, uploadTimeoutMs: number): RequestHandler {
  let uploadCount = 0;

  return async (request, response) => {
    if (uploadCount >= MAXIMUM_CONCURRENT_UPLOADS) {
      throw new ApiError('overloaded', 'Too many uploads are in progress', OVERLOAD_RETRY_AFTER_SECONDS);
    }
    uploadCount += 1;
    try {
      const jpeg = await receiveImage(request, response, uploadTimeoutMs);
      await validateJpeg(jpeg);
      const lines = await recognizer.recognizePhoto(jpeg);
      response.locals.outcome = lines.length > 0 ? 'recognized' : 'no_values';
      response.json({ lines });
    } finally {
      uploadCount -= 1;
    }
  };
}
