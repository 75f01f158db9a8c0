import fc from 'fast-check';

import { listOccurrences } from '@/domain/occurrences';
import { type Recurrence, type Reminder, REPEAT_TYPES } from '@/domain/reminder';
import { formatClockTime, formatIsoDate, parseIsoDate } from '@/domain/time';

import { makeReminder } from '../support/builders';
import { setTimeZone } from '../support/timeZone';

function listDates(fields: Partial<Reminder>, after: string, count: number) {
  return listOccurrences(makeReminder(fields), Date.parse(after), count).map(({ day }) => formatIsoDate(day));
}

function listInstants(fields: Partial<Reminder>, after: string, count: number) {
  return listOccurrences(makeReminder(fields), Date.parse(after), count).map(({ timestamp }) =>
    new Date(timestamp).toISOString().slice(0, 16),
  );
}

it.each([
  ['2027-01-01', ['2027-01-31', '2027-02-28', '2027-03-31']],
  ['2028-01-01', ['2028-01-31', '2028-02-29', '2028-03-31']],
])('moves the 31st to the last day of February after %s', (after, expected) => {
  expect(listDates({ repeat: 'monthly', monthDay: 31 }, after, 3)).toEqual(expected);
});

it('lists 02:30 once on the day on which Berlin skips it', () => {
  setTimeZone('Europe/Berlin');
  expect(listInstants({ time: '02:30' }, '2027-03-27T00:00Z', 3)).toEqual([
    '2027-03-27T01:30',
    '2027-03-28T01:30',
    '2027-03-29T00:30',
  ]);
});

it('lists 02:30 once on the day on which Berlin repeats it', () => {
  setTimeZone('Europe/Berlin');
  expect(listInstants({ time: '02:30' }, '2027-10-30T00:00Z', 3)).toEqual([
    '2027-10-30T00:30',
    '2027-10-31T00:30',
    '2027-11-01T01:30',
  ]);
});

it('lists nothing before the start date', () => {
  expect(listDates({ startDate: '2027-02-10' }, '2027-01-11', 1)).toEqual(['2027-02-10']);
});

it('excludes an occurrence at the instant `after`', () => {
  expect(listDates({}, '2027-01-11T08:00Z', 1)).toEqual(['2027-01-12']);
});

it('lists a one-time reminder once', () => {
  expect(listDates({ repeat: 'once', startDate: '2027-01-28' }, '2027-01-11', 5)).toEqual(['2027-01-28']);
});

/** Tests every calendar day on its own. */
function listByReference(
  { repeat, startDate, time, weekdays, monthDay }: Recurrence,
  after: number,
  count: number,
) {
  const timestamps: number[] = [];
  for (
    let day = parseIsoDate('2026-12-01');
    day < parseIsoDate('2029-12-31') && timestamps.length < count;
    day++
  ) {
    const isoDate = formatIsoDate(day);
    const date = new Date(isoDate);
    const isLastOfMonth = formatIsoDate(day + 1).endsWith('-01');
    const isDue = {
      once: isoDate === startDate,
      daily: true,
      weekly: weekdays.includes(date.getUTCDay()),
      custom: weekdays.includes(date.getUTCDay()),
      monthly: date.getUTCDate() === monthDay || (isLastOfMonth && date.getUTCDate() < monthDay!),
    }[repeat];
    const timestamp = Date.parse(`${isoDate}T${time}`);
    if (isDue && isoDate >= startDate && timestamp > after) timestamps.push(timestamp);
  }
  return timestamps;
}

it.each([
  'UTC',
  'Europe/Berlin',
  'America/Santiago',
  'America/Nuuk',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
])('agrees with a day-by-day reference in %s', (timeZone) => {
  setTimeZone(timeZone);
  const recurrences = fc.record({
    repeat: fc.constantFrom(...REPEAT_TYPES),
    startDate: fc
      .integer({ min: parseIsoDate('2026-12-01'), max: parseIsoDate('2028-03-31') })
      .map(formatIsoDate),
    time: fc.integer({ min: 0, max: 95 }).map((quarter) => formatClockTime(quarter * 15)),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    monthDay: fc.integer({ min: 1, max: 31 }),
  });
  const instants = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-03-31') });
  fc.assert(
    fc.property(recurrences, instants, (recurrence, after) => {
      const timestamps = listOccurrences(recurrence, after, 14).map(({ timestamp }) => timestamp);
      expect(timestamps).toEqual(listByReference(recurrence, after, 14));
    }),
    { seed: 5, numRuns: 120 },
  );
});
