import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { InvalidImageError, loadRecognizer } from '../../src/recognizer/index.js';
import { readTestPhoto } from './photos.js';

const PRESSURE_LINES = ['SYS 128', 'DIA 84', 'PUL 72'];

const recognizer = await loadRecognizer({ threadCount: 1 });
const pressurePhoto = await readTestPhoto('pressure-128-84-72');

describe('a photo of a reading', () => {
  it.each([
    ['pressure-128-84-72', PRESSURE_LINES],
    ['glucose-6.1-mmol', ['6.1 mmol/L']],
    ['glucose-12.4-mmol', ['12.4 mmol/L']],
    ['glucose-186-mgdl', ['186 mg/dL']],
  ])('reads %s', async (name, expectedLines) => {
    expect(await recognizer.recognizePhoto(await readTestPhoto(name))).toEqual(expectedLines);
  });

  it('reads a decimal comma as a point', async () => {
    expect(await recognizer.recognizePhoto(await readTestPhoto('glucose-decimal-comma'))).toEqual([
      '5.6 mmol/L',
    ]);
  });

  it.each([90, 180, 270])('reads a photo that is rotated by %i degrees', async (angle) => {
    const rotated = await sharp(pressurePhoto).rotate(angle).toBuffer();
    expect(await recognizer.recognizePhoto(rotated)).toEqual(PRESSURE_LINES);
  });

  it('undoes a mirroring that the EXIF orientation declares', async () => {
    const mirrored = await sharp(pressurePhoto).flop().withMetadata({ orientation: 2 }).toBuffer();
    expect(await recognizer.recognizePhoto(mirrored)).toEqual(PRESSURE_LINES);
  });

  it.each(['b-w', 'cmyk'])('reads a JPEG in the %s colour space', async (colourspace) => {
    const converted = await sharp(pressurePhoto).toColourspace(colourspace).toBuffer();
    expect(await recognizer.recognizePhoto(converted)).toEqual(PRESSURE_LINES);
  });

  it('gives each of several concurrent calls its own result', async () => {
    const photos = await Promise.all(
      ['glucose-186-mgdl', 'no-reading', 'pressure-128-84-72'].map(readTestPhoto),
    );
    const results = await Promise.all(photos.map((photo) => recognizer.recognizePhoto(photo)));
    expect(results).toEqual([['186 mg/dL'], [], PRESSURE_LINES]);
  });
});

describe('a photo of something else', () => {
  it.each([
    ['a monitor without a reading', 'no-reading'],
    ['a pressure in kPa', 'pressure-kpa'],
    ['a meter in ketone mode', 'ketone-mmol'],
    ['cholesterol in mmol/L', 'cholesterol-mmol'],
    ['cholesterol with a small caption', 'cholesterol-small-caption'],
    ['cholesterol in mg/dL', 'cholesterol-mgdl'],
    ['a meter in uric acid mode', 'uric-acid-mgdl'],
    ['a thermometer', 'thermometer'],
    ['a thermometer whose unit is illegible', 'thermometer-blurred'],
    ['a pulse oximeter', 'oximeter'],
  ])('returns no lines for %s', async (_, name) => {
    expect(await recognizer.recognizePhoto(await readTestPhoto(name))).toEqual([]);
  });

  it.each([
    [1, 1],
    [1600, 1],
    [1, 1600],
  ])('returns no lines for a blank image of %i by %i pixels', async (width, height) => {
    const blank = await sharp({ create: { width, height, channels: 3, background: 'black' } })
      .jpeg()
      .toBuffer();
    expect(await recognizer.recognizePhoto(blank)).toEqual([]);
  });
});

describe('bytes that are not a whole image', () => {
  it.each([
    ['no bytes', new Uint8Array()],
    ['text', Buffer.from('not an image')],
    ['a truncated JPEG', pressurePhoto.subarray(0, pressurePhoto.length / 2)],
  ])('rejects %s', async (_, bytes) => {
    await expect(recognizer.recognizePhoto(bytes)).rejects.toBeInstanceOf(InvalidImageError);
  });
});
