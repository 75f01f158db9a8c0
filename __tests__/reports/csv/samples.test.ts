import Papa from 'papaparse';

import { listImportedReadings, previewText, readImportFixture } from '../../support/csvFiles';

const SAMPLES = Object.entries<unknown[]>(JSON.parse(readImportFixture('expected.json')));

function parseRows(text: string) {
  return Papa.parse<string[]>(text, { skipEmptyLines: true }).data;
}

function rewriteRows(config: Papa.UnparseConfig) {
  return (text: string) => Papa.unparse(parseRows(text), config);
}

const VARIANTS: [string, (text: string) => string][] = [
  ['as it is', (text) => text],
  ['with commas', rewriteRows({ delimiter: ',' })],
  ['with semicolons', rewriteRows({ delimiter: ';' })],
  ['with tabs', rewriteRows({ delimiter: '\t' })],
  ['with every cell quoted', rewriteRows({ quotes: true })],
  ['with CR line ends', rewriteRows({ newline: '\r' })],
  ['with mixed line ends', (text) => rewriteRows({ newline: '\n' })(text).replace('\n', '\r\n')],
  ['in upper case', (text) => text.toUpperCase()],
  ['in lower case', (text) => text.toLowerCase()],
  ['with empty rows', (text) => text.replaceAll('\n', '\n\n  \n')],
  ['below title rows', (text) => `My log\nName,Ana,Date,2026-04-01\n\n${text.replace('\ufeff', '')}`],
  ['with its columns reversed', (text) => Papa.unparse(parseRows(text).map((cells) => cells.reverse()))],
];

describe.each(SAMPLES)('%s', (name, expectedReadings) => {
  it.each(VARIANTS)('gives its readings %s', async (_, transform) => {
    expect(await listImportedReadings(transform(readImportFixture(name)))).toEqual(expectedReadings);
  });
});

it('reports the row of a sample that has only a pulse', async () => {
  const { skippedRows } = await previewText(readImportFixture('withings.csv'));
  expect(skippedRows).toMatchObject([{ rowNumber: 3, reason: 'noReading' }]);
});

it.each(['en', 'zh-Hans', 'zh-Hant'])('reads an export of version 1.0 in %s', async (language) => {
  expect((await previewText(readImportFixture(`kinpulse-1.0-${language}.csv`))).readings).toMatchObject([
    { systolic: 128, diastolic: 81, pulse: 70, arm: 'left', posture: 'sitting', note: '=头晕\n"dizzy"' },
    { glucoseMgdl: 100, glucoseType: 'postMeal1h', exercised: true, medicated: true },
    { glucoseMgdl: 6.45, glucoseType: 'hba1c' },
    { tcMgdl: 193.35000000000002, hdlMgdl: 55, ldlMgdl: 77.34, tgMgdl: 88.57 },
    { weightKg: 65.5, heightCm: 171, takenAt: Date.parse('2026-03-02T04:15:13.456Z'), utcOffsetMinutes: 480 },
  ]);
});
