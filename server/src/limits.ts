// openapi.yaml and docs/server.md state these values.

export const MAXIMUM_FILE_BYTES = 5 * 1024 * 1024;
export const MAXIMUM_PIXEL_COUNT = 16_000_000;

/** Bounds the memory held by photos that are arriving, queued or being read. */
export const MAXIMUM_CONCURRENT_UPLOADS = 64;
/** Bounds the wait for inference to about a second. */
export const MAXIMUM_QUEUED_PHOTOS = 16;
export const OVERLOAD_RETRY_AFTER_SECONDS = 1;

/** The app gives up after the same time. */
export const UPLOAD_TIMEOUT_MS = 15_000;
/** The longest that a reply waits for PostgreSQL. */
export const DATABASE_WAIT_TIMEOUT_MS = 400;
