import {
  keepPreviousData,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useFamily } from '@/context/FamilyContext';
import { useRuntime } from '@/context/RuntimeProvider';
import { createImportOptions, type ImportOptions } from '@/reports/csv/importOptions';
import { buildImportPreview, type ImportPreview } from '@/reports/csv/importPreview';
import { saveImport } from '@/reports/csv/saveImport';
import { playSaveHaptic } from '@/services/haptics';

import type { CsvFile } from './useCsvFile';
import { useStorageMutation } from './useStorageMutation';

export interface CsvImport {
  options: ImportOptions;
  hasChangedOptions: boolean;
  changeOptions: (changes: Partial<ImportOptions>) => void;
  /** Keeps the previous preview while it is fetching the one for changed options. */
  previewQuery: UseQueryResult<ImportPreview>;
  saving: UseMutationResult<void, Error, ImportPreview>;
  /** The completed fraction of the running preview or save. */
  progress: number;
}

export function useCsvImport({ id: importId, table }: CsvFile): CsvImport {
  const { getStorage } = useRuntime();
  const { members, selectedMember } = useFamily();
  // The options hold maps, which a query key cannot, so `revision` stands for them.
  const [{ options, revision }, setState] = useState(() => ({
    options: createImportOptions(table, selectedMember.id),
    revision: 0,
  }));
  const [progress, setProgress] = useState(0);

  const previewQuery = useQuery({
    queryKey: ['csvPreview', importId, revision],
    async queryFn({ signal }) {
      const { readings: storedReadings } = await getStorage();
      const now = Date.now();
      return buildImportPreview({
        table,
        options,
        members,
        storedReadings,
        importId,
        now,
        signal,
        onProgress: setProgress,
      });
    },
    placeholderData: keepPreviousData,
    // Saving reloads every other query; a large preview is neither rebuilt, compared nor cached.
    staleTime: 'static',
    structuralSharing: false,
    gcTime: 0,
  });

  const saving = useStorageMutation(
    (storage, { readings }: ImportPreview) =>
      saveImport(
        storage,
        { readings, heightByMemberId: options.heightByMemberId },
        { onProgress: setProgress },
      ),
    // The screen shows a failure itself, in place of the default toast.
    { onMutate: () => setProgress(0), onSuccess: playSaveHaptic, onError: undefined },
  );

  function changeOptions(changes: Partial<ImportOptions>): void {
    setProgress(0);
    setState((state) => ({ options: { ...state.options, ...changes }, revision: state.revision + 1 }));
  }

  return { options, hasChangedOptions: revision > 0, changeOptions, previewQuery, saving, progress };
}
