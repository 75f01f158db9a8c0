import { expect, type Page, test } from '@playwright/test';

import { createFirstMember, getButton, getField, getVisibleText, openTab, startApp } from '../support/app';
import { chooseFile, getPassphraseField, receiveSharedFile } from '../support/backup';

const TIME = '2027-01-11T07:48:00Z';
const PASSPHRASE = '一家平安 green tea';

function getMemberPhoto(page: Page) {
  return page.locator('img[src^="data:image/jpeg"]').first();
}

async function addMemberWithPhoto(page: Page, name: string) {
  await getButton(page, 'Add member').click();
  await getField(page, 'Name').fill(name);
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (await chooser).setFiles('assets/icon.png');
  await expect(getMemberPhoto(page)).toBeAttached();
  await getButton(page, 'Save member').click();
  await expect(page.getByRole('radio', { name })).toBeChecked();
}

async function addPressure(page: Page, digits: string) {
  await getButton(page, 'Add blood pressure').click();
  await expect(getField(page, 'Systolic')).toBeFocused();
  await page.keyboard.type(digits);
  await getButton(page, 'Save reading').click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
}

async function addTakenMedication(page: Page) {
  await openTab(page, 'Reminders');
  await getButton(page, /^Medication/).click();
  await getButton(page, 'Save reminder').click();
  await getButton(page, /^Mark taken/).click();
  await expect(getVisibleText(page, '1 of 1 taken')).toBeVisible();
}

async function exportBackup(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Back up Never/).click();
  await getPassphraseField(page).fill(PASSPHRASE);
  await getPassphraseField(page, 'Passphrase again').fill(PASSPHRASE);
  const file = await receiveSharedFile(page, 'Create backup');
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Back up Today/)).toBeVisible();
  return file;
}

test('check 11: a backup returns every record after a reinstall, and a wrong passphrase shows an error', async ({
  page: oldPage,
  browser,
}) => {
  await startApp(oldPage, {
    time: TIME,
    settings: { glucoseUnit: 'mmol', lipidUnit: 'mmol', theme: 'dark' },
  });
  await createFirstMember(oldPage, 'Ana');
  await addPressure(oldPage, '1187670');
  await addMemberWithPhoto(oldPage, '王奶奶');
  await addPressure(oldPage, '13582');
  const photoUrl = await getMemberPhoto(oldPage).getAttribute('src');
  await addTakenMedication(oldPage);
  const file = await exportBackup(oldPage);
  await oldPage.close();

  // A new context has no database, key or settings.
  const page = await (await browser.newContext()).newPage();
  await startApp(page, { time: TIME });
  await getButton(page, 'Restore a backup').click();
  await chooseFile(page, 'Choose backup file', file);
  await getPassphraseField(page).fill('another passphrase');
  await getButton(page, 'Open backup').click();
  await expect(getVisibleText(page, /^The passphrase is wrong/)).toBeVisible();

  await getPassphraseField(page).fill(PASSPHRASE);
  await getButton(page, 'Open backup').click();
  await getButton(page, 'Restore this backup').click();
  await expect(getVisibleText(page, 'Your records are back')).toBeVisible();
  for (const name of ['Members: 2', 'Readings: 2', 'Reminders: 1', 'Doses taken: 1']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await getButton(page, 'Done').click();

  await expect(page.getByRole('radio', { name: '王奶奶' })).toBeChecked();
  await expect(getMemberPhoto(page)).toHaveAttribute('src', photoUrl!);
  await openTab(page, 'History');
  await expect(getButton(page, /135\/82.*High-normal/)).toBeVisible();
  await openTab(page, 'Home');
  await page.getByRole('radio', { name: 'Ana' }).click();
  await openTab(page, 'History');
  await expect(getButton(page, /118\/76.*Ideal/)).toBeVisible();
  await openTab(page, 'Settings');
  await expect(getButton(page, /^Units mmol/)).toBeVisible();
  await expect(getButton(page, /^Appearance Dark/)).toBeVisible();
  await openTab(page, 'Reminders');
  await expect(getVisibleText(page, '1 of 1 taken')).toBeVisible();

  await page.clock.fastForward('25:00:00');
  await expect(page.getByRole('status', { name: 'Notification' })).toContainText('Take medication');
});
