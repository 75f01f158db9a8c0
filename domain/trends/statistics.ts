export interface Statistics {
  count: number;
  /** The plain mean, unrounded. */
  average: number;
  maximum: number;
  minimum: number;
  latest: number;
}

/** Summarizes `values`, which are in time order. Returns `null` if there are none. */
export function calculateStatistics(values: number[]): Statistics | null {
  const latest = values.at(-1);
  if (latest === undefined) return null;
  let sum = 0;
  let maximum = latest;
  let minimum = latest;
  for (const value of values) {
    sum += value;
    if (value > maximum) maximum = value;
    if (value < minimum) minimum = value;
  }
  return { count: values.length, average: sum / values.length, maximum, minimum, latest };
}
