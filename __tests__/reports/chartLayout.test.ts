import fc from 'fast-check';

import type { Reading } from '@/domain/reading';
import { getTrailingRange } from '@/domain/time';
import { buildChartLayout, findNearestPoint } from '@/reports/chartLayout';

import { makeBody, makeGlucose, makeLipids, makePressure } from '../support/builders';
import { makeReportContext, makeTrend, takenAt, TODAY } from '../support/trends';

const AREA = { width: 300, height: 180, fontSize: 12 };
const CONTEXT = makeReportContext();

function buildLayout(readings: Reading[], context = CONTEXT, dayCount = 30) {
  const { series, range } = makeTrend(readings, { range: getTrailingRange(TODAY, dayCount) });
  return buildChartLayout(series, range, AREA, context);
}

const DAYS_1_2_AND_30 = ['2026-12-13T00:00', '2026-12-14T00:00', '2027-01-11T00:00'].map((time) =>
  makePressure(takenAt(time)),
);

it('spaces days 1, 2 and 30 in the ratio 1:28', () => {
  expect(buildLayout(DAYS_1_2_AND_30).lines[0]?.points.map(({ x }) => x)).toEqual([0, 10, 290]);
});

it('finds the reading nearest to a touch', () => {
  expect(findNearestPoint(buildLayout(DAYS_1_2_AND_30), 140)?.reading).toBe(DAYS_1_2_AND_30[1]);
});

it('puts identical readings in the middle of the chart', () => {
  const { series, range } = makeTrend([makeBody(), makeBody()]);
  const { lines } = buildChartLayout(series.slice(0, 1), range, AREA, CONTEXT);
  expect(lines[0]?.points.map(({ y }) => y)).toEqual([90, 90]);
});

it('keeps every point and reference line inside the area', () => {
  const mmolContext = makeReportContext('en', 'mmol');
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 20, max: 600 }), { minLength: 1 }),
      fc.boolean(),
      (values, usesMmol) => {
        const readings = values.map((glucoseMgdl) => makeGlucose({ glucoseMgdl }));
        const { lines, references } = buildLayout(readings, usesMmol ? mmolContext : CONTEXT);
        const positions = [...lines.flatMap(({ points }) => points), ...references].map(({ y }) => y);
        expect(positions.filter((y) => !(y >= 0 && y <= AREA.height))).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

it('keeps the labels of 80 and 85 a line apart on a wide axis', () => {
  const [, , normal, ideal] = buildLayout([makePressure({ systolic: 250, pulse: 35 })]).references;
  expect(ideal!.labelY - normal!.labelY).toBeGreaterThanOrEqual(AREA.fontSize);
});

it('labels the lipid references in mmol/L so that they agree with the flags', () => {
  const lipids = makeLipids({ tcMgdl: 180, ldlMgdl: 90, tgMgdl: 100 });
  const { references } = buildLayout([lipids], makeReportContext('en', 'mmol'));
  expect(references.map(({ label }) => label)).toEqual(['5.18', '2.59', '1.70', '1.04']);
});

it.each([
  [1, ['11 Jan']],
  [7, ['5 Jan', '7 Jan', '9 Jan', '11 Jan']],
  [731, ['11 Jan 2025', '11 Jan 2026', '11 Jan 2027']],
])('labels a range of %i days with %j', (dayCount, expected) => {
  expect(buildLayout([makePressure()], CONTEXT, dayCount).dayTicks.map(({ label }) => label)).toEqual(
    expected,
  );
});
