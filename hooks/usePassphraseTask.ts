import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { type BackupKey, deriveBackupKey, type KeyParameters } from '@/storage/backup/backupKey';

interface PassphraseTaskOptions<Result> {
  getKeyParameters: () => KeyParameters;
  run: (key: BackupKey, signal: AbortSignal) => Promise<Result>;
  /** Not called after the task has been cancelled. */
  onSuccess: (result: Result) => void;
}

export interface PassphraseTask {
  start: (passphrase: string) => void;
  cancel: () => void;
  clearError: () => void;
  isRunning: boolean;
  /** The progress of key derivation, or `null` once `run` has started. */
  keyPercent: number | null;
  error: Error | null;
}

/** Derives a backup key and then calls `run` with it. Unmounting, or starting again, cancels the task. */
export function usePassphraseTask<Result>({
  getKeyParameters,
  run,
  onSuccess,
}: PassphraseTaskOptions<Result>): PassphraseTask {
  const controllerRef = useRef<AbortController>(null);
  const [percent, setPercent] = useState(0);
  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn({ passphrase, signal }: { passphrase: string; signal: AbortSignal }) {
      const key = await deriveBackupKey(passphrase, getKeyParameters(), { signal, onProgress: setPercent });
      return run(key, signal);
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    start(passphrase) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setPercent(0);
      mutate({ passphrase, signal: controllerRef.current.signal }, { onSuccess });
    },
    cancel() {
      controllerRef.current?.abort();
      reset();
    },
    clearError() {
      if (error !== null) reset();
    },
    isRunning: isPending,
    keyPercent: percent < 100 ? percent : null,
    error,
  };
}
