import type { UseQueryResult } from '@tanstack/react-query';

import type { Member } from '@/domain/member';

import { useStorageQuery } from './useStorageQuery';

/** The first query of the app: its error is the reason why the database did not open. */
export function useMembers(): UseQueryResult<Member[]> {
  return useStorageQuery(['members'], (storage) => storage.members.list(), { retryOnMount: false });
}
