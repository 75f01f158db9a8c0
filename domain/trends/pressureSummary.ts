import type { Reading } from '../reading';
import type { Pressure } from '../status';
import { getLocalDay, getMinuteOfDay, parseClockTime } from '../time';
import { calculateFieldStatistics } from './series';

/** The usual limit for the average of readings taken at home. */
export const HOME_PRESSURE_LIMIT: Pressure = { systolic: 135, diastolic: 85 };
const MIN_HOME_AVERAGE_DAY_COUNT = 3;

const MORNING_START = parseClockTime('04:00');
const AFTERNOON_START = parseClockTime('12:00');
const EVENING_START = parseClockTime('18:00');

export const DAY_PARTS = ['morning', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** Whole mmHg. */
type PressureAverage = Pressure & { readingCount: number };

export interface PressureSummary extends Record<DayPart, PressureAverage | null> {
  reachesHomeLimit: boolean;
}

function getDayPart(reading: Reading): DayPart | null {
  const minuteOfDay = getMinuteOfDay(reading);
  if (minuteOfDay < MORNING_START || minuteOfDay >= EVENING_START) return 'evening';
  return minuteOfDay < AFTERNOON_START ? 'morning' : null;
}

function calculateAverage(readings: Reading[]): PressureAverage | null {
  const systolic = calculateFieldStatistics(readings, 'systolic');
  const diastolic = calculateFieldStatistics(readings, 'diastolic');
  if (systolic === null || diastolic === null) return null;
  return {
    systolic: Math.round(systolic.average),
    diastolic: Math.round(diastolic.average),
    readingCount: systolic.count,
  };
}

/** Compares the rounded average, so that the result agrees with the displayed one. */
function reachesHomeLimit(readings: Reading[]): boolean {
  const average = calculateAverage(readings);
  if (average === null) return false;
  const { systolic, diastolic } = HOME_PRESSURE_LIMIT;
  if (average.systolic < systolic && average.diastolic < diastolic) return false;
  return new Set(readings.map(getLocalDay)).size >= MIN_HOME_AVERAGE_DAY_COUNT;
}

export function summarizePressure(readings: Reading[], usesAdultLimits: boolean): PressureSummary {
  const readingsByPart: Record<DayPart, Reading[]> = { morning: [], evening: [] };
  for (const reading of readings) {
    const dayPart = getDayPart(reading);
    if (dayPart !== null) readingsByPart[dayPart].push(reading);
  }
  return {
    morning: calculateAverage(readingsByPart.morning),
    evening: calculateAverage(readingsByPart.evening),
    reachesHomeLimit: usesAdultLimits && reachesHomeLimit(readings),
  };
}
