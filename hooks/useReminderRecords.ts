import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { loadReminderRecords, type ReminderRecords } from '@/storage/loadReminderRecords';

import { useToday } from './useClock';
import { useStorageQuery } from './useStorageQuery';

export function useReminderRecords(): UseQueryResult<ReminderRecords> {
  const today = useToday();
  return useStorageQuery(['reminders', today], (storage) => loadReminderRecords(storage, today), {
    placeholderData: keepPreviousData,
  });
}
