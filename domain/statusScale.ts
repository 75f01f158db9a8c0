import { calculateBmi } from './bmi';
import type { Measurement } from './measurement';
import { clamp } from './numbers';
import {
  BMI_LIMITS,
  classifyMeasurement,
  GLUCOSE_LIMITS,
  PRESSURE_LIMITS,
  type Pressure,
  type Status,
  STATUSES_BY_KIND,
} from './status';

export type ScaledMeasurement = Exclude<Measurement, { kind: 'lipid' }>;

/** A row of equally wide segments, one per status, with a marker at `position` (0 to 1). */
export interface StatusScale {
  statuses: readonly Status[];
  position: number;
}

/** The open first and last segments cover this fraction of their only limit. */
const OPEN_SEGMENT_RATIO = 0.35;
/** Keeps the marker visibly inside its segment at a limit. */
const SEGMENT_MARGIN = 0.14;

/** Returns how far `value` lies through the segment at `segmentIndex`; outside 0 to 1 if it is in another. */
function getSegmentFraction(value: number, limits: number[], segmentIndex: number): number {
  const start = limits[segmentIndex - 1] ?? Math.min(...limits) * (1 - OPEN_SEGMENT_RATIO);
  const end = limits[segmentIndex] ?? Math.max(...limits) * (1 + OPEN_SEGMENT_RATIO);
  return (value - start) / (end - start);
}

function getPressureFraction(pressure: Pressure, segmentIndex: number): number {
  const fractions = (['systolic', 'diastolic'] as const).map((field) => {
    const limits = Object.values(PRESSURE_LIMITS).map((limit) => limit[field]);
    return getSegmentFraction(pressure[field], limits, segmentIndex);
  });
  // The lower value decides the low status; the higher value decides every other.
  return segmentIndex === 0 ? Math.min(...fractions) : Math.max(...fractions);
}

function getFraction(measurement: ScaledMeasurement, segmentIndex: number): number {
  switch (measurement.kind) {
    case 'bp':
      return getPressureFraction(measurement, segmentIndex);
    case 'glucose': {
      const { low, normal, elevated } = GLUCOSE_LIMITS[measurement.glucoseType];
      const limits = low === null ? [normal, elevated] : [low, normal, elevated];
      return getSegmentFraction(measurement.glucoseMgdl, limits, segmentIndex);
    }
    case 'body':
      return getSegmentFraction(calculateBmi(measurement), Object.values(BMI_LIMITS), segmentIndex);
  }
}

export function buildStatusScale(measurement: ScaledMeasurement): StatusScale {
  const isHba1c = measurement.kind === 'glucose' && measurement.glucoseType === 'hba1c';
  const statuses: readonly Status[] = STATUSES_BY_KIND[measurement.kind].slice(isHba1c ? 1 : 0);
  const segmentIndex = statuses.indexOf(classifyMeasurement(measurement));
  const fraction = clamp(getFraction(measurement, segmentIndex), SEGMENT_MARGIN, 1 - SEGMENT_MARGIN);
  return { statuses, position: (segmentIndex + fraction) / statuses.length };
}
