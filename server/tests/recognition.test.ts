import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { it } from './support/fixtures.js';
import {
  createBlankJpeg,
  GLUCOSE_PHOTO,
  padPhoto,
  PRESSURE_LINES,
  PRESSURE_PHOTO,
} from './support/photos.js';

describe('POST /ocr', () => {
  it('reads a pressure monitor', async ({ server }) => {
    expect(await server.uploadFile(PRESSURE_PHOTO)).toMatchObject({
      status: 200,
      body: { lines: PRESSURE_LINES },
    });
  });

  it('reads a glucose meter', async ({ server }) => {
    expect((await server.uploadFile(GLUCOSE_PHOTO)).body).toEqual({ lines: ['6.1 mmol/L'] });
  });

  it('returns no lines for a photo without a reading', async ({ server }) => {
    const reply = await server.uploadFile(await createBlankJpeg(640, 480));
    expect(reply).toMatchObject({ status: 200, body: { lines: [] } });
  });

  it('gives each concurrent upload its own result', async ({ server }) => {
    const photos = [PRESSURE_PHOTO, GLUCOSE_PHOTO, GLUCOSE_PHOTO, PRESSURE_PHOTO];
    const replies = await Promise.all(photos.map((photo) => server.uploadFile(photo)));
    expect(replies.map(({ body }) => body.lines)).toEqual([
      PRESSURE_LINES,
      ['6.1 mmol/L'],
      ['6.1 mmol/L'],
      PRESSURE_LINES,
    ]);
  });

  it.for([
    ['progressive', sharp(PRESSURE_PHOTO).jpeg({ progressive: true })],
    ['grayscale', sharp(PRESSURE_PHOTO).toColourspace('b-w').jpeg()],
    ['CMYK', sharp(PRESSURE_PHOTO).toColourspace('cmyk').jpeg()],
    ['EXIF-rotated', sharp(PRESSURE_PHOTO).rotate(270).withMetadata({ orientation: 6 }).jpeg()],
  ] as const)('reads a %s JPEG', async ([, image], { server }) => {
    expect((await server.uploadFile(await image.toBuffer())).body).toEqual({ lines: PRESSURE_LINES });
  });

  it('ignores the declared file name and type', async ({ server }) => {
    const reply = await server.sendRequest((agent) =>
      agent
        .post('/ocr')
        .attach('image', PRESSURE_PHOTO, { filename: 'blob', contentType: 'application/octet-stream' }),
    );
    expect(reply.body).toEqual({ lines: PRESSURE_LINES });
  });

  it('accepts a file of exactly 5 MB', async ({ server }) => {
    expect((await server.uploadFile(padPhoto(5 * 1024 * 1024))).body).toEqual({ lines: PRESSURE_LINES });
  });

  it('accepts exactly 16 megapixels', async ({ server }) => {
    expect((await server.uploadFile(await createBlankJpeg(4000, 4000))).status).toBe(200);
  });
});
