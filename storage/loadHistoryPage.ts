import type { Reading } from '@/domain/reading';
import { type DayNumber, getLocalDay } from '@/domain/time';

import type { HistoryFilter } from './readingRepository';
import type { Repositories } from './storage';

const PAGE_SIZE = 50;

export interface HistoryPage {
  readings: Reading[];
  /** The whole count of each day on this page, including readings that are on another page. */
  countsByDay: Map<DayNumber, number>;
  /** `null` on the last page. */
  nextCursor: Reading | null;
}

export async function loadHistoryPage(
  storage: Repositories,
  filter: HistoryFilter,
  cursor: Reading | null,
): Promise<HistoryPage> {
  const readings = await storage.readings.listPage(filter, cursor, PAGE_SIZE);
  const newest = readings[0];
  const oldest = readings.at(-1);
  if (!newest || !oldest) return { readings, countsByDay: new Map(), nextCursor: null };

  const range = { firstDay: getLocalDay(oldest), lastDay: getLocalDay(newest) };
  return {
    readings,
    countsByDay: await storage.activity.countByDay(filter.memberId, filter.kind, range),
    nextCursor: readings.length === PAGE_SIZE ? oldest : null,
  };
}
