import type { Dose, DoseKey } from '@/domain/reminder';

import type { SqlExecutor } from './database';
import { defineTable } from './table';

export interface DoseRepository {
  listAll(): Promise<Dose[]>;
  /** Inserts or updates. */
  save(doses: Dose[]): Promise<void>;
  /** The doses due on the `yyyy-MM-dd` date `firstDate` or later. */
  listSince(firstDate: string): Promise<Dose[]>;
  /** Does nothing when the dose is already recorded or its reminder no longer exists. */
  record(dose: Dose): Promise<void>;
  delete(key: DoseKey): Promise<void>;
}

const table = defineTable('doses', ['reminderId', 'dueDate'], ['takenAt']);

export function createDoseRepository(executor: SqlExecutor): DoseRepository {
  return {
    listAll: () => executor.query<Dose>(`${table.selectSql} ORDER BY due_date, reminder_id`),

    save: (doses) => table.upsert(executor, doses),

    listSince: (firstDate) => executor.query<Dose>(`${table.selectSql} WHERE due_date >= ?`, [firstDate]),

    async record({ reminderId, dueDate, takenAt }) {
      await executor.run(
        `INSERT INTO doses (reminder_id, due_date, taken_at) SELECT id, ?, ? FROM reminders WHERE id = ?
         ON CONFLICT DO NOTHING`,
        [dueDate, takenAt, reminderId],
      );
    },

    async delete({ reminderId, dueDate }) {
      await executor.run('DELETE FROM doses WHERE reminder_id = ? AND due_date = ?', [reminderId, dueDate]);
    },
  };
}
