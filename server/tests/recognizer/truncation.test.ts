import { describe, expect, it } from 'vitest';
import { canBePartialDisplay, canBeTruncated } from '../../src/recognizer/truncation.js';

const PHOTO = { width: 1000, height: 1000 };
const CENTERED_BOX = { centerX: 500, centerY: 500, width: 200, height: 100, angle: 0 };

describe('canBeTruncated', () => {
  it.each([
    ['2.4', 'mmol/L', true],
    ['86', 'mg/dL', true],
    ['112', 'mg/dL', true],
    ['95', 'systolic', true],
    ['72', 'pulse', true],
    ['245', 'mg/dL', false],
    ['128', 'systolic', false],
    ['84', 'diastolic', false],
  ] as const)('for %s (%s), 30 pixels from the left edge, is %s', (text, quantity, expected) => {
    expect(canBeTruncated(PHOTO, { ...CENTERED_BOX, centerX: 130, text }, quantity)).toBe(expected);
  });

  it('is true for 24 mg/dL near the right edge, which can be the start of 245', () => {
    expect(canBeTruncated(PHOTO, { ...CENTERED_BOX, centerX: 850, text: '24' }, 'mg/dL')).toBe(true);
  });

  it('is true when the edge touches the top of the digits', () => {
    expect(canBeTruncated(PHOTO, { ...CENTERED_BOX, centerY: 50, text: '128' }, 'systolic')).toBe(true);
  });

  it('looks for the leading digit along the reading direction', () => {
    const sideways = { ...CENTERED_BOX, centerY: 130, angle: Math.PI / 2, text: '2.4' };
    expect(canBeTruncated(PHOTO, sideways, 'mmol/L')).toBe(true);
  });
});

describe('canBePartialDisplay', () => {
  it.each([
    ['in the middle', 500, 500, false],
    ['just below the top edge', 500, 100, true],
    ['beside the right edge', 860, 500, true],
  ])('for two stacked rows %s (%i, %i) is %s', (_, centerX, centerY, expected) => {
    const first = { ...CENTERED_BOX, centerX, centerY };
    expect(canBePartialDisplay(PHOTO, first, { ...first, centerY: centerY + 120 })).toBe(expected);
  });

  it('is true for two numbers on one line beside the left edge', () => {
    const first = { ...CENTERED_BOX, centerX: 180 };
    expect(canBePartialDisplay(PHOTO, first, { ...first, centerX: 450 })).toBe(true);
  });
});
