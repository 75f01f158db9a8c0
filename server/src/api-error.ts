const STATUS_BY_CODE = {
  missing_image: 400,
  empty_image: 400,
  malformed_upload: 400,
  not_found: 404,
  upload_timeout: 408,
  file_too_large: 413,
  too_many_pixels: 413,
  not_jpeg: 415,
  corrupt_image: 422,
  rate_limited: 429,
  internal_error: 500,
  overloaded: 503,
} as const;

/** An `ErrorReply` of openapi.yaml. `message` is sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;

  constructor(
    readonly code: keyof typeof STATUS_BY_CODE,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}
