import type { Reading, ReadingOf } from '@/domain/reading';
import { type DayNumber, getTrailingRange } from '@/domain/time';

import type { Repositories } from './storage';

const CHECK_IN_DAY_COUNT = 7;
const SPARKLINE_POINT_COUNT = 8;
const RECENT_READING_COUNT = 9;

export interface CheckIn {
  streakDayCount: number;
  todayCount: number;
  /** The last seven days, oldest first. */
  days: { day: DayNumber; hasReading: boolean }[];
}

export interface HomeSummary {
  checkIn: CheckIn;
  /** Of every metric, newest first. */
  recentReadings: Reading[];
  /** Newest first. */
  recentPressures: ReadingOf<'bp'>[];
  latestGlucose: ReadingOf<'glucose'> | undefined;
  latestLipids: ReadingOf<'lipid'> | undefined;
  latestBody: ReadingOf<'body'> | undefined;
  /** The latest pressure and glucose readings, except those whose urgent notice was dismissed. */
  noticeCandidates: Reading[];
}

async function loadCheckIn({ activity }: Repositories, memberId: string, today: DayNumber): Promise<CheckIn> {
  const range = getTrailingRange(today, CHECK_IN_DAY_COUNT);
  const counts = await activity.countByDay(memberId, null, range);
  const days = Array.from({ length: CHECK_IN_DAY_COUNT }, (_, index) => range.firstDay + index);
  return {
    streakDayCount: await activity.calculateStreak(memberId, today),
    todayCount: counts.get(today) ?? 0,
    days: days.map((day) => ({ day, hasReading: counts.has(day) })),
  };
}

export async function loadHomeSummary(
  storage: Repositories,
  memberId: string,
  today: DayNumber,
): Promise<HomeSummary> {
  const [checkIn, recentReadings, recentPressures, [latestGlucose], [latestLipids], [latestBody]] =
    await Promise.all([
      loadCheckIn(storage, memberId, today),
      storage.readings.listPage({ memberId, kind: null }, null, RECENT_READING_COUNT),
      storage.readings.listLatest(memberId, 'bp', SPARKLINE_POINT_COUNT),
      storage.readings.listLatest(memberId, 'glucose', 1),
      storage.readings.listLatest(memberId, 'lipid', 1),
      storage.readings.listLatest(memberId, 'body', 1),
    ]);
  const noticeCandidates: Reading[] = [];
  for (const reading of [latestGlucose, recentPressures[0]]) {
    if (reading && !(await storage.notices.isDismissed(reading))) noticeCandidates.push(reading);
  }
  return {
    checkIn,
    recentReadings,
    recentPressures,
    latestGlucose,
    latestLipids,
    latestBody,
    noticeCandidates,
  };
}
