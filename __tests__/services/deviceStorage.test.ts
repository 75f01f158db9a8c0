import { getRandomValues } from 'expo-crypto';
import { File } from 'expo-file-system';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import { DeviceDatabaseService } from '@/services/DeviceDatabaseService';
import { DeviceKeyStoreService } from '@/services/DeviceKeyStoreService';
import { DeviceRandomService } from '@/services/DeviceRandomService';

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/data/SQLite', openDatabaseAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const KEY_HEX = 'ab'.repeat(32);

function mockConnection(answeredPragmas: string[]) {
  const statements: string[] = [];
  const connection = {
    execAsync: async (sql: string) => statements.push(sql),
    getFirstAsync: async (sql: string) => {
      statements.push(sql);
      return answeredPragmas.includes(sql) ? {} : null;
    },
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection as never);
  return statements;
}

function mockFiles(existingUris: string[]) {
  const renames: string[][] = [];
  jest.mocked(File).mockImplementation((directory, name) => {
    const uri = `${directory}/${name}`;
    return {
      exists: existingUris.includes(uri),
      rename: (newName: string) => renames.push([String(name), newName]),
    } as never;
  });
  return renames;
}

describe('DeviceDatabaseService', () => {
  it('sets the raw key before any other statement', async () => {
    const statements = mockConnection(['PRAGMA cipher_version', 'PRAGMA cipher_provider']);
    await new DeviceDatabaseService().open(KEY_HEX);
    expect(statements[0]).toBe(`PRAGMA key = "x'${KEY_HEX}'"`);
  });

  it.each([
    ['a build without SQLCipher', []],
    ['a connection that did not take the key', ['PRAGMA cipher_version']],
  ])('refuses %s', async (_title, answeredPragmas) => {
    mockConnection(answeredPragmas);
    await expect(new DeviceDatabaseService().open(KEY_HEX)).rejects.toThrow('SQLCipher is not active');
  });

  it("looks for the file in expo-sqlite's directory", async () => {
    mockFiles(['file:///data/SQLite/kinpulse.db']);
    expect(await new DeviceDatabaseService().exists()).toBe(true);
  });

  it('archives the write-ahead log with the database', async () => {
    jest.spyOn(Date, 'now').mockReturnValueOnce(5);
    const renames = mockFiles(['file:///data/SQLite/kinpulse.db', 'file:///data/SQLite/kinpulse.db-wal']);
    await new DeviceDatabaseService().archive();
    expect(renames).toEqual([
      ['kinpulse.db-wal', 'kinpulse-unreadable-5.db-wal'],
      ['kinpulse.db', 'kinpulse-unreadable-5.db'],
    ]);
  });
});

describe('DeviceKeyStoreService', () => {
  it('stores the key so that it is readable while the phone is locked', async () => {
    await new DeviceKeyStoreService().setKey(KEY_HEX);
    expect(setItemAsync).toHaveBeenCalledWith('database-key', KEY_HEX, {
      keychainAccessible: 'afterFirstUnlock',
    });
  });

  it('does not report a keychain error as a missing key', async () => {
    jest.mocked(getItemAsync).mockRejectedValue(new Error('Keychain is locked'));
    await expect(new DeviceKeyStoreService().getKey()).rejects.toThrow('Keychain is locked');
  });
});

describe('DeviceRandomService', () => {
  it('takes its bytes from the secure generator', () => {
    jest.mocked(getRandomValues).mockImplementation((bytes) => bytes.fill(7) as typeof bytes);
    expect([...new DeviceRandomService().createBytes(3)]).toEqual([7, 7, 7]);
  });
});
