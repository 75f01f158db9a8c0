import { millisecondsInDay, millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

/** A calendar date as days since 1970-01-01. Arithmetic on it is unaffected by daylight saving. */
export type DayNumber = number;

/** An instant with the UTC offset that the phone had, which together fix its wall-clock time. */
export interface ZonedTime {
  /** Milliseconds since the Unix epoch. */
  takenAt: number;
  /** Minutes east of UTC: 480 in Taipei. */
  utcOffsetMinutes: number;
}

/** Calendar days, both ends included. */
export interface DayRange {
  firstDay: DayNumber;
  lastDay: DayNumber;
}

/** Pairs `instant` with the offset of the phone's time zone at that instant. */
export function toZonedTime(instant: number): ZonedTime {
  // Subtracting from zero avoids the negative zero that negation gives in UTC.
  return { takenAt: instant, utcOffsetMinutes: 0 - Math.round(new Date(instant).getTimezoneOffset()) };
}

/** Returns the wall-clock time as milliseconds since 1970-01-01 00:00 on the same clock. */
export function getWallTime({ takenAt, utcOffsetMinutes }: ZonedTime): number {
  return takenAt + utcOffsetMinutes * millisecondsInMinute;
}

export function getLocalDay(time: ZonedTime): DayNumber {
  return Math.floor(getWallTime(time) / millisecondsInDay);
}

export function getMinuteOfDay(time: ZonedTime): number {
  return Math.floor(getWallTime(time) / millisecondsInMinute) - getLocalDay(time) * minutesInDay;
}

/** Returns the calendar day of `instant` in the phone's time zone. */
export function toDayNumber(instant: number): DayNumber {
  return getLocalDay(toZonedTime(instant));
}

/** Returns `day` in the phone's time zone, by default at noon, which exists on every day. */
export function toLocalDate(day: DayNumber, minuteOfDay: number = 12 * minutesInHour): Date {
  return new Date(1970, 0, 1 + day, 0, minuteOfDay);
}

/** Parses `yyyy-MM-dd`. */
export function parseIsoDate(isoDate: string): DayNumber {
  return Date.parse(isoDate) / millisecondsInDay;
}

export function formatIsoDate(day: DayNumber): string {
  return new Date(day * millisecondsInDay).toISOString().slice(0, 10);
}

/** Parses `HH:mm` to the minute of the day. */
export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * minutesInHour + Number(clockTime.slice(3, 5));
}

export function formatClockTime(minuteOfDay: number): string {
  const hours = String(Math.floor(minuteOfDay / minutesInHour)).padStart(2, '0');
  const minutes = String(minuteOfDay % minutesInHour).padStart(2, '0');
  return `${hours}:${minutes}`;
}

/** Returns `lastDay` and the `dayCount - 1` days before it. */
export function getTrailingRange(lastDay: DayNumber, dayCount: number): DayRange {
  return { firstDay: lastDay - dayCount + 1, lastDay };
}
