/** Holds the database key as hexadecimal text. */
export interface KeyStoreService {
  /** Resolves to `null` when no key is stored; rejects when the keychain cannot be read. */
  getKey(): Promise<string | null>;
  setKey(keyHex: string): Promise<void>;
}
