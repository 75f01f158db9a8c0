import { daysInWeek, millisecondsInMinute } from 'date-fns/constants';
import * as z from 'zod';

import { getDueTimestamp } from './occurrences';
import { type DoseKey, doseSchema, reminderFieldsSchema } from './reminder';
import { formatIsoDate, parseIsoDate, toDayNumber } from './time';

export const SNOOZE_MINUTES = 10;

const reminderTriggerSchema = z.object({
  /** The system repeats a `daily` or `weekly` trigger; the others fire once. */
  kind: z.enum(['daily', 'weekly', 'oneShot', 'snooze']),
  id: z.string(),
  timestamp: z.number(),
  reminderId: doseSchema.shape.reminderId,
  /** The date of the first occurrence that the trigger stands for. */
  dueDate: doseSchema.shape.dueDate,
  time: reminderFieldsSchema.shape.time,
});

/** A notification of the app itself, which belongs to no reminder. */
const messageTriggerSchema = z.object({ kind: z.literal('message'), id: z.string(), timestamp: z.number() });

/** Stored with each notification, so a release must still parse the triggers of earlier releases. */
export const triggerSchema = z.union([reminderTriggerSchema, messageTriggerSchema]);

export type Trigger = z.infer<typeof triggerSchema>;
export type ReminderTrigger = z.infer<typeof reminderTriggerSchema>;

/** How a platform schedules notifications. */
export interface SchedulingCapabilities {
  maxTriggerCount: number;
  /**
   * `interval`: a repeat starts at its timestamp, adds a fixed duration and can be deferred (Android).
   * `calendar`: it ignores its timestamp's date and fires whenever the clock shows its time (iOS).
   */
  repeatMode: 'interval' | 'calendar';
}

export const PLATFORM_CAPABILITIES = {
  android: { maxTriggerCount: 50, repeatMode: 'interval' },
  ios: { maxTriggerCount: 64, repeatMode: 'calendar' },
} satisfies Record<string, SchedulingCapabilities>;

export function isReminderTrigger(trigger: Trigger): trigger is ReminderTrigger {
  return trigger.kind !== 'message';
}

/** Returns `null` for a trigger that fires once. */
export function getRepeatDayCount({ kind }: Trigger): number | null {
  if (kind === 'daily') return 1;
  return kind === 'weekly' ? daysInWeek : null;
}

/** Identifies the dose of a delivered notification. A repeating one stands for its latest firing. */
export function getDoseKey(trigger: ReminderTrigger, now: number): DoseKey {
  const { reminderId, dueDate, time } = trigger;
  const repeatDayCount = getRepeatDayCount(trigger);
  if (repeatDayCount === null) return { reminderId, dueDate };
  const today = toDayNumber(now);
  const lastDueDay = getDueTimestamp(today, time) <= now ? today : today - 1;
  const firstDay = parseIsoDate(dueDate);
  const repeatCount = Math.max(0, Math.floor((lastDueDay - firstDay) / repeatDayCount));
  return { reminderId, dueDate: formatIsoDate(firstDay + repeatCount * repeatDayCount) };
}

export function buildSnoozeTrigger(trigger: ReminderTrigger, now: number): ReminderTrigger {
  const { reminderId, dueDate } = getDoseKey(trigger, now);
  return {
    kind: 'snooze',
    id: `${reminderId}:snooze:${dueDate}`,
    timestamp: now + SNOOZE_MINUTES * millisecondsInMinute,
    reminderId,
    dueDate,
    time: trigger.time,
  };
}
