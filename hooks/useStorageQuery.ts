import { type QueryKey, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useRuntime } from '@/context/RuntimeProvider';
import type { Storage } from '@/storage/storage';

type QueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

/** Reads from the database. `queryKey` must hold every input of `load`. Every write reloads it. */
export function useStorageQuery<Data>(
  queryKey: QueryKey,
  load: (storage: Storage) => Promise<Data>,
  options?: QueryOptions<Data>,
): UseQueryResult<Data> {
  const { getStorage } = useRuntime();
  return useQuery({ queryKey, queryFn: async () => load(await getStorage()), ...options });
}

/** Like `useStorageQuery`, but a screen that is not in view reloads only when the user returns to it. */
export function useScreenQuery<Data>(
  queryKey: QueryKey,
  load: (storage: Storage) => Promise<Data>,
  options?: QueryOptions<Data>,
): UseQueryResult<Data> {
  return useStorageQuery(queryKey, load, { subscribed: useIsFocused(), ...options });
}
