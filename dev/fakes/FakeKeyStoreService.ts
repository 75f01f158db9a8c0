import type { KeyStoreService } from '@/services/KeyStoreService';

export class FakeKeyStoreService implements KeyStoreService {
  keyHex: string | null = null;

  async getKey(): Promise<string | null> {
    return this.keyHex;
  }

  async setKey(keyHex: string): Promise<void> {
    this.keyHex = keyHex;
  }
}
