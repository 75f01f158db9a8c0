import { daysInWeek, millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import type { Member } from '@/domain/member';
import type { Occurrence } from '@/domain/occurrences';
import type { Recurrence, Reminder } from '@/domain/reminder';
import { type DayNumber, parseIsoDate, toDayNumber } from '@/domain/time';

import { createDateFormatter, type DateFormatter } from './dateFormatter';

/** Monday first; 0 is Sunday. */
export const WEEKDAY_ORDER = [1, 2, 3, 4, 5, 6, 0];
export const SHORTEST_MONTH_DAY_COUNT = 28;

/** Names the member of `reminder`, or the whole household. */
export function getRecipientName({ memberId }: Reminder, members: Member[], t: TFunction): string {
  return members.find(({ id }) => id === memberId)?.name ?? t('reminders.everyone');
}

/** `31st` in English. */
export function formatMonthDay(monthDay: number, t: TFunction): string {
  return format(new Date(2000, 0, monthDay), t('reminders.recurrence.ordinalPattern'));
}

function describeRepeat(recurrence: Recurrence, dates: DateFormatter, t: TFunction): string {
  const { repeat, startDate, monthDay } = recurrence;
  if (repeat === 'once')
    return t('reminders.recurrence.once', {
      day: dates.formatDay(parseIsoDate(startDate), 'weekday'),
    });
  if (repeat === 'monthly' && monthDay !== null) {
    const key = monthDay > SHORTEST_MONTH_DAY_COUNT ? 'monthlyOrLast' : 'monthly';
    return t(`reminders.recurrence.${key}`, { day: formatMonthDay(monthDay, t) });
  }
  const weekdays = WEEKDAY_ORDER.filter((weekday) => recurrence.weekdays.includes(weekday));
  if (repeat === 'daily' || weekdays.length === daysInWeek) return t('reminders.recurrence.daily');
  const names = weekdays.map((weekday) =>
    dates.formatWeekday(weekday, weekdays.length === 1 ? 'wide' : 'abbreviated'),
  );
  return names.length === 1
    ? t('reminders.recurrence.weekly', { weekday: names[0] })
    : names.join(t('reminders.recurrence.weekdaySeparator'));
}

/** Such as `Mon, Wed, Fri` or `Every day, from 20 Jan`. */
export function describeRecurrence(recurrence: Recurrence, today: DayNumber, t: TFunction): string {
  const dates = createDateFormatter(t, today);
  const text = describeRepeat(recurrence, dates, t);
  const startDay = parseIsoDate(recurrence.startDate);
  if (recurrence.repeat === 'once' || startDay <= today) return text;
  return t('reminders.recurrence.startingLater', {
    recurrence: text,
    day: dates.formatDay(startDay, 'short'),
  });
}

/** Such as `in 18 minutes`. */
export function describeDelay({ day, timestamp }: Occurrence, now: number, t: TFunction): string {
  const minuteCount = Math.ceil((timestamp - now) / millisecondsInMinute);
  if (minuteCount < minutesInHour) return t('reminders.next.inMinutes', { count: minuteCount });
  if (minuteCount < minutesInDay)
    return t('reminders.next.inHours', { count: Math.round(minuteCount / minutesInHour) });
  return t('reminders.next.inDays', { count: day - toDayNumber(now) });
}
