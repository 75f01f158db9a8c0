import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomService } from './RandomService';

export class DeviceRandomService implements RandomService {
  createId(): string {
    return randomUUID();
  }

  createBytes(byteCount: number): Uint8Array {
    // Not getRandomBytes, which can fall back to Math.random in a development build.
    return getRandomValues(new Uint8Array(byteCount));
  }
}
