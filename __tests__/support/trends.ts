import type { Language } from '@/domain/language';
import type { Member } from '@/domain/member';
import type { Reading, ReadingOf } from '@/domain/reading';
import { getTrailingRange, toDayNumber } from '@/domain/time';
import type { FieldAverages } from '@/domain/trends/seriesField';
import { buildTrend, type TrendFilter } from '@/domain/trends/trend';
import type { ConcentrationUnit } from '@/domain/units';
import { createI18n } from '@/locales/createI18n';
import { createDateFormatter } from '@/locales/dateFormatter';

import { makeMember, makePressure, NOW } from './builders';

export const TODAY = toDayNumber(NOW);

/** The time of a reading whose clock showed `isoTime`, such as `2027-01-11T07:00`, in UTC. */
export function takenAt(isoTime: string) {
  return { takenAt: Date.parse(`${isoTime}Z`) };
}

/** Their average is 130/83, their maximum 140/90 and their minimum 120/78. */
export function makeExamplePressures() {
  return [
    makePressure({ systolic: 120, diastolic: 80, pulse: 60, ...takenAt('2027-01-07T07:00') }),
    makePressure({ systolic: 130, diastolic: 78, pulse: 70, ...takenAt('2027-01-08T20:00') }),
    makePressure({ systolic: 140, diastolic: 90, pulse: 80, ...takenAt('2027-01-09T07:00') }),
    makePressure({ systolic: 125, diastolic: 85, pulse: null, ...takenAt('2027-01-10T14:00') }),
    makePressure({ systolic: 135, diastolic: 82, pulse: 74, ...takenAt('2027-01-11T07:00') }),
  ];
}

interface TrendOptions extends Partial<TrendFilter> {
  member?: Member;
  previousAverages?: FieldAverages;
  latestHba1c?: ReadingOf<'glucose'> | null;
}

/** By default, the 30 days up to `TODAY` of the first reading's metric. */
export function makeTrend(
  readings: Reading[],
  { member = makeMember(), previousAverages = {}, latestHba1c = null, ...filter }: TrendOptions = {},
) {
  return buildTrend(
    member,
    { kind: readings[0]?.kind ?? 'bp', glucoseType: null, range: getTrailingRange(TODAY, 30), ...filter },
    { readings, previousAverages, latestHba1c },
  );
}

export function makeReportContext(language: Language = 'en', unit: ConcentrationUnit = 'mgdl') {
  const { t } = createI18n(language);
  return { t, units: { glucoseUnit: unit, lipidUnit: unit }, dates: createDateFormatter(t, TODAY) };
}
