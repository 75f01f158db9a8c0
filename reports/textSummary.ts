import type { Member } from '@/domain/member';
import type { GlucoseSummary } from '@/domain/trends/glucoseSummary';
import type { PressureSummary } from '@/domain/trends/pressureSummary';
import type { Trend } from '@/domain/trends/trend';

import { formatAverage } from './fieldText';
import type { ReportContext } from './ReportContext';
import {
  describeDayParts,
  describeHba1c,
  describeHomeLimit,
  describeMetric,
  describeRange,
  describeReadingCount,
  describeStatistics,
  describeStatisticsRow,
} from './trendText';

export interface Fact {
  label: string;
  value: string;
}

function listPressureFacts(summary: PressureSummary, context: ReportContext): Fact[] {
  return describeDayParts(summary, context)
    .filter(({ readingCount }) => readingCount > 0)
    .map(({ dayPart, average, readingCount }) => ({
      label: context.t(`reports.dayPartAverages.${dayPart}`),
      value: `${average} (${context.t('readings.readingCount', { count: readingCount })})`,
    }));
}

function listGlucoseFacts({ byType, lows, latestHba1c }: GlucoseSummary, context: ReportContext): Fact[] {
  const { t, units } = context;
  const facts = byType.map(({ glucoseType, average }) => ({
    label: t('reports.typeAverage', { type: t(`readings.glucoseTypes.${glucoseType}`) }) as string,
    value: formatAverage(average, 'glucose', units),
  }));
  facts.push({ label: t('trends.lows'), value: String(lows.length) });
  if (latestHba1c !== null) {
    const { value, date } = describeHba1c(latestHba1c, context);
    facts.push({ label: t('trends.latestHba1c'), value: `${value} (${date})` });
  }
  return facts;
}

/** Lists what the image and the text add to the statistics. A single glucose type adds nothing. */
export function listKeyFacts({ pressure, glucose, glucoseType }: Trend, context: ReportContext): Fact[] {
  if (pressure !== null) return listPressureFacts(pressure, context);
  return glucose !== null && glucoseType === null ? listGlucoseFacts(glucose, context) : [];
}

/** Builds a message that is short enough for a chat. */
export function buildTextSummary(member: Member, trend: Trend, context: ReportContext): string {
  const { t } = context;
  return [
    `${member.name} · ${describeMetric(trend, context)}`,
    `${describeRange(trend.range, context)} · ${describeReadingCount(trend, context)}`,
    '',
    ...describeStatistics(trend.series, context).map((row) => describeStatisticsRow(row, context)),
    ...listKeyFacts(trend, context).map(({ label, value }) => t('common.labelWithValue', { label, value })),
    ...(trend.pressure?.reachesHomeLimit ? [describeHomeLimit(context)] : []),
    '',
    t('reports.shortDisclaimer'),
  ].join('\n');
}
