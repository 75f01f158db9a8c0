import type { Reminder } from '@/domain/reminder';

import type { SqlExecutor } from './database';
import { defineTable } from './table';

export interface ReminderRepository {
  /** Every reminder, by time of day. */
  list(): Promise<Reminder[]>;
  /** Inserts or updates. */
  save(reminders: Reminder[]): Promise<void>;
  setEnabled(reminderId: string, enabled: boolean, updatedAt: number): Promise<void>;
  /** Leaves `updatedAt` unchanged, because the ids belong to this phone and must not win a merge. */
  setNotificationIds(reminderId: string, notificationIds: string[]): Promise<void>;
  /** Also deletes the reminder's doses. */
  delete(reminderId: string): Promise<void>;
}

type ReminderRow = Omit<Reminder, 'weekdays' | 'notificationIds' | 'vibrate' | 'enabled'> & {
  weekdays: string;
  notificationIds: string;
  vibrate: number;
  enabled: number;
};

const table = defineTable(
  'reminders',
  ['id'],
  [
    'memberId',
    'template',
    'title',
    'time',
    'startDate',
    'repeat',
    'weekdays',
    'monthDay',
    'sound',
    'vibrate',
    'enabled',
    'notificationIds',
    'createdAt',
    'updatedAt',
  ],
);

function toReminder(row: ReminderRow): Reminder {
  return {
    ...row,
    weekdays: JSON.parse(row.weekdays),
    notificationIds: JSON.parse(row.notificationIds),
    vibrate: row.vibrate === 1,
    enabled: row.enabled === 1,
  };
}

function toRow(reminder: Reminder): ReminderRow {
  return {
    ...reminder,
    weekdays: JSON.stringify(reminder.weekdays),
    notificationIds: JSON.stringify(reminder.notificationIds),
    vibrate: Number(reminder.vibrate),
    enabled: Number(reminder.enabled),
  };
}

export function createReminderRepository(executor: SqlExecutor): ReminderRepository {
  return {
    async list() {
      const rows = await executor.query<ReminderRow>(`${table.selectSql} ORDER BY time, created_at`);
      return rows.map(toReminder);
    },

    save: (reminders) => table.upsert(executor, reminders.map(toRow)),

    async setEnabled(reminderId, enabled, updatedAt) {
      await executor.run('UPDATE reminders SET enabled = ?, updated_at = ? WHERE id = ?', [
        Number(enabled),
        updatedAt,
        reminderId,
      ]);
    },

    async setNotificationIds(reminderId, notificationIds) {
      await executor.run('UPDATE reminders SET notification_ids = ? WHERE id = ?', [
        JSON.stringify(notificationIds),
        reminderId,
      ]);
    },

    async delete(reminderId) {
      await executor.run('DELETE FROM reminders WHERE id = ?', [reminderId]);
    },
  };
}
