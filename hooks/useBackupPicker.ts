import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/RuntimeProvider';
import type { Container } from '@/storage/backup/container';
import { readContainer } from '@/storage/backup/readBackup';

export interface PickedBackup {
  name: string;
  byteCount: number;
  container: Container;
}

/** Opens the document picker and checks the file's layout. The data is `null` when the user cancels. */
export function useBackupPicker(): UseMutationResult<PickedBackup | null, Error, void> {
  const { files } = useServices();
  return useMutation({
    async mutationFn() {
      const file = await files.pickFile();
      return file && { name: file.name, byteCount: file.byteCount, container: await readContainer(file) };
    },
  });
}
