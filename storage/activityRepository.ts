import type { GlucoseType, ReadingKind } from '@/domain/measurement';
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
  /** The days of a metric's first and last reading. A `glucoseType` of `null` is every type except HbA1c. */
  findRecordedRange(
    memberId: string,
    kind: ReadingKind,
    glucoseType: GlucoseType | null,
  ): Promise<DayRange | null>;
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

    async findRecordedRange(memberId, kind, glucoseType) {
      // SQLite uses the partial index only for a literal condition.
      const source =
        glucoseType === 'hba1c'
          ? `readings INDEXED BY hba1c_readings WHERE glucose_type = 'hba1c' AND`
          : `readings WHERE glucose_type IS NOT 'hba1c' AND`;
      const selectDays = `SELECT local_day FROM ${source} member_id = ? AND kind = ? AND (? IS NULL OR glucose_type = ?)`;
      const parameters = [memberId, kind, glucoseType, glucoseType];
      const [range] = await executor.query<DayRange>(
        `SELECT first.local_day AS firstDay, last.local_day AS lastDay
         FROM (${selectDays} ORDER BY local_day LIMIT 1) AS first, (${selectDays} ORDER BY local_day DESC LIMIT 1) AS last`,
        [...parameters, ...parameters],
      );
      return range ?? null;
    },

    async calculateStreak(memberId, today) {
      const lastDay = await findLastDayUpTo('readings', memberId, today);
      if (lastDay === null || lastDay < today - 1) return 0;
      const firstDay = await findLastDayUpTo('streak_starts', memberId, lastDay);
      return lastDay - (firstDay ?? lastDay) + 1;
    },
  };
}
