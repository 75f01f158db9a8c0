import { calculateBmi } from '@/domain/bmi';
import { GLUCOSE_TYPES } from '@/domain/measurement';
import {
  classifyBloodPressure,
  classifyBmi,
  classifyGlucose,
  classifyLipidValue,
  getStatusTone,
} from '@/domain/status';
import { buildStatusScale } from '@/domain/statusScale';

import { makeGlucose, makeLipids, makePressure } from '../support/builders';

describe('blood pressure', () => {
  it.each([
    [80, 50, 'low'],
    [89, 70, 'low'],
    [110, 59, 'low'],
    [90, 60, 'ideal'],
    [118, 76, 'ideal'],
    [120, 79, 'normal'],
    [119, 80, 'normal'],
    [125, 55, 'normal'],
    [130, 70, 'highNormal'],
    [135, 82, 'highNormal'],
    [118, 85, 'highNormal'],
    [140, 80, 'high'],
    [120, 90, 'high'],
    [150, 55, 'high'],
  ])('classifies %i/%i as %s', (systolic, diastolic, expected) => {
    expect(classifyBloodPressure({ systolic, diastolic })).toBe(expected);
  });
});

describe('glucose', () => {
  it.each([
    ['fasting', 70, 'normal'],
    ['fasting', 99, 'normal'],
    ['preMeal', 100, 'elevated'],
    ['bedtime', 125, 'elevated'],
    ['night', 126, 'high'],
    ['postMeal2h', 50, 'low'],
    ['postMeal1h', 139, 'normal'],
    ['postMeal2h', 140, 'elevated'],
    ['random', 199, 'elevated'],
    ['random', 200, 'high'],
    ['hba1c', 5.6, 'normal'],
    ['hba1c', 5.7, 'elevated'],
    ['hba1c', 6.45, 'elevated'],
    ['hba1c', 6.5, 'high'],
  ] as const)('classifies %s %d as %s', (type, value, expected) => {
    expect(classifyGlucose(value, type)).toBe(expected);
  });

  it.each(GLUCOSE_TYPES.filter((type) => type !== 'hba1c'))('classifies %s 69 as low', (type) => {
    expect(classifyGlucose(69, type)).toBe('low');
  });
});

describe('lipids', () => {
  it.each([
    ['tcMgdl', 199.9, 'normal'],
    ['tcMgdl', 200, 'high'],
    ['hdlMgdl', 39.9, 'low'],
    ['hdlMgdl', 40, 'normal'],
    ['ldlMgdl', 99, 'normal'],
    ['ldlMgdl', 100, 'high'],
    ['tgMgdl', 149, 'normal'],
    ['tgMgdl', 150, 'high'],
  ] as const)('flags %s %d as %s', (field, mgdl, expected) => {
    expect(classifyLipidValue(mgdl, field)).toBe(expected);
  });

  it('gives a record with HDL 35 alone the status low', () => {
    expect(makeLipids({ hdlMgdl: 35 }).status).toBe('low');
  });

  it('ranks a high LDL above a low HDL', () => {
    expect(makeLipids({ hdlMgdl: 35, ldlMgdl: 120 }).status).toBe('high');
  });

  it('colours a low HDL amber', () => {
    expect(getStatusTone('lipid', 'low')).toBe('caution');
  });
});

describe('BMI', () => {
  it.each([
    [170, 65, 22.5],
    [170, 72.1, 24.9],
    [170, 72.2, 25],
    [110, 18, 14.9],
    [200, 99.8, 25],
  ])('calculates %d cm and %d kg as %d', (heightCm, weightKg, expected) => {
    expect(calculateBmi({ heightCm, weightKg })).toBe(expected);
  });

  it.each([
    [18.4, 'underweight'],
    [18.5, 'normal'],
    [24.9, 'normal'],
    [25, 'overweight'],
    [29.9, 'overweight'],
    [30, 'obese'],
  ])('classifies %d as %s', (bmi, expected) => {
    expect(classifyBmi(bmi)).toBe(expected);
  });
});

describe('status scale', () => {
  it.each([
    makePressure({ systolic: 60, diastolic: 30 }),
    makePressure({ systolic: 120, diastolic: 60 }),
    makePressure({ systolic: 100, diastolic: 89 }),
    makePressure({ systolic: 260, diastolic: 160 }),
    makeGlucose({ glucoseMgdl: 100 }),
    makeGlucose({ glucoseMgdl: 5.2, glucoseType: 'hba1c' }),
  ])('puts the marker of a $status $kind reading in the segment of that status', (reading) => {
    const { statuses, position } = buildStatusScale(reading);
    expect(statuses[Math.floor(position * statuses.length)]).toBe(reading.status);
  });
});
