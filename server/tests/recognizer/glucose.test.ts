import { expect, it } from 'vitest';
import { formatGlucoseLines } from '../../src/recognizer/glucose.js';

const PHOTO = { pixels: new Uint8Array(), width: 1000, height: 1000 };

function createFields(unitScore: number) {
  const shared = { centerX: 500, width: 200, angle: 0, rivalScore: 0, confidence: 1 };
  return {
    glucose: { ...shared, label: 'glucose', centerY: 400, height: 140, score: 1, text: '118' },
    unit: { ...shared, label: 'unit', centerY: 550, height: 45, score: unitScore, text: 'mg/dL' },
  } as const;
}

it('returns an integer whose unit is certainly mg/dL', () => {
  expect(formatGlucoseLines(PHOTO, createFields(0.95))).toEqual(['118 mg/dL']);
});

it('returns no lines when the locator doubts that the caption read as mg/dL is a unit', () => {
  expect(formatGlucoseLines(PHOTO, createFields(0.7))).toEqual([]);
});
