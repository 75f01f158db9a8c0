import { findUrgentCondition } from '@/domain/urgentNotice';

import { makeGlucose, makeMember, makePressure, NOW } from '../support/builders';

const adult = makeMember();
const child = makeMember({ birthDate: '2020-01-01' });
const DAY_MS = 24 * 60 * 60 * 1000;

it.each([
  [190, 125, 70, 'veryHighPressure'],
  [180, 100, 70, 'veryHighPressure'],
  [170, 120, 70, 'veryHighPressure'],
  [179, 119, 70, null],
  [70, 40, 70, 'veryLowPressure'],
  [80, 50, 70, null],
  [120, 80, 39, 'slowPulse'],
  [120, 80, 40, null],
  [120, 80, 130, null],
  [120, 80, 131, 'fastPulse'],
])('finds for %i/%i with pulse %i: %s', (systolic, diastolic, pulse, expected) => {
  expect(findUrgentCondition(makePressure({ systolic, diastolic, pulse }), adult, NOW)).toBe(expected);
});

it.each([
  [53, 'veryLowGlucose'],
  [54, 'lowGlucose'],
  [62, 'lowGlucose'],
  [70, null],
  [299, null],
  [300, 'veryHighGlucose'],
])('finds for glucose %i: %s', (glucoseMgdl, expected) => {
  expect(findUrgentCondition(makeGlucose({ glucoseMgdl }), adult, NOW)).toBe(expected);
});

it('finds nothing for HbA1c 6.5', () => {
  expect(findUrgentCondition(makeGlucose({ glucoseMgdl: 6.5, glucoseType: 'hba1c' }), adult, NOW)).toBeNull();
});

it('applies neither the pulse nor the low systolic limit to a child', () => {
  expect(
    findUrgentCondition(makePressure({ systolic: 78, diastolic: 45, pulse: 135 }), child, NOW),
  ).toBeNull();
});

it('applies the high pressure limit to a child', () => {
  expect(findUrgentCondition(makePressure({ systolic: 185 }), child, NOW)).toBe('veryHighPressure');
});

it('finds nothing once the reading is 24 hours old', () => {
  expect(findUrgentCondition(makePressure({ systolic: 190, takenAt: NOW - DAY_MS }), adult, NOW)).toBeNull();
});
