import { expect, it } from 'vitest';
import { groupDisplay } from '../../src/recognizer/display.js';

const BOX = { centerX: 500, centerY: 500, width: 200, height: 100, angle: 0 };

it('keeps the number when a unit on the same spot scores higher', () => {
  const display = groupDisplay([
    { ...BOX, label: 'unit', score: 0.4 },
    { ...BOX, label: 'glucose', score: 0.3 },
  ]);
  expect(Object.keys(display!)).toEqual(['glucose']);
});

it('finds no display in a unit without a number', () => {
  expect(groupDisplay([{ ...BOX, label: 'unit', score: 0.9 }])).toBeUndefined();
});
