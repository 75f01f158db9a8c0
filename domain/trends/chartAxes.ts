import { roundTo } from '../numbers';
import type { DayNumber, DayRange } from '../time';
import { countDays } from './trendRange';

export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

const MAX_INTERVAL_COUNT = 5;
const STEP_MULTIPLIERS = [1, 2, 2.5, 5];
const STEP_MAGNITUDES = [0.1, 1, 10, 100];
/** Steps of 0.25 and 2.5 are left out, because their labels need another decimal. */
const STEPS = STEP_MAGNITUDES.flatMap((magnitude) =>
  STEP_MULTIPLIERS.filter((multiplier) => magnitude >= 10 || Number.isInteger(multiplier)).map(
    (multiplier) => multiplier * magnitude,
  ),
);
/** The least space around the values, as a share of the highest, so that equal values sit mid-chart. */
const MARGIN_RATIO = 0.015;

/** Returns an axis with round ticks that holds all `values`, which are positive, clear of both ends. */
export function buildValueAxis(values: number[]): ValueAxis {
  const margin = Math.max(...values) * MARGIN_RATIO;
  const lowest = Math.max(0, Math.min(...values) - margin);
  const highest = Math.max(...values) + margin;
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
  const tickCount = Math.min(maxTickCount, dayCount);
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
