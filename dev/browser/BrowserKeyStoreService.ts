import type { KeyStoreService } from '@/services/KeyStoreService';

const KEY_NAME = 'preview-database-key';

export class BrowserKeyStoreService implements KeyStoreService {
  async getKey(): Promise<string | null> {
    return localStorage.getItem(KEY_NAME);
  }

  async setKey(keyHex: string): Promise<void> {
    localStorage.setItem(KEY_NAME, keyHex);
  }
}
