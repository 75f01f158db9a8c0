import { READING_BATCH_SIZE } from '@/storage/backup/document';
import { RESTORE_MODES, restoreBackup } from '@/storage/backup/restoreBackup';
import { openStorage } from '@/storage/openStorage';

import { listRecords, makeDocument, makeDose } from '../../support/backups';
import { makeMember, makeMembers, makePressure, makeReminder, NOW } from '../../support/builders';
import { createTestStorageServices, openTestStorage, storeRecords } from '../../support/testStorage';

const dad = makeMember({ id: 'dad', name: 'Dad' });

describe('replace', () => {
  it('leaves only the records of the backup', async () => {
    const storage = await openTestStorage({
      readings: [makePressure()],
      reminders: [makeReminder({ memberId: null })],
    });
    await storage.doses.save([makeDose()]);
    const readings = [makePressure({ memberId: 'dad' })];
    await restoreBackup(storage, makeDocument({ members: [dad], readings }), 'replace');
    expect(await listRecords(storage)).toEqual({ members: [dad], readings, reminders: [], doses: [] });
  });

  it('overwrites a reading that was edited after the backup', async () => {
    const storage = await openTestStorage({ readings: [makePressure({ id: 'same', updatedAt: NOW })] });
    const readings = [makePressure({ id: 'same', systolic: 140 })];
    await restoreBackup(storage, makeDocument({ readings }), 'replace');
    expect((await listRecords(storage)).readings).toEqual(readings);
  });
});

describe('merge', () => {
  it.each([
    ['the backup', NOW + 1, 'backup'],
    ['the phone', NOW - 1, 'phone'],
    ['neither', NOW, 'phone'],
  ])('keeps the right copy when %s is later', async (_name, updatedAt, expected) => {
    const makeRecords = (text: string, instant: number) => ({
      members: [makeMember({ name: text, updatedAt: instant })],
      readings: [makePressure({ id: 'same', note: text, updatedAt: instant })],
      reminders: [makeReminder({ title: text, updatedAt: instant })],
    });
    const storage = await openTestStorage(makeRecords('phone', NOW));
    await restoreBackup(storage, makeDocument(makeRecords('backup', updatedAt)), 'merge');
    expect(await listRecords(storage)).toMatchObject({
      members: [{ name: expected }],
      readings: [{ note: expected }],
      reminders: [{ title: expected }],
    });
  });

  it('keeps the readings of a member that it updates', async () => {
    const readings = [makePressure()];
    const storage = await openTestStorage({ readings });
    await restoreBackup(storage, makeDocument({ members: [makeMember({ updatedAt: NOW })] }), 'merge');
    expect((await listRecords(storage)).readings).toEqual(readings);
  });

  it('lists added members after the existing ones', async () => {
    const storage = await openTestStorage({ members: makeMembers(2) });
    await restoreBackup(storage, makeDocument({ members: [dad] }), 'merge');
    expect((await storage.members.list()).map(({ id }) => id)).toEqual(['member-0', 'member-1', 'dad']);
  });

  it('counts what it adds, and adds nothing the second time', async () => {
    const storage = await openTestStorage();
    const document = makeDocument({
      members: [makeMember(), dad],
      readings: [makePressure(), makePressure()],
      reminders: [makeReminder()],
      doses: [makeDose()],
    });
    const firstCounts = await restoreBackup(storage, document, 'merge');
    const secondCounts = await restoreBackup(storage, document, 'merge');
    expect(firstCounts).toEqual({ members: 1, readings: 2, reminders: 1, doses: 1 });
    expect(secondCounts).toEqual({ members: 0, readings: 0, reminders: 0, doses: 0 });
  });

  it('changes nothing when it would exceed ten members', async () => {
    const storage = await openTestStorage({ members: makeMembers(10) });
    const before = await listRecords(storage);
    await expect(restoreBackup(storage, makeDocument({ members: [dad] }), 'merge')).rejects.toMatchObject({
      failure: 'tooManyMembers',
    });
    expect(await listRecords(storage)).toEqual(before);
  });

  it('accepts the same ten members', async () => {
    const members = makeMembers(10);
    const counts = await restoreBackup(
      await openTestStorage({ members }),
      makeDocument({ members }),
      'merge',
    );
    expect(counts.members).toBe(0);
  });
});

/** Opens a database that fails one write, counted from the call of `failWrite`. `COMMIT` is a write. */
async function openFaultyStorage() {
  const services = createTestStorageServices();
  const openConnection = services.database.open.bind(services.database);
  let remainingWriteCount = Infinity;
  function countWrite() {
    if (remainingWriteCount-- === 0) throw new Error('Injected fault');
  }
  services.database.open = async (keyHex) => {
    const connection = await openConnection(keyHex);
    return {
      ...connection,
      runAsync: async (sql, parameters) => {
        countWrite();
        return connection.runAsync(sql, parameters);
      },
      execAsync: async (sql) => {
        if (sql === 'COMMIT') countWrite();
        return connection.execAsync(sql);
      },
    };
  };
  const failWrite = (writeIndex: number) => (remainingWriteCount = writeIndex);
  return { storage: await openStorage(services), failWrite };
}

// Merge writes two members, two batches of readings, reminders and doses, and commits. Replace deletes first.
const WRITE_COUNTS = { merge: 7, replace: 9 };

it.each(RESTORE_MODES)('leaves the data untouched when any write of a %s fails', async (mode) => {
  const { storage, failWrite } = await openFaultyStorage();
  await storeRecords(storage, { readings: [makePressure()], reminders: [makeReminder()] });
  await storage.doses.save([makeDose()]);
  const before = await listRecords(storage);
  const document = makeDocument({
    members: [makeMember({ name: 'Anna', updatedAt: NOW }), dad],
    readings: Array.from({ length: READING_BATCH_SIZE + 1 }, () => makePressure()),
    reminders: [makeReminder({ id: 'insulin' })],
    doses: [makeDose({ reminderId: 'insulin' })],
  });

  for (let writeIndex = 0; writeIndex < WRITE_COUNTS[mode]; writeIndex++) {
    failWrite(writeIndex);
    await expect(restoreBackup(storage, document, mode)).rejects.toThrow('Injected fault');
    expect(await listRecords(storage)).toEqual(before);
  }
  failWrite(WRITE_COUNTS[mode]);
  await expect(restoreBackup(storage, document, mode)).resolves.toMatchObject({ members: 2 });
});
