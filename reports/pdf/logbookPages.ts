import type { GlucoseType } from '@/domain/measurement';
import type { ReadingOf } from '@/domain/reading';
import { type DayNumber, formatIsoDate, getLocalDay } from '@/domain/time';
import type { Trend } from '@/domain/trends/trend';

import { formatFieldValue, getFieldUnit } from '../fieldText';
import type { ReportContext } from '../ReportContext';
import { type Markup, markup } from './markup';
import { paginateTable, type TableRow } from './paginateTable';
import { renderWithStatusMark } from './statusMark';

type GlucoseReading = ReadingOf<'glucose'>;

/** A day with more readings of one type continues in another row, so that no row outgrows a page. */
const MAX_CELL_ENTRY_COUNT = 12;

function groupByDay({ readings }: Trend): Map<DayNumber, GlucoseReading[]> {
  const readingsByDay = new Map<DayNumber, GlucoseReading[]>();
  for (const reading of readings) {
    if (reading.kind !== 'glucose') continue;
    const day = getLocalDay(reading);
    const dayReadings = readingsByDay.get(day) ?? [];
    dayReadings.push(reading);
    readingsByDay.set(day, dayReadings);
  }
  return readingsByDay;
}

function buildDayRows(day: DayNumber, entriesByColumn: Markup[][]): TableRow[] {
  const entryCount = Math.max(...entriesByColumn.map(({ length }) => length));
  const rows: TableRow[] = [];
  for (let startIndex = 0; startIndex < entryCount; startIndex += MAX_CELL_ENTRY_COUNT) {
    const endIndex = Math.min(startIndex + MAX_CELL_ENTRY_COUNT, entryCount);
    const cells = entriesByColumn.map((entries) => markup`<td>${entries.slice(startIndex, endIndex)}</td>`);
    rows.push({ cells: markup`<td>${formatIsoDate(day)}</td>${cells}`, lineCount: endIndex - startIndex });
  }
  return rows;
}

/** The grid of days by measurement type, with medication and exercise marks. */
export function renderLogbookPages(trend: Trend, types: GlucoseType[], context: ReportContext): Markup[] {
  const { t, units } = context;
  const marks = {
    medicated: t('reports.logbook.medicatedMark'),
    exercised: t('reports.logbook.exercisedMark'),
  };

  function renderEntry({ glucoseMgdl, status, medicated, exercised }: GlucoseReading): Markup {
    const value = renderWithStatusMark(formatFieldValue(glucoseMgdl, 'glucose', units), status);
    return markup`<span class="entry">${value} <small>${medicated && marks.medicated} ${exercised && marks.exercised}</small></span>`;
  }

  const legend = [
    getFieldUnit('glucose', context),
    `▼ ${t('readings.statuses.low')}`,
    `▲ ${t('readings.statuses.high')}`,
    `${marks.medicated} = ${t('readings.medicated')}`,
    `${marks.exercised} = ${t('readings.exercised')}`,
  ];
  return paginateTable({
    heading: markup`<h2>${t('reports.logbook.title')}</h2><p class="muted">${legend.join(' · ')}</p>`,
    className: 'logbook',
    headerCells: markup`<th style="width:72px">${t('reports.columns.date')}</th>
      ${types.map((type) => markup`<th>${t(`readings.glucoseTypes.${type}`)}</th>`)}`,
    rows: [...groupByDay(trend)].flatMap(([day, readings]) =>
      buildDayRows(
        day,
        types.map((type) => readings.filter(({ glucoseType }) => glucoseType === type).map(renderEntry)),
      ),
    ),
  });
}
