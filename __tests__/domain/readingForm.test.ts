import { createTypedInput, formatInputRange, type NumberField } from '@/domain/numberInput';
import { applyPhotoValues, clearPhotoValues } from '@/domain/photoValues';
import { buildReading } from '@/domain/reading';
import {
  changeGlucoseType,
  changeUnit,
  createEditFormValues,
  createNewFormValues,
  hasUnsavedInput,
  readingFormSchema,
  type ReadingFormValues,
} from '@/domain/readingForm';
import { changeWallTime } from '@/domain/readingTime';
import { parseIsoDate, toZonedTime } from '@/domain/time';

import { makeBody, makeGlucose, makeLipids, makePressure, NOW } from '../support/builders';
import { setTimeZone } from '../support/timeZone';

const MGDL = { glucoseUnit: 'mgdl', lipidUnit: 'mgdl' } as const;
const MMOL = { glucoseUnit: 'mmol', lipidUnit: 'mmol' } as const;
const BLANK = createNewFormValues('bp', 'ana', MGDL, { arm: null, posture: null, heightCm: null });
const FASTING_MMOL = { ...MMOL, kind: 'glucose', glucoseType: 'fasting' } as const;
const LIPIDS_MMOL = { ...MMOL, kind: 'lipid' } as const;

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.restoreAllMocks());

function fillForm(texts: Partial<Record<NumberField, string>>, fields: Partial<ReadingFormValues> = {}) {
  const inputs = Object.entries(texts).map(([field, text]) => [field, createTypedInput(text)]);
  return { ...BLANK, ...fields, ...Object.fromEntries(inputs) } as ReadingFormValues;
}

function saveForm(values: ReadingFormValues) {
  const entry = readingFormSchema.parse(values);
  return buildReading({ ...entry, id: 'saved', createdAt: NOW, updatedAt: NOW }, entry);
}

function listErrors(values: ReadingFormValues) {
  const issues = readingFormSchema.safeParse(values).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')} ${message}`);
}

describe('saving', () => {
  it.each([
    ['6.1', 110, 'elevated'],
    ['5.5', 99, 'normal'],
    ['11.1', 200, 'high'],
    ['５．６', 101, 'elevated'],
  ])('stores fasting %s mmol/L as %d mg/dL, %s', (text, glucoseMgdl, status) => {
    expect(saveForm(fillForm({ glucoseMgdl: text }, FASTING_MMOL))).toMatchObject({ glucoseMgdl, status });
  });

  it('accepts a decimal comma', () => {
    const values = fillForm({ weightKg: '93,5', heightCm: '180' }, { kind: 'body' });
    expect(saveForm(values)).toMatchObject({ weightKg: 93.5 });
  });

  it('does not convert an HbA1c', () => {
    const values = fillForm({ glucoseMgdl: '6.45' }, { ...FASTING_MMOL, glucoseType: 'hba1c' });
    expect(saveForm(values)).toMatchObject({ glucoseMgdl: 6.45 });
  });

  it('accepts a single lipid value', () => {
    expect(saveForm(fillForm({ hdlMgdl: '35' }, { kind: 'lipid' }))).toMatchObject({
      tcMgdl: null,
      hdlMgdl: 35,
    });
  });

  it('ignores what was typed for another metric', () => {
    const values = fillForm({ systolic: '118', diastolic: '76', weightKg: 'abc' });
    expect(saveForm(values)).not.toHaveProperty('weightKg');
  });

  it('takes the moment of saving and the offset of the phone by default', () => {
    setTimeZone('Asia/Taipei');
    const reading = saveForm(fillForm({ systolic: '118', diastolic: '76' }));
    expect(reading).toMatchObject({ takenAt: NOW, utcOffsetMinutes: 480 });
  });

  it.each([
    ['systolic systolicNotAboveDiastolic', fillForm({ systolic: '80', diastolic: '90' })],
    ['diastolic required', fillForm({ systolic: '120' })],
    ['pulse outOfRange', fillForm({ systolic: '120', diastolic: '80', pulse: '7' })],
    ['glucoseMgdl notANumber', fillForm({ glucoseMgdl: '5,6,1' }, FASTING_MMOL)],
    ['glucoseType required', fillForm({ glucoseMgdl: '95' }, { kind: 'glucose' })],
    ['tcMgdl lipidValueRequired', fillForm({}, { kind: 'lipid' })],
    ['time futureTime', fillForm({ systolic: '120', diastolic: '80' }, { time: toZonedTime(NOW + 1) })],
    ['note tooLong', fillForm({ systolic: '120', diastolic: '80' }, { note: 'a'.repeat(501) })],
  ])('reports %s', (expectedError, values) => {
    expect(listErrors(values)).toEqual([expectedError]);
  });

  it.each([
    ['glucoseMgdl', FASTING_MMOL],
    ['tcMgdl', LIPIDS_MMOL],
    ['tgMgdl', LIPIDS_MMOL],
  ] as const)('accepts both limits that the error of %s names in mmol/L', (field, fields) => {
    const limits = Object.values(formatInputRange(field, { ...BLANK, ...fields }));
    expect(limits.flatMap((text) => listErrors(fillForm({ [field]: text }, fields)))).toEqual([]);
  });
});

describe('editing', () => {
  it('shows every glucose from 1.1 to 33.3 as it was typed', () => {
    const texts = Array.from({ length: 323 }, (_, index) => ((11 + index) / 10).toFixed(1));
    const readings = texts.map((text) => saveForm(fillForm({ glucoseMgdl: text }, FASTING_MMOL)));
    expect(readings.map((reading) => createEditFormValues(reading, MMOL).glucoseMgdl.text)).toEqual(texts);
  });

  it.each(['tcMgdl', 'tgMgdl'] as const)('shows every two-decimal %s as it was typed', (field) => {
    const texts = Array.from({ length: 1100 }, (_, index) => ((13 + index) / 100).toFixed(2));
    const readings = texts.map((text) => saveForm(fillForm({ [field]: text }, LIPIDS_MMOL)));
    expect(readings.map((reading) => createEditFormValues(reading, MMOL)[field].text)).toEqual(texts);
  });

  it.each([
    makePressure({ takenAt: NOW - 12_345, utcOffsetMinutes: 480, arm: 'right', posture: 'lying' }),
    makeGlucose({ glucoseMgdl: 100, exercised: true, note: ' two\nlines ' }),
    makeLipids({ tcMgdl: 200, tgMgdl: 149.123456 }),
    makeBody({ heightCm: 170.18, weightKg: 65.317301 }),
  ])('leaves an untouched $kind reading unchanged', (reading) => {
    const { id, createdAt, updatedAt } = reading;
    expect({ ...saveForm(createEditFormValues(reading, MMOL)), id, createdAt, updatedAt }).toEqual(reading);
  });

  it('reads the digits as a percentage once the type becomes HbA1c', () => {
    const values = createEditFormValues(makeGlucose({ glucoseMgdl: 110 }), MMOL);
    expect(saveForm({ ...values, ...changeGlucoseType(values, 'hba1c') })).toMatchObject({
      glucoseMgdl: 6.1,
    });
  });
});

describe('changeUnit', () => {
  it('converts a typed glucose', () => {
    const changes = changeUnit(fillForm({ glucoseMgdl: '6.1' }, FASTING_MMOL), 'glucoseUnit', 'mgdl');
    expect(changes.glucoseMgdl?.text).toBe('110');
  });

  it('converts each lipid with its own factor', () => {
    const changes = changeUnit(fillForm({ tcMgdl: '180', tgMgdl: '180' }), 'lipidUnit', 'mmol');
    expect([changes.tcMgdl?.text, changes.tgMgdl?.text]).toEqual(['4.65', '2.03']);
  });

  it('restores the typed value when the unit is switched back', () => {
    const values = fillForm({ glucoseMgdl: '100' });
    const valuesInMmol = { ...values, ...changeUnit(values, 'glucoseUnit', 'mmol') };
    expect(changeUnit(valuesInMmol, 'glucoseUnit', 'mgdl').glucoseMgdl?.text).toBe('100');
  });

  it('keeps a value that is impossible in the old unit', () => {
    expect(changeUnit(fillForm({ glucoseMgdl: '6.1' }), 'glucoseUnit', 'mmol')).toEqual({
      glucoseUnit: 'mmol',
    });
  });

  it('does not count as unsaved input', () => {
    const values = createEditFormValues(makeGlucose(), MGDL);
    expect(hasUnsavedInput({ ...values, ...changeUnit(values, 'glucoseUnit', 'mmol') }, values)).toBe(false);
  });
});

describe('changeWallTime', () => {
  beforeEach(() => setTimeZone('America/Los_Angeles'));

  it('keeps the offset of a reading from another time zone', () => {
    const time = { takenAt: Date.parse('2027-01-10T07:00+08:00'), utcOffsetMinutes: 480 };
    expect(changeWallTime(time, parseIsoDate('2027-01-10'), 450)).toEqual({
      takenAt: Date.parse('2027-01-10T07:30+08:00'),
      utcOffsetMinutes: 480,
    });
  });

  it('takes the daylight-saving offset of the new date', () => {
    expect(changeWallTime(toZonedTime(NOW), parseIsoDate('2026-07-01'), 420)).toEqual({
      takenAt: Date.parse('2026-07-01T07:00-07:00'),
      utcOffsetMinutes: -420,
    });
  });
});

describe('photo values', () => {
  const GLUCOSE = { kind: 'glucose', glucoseMgdl: 110, unit: 'mmol' } as const;

  it('empty a pulse that the photo does not show', () => {
    const recognized = { kind: 'bp', systolic: 128, diastolic: 84, pulse: null } as const;
    expect(applyPhotoValues(fillForm({ pulse: '60' }), recognized).pulse.text).toBe('');
  });

  it('never become an HbA1c', () => {
    expect(applyPhotoValues(fillForm({}, { glucoseType: 'hba1c' }), GLUCOSE).glucoseType).toBeNull();
  });

  it('are cleared without the typed values', () => {
    const values = clearPhotoValues(applyPhotoValues(fillForm({ systolic: '120' }), GLUCOSE));
    expect([values.glucoseMgdl.text, values.systolic.text]).toEqual(['', '120']);
  });
});
