import { describe, expect, it } from 'vitest';
import { resampleRegion } from '../../src/recognizer/resampling.js';

const SIDE = 16;

/** Red grows by 10 per column, green by 10 per row, and blue is 255. */
const gradient = {
  width: SIDE,
  height: SIDE,
  pixels: Uint8Array.from(
    Array.from({ length: SIDE * SIDE }, (_, index) => [
      10 * (index % SIDE),
      10 * Math.floor(index / SIDE),
      255,
    ]).flat(),
  ),
};

function samplePixel(centerX: number, centerY: number, scale: number) {
  const region = { centerX, centerY, width: scale, height: scale, angle: 0 };
  return [...resampleRegion(gradient, region, 1, 1)].map((value) => Math.round(value * 255));
}

describe('resampleRegion', () => {
  it('interpolates between pixel centres when magnifying', () => {
    expect(samplePixel(4.7, 9, 0.5)).toEqual([42, 85, 255]);
  });

  it.each([2, 6, 10])('centres the average on the sample when minifying by %i', (scale) => {
    expect(samplePixel(5, 9, scale)).toEqual([45, 85, 255]);
  });

  it('averages only pixels inside the photo at its corner', () => {
    expect(samplePixel(15.9, 15.9, 6)).toEqual([140, 140, 255]);
  });

  it.each([0.5, 6])('returns grey outside the photo at scale %d', (scale) => {
    expect(samplePixel(-1, 8, scale)).toEqual([128, 128, 128]);
  });
});
