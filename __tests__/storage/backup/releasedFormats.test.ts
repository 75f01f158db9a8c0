import { execFileSync } from 'node:child_process';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseIsoDate } from '@/domain/time';
import { deriveBackupKey } from '@/storage/backup/backupKey';
import { parseContainer } from '@/storage/backup/container';
import { decryptBackup } from '@/storage/backup/readBackup';
import { openStorage } from '@/storage/openStorage';

import expectedDocument from '../../fixtures/records-v1.json';
import { listRecords } from '../../support/backups';
import { BACKUP_FIXTURE, DATABASE_FIXTURE } from '../../support/fixtures';
import { createTestStorageServices } from '../../support/testStorage';

describe('version 1 of the backup', () => {
  it('opens in the app', async () => {
    const container = parseContainer(readFileSync(BACKUP_FIXTURE.path));
    const key = await deriveBackupKey(BACKUP_FIXTURE.passphrase, container.keyParameters);
    expect(await decryptBackup(container, key)).toMatchObject(expectedDocument);
  });

  it('opens with the documented script, which uses node:crypto alone', () => {
    const page = readFileSync(join(__dirname, '../../../docs/backup-format.md'), 'utf8');
    const script = /```js\n(.*?)```/s.exec(page)![1];
    const output = execFileSync(process.execPath, ['-', BACKUP_FIXTURE.path, BACKUP_FIXTURE.passphrase], {
      input: script,
      encoding: 'utf8',
    });
    expect(JSON.parse(output)).toEqual(expectedDocument);
  });
});

describe('version 1 of the database', () => {
  function openFixture() {
    const services = createTestStorageServices();
    copyFileSync(DATABASE_FIXTURE.path, services.database.filePath);
    services.keyStore.keyHex = DATABASE_FIXTURE.keyHex;
    return openStorage(services);
  }

  it('holds its members, readings, reminders and doses', async () => {
    const { members, readings, reminders, doses } = expectedDocument;
    expect(await listRecords(await openFixture())).toMatchObject({ members, readings, reminders, doses });
  });

  it('holds its streak', async () => {
    const { activity } = await openFixture();
    expect(await activity.calculateStreak('ana', parseIsoDate('2027-01-11'))).toBe(3);
  });

  it('holds its dismissed notice', async () => {
    const { readings, notices } = await openFixture();
    expect(await notices.isDismissed((await readings.find('pressure'))!)).toBe(true);
  });

  it('holds its feedback draft', async () => {
    const { feedback } = await openFixture();
    expect(await feedback.list()).toMatchObject([{ category: 'idea', message: 'Larger numbers, please' }]);
  });
});
