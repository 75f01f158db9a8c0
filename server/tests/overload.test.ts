import { describe, expect } from 'vitest';
import { MAXIMUM_CONCURRENT_UPLOADS } from '../src/limits.js';
import { it } from './support/fixtures.js';
import { PRESSURE_LINES, PRESSURE_PHOTO } from './support/photos.js';

function repeatConcurrently<Result>(count: number, action: () => Promise<Result>) {
  return Array.from({ length: count }, action);
}

describe('overload', () => {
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
