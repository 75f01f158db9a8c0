import { type DayRange, getTrailingRange } from '../time';

export const PRESET_DAY_COUNTS = [7, 30, 90] as const;
export const MAX_RANGE_YEAR_COUNT = 5;
export const MAX_RANGE_DAY_COUNT = Math.ceil(MAX_RANGE_YEAR_COUNT * 365.25);

export function countDays({ firstDay, lastDay }: DayRange): number {
  return lastDay - firstDay + 1;
}

/** Returns the equally long range that ends the day before `range`. */
export function getPreviousRange(range: DayRange): DayRange {
  return getTrailingRange(range.firstDay - 1, countDays(range));
}

/** Returns the latest part of `range` that Trends can show. */
export function limitRange(range: DayRange): DayRange {
  return getTrailingRange(range.lastDay, Math.min(countDays(range), MAX_RANGE_DAY_COUNT));
}
