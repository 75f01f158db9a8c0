import type { ReadingKind } from '@/domain/measurement';
import type { Member } from '@/domain/member';
import type { DayRange } from '@/domain/time';
import type { Trend, TrendFilter } from '@/domain/trends/trend';
import type { Storage } from '@/storage/storage';

import { loadTrend } from '../loadTrend';

/** About 120 pages. The phone's web view holds all of them in memory while it prints. */
export const MAX_REPORT_READING_COUNT = 5000;

export class ReportTooLargeError extends RangeError {
  constructor(readonly readingCount: number) {
    super(`readingCount ${readingCount} exceeds MAX_REPORT_READING_COUNT ${MAX_REPORT_READING_COUNT}`);
  }
}

function listFilters(kind: ReadingKind, range: DayRange): TrendFilter[] {
  const filter = { kind, glucoseType: null, range };
  return kind === 'glucose' ? [filter, { ...filter, glucoseType: 'hba1c' }] : [filter];
}

/** Loads each of `kinds` that has a reading in `range`. Counts first, so that it refuses a large report quickly. */
export async function loadReportTrends(
  storage: Storage,
  member: Member,
  kinds: readonly ReadingKind[],
  range: DayRange,
): Promise<Trend[]> {
  const dayCounts = await Promise.all(
    kinds.map((kind) => storage.activity.countByDay(member.id, kind, range)),
  );
  const readingCount = dayCounts
    .flatMap((counts) => [...counts.values()])
    .reduce((sum, count) => sum + count, 0);
  if (readingCount > MAX_REPORT_READING_COUNT) throw new ReportTooLargeError(readingCount);

  const filters = kinds.flatMap((kind) => listFilters(kind, range));
  const trends = await Promise.all(filters.map((filter) => loadTrend(storage, member, filter)));
  return trends.filter(({ readings }) => readings.length > 0);
}
