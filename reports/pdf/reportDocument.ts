import type { Member } from '@/domain/member';
import type { DayNumber } from '@/domain/time';
import type { Trend } from '@/domain/trends/trend';
import { getLanguage } from '@/locales/dateFormatter';

import type { ReportContext } from '../ReportContext';
import { renderLogbookPages } from './logbookPages';
import { type Markup, markup } from './markup';
import { renderReadingPages } from './readingPages';
import { REPORT_STYLES } from './styles';
import { renderSummaryPage } from './summaryPage';

export interface Report {
  member: Member;
  /** Each has at least one reading. */
  trends: Trend[];
  includesNotes: boolean;
  createdDay: DayNumber;
}

/** A single HbA1c is already on the glucose summary, and would leave a page of its own nearly empty. */
function needsSummaryPage(trend: Trend): boolean {
  return trend.glucoseType !== 'hba1c' || trend.readings.length > 1 || trend.glucose?.byType.length === 0;
}

function renderDetailPages(trend: Trend, includesNotes: boolean, context: ReportContext): Markup[] {
  const readingPages = renderReadingPages(trend, includesNotes, context);
  if (trend.glucose === null || trend.glucoseType !== null) return readingPages;
  const types = trend.glucose.byType.map(({ glucoseType }) => glucoseType);
  return [...renderLogbookPages(trend, types, context), ...readingPages];
}

/** Builds the HTML that is printed to the PDF: every summary first, then the logbook and the tables. */
export function renderReport(
  { member, trends, includesNotes, createdDay }: Report,
  context: ReportContext,
): string {
  const { t, dates } = context;
  const pages = [
    ...trends.filter(needsSummaryPage).map((trend) => renderSummaryPage(member, trend, context)),
    ...trends.flatMap((trend) => renderDetailPages(trend, includesNotes, context)),
  ];
  const title = `${t('reports.documentTitle')} · ${member.name}`;
  const created = t('reports.created', { date: dates.formatDay(createdDay, 'full') });
  const sections = pages.map(
    (page, index) => markup`<section class="page"><p class="running"><span>${title}</span>
      <span>${created} · ${index + 1} / ${pages.length}</span></p>${page}</section>`,
  );
  return markup`<!DOCTYPE html><html lang="${getLanguage(t)}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title><style>${REPORT_STYLES}</style></head><body>${sections}</body></html>`.source;
}
