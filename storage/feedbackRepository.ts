import type { FeedbackDraft } from '@/domain/feedback';

import type { SqlExecutor } from './database';
import { defineTable } from './table';

export interface FeedbackRepository {
  /** Every draft, newest first. */
  list(): Promise<FeedbackDraft[]>;
  /** Inserts or updates. */
  save(draft: FeedbackDraft): Promise<void>;
  delete(draftId: string): Promise<void>;
}

const table = defineTable('feedback_drafts', ['id'], ['category', 'message', 'updatedAt']);

export function createFeedbackRepository(executor: SqlExecutor): FeedbackRepository {
  return {
    list: () => executor.query<FeedbackDraft>(`${table.selectSql} ORDER BY updated_at DESC`),

    save: (draft) => table.upsert(executor, [draft]),

    async delete(draftId) {
      await executor.run('DELETE FROM feedback_drafts WHERE id = ?', [draftId]);
    },
  };
}
