import { findDueDay, findNextOccurrence, getDueTimestamp, type Occurrence } from './occurrences';
import { type Dose, findDose, hasDoses, type Recurrence, type Reminder } from './reminder';
import { formatIsoDate, toDayNumber } from './time';

export interface UpcomingReminder extends Occurrence {
  reminder: Reminder;
}

export interface DailyDose {
  reminder: Reminder;
  dueDate: string;
  isDue: boolean;
  takenAt: number | null;
}

/** Returns the first occurrence after `now`, passing over one whose dose was taken ahead of its time. */
export function findUntakenOccurrence(
  recurrence: Recurrence,
  reminderId: string,
  doses: Dose[],
  now: number,
): Occurrence | undefined {
  const next = findNextOccurrence(recurrence, now);
  const isTaken = next && findDose(doses, { reminderId, dueDate: formatIsoDate(next.day) });
  return isTaken ? findNextOccurrence(recurrence, next.timestamp) : next;
}

/** Returns the enabled reminder that is due first after `now`. */
export function findUpcomingReminder(
  reminders: Reminder[],
  doses: Dose[],
  now: number,
): UpcomingReminder | undefined {
  return reminders
    .filter(({ enabled }) => enabled)
    .flatMap((reminder) => {
      const occurrence = findUntakenOccurrence(reminder, reminder.id, doses, now);
      return occurrence ? [{ ...occurrence, reminder }] : [];
    })
    .sort((left, right) => left.timestamp - right.timestamp)[0];
}

/** Lists the doses of the day of `now`. A taken dose stays listed after its reminder is turned off. */
export function listDailyDoses(reminders: Reminder[], doses: Dose[], now: number): DailyDose[] {
  const today = toDayNumber(now);
  const dueDate = formatIsoDate(today);
  return reminders.filter(hasDoses).flatMap((reminder) => {
    const takenAt = findDose(doses, { reminderId: reminder.id, dueDate })?.takenAt ?? null;
    const isListed = takenAt !== null || (reminder.enabled && findDueDay(reminder, today) === today);
    return isListed
      ? [{ reminder, dueDate, takenAt, isDue: getDueTimestamp(today, reminder.time) <= now }]
      : [];
  });
}
