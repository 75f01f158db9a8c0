import { createDefaultSettings } from '@/domain/settings';
import { encryptContainer } from '@/storage/backup/container';
import { createBackup } from '@/storage/backup/createBackup';
import { READING_BATCH_SIZE } from '@/storage/backup/document';

import { createBackupFile, openBackupFile, random, TEST_KEY } from '../../support/backups';
import { makeMember, makePressure, NOW } from '../../support/builders';
import { openTestStorage } from '../../support/testStorage';

it('holds no name or note as plain text', async () => {
  const storage = await openTestStorage({
    members: [makeMember({ name: 'Anastasia' })],
    readings: [makePressure({ note: 'Dizzy' })],
  });
  expect(Buffer.from(await createBackupFile(storage)).toString('latin1')).not.toMatch(/Anastasia|Dizzy/);
});

it('is a snapshot, although a member is deleted while it is read', async () => {
  const readings = Array.from({ length: 2 * READING_BATCH_SIZE }, () => makePressure());
  const storage = await openTestStorage({ readings });
  const [file] = await Promise.all([createBackupFile(storage), storage.members.delete('ana')]);
  expect((await openBackupFile(file)).readings).toHaveLength(readings.length);
});

it('fits 100,000 readings, each with a 200-character Chinese note, in 100 MB', async () => {
  const readings = Array.from({ length: 1000 }, () => makePressure({ note: '血'.repeat(200) }));
  const file = await createBackupFile(await openTestStorage({ readings }));
  expect(file.length * 100).toBeLessThan(100_000_000);
});

it('writes no file over 100 MB', async () => {
  const segments = new Array(100).fill(new Uint8Array(1_000_000));
  await expect(encryptContainer(segments, TEST_KEY, random)).rejects.toMatchObject({ failure: 'tooLarge' });
});

it('writes no file with a reading that a restore would refuse', async () => {
  const storage = await openTestStorage({ readings: [makePressure({ systolic: 999 })] });
  await expect(createBackupFile(storage)).rejects.toThrow('outOfRange');
});

it('stops when it is cancelled', async () => {
  const controller = new AbortController();
  const creation = createBackup(await openTestStorage({ readings: [makePressure()] }), {
    key: TEST_KEY,
    random,
    settings: createDefaultSettings(null),
    exportedAt: NOW,
    signal: controller.signal,
  });
  controller.abort();
  await expect(creation).rejects.toMatchObject({ failure: 'cancelled' });
});
