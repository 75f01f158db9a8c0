import { millisecondsInDay } from 'date-fns/constants';

import { usesAdultRanges } from './age';
import type { Member } from './member';
import type { Reading, ReadingOf } from './reading';
import { LOW_GLUCOSE_LIMIT_MGDL } from './status';
import { getLocalDay } from './time';

export type UrgentCondition =
  | 'veryHighPressure'
  | 'veryLowPressure'
  | 'slowPulse'
  | 'fastPulse'
  | 'lowGlucose'
  | 'veryLowGlucose'
  | 'veryHighGlucose';

const URGENT_LIMITS = {
  highSystolicFrom: 180,
  highDiastolicFrom: 120,
  lowSystolicBelow: 80,
  slowPulseBelow: 40,
  fastPulseAbove: 130,
  veryLowGlucoseBelow: 54,
  highGlucoseFrom: 300,
};

function findPressureCondition(reading: ReadingOf<'bp'>, member: Member): UrgentCondition | null {
  const { systolic, diastolic, pulse } = reading;
  if (systolic >= URGENT_LIMITS.highSystolicFrom || diastolic >= URGENT_LIMITS.highDiastolicFrom) {
    return 'veryHighPressure';
  }
  if (!usesAdultRanges(member, 'bp', getLocalDay(reading))) return null;
  if (systolic < URGENT_LIMITS.lowSystolicBelow) return 'veryLowPressure';
  if (pulse === null) return null;
  if (pulse < URGENT_LIMITS.slowPulseBelow) return 'slowPulse';
  return pulse > URGENT_LIMITS.fastPulseAbove ? 'fastPulse' : null;
}

function findGlucoseCondition({ glucoseMgdl, glucoseType }: ReadingOf<'glucose'>): UrgentCondition | null {
  if (glucoseType === 'hba1c') return null;
  if (glucoseMgdl < URGENT_LIMITS.veryLowGlucoseBelow) return 'veryLowGlucose';
  if (glucoseMgdl < LOW_GLUCOSE_LIMIT_MGDL) return 'lowGlucose';
  return glucoseMgdl >= URGENT_LIMITS.highGlucoseFrom ? 'veryHighGlucose' : null;
}

/** Returns the most serious condition of a member's latest reading while it is under 24 hours old. */
export function findUrgentCondition(
  latestReading: Reading,
  member: Member,
  now: number,
): UrgentCondition | null {
  if (now - latestReading.takenAt >= millisecondsInDay) return null;
  if (latestReading.kind === 'bp') return findPressureCondition(latestReading, member);
  return latestReading.kind === 'glucose' ? findGlucoseCondition(latestReading) : null;
}
