import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseService, SqlConnection } from './DatabaseService';

const DATABASE_NAME = 'kinpulse.db';
const FILE_SUFFIXES = ['-wal', '-shm', ''];

function getDatabaseFile(suffix: string): File {
  // defaultDatabaseDirectory is a path, and File takes a URI.
  return new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME + suffix);
}

/** Plain SQLite accepts `PRAGMA key` silently; only a keyed SQLCipher connection answers both pragmas. */
async function isEncrypted(connection: SQLiteDatabase): Promise<boolean> {
  const version = await connection.getFirstAsync('PRAGMA cipher_version');
  const provider = await connection.getFirstAsync('PRAGMA cipher_provider');
  return version !== null && provider !== null;
}

export class DeviceDatabaseService implements DatabaseService {
  async exists(): Promise<boolean> {
    return getDatabaseFile('').exists;
  }

  async open(keyHex: string): Promise<SqlConnection> {
    const connection = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    // The key must be the first statement, and a pragma takes no bound parameter.
    await connection.execAsync(`PRAGMA key = "x'${keyHex}'"`);
    if (!(await isEncrypted(connection))) {
      await connection.closeAsync();
      throw new Error('SQLCipher is not active: the expo-sqlite plugin needs useSQLCipher set to true');
    }
    return connection;
  }

  async archive(): Promise<void> {
    const archiveName = `kinpulse-unreadable-${Date.now()}.db`;
    for (const suffix of FILE_SUFFIXES) {
      const file = getDatabaseFile(suffix);
      if (file.exists) file.rename(archiveName + suffix);
    }
  }
}
