export interface CrashReportService {
  /** Reports an error that the app caught. It never throws, and sends none of the user's data. */
  reportError(error: unknown): void;
}
