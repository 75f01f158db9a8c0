import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { createFirstMember, getButton, getVisibleText, openTab, startApp } from '../support/app';
import { chooseCsvFile } from '../support/csv';

async function downloadExport(page: Page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share the file').click();
  return readFile(await (await download).path(), 'utf8');
}

test('CSV: an export imports into a new log, which then exports the same file', async ({ page, browser }) => {
  await startApp(page, { demo: 'family', path: '/export-csv' });
  await page.getByRole('radio', { name: /^Ana/ }).click();
  const exportedText = await downloadExport(page);
  const readingCount = exportedText.trim().split('\r\n').length - 1;

  const newPage = await (await browser.newContext()).newPage();
  await startApp(newPage);
  await createFirstMember(newPage, 'Ana');
  await openTab(newPage, 'Settings');
  await getButton(newPage, /^Import/).click();
  await chooseCsvFile(newPage, 'Choose a file', exportedText);
  await getButton(newPage, `Import ${readingCount} readings`).click();
  await expect(getVisibleText(newPage, `${readingCount} readings imported`)).toBeVisible();
  await getButton(newPage, 'Open History').click();
  await openTab(newPage, 'Settings');
  await getButton(newPage, 'Export CSV').click();

  expect(await downloadExport(newPage)).toBe(exportedText);
  await newPage.context().close();
});
