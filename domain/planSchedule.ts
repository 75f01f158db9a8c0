import { millisecondsInHour } from 'date-fns/constants';

import { buildTriggers } from './buildTriggers';
import { findDueDay, getDueTimestamp } from './occurrences';
import { type Dose, findDose, type Reminder } from './reminder';
import { formatIsoDate, parseIsoDate, toDayNumber } from './time';
import {
  getDoseKey,
  isReminderTrigger,
  type ReminderTrigger,
  type SchedulingCapabilities,
  type Trigger,
} from './trigger';

/** A notification that is later than this would be mistaken for the next dose. */
const MAX_DELIVERY_DELAY_MS = 12 * millisecondsInHour;

/** How long before and after its time a calendar trigger may be in the middle of its delivery. */
const DELIVERY_WINDOW_MS = 2000;

export interface ScheduleState {
  reminders: Reminder[];
  /** At least those of the last seven days. */
  doses: Dose[];
  /** The triggers that the system holds, and any new snooze. */
  pending: Trigger[];
  /** The notifications that are known to have been shown. */
  delivered: Trigger[];
  now: number;
  capabilities: SchedulingCapabilities;
}

export interface SchedulePlan {
  /** Replaces every pending trigger. */
  triggers: Trigger[];
  /** Due but not delivered. Replacing them would lose them, so they are shown at once. */
  overdue: ReminderTrigger[];
  /** Delivered notifications whose dose was taken or whose reminder was deleted. */
  obsoleteIds: string[];
}

/** Whether `trigger` stands for a dose that is not taken, of a reminder that is still enabled. */
function isOutstanding(trigger: ReminderTrigger, { reminders, doses }: ScheduleState): boolean {
  return (
    reminders.some(({ id, enabled }) => enabled && id === trigger.reminderId) && !findDose(doses, trigger)
  );
}

/** Returns when `trigger` is due in the current time zone, or `null` if an edit removed its occurrence. */
function findDueTimestamp(trigger: ReminderTrigger, reminders: Reminder[]): number | null {
  if (trigger.kind === 'snooze') return trigger.timestamp;
  const day = parseIsoDate(trigger.dueDate);
  const reminder = reminders.find(({ id }) => id === trigger.reminderId);
  const isCurrent = reminder?.time === trigger.time && findDueDay(reminder, day) === day;
  return isCurrent ? getDueTimestamp(day, trigger.time) : null;
}

function isOverdue(
  trigger: ReminderTrigger,
  { reminders, delivered, now, capabilities }: ScheduleState,
): boolean {
  // A calendar trigger is never deferred, and a repeating one stays pending after it has fired.
  if (capabilities.repeatMode === 'calendar') return false;
  const dueTimestamp = findDueTimestamp(trigger, reminders);
  if (dueTimestamp === null || dueTimestamp > now || now - dueTimestamp > MAX_DELIVERY_DELAY_MS) return false;
  return !delivered.some(({ id, timestamp }) => id === trigger.id && timestamp === trigger.timestamp);
}

function isObsolete(trigger: ReminderTrigger, { reminders, doses, now }: ScheduleState): boolean {
  const isDeleted = reminders.every(({ id }) => id !== trigger.reminderId);
  return isDeleted || findDose(doses, getDoseKey(trigger, now)) !== undefined;
}

/** Skips today's occurrence once its dose is taken. A calendar repeat cannot skip one and keep repeating. */
function skipTakenDose(reminder: Reminder, { doses, now, capabilities }: ScheduleState): Reminder {
  const today = toDayNumber(now);
  const isTaken = findDose(doses, { reminderId: reminder.id, dueDate: formatIsoDate(today) }) !== undefined;
  if (!isTaken || capabilities.repeatMode === 'calendar' || parseIsoDate(reminder.startDate) > today)
    return reminder;
  return reminder.repeat === 'once'
    ? { ...reminder, enabled: false }
    : { ...reminder, startDate: formatIsoDate(today + 1) };
}

/** Returns how long to wait before `pending` is replaced, so that a calendar trigger that is firing is not lost. */
export function getDeliveryWaitMs(
  pending: Trigger[],
  now: number,
  { repeatMode }: SchedulingCapabilities,
): number {
  if (repeatMode === 'interval') return 0;
  const waits = pending
    .filter(isReminderTrigger)
    .map((trigger) => {
      const { dueDate } = getDoseKey(trigger, now + DELIVERY_WINDOW_MS);
      return trigger.kind === 'snooze'
        ? trigger.timestamp
        : getDueTimestamp(parseIsoDate(dueDate), trigger.time);
    })
    .filter((timestamp) => Math.abs(timestamp - now) < DELIVERY_WINDOW_MS)
    .map((timestamp) => timestamp + DELIVERY_WINDOW_MS - now);
  return Math.max(0, ...waits);
}

/** Decides what the system must hold and show, keeping pending snoozes and undelivered alarms. */
export function planSchedule(state: ScheduleState): SchedulePlan {
  const { reminders, pending, delivered, now, capabilities } = state;
  const outstanding = pending.filter(isReminderTrigger).filter((trigger) => isOutstanding(trigger, state));
  const snoozes = outstanding.filter(({ kind, timestamp }) => kind === 'snooze' && timestamp > now);
  const triggers = buildTriggers(
    reminders.map((reminder) => skipTakenDose(reminder, state)),
    now,
    { ...capabilities, maxTriggerCount: capabilities.maxTriggerCount - snoozes.length },
  );
  return {
    triggers: [...snoozes, ...triggers],
    overdue: outstanding.filter((trigger) => isOverdue(trigger, state)),
    obsoleteIds: delivered
      .filter(isReminderTrigger)
      .filter((trigger) => isObsolete(trigger, state))
      .map(({ id }) => id),
  };
}
