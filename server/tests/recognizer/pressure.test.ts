import { expect, it } from 'vitest';
import { formatPressureLines } from '../../src/recognizer/pressure.js';

const PHOTO = { pixels: new Uint8Array(), width: 1000, height: 1000 };

function createFields(texts: string[], pulseConfidence = 1) {
  const entries = ['systolic', 'diastolic', 'pulse'].map((label, index) => {
    const box = { centerX: 500, centerY: 380 + 120 * index, width: 200, height: 100, angle: 0 };
    const confidence = label === 'pulse' ? pulseConfidence : 1;
    return [label, { ...box, label, score: 1, rivalScore: 0, text: texts[index], confidence }];
  });
  return Object.fromEntries(entries);
}

it('omits only the pulse when it is illegible', () => {
  expect(formatPressureLines(PHOTO, createFields(['138', '88', '401'], 0.3))).toEqual(['SYS 138', 'DIA 88']);
});

it.each(['401', '3.00', '14:38'])('returns no lines when the third row clearly shows %s', (text) => {
  expect(formatPressureLines(PHOTO, createFields(['138', '88', text]))).toEqual([]);
});

it('returns no lines when the systolic value does not exceed the diastolic', () => {
  expect(formatPressureLines(PHOTO, createFields(['103', '133', '72']))).toEqual([]);
});

it('returns no lines when only one of two kPa values has a visible point', () => {
  expect(formatPressureLines(PHOTO, createFields(['160', '10.7', '72']))).toEqual([]);
});
