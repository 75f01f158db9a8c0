import { finished } from 'node:stream/promises';
import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../api-error.js';

const DISCARD_TIMEOUT_MS = 300;

/** Many clients read no reply until they have sent their body, and would report a broken pipe instead. */
async function discardBody(request: Request): Promise<void> {
  request.unpipe().resume();
  await Promise.allSettled([finished(request, { signal: AbortSignal.timeout(DISCARD_TIMEOUT_MS) })]);
}

/** Sends every failure as the `ErrorReply` of openapi.yaml. An unexpected error's details go only to the log. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return async (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    if (!(error instanceof ApiError)) logger.error({ err: error }, 'Request failed');
    const { status, code, message, retryAfterSeconds } =
      error instanceof ApiError ? error : new ApiError('internal_error', 'The server failed unexpectedly');

    await discardBody(request);
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    if (code === 'upload_timeout') response.set('Connection', 'close');
    response.locals.outcome = code;
    response.status(status).json({ code, message });
  };
}
