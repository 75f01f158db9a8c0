export const MAX_POINT_COUNT = 120;

/** Each bucket keeps two points, and the first and last points are always kept. */
const BUCKET_COUNT = (MAX_POINT_COUNT - 2) / 2;

interface TimedValue {
  wallTime: number;
  value: number;
}

/**
 * Reduces `points`, which are in time order, to at most `MAX_POINT_COUNT`: the first, the last, and the
 * lowest and highest of each equally long interval. Every result is an original point, so no peak is lost.
 */
export function downsamplePoints<Point extends TimedValue>(points: Point[]): Point[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || points.length <= MAX_POINT_COUNT) return points;

  const bucketDuration = (last.wallTime - first.wallTime + 1) / BUCKET_COUNT;
  const buckets = new Map<number, { lowest: Point; highest: Point }>();
  for (const point of points) {
    const bucketIndex = Math.floor((point.wallTime - first.wallTime) / bucketDuration);
    const bucket = buckets.get(bucketIndex);
    if (!bucket) buckets.set(bucketIndex, { lowest: point, highest: point });
    else if (point.value < bucket.lowest.value) bucket.lowest = point;
    else if (point.value > bucket.highest.value) bucket.highest = point;
  }

  const keptPoints = new Set([first, last]);
  for (const { lowest, highest } of buckets.values()) keptPoints.add(lowest).add(highest);
  return points.filter((point) => keptPoints.has(point));
}
