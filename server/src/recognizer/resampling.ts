import { mapToPhoto, type Photo, type Region } from './photo.js';

/** The value outside the photo. Keep in sync with training/train/warping.py. */
const PADDING_VALUE = 0.5;
/** From this many photo pixels per output pixel, samples are averaged instead of interpolated. */
const MINIMUM_AVERAGING_SCALE = 1.5;
/** Maps the sum of four 8-bit values to [0, 1]. */
const AVERAGE_FACTOR = 1 / (4 * 255);

/** One row of the output: `length` samples from `start` on, taken along a line through the photo. */
interface Scanline {
  startX: number;
  startY: number;
  stepX: number;
  stepY: number;
  /** The index of the first sample within each plane of the output. */
  start: number;
  length: number;
}

function interpolateScanline({ pixels, width, height }: Photo, line: Scanline, output: Float32Array): void {
  const { startX, startY, stepX, stepY, start, length } = line;
  const planeSize = (output.length / 3) | 0;
  for (let column = 0; column < length; column++) {
    const x = startX + column * stepX;
    const y = startY + column * stepY;
    if (x < 0 || y < 0 || x >= width || y >= height) continue;
    const sourceX = x < 0.5 ? 0 : x - 0.5;
    const sourceY = y < 0.5 ? 0 : y - 0.5;
    const left = sourceX | 0;
    const top = sourceY | 0;
    const rightStep = left + 1 < width ? 3 : 0;
    const downStep = top + 1 < height ? 3 * width : 0;
    for (let channel = 0; channel < 3; channel++) {
      const upperLeft = 3 * (top * width + left) + channel;
      const lowerLeft = upperLeft + downStep;
      const upper =
        pixels[upperLeft] + (pixels[upperLeft + rightStep] - pixels[upperLeft]) * (sourceX - left);
      const lower =
        pixels[lowerLeft] + (pixels[lowerLeft + rightStep] - pixels[lowerLeft]) * (sourceX - left);
      output[channel * planeSize + start + column] = (upper + (lower - upper) * (sourceY - top)) * (1 / 255);
    }
  }
}

function sumCorners(pixels: Uint8Array, upperLeft: number, rightStep: number, downStep: number): number {
  const lowerLeft = upperLeft + downStep;
  return (
    pixels[upperLeft] + pixels[upperLeft + rightStep] + pixels[lowerLeft] + pixels[lowerLeft + rightStep]
  );
}

/** Averages, for each sample, the corner pixels of the square with side `spacing` that is centred on it. */
function averageScanline(
  { pixels, width, height }: Photo,
  line: Scanline,
  output: Float32Array,
  spacing: number,
): void {
  const { startX, startY, stepX, stepY, start, length } = line;
  const planeSize = (output.length / 3) | 0;
  for (let column = 0; column < length; column++) {
    const x = startX + column * stepX;
    const y = startY + column * stepY;
    if (x < 0 || y < 0 || x >= width || y >= height) continue;
    const left = Math.max(0, (x - spacing / 2) | 0);
    const top = Math.max(0, (y - spacing / 2) | 0);
    const rightStep = left + spacing < width ? 3 * spacing : 0;
    const downStep = top + spacing < height ? 3 * spacing * width : 0;
    const source = 3 * (top * width + left);
    const target = start + column;
    output[target] = sumCorners(pixels, source, rightStep, downStep) * AVERAGE_FACTOR;
    output[planeSize + target] = sumCorners(pixels, source + 1, rightStep, downStep) * AVERAGE_FACTOR;
    output[2 * planeSize + target] = sumCorners(pixels, source + 2, rightStep, downStep) * AVERAGE_FACTOR;
  }
}

/** Resamples `region` to planar RGB in [0, 1]: bilinear when magnifying, averaged when minifying. */
export function resampleRegion(photo: Photo, region: Region, width: number, height: number): Float32Array {
  const output = new Float32Array(3 * width * height).fill(PADDING_VALUE);
  const [scaleX, scaleY] = [region.width / width, region.height / height];
  const [stepX, stepY] = [scaleX * Math.cos(region.angle), scaleX * Math.sin(region.angle)];
  const isMinifying = Math.max(scaleX, scaleY) >= MINIMUM_AVERAGING_SCALE;
  const spacing = Math.max(1, Math.round(Math.min(scaleX, scaleY) / 2));
  for (let row = 0; row < height; row++) {
    const [startX, startY] = mapToPhoto(
      region,
      (0.5 - width / 2) * scaleX,
      (row + 0.5 - height / 2) * scaleY,
    );
    const line = { startX, startY, stepX, stepY, start: row * width, length: width };
    if (isMinifying) averageScanline(photo, line, output, spacing);
    else interpolateScanline(photo, line, output);
  }
  return output;
}
