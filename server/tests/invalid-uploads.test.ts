import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { MULTIPART_START, MULTIPART_TYPE } from './support/client.js';
import { it } from './support/fixtures.js';
import { createBlankJpeg, EMPTY_FILE, padPhoto, PRESSURE_PHOTO } from './support/photos.js';

const MEGABYTE = 1024 * 1024;

describe('an invalid file', async () => {
  it.for([
    ['an empty file', 400, 'empty_image', EMPTY_FILE],
    ['a text file', 415, 'not_jpeg', Buffer.from('SYS 128')],
    ['a PNG', 415, 'not_jpeg', await sharp(PRESSURE_PHOTO).png().toBuffer()],
    ['a JPEG truncated in its header', 422, 'corrupt_image', PRESSURE_PHOTO.subarray(0, 20)],
    [
      'a JPEG truncated in its data',
      422,
      'corrupt_image',
      PRESSURE_PHOTO.subarray(0, PRESSURE_PHOTO.length / 2),
    ],
    ['one byte over 5 MB', 413, 'file_too_large', padPhoto(5 * MEGABYTE + 1)],
    ['8 MB', 413, 'file_too_large', padPhoto(8 * MEGABYTE)],
    ['one row over 16 megapixels', 413, 'too_many_pixels', await createBlankJpeg(4000, 4001)],
  ] as const)('answers %s with %i %s', async ([, status, code, file], { server }) => {
    expect(await server.uploadFile(file)).toMatchObject({ status, body: { code } });
  });

  it('checks the pixel count before decoding', async ({ server }) => {
    const header = (await createBlankJpeg(5000, 4000)).subarray(0, 1000);
    expect((await server.uploadFile(header)).body.code).toBe('too_many_pixels');
  });
});

describe('an invalid body', () => {
  it('rejects a request without a body', async ({ server }) => {
    const reply = await server.sendRequest((agent) => agent.post('/ocr'));
    expect(reply).toMatchObject({ status: 400, body: { code: 'missing_image' } });
  });

  it('rejects a JPEG that is not in a multipart body', async ({ server }) => {
    const reply = await server.sendRequest((agent) =>
      agent.post('/ocr').type('image/jpeg').send(PRESSURE_PHOTO),
    );
    expect(reply.body.code).toBe('missing_image');
  });

  it('rejects a file in another field', async ({ server }) => {
    const reply = await server.sendRequest((agent) =>
      agent.post('/ocr').attach('photo', PRESSURE_PHOTO, 'a.jpg'),
    );
    expect(reply.body.code).toBe('missing_image');
  });

  it('rejects text in the image field', async ({ server }) => {
    const reply = await server.sendRequest((agent) => agent.post('/ocr').field('image', 'file:///photo.jpg'));
    expect(reply.body.code).toBe('missing_image');
  });

  it('rejects two files', async ({ server }) => {
    const reply = await server.sendRequest((agent) =>
      agent.post('/ocr').attach('image', PRESSURE_PHOTO, 'a.jpg').attach('image', PRESSURE_PHOTO, 'b.jpg'),
    );
    expect(reply).toMatchObject({ status: 400, body: { code: 'malformed_upload' } });
  });

  it.for([
    ['without a boundary', 'multipart/form-data'],
    ['without its closing boundary', MULTIPART_TYPE],
  ])('rejects a multipart body %s', async ([, contentType], { server }) => {
    const reply = await server.sendRequest((agent) =>
      agent
        .post('/ocr')
        .type(contentType)
        .send(Buffer.from(`${MULTIPART_START}data`)),
    );
    expect(reply.body.code).toBe('malformed_upload');
  });
});

describe('an unfinished body', () => {
  it('refuses an oversized Content-Length without waiting for the body', async ({ server }) => {
    const upload = await server.openUpload({ 'Content-Length': 100 * MEGABYTE });
    expect((await upload.readReply()).body.code).toBe('file_too_large');
    upload.request.destroy();
  });

  it('refuses a chunked body as soon as it passes the limit', async ({ server }) => {
    const upload = await server.openUpload();
    upload.request.write(padPhoto(6 * MEGABYTE));
    expect((await upload.readReply()).body.code).toBe('file_too_large');
    upload.request.destroy();
  });

  it('times out a stalled upload and closes its connection', async ({ createServer }) => {
    const server = await createServer({ uploadTimeoutMs: 50 });
    const upload = await server.openUpload();
    expect(await upload.readReply()).toMatchObject({ status: 408, headers: { connection: 'close' } });
  });
});
