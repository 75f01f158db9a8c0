import { createI18n } from '@/locales/createI18n';
import { describeFileError } from '@/reports/csv/importText';
import { readTable } from '@/reports/csv/readTable';

import { makePickedFile } from '../../support/csvFiles';

const { t } = createI18n('en');
const VALID_TEXT = 'Date,Sys,Dia\n2026-03-02 07:15,120,80';

it.each([
  ['an empty file', '', 'noRows'],
  ['a header without rows', 'Date,Sys,Dia\n,,\n', 'noRows'],
  ['prose', 'Dear doctor\nHere are my readings', 'notATable'],
  ['UTF-16', Buffer.from(`\ufeff${VALID_TEXT}`, 'utf16le'), 'notUtf8'],
  ['GBK', Buffer.from('c8d5c6da2cb8dfd1b90a', 'hex'), 'notUtf8'],
])('refuses %s', async (_, content, failure) => {
  await expect(readTable(makePickedFile(content))).rejects.toMatchObject({ failure });
});

it('names the row of a quote that is never closed', async () => {
  const file = makePickedFile(
    'Date,Sys,Dia,Note\n2026-03-02,120,80,\n2026-03-03,120,80,"tired\n2026-03-04,120,80,',
  );
  const error = await readTable(file).catch((reason) => reason);
  expect(describeFileError(error, t).message).toContain('Row 3 has a quotation mark');
});

it('refuses a file over 20 MB without reading it', async () => {
  const file = { ...makePickedFile(VALID_TEXT), byteCount: 20 * 1024 * 1024 + 1 };
  await expect(readTable(file)).rejects.toMatchObject({ failure: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it.each([VALID_TEXT, ''])('releases the picked copy of %j', async (text) => {
  const file = makePickedFile(text);
  await Promise.allSettled([readTable(file)]);
  expect(file.release).toHaveBeenCalledTimes(1);
});

it('numbers rows as a spreadsheet does', async () => {
  expect((await readTable(makePickedFile(`My log\n\n${VALID_TEXT}`))).firstRowNumber).toBe(4);
});

it('keeps the first row of a table without a header', async () => {
  const { rows } = await readTable(makePickedFile('2026-03-02,120,80\n2026-03-03,121,81'));
  expect(rows).toHaveLength(2);
});

it('finds a header whose names are unknown', async () => {
  const { columns } = await readTable(makePickedFile('Tagebuch\nDatum;Oben;Unten\n14.03.2026;120;80'));
  expect(columns.map(({ title }) => title)).toEqual(['Datum', 'Oben', 'Unten']);
});
