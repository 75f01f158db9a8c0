import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeProvider';
import { buildExport } from '@/reports/csv/buildExport';

import { useToday } from './useClock';
import { useUnits } from './useSettings';

interface CsvExport {
  /** Builds and shares the file of one member, or of every member for `null`. */
  sharing: UseMutationResult<void, Error, string | null>;
  /** The completed fraction while the file is being built, otherwise `null`. */
  progress: number | null;
}

export function useCsvExport(): CsvExport {
  const { t } = useTranslation();
  const { getStorage, services } = useRuntime();
  const units = useUnits();
  const today = useToday();
  const [progress, setProgress] = useState<number | null>(null);

  const sharing = useMutation({
    async mutationFn(memberId: string | null) {
      setProgress(0);
      const file = await buildExport(await getStorage(), {
        memberId,
        units,
        t,
        today,
        onProgress: setProgress,
      });
      setProgress(null);
      await services.files.shareFile(file);
    },
    onError: () => setProgress(null),
  });
  return { sharing, progress };
}
