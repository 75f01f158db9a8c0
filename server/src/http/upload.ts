import type { Request, Response } from 'express';
import multer from 'multer';
import pTimeout from 'p-timeout';
import { ApiError } from '../api-error.js';
import { describeError } from '../errors.js';
import { MAXIMUM_FILE_BYTES } from '../limits.js';

/** The file, with room for multipart boundaries and headers. */
const MAXIMUM_BODY_BYTES = MAXIMUM_FILE_BYTES + 64 * 1024;

const parseMultipartBody = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAXIMUM_FILE_BYTES, files: 1, fields: 8, fieldSize: 1024, fieldNestingDepth: 0 },
}).single('image');

function createFileTooLargeError(): ApiError {
  return new ApiError('file_too_large', `The image file exceeds the limit of ${MAXIMUM_FILE_BYTES} bytes`);
}

function createMissingImageError(): ApiError {
  return new ApiError(
    'missing_image',
    'The body must be multipart/form-data with a file in the "image" field',
  );
}

function translateParserError(error: unknown): ApiError {
  const code = error instanceof multer.MulterError ? error.code : undefined;
  if (code === 'LIMIT_FILE_SIZE') return createFileTooLargeError();
  if (code === 'LIMIT_UNEXPECTED_FILE') return createMissingImageError();
  return new ApiError('malformed_upload', `The multipart body is invalid: ${describeError(error)}`);
}

function readImageField(request: Request, response: Response): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    void parseMultipartBody(request, response, (error: unknown) => {
      if (error) reject(translateParserError(error));
      else if (request.file) resolve(request.file.buffer);
      else reject(createMissingImageError());
    });
    // multer reports an oversized file only after the whole body, which has no bound when it is chunked.
    let receivedByteCount = 0;
    request.on('data', (chunk: Buffer) => {
      receivedByteCount += chunk.length;
      if (receivedByteCount > MAXIMUM_BODY_BYTES) reject(createFileTooLargeError());
    });
  });
}

/** Reads the `image` file of a multipart body into memory. Rejects with an `ApiError`. */
export async function receiveImage(request: Request, response: Response, timeoutMs: number): Promise<Buffer> {
  if (Number(request.get('Content-Length')) > MAXIMUM_BODY_BYTES) throw createFileTooLargeError();
  // A client that left before this point emits no further event, and multer would wait for the timeout.
  if (request.destroyed) throw new ApiError('malformed_upload', 'The client closed the connection');
  return pTimeout(readImageField(request, response), {
    milliseconds: timeoutMs,
    message: new ApiError('upload_timeout', `The body did not arrive within ${timeoutMs} ms`),
  });
}
