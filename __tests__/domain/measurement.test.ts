import { measurementSchema } from '@/domain/measurement';

import { makeBody, makeGlucose, makeLipids, makePressure } from '../support/builders';

it.each([
  ['the lowest pressure', makePressure({ systolic: 60, diastolic: 30, pulse: 30 })],
  ['the highest pressure', makePressure({ systolic: 260, diastolic: 160, pulse: 220 })],
  ['a pressure without a pulse', makePressure({ pulse: null })],
  ['glucose 20', makeGlucose({ glucoseMgdl: 20 })],
  ['glucose 600', makeGlucose({ glucoseMgdl: 600 })],
  ['HbA1c 3', makeGlucose({ glucoseMgdl: 3, glucoseType: 'hba1c' })],
  ['one lipid value', makeLipids({ hdlMgdl: 5 })],
  ['the smallest body', makeBody({ heightCm: 40, weightKg: 2 })],
  ['the largest body', makeBody({ heightCm: 250, weightKg: 300 })],
])('accepts %s', (_title, reading) => {
  expect(measurementSchema.safeParse(reading).success).toBe(true);
});

it.each([
  ['systolic 261', makePressure({ systolic: 261 }), 'outOfRange'],
  ['diastolic 29', makePressure({ diastolic: 29 }), 'outOfRange'],
  ['pulse 221', makePressure({ pulse: 221 }), 'outOfRange'],
  ['systolic 120.5', makePressure({ systolic: 120.5 }), 'notAnInteger'],
  ['80/90', makePressure({ systolic: 80, diastolic: 90 }), 'systolicNotAboveDiastolic'],
  ['90/90', makePressure({ systolic: 90, diastolic: 90 }), 'systolicNotAboveDiastolic'],
  ['glucose 19', makeGlucose({ glucoseMgdl: 19 }), 'outOfRange'],
  ['HbA1c 21', makeGlucose({ glucoseMgdl: 21, glucoseType: 'hba1c' }), 'outOfRange'],
  ['no lipid value', makeLipids({ hdlMgdl: null }), 'lipidValueRequired'],
  ['triglycerides 1001', makeLipids({ tgMgdl: 1001 }), 'outOfRange'],
  ['height 39', makeBody({ heightCm: 39 }), 'outOfRange'],
  ['a weight that is not a number', makeBody({ weightKg: NaN }), 'notANumber'],
])('rejects %s', (_title, reading, expectedCode) => {
  expect(measurementSchema.safeParse(reading).error?.issues[0]?.message).toBe(expectedCode);
});
