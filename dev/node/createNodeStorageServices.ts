import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';

import type { StorageServices } from '@/storage/openStorage';

import { FakeKeyStoreService } from '../fakes/FakeKeyStoreService';
import { NodeDatabaseService } from './NodeDatabaseService';

export interface NodeStorageServices extends StorageServices {
  database: NodeDatabaseService;
  keyStore: FakeKeyStoreService;
}

/** Returns the services of a new installation whose database file is under `parentDirectory`. */
export function createNodeStorageServices(parentDirectory: string): NodeStorageServices {
  return {
    database: new NodeDatabaseService(join(mkdtempSync(join(parentDirectory, 'phone-')), 'kinpulse.db')),
    keyStore: new FakeKeyStoreService(),
    random: { createId: randomUUID, createBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)) },
  };
}
