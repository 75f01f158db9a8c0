/** Opens other apps. */
export interface LinkService {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
