import type { ReadingOf } from '@/domain/reading';
import { formatIsoDate, getLocalDay } from '@/domain/time';
import type { GlucoseSummary } from '@/domain/trends/glucoseSummary';

import { formatAverage, formatFieldValue, getFieldUnit } from '../fieldText';
import type { ReportContext } from '../ReportContext';
import { type Markup, markup } from './markup';

/** More would push the disclaimer off page one. The logbook marks every low. */
const MAX_LISTED_LOW_COUNT = 36;
/** These match the `.lows` rules. */
const LOW_LIST = { columnCount: 3, lineHeight: 14 };

/** Returns the CSS pixels that the chart gives up for the list of lows. */
export function estimateLowListHeight({ lows }: GlucoseSummary): number {
  return Math.ceil(Math.min(lows.length, MAX_LISTED_LOW_COUNT) / LOW_LIST.columnCount) * LOW_LIST.lineHeight;
}

export function renderGlucoseTypes({ byType }: GlucoseSummary, context: ReportContext): Markup {
  const { t, units } = context;
  const rows = byType.map(
    ({ glucoseType, average, minimum, maximum, count }) => markup`<tr>
      <td>${t(`readings.glucoseTypes.${glucoseType}`)}</td><td><b>${formatAverage(average, 'glucose', units)}</b></td>
      <td>${formatFieldValue(minimum, 'glucose', units)}–${formatFieldValue(maximum, 'glucose', units)}</td>
      <td>${count}</td></tr>`,
  );
  return markup`<div><h3>${t('trends.byType')}</h3><table>
    <thead><tr><th>${getFieldUnit('glucose', context)}</th><th>${t('trends.statistics.average')}</th>
    <th>${t('reports.columns.range')}</th><th>${t('reports.columns.count')}</th></tr></thead>
    <tbody>${rows}</tbody></table></div>`;
}

function renderLow(reading: ReadingOf<'glucose'>, { t, units, dates }: ReportContext): Markup {
  return markup`<li>${formatIsoDate(getLocalDay(reading))} ${dates.formatTime(reading)}
    <b>▼ ${formatFieldValue(reading.glucoseMgdl, 'glucose', units)}</b>
    ${t(`readings.glucoseTypes.${reading.glucoseType}`)}</li>`;
}

export function renderLows({ lows }: GlucoseSummary, context: ReportContext): Markup | null {
  if (lows.length === 0) return null;
  const { t } = context;
  const listedLows = lows.slice(-MAX_LISTED_LOW_COUNT);
  const earlierLowCount = lows.length - listedLows.length;
  return markup`<h3>${t('reports.lowList')}</h3>
    <ul class="lows">${listedLows.map((reading) => renderLow(reading, context))}</ul>
    ${earlierLowCount > 0 && markup`<p class="muted">${t('reports.earlierLows', { count: earlierLowCount })}</p>`}`;
}
