export interface RestartService {
  /** Discards the state in memory and starts the app at its first screen. */
  restartApp(): Promise<void>;
}
