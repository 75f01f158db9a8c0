import { daysInWeek } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { Recurrence } from './reminder';
import { type DayNumber, parseClockTime, parseIsoDate, toDayNumber, toLocalDate } from './time';

export interface Occurrence {
  day: DayNumber;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

/** 0 is Sunday. */
export function getWeekday(day: DayNumber): number {
  return toLocalDate(day).getDay();
}

/**
 * Returns the instant of the `HH:mm` `time` on `day` in the phone's time zone. A time that daylight saving
 * skips moves forward by the length of the gap, and one that it repeats is the earlier instant.
 */
export function getDueTimestamp(day: DayNumber, time: string): number {
  return toLocalDate(day, parseClockTime(time)).getTime();
}

function findMonthlyDay(monthDay: number, fromDay: DayNumber): DayNumber {
  const date = toLocalDate(fromDay);
  const dayCount = getDaysInMonth(date);
  const firstDayOfMonth = fromDay - date.getDate() + 1;
  const dueDay = firstDayOfMonth + Math.min(monthDay, dayCount) - 1;
  return dueDay >= fromDay ? dueDay : findMonthlyDay(monthDay, firstDayOfMonth + dayCount);
}

/** Returns the first day from `fromDay` on which `recurrence` is due, or `null` when none is left. */
export function findDueDay(recurrence: Recurrence, fromDay: DayNumber): DayNumber | null {
  const { repeat, weekdays, monthDay } = recurrence;
  const startDay = parseIsoDate(recurrence.startDate);
  const day = Math.max(fromDay, startDay);
  switch (repeat) {
    case 'once':
      return day === startDay ? day : null;
    case 'daily':
      return day;
    case 'weekly':
    case 'custom': {
      const offsets = weekdays.map((weekday) => (weekday - getWeekday(day) + daysInWeek) % daysInWeek);
      return offsets.length === 0 ? null : day + Math.min(...offsets);
    }
    case 'monthly':
      return monthDay === null ? null : findMonthlyDay(monthDay, day);
  }
}

/** Returns the first `maxCount` occurrences that are later than the instant `after`. */
export function listOccurrences(recurrence: Recurrence, after: number, maxCount: number): Occurrence[] {
  const occurrences: Occurrence[] = [];
  // A daylight-saving gap can move yesterday's occurrence past midnight.
  let day = findDueDay(recurrence, toDayNumber(after) - 1);
  while (day !== null && occurrences.length < maxCount) {
    const timestamp = getDueTimestamp(day, recurrence.time);
    if (timestamp > after) occurrences.push({ day, timestamp });
    day = findDueDay(recurrence, day + 1);
  }
  return occurrences;
}

export function findNextOccurrence(recurrence: Recurrence, after: number): Occurrence | undefined {
  return listOccurrences(recurrence, after, 1)[0];
}
