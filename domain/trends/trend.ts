import { usesAdultRanges } from '../age';
import type { GlucoseType, ReadingKind } from '../measurement';
import type { Member } from '../member';
import type { Reading, ReadingOf } from '../reading';
import { type Status, STATUSES_BY_KIND } from '../status';
import { type DayRange, getLocalDay, getWallTime } from '../time';
import { type GlucoseSummary, summarizeGlucose } from './glucoseSummary';
import { type PressureSummary, summarizePressure } from './pressureSummary';
import { buildSeries, listReferenceValues, type Series } from './series';
import { type FieldAverages, SERIES_FIELDS_BY_KIND } from './seriesField';

export interface TrendFilter {
  kind: ReadingKind;
  /** `null` selects every type except HbA1c. It is always `null` for the other metrics. */
  glucoseType: GlucoseType | null;
  range: DayRange;
}

export interface TrendSource {
  /** The metric's readings in the range, of every glucose type. */
  readings: Reading[];
  /** Of the readings that the filter matches in the previous period. */
  previousAverages: FieldAverages;
  latestHba1c: ReadingOf<'glucose'> | null;
}

interface StatusShare {
  status: Status;
  readingCount: number;
  /** From 0 to 1. */
  ratio: number;
}

/** Everything that the screen, the PDF, the image and the text say about one metric over one range. */
export interface Trend extends TrendFilter {
  /** The readings that match the filter, in wall-clock order. */
  readings: Reading[];
  /** How many leading `readings` were taken before the adult ranges applied. */
  childReadingCount: number;
  /** The fields that have a value. Their reference values are empty if any reading is a child's. */
  series: Series[];
  /** Of the readings that have an adult status; empty if none has. */
  statusShares: StatusShare[];
  pressure: PressureSummary | null;
  /** Covers every type, whatever `glucoseType` is. */
  glucose: GlucoseSummary | null;
}

function matchesGlucoseType(reading: Reading, glucoseType: GlucoseType | null): boolean {
  if (reading.kind !== 'glucose') return true;
  return glucoseType === null ? reading.glucoseType !== 'hba1c' : reading.glucoseType === glucoseType;
}

function countChildReadings(readings: Reading[], member: Member): number {
  const isAdultReading = (reading: Reading): boolean =>
    usesAdultRanges(member, reading.kind, getLocalDay(reading));
  const lastReading = readings.at(-1);
  // Age only grows, so a child's last reading decides for all without an age calculation for each.
  return lastReading && isAdultReading(lastReading) ? readings.findIndex(isAdultReading) : readings.length;
}

function calculateStatusShares(readings: Reading[], { kind, glucoseType }: TrendFilter): StatusShare[] {
  if (readings.length === 0) return [];
  const counts: Partial<Record<Status, number>> = {};
  for (const { status } of readings) counts[status] = (counts[status] ?? 0) + 1;
  const statuses: readonly Status[] = STATUSES_BY_KIND[kind];
  return statuses
    .filter((status) => glucoseType !== 'hba1c' || status !== 'low')
    .map((status) => {
      const readingCount = counts[status] ?? 0;
      return { status, readingCount, ratio: readingCount / readings.length };
    });
}

export function buildTrend(member: Member, filter: TrendFilter, source: TrendSource): Trend {
  const { kind, glucoseType } = filter;
  const isSelected = (reading: Reading): boolean => matchesGlucoseType(reading, glucoseType);
  // Storage orders a day by instant, which differs from the clock's order after a change of time zone.
  const readings = source.readings.filter(isSelected).sort((a, b) => getWallTime(a) - getWallTime(b));

  const childReadingCount = countChildReadings(readings, member);
  const usesAdultLimits = childReadingCount === 0;
  return {
    ...filter,
    readings,
    childReadingCount,
    series: SERIES_FIELDS_BY_KIND[kind].flatMap((field) => {
      const referenceValues = usesAdultLimits ? listReferenceValues(field, glucoseType) : [];
      return buildSeries(field, readings, source.previousAverages[field] ?? null, referenceValues) ?? [];
    }),
    statusShares: calculateStatusShares(readings.slice(childReadingCount), filter),
    pressure: kind === 'bp' ? summarizePressure(readings, usesAdultLimits) : null,
    glucose: kind === 'glucose' ? summarizeGlucose(source.readings, source.latestHba1c) : null,
  };
}
