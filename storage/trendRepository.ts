import type { DayRange } from '@/domain/time';
import type { FieldAverages } from '@/domain/trends/seriesField';
import type { TrendFilter } from '@/domain/trends/trend';

import type { SqlExecutor } from './database';

/** What Trends needs to know about readings that it does not list. */
export interface TrendRepository {
  /** The plain mean of each field over the readings that `filter` matches. */
  calculateAverages(memberId: string, filter: TrendFilter): Promise<FieldAverages>;
  /** The days of the first and last reading that `filter` matches, whatever its range. */
  findRecordedRange(memberId: string, filter: TrendFilter): Promise<DayRange | null>;
}

/** Returns the `FROM` and `WHERE` clauses, with their parameters, for everything in a filter but its range. */
function buildSource(
  memberId: string,
  { kind, glucoseType }: TrendFilter,
): { clauses: string; parameters: string[] } {
  // SQLite uses the partial index only for a literal condition.
  if (glucoseType === 'hba1c') {
    const clauses = `FROM readings INDEXED BY hba1c_readings WHERE member_id = ? AND glucose_type = 'hba1c'`;
    return { clauses, parameters: [memberId] };
  }
  const clauses = 'FROM readings WHERE member_id = ? AND kind = ?';
  return glucoseType === null
    ? { clauses: `${clauses} AND glucose_type IS NOT 'hba1c'`, parameters: [memberId, kind] }
    : { clauses: `${clauses} AND glucose_type = ?`, parameters: [memberId, kind, glucoseType] };
}

export function createTrendRepository(executor: SqlExecutor): TrendRepository {
  return {
    async calculateAverages(memberId, filter) {
      const { clauses, parameters } = buildSource(memberId, filter);
      const [averages] = await executor.query<FieldAverages>(
        `SELECT avg(systolic) AS systolic, avg(diastolic) AS diastolic, avg(pulse) AS pulse,
           avg(glucose_mgdl) AS ${filter.glucoseType === 'hba1c' ? 'hba1c' : 'glucose'},
           avg(tc_mgdl) AS tcMgdl, avg(hdl_mgdl) AS hdlMgdl, avg(ldl_mgdl) AS ldlMgdl, avg(tg_mgdl) AS tgMgdl,
           avg(weight_kg) AS weightKg, avg(bmi) AS bmi, avg(height_cm) AS heightCm
         ${clauses} AND local_day BETWEEN ? AND ?`,
        [...parameters, filter.range.firstDay, filter.range.lastDay],
      );
      return averages ?? {};
    },

    async findRecordedRange(memberId, filter) {
      const { clauses, parameters } = buildSource(memberId, filter);
      const [range] = await executor.query<DayRange>(
        `SELECT * FROM (SELECT local_day AS firstDay ${clauses} ORDER BY local_day LIMIT 1),
           (SELECT local_day AS lastDay ${clauses} ORDER BY local_day DESC LIMIT 1)`,
        [...parameters, ...parameters],
      );
      return range ?? null;
    },
  };
}
