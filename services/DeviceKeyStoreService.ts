import { AFTER_FIRST_UNLOCK, getItemAsync, type SecureStoreOptions, setItemAsync } from 'expo-secure-store';

import type { KeyStoreService } from './KeyStoreService';

const KEY_NAME = 'database-key';

/** Notification actions open the database while the phone is locked, which the default would refuse. */
const OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK };

export class DeviceKeyStoreService implements KeyStoreService {
  getKey(): Promise<string | null> {
    return getItemAsync(KEY_NAME, OPTIONS);
  }

  setKey(keyHex: string): Promise<void> {
    return setItemAsync(KEY_NAME, keyHex, OPTIONS);
  }
}
