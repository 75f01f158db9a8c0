import fc from 'fast-check';

import { parseRecognitionLines } from '@/domain/recognitionLines';

function makeValues(systolic: number | null, diastolic: number | null, pulse: number | null) {
  return { kind: 'bp', systolic, diastolic, pulse };
}

describe('pressure with labels', () => {
  it.each([
    [['SYS 128', 'DIA 84', 'PUL 72']],
    [['sys:128', 'Dia. 84 mmHg', 'pulse 72 /min']],
    [['Systolic 128', 'Diastolic 84', 'Heart rate 72']],
    [['PUL 72', 'DIA 84', 'SYS 128']],
    [['SYS128 DIA84 PR72']],
    [['SYS/DIA 128/84', '72 bpm']],
    [['SYS', 'mmHg', '128', 'DIA', 'mmHg', '84', 'PULSE', '/min', '72']],
    [['128', 'SYS', '84', 'DIA', '72', 'PUL']],
    [['高压 128', '低压 84', '脉搏 72']],
    [['收縮壓：１２８', '舒張壓：８４', '心率：７２']],
    [['M 45', '07:42', 'SYS 128', 'DIA 84', 'PUL 72']],
    [['128/84 mmHg', 'PUL 72']],
  ])('reads %j as 128/84, pulse 72', (lines) => {
    expect(parseRecognitionLines(lines)).toEqual(makeValues(128, 84, 72));
  });

  it('leaves out a pulse that has no line', () => {
    expect(parseRecognitionLines(['SYS 128', 'DIA 84'])).toEqual(makeValues(128, 84, null));
  });

  it.each([
    [['SYS 128', 'DIA 84', 'PUL 720'], makeValues(128, 84, null)],
    [['SYS 328', 'DIA 84', 'PUL 72'], makeValues(null, 84, 72)],
  ])('drops the out-of-range number of %j', (lines, expectedValues) => {
    expect(parseRecognitionLines(lines)).toEqual(expectedValues);
  });
});

describe('pressure without labels', () => {
  it('keeps the line order when the pulse exceeds the diastolic', () => {
    expect(parseRecognitionLines(['118', '70', '85'])).toEqual(makeValues(118, 70, 85));
  });

  it('sorts the numbers when their line order is not a valid reading', () => {
    expect(parseRecognitionLines(['72', '128', '84'])).toEqual(makeValues(128, 84, 72));
  });

  it('takes the three largest plausible numbers', () => {
    expect(parseRecognitionLines(['45', '128', '999', '84', '2', '72'])).toEqual(makeValues(128, 84, 72));
  });

  it('does not take 95/60/72 for a date', () => {
    expect(parseRecognitionLines(['95/60/72'])).toEqual(makeValues(95, 60, 72));
  });

  it.each(['07:42', '10:58:45 PM', '12/31', '31-12-99', '2027-01-31', '31.01.2027', '1月31日', 'Jan 31'])(
    'does not take %s for a pulse',
    (text) => {
      expect(parseRecognitionLines([text, '128', '84'])).toEqual(makeValues(128, 84, null));
    },
  );
});

describe('glucose', () => {
  it.each([
    [['6.1 mmol/L'], 110, 'mmol'],
    [['110 mg/dL'], 110, 'mgdl'],
    [['110', 'MG/DL', '07:42'], 110, 'mgdl'],
    [['5,6 mmol/l'], 101, 'mmol'],
    [['血糖 ６．１ 毫摩尔/升'], 110, 'mmol'],
    [['GLU 110'], 110, 'mgdl'],
  ])('reads %j as %d mg/dL, shown in %s', (lines, glucoseMgdl, unit) => {
    expect(parseRecognitionLines(lines)).toEqual({ kind: 'glucose', glucoseMgdl, unit });
  });

  it.each([
    ['25.0 mg/dL', 25, 'mgdl'],
    ['25 mmol/L', 450, 'mmol'],
  ])('follows the printed unit of %s', (line, glucoseMgdl, unit) => {
    expect(parseRecognitionLines([line])).toEqual({ kind: 'glucose', glucoseMgdl, unit });
  });

  it.each([
    ['6.1', 110],
    ['6.0', 108],
  ])('reads %s without a unit as mmol/L', (line, glucoseMgdl) => {
    expect(parseRecognitionLines([line])).toEqual({ kind: 'glucose', glucoseMgdl, unit: 'mmol' });
  });
});

it.each([
  ['no lines', []],
  ['only a clock and a date', ['07:42', '01/11']],
  ['a lone whole number', ['110']],
  ['a lone pulse', ['PUL 72']],
  ['a systolic below the diastolic', ['SYS 80', 'DIA 90']],
  ['a pressure in kPa', ['SYS 17.1', 'DIA 11.2', 'kPa']],
  ['a glucose out of range', ['6.1 mg/dL']],
  ['a decimal from 35', ['36.5']],
  ['a temperature', ['22.5°C']],
  ['two glucose values', ['6.1 mmol/L', '7.4 mmol/L']],
])('finds nothing in %s', (_description, lines) => {
  expect(parseRecognitionLines(lines)).toBeNull();
});

it('reads every valid pressure in the format of the server', () => {
  const values = fc
    .tuple(
      fc.integer({ min: 60, max: 260 }),
      fc.integer({ min: 30, max: 160 }),
      fc.integer({ min: 30, max: 220 }),
    )
    .filter(([systolic, diastolic]) => systolic > diastolic);
  fc.assert(
    fc.property(values, ([systolic, diastolic, pulse]) => {
      const lines = [`SYS ${systolic}`, `DIA ${diastolic}`, `PUL ${pulse}`];
      expect(parseRecognitionLines(lines)).toEqual(makeValues(systolic, diastolic, pulse));
    }),
    { seed: 1 },
  );
});
