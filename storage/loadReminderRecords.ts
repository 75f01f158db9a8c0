import { daysInWeek } from 'date-fns/constants';

import type { Dose, Reminder } from '@/domain/reminder';
import { type DayNumber, formatIsoDate } from '@/domain/time';

import type { Repositories } from './storage';

export interface ReminderRecords {
  reminders: Reminder[];
  /** Those of the last week, which is as long as a weekly notification stays on screen. */
  doses: Dose[];
}

export async function loadReminderRecords(
  repositories: Repositories,
  today: DayNumber,
): Promise<ReminderRecords> {
  return {
    reminders: await repositories.reminders.list(),
    doses: await repositories.doses.listSince(formatIsoDate(today - daysInWeek)),
  };
}
