import type { UseQueryResult } from '@tanstack/react-query';

import type { Member } from '@/domain/member';
import type { TrendFilter } from '@/domain/trends/trend';
import { loadTrendScreenData, type TrendScreenData } from '@/reports/loadTrend';

import { useScreenQuery } from './useStorageQuery';

export function useTrendQuery(member: Member, filter: TrendFilter): UseQueryResult<TrendScreenData> {
  return useScreenQuery(
    ['trend', member.id, member.birthDate, filter],
    (storage) => loadTrendScreenData(storage, member, filter),
    {
      // The cards stay in place while another range loads, but never under another member's name.
      placeholderData: (data, query) => (query?.queryKey[1] === member.id ? data : undefined),
      // Comparing thousands of readings with the previous result would cost more than it saves.
      structuralSharing: false,
    },
  );
}
