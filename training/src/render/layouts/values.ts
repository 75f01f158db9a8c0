import type { Random } from '../../random.js';
import type { Label } from '../sprite.js';

export const PRESSURE_LABELS: Label[] = ['systolic', 'diastolic', 'pulse'];

/** Samples systolic, diastolic and pulse values. Some are uniform so that the reader cannot rely on typical values. */
export function samplePressureTexts(random: Random): string[] {
  const ranges = random.nextBoolean(0.6)
    ? [
        [88, 185],
        [50, 112],
        [45, 122],
      ]
    : [
        [60, 259],
        [30, 159],
        [30, 199],
      ];
  return ranges.map(([minimum, maximum]) => String(random.nextInteger(minimum, maximum)));
}

export function sampleGlucose(random: Random): { text: string; unit: 'mg/dL' | 'mmol/L' } {
  const isTypical = random.nextBoolean(0.6);
  if (random.nextBoolean())
    return {
      text: String(isTypical ? random.nextInteger(50, 220) : random.nextInteger(20, 600)),
      unit: 'mg/dL',
    };
  return {
    text: (isTypical ? random.nextFloat(3, 12) : random.nextFloat(1, 33.4)).toFixed(
      random.nextBoolean(0.97) ? 1 : 2,
    ),
    unit: 'mmol/L',
  };
}
