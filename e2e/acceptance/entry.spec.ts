import { expect, type Page, test } from '@playwright/test';

import { createFirstMember, getButton, getField, getVisibleText, openTab, startApp } from '../support/app';

test.beforeEach(async ({ page }) => {
  await startApp(page);
  await createFirstMember(page, 'Ana');
});

async function saveReading(page: Page) {
  await getButton(page, 'Save reading').click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
}

async function typePressure(page: Page, digits: string) {
  await getButton(page, 'Add blood pressure').click();
  await expect(getField(page, 'Systolic')).toBeFocused();
  await page.keyboard.type(digits);
}

test('check 3: 118/76/70 saves as ideal, and 135/82 as high-normal', async ({ page }) => {
  await typePressure(page, '1187670');
  await saveReading(page);
  await typePressure(page, '13582');
  await saveReading(page);

  await openTab(page, 'History');
  await expect(getButton(page, /118\/76.*Ideal/)).toBeVisible();
  await expect(getButton(page, /135\/82.*High-normal/)).toBeVisible();
});

test('check 4: 80/90 shows an error and saves nothing', async ({ page }) => {
  await typePressure(page, '8090');
  await getButton(page, 'Save reading').click();
  await expect(getVisibleText(page, 'Systolic must be higher than diastolic')).toBeVisible();
  await expect(getField(page, 'Systolic')).toBeFocused();

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await openTab(page, 'History');
  await expect(getVisibleText(page, 'No readings yet')).toBeVisible();
});

test('check 5: fasting 6.1 mmol/L is stored as 110 mg/dL, elevated', async ({ page }) => {
  await getButton(page, 'Add glucose').click();
  await getButton(page, 'mmol/L').click();
  await getField(page, 'Blood glucose').fill('6.1');
  await getButton(page, 'Fasting').click();
  await saveReading(page);

  await openTab(page, 'History');
  await expect(getButton(page, /110 mg\/dL.*Elevated/)).toBeVisible();
});

test('check 6: 170 cm and 65 kg show a BMI of 22.5, normal', async ({ page }) => {
  await getButton(page, 'Add weight').click();
  await getField(page, 'Height').fill('170');
  await getField(page, 'Weight').fill('65');
  await expect(getVisibleText(page, '22.5')).toBeVisible();
  await expect(getVisibleText(page, 'Normal')).toBeVisible();
});

test('backspace in an empty field returns to the previous one', async ({ page }) => {
  await typePressure(page, '128');
  await expect(getField(page, 'Diastolic')).toBeFocused();
  await page.keyboard.press('Backspace');
  await expect(getField(page, 'Systolic')).toBeFocused();
  await expect(getField(page, 'Systolic')).toHaveValue('128');
});
