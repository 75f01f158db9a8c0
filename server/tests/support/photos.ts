import { readFileSync } from 'node:fs';
import sharp from 'sharp';

function readPhoto(name: string) {
  return readFileSync(new URL(`../photos/${name}`, import.meta.url));
}

export const PRESSURE_PHOTO = readPhoto('pressure-128-84-72.jpg');
export const PRESSURE_LINES = ['SYS 128', 'DIA 84', 'PUL 72'];
export const GLUCOSE_PHOTO = readPhoto('glucose-6.1-mmol.jpg');
export const EMPTY_FILE = Buffer.alloc(0);

export function createBlankJpeg(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
}

/** Appends bytes after the image's end marker, as some cameras do. */
export function padPhoto(byteCount: number) {
  return Buffer.concat([PRESSURE_PHOTO], byteCount);
}
