import { LIPID_FIELDS } from '@/domain/measurement';
import { parseTypedNumber } from '@/domain/numbers';
import { classifyGlucose, classifyLipidValue, LIPID_LIMITS_MGDL } from '@/domain/status';
import {
  formatGlucose,
  formatLipid,
  formatLipidLimit,
  getDefaultUnit,
  toStoredGlucose,
  toStoredLipid,
} from '@/domain/units';

function listDecimals(firstStep: number, lastStep: number, decimalCount: number) {
  return Array.from({ length: lastStep - firstStep + 1 }, (_, index) =>
    ((firstStep + index) / 10 ** decimalCount).toFixed(decimalCount),
  );
}

describe('glucose', () => {
  it.each([
    [6.1, 110],
    [5.5, 99],
    [11.1, 200],
  ])('stores %d mmol/L as %i mg/dL', (mmol, expected) => {
    expect(toStoredGlucose(mmol, 'mmol', 'fasting')).toBe(expected);
  });

  it('classifies the rounded value, so that 11.1 mmol/L after a meal is high', () => {
    expect(classifyGlucose(toStoredGlucose(11.1, 'mmol', 'postMeal2h'), 'postMeal2h')).toBe('high');
  });

  it('displays every value from 1.1 to 33.3 mmol/L as typed', () => {
    const typed = listDecimals(11, 333, 1);
    const displayed = typed.map((text) =>
      formatGlucose(toStoredGlucose(Number(text), 'mmol', 'random'), 'mmol', 'random'),
    );
    expect(displayed).toEqual(typed);
  });

  it('never converts HbA1c', () => {
    expect(formatGlucose(toStoredGlucose(6.45, 'mmol', 'hba1c'), 'mmol', 'hba1c')).toBe('6.45');
  });
});

describe('lipids', () => {
  it.each([
    ['tcMgdl', 38.67],
    ['tgMgdl', 88.57],
  ] as const)('stores 1 mmol/L of %s as %d mg/dL', (field, expected) => {
    expect(toStoredLipid(1, 'mmol', field)).toBe(expected);
  });

  it.each(LIPID_FIELDS)('displays every two-decimal mmol/L value of %s as typed', (field) => {
    const typed = listDecimals(13, 1129, 2);
    expect(
      typed.map((text) => formatLipid(toStoredLipid(Number(text), 'mmol', field), 'mmol', field)),
    ).toEqual(typed);
  });

  describe.each([
    ['tcMgdl', '5.18'],
    ['hdlMgdl', '1.04'],
    ['ldlMgdl', '2.59'],
    ['tgMgdl', '1.70'],
  ] as const)('the reference of %s', (field, limit) => {
    it(`is ${limit} mmol/L`, () => {
      expect(formatLipidLimit(LIPID_LIMITS_MGDL[field], 'mmol', field)).toBe(limit);
    });

    it('is where the flag changes', () => {
      const classify = (mmol: number) => classifyLipidValue(toStoredLipid(mmol, 'mmol', field), field);
      expect(classify(Number(limit))).not.toBe(classify(Number(limit) - 0.01));
    });
  });
});

describe('default unit', () => {
  it.each(['CN', 'HK', 'GB', 'IE', 'CA', 'AU', 'NZ'])('is mmol/L in %s', (regionCode) => {
    expect(getDefaultUnit(regionCode)).toBe('mmol');
  });

  it.each(['US', 'TW', null])('is mg/dL in %s', (regionCode) => {
    expect(getDefaultUnit(regionCode)).toBe('mgdl');
  });
});

describe('typed numbers', () => {
  it.each([
    ['93,5', 93.5],
    ['５．６', 5.6],
    ['5。6', 5.6],
    [' 120 ', 120],
    ['', null],
    ['5,6,1', NaN],
    ['1e2', NaN],
    ['-5', NaN],
  ])('parses %j as %s', (text, expected) => {
    expect(parseTypedNumber(text)).toBe(expected);
  });
});
