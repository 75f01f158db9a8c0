import { useTranslation } from 'react-i18next';

import type { Member } from '@/domain/member';
import { type DayNumber, getTrailingRange } from '@/domain/time';
import type { Storage } from '@/storage/storage';

import { useToday } from './useClock';
import { useDateFormatter } from './useDateFormatter';
import { useStorageQuery } from './useStorageQuery';

interface LastActivity {
  memberId: string;
  todayCount: number;
  lastDay: DayNumber | null;
}

async function loadLastActivity(
  { activity }: Storage,
  memberId: string,
  today: DayNumber,
): Promise<LastActivity> {
  const counts = await activity.countByDay(memberId, null, getTrailingRange(today, 1));
  return { memberId, todayCount: counts.get(today) ?? 0, lastDay: await activity.findLastDay(memberId) };
}

/** Maps each member's id to a text such as `3 today`, `Yesterday` or `No readings`. Empty while loading. */
export function useLastActivityTexts(members: Member[]): Map<string, string> {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const today = useToday();
  const memberIds = members.map(({ id }) => id);
  const { data: activities = [] } = useStorageQuery(['lastActivity', memberIds, today], (storage) =>
    Promise.all(memberIds.map((memberId) => loadLastActivity(storage, memberId, today))),
  );

  function describeActivity({ todayCount, lastDay }: LastActivity): string {
    if (todayCount > 0) return t('members.countToday', { readingCount: todayCount });
    return lastDay === null ? t('members.noReadings') : dates.formatRelativeDay(lastDay, 'short');
  }

  return new Map(activities.map((activity) => [activity.memberId, describeActivity(activity)]));
}
