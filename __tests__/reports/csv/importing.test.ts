import { saveImport } from '@/reports/csv/saveImport';

import { makeMember, makePressure } from '../../support/builders';
import { previewText } from '../../support/csvFiles';
import { openTestStorage } from '../../support/testStorage';

const FAMILY = [makeMember(), makeMember({ id: 'dad', name: 'Dad', sortIndex: 1 })];
const NO_HEIGHTS = new Map<string, number>();

function buildLargeFile(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => `${1_700_000_000 + index * 3600},120/80`);
  return ['Date,BP', ...rows].join('\n');
}

describe('members', () => {
  it('matches a name whatever its letter case', async () => {
    const { readings } = await previewText('Member,Date,BP\n DAD ,2026-03-25,120/80', { members: FAMILY });
    expect(readings).toMatchObject([{ memberId: 'dad' }]);
  });

  it('skips the rows of an unknown name', async () => {
    const { skippedRows } = await previewText('Member,Date,BP\nBob,2026-03-25,120/80', { members: FAMILY });
    expect(skippedRows).toMatchObject([{ reason: 'unknownMember' }]);
  });

  it('lists a member who has a weight but no height', async () => {
    const preview = await previewText('Date,Weight (kg)\n2026-03-25,65', { members: FAMILY });
    expect([...preview.memberIdsWithoutHeight]).toEqual(['ana']);
  });
});

describe('duplicates', () => {
  const stored = makePressure({
    takenAt: Date.parse('2026-03-25T07:05:13Z'),
    systolic: 120,
    diastolic: 80,
    pulse: 70,
  });

  it.each([
    ['the same minute and values', ['Ana,2026-03-25 07:05,120/80/70'], 0],
    ['the same instant in another time zone', ['Ana,2026-03-24T23:05-08:00,120/80/70'], 0],
    ['another minute', ['Ana,2026-03-25 07:06,120/80/70'], 1],
    ['another pulse', ['Ana,2026-03-25 07:05,120/80/71'], 1],
    ['another member', ['Dad,2026-03-25 07:05,120/80/70'], 1],
    ['the stored reading twice', ['Ana,2026-03-25 07:05,120/80/70', 'Ana,2026-03-25 07:05,120/80/70'], 1],
  ])('counts the new readings of a file with %s', async (_, rows, expectedCount) => {
    const storage = await openTestStorage({ members: FAMILY, readings: [stored] });
    const text = ['Member,Date,BP', ...rows].join('\n');
    const { readings } = await previewText(text, { members: FAMILY, storedReadings: storage.readings });
    expect(readings).toHaveLength(expectedCount);
  });

  it('finds nothing new in a large file that was imported before', async () => {
    const storage = await openTestStorage();
    const text = buildLargeFile(7000);
    const { readings } = await previewText(text);
    await saveImport(storage, { readings, heightByMemberId: NO_HEIGHTS });
    expect((await previewText(text, { storedReadings: storage.readings })).duplicateRows).toHaveLength(7000);
  });
});

describe('saving', () => {
  it('changes nothing when the last write fails', async () => {
    const storage = await openTestStorage();
    const { readings } = await previewText(buildLargeFile(2500));
    const changes = {
      readings: [...readings, makePressure({ memberId: 'deleted' })],
      heightByMemberId: new Map([['ana', 170]]),
    };
    await expect(saveImport(storage, changes)).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
    });
    expect(await storage.readings.listAll('ana')).toEqual([]);
    expect(await storage.members.list()).toEqual([makeMember()]);
  });

  it('stores a preview once when it is saved twice', async () => {
    const storage = await openTestStorage();
    const changes = {
      readings: (await previewText(buildLargeFile(3))).readings,
      heightByMemberId: NO_HEIGHTS,
    };
    await Promise.all([saveImport(storage, changes), saveImport(storage, changes)]);
    expect(await storage.readings.listAll('ana')).toHaveLength(3);
  });
});

describe('a large preview', () => {
  it('reports its progress', async () => {
    const onProgress = jest.fn();
    await previewText(buildLargeFile(4000), { onProgress });
    expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75]]);
  });

  it('stops when it is aborted', async () => {
    const controller = new AbortController();
    const request = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(previewText(buildLargeFile(4000), request)).rejects.toThrow('Aborted at item 1000');
  });
});
