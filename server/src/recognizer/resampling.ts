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

/** A square grid of photo pixels. */
interface TapGrid {
  /** The distance from the first to the last pixel along one axis. */
  span: number;
  /** The position of each pixel in `Photo.pixels`, relative to the top left one. */
  byteOffsets: Int32Array;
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

/** Averages, for each sample, the pixels of `grid` centred on it. Near the photo's edge, the grid shifts inwards. */
function averageScanline(
  { pixels, width, height }: Photo,
  line: Scanline,
  output: Float32Array,
  { span, byteOffsets }: TapGrid,
): void {
  const { startX, startY, stepX, stepY, start, length } = line;
  const planeSize = (output.length / 3) | 0;
  const tapCount = byteOffsets.length;
  const factor = 1 / (255 * tapCount);
  for (let column = 0; column < length; column++) {
    const x = startX + column * stepX;
    const y = startY + column * stepY;
    if (x < 0 || y < 0 || x >= width || y >= height) continue;
    const left = Math.max(0, Math.min(width - 1 - span, (x - span / 2) | 0));
    const top = Math.max(0, Math.min(height - 1 - span, (y - span / 2) | 0));
    const corner = 3 * (top * width + left);
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let tap = 0; tap < tapCount; tap++) {
      const source = corner + byteOffsets[tap];
      red += pixels[source];
      green += pixels[source + 1];
      blue += pixels[source + 2];
    }
    output[start + column] = red * factor;
    output[planeSize + start + column] = green * factor;
    output[2 * planeSize + start + column] = blue * factor;
  }
}

/** Returns the grid that covers one output pixel of `scale` photo pixels, or nothing when one tap is enough. */
function createTapGrid(photo: Photo, scale: number): TapGrid | undefined {
  const tapsPerAxis = Math.min(MAXIMUM_TAPS_PER_AXIS, Math.round(scale));
  const pitch = Math.max(1, Math.round(scale / tapsPerAxis));
  const span = (tapsPerAxis - 1) * pitch;
  if (tapsPerAxis < 2 || span >= Math.min(photo.width, photo.height)) return undefined;
  const offsets = Array.from({ length: tapsPerAxis }, (_, tap) => tap * pitch);
  const byteOffsets = offsets.flatMap((y) => offsets.map((x) => 3 * (y * photo.width + x)));
  return { span, byteOffsets: Int32Array.from(byteOffsets) };
}

/** Resamples `region` to planar RGB in [0, 1]: bilinear when magnifying, averaged when minifying. */
export function resampleRegion(photo: Photo, region: Region, width: number, height: number): Float32Array {
  const output = new Float32Array(3 * width * height).fill(PADDING_VALUE);
  const [scaleX, scaleY] = [region.width / width, region.height / height];
  const [stepX, stepY] = [scaleX * Math.cos(region.angle), scaleX * Math.sin(region.angle)];
  const grid = createTapGrid(photo, Math.sqrt(scaleX * scaleY));
  for (let row = 0; row < height; row++) {
    const [startX, startY] = mapToPhoto(
      region,
      (0.5 - width / 2) * scaleX,
      (row + 0.5 - height / 2) * scaleY,
    );
    const line = { startX, startY, stepX, stepY, start: row * width, length: width };
    if (grid) averageScanline(photo, line, output, grid);
    else interpolateScanline(photo, line, output);
  }
  return output;
}
