import fc from 'fast-check';

import { ARMS, GLUCOSE_TYPES, type Measurement, POSTURES } from '@/domain/measurement';
import { buildReading } from '@/domain/reading';
import { READING_BATCH_SIZE } from '@/storage/backup/document';
import { restoreBackup } from '@/storage/backup/restoreBackup';
import type { Storage } from '@/storage/storage';

import { createBackupFile, listRecords, makeDose, openBackupFile } from '../../support/backups';
import { makeMember, makePressure, makeReminder, NOW } from '../../support/builders';
import { openTestStorage } from '../../support/testStorage';

const members = [makeMember(), makeMember({ id: 'dad', name: '爸爸', sortIndex: 3 })];
const createDecimal = (min: number, max: number) => fc.double({ min, max, noNaN: true });

const measurementArbitrary: fc.Arbitrary<Measurement> = fc.oneof(
  fc.record({
    kind: fc.constant('bp'),
    systolic: fc.integer({ min: 111, max: 260 }),
    diastolic: fc.integer({ min: 30, max: 110 }),
    pulse: fc.option(fc.integer({ min: 30, max: 220 })),
    arm: fc.constantFrom(null, ...ARMS),
    posture: fc.constantFrom(null, ...POSTURES),
  }),
  fc
    .record({
      kind: fc.constant('glucose'),
      glucoseMgdl: fc.integer({ min: 30, max: 200 }),
      glucoseType: fc.constantFrom(...GLUCOSE_TYPES),
      exercised: fc.boolean(),
      medicated: fc.boolean(),
    })
    .map((value) =>
      value.glucoseType === 'hba1c' ? { ...value, glucoseMgdl: value.glucoseMgdl / 10 } : value,
    ),
  fc.record({
    kind: fc.constant('lipid'),
    tcMgdl: createDecimal(5, 1000),
    hdlMgdl: fc.option(createDecimal(5, 1000)),
    ldlMgdl: fc.option(createDecimal(5, 1000)),
    tgMgdl: fc.option(createDecimal(5, 1000)),
  }),
  fc.record({ kind: fc.constant('body'), heightCm: createDecimal(40, 250), weightKg: createDecimal(2, 300) }),
);

const detailsArbitrary = fc.record({
  id: fc.uuid(),
  memberId: fc.constantFrom('ana', 'dad'),
  takenAt: fc.integer({ min: 0, max: NOW }),
  utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  source: fc.constantFrom('manual', 'photo'),
  note: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200 }),
    fc.constantFrom(']}', ',"\n\\', '\uFEFF头痛'),
  ),
  createdAt: fc.integer({ min: 0, max: NOW }),
  updatedAt: fc.integer({ min: 0, max: NOW }),
});

const readingsArbitrary = fc.uniqueArray(
  fc.tuple(detailsArbitrary, measurementArbitrary).map((parts) => buildReading(...parts)),
  { selector: ({ id }) => id, maxLength: 40, size: 'max' },
);

async function copyThroughBackup(source: Storage) {
  const target = await openTestStorage({ members: [] });
  await restoreBackup(target, await openBackupFile(await createBackupFile(source)), 'replace');
  return listRecords(target);
}

it('returns the same readings after backup and restore', async () => {
  await fc.assert(
    fc.asyncProperty(readingsArbitrary, async (readings) => {
      const restored = await copyThroughBackup(await openTestStorage({ members, readings }));
      expect(restored.readings).toEqual(readings);
    }),
    { seed: 6, numRuns: 25 },
  );
});

it.each([0, READING_BATCH_SIZE, 2 * READING_BATCH_SIZE + 1])(
  'returns %i readings of the same instant in their order of entry',
  async (length) => {
    const readings = Array.from({ length }, () => makePressure());
    expect((await copyThroughBackup(await openTestStorage({ readings }))).readings).toEqual(readings);
  },
);

it('returns members with their photos, reminders and taken doses', async () => {
  const source = await openTestStorage({
    members: [...members, makeMember({ id: 'mum', photoBase64: '/9j/4AAQ', sortIndex: 4 })],
    reminders: [makeReminder(), makeReminder({ id: 'household', memberId: null, time: '21:00' })],
  });
  await source.doses.save([makeDose()]);
  expect(await copyThroughBackup(source)).toEqual(await listRecords(source));
});

it('leaves notification ids behind', async () => {
  const source = await openTestStorage({ reminders: [makeReminder({ notificationIds: ['scheduled'] })] });
  expect((await copyThroughBackup(source)).reminders).toEqual([makeReminder()]);
});
