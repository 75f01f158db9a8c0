/** Regenerates the photos that the server's tests and the app's end-to-end tests read. */
import { writeFile } from 'node:fs/promises';
import { type Camera, capturePhoto, DEFAULT_CAMERA } from './camera.js';
import { drawMeter, drawMonitor } from './devices.js';
import { DEFAULT_FINISH } from './markup.js';

const OUTPUT_DIRECTORY = new URL('../../../server/tests/photos/', import.meta.url);
const CLOCK = { text: '7:42', x: 148, y: -184, size: 30, anchor: 'end' } as const;

const PHOTOS: Record<string, { device: string; camera?: Partial<Camera> }> = {
  'pressure-128-84-72': { device: drawMonitor(DEFAULT_FINISH, { rows: ['128', '84', '72'], unit: 'mmHg' }) },
  'glucose-6.1-mmol': {
    device: drawMeter(DEFAULT_FINISH, { value: '6.1', unit: 'mmol/L', labels: [CLOCK] }),
  },
  'no-reading': { device: drawMonitor(DEFAULT_FINISH, { rows: ['', '', ''], unit: 'mmHg' }) },
};

for (const [name, { device, camera }] of Object.entries(PHOTOS)) {
  const jpeg = await capturePhoto(device, { ...DEFAULT_CAMERA, ...camera });
  await writeFile(new URL(`${name}.jpg`, OUTPUT_DIRECTORY), jpeg);
}
