import { concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import fc from 'fast-check';

import { BackupError } from '@/storage/backup/BackupError';
import { encryptContainer, parseContainer } from '@/storage/backup/container';
import type { BackupDocument } from '@/storage/backup/document';
import { decryptBackup, readContainer } from '@/storage/backup/readBackup';

import {
  makeDocument,
  makeDose,
  makePickedFile,
  openBackupFile,
  random,
  TEST_KEY,
} from '../../support/backups';
import { makeBody, makeMember, makeMembers, makePressure, makeReminder } from '../../support/builders';

/** Encrypts a document without validating it, with one reading in each segment. */
function encryptDocument(fields: Partial<BackupDocument>) {
  const { readings, ...head } = makeDocument(fields);
  const segments = [
    `${JSON.stringify(head).slice(0, -1)},"readings":[`,
    ...readings.map((reading, index) => `${index === 0 ? '' : ','}${JSON.stringify(reading)}`),
    ']}',
  ];
  return encryptContainer(segments.map(utf8ToBytes), TEST_KEY, random);
}

let file: Uint8Array;
beforeAll(async () => {
  file = await encryptDocument({ readings: [makePressure(), makePressure()] });
});

function replaceByte(offset: number, value: number) {
  return file.map((byte, index) => (index === offset ? value : byte));
}

describe('the layout', () => {
  it.each([
    ['an empty file', ''],
    ['a CSV file', 'Date,Systolic,Diastolic\n2027-01-01,120,80'],
    ['plain JSON', '{"version":1,"members":[]}'],
  ])('refuses %s as no backup', (_name, text) => {
    expect(() => parseContainer(utf8ToBytes(text))).toThrow(new BackupError('notABackup'));
  });

  it('refuses a newer version', () => {
    expect(() => parseContainer(replaceByte(8, 2))).toThrow(new BackupError('newerVersion'));
  });

  it.each([
    ['log2N', 9, 30],
    ['log2N', 9, 1],
    ['r', 10, 255],
    ['p', 11, 255],
  ])('refuses %s (offset %i) of %i before key derivation', (_name, offset, value) => {
    expect(() => parseContainer(replaceByte(offset, value))).toThrow(new BackupError('damaged'));
  });

  it('refuses every truncation after the signature as damaged', () => {
    for (let length = 8; length < file.length; length++) {
      expect(() => parseContainer(file.subarray(0, length))).toThrow(new BackupError('damaged'));
    }
  });

  it('refuses trailing bytes', () => {
    expect(() => parseContainer(concatBytes(file, Uint8Array.of(0)))).toThrow(new BackupError('damaged'));
  });
});

describe('a picked file', () => {
  it('is refused without being read when it is over 100 MB', async () => {
    const pickedFile = makePickedFile(file, 100_000_001);
    await expect(readContainer(pickedFile)).rejects.toMatchObject({ failure: 'tooLarge' });
    expect(pickedFile.readBytes).not.toHaveBeenCalled();
  });

  it('is released when it is refused', async () => {
    const pickedFile = makePickedFile(new Uint8Array(0));
    await expect(readContainer(pickedFile)).rejects.toThrow(BackupError);
    expect(pickedFile.release).toHaveBeenCalledTimes(1);
  });
});

describe('authentication', () => {
  it('refuses another key as a wrong passphrase', async () => {
    const key = { ...TEST_KEY, bytes: new Uint8Array(32).fill(1) };
    await expect(openBackupFile(file, key)).rejects.toMatchObject({ failure: 'wrongPassphrase' });
  });

  it('refuses a change to any byte of the header', async () => {
    for (let offset = 0; offset < 40; offset++) {
      await expect(openBackupFile(replaceByte(offset, file[offset]! ^ 1))).rejects.toThrow(BackupError);
    }
  });

  it('refuses any altered byte', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(file.length - 1), fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
        await expect(openBackupFile(replaceByte(offset, file[offset]! ^ mask))).rejects.toThrow(BackupError);
      }),
      { seed: 6, numRuns: 200 },
    );
  });

  it.each([
    ['reordered', [0, 2, 1, 3]],
    ['removed', [0, 1, 3]],
    ['repeated', [0, 1, 1, 3]],
  ])('refuses %s segments', async (_name, indexes) => {
    const container = parseContainer(file);
    const encryptedSegments = indexes.map((index) => container.encryptedSegments[index]!);
    await expect(decryptBackup({ ...container, encryptedSegments }, TEST_KEY)).rejects.toMatchObject({
      failure: 'damaged',
    });
  });
});

describe('validation', () => {
  it.each<[string, Partial<BackupDocument>]>([
    ['a value out of range', { readings: [makePressure({ systolic: 999 })] }],
    ['a reading of an unknown member', { readings: [makePressure({ memberId: 'nobody' })] }],
    ['a reminder of an unknown member', { reminders: [makeReminder({ memberId: 'nobody' })] }],
    ['a dose of an unknown reminder', { doses: [makeDose()] }],
    ['a duplicate member', { members: [makeMember(), makeMember()] }],
    ['a duplicate reading', { readings: [makePressure({ id: 'same' }), makeBody({ id: 'same' })] }],
    ['a duplicate reminder', { reminders: [makeReminder(), makeReminder()] }],
    ['a duplicate dose', { reminders: [makeReminder()], doses: [makeDose(), makeDose()] }],
    ['no member', { members: [] }],
    ['eleven members', { members: makeMembers(11) }],
  ])('refuses %s', async (_name, fields) => {
    await expect(openBackupFile(await encryptDocument(fields))).rejects.toMatchObject({ failure: 'damaged' });
  });

  it('derives status and BMI again', async () => {
    const reading = makeBody({ heightCm: 170, weightKg: 65 });
    const forgedFile = await encryptDocument({ readings: [{ ...reading, bmi: 40, status: 'obese' }] });
    expect((await openBackupFile(forgedFile)).readings).toMatchObject([{ bmi: 22.5, status: 'normal' }]);
  });

  it('discards notification ids', async () => {
    const otherFile = await encryptDocument({ reminders: [makeReminder({ notificationIds: ['old'] })] });
    expect((await openBackupFile(otherFile)).reminders).toEqual([makeReminder()]);
  });
});
