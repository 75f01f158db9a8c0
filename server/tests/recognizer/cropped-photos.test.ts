import sharp from 'sharp';
import { expect, it } from 'vitest';
import { loadRecognizer } from '../../src/recognizer/index.js';
import { readTestPhoto } from './photos.js';

const recognizer = await loadRecognizer({ threadCount: 1 });

async function recognizeCrop(name: string, { left = 0, top = 0, bottom = 0 }) {
  const image = sharp(await readTestPhoto(name));
  const { width, height } = await image.metadata();
  const region = { left, top, width: width - left, height: height - top - bottom };
  return recognizer.recognizePhoto(await image.extract(region).toBuffer());
}

it.each([206, 212])('returns no lines when the edge at x = %i cuts the 1 off 12.4', async (left) => {
  expect(await recognizeCrop('glucose-12.4-mmol', { left })).toEqual([]);
});

it.each([206, 212])('returns no lines when the edge at x = %i cuts the 1 off 186', async (left) => {
  expect(await recognizeCrop('glucose-186-mgdl', { left })).toEqual([]);
});

it.each([575, 585])('returns no lines when the edge at y = %i cuts off the systolic row', async (top) => {
  expect(await recognizeCrop('pressure-128-84-72', { top })).toEqual([]);
});

it('omits only the pulse when the bottom edge cuts it', async () => {
  expect(await recognizeCrop('pressure-128-84-72', { bottom: 480 })).toEqual(['SYS 128', 'DIA 84']);
});

it('reads a number near the edge when no leading digit can be missing', async () => {
  expect(await recognizeCrop('pressure-128-84-72', { left: 450 })).toEqual(['SYS 128', 'DIA 84', 'PUL 72']);
});
