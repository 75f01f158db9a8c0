import { createI18n } from '@/locales/createI18n';
import { describeProblem } from '@/reports/csv/importText';

import { listImportedReadings, previewText } from '../../support/csvFiles';

const { t } = createI18n('en');

function buildFile(header: string, ...rows: string[]) {
  return [`Date;${header}`, ...rows.map((row) => `2026-03-25 07:05;${row}`)].join('\n');
}

it.each([
  ['Blood pressure', '128/81/72', { systolic: 128, diastolic: 81, pulse: 72 }],
  ['血壓（mmHg）', '１２８／８１', { systolic: 128, diastolic: 81 }],
  ['Sys;Dia;Arm;Position', '1.28E+02;81.0;L;Seated', { systolic: 128, arm: 'left', posture: 'sitting' }],
  ['Glucose (mg/dL)', '6,1 mmol/L', { glucoseMgdl: 110 }],
  ['Glucose', '6.1', { glucoseMgdl: 110 }],
  ['Glucose', '110', { glucoseMgdl: 110 }],
  ['Glucose (mmol/L);Type', '6.5;HbA1c', { glucoseMgdl: 6.5, glucoseType: 'hba1c' }],
  ['Weight (lbs)', '165', { weightKg: 74.84 }],
  ['体重(斤)', '130', { weightKg: 65 }],
  ['LDL (mmol/L)', '2', { ldlMgdl: 77.34 }],
])('reads %s: %s', async (header, row, expectedValues) => {
  expect(await listImportedReadings(buildFile(header, row))).toMatchObject([expectedValues]);
});

it.each([
  ['After meal', 'postMeal2h'],
  ['1 hour after lunch', 'postMeal1h'],
  ['早餐后', 'postMeal2h'],
  ['Before breakfast', 'preMeal'],
  ['Before', 'preMeal'],
  ['PC', 'postMeal2h'],
  ['Non-fasting', 'random'],
  ['Lunch', 'random'],
  ['', 'random'],
])('reads the glucose type %j as %s', async (tag, glucoseType) => {
  expect(await listImportedReadings(buildFile('Glucose;Tags', `110;${tag}`))).toMatchObject([
    { glucoseType },
  ]);
});

it('reads one glucose column for each type', async () => {
  expect(await listImportedReadings(buildFile('空腹血糖;餐后2小时血糖(mmol/L)', '5.5;7.8'))).toMatchObject([
    { glucoseMgdl: 99, glucoseType: 'fasting' },
    { glucoseMgdl: 141, glucoseType: 'postMeal2h' },
  ]);
});

it('prefers the height in the row to the member’s', async () => {
  const { readings } = await previewText(buildFile('Weight (kg);Height', '65;1.8'));
  expect(readings).toMatchObject([{ heightCm: 180, bmi: 20.1 }]);
});

describe('units', () => {
  it.each([
    ['Glucose', ['25']],
    ['Glucose', ['5.5', '110']],
    ['Weight', ['165']],
    ['Cholesterol', ['5.2']],
  ])('asks for the unit of %s %j', async (header, rows) => {
    const { format } = await previewText(buildFile(header, ...rows));
    expect(format).toMatchObject({ isResolved: false, unitQuestions: [{ unit: null }] });
  });

  it('applies the answer', async () => {
    const answers = { unitByColumnIndex: new Map([[1, 'mmol' as const]]) };
    expect(await listImportedReadings(buildFile('Glucose', '25'), { answers })).toMatchObject([
      { glucoseMgdl: 450 },
    ]);
  });

  it.each(['Glucose (g/L)', 'Weight (stone)', 'HbA1c (mmol/mol)', 'Before'])(
    'does not read %s',
    async (header) => {
      expect((await previewText(buildFile(header, '12'))).format.missingColumn).toBe('value');
    },
  );
});

describe('skipped rows', () => {
  it.each([
    ['Sys;Dia', '300;80', 'Systolic is outside 60–260 mmHg'],
    ['Sys;Dia', '120;', 'Diastolic is missing'],
    ['Sys;Dia', '80;90', 'Systolic is not higher than diastolic'],
    ['Sys;Dia', '120.5;80', 'Systolic is not a whole number'],
    ['Sys;Dia', 'about 120;80', 'Systolic is not a number in a known unit'],
    ['Glucose (mmol/L)', '5,6,1', 'Glucose is not a number in a known unit'],
    ['Glucose (mmol/L)', '110', 'Glucose is outside 20–600 mg/dL'],
    ['Weight (kg)', '11 st', 'Weight is not a number in a known unit'],
    ['HbA1c', '48', 'HbA1c is outside 3–20 %'],
    ['BP;Note', `120/80;${'x'.repeat(501)}`, 'The note is longer than 500 characters'],
  ])('gives the reason for %s (case %#)', async (header, row, expectedReason) => {
    const { skippedRows } = await previewText(buildFile(header, row));
    expect(skippedRows.map((skippedRow) => describeProblem(skippedRow, t))).toEqual([expectedReason]);
  });

  it('skips a row whose unquoted decimal comma makes an extra cell', async () => {
    const { skippedRows } = await previewText('Date,Glucose (mmol/L)\n2026-03-25,5,6');
    expect(skippedRows).toMatchObject([{ reason: 'extraCells' }]);
  });

  it('keeps the valid metric of a row with an invalid one', async () => {
    const preview = await previewText(buildFile('BP;Glucose (mg/dL)', '120/80;900'));
    expect(preview).toMatchObject({ readings: [{ kind: 'bp' }], skippedRows: [{ field: 'glucose' }] });
  });
});

it('reports the columns that repeat a field', async () => {
  const { format } = await previewText(buildFile('Sys;Dia;Sys;Dia', '120;80;130;85'));
  expect(format.repeatedColumns.map(({ index }) => index)).toEqual([3, 4]);
});
