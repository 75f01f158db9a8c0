import { getDisplayedStatus } from '@/domain/age';

import { makeBody, makeGlucose, makePressure } from '../support/builders';

// The builders' readings are taken on 11 January 2027.
it.each([
  ['pressure on the day before turning 13', '2014-01-12', makePressure()],
  ['BMI on the day before turning 18', '2009-01-12', makeBody()],
  ['BMI at age 5', '2021-06-01', makeBody({ heightCm: 110, weightKg: 18 })],
  ['the childhood pressure of an adult', '2000-01-01', makePressure({ takenAt: Date.UTC(2010, 0, 1) })],
])('hides the status of %s', (_title, birthDate, reading) => {
  expect(getDisplayedStatus(reading, { birthDate })).toBeNull();
});

it.each([
  ['pressure on the 13th birthday', '2014-01-11', makePressure()],
  ['BMI on the 18th birthday', '2009-01-11', makeBody()],
  ['glucose at age 5', '2021-06-01', makeGlucose()],
  ['pressure without a birth date', null, makePressure()],
])('shows the status of %s', (_title, birthDate, reading) => {
  expect(getDisplayedStatus(reading, { birthDate })).toBe(reading.status);
});
