import { bytesToHex } from '@noble/hashes/utils.js';

import type { DatabaseService, SqlConnection } from '@/services/DatabaseService';
import type { KeyStoreService } from '@/services/KeyStoreService';
import type { RandomService } from '@/services/RandomService';

import { createDatabase } from './database';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { createStorage, type Storage } from './storage';
import { StorageOpenError } from './StorageOpenError';

const KEY_BYTE_COUNT = 32;
/** Every cache miss decrypts a page, and the default of 2 MB nearly doubles the time of a large restore. */
const PAGE_CACHE_KIB = 16_000;

export interface StorageServices {
  database: DatabaseService;
  keyStore: KeyStoreService;
  random: RandomService;
}

/** Generates a key only when no database exists, since a new key would make an existing one unreadable. */
async function getOrCreateKey({ database, keyStore, random }: StorageServices): Promise<string> {
  const storedKey = await keyStore.getKey();
  if (storedKey !== null) return storedKey;
  if (await database.exists()) throw new StorageOpenError('keyMissing');
  const newKey = bytesToHex(random.createBytes(KEY_BYTE_COUNT));
  await keyStore.setKey(newKey);
  return newKey;
}

/** SQLCipher accepts any key; a wrong one fails at the first read. */
async function verifyKey(connection: SqlConnection): Promise<void> {
  try {
    await connection.getAllAsync('SELECT count(*) FROM sqlite_master', []);
  } catch (cause) {
    throw new StorageOpenError('unreadable', { cause });
  }
}

/** Opens the encrypted database, creating or migrating it as needed. */
export async function openStorage(services: StorageServices): Promise<Storage> {
  const connection = await services.database.open(await getOrCreateKey(services));
  try {
    await verifyKey(connection);
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    await connection.execAsync(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    await migrateDatabase(connection, MIGRATIONS);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createStorage(createDatabase(connection));
}
