import {
  formatClockTime,
  formatIsoDate,
  getLocalDay,
  getMinuteOfDay,
  getTrailingRange,
  parseIsoDate,
  toDayNumber,
  toLocalDate,
  toZonedTime,
} from '@/domain/time';

import { setTimeZone } from '../support/timeZone';

it('shows a 07:00 reading from Taipei at 07:00 on the same date in Los Angeles', () => {
  setTimeZone('Asia/Taipei');
  const time = toZonedTime(Date.parse('2027-01-11T07:00:00+08:00'));
  setTimeZone('America/Los_Angeles');
  expect([formatIsoDate(getLocalDay(time)), formatClockTime(getMinuteOfDay(time))]).toEqual([
    '2027-01-11',
    '07:00',
  ]);
});

it('defines 7 days as today and the six days before', () => {
  const { firstDay, lastDay } = getTrailingRange(parseIsoDate('2027-01-11'), 7);
  expect([firstDay, lastDay].map(formatIsoDate)).toEqual(['2027-01-05', '2027-01-11']);
});

it.each(['2027-03-28', '2027-10-31'])(
  'keeps 00:00 and 23:59 of the daylight-saving day %s on that day',
  (isoDate) => {
    setTimeZone('Europe/Berlin');
    const days = ['00:00', '23:59'].map((time) =>
      formatIsoDate(toDayNumber(Date.parse(`${isoDate}T${time}`))),
    );
    expect(days).toEqual([isoDate, isoDate]);
  },
);

it('converts a day before 1970 to a local date and back', () => {
  setTimeZone('America/Los_Angeles');
  const day = parseIsoDate('1948-02-29');
  expect(toDayNumber(toLocalDate(day).getTime())).toBe(day);
});
