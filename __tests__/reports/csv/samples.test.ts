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
