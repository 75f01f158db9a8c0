import type { RequestHandler } from 'express';
import { type AugmentedRequest, ipKeyGenerator, rateLimit, type Store } from 'express-rate-limit';
import { ApiError } from '../api-error.js';

const WINDOW_MS = 60_000;

/** Allows each IPv4 address, or IPv6 /56 subnet, `limitPerMinute` requests in the minute after its first one. */
export function createRateLimiter(store: Store, limitPerMinute: number): RequestHandler {
  return rateLimit({
    store,
    windowMs: WINDOW_MS,
    limit: limitPerMinute,
    legacyHeaders: false,
    // `ip` is undefined once the client has disconnected.
    keyGenerator: (request) => ipKeyGenerator(request.ip ?? ''),
    handler: (request, _response, next) => {
      const { resetTime } = (request as AugmentedRequest).rateLimit;
      const remainingMs = resetTime ? resetTime.getTime() - Date.now() : WINDOW_MS;
      const retryAfterSeconds = Math.max(1, Math.ceil(remainingMs / 1000));
      next(
        new ApiError('rate_limited', `The limit is ${limitPerMinute} requests per minute`, retryAfterSeconds),
      );
    },
  });
}
