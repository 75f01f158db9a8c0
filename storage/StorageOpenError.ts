export type StorageFailure = 'keyMissing' | 'unreadable' | 'migrationFailed' | 'newerVersion';

/** The database exists but cannot be used. It has not been changed. */
export class StorageOpenError extends Error {
  override name = 'StorageOpenError';

  constructor(
    readonly failure: StorageFailure,
    options?: ErrorOptions,
  ) {
    super(`Cannot open the database: ${failure}`, options);
  }
}
