import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { AppRuntime } from '@/context/runtime';
import { useRuntime } from '@/context/RuntimeProvider';
import { playSaveHaptic } from '@/services/haptics';
import type { BackupDocument, RecordCounts } from '@/storage/backup/document';
import { restoreBackup, type RestoreMode } from '@/storage/backup/restoreBackup';
import type { Storage } from '@/storage/storage';

interface RestoreRequest {
  document: BackupDocument;
  mode: RestoreMode;
  /** The user has agreed to start a new database if the present one does not open. */
  canArchiveDatabase: boolean;
}

export interface RestoreResult {
  outcome: 'restored' | 'merged' | 'unchanged';
  counts: RecordCounts;
}

async function openOrArchiveStorage({ getStorage, services }: AppRuntime): Promise<Storage> {
  try {
    return await getStorage();
  } catch {
    // While the keychain cannot be read, the database may be intact, and a new one would not open either.
    await services.keyStore.getKey();
    await services.database.archive();
    return getStorage();
  }
}

async function applyBackup(
  runtime: AppRuntime,
  { document, mode, canArchiveDatabase }: RestoreRequest,
): Promise<RestoreResult> {
  const storage = await (canArchiveDatabase ? openOrArchiveStorage(runtime) : runtime.getStorage());
  const keepsSettings = mode === 'merge' && (await storage.members.list()).length > 0;
  const counts = await restoreBackup(storage, document, mode);
  if (!keepsSettings)
    runtime.settingsStore.setState({ ...document.settings, lastBackupAt: document.exportedAt });
  await runtime.refreshQueries();

  if (!keepsSettings) return { outcome: 'restored', counts };
  return { outcome: Object.values(counts).some((count) => count > 0) ? 'merged' : 'unchanged', counts };
}

/** Writes a validated backup. The backup's settings apply unless it is merged into existing members. */
export function useRestore(
  onRestored: (result: RestoreResult) => void,
): UseMutationResult<RestoreResult, Error, RestoreRequest> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (request: RestoreRequest) => applyBackup(runtime, request),
    onSuccess(result) {
      playSaveHaptic();
      onRestored(result);
    },
  });
}
