import type { UseQueryResult } from '@tanstack/react-query';

import { useFamily } from '@/context/FamilyContext';
import type { ReadingKind } from '@/domain/measurement';
import type { Reading } from '@/domain/reading';
import { createEditFormValues, createNewFormValues, type ReadingFormValues } from '@/domain/readingForm';
import { loadMemberDefaults } from '@/storage/readingEntry';
import type { Storage } from '@/storage/storage';

import { useUnits } from './useSettings';
import { useStorageQuery } from './useStorageQuery';

export interface ReadingFormRequest {
  id?: string;
  kind: ReadingKind;
  memberId?: string;
}

export interface ReadingFormStart {
  editedReading: Reading | null;
  initialValues: ReadingFormValues;
  /** The blank form of each member, by id. It is empty for an edit. */
  blankValuesByMember: Map<string, ReadingFormValues>;
}

/** Loads what the form opens with, once. The data is `null` when the reading `id` does not exist. */
export function useReadingFormStart({
  id,
  kind,
  memberId,
}: ReadingFormRequest): UseQueryResult<ReadingFormStart | null> {
  const { members, selectedMember } = useFamily();
  const units = useUnits();

  async function loadEdit(storage: Storage, readingId: string): Promise<ReadingFormStart | null> {
    const editedReading = await storage.readings.find(readingId);
    if (editedReading === null) return null;
    const initialValues = createEditFormValues(editedReading, units);
    return { editedReading, initialValues, blankValuesByMember: new Map() };
  }

  async function loadNew(storage: Storage): Promise<ReadingFormStart | null> {
    const blankValuesByMember = new Map<string, ReadingFormValues>();
    for (const member of members) {
      const defaults = await loadMemberDefaults(storage, member);
      blankValuesByMember.set(member.id, createNewFormValues(kind, member.id, units, defaults));
    }
    const initialValues =
      blankValuesByMember.get(memberId ?? selectedMember.id) ?? blankValuesByMember.get(selectedMember.id);
    return initialValues ? { editedReading: null, initialValues, blankValuesByMember } : null;
  }

  return useStorageQuery(
    ['readingFormStart', id, kind, memberId],
    (storage) => (id === undefined ? loadNew(storage) : loadEdit(storage, id)),
    // A write must not reload an open form, and the next form must not start from this one's data.
    { staleTime: 'static', gcTime: 0 },
  );
}
