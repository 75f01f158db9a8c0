import type { GlucoseType } from '../measurement';
import type { Reading } from '../reading';
import {
  BMI_LIMITS,
  GLUCOSE_LIMITS,
  LIPID_LIMITS_MGDL,
  LOW_GLUCOSE_LIMIT_MGDL,
  PRESSURE_LIMITS,
} from '../status';
import { getWallTime } from '../time';
import { downsamplePoints } from './downsample';
import { getFieldValue, isLipidField, type SeriesField } from './seriesField';
import { calculateStatistics, type Statistics } from './statistics';

interface SeriesPoint {
  wallTime: number;
  value: number;
  reading: Reading;
}

/** One field over a range. Every value is in storage units. */
export interface Series {
  field: SeriesField;
  /** Downsampled for the chart. `statistics` uses every reading. */
  points: SeriesPoint[];
  statistics: Statistics;
  /** The average of the equally long range before, or `null` if that has no value. */
  previousAverage: number | null;
  referenceValues: number[];
}

/** Returns the adult limits that the chart of `field` marks. `glucoseType` is `null` for all types. */
export function listReferenceValues(field: SeriesField, glucoseType: GlucoseType | null): number[] {
  switch (field) {
    case 'systolic':
    case 'diastolic':
      return [PRESSURE_LIMITS.ideal[field], PRESSURE_LIMITS.normal[field]];
    case 'glucose': {
      const types: GlucoseType[] = glucoseType === null ? ['fasting', 'postMeal2h'] : [glucoseType];
      return [LOW_GLUCOSE_LIMIT_MGDL, ...types.map((type) => GLUCOSE_LIMITS[type].normal)];
    }
    case 'hba1c':
      return [GLUCOSE_LIMITS.hba1c.normal, GLUCOSE_LIMITS.hba1c.elevated];
    case 'bmi':
      return [BMI_LIMITS.underweight, BMI_LIMITS.normal];
    default:
      return isLipidField(field) ? [LIPID_LIMITS_MGDL[field]] : [];
  }
}

export function calculateFieldStatistics(readings: Reading[], field: SeriesField): Statistics | null {
  const values = readings.map((reading) => getFieldValue(reading, field));
  return calculateStatistics(values.filter((value) => value !== null));
}

/** Returns `null` if no reading has `field`. `readings` are in wall-clock order. */
export function buildSeries(
  field: SeriesField,
  readings: Reading[],
  previousAverage: number | null,
  referenceValues: number[],
): Series | null {
  const points: SeriesPoint[] = [];
  for (const reading of readings) {
    const value = getFieldValue(reading, field);
    if (value !== null) points.push({ wallTime: getWallTime(reading), value, reading });
  }
  const statistics = calculateStatistics(points.map(({ value }) => value));
  if (statistics === null) return null;

  return { field, points: downsamplePoints(points), statistics, previousAverage, referenceValues };
}
