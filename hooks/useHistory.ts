import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useRuntime } from '@/context/RuntimeProvider';
import type { Reading } from '@/domain/reading';
import { type DayNumber, getLocalDay } from '@/domain/time';
import { type HistoryPage, loadHistoryPage } from '@/storage/loadHistoryPage';
import type { HistoryFilter } from '@/storage/readingRepository';

export type HistoryItem =
  | { type: 'day'; key: string; day: DayNumber; readingCount: number }
  | { type: 'reading'; key: string; reading: Reading; isFirstOfDay: boolean; isLastOfDay: boolean };

/** Flattens the loaded pages into rows, with a heading before each day. */
function listHistoryItems({ pages }: { pages: HistoryPage[] }): HistoryItem[] {
  const countsByDay = new Map(pages.flatMap((page) => [...page.countsByDay]));
  const readings = pages.flatMap((page) => page.readings);
  const days = readings.map(getLocalDay);
  return readings.flatMap((reading, index): HistoryItem[] => {
    const day = getLocalDay(reading);
    const isFirstOfDay = day !== days[index - 1];
    const row: HistoryItem = {
      type: 'reading',
      key: reading.id,
      reading,
      isFirstOfDay,
      isLastOfDay: day !== days[index + 1],
    };
    if (!isFirstOfDay) return [row];
    return [{ type: 'day', key: `day-${day}`, day, readingCount: countsByDay.get(day) ?? 0 }, row];
  });
}

export function useHistory(filter: HistoryFilter): UseInfiniteQueryResult<HistoryItem[]> {
  const { getStorage } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['history', filter],
    queryFn: async ({ pageParam }) => loadHistoryPage(await getStorage(), filter, pageParam),
    initialPageParam: null as Reading | null,
    getNextPageParam: (page) => page.nextCursor,
    select: listHistoryItems,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
