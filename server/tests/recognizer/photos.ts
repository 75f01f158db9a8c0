import { readFile } from 'node:fs/promises';

/** Reads a photo that `npm run render:test-photos` in training/ has drawn. */
export function readTestPhoto(name: string) {
  return readFile(new URL(`../photos/${name}.jpg`, import.meta.url));
}
