import type { ReadingKind } from '@/domain/measurement';
import type { Reading, ReadingOf } from '@/domain/reading';
import { type DayNumber, type DayRange, getLocalDay } from '@/domain/time';

import type { SqlExecutor } from './database';
import { selectReadings, upsertReadings } from './readingTable';

export interface HistoryFilter {
  memberId: string;
  /** `null` selects every metric. */
  kind: ReadingKind | null;
}

export interface ReadingRepository {
  find(readingId: string): Promise<Reading | null>;
  /** The `limit` latest readings, newest first. */
  listLatest<Kind extends ReadingKind>(
    memberId: string,
    kind: Kind,
    limit: number,
  ): Promise<ReadingOf<Kind>[]>;
  /** The readings whose own calendar day is in `range`, oldest first. */
  listInRange<Kind extends ReadingKind>(
    memberId: string,
    kind: Kind,
    range: DayRange,
  ): Promise<ReadingOf<Kind>[]>;
  /** The latest HbA1c taken on or before `lastDay`. */
  findLatestHba1c(memberId: string, lastDay: DayNumber): Promise<ReadingOf<'glucose'> | null>;
  /** The `limit` readings that follow `cursor` in History, newest first; from the start if it is `null`. */
  listPage(filter: HistoryFilter, cursor: Reading | null, limit: number): Promise<Reading[]>;
  /** Every reading of a member, oldest first. For backup, export and import; screens use bounded reads. */
  listAll(memberId: string): Promise<Reading[]>;
  /** The `limit` readings of any member that were inserted after `cursor`; from the start if it is `null`. */
  listInInsertionOrder(cursor: Reading | null, limit: number): Promise<Reading[]>;
  /** The `updatedAt` of each of `readingIds` that is stored. */
  listUpdateTimes(readingIds: string[]): Promise<Pick<Reading, 'id' | 'updatedAt'>[]>;
  /** Inserts or updates, in batches. Wrap more than one reading in a transaction. */
  save(readings: Reading[]): Promise<void>;
  delete(readingId: string): Promise<void>;
}

export function createReadingRepository(executor: SqlExecutor): ReadingRepository {
  return {
    async find(readingId) {
      const [reading] = await selectReadings(executor, 'WHERE id = ?', [readingId]);
      return reading ?? null;
    },

    listLatest: (memberId, kind, limit) =>
      selectReadings(
        executor,
        'WHERE member_id = ? AND kind = ? ORDER BY taken_at DESC, rowid DESC LIMIT ?',
        [memberId, kind, limit],
      ),

    listInRange: (memberId, kind, { firstDay, lastDay }) =>
      selectReadings(
        executor,
        'WHERE member_id = ? AND kind = ? AND local_day BETWEEN ? AND ? ORDER BY local_day, taken_at',
        [memberId, kind, firstDay, lastDay],
      ),

    async findLatestHba1c(memberId, lastDay) {
      const [reading] = await selectReadings<'glucose'>(
        executor,
        `INDEXED BY hba1c_readings WHERE member_id = ? AND glucose_type = 'hba1c' AND local_day <= ?
         ORDER BY local_day DESC, taken_at DESC LIMIT 1`,
        [memberId, lastDay],
      );
      return reading ?? null;
    },

    listPage({ memberId, kind }, cursor, limit) {
      const conditions = ['member_id = ?'];
      const parameters: (string | number)[] = [memberId];
      if (kind !== null) {
        conditions.push('kind = ?');
        parameters.push(kind);
      }
      if (cursor !== null) {
        conditions.push('(local_day, taken_at, id) < (?, ?, ?)');
        parameters.push(getLocalDay(cursor), cursor.takenAt, cursor.id);
      }
      const clauses = `WHERE ${conditions.join(' AND ')} ORDER BY local_day DESC, taken_at DESC, id DESC LIMIT ?`;
      return selectReadings(executor, clauses, [...parameters, limit]);
    },

    listAll: (memberId) =>
      selectReadings(executor, 'WHERE member_id = ? ORDER BY local_day, taken_at', [memberId]),

    listInInsertionOrder: (cursor, limit) =>
      selectReadings(
        executor,
        'WHERE rowid > coalesce((SELECT rowid FROM readings WHERE id = ?), 0) ORDER BY rowid LIMIT ?',
        [cursor?.id ?? null, limit],
      ),

    listUpdateTimes: (readingIds) =>
      executor.query(
        `SELECT id, updated_at AS updatedAt FROM readings WHERE id IN (${readingIds.map(() => '?').join()})`,
        readingIds,
      ),

    save: (readings) => upsertReadings(executor, readings),

    async delete(readingId) {
      await executor.run('DELETE FROM readings WHERE id = ?', [readingId]);
    },
  };
}
