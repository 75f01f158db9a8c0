import { millisecondsInMinute } from 'date-fns/constants';

import { readingDetailsSchema } from '@/domain/reading';
import { type DayNumber, getLocalDay, getWallTime, toDayNumber, type ZonedTime } from '@/domain/time';

import { type DateOrder, parseCalendarDate } from './calendarDate';
import { unescapeFormula } from './cellText';
import type { Column } from './columns';
import type { CsvRow } from './CsvRow';
import { parseDateTime, type ParsedTime } from './dateTime';
import { DATE_FIELDS } from './fields';
import type { RowProblem } from './rowProblem';

interface RowDetails extends ParsedTime {
  note: string;
}

const rowDetailsSchema = readingDetailsSchema.pick({ takenAt: true, utcOffsetMinutes: true, note: true });
const EMPTY_NOTES = ['', '-'];
const UTC_TITLE_PATTERN = /\b(utc|gmt)\b([+-][\d:]+)?/i;

function getWallMinute(time: ZonedTime): number {
  return Math.floor(getWallTime(time) / millisecondsInMinute);
}

function readNote(row: CsvRow): string {
  const notes = row.listCells('note').filter((cell) => !EMPTY_NOTES.includes(cell.trim()));
  return notes.map(unescapeFormula).join('\n');
}

/** Returns a function that reads the time and the note that the readings of a row share. */
export function createDetailsReader(
  columns: Column[],
  dateOrder: DateOrder | null,
  now: number,
): (row: CsvRow) => RowDetails | RowProblem {
  const dateTitles = columns
    .filter(({ field }) => field && DATE_FIELDS.includes(field))
    .map(({ title }) => title);
  const titleZone = UTC_TITLE_PATTERN.exec(dateTitles.join())?.[0] ?? '';
  const dayCache = new Map<string, DayNumber | null>();

  function parseDay(dateText: string): DayNumber | null {
    if (!dayCache.has(dateText)) dayCache.set(dateText, parseCalendarDate(dateText, dateOrder));
    return dayCache.get(dateText) ?? null;
  }

  function readTime(row: CsvRow): ParsedTime | RowProblem {
    const text =
      `${row.getText('date').trim()} ${row.getText('time').trim()} ${row.getText('dayPeriod')}`.trim();
    const timestamp = row.getText('timestamp');
    if (text === '' && timestamp === '') return { reason: 'missingDate' };
    const zone = row.getText('timeZone') || titleZone;
    const exactTime = timestamp === '' ? null : parseDateTime(timestamp, zone, parseDay);
    if (text === '') return exactTime ?? { reason: 'invalidTime' };
    const time = parseDateTime(text, zone, parseDay);
    if (time === null) return { reason: 'invalidTime' };
    // The timestamp adds precision, unless someone has edited the date or time beside it.
    const getPeriod = time.hasClockTime ? getWallMinute : getLocalDay;
    return exactTime && getPeriod(exactTime) === getPeriod(time) ? exactTime : time;
  }

  return (row) => {
    const time = readTime(row);
    if ('reason' in time) return time;
    const { utcOffsetMinutes, hasClockTime } = time;
    const isTodayWithoutTime = !hasClockTime && getLocalDay(time) === toDayNumber(now);
    const takenAt = isTodayWithoutTime ? Math.min(time.takenAt, now) : time.takenAt;
    if (takenAt > now) return { reason: 'futureTime' };
    const details = { takenAt, utcOffsetMinutes, hasClockTime, note: readNote(row) };
    const { error } = rowDetailsSchema.safeParse(details);
    if (error) return { reason: error.issues[0]?.path[0] === 'note' ? 'noteTooLong' : 'invalidTime' };
    return details;
  };
}
