/** Regenerates the photos that the server's tests and the app's end-to-end tests read. */
import { writeFile } from 'node:fs/promises';
import { type Camera, capturePhoto, DEFAULT_CAMERA } from './camera.js';
import { drawMeter, drawMonitor, drawOximeter, drawThermometer } from './devices.js';
import { DEFAULT_FINISH } from './markup.js';

interface TestPhoto {
  device: string;
  camera?: Partial<Camera>;
}

const OUTPUT_DIRECTORY = new URL('../../../server/tests/photos/', import.meta.url);
const CLOCK = { text: '7:42', x: 148, y: -184, size: 30, anchor: 'end' } as const;
/** A 480 by 600 pixel photo, which keeps the file small. */
const CLOSE_UP = { scale: 0.7, crop: { left: 240, top: 360, width: 480, height: 600 } };

function createMeterPhoto(value: string, unit: string, caption = '', captionSize = 30): TestPhoto {
  const labels = [CLOCK, { text: caption, x: -155, y: -184, size: captionSize }];
  return { device: drawMeter(DEFAULT_FINISH, { value, unit, labels }), camera: CLOSE_UP };
}

const PHOTOS: Record<string, TestPhoto> = {
  'pressure-128-84-72': { device: drawMonitor(DEFAULT_FINISH, { rows: ['128', '84', '72'], unit: 'mmHg' }) },
  'glucose-6.1-mmol': {
    device: drawMeter(DEFAULT_FINISH, { value: '6.1', unit: 'mmol/L', labels: [CLOCK] }),
  },
  'no-reading': { device: drawMonitor(DEFAULT_FINISH, { rows: ['', '', ''], unit: 'mmHg' }) },
  'pressure-kpa': {
    device: drawMonitor(DEFAULT_FINISH, { rows: ['16.0', '10.7', '72'], unit: 'kPa' }),
    camera: CLOSE_UP,
  },
  'glucose-12.4-mmol': createMeterPhoto('12.4', 'mmol/L'),
  'glucose-186-mgdl': createMeterPhoto('186', 'mg/dL', 'GLU'),
  'glucose-decimal-comma': createMeterPhoto('5,6', 'mmol/L'),
  'ketone-mmol': createMeterPhoto('1.5', 'mmol/L', 'KET'),
  'cholesterol-mmol': createMeterPhoto('5.2', 'mmol/L', 'CHOL'),
  'cholesterol-small-caption': createMeterPhoto('5.2', 'mmol/L', 'CHOL', 14),
  'cholesterol-mgdl': createMeterPhoto('185', 'mg/dL', 'Cholesterol'),
  'uric-acid-mgdl': createMeterPhoto('6.4', 'mg/dL', 'UA'),
  thermometer: {
    device: drawThermometer(DEFAULT_FINISH, { value: '17.5', caption: 'INDOOR', unitSize: 30 }),
    camera: CLOSE_UP,
  },
  'thermometer-blurred': {
    device: drawThermometer(DEFAULT_FINISH, { value: '22.5', caption: 'INDOOR', unitSize: 16 }),
    camera: { ...CLOSE_UP, blurSigma: 4 },
  },
  oximeter: { device: drawOximeter(DEFAULT_FINISH, '98', '72'), camera: CLOSE_UP },
};

for (const [name, { device, camera }] of Object.entries(PHOTOS)) {
  const jpeg = await capturePhoto(device, { ...DEFAULT_CAMERA, ...camera });
  await writeFile(new URL(`${name}.jpg`, OUTPUT_DIRECTORY), jpeg);
}
