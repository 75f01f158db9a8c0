import type { Reading } from '@/domain/reading';
import { getTrailingRange, parseIsoDate, toZonedTime } from '@/domain/time';
import type { TrendFilter } from '@/domain/trends/trend';
import { countDays, limitRange } from '@/domain/trends/trendRange';
import { loadTrendScreenData } from '@/reports/loadTrend';

import { makeBody, makeGlucose, makeLipids, makeMember, makePressure } from '../support/builders';
import { openTestStorage } from '../support/testStorage';
import { setTimeZone } from '../support/timeZone';
import { takenAt, TODAY } from '../support/trends';

async function loadSevenDays(readings: Reading[], filter: Partial<TrendFilter> = {}) {
  const storage = await openTestStorage({ members: [makeMember(), makeMember({ id: 'dad' })], readings });
  const defaults = { kind: readings[0]!.kind, glucoseType: null, range: getTrailingRange(TODAY, 7) };
  return loadTrendScreenData(storage, makeMember(), { ...defaults, ...filter });
}

it.each([
  ['2027-01-04T23:59', 0],
  ['2027-01-05T00:00', 1],
  ['2027-01-11T23:59', 1],
  ['2027-01-12T00:00', 0],
])('counts a reading at %s %i times in the 7 days up to 11 January', async (time, expectedCount) => {
  const { trend } = await loadSevenDays([makePressure(takenAt(time))]);
  expect(trend.readings).toHaveLength(expectedCount);
});

it('keeps both ends of a range across a daylight-saving change', async () => {
  setTimeZone('America/Los_Angeles');
  const times = ['2026-03-03T23:59', '2026-03-04T00:00', '2026-03-10T23:59', '2026-03-11T00:00'];
  const readings = times.map((time) =>
    makePressure({ note: time, ...toZonedTime(new Date(time).getTime()) }),
  );
  const { trend } = await loadSevenDays(readings, { range: getTrailingRange(parseIsoDate('2026-03-10'), 7) });
  expect(trend.readings.map(({ note }) => note)).toEqual(['2026-03-04T00:00', '2026-03-10T23:59']);
});

it('keeps a reading from Taipei on its own date in Los Angeles', async () => {
  setTimeZone('America/Los_Angeles');
  const { trend } = await loadSevenDays([
    makePressure({ ...takenAt('2027-01-04T23:00'), utcOffsetMinutes: 480 }),
  ]);
  expect(trend.readings).toHaveLength(1);
});

it('leaves out the readings of other members', async () => {
  const { trend } = await loadSevenDays([makePressure({ memberId: 'dad' })]);
  expect(trend.readings).toEqual([]);
});

it('compares with the equally long period just before', async () => {
  const { trend } = await loadSevenDays([
    makePressure({ systolic: 200, ...takenAt('2026-12-28T23:59') }),
    makePressure({ systolic: 140, ...takenAt('2026-12-29T00:00') }),
    makePressure({ systolic: 130, ...takenAt('2027-01-04T23:59') }),
    makePressure({ systolic: 120, ...takenAt('2027-01-05T00:00') }),
  ]);
  expect(trend.series[0]?.previousAverage).toBe(135);
});

it.each([
  [null, 120],
  ['fasting', 100],
  ['hba1c', 6.5],
] as const)('compares the glucose type %s only with itself', async (glucoseType, expected) => {
  const readings = ['2027-01-01T09:00', '2027-01-08T09:00'].flatMap((time) => [
    makeGlucose({ glucoseMgdl: 100, ...takenAt(time) }),
    makeGlucose({ glucoseType: 'random', glucoseMgdl: 140, ...takenAt(time) }),
    makeGlucose({ glucoseType: 'hba1c', glucoseMgdl: 6.5, ...takenAt(time) }),
  ]);
  const { trend } = await loadSevenDays(readings, { glucoseType });
  expect(trend.series).toMatchObject([{ previousAverage: expected }]);
});

it.each([
  ['blood pressure', makePressure({ systolic: 120, diastolic: 80, pulse: 70 }), [120, 80, 70]],
  ['lipids', makeLipids({ tcMgdl: 190, hdlMgdl: 50, ldlMgdl: 110, tgMgdl: 130 }), [190, 50, 110, 130]],
  ['the body', makeBody({ weightKg: 65, heightCm: 170 }), [65, 22.5, 170]],
])('has a previous average for each value of %s', async (_title, reading, expected) => {
  const { trend } = await loadSevenDays([
    reading,
    { ...reading, id: 'earlier', ...takenAt('2027-01-01T09:00') },
  ]);
  expect(trend.series.map(({ previousAverage }) => previousAverage)).toEqual(expected);
});

it('finds the latest HbA1c before the range', async () => {
  const hba1c = makeGlucose({ glucoseType: 'hba1c', glucoseMgdl: 6.8, ...takenAt('2026-10-01T09:00') });
  const { trend } = await loadSevenDays([makeGlucose(), hba1c]);
  expect(trend.glucose?.latestHba1c).toEqual(hba1c);
});

it('returns the recorded days when the range is empty', async () => {
  const readings = [makeLipids(takenAt('2025-03-01T09:00')), makeLipids(takenAt('2026-04-02T09:00'))];
  const { recordedRange } = await loadSevenDays(readings);
  expect(recordedRange).toEqual({
    firstDay: parseIsoDate('2025-03-01'),
    lastDay: parseIsoDate('2026-04-02'),
  });
});

it.each([
  [null, '2026-05-01', '2026-06-01'],
  ['night', '2026-06-01', '2026-06-01'],
  ['hba1c', '2026-07-01', '2026-07-01'],
] as const)('returns the recorded days of the glucose type %s', async (glucoseType, firstDate, lastDate) => {
  const readings = [
    makeGlucose(takenAt('2026-05-01T09:00')),
    makeGlucose({ glucoseType: 'night', ...takenAt('2026-06-01T03:00') }),
    makeGlucose({ glucoseType: 'hba1c', glucoseMgdl: 6, ...takenAt('2026-07-01T09:00') }),
  ];
  const { recordedRange } = await loadSevenDays(readings, { glucoseType });
  expect(recordedRange).toEqual({ firstDay: parseIsoDate(firstDate), lastDay: parseIsoDate(lastDate) });
});

it('returns no recorded days for a metric without readings', async () => {
  expect((await loadSevenDays([makePressure()], { kind: 'body' })).recordedRange).toBeNull();
});

it('limits a range to its last five years', () => {
  const range = limitRange({ firstDay: 0, lastDay: TODAY });
  expect([countDays(range), range.lastDay]).toEqual([1827, TODAY]);
});
