import fc from 'fast-check';

import { downsamplePoints, MAX_POINT_COUNT } from '@/domain/trends/downsample';

import { makePressure, NOW } from '../../support/builders';
import { makeTrend } from '../../support/trends';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

const longSeries = fc
  .array(fc.record({ wallTime: fc.nat(10_000), value: fc.integer({ min: 60, max: 260 }) }), {
    minLength: MAX_POINT_COUNT + 1,
    maxLength: 600,
  })
  .map((points) => points.sort((a, b) => a.wallTime - b.wallTime));

function getExtremes(points: { value: number }[]) {
  const values = points.map(({ value }) => value);
  return [Math.min(...values), Math.max(...values)];
}

it('leaves a short series as it is', () => {
  const points = Array.from({ length: MAX_POINT_COUNT }, (_, index) => ({ wallTime: index, value: 120 }));
  expect(downsamplePoints(points)).toEqual(points);
});

it('returns at most 120 points', () => {
  fc.assert(
    fc.property(longSeries, (points) => {
      expect(downsamplePoints(points).length).toBeLessThanOrEqual(120);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the lowest and the highest value', () => {
  fc.assert(
    fc.property(longSeries, (points) => {
      expect(getExtremes(downsamplePoints(points))).toEqual(getExtremes(points));
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the first and the last point', () => {
  fc.assert(
    fc.property(longSeries, (points) => {
      const keptPoints = downsamplePoints(points);
      expect([keptPoints[0], keptPoints.at(-1)]).toEqual([points[0], points.at(-1)]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('does not affect the statistics', () => {
  const readings = Array.from({ length: 1000 }, (_, index) =>
    makePressure({ systolic: index % 10 === 0 ? 220 : 120, takenAt: NOW - index * 60_000 }),
  );
  const [systolic] = makeTrend(readings).series;
  expect(systolic?.points.length).toBeLessThanOrEqual(120);
  expect(systolic?.statistics).toMatchObject({ count: 1000, average: 130 });
});
