import { roundTo } from '../numbers';
import type { DayNumber, DayRange } from '../time';
import { countDays } from './trendRange';

export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

const MAX_INTERVAL_COUNT = 5;
const STEPS = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 25, 50, 100, 200, 500];
/** The least span of an axis, as a share of its highest value, so that equal values sit mid-chart. */
const MIN_SPAN_RATIO = 0.03;

/** Returns an axis with round ticks that holds all `values`, which are positive. */
export function buildValueAxis(values: number[]): ValueAxis {
  const maximum = Math.max(...values);
  const minimum = Math.min(...values);
  const margin = Math.max(0, maximum * MIN_SPAN_RATIO - (maximum - minimum)) / 2;
  const lowest = minimum - margin;
  const highest = maximum + margin;
  const countIntervals = (step: number): number => Math.ceil(highest / step) - Math.floor(lowest / step);
  const step = STEPS.find((candidate) => countIntervals(candidate) <= MAX_INTERVAL_COUNT) ?? highest;
  const getTick = (index: number): number => roundTo((Math.floor(lowest / step) + index) * step, 1);
  const intervalCount = countIntervals(step);
  const ticks = Array.from({ length: intervalCount + 1 }, (_, index) => getTick(index));
  return { min: getTick(0), max: getTick(intervalCount), ticks };
}

/** Returns at most `maxTickCount` evenly spread days, from the first of `range` to the last. */
export function listDayTicks(range: DayRange, maxTickCount: number): DayNumber[] {
  const dayCount = countDays(range);
  // Without room for every day, ticks stay two days apart, so that rounding cannot crowd a pair.
  const tickCount = dayCount <= maxTickCount ? dayCount : Math.min(maxTickCount, Math.ceil(dayCount / 2));
  const step = (dayCount - 1) / Math.max(tickCount - 1, 1);
  return Array.from({ length: tickCount }, (_, index) => range.firstDay + Math.round(index * step));
}

/** Moves the ascending `positions` of labels apart until neighbours are at least `minGap` from each other. */
export function separateLabels(positions: number[], minGap: number): number[] {
  const pushedPositions: number[] = [];
  let totalShift = 0;
  for (const position of positions) {
    const pushedPosition = Math.max(position, (pushedPositions.at(-1) ?? -Infinity) + minGap);
    pushedPositions.push(pushedPosition);
    totalShift += pushedPosition - position;
  }
  return pushedPositions.map((position) => position - totalShift / positions.length);
}
