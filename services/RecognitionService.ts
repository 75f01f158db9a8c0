export interface RecognitionService {
  /**
   * Resolves to the lines of text on the display in the JPEG at `uri`; to none if it is unreadable.
   * Rejects on a timeout, a network error or any reply other than 200.
   */
  recognize(uri: string): Promise<string[]>;
}
