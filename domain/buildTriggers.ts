import { daysInWeek, millisecondsInDay, monthsInYear } from 'date-fns/constants';

import { findNextOccurrence, getWeekday, listOccurrences, type Occurrence } from './occurrences';
import type { Reminder } from './reminder';
import { formatIsoDate, getMinuteOfDay, parseClockTime, toDayNumber, toZonedTime } from './time';
import type { ReminderTrigger, SchedulingCapabilities, Trigger } from './trigger';

/** The triggers of one series, which cover its occurrences before the instant `coveredUntil`. */
interface SeriesPlan {
  triggers: ReminderTrigger[];
  coveredUntil: number;
}

/** Splits custom weekdays into weekly series, which the system can repeat. */
function splitIntoSeries(reminder: Reminder): Reminder[] {
  if (reminder.repeat !== 'custom') return [reminder];
  const weekdays = [...new Set(reminder.weekdays)];
  if (weekdays.length === daysInWeek) return [{ ...reminder, repeat: 'daily' }];
  return weekdays.map((weekday) => ({ ...reminder, repeat: 'weekly', weekdays: [weekday] }));
}

function buildOneShot({ id, time }: Reminder, { day, timestamp }: Occurrence): ReminderTrigger {
  const dueDate = formatIsoDate(day);
  return { kind: 'oneShot', id: `${id}:${dueDate}`, timestamp, reminderId: id, dueDate, time };
}

/** Returns `null` when the system cannot repeat `series`. */
function buildRepeat(
  series: Reminder,
  now: number,
  { repeatMode }: SchedulingCapabilities,
): ReminderTrigger | null {
  const { id, repeat, time } = series;
  if (repeat !== 'daily' && repeat !== 'weekly') return null;
  const [first, second] = listOccurrences(series, now, 2);
  if (!first || !second) return null;
  const trigger: ReminderTrigger = {
    ...buildOneShot(series, first),
    kind: repeat,
    id: repeat === 'daily' ? `${id}:daily` : `${id}:weekly:${getWeekday(first.day)}`,
  };
  if (repeatMode === 'interval') return trigger;

  const systemFirst = findNextOccurrence({ ...series, startDate: formatIsoDate(toDayNumber(now) - 1) }, now);
  if (systemFirst?.day !== first.day) return null;
  // The system would repeat 03:30 forever after a daylight-saving gap had moved 02:30 there.
  const isMoved = getMinuteOfDay(toZonedTime(first.timestamp)) !== parseClockTime(time);
  return isMoved ? { ...trigger, timestamp: second.timestamp } : trigger;
}

function planSeries(series: Reminder, now: number, capabilities: SchedulingCapabilities): SeriesPlan {
  const repeatingTrigger = buildRepeat(series, now, capabilities);
  if (repeatingTrigger !== null) return { triggers: [repeatingTrigger], coveredUntil: Infinity };
  const oneShotCount = series.repeat === 'monthly' ? monthsInYear : capabilities.maxTriggerCount;
  const occurrences = listOccurrences(series, now, oneShotCount + 1);
  return {
    triggers: occurrences.slice(0, oneShotCount).map((occurrence) => buildOneShot(series, occurrence)),
    coveredUntil: occurrences[oneShotCount]?.timestamp ?? Infinity,
  };
}

/** Asks the user to open the app a day before `coveredUntil`, or halfway there if that is later. */
function buildRefreshTrigger(coveredUntil: number, now: number): Trigger {
  const timestamp = Math.max(coveredUntil - millisecondsInDay, Math.ceil((now + coveredUntil) / 2));
  return { kind: 'message', id: 'refresh', timestamp };
}

/**
 * Turns the enabled `reminders` into at most `maxTriggerCount` triggers, earliest first. When they do not
 * cover every future occurrence, the last trigger is a message that is due before the first gap.
 */
export function buildTriggers(
  reminders: Reminder[],
  now: number,
  capabilities: SchedulingCapabilities,
): Trigger[] {
  const plans = reminders
    .filter(({ enabled }) => enabled)
    .flatMap(splitIntoSeries)
    .map((series) => planSeries(series, now, capabilities));
  const candidates = plans
    .flatMap(({ triggers }) => triggers)
    .sort((left, right) => left.timestamp - right.timestamp);
  const capacity = Math.max(0, capabilities.maxTriggerCount - 1);
  const coveredUntil = Math.min(
    candidates[capacity]?.timestamp ?? Infinity,
    ...plans.map((plan) => plan.coveredUntil),
  );
  const triggers = candidates.slice(0, capacity);
  return coveredUntil === Infinity ? triggers : [...triggers, buildRefreshTrigger(coveredUntil, now)];
}
