export interface ValueRange {
  min: number;
  max: number;
}

/** Accepted values in storage units, both ends included. */
export const VALUE_RANGES = {
  systolic: { min: 60, max: 260 },
  diastolic: { min: 30, max: 160 },
  pulse: { min: 30, max: 220 },
  glucoseMgdl: { min: 20, max: 600 },
  hba1cPercent: { min: 3, max: 20 },
  lipidMgdl: { min: 5, max: 1000 },
  heightCm: { min: 40, max: 250 },
  weightKg: { min: 2, max: 300 },
} as const satisfies Record<string, ValueRange>;

export function isInRange(value: number, range: ValueRange): boolean {
  return value >= range.min && value <= range.max;
}
