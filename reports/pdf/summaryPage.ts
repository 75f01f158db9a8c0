import { calculateAge } from '@/domain/age';
import type { GlucoseType } from '@/domain/measurement';
import type { Member } from '@/domain/member';
import { BMI_LIMITS, GLUCOSE_LIMITS, PRESSURE_LIMITS } from '@/domain/status';
import { getLocalDay } from '@/domain/time';
import { HOME_PRESSURE_LIMIT } from '@/domain/trends/pressureSummary';
import type { Trend } from '@/domain/trends/trend';
import { countDays } from '@/domain/trends/trendRange';

import { formatReferenceValue } from '../fieldText';
import { describePressureLimit, describeReferences } from '../referenceText';
import type { ReportContext } from '../ReportContext';
import {
  describeChildRule,
  describeHomeLimit,
  describeMetric,
  describeRange,
  describeReadingCount,
  describeStatistics,
  formatPressure,
  formatShare,
  MISSING_VALUE,
} from '../trendText';
import { renderChart } from './chartMarkup';
import { estimateLowListHeight, renderGlucoseTypes, renderLows } from './glucoseMarkup';
import { renderKeyFigures } from './keyFigures';
import { type Markup, markup } from './markup';

const PLOT_HEIGHTS = { bp: 360, glucose: 275, lipid: 360, body: 100 };
const STATISTIC_COLUMNS = ['average', 'maximum', 'minimum', 'latest'] as const;

function renderTitle(member: Member, trend: Trend, context: ReportContext): Markup {
  const { t } = context;
  const age = calculateAge(member, trend.range.lastDay);
  const memberDetails = [
    age !== null && t('members.age', { count: age }),
    member.sex && t(`members.sexes.${member.sex}`),
    member.birthDate && t('reports.born', { date: member.birthDate }),
  ];
  const coverage = t('reports.coverage', {
    readings: describeReadingCount(trend, context),
    recordedDayCount: new Set(trend.readings.map(getLocalDay)).size,
    count: countDays(trend.range),
  });
  return markup`<header class="title">
    <div><h1>${member.name}</h1><p>${memberDetails.filter(Boolean).join(' · ')}</p></div>
    <div><h2>${describeMetric(trend, context)}</h2>
    <p><b>${describeRange(trend.range, context)}</b></p><p>${coverage}</p></div></header>`;
}

function renderCharts({ kind, series, range, glucose }: Trend, context: ReportContext): Markup {
  const plotHeight = PLOT_HEIGHTS[kind] - (glucose === null ? 0 : estimateLowListHeight(glucose));
  const groups = kind === 'body' ? series.map((oneSeries) => [oneSeries]) : [series];
  const isDownsampled = series.some(({ points, statistics }) => points.length < statistics.count);
  return markup`${groups.map((group) => renderChart(group, range, plotHeight, context))}
    ${isDownsampled && markup`<p class="muted">${context.t('reports.downsampled')}</p>`}`;
}

function renderStatistics({ series, range }: Trend, context: ReportContext): Markup {
  const { t } = context;
  const rows = describeStatistics(series, context).map(
    (row) => markup`<tr><td><b>${row.label}</b> <small>${row.unit}</small></td>
      ${STATISTIC_COLUMNS.map((name) => markup`<td>${row[name]}</td>`)}<td>${row.comparison?.change ?? MISSING_VALUE}</td></tr>`,
  );
  return markup`<h3>${t('reports.statistics')}</h3><table><thead><tr><th></th>
    ${STATISTIC_COLUMNS.map((name) => markup`<th>${t(`trends.statistics.${name}`)}</th>`)}
    <th>${t('trends.change.title', { count: countDays(range) })}</th></tr></thead><tbody>${rows}</tbody></table>`;
}

function renderStatusShares({ statusShares }: Trend, { t }: ReportContext): Markup | null {
  if (statusShares.length === 0) return null;
  const rows = statusShares.map(
    ({ status, ratio, readingCount }) => markup`<tr><td>${t(`readings.statuses.${status}`)}</td>
      <td class="bar"><div style="width:${ratio * 100}%"></div></td>
      <td><b>${formatShare(ratio)}</b></td><td>${readingCount}</td></tr>`,
  );
  return markup`<div><h3>${t('trends.shares')}</h3><table>${rows}</table></div>`;
}

/** The limits that the chart marks, then the remaining limits of the statuses. */
function listReferenceTexts({ kind, series, glucoseType }: Trend, context: ReportContext): string[] {
  const { t, units } = context;
  const chartTexts = describeReferences(series, glucoseType, context);
  if (kind === 'body') {
    const limit = formatReferenceValue(BMI_LIMITS.overweight, 'bmi', units);
    return [...chartTexts, t('trends.limits.from', { label: t('readings.statuses.obese'), limit })];
  }
  if (kind === 'glucose' && glucoseType === null) {
    const describeHighLimit = (label: string, type: GlucoseType): string =>
      t('trends.limits.from', {
        label,
        limit: formatReferenceValue(GLUCOSE_LIMITS[type].elevated, 'glucose', units),
      });
    return [
      ...chartTexts,
      describeHighLimit(t('reports.highFasting'), 'fasting'),
      describeHighLimit(t('reports.highAfterMeal'), 'postMeal2h'),
    ];
  }
  if (kind !== 'bp') return chartTexts;
  return [
    describePressureLimit('low', context),
    ...chartTexts,
    describePressureLimit('highNormal', context),
    t('trends.limits.from', {
      label: t('readings.statuses.high'),
      limit: formatPressure(PRESSURE_LIMITS.highNormal),
    }),
    t('trends.limits.below', { label: t('reports.homeAverage'), limit: formatPressure(HOME_PRESSURE_LIMIT) }),
  ];
}

function renderReferences(trend: Trend, context: ReportContext, separator: Markup): Markup {
  if (trend.childReadingCount > 0)
    return markup`<div><h3>${context.t('reports.references')}</h3>
    <p>${describeChildRule(trend.kind, context)}</p></div>`;
  const texts = listReferenceTexts(trend, context).map((text, index) => [index > 0 && separator, text]);
  return markup`<div><h3>${context.t('reports.references')}</h3><p>${texts}</p></div>`;
}

function renderBreakdown(trend: Trend, context: ReportContext): Markup {
  const shares = renderStatusShares(trend, context);
  if (trend.glucose === null || trend.glucoseType !== null) {
    return markup`<div class="columns">${shares}${renderReferences(trend, context, markup`<br>`)}</div>`;
  }
  return markup`<div class="columns">${renderGlucoseTypes(trend.glucose, context)}${shares}</div>
    ${renderLows(trend.glucose, context)}${renderReferences(trend, context, markup` · `)}`;
}

/** One page that stands alone: who, when, the key figures, the chart, the statistics and their references. */
export function renderSummaryPage(member: Member, trend: Trend, context: ReportContext): Markup {
  return markup`${renderTitle(member, trend, context)}${renderKeyFigures(trend, context)}
    ${trend.pressure?.reachesHomeLimit === true && markup`<p class="callout">${describeHomeLimit(context)}</p>`}
    ${renderCharts(trend, context)}${renderStatistics(trend, context)}${renderBreakdown(trend, context)}
    <p class="disclaimer muted">${context.t('common.disclaimer')}</p>`;
}
