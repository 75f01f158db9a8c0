import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFamily } from '@/context/FamilyContext';
import { useServices } from '@/context/RuntimeProvider';
import { buildReading, type Reading } from '@/domain/reading';
import type { ReadingEntry } from '@/domain/readingForm';
import type { UrgentCondition } from '@/domain/urgentNotice';
import { playSaveHaptic } from '@/services/haptics';
import { saveReading } from '@/storage/readingEntry';

import { useFormMember } from './useReadingForm';
import { useStorageMutation } from './useStorageMutation';
import { useToast } from './useToast';

export interface SavedReading {
  reading: Reading;
  urgentCondition: UrgentCondition | null;
}

/** Saves the form over `editedReading`, or as a new reading whose member then becomes the selected one. */
export function useSaveReading(
  editedReading: Reading | null,
): UseMutationResult<SavedReading, Error, ReadingEntry> {
  const { t } = useTranslation();
  const { random } = useServices();
  const { selectMember } = useFamily();
  const member = useFormMember();
  const showToast = useToast();
  // The id is fixed when the form opens, so a double tap writes the same row twice.
  const [id] = useState(() => editedReading?.id ?? random.createId());

  return useStorageMutation(
    async (storage, entry: ReadingEntry) => {
      const updatedAt = Date.now();
      const { createdAt, source } = editedReading ?? { createdAt: updatedAt, source: entry.source };
      const reading = { ...buildReading({ ...entry, id, createdAt, updatedAt }, entry), source };
      return { reading, urgentCondition: await saveReading(storage, reading, member) };
    },
    {
      onSuccess({ urgentCondition }) {
        playSaveHaptic();
        if (editedReading === null) selectMember(member.id);
        if (urgentCondition === null) showToast(t('entry.saved', { name: member.name }));
      },
    },
  );
}
