import fc from 'fast-check';

import { ARMS, GLUCOSE_TYPES, type LipidField, POSTURES } from '@/domain/measurement';
import type { Reading } from '@/domain/reading';
import { parseIsoDate } from '@/domain/time';
import { CONCENTRATION_UNITS, toStoredLipid } from '@/domain/units';
import { createI18n } from '@/locales/createI18n';
import { buildExport, type ExportRequest } from '@/reports/csv/buildExport';

import { makeBody, makeGlucose, makeLipids, makeMember, makePressure, NOW } from '../../support/builders';
import { previewText } from '../../support/csvFiles';
import { openTestStorage, storeRecords, type TestRecords } from '../../support/testStorage';
import { setTimeZone } from '../../support/timeZone';

const REQUEST: ExportRequest = {
  memberId: null,
  units: { glucoseUnit: 'mmol', lipidUnit: 'mmol' },
  t: createI18n('en').t,
  today: parseIsoDate('2027-01-11'),
};

async function exportRecords(records: TestRecords, request: Partial<ExportRequest> = {}) {
  return buildExport(await openTestStorage(records), { ...REQUEST, ...request });
}

describe('the file', () => {
  it('has a byte order mark, CRLF line ends and only the columns of recorded metrics', async () => {
    const reading = makePressure({ utcOffsetMinutes: 480, arm: 'left', note: '头晕, tired' });
    expect((await exportRecords({ readings: [reading] })).content).toBe(
      '\ufeffMember,Date,Time,Systolic (mmHg),Diastolic (mmHg),Pulse (bpm),Arm,Posture,Status,Note,Exact time\r\n' +
        'Ana,2027-01-11,15:00,118,76,70,Left arm,,Ideal,"头晕, tired",2027-01-11T15:00:00.000+08:00\r\n',
    );
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])(
    'keeps the note %j from being a formula',
    async (note) => {
      expect((await exportRecords({ readings: [makePressure({ note })] })).content).toContain(`,"'${note}",`);
    },
  );

  it.each([
    [makeGlucose({ glucoseMgdl: 110 }), ',6.1,'],
    [makeLipids({ hdlMgdl: toStoredLipid(1.04, 'mmol', 'hdlMgdl') }), ',1.04,'],
    [makeLipids({ hdlMgdl: 55 }), ',55 mg/dL,'],
  ])('writes a value as it was entered (case %#)', async (reading, expectedCell) => {
    expect((await exportRecords({ readings: [reading] })).content).toContain(expectedCell);
  });

  it('gives a child no adult status', async () => {
    const members = [makeMember({ birthDate: '2020-01-01' })];
    expect((await exportRecords({ members, readings: [makePressure()] })).content).not.toContain('Ideal');
  });

  it('holds only the chosen member', async () => {
    const members = [makeMember(), makeMember({ id: 'dad', name: 'Dad' })];
    const readings = [makePressure(), makePressure({ memberId: 'dad' })];
    const { content } = await exportRecords({ members, readings }, { memberId: 'dad' });
    expect(content.match(/^(Ana|Dad)/gm)).toEqual(['Dad']);
  });

  it('has a name without path characters', async () => {
    const { name } = await exportRecords(
      { members: [makeMember({ name: '../王 奶奶#1' })] },
      { memberId: 'ana' },
    );
    expect(name).toBe('Kinpulse-王-奶奶-1-2027-01-11.csv');
  });
});

describe('export then import', () => {
  const text = fc
    .array(fc.constantFrom(...'=+-@\'",;\t\n |a7血壓é😀', 'null', 'Date'), { maxLength: 8 })
    .map((parts) => parts.join(''));
  const name = fc.oneof(fc.constant('Ana'), text.map((value) => value.trim()).filter(Boolean));
  const decimal = (min: number, max: number) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  const lipid = (field: LipidField) =>
    fc.oneof(
      decimal(5, 1000),
      decimal(1, 11).map((mmol) => toStoredLipid(mmol, 'mmol', field)),
      fc.double({ min: 5, max: 1000, noNaN: true }),
    );
  const details = {
    memberId: fc.constantFrom('first', 'second'),
    takenAt: fc.integer({ min: Date.UTC(1960, 0, 1), max: NOW }),
    utcOffsetMinutes: fc.constantFrom(-720, -210, 0, 345, 480, 840),
    note: text.filter((note) => note === '' || note.trim() !== ''),
  };
  const flags = { exercised: fc.boolean(), medicated: fc.boolean() };
  const reading = fc.oneof(
    fc
      .record({
        ...details,
        systolic: fc.integer({ min: 111, max: 260 }),
        diastolic: fc.integer({ min: 30, max: 110 }),
        pulse: fc.option(fc.integer({ min: 30, max: 220 })),
        arm: fc.constantFrom(null, ...ARMS),
        posture: fc.constantFrom(null, ...POSTURES),
      })
      .map(makePressure),
    fc
      .record({
        ...details,
        ...flags,
        glucoseMgdl: fc.integer({ min: 20, max: 600 }),
        glucoseType: fc.constantFrom(...GLUCOSE_TYPES.filter((type) => type !== 'hba1c')),
      })
      .map(makeGlucose),
    fc
      .record({
        ...details,
        ...flags,
        glucoseMgdl: decimal(3, 20),
        glucoseType: fc.constant('hba1c' as const),
      })
      .map(makeGlucose),
    fc
      .record({
        ...details,
        tcMgdl: fc.option(lipid('tcMgdl')),
        hdlMgdl: lipid('hdlMgdl'),
        ldlMgdl: fc.option(lipid('ldlMgdl')),
        tgMgdl: fc.option(lipid('tgMgdl')),
      })
      .map(makeLipids),
    fc.record({ ...details, heightCm: decimal(40, 250), weightKg: decimal(2, 300) }).map(makeBody),
  );

  function omitRecordFields({ id, createdAt, updatedAt, ...values }: Reading) {
    return values;
  }

  describe.each(['en', 'zh-Hans', 'zh-Hant'] as const)('in %s', (language) => {
    it.each(CONCENTRATION_UNITS)('returns the same readings from %s', async (unit) => {
      setTimeZone('America/Los_Angeles');
      const storage = await openTestStorage({ members: [] });
      const request = {
        ...REQUEST,
        t: createI18n(language).t,
        units: { glucoseUnit: unit, lipidUnit: unit },
      };
      const readingList = fc.array(reading, { minLength: 1, maxLength: 20 });

      const property = fc.asyncProperty(name, name, readingList, async (firstName, secondName, readings) => {
        const members = [
          makeMember({ id: 'first', name: firstName }),
          makeMember({ id: 'second', name: secondName, sortIndex: 1 }),
        ];
        for (const { id } of members) await storage.members.delete(id);
        await storeRecords(storage, { members, readings });
        const stored = [
          ...(await storage.readings.listAll('first')),
          ...(await storage.readings.listAll('second')),
        ];

        const preview = await previewText((await buildExport(storage, request)).content, { members });

        expect(preview.readings.map(omitRecordFields)).toEqual(stored.map(omitRecordFields));
      });
      await fc.assert(property, { seed: 20270111, numRuns: 60 });
    });
  });
});
