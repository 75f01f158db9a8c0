import type { UseQueryResult } from '@tanstack/react-query';

import { useFamily } from '@/context/FamilyContext';
import type { ReadingKind } from '@/domain/measurement';
import { loadEditFormStart, loadNewFormStart, type ReadingFormStart } from '@/storage/readingEntry';

import { useUnits } from './useSettings';
import { useStorageQuery } from './useStorageQuery';

interface ReadingFormRequest {
  id?: string;
  kind: ReadingKind;
  memberId?: string;
}

/** Loads what the form opens with, once. The data is `null` when the reading `id` does not exist. */
export function useReadingFormStart({
  id,
  kind,
  memberId,
}: ReadingFormRequest): UseQueryResult<ReadingFormStart | null> {
  const { members, selectedMember } = useFamily();
  const units = useUnits();
  const member = members.find((candidate) => candidate.id === memberId) ?? selectedMember;
  return useStorageQuery(
    ['readingFormStart', id, kind, memberId],
    (storage) =>
      id === undefined
        ? loadNewFormStart(storage, { kind, member, members, units })
        : loadEditFormStart(storage, id, units),
    // A write must not reload an open form, and the next form must not start from this one's data.
    { staleTime: 'static', gcTime: 0 },
  );
}
