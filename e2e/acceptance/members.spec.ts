import { expect, type Page, test } from '@playwright/test';

import {
  confirmPicker,
  createFirstMember,
  getButton,
  getField,
  getVisibleText,
  startApp,
} from '../support/app';

async function addPressure(page: Page, isoDate: string) {
  await getButton(page, 'Add blood pressure').click();
  await getField(page, 'Systolic').fill('118');
  await getField(page, 'Diastolic').fill('76');
  await getButton(page, /^Date: /).click();
  await confirmPicker(page, isoDate);
  await getButton(page, 'Save reading').click();
}

test('check 1: a new member named Ana has no records and no streak', async ({ page }) => {
  await startApp(page);
  await createFirstMember(page, 'Ana');
  await expect(page.getByRole('radio', { name: 'Ana' })).toBeChecked();
  await expect(getVisibleText(page, '0 readings today')).toBeVisible();
  await expect(getVisibleText(page, '0-day streak')).toBeVisible();
});

test('check 2: the switcher hides Add with ten members', async ({ page }) => {
  await startApp(page);
  await createFirstMember(page, 'Member 1');
  const sheet = page.getByRole('dialog');
  for (let number = 2; number <= 10; number++) {
    await page.getByTestId('member-chip').click();
    await sheet.getByRole('button', { name: 'Add member' }).click();
    await getField(page, 'Name').fill(`Member ${number}`);
    await getButton(page, 'Save member').click();
  }
  await page.getByTestId('member-chip').click();
  await expect(sheet.getByRole('radio')).toHaveCount(10);
  await expect(sheet.getByRole('button', { name: 'Add member' })).toHaveCount(0);
});

test('check 10: readings on the last three days give a streak of 3', async ({ page }) => {
  await startApp(page, { time: '2027-01-11T09:00:00Z' });
  await createFirstMember(page, 'Ana');
  for (const isoDate of ['2027-01-09', '2027-01-10', '2027-01-11']) await addPressure(page, isoDate);
  await expect(getVisibleText(page, '3-day streak')).toBeVisible();
});

test('the selected member survives a restart', async ({ page }) => {
  await startApp(page, { demo: 'family' });
  await page.getByRole('radio', { name: 'Mum' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Mum' })).toBeChecked();
});
