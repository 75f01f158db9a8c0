import { describe, expect } from 'vitest';
import { MAXIMUM_CONCURRENT_UPLOADS } from '../src/limits.js';
import { it } from './support/fixtures.js';
import { PRESSURE_LINES, PRESSURE_PHOTO } from './support/photos.js';

function repeatConcurrently<Result>(count: number, action: () => Promise<Result>) {
  return Array.from({ length: count }, action);
}

describe('overload', () => {
  it('refuses photos beyond the queue bound', async ({ recognizer }) => {
    const results = await Promise.allSettled(
      repeatConcurrently(40, () => recognizer.recognizePhoto(PRESSURE_PHOTO)),
    );
    expect(results.at(0)).toMatchObject({ value: PRESSURE_LINES });
    expect(results.at(-1)).toMatchObject({ reason: { status: 503, retryAfterSeconds: 1 } });
  });

  it('answers each of 200 simultaneous uploads with 200 or 503', async ({ server }) => {
    const replies = await Promise.all(repeatConcurrently(200, () => server.uploadFile(PRESSURE_PHOTO)));
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 503]));
  });

  it('keeps serving after a burst', async ({ server }) => {
    await Promise.all(repeatConcurrently(100, () => server.uploadFile(PRESSURE_PHOTO)));
    expect((await server.uploadFile(PRESSURE_PHOTO)).body).toEqual({ lines: PRESSURE_LINES });
  });

  it('refuses an upload while too many others are arriving', async ({ server }) => {
    const uploads = await Promise.all(
      repeatConcurrently(MAXIMUM_CONCURRENT_UPLOADS, () => server.openUpload()),
    );
    await expect
      .poll(() => server.uploadFile(PRESSURE_PHOTO))
      .toMatchObject({ status: 503, headers: { 'retry-after': '1' } });
    uploads.forEach(({ request }) => request.destroy());
  });

  it('releases the capacity of cancelled uploads', async ({ server }) => {
    const uploads = await Promise.all(
      repeatConcurrently(MAXIMUM_CONCURRENT_UPLOADS, () => server.openUpload()),
    );
    uploads.forEach(({ request }) => request.destroy());
    await expect.poll(() => server.uploadFile(PRESSURE_PHOTO)).toMatchObject({ status: 200 });
  });
});
