import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInHour,
  secondsInDay,
} from 'date-fns/constants';

import { type DayNumber, toZonedTime, type ZonedTime } from '@/domain/time';

import { normalizeText } from './cellText';

export interface ParsedTime extends ZonedTime {
  /** `false` when the text held only a date, which is placed at noon. */
  hasClockTime: boolean;
}

const MAX_TEXT_LENGTH = 64;
const NOON_MS = 12 * millisecondsInHour;
/** The spreadsheet serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;

/** The first and last hour of each period of a twelve-hour clock. */
const PERIOD_HOURS: Record<string, [number, number]> = {
  a: [0, 11],
  p: [12, 23],
  凌晨: [0, 6],
  早上: [4, 11],
  上午: [0, 11],
  中午: [11, 14],
  下午: [12, 23],
  晚上: [17, 23],
};
const CHINESE_PERIOD = '(凌晨|早上|上午|中午|下午|晚上)';
const ZONE = String.raw`(z|utc|gmt)?(?:([+-])(\d\d?)(?::?(\d\d))?)?`;
const ZONE_PATTERN = new RegExp(`^${ZONE}$`);
const CLOCK_PATTERN = new RegExp(
  String.raw`(?:${CHINESE_PERIOD} ?)?(?<!\d)(\d\d?)` +
    String.raw`(?:[:点點时時](\d\d)分?(?::(\d\d)(?:[.,](\d+))?)?(?!\d)|(?= ?[ap]\.?m))` +
    String.raw` ?(?:([ap])\.?m\.?|${CHINESE_PERIOD})? ?(${ZONE})`,
);
const EPOCH_PATTERN = /^1\d{9}(\d{3})?$/;
const SERIAL_PATTERN = /^[2-6]\d{4}([.,]\d+)?$/;
const DAY_SERIAL_PATTERN = /^[2-6]\d{4}$/;

/** Returns minutes east of UTC; `utc` for a time in UTC whose local offset is unknown; otherwise `null`. */
function parseZone(text: string): number | 'utc' | null {
  const match = text === '' ? null : ZONE_PATTERN.exec(text);
  if (!match) return null;
  if (match[2] === undefined) return 'utc';
  const minutes = Number(match[3]) * minutesInHour + Number(match[4] ?? 0);
  return match[2] === '-' ? 0 - minutes : minutes;
}

/** Returns the hour from 0 to 23, or `NaN` when it contradicts `period`. */
function resolveHour(hour: number, period: string | undefined): number {
  const hours = period === undefined ? undefined : PERIOD_HOURS[period];
  if (hours === undefined) return hour < 24 ? hour : NaN;
  const candidates = hour > 12 ? [hour] : [hour % 12, (hour % 12) + 12];
  return candidates.find((candidate) => candidate >= hours[0] && candidate <= hours[1]) ?? NaN;
}

function getClockMs(match: RegExpExecArray): number {
  const hour = resolveHour(Number(match[2]), match[1] ?? match[6] ?? match[7]);
  const minute = Number(match[3] ?? 0);
  const second = Number(`${match[4] ?? 0}.${match[5] ?? 0}`);
  if (minute >= 60 || second >= 60) return NaN;
  return (
    hour * millisecondsInHour + minute * millisecondsInMinute + Math.round(second * millisecondsInSecond)
  );
}

/** The wall time is kept even in the hour that daylight saving skips. */
function getPhoneOffsetMinutes(wallTime: number): number {
  const day = Math.floor(wallTime / millisecondsInDay);
  const instant = new Date(1970, 0, 1 + day, 0, 0, 0, wallTime - day * millisecondsInDay).getTime();
  return Math.round((wallTime - instant) / millisecondsInMinute);
}

function applyZone(wallTime: number, zoneText: string, hasClockTime: boolean): ParsedTime {
  const zone = parseZone(zoneText);
  if (zone === 'utc') return { ...toZonedTime(wallTime), hasClockTime };
  const utcOffsetMinutes = zone ?? getPhoneOffsetMinutes(wallTime);
  return { takenAt: wallTime - utcOffsetMinutes * millisecondsInMinute, utcOffsetMinutes, hasClockTime };
}

/**
 * Parses a date with an optional time, a Unix time, or a spreadsheet serial number. An offset in `cell`
 * wins over one in `zoneCell`; without either, the time is on the phone's clock.
 */
export function parseDateTime(
  cell: string,
  zoneCell: string,
  parseDay: (dateText: string) => DayNumber | null,
): ParsedTime | null {
  const text = normalizeText(cell);
  const zoneText = normalizeText(zoneCell);
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (EPOCH_PATTERN.test(text)) {
    const takenAt = Number(text.padEnd(13, '0'));
    const zone = parseZone(zoneText);
    const time = typeof zone === 'number' ? { takenAt, utcOffsetMinutes: zone } : toZonedTime(takenAt);
    return { ...time, hasClockTime: true };
  }
  if (SERIAL_PATTERN.test(text)) {
    const days = Number(text.replace(',', '.')) - UNIX_EPOCH_SERIAL;
    const hasClockTime = !Number.isInteger(days);
    const wallTime = Math.round(days * secondsInDay) * millisecondsInSecond + (hasClockTime ? 0 : NOON_MS);
    return applyZone(wallTime, zoneText, hasClockTime);
  }

  const clock = CLOCK_PATTERN.exec(text);
  const dateText = clock ? text.replace(clock[0], '').trim() : text;
  const day = DAY_SERIAL_PATTERN.test(dateText) ? Number(dateText) - UNIX_EPOCH_SERIAL : parseDay(dateText);
  const clockMs = clock ? getClockMs(clock) : NOON_MS;
  if (day === null || Number.isNaN(clockMs)) return null;
  return applyZone(day * millisecondsInDay + clockMs, clock?.[8] || zoneText, clock !== null);
}
