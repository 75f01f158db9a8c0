import type { Reading } from '@/domain/reading';

import type { SqlExecutor } from './database';
import { defineTable } from './table';

/** Dismissed urgent notices. Editing a reading cancels its dismissal. */
export interface NoticeRepository {
  isDismissed(reading: Reading): Promise<boolean>;
  dismiss(reading: Reading): Promise<void>;
}

const table = defineTable('dismissed_notices', ['readingId'], ['readingUpdatedAt']);

export function createNoticeRepository(executor: SqlExecutor): NoticeRepository {
  return {
    async isDismissed({ id, updatedAt }) {
      const sql = `${table.selectSql} WHERE reading_id = ? AND reading_updated_at = ?`;
      const rows = await executor.query(sql, [id, updatedAt]);
      return rows.length > 0;
    },

    dismiss: ({ id, updatedAt }) => table.upsert(executor, [{ readingId: id, readingUpdatedAt: updatedAt }]),
  };
}
