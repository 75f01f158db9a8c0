export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the picker's copy from the cache. Call it on every path. */
  release(): void;
}

export interface OutgoingFile {
  /** The name that the recipient sees, with its extension. */
  name: string;
  mimeType: string;
  content: Uint8Array | string;
}

export type TemporaryFile = Omit<OutgoingFile, 'content'> & { uri: string };

/** Files that enter or leave the app. Sharing also resolves when the user dismisses the share sheet. */
export interface FileService {
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: OutgoingFile): Promise<void>;
  /** Shares a temporary file that another library wrote, under `name`, and takes over its deletion. */
  shareTemporaryFile(file: TemporaryFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the photos, picked copies and exports that earlier launches left in the cache. */
  clearCache(): void;
}
