import { classifyLipidValue } from '@/domain/status';
import type { GlucoseSummary } from '@/domain/trends/glucoseSummary';
import type { Series } from '@/domain/trends/series';
import { isLipidField } from '@/domain/trends/seriesField';
import type { Trend } from '@/domain/trends/trend';

import { formatFieldValue, getFieldLabel, getFieldUnit } from '../fieldText';
import type { ReportContext } from '../ReportContext';
import { describeDayParts, describeHba1c, describeStatistics, MISSING_VALUE } from '../trendText';
import { type Markup, markup } from './markup';
import { renderWithStatusMark } from './statusMark';

interface KeyFigure {
  label: string;
  value: Markup | string;
  detail: string;
}

function listGlucoseFigures({ lows, latestHba1c }: GlucoseSummary, context: ReportContext): KeyFigure[] {
  const { t } = context;
  const hba1c = latestHba1c && describeHba1c(latestHba1c, context);
  return [
    { label: t('trends.lows'), value: String(lows.length), detail: t('reports.inThisPeriod') },
    {
      label: t('trends.latestHba1c'),
      value: hba1c?.value ?? MISSING_VALUE,
      detail: hba1c?.date ?? t('trends.notRecorded'),
    },
  ];
}

function describeLatestValue({ field, statistics: { latest } }: Series, context: ReportContext): KeyFigure {
  const { t, units } = context;
  const status = isLipidField(field) ? classifyLipidValue(latest, field) : 'normal';
  return {
    label: getFieldLabel(field, context),
    value: renderWithStatusMark(formatFieldValue(latest, field, units), status),
    detail: `${getFieldUnit(field, context)} · ${t('trends.statistics.latest')}`,
  };
}

/** Averages lead for daily measurements; the latest values lead for occasional ones. */
function listKeyFigures(
  { series, pressure, glucose, glucoseType }: Trend,
  context: ReportContext,
): KeyFigure[] {
  const { t } = context;
  const averageFigures = describeStatistics(series, context)
    .slice(0, 1)
    .map(({ average, unit }) => ({ label: t('trends.statistics.average'), value: average, detail: unit }));
  if (pressure !== null) {
    const dayPartFigures = describeDayParts(pressure, context).map(({ dayPart, average, readingCount }) => ({
      label: t(`reports.dayPartAverages.${dayPart}`),
      value: average,
      detail: `${t(`reports.dayPartHours.${dayPart}`)} · ${t('readings.readingCount', { count: readingCount })}`,
    }));
    return [...averageFigures, ...dayPartFigures];
  }
  if (glucose !== null && glucoseType === null)
    return [...averageFigures, ...listGlucoseFigures(glucose, context)];
  return series.map((oneSeries) => describeLatestValue(oneSeries, context));
}

/** The large numbers that a doctor reads first. */
export function renderKeyFigures(trend: Trend, context: ReportContext): Markup {
  const figures = listKeyFigures(trend, context).map(
    ({ label, value, detail }) =>
      markup`<div class="figure">${label} <b>${value}</b> <small>${detail}</small></div>`,
  );
  return markup`<div class="figures">${figures}</div>`;
}
