type BackupFailure =
  | 'notABackup'
  | 'newerVersion'
  | 'tooLarge'
  | 'damaged'
  /** Authentication cannot tell a wrong passphrase from an altered header or first segment. */
  | 'wrongPassphrase'
  | 'tooManyMembers'
  | 'cancelled';

/** A backup was not written or not restored. No stored record has been changed. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly failure: BackupFailure,
    options?: ErrorOptions,
  ) {
    super(`Backup operation failed: ${failure}`, options);
  }
}

/** Returns `null` for any other error, such as a full disk. */
export function getBackupFailure(error: unknown): BackupFailure | null {
  return error instanceof BackupError ? error.failure : null;
}
