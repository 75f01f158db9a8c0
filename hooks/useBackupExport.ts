import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useRuntime } from '@/context/RuntimeProvider';
import { formatIsoDate, toDayNumber } from '@/domain/time';
import { playSaveHaptic } from '@/services/haptics';
import { createKeyParameters } from '@/storage/backup/backupKey';
import { createBackup, type CreatedBackup } from '@/storage/backup/createBackup';

import { type PassphraseTask, usePassphraseTask } from './usePassphraseTask';

export interface BackupFile extends CreatedBackup {
  name: string;
  exportedAt: number;
}

interface BackupExport {
  creation: PassphraseTask;
  /** `null` until `creation` has succeeded. */
  file: BackupFile | null;
  shareFile: (file: BackupFile) => void;
  isSharing: boolean;
  hasShareFailed: boolean;
}

/** Creates a backup and opens the share sheet with it. */
export function useBackupExport(): BackupExport {
  const { services, settingsStore, getStorage } = useRuntime();
  const { files, random } = services;
  const [file, setFile] = useState<BackupFile | null>(null);

  const sharing = useMutation({
    mutationFn: ({ name, content }: BackupFile) =>
      files.shareFile({ name, content, mimeType: 'application/octet-stream' }),
    onSuccess: (_result, { exportedAt }) => settingsStore.setState({ lastBackupAt: exportedAt }),
  });

  const creation = usePassphraseTask({
    getKeyParameters: () => createKeyParameters(random),
    async run(key, signal): Promise<BackupFile> {
      const exportedAt = Date.now();
      const settings = settingsStore.getState();
      const backup = await createBackup(await getStorage(), { key, random, settings, exportedAt, signal });
      return { ...backup, exportedAt, name: `backup-${formatIsoDate(toDayNumber(exportedAt))}.kinpulse` };
    },
    onSuccess(createdFile) {
      playSaveHaptic();
      setFile(createdFile);
      sharing.mutate(createdFile);
    },
  });

  return {
    creation,
    file,
    shareFile: sharing.mutate,
    isSharing: sharing.isPending,
    hasShareFailed: sharing.isError,
  };
}
