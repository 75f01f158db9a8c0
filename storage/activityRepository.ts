import type { ReadingKind } from '@/domain/measurement';
import type { DayNumber, DayRange } from '@/domain/time';

import type { SqlExecutor } from './database';

export interface KindTotal {
  kind: ReadingKind;
  readingCount: number;
  firstDay: DayNumber;
}

/** Counts of a member's readings. */
export interface ActivityRepository {
  /** The reading count of each day in `range` that has any; of every metric if `kind` is `null`. */
  countByDay(memberId: string, kind: ReadingKind | null, range: DayRange): Promise<Map<DayNumber, number>>;
  /** The totals of each metric that has a reading. */
  countByKind(memberId: string): Promise<KindTotal[]>;
  findLastDay(memberId: string): Promise<DayNumber | null>;
  /** The number of consecutive days with a reading that ends `today` or the day before. */
  calculateStreak(memberId: string, today: DayNumber): Promise<number>;
}

export function createActivityRepository(executor: SqlExecutor): ActivityRepository {
  async function findLastDayUpTo(
    table: 'readings' | 'streak_starts',
    memberId: string,
    maxDay: DayNumber,
  ): Promise<DayNumber | null> {
    const [row] = await executor.query<{ day: DayNumber | null }>(
      `SELECT max(local_day) AS day FROM ${table} WHERE member_id = ? AND local_day <= ?`,
      [memberId, maxDay],
    );
    return row?.day ?? null;
  }

  return {
    async countByDay(memberId, kind, { firstDay, lastDay }) {
      const rows = await executor.query<{ day: DayNumber; readingCount: number }>(
        `SELECT local_day AS day, count(*) AS readingCount FROM readings
         WHERE member_id = ? AND local_day BETWEEN ? AND ? ${kind === null ? '' : 'AND kind = ?'}
         GROUP BY local_day`,
        [memberId, firstDay, lastDay, ...(kind === null ? [] : [kind])],
      );
      return new Map(rows.map(({ day, readingCount }) => [day, readingCount]));
    },

    countByKind: (memberId) =>
      executor.query<KindTotal>(
        `SELECT kind, count(*) AS readingCount, min(local_day) AS firstDay FROM readings
         WHERE member_id = ? GROUP BY kind`,
        [memberId],
      ),

    findLastDay: (memberId) => findLastDayUpTo('readings', memberId, Number.MAX_SAFE_INTEGER),

    async calculateStreak(memberId, today) {
      const lastDay = await findLastDayUpTo('readings', memberId, today);
      if (lastDay === null || lastDay < today - 1) return 0;
      const firstDay = await findLastDayUpTo('streak_starts', memberId, lastDay);
      return lastDay - (firstDay ?? lastDay) + 1;
    },
  };
}
