import { mapToPhoto, type Photo, type Region } from './photo.js';

/** The value outside the photo. Keep in sync with training/train/warping.py. */
const PADDING_VALUE = 0.5;
const MAXIMUM_TAPS_PER_AXIS = 3;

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

/** Averages, for each sample, the square grid of pixels at `tapOffsets` along both axes. */
function averageScanline(
  { pixels, width, height }: Photo,
  line: Scanline,
  output: Float32Array,
  tapOffsets: Float64Array,
): void {
  const { startX, startY, stepX, stepY, start, length } = line;
  const planeSize = (output.length / 3) | 0;
  const tapCount = tapOffsets.length;
  const factor = 1 / (255 * tapCount * tapCount);
  for (let column = 0; column < length; column++) {
    const x = startX + column * stepX;
    const y = startY + column * stepY;
    if (x < 0 || y < 0 || x >= width || y >= height) continue;
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let tapY = 0; tapY < tapCount; tapY++) {
      const rowStart = Math.min(height - 1, Math.max(0, (y + tapOffsets[tapY]) | 0)) * width;
      for (let tapX = 0; tapX < tapCount; tapX++) {
        const source = 3 * (rowStart + Math.min(width - 1, Math.max(0, (x + tapOffsets[tapX]) | 0)));
        red += pixels[source];
        green += pixels[source + 1];
        blue += pixels[source + 2];
      }
    }
    output[start + column] = red * factor;
    output[planeSize + start + column] = green * factor;
    output[2 * planeSize + start + column] = blue * factor;
  }
}

/** Resamples `region` to planar RGB in [0, 1]: bilinear when magnifying, averaged when minifying. */
export function resampleRegion(photo: Photo, region: Region, width: number, height: number): Float32Array {
  const output = new Float32Array(3 * width * height).fill(PADDING_VALUE);
  const [scaleX, scaleY] = [region.width / width, region.height / height];
  const [stepX, stepY] = [scaleX * Math.cos(region.angle), scaleX * Math.sin(region.angle)];
  const tapCount = Math.min(MAXIMUM_TAPS_PER_AXIS, Math.round(Math.max(scaleX, scaleY)));
  const tapOffsets = Float64Array.from(
    { length: tapCount },
    (_, tap) => ((tap + 0.5) / tapCount - 0.5) * Math.min(scaleX, scaleY),
  );
  for (let row = 0; row < height; row++) {
    const [startX, startY] = mapToPhoto(
      region,
      (0.5 - width / 2) * scaleX,
      (row + 0.5 - height / 2) * scaleY,
    );
    const line = { startX, startY, stepX, stepY, start: row * width, length: width };
    if (tapCount > 1) averageScanline(photo, line, output, tapOffsets);
    else interpolateScanline(photo, line, output);
  }
  return output;
}
