import type { Member } from '@/domain/member';
import type { Reading } from '@/domain/reading';
import type { DayRange } from '@/domain/time';
import { buildTrend, type Trend, type TrendFilter } from '@/domain/trends/trend';
import { getPreviousRange } from '@/domain/trends/trendRange';
import type { Storage } from '@/storage/storage';

export interface TrendScreenData {
  trend: Trend;
  /** The reading that the advice is about, whatever the range. `null` if the metric has none. */
  latestReading: Reading | null;
  /** When the range is empty, the days from the first to the last reading that the filter would show. */
  recordedRange: DayRange | null;
}

export async function loadTrend(storage: Storage, member: Member, filter: TrendFilter): Promise<Trend> {
  const { kind, range } = filter;
  const [readings, previousAverages, latestHba1c] = await Promise.all([
    storage.readings.listInRange(member.id, kind, range),
    storage.trends.calculateAverages(member.id, { ...filter, range: getPreviousRange(range) }),
    kind === 'glucose' ? storage.readings.findLatestHba1c(member.id, range.lastDay) : null,
  ]);
  return buildTrend(member, filter, { readings, previousAverages, latestHba1c });
}

async function findLatestReading(
  storage: Storage,
  memberId: string,
  { kind, glucoseType }: TrendFilter,
): Promise<Reading | null> {
  const latestHba1c =
    glucoseType === 'hba1c'
      ? await storage.readings.findLatestHba1c(memberId, Number.MAX_SAFE_INTEGER)
      : null;
  return latestHba1c ?? (await storage.readings.listLatest(memberId, kind, 1))[0] ?? null;
}

export async function loadTrendScreenData(
  storage: Storage,
  member: Member,
  filter: TrendFilter,
): Promise<TrendScreenData> {
  const trend = await loadTrend(storage, member, filter);
  const latestReading = await findLatestReading(storage, member.id, filter);
  const recordedRange =
    trend.readings.length === 0 ? await storage.trends.findRecordedRange(member.id, filter) : null;
  return { trend, latestReading, recordedRange };
}
