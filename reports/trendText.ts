import { ADULT_AGE_BY_KIND } from '@/domain/age';
import type { ReadingKind } from '@/domain/measurement';
import type { ReadingOf } from '@/domain/reading';
import type { Pressure } from '@/domain/status';
import { type DayRange, getLocalDay } from '@/domain/time';
import {
  DAY_PARTS,
  type DayPart,
  HOME_PRESSURE_LIMIT,
  type PressureSummary,
} from '@/domain/trends/pressureSummary';
import type { Series } from '@/domain/trends/series';
import type { SeriesField } from '@/domain/trends/seriesField';
import type { Trend, TrendFilter } from '@/domain/trends/trend';

import { formatAverage, formatChange, formatFieldValue, getFieldLabel, getFieldUnit } from './fieldText';
import type { ReportContext } from './ReportContext';

export const STATISTIC_NAMES = ['average', 'maximum', 'minimum'] as const;
export const MISSING_VALUE = '–';

/** The formatted statistics of one field. Systolic and diastolic share a row, as in `130/83`. */
export interface StatisticsRow {
  field: SeriesField;
  label: string;
  unit: string;
  average: string;
  maximum: string;
  minimum: string;
  latest: string;
  /** The average of the previous period and the change since; `null` if that period has no value. */
  comparison: { previousAverage: string; change: string } | null;
}

function describeSeries(
  { field, statistics, previousAverage }: Series,
  context: ReportContext,
): StatisticsRow {
  const { units } = context;
  return {
    field,
    label: getFieldLabel(field, context),
    unit: getFieldUnit(field, context),
    average: formatAverage(statistics.average, field, units),
    maximum: formatFieldValue(statistics.maximum, field, units),
    minimum: formatFieldValue(statistics.minimum, field, units),
    latest: formatFieldValue(statistics.latest, field, units),
    comparison:
      previousAverage === null
        ? null
        : {
            previousAverage: formatAverage(previousAverage, field, units),
            change: formatChange(statistics.average, previousAverage, field, units),
          },
  };
}

export function describeStatistics(series: Series[], context: ReportContext): StatisticsRow[] {
  const rows = series.map((oneSeries) => describeSeries(oneSeries, context));
  const [systolic, diastolic, ...otherRows] = rows;
  if (systolic?.field !== 'systolic' || !diastolic) return rows;
  const join = (key: 'average' | 'maximum' | 'minimum' | 'latest'): string =>
    `${systolic[key]}/${diastolic[key]}`;
  const pressureRow = {
    ...systolic,
    label: context.t('readings.kinds.bp'),
    average: join('average'),
    maximum: join('maximum'),
    minimum: join('minimum'),
    latest: join('latest'),
    comparison: systolic.comparison &&
      diastolic.comparison && {
        previousAverage: `${systolic.comparison.previousAverage}/${diastolic.comparison.previousAverage}`,
        change: `${systolic.comparison.change}/${diastolic.comparison.change}`,
      },
  };
  return [pressureRow, ...otherRows];
}

/** Puts one row into a sentence, for the text summary and for screen readers. */
export function describeStatisticsRow(row: StatisticsRow, { t }: ReportContext): string {
  const { label, unit, average, maximum, minimum } = row;
  return t('trends.statisticsSentence', { label, unit, average, maximum, minimum });
}

export function describeMetric({ kind, glucoseType }: TrendFilter, { t }: ReportContext): string {
  if (glucoseType === null) return t(`readings.kinds.${kind}`);
  const typeName = t(`readings.glucoseTypes.${glucoseType}`);
  return glucoseType === 'hba1c' ? typeName : `${t('readings.kinds.glucose')} · ${typeName}`;
}

export function describeRange({ firstDay, lastDay }: DayRange, { dates }: ReportContext): string {
  const lastDayText = dates.formatDay(lastDay, 'full');
  return firstDay === lastDay ? lastDayText : `${dates.formatDay(firstDay, 'full')} – ${lastDayText}`;
}

export function describeReadingCount({ readings }: Trend, { t }: ReportContext): string {
  return t('readings.readingCount', { count: readings.length });
}

export function formatPressure({ systolic, diastolic }: Pressure): string {
  return `${systolic}/${diastolic}`;
}

export interface DayPartText {
  dayPart: DayPart;
  label: string;
  average: string;
  readingCount: number;
}

export function describeDayParts(summary: PressureSummary, { t }: ReportContext): DayPartText[] {
  return DAY_PARTS.map((dayPart) => {
    const average = summary[dayPart];
    return {
      dayPart,
      label: t(`trends.dayParts.${dayPart}`),
      average: average === null ? MISSING_VALUE : formatPressure(average),
      readingCount: average?.readingCount ?? 0,
    };
  });
}

export function describeHomeLimit({ t }: ReportContext): string {
  return t('trends.homeLimit.title', { limit: formatPressure(HOME_PRESSURE_LIMIT) });
}

export function describeChildRule(kind: ReadingKind, { t }: ReportContext): string {
  return t('readings.noAdultStatusReason', { age: ADULT_AGE_BY_KIND[kind] });
}

export function describeHba1c(
  reading: ReadingOf<'glucose'>,
  { units, dates }: ReportContext,
): { value: string; date: string } {
  return {
    value: `${formatFieldValue(reading.glucoseMgdl, 'hba1c', units)}%`,
    date: dates.formatDay(getLocalDay(reading), 'full'),
  };
}

/** Never rounds a share to `0%` or `100%` unless it is exactly that. */
export function formatShare(ratio: number): string {
  if (ratio > 0 && ratio < 0.01) return '<1%';
  return ratio > 0.99 && ratio < 1 ? '>99%' : `${Math.round(ratio * 100)}%`;
}
