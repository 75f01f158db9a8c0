import type * as z from 'zod';

import { findNextOccurrence, getWeekday } from './occurrences';
import {
  checkRecurrence,
  type Recurrence,
  type Reminder,
  reminderFieldsSchema,
  type ReminderTemplate,
} from './reminder';
import { type DayNumber, formatIsoDate, parseIsoDate, toLocalDate } from './time';
import type { ValidationCode } from './validation';

const TEMPLATE_DEFAULTS: Record<ReminderTemplate, Pick<Reminder, 'time' | 'repeat'>> = {
  medication: { time: '08:00', repeat: 'daily' },
  insulin: { time: '21:00', repeat: 'daily' },
  measurement: { time: '07:30', repeat: 'daily' },
  appointment: { time: '09:00', repeat: 'once' },
  custom: { time: '09:00', repeat: 'daily' },
};

/** Whether `recurrence` is a one-time reminder whose time is not after `now`. */
export function isPast(recurrence: Recurrence, now: number): boolean {
  return recurrence.repeat === 'once' && findNextOccurrence(recurrence, now) === undefined;
}

/** Reads the clock at each validation, because a form can stay open past its reminder's time. */
export const reminderFormSchema = reminderFieldsSchema
  .pick({
    memberId: true,
    template: true,
    title: true,
    time: true,
    startDate: true,
    repeat: true,
    weekdays: true,
    monthDay: true,
    sound: true,
    vibrate: true,
  })
  .superRefine(checkRecurrence)
  .refine((values) => !isPast(values, Date.now()), {
    path: ['startDate'],
    error: 'pastTime' satisfies ValidationCode,
  });

export type ReminderFormValues = z.infer<typeof reminderFormSchema>;

export function createReminderFormValues(
  fields: Pick<Reminder, 'template' | 'title' | 'memberId'>,
  today: DayNumber,
): ReminderFormValues {
  const { time, repeat } = TEMPLATE_DEFAULTS[fields.template];
  const startDate = formatIsoDate(repeat === 'once' ? today + 1 : today);
  return {
    ...fields,
    time,
    repeat,
    startDate,
    weekdays: [],
    monthDay: null,
    sound: 'default',
    vibrate: true,
  };
}

/** Returns the days to preselect for `repeat`: those already chosen, or else those of the first possible day. */
export function suggestDays(
  { startDate, weekdays, monthDay }: Recurrence,
  repeat: Recurrence['repeat'],
  today: DayNumber,
): Pick<Recurrence, 'weekdays' | 'monthDay'> {
  const firstDay = Math.max(parseIsoDate(startDate), today);
  const chosenWeekdays = weekdays.length > 0 ? weekdays : [getWeekday(firstDay)];
  switch (repeat) {
    case 'weekly':
      return { weekdays: chosenWeekdays.slice(0, 1), monthDay: null };
    case 'custom':
      return { weekdays: chosenWeekdays, monthDay: null };
    case 'monthly':
      return { weekdays: [], monthDay: monthDay ?? toLocalDate(firstDay).getDate() };
    case 'once':
    case 'daily':
      return { weekdays: [], monthDay: null };
  }
}

/** A saved reminder is always enabled. */
export function buildReminder(
  values: ReminderFormValues,
  { id, createdAt, notificationIds }: Pick<Reminder, 'id' | 'createdAt' | 'notificationIds'>,
  now: number,
): Reminder {
  return { ...values, id, enabled: true, notificationIds, createdAt, updatedAt: now };
}
