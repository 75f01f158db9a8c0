import type { Dose } from '@/domain/reminder';

import type { SqlExecutor } from './database';
import { defineTable } from './table';

export interface DoseRepository {
  listAll(): Promise<Dose[]>;
  /** Inserts or updates. */
  save(doses: Dose[]): Promise<void>;
}

const table = defineTable('doses', ['reminderId', 'dueDate'], ['takenAt']);

export function createDoseRepository(executor: SqlExecutor): DoseRepository {
  return {
    listAll: () => executor.query<Dose>(`${table.selectSql} ORDER BY due_date, reminder_id`),

    save: (doses) => table.upsert(executor, doses),
  };
}
