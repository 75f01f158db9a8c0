import type { RequestHandler } from 'express';

declare module 'express-serve-static-core' {
  interface Locals {
    /** `recognized`, `no_values` or an error code. Logs and counts say nothing more about a photo. */
    outcome?: string;
  }
}

interface RequestSummary {
  /** Undefined when the client left before the reply. */
  status: number | undefined;
  outcome: string;
  durationMs: number;
}

/** Calls `onCompletion` when a request has been answered or its client has disconnected. */
export function observeRequests(onCompletion: (summary: RequestSummary) => void): RequestHandler {
  return (_request, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const { headersSent, statusCode, locals } = response;
      onCompletion(
        headersSent && locals.outcome
          ? { status: statusCode, outcome: locals.outcome, durationMs }
          : { status: undefined, outcome: 'cancelled', durationMs },
      );
    });
    next();
  };
}
