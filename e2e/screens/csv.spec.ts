import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { createFirstMember, getButton, getField, getVisibleText, openTab } from '../support/app';
import { chooseCsvFile } from '../support/csv';
import { defineTour } from '../support/screens';

const SAMPLE = readFileSync(join(__dirname, '../../__tests__/fixtures/imports/mysugr.csv'));
const AMBIGUOUS_FILE = 'Date,BP,Weight\n03/02/2026 07:05,131/84,165\n04/02/2026,128/280,164';
const IMPORT_ROUTE = { demo: 'family', path: '/import-csv' } as const;
const EXPORT_ROUTE = { demo: 'family', path: '/export-csv' } as const;

defineTour('CSV', { demo: 'family', path: '/settings', isMain: true }, async ({ page, t, capture }) => {
  await getButton(page, t('settings.exportCsv')).click();
  await expect(getButton(page, t('csv.export.share'))).toBeVisible();
  await capture('csv-export');
  await getButton(page, t('common.back')).click();

  await getButton(page, t('settings.importCsv')).click();
  await capture('csv-import-start');
  await chooseCsvFile(page, t('csv.import.choose'), AMBIGUOUS_FILE);
  await expect(getButton(page, t('csv.units.lb'))).toBeVisible();
  await capture('csv-import-questions');
  await chooseCsvFile(page, t('csv.import.chooseAnother'), SAMPLE, 'Glucose diary March.csv');
  await expect(getButton(page, t('csv.import.confirm', { count: 6 }))).toBeVisible();
  await capture('csv-import-preview');
  await getButton(page, t('csv.import.confirm', { count: 6 })).click();
  await expect(getButton(page, t('csv.import.openHistory'))).toBeVisible();
  await capture('csv-import-done');
});

defineTour('CSV import corrections', IMPORT_ROUTE, async ({ page, capture }) => {
  await chooseCsvFile(page, 'Choose a file', Buffer.from('c8d5c6da', 'hex'));
  await capture('csv-import-not-utf8');
  await chooseCsvFile(
    page,
    'Choose another file',
    'Name,Datum,Sys,Dia,Sys\nPapa,2026-03-25,131,84,120\nAna,2026-03-25,118,76,120',
  );
  await capture('csv-import-missing-column');
  await getButton(page, /^Datum/).click();
  await capture('csv-import-column-sheet');
  await page.getByRole('radio', { name: 'Date', exact: true }).click();
  await capture('csv-import-unknown-name');
  await getButton(page, /^Papa/).click();
  await capture('csv-import-name-sheet');
  await page.getByRole('radio', { name: 'Dad' }).click();
  await getButton(page, 'Back').click();
  await capture('csv-import-discard');
});

defineTour('CSV in a new log', {}, async ({ page, t, capture }) => {
  const weightFile = 'Date,Weight (kg)\n2026-03-25 07:05,65';
  await createFirstMember(page, 'Ana');
  await openTab(page, 'Settings');
  await getButton(page, t('settings.exportCsv')).click();
  await capture('csv-export-empty');
  await getButton(page, 'Back').click();

  await getButton(page, t('settings.importCsv')).click();
  await chooseCsvFile(page, 'Choose a file', weightFile);
  await getButton(page, 'Use this height').click();
  await capture('csv-import-height');
  await getField(page, 'Height (cm)').fill('170');
  await getButton(page, 'Use this height').click();
  await getButton(page, 'Import 1 reading').click();
  await expect(getVisibleText(page, '1 reading imported')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, t('settings.importCsv')).click();
  await chooseCsvFile(page, 'Choose a file', weightFile);
  await capture('csv-import-duplicates');
});

defineTour('CSV import of a large file', IMPORT_ROUTE, async ({ page, capture }) => {
  const rows = Array.from({ length: 100_000 }, (_, index) => `${1_600_000_000 + index * 900},128/81/70`);
  await chooseCsvFile(page, 'Choose a file', ['Date,BP', ...rows].join('\n'));
  await expect(getButton(page, 'Import 100,000 readings')).toBeVisible({ timeout: 60_000 });
  await capture('csv-import-large');
  await getButton(page, 'Import 100,000 readings').click();
  await expect(getVisibleText(page, /^[1-9]\d?%$/)).toBeVisible({ timeout: 60_000 });
  await capture('csv-import-saving');
});

for (const [fault, state] of [
  ['slow-reads', 'loading'],
  ['failing-reads', 'error'],
] as const) {
  defineTour(`CSV export ${state}`, { ...EXPORT_ROUTE, fault }, ({ capture }) =>
    capture(`csv-export-${state}`),
  );

  defineTour(`CSV import ${state}`, { ...IMPORT_ROUTE, fault }, async ({ page, capture }) => {
    await chooseCsvFile(page, 'Choose a file', SAMPLE);
    await capture(`csv-import-${state}`);
  });
}
