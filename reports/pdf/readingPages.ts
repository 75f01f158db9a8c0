import type { ReadingKind } from '@/domain/measurement';
import type { Reading } from '@/domain/reading';
import { classifyLipidValue } from '@/domain/status';
import { formatIsoDate, getLocalDay } from '@/domain/time';
import { getFieldValue, isLipidField, type SeriesField } from '@/domain/trends/seriesField';
import type { Trend } from '@/domain/trends/trend';
import type { en } from '@/locales/en';

import { formatFieldValue, getFieldLabel, getFieldUnit } from '../fieldText';
import type { ReportContext } from '../ReportContext';
import { describeMetric, MISSING_VALUE } from '../trendText';
import { type Markup, markup } from './markup';
import { paginateTable, type TableRow } from './paginateTable';
import { renderWithStatusMark } from './statusMark';

/** In CSS pixels. The note takes the rest of the line, which is at least 155. */
const COLUMN_WIDTHS = { time: 102, value: 58, status: 86 };
const DETAILS_WIDTHS: Partial<Record<ReadingKind, number>> = { bp: 104, glucose: 250 };
/** Deliberately low, to allow for capitals and for wrapping at word ends. A Chinese character counts two. */
const LINE_LENGTHS = { note: 26, details: 42 };
const WIDE_CHARACTERS = /[\u1100-\uffff]/g;

function estimateLineCount(text: string, lineLength: number): number {
  return Math.max(1, Math.ceil(text.replace(WIDE_CHARACTERS, '..').length / lineLength));
}

/** Translates each label once: a call of `t` costs more than the rest of a row. */
function translateLabels({ t }: ReportContext): typeof en.readings {
  return t('readings', { returnObjects: true });
}

function describeDetails(reading: Reading, labels: typeof en.readings): string {
  const details: (string | false | null)[] = [];
  if (reading.kind === 'bp') {
    details.push(
      reading.arm && labels.arms[reading.arm],
      reading.posture && labels.postures[reading.posture],
    );
  } else if (reading.kind === 'glucose') {
    details.push(labels.glucoseTypes[reading.glucoseType]);
    details.push(reading.medicated && labels.medicated, reading.exercised && labels.exercised);
  }
  return details.filter(Boolean).join(' · ');
}

function renderValue(reading: Reading, field: SeriesField, { units }: ReportContext): Markup | string {
  const value = getFieldValue(reading, field);
  if (value === null) return MISSING_VALUE;
  const text = formatFieldValue(value, field, units);
  return isLipidField(field) ? renderWithStatusMark(text, classifyLipidValue(value, field)) : text;
}

function renderHeaderCells({ kind, series }: Trend, includesNotes: boolean, context: ReportContext): Markup {
  const { t } = context;
  const detailsWidth = DETAILS_WIDTHS[kind];
  const valueCells = series.map(
    ({ field }) => markup`<th style="width:${COLUMN_WIDTHS.value}px">${getFieldLabel(field, context)}<br>
      <small>${getFieldUnit(field, context)}</small></th>`,
  );
  return markup`<th style="width:${COLUMN_WIDTHS.time}px">${t('reports.columns.time')}</th>${valueCells}
    <th class="text status" style="width:${COLUMN_WIDTHS.status}px">${t('reports.columns.status')}</th>
    ${detailsWidth !== undefined && markup`<th class="text" style="width:${detailsWidth}px">${t('reports.columns.details')}</th>`}
    <th class="text">${includesNotes && t('reports.columns.note')}</th>`;
}

/** The table of every reading of `trend`, oldest first. */
export function renderReadingPages(trend: Trend, includesNotes: boolean, context: ReportContext): Markup[] {
  const labels = translateLabels(context);
  const hasDetails = trend.kind in DETAILS_WIDTHS;

  function buildRow(reading: Reading, index: number): TableRow {
    const note = includesNotes ? reading.note : '';
    const details = describeDetails(reading, labels);
    const { status } = reading;
    const isChildReading = index < trend.childReadingCount;
    const cells = markup`<td>${formatIsoDate(getLocalDay(reading))} ${context.dates.formatTime(reading)}</td>
      ${trend.series.map(({ field }) => markup`<td>${renderValue(reading, field, context)}</td>`)}
      <td class="text status">${isChildReading ? MISSING_VALUE : renderWithStatusMark(labels.statuses[status], status)}</td>
      ${hasDetails && markup`<td class="text">${details}</td>`}<td class="text">${note}</td>`;
    const lineCount = Math.max(
      estimateLineCount(note, LINE_LENGTHS.note),
      estimateLineCount(details, LINE_LENGTHS.details),
    );
    return { cells, lineCount };
  }

  return paginateTable({
    heading: markup`<h2>${context.t('reports.everyReading', { metric: describeMetric(trend, context) })}</h2>`,
    className: 'readings',
    headerCells: renderHeaderCells(trend, includesNotes, context),
    rows: trend.readings.map(buildRow),
  });
}
