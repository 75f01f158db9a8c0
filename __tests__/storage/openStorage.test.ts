import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { migrateDatabase } from '@/storage/migrateDatabase';
import { MIGRATIONS } from '@/storage/migrations';
import { openStorage } from '@/storage/openStorage';

import { makeMember } from '../support/builders';
import { createTestStorageServices } from '../support/testStorage';

const NAME = 'Wolfeschlegel 王奶奶';

async function createInstallation() {
  const services = createTestStorageServices();
  await (await openStorage(services)).members.save(makeMember({ name: NAME }));
  return services;
}

async function listNames(services: Parameters<typeof openStorage>[0]) {
  return (await (await openStorage(services)).members.list()).map(({ name }) => name);
}

describe('encryption', () => {
  it('reads the stored members with the stored key', async () => {
    expect(await listNames(await createInstallation())).toEqual([NAME]);
  });

  it.each(['Wolfeschlegel', '王奶奶', 'SQLite format'])(
    'leaves no "%s" in any database file',
    async (text) => {
      const directory = dirname((await createInstallation()).database.filePath);
      const content = Buffer.concat(
        readdirSync(directory).map((name) => readFileSync(join(directory, name))),
      );
      expect(content.length).toBeGreaterThan(0);
      expect(content.includes(text)).toBe(false);
    },
  );

  it('does not open with a wrong key', async () => {
    const services = await createInstallation();
    services.keyStore.keyHex = '00'.repeat(32);
    await expect(openStorage(services)).rejects.toMatchObject({ failure: 'unreadable' });
  });
});

describe('key', () => {
  it('is 256 bits', async () => {
    expect((await createInstallation()).keyStore.keyHex).toMatch(/^[0-9a-f]{64}$/);
  });

  it('is not replaced when it is missing beside a database', async () => {
    const services = await createInstallation();
    services.keyStore.keyHex = null;
    await expect(openStorage(services)).rejects.toMatchObject({ failure: 'keyMissing' });
    expect(services.keyStore.keyHex).toBeNull();
  });

  it('is reused when it has survived an uninstall', async () => {
    const services = createTestStorageServices();
    services.keyStore.keyHex = 'ab'.repeat(32);
    await openStorage(services);
    expect(services.keyStore.keyHex).toBe('ab'.repeat(32));
  });
});

describe('migrations', () => {
  async function migrateInstallation(...laterMigrations: string[]) {
    const services = await createInstallation();
    const connection = await services.database.open(services.keyStore.keyHex!);
    const error = await migrateDatabase(connection, [...MIGRATIONS, ...laterMigrations]).catch(
      (cause) => cause,
    );
    return { services, connection, error };
  }

  it('applies only the pending scripts', async () => {
    const { connection } = await migrateInstallation("UPDATE members SET name = 'Migrated'");
    expect(await connection.getAllAsync('SELECT name FROM members', [])).toEqual([{ name: 'Migrated' }]);
  });

  it('reports a failed script', async () => {
    const { error } = await migrateInstallation('NOT SQL');
    expect(error).toMatchObject({ failure: 'migrationFailed' });
  });

  it('leaves the database unchanged when a later script fails', async () => {
    const { services } = await migrateInstallation('DELETE FROM members', 'NOT SQL');
    expect(await listNames(services)).toEqual([NAME]);
  });

  it('refuses a database from a newer release', async () => {
    const { services } = await migrateInstallation('CREATE TABLE later (id TEXT)');
    await expect(openStorage(services)).rejects.toMatchObject({ failure: 'newerVersion' });
  });
});
