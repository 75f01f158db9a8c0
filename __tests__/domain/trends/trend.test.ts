import type { Trend } from '@/domain/trends/trend';

import { makeBody, makeGlucose, makeLipids, makeMember, makePressure } from '../../support/builders';
import { makeExamplePressures, makeTrend, takenAt } from '../../support/trends';

function getSeries(trend: Trend, field: string) {
  return trend.series.find((series) => series.field === field)!;
}

function makeDailyPressures(dayCount: number, systolic: number, diastolic: number) {
  return Array.from({ length: dayCount }, (_, index) =>
    makePressure({ systolic, diastolic, ...takenAt(`2027-01-0${index + 1}T07:00`) }),
  );
}

describe('blood pressure', () => {
  it('calculates the average, maximum and minimum of each value on its own', () => {
    const trend = makeTrend(makeExamplePressures());
    expect(getSeries(trend, 'systolic').statistics).toMatchObject({
      average: 130,
      maximum: 140,
      minimum: 120,
    });
    expect(getSeries(trend, 'diastolic').statistics).toMatchObject({ average: 83, maximum: 90, minimum: 78 });
  });

  it('leaves a reading without a pulse out of the pulse statistics', () => {
    expect(getSeries(makeTrend(makeExamplePressures()), 'pulse').statistics).toMatchObject({
      count: 4,
      average: 71,
    });
  });

  it('averages readings, not days', () => {
    const readings = [
      makePressure({ systolic: 120, ...takenAt('2027-01-10T07:00') }),
      makePressure({ systolic: 120, ...takenAt('2027-01-10T08:00') }),
      makePressure({ systolic: 150, ...takenAt('2027-01-11T07:00') }),
    ];
    expect(getSeries(makeTrend(readings), 'systolic').statistics.average).toBe(130);
  });

  it('marks the ideal and normal limits', () => {
    expect(makeTrend([makePressure()]).series.map(({ referenceValues }) => referenceValues)).toEqual([
      [120, 130],
      [80, 85],
      [],
    ]);
  });

  it.each([
    ['03:59', 0, 1],
    ['04:00', 1, 0],
    ['11:59', 1, 0],
    ['12:00', 0, 0],
    ['17:59', 0, 0],
    ['18:00', 0, 1],
  ])('counts %s as %i morning and %i evening readings', (time, morningCount, eveningCount) => {
    const { morning, evening } = makeTrend([makePressure(takenAt(`2027-01-10T${time}`))]).pressure!;
    expect([morning?.readingCount ?? 0, evening?.readingCount ?? 0]).toEqual([morningCount, eveningCount]);
  });

  it('counts 07:00 in Taipei as morning, although it is 23:00 in UTC', () => {
    const reading = makePressure({ ...takenAt('2027-01-09T23:00'), utcOffsetMinutes: 480 });
    expect(makeTrend([reading]).pressure?.morning?.readingCount).toBe(1);
  });

  it.each([
    [3, 135, 80, true],
    [3, 130, 85, true],
    [3, 134, 84, false],
    [2, 160, 100, false],
  ])('with %i days at %i/%i, reaching the home limit is %s', (dayCount, systolic, diastolic, expected) => {
    expect(makeTrend(makeDailyPressures(dayCount, systolic, diastolic)).pressure?.reachesHomeLimit).toBe(
      expected,
    );
  });

  it('does not reach the home limit with three readings on one day', () => {
    const readings = Array.from({ length: 3 }, () => makePressure({ systolic: 160, diastolic: 100 }));
    expect(makeTrend(readings).pressure?.reachesHomeLimit).toBe(false);
  });

  it('gives the share of each status', () => {
    expect(
      makeTrend(makeExamplePressures()).statusShares.map(({ status, ratio }) => [status, ratio]),
    ).toEqual([
      ['low', 0],
      ['ideal', 0],
      ['normal', 0.2],
      ['highNormal', 0.6],
      ['high', 0.2],
    ]);
  });

  it('orders readings by their own clocks after a flight to the west', () => {
    const inTaipei = makePressure({ ...takenAt('2027-01-10T12:00'), utcOffsetMinutes: 480 });
    const inLosAngeles = makePressure({ ...takenAt('2027-01-11T01:00'), utcOffsetMinutes: -480 });
    expect(makeTrend([inTaipei, inLosAngeles]).readings).toEqual([inLosAngeles, inTaipei]);
  });
});

describe('glucose', () => {
  const readings = [
    makeGlucose({ glucoseMgdl: 90 }),
    makeGlucose({ glucoseMgdl: 110 }),
    makeGlucose({ glucoseMgdl: 55, glucoseType: 'postMeal2h' }),
    makeGlucose({ glucoseMgdl: 6.5, glucoseType: 'hba1c' }),
  ];

  it('keeps HbA1c out of the glucose line and its statistics', () => {
    expect(makeTrend(readings).series).toMatchObject([
      { field: 'glucose', statistics: { count: 3, average: 85, minimum: 55 } },
    ]);
  });

  it('gives HbA1c a line of its own', () => {
    expect(makeTrend(readings, { glucoseType: 'hba1c' }).series).toMatchObject([
      { field: 'hba1c', statistics: { count: 1, average: 6.5 }, referenceValues: [5.7, 6.5] },
    ]);
  });

  it.each([
    ['fasting', 100, [70, 100]],
    ['postMeal2h', 55, [70, 140]],
  ] as const)('filters by %s, with the references of that type', (glucoseType, average, referenceValues) => {
    expect(makeTrend(readings, { glucoseType }).series).toMatchObject([
      { statistics: { average }, referenceValues },
    ]);
  });

  it('averages each type except HbA1c', () => {
    expect(makeTrend(readings).glucose?.byType).toMatchObject([
      { glucoseType: 'fasting', average: 100, count: 2 },
      { glucoseType: 'postMeal2h', average: 55, count: 1 },
    ]);
  });

  it('lists a low after a meal, and never an HbA1c, as a low', () => {
    expect(makeTrend(readings).glucose?.lows).toEqual([readings[2]]);
  });
});

it('draws only the lipid values that were recorded', () => {
  expect(makeTrend([makeLipids({ ldlMgdl: 120 })]).series).toMatchObject([
    { field: 'hdlMgdl', referenceValues: [40] },
    { field: 'ldlMgdl', referenceValues: [100] },
  ]);
});

it('has no series and no shares without readings', () => {
  expect(makeTrend([])).toMatchObject({ series: [], statusShares: [], childReadingCount: 0 });
});

describe('children', () => {
  const member = makeMember({ birthDate: '2021-06-01' });

  it('shows the BMI of a five-year-old without a reference or a status', () => {
    const trend = makeTrend([makeBody({ heightCm: 110, weightKg: 18 })], { member });
    expect(getSeries(trend, 'bmi')).toMatchObject({ statistics: { average: 14.9 }, referenceValues: [] });
    expect(trend.statusShares).toEqual([]);
  });

  it('does not apply the home limit to a child', () => {
    expect(makeTrend(makeDailyPressures(3, 140, 90), { member }).pressure?.reachesHomeLimit).toBe(false);
  });

  it('gives a status only to the readings from the 13th birthday', () => {
    const trend = makeTrend(makeDailyPressures(5, 140, 90), {
      member: makeMember({ birthDate: '2014-01-04' }),
    });
    expect(trend.statusShares.at(-1)).toEqual({ status: 'high', readingCount: 2, ratio: 1 });
  });

  it('keeps the glucose references for a child', () => {
    expect(getSeries(makeTrend([makeGlucose()], { member }), 'glucose').referenceValues).toEqual([
      70, 100, 140,
    ]);
  });
});
