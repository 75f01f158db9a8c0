import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeProvider';
import type { Storage } from '@/storage/storage';

import { useToast } from './useToast';

/** Writes to the database, then reloads the queries. A failure shows a toast unless `onError` is given. */
export function useStorageMutation<Input = void, Result = void>(
  write: (storage: Storage, input: Input) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Input>, 'mutationFn'>,
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const { getStorage, refreshQueries } = useRuntime();
  const showToast = useToast();
  return useMutation({
    async mutationFn(input: Input) {
      const result = await write(await getStorage(), input);
      await refreshQueries();
      return result;
    },
    onError: () => showToast(t('common.saveFailed')),
    ...options,
  });
}
