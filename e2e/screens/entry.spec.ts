import { expect } from '@playwright/test';

import { confirmPicker, getButton, getField, openTab } from '../support/app';
import { defineTour } from '../support/screens';

defineTour(
  'Reading form',
  { demo: 'family', path: '/reading', isMain: true },
  async ({ page, t, capture }) => {
    const selectMetric = (name: string) => page.getByRole('radio', { name, exact: true }).click();
    await capture('entry-blank');
    await getField(page, t('readings.fields.systolic')).fill('1288472');
    await capture('entry-pressure');

    await selectMetric(t('readings.shortKinds.glucose'));
    await getButton(page, 'mmol/L').click();
    await getField(page, t('entry.glucoseValue')).fill('6.1');
    await getButton(page, t('readings.glucoseTypes.fasting')).click();
    await capture('entry-glucose');

    await selectMetric(t('readings.shortKinds.lipid'));
    await getButton(page, 'mmol/L').click();
    await getField(page, t('readings.fields.tcMgdl')).fill('5.42');
    await getField(page, t('readings.fields.hdlMgdl')).fill('1.31');
    await getField(page, t('readings.fields.tgMgdl')).fill('12.25');
    await capture('entry-lipids');

    await selectMetric(t('readings.shortKinds.body'));
    await getField(page, t('readings.fields.weightKg')).fill('65.25');
    await capture('entry-body');

    await selectMetric(t('readings.shortKinds.bp'));
    await getField(page, t('readings.fields.systolic')).fill('190125');
    await getButton(page, t('entry.save')).click();
    await capture('entry-urgent');
    await getButton(page, t('urgent.dismiss')).click();
    await expect(getButton(page, t('home.add.bp'))).toBeVisible();
    await capture('home-urgent');
  },
);

defineTour('Reading form problems', { demo: 'family', path: '/reading' }, async ({ page, capture }) => {
  await getField(page, 'Systolic').fill('8090300');
  await getButton(page, /^Time: /).click();
  await confirmPicker(page, '23:00');
  await getButton(page, 'Save reading').click();
  await capture('entry-errors');

  await page.getByRole('radio', { name: 'Glucose' }).click();
  await getButton(page, 'Save reading').click();
  await capture('entry-glucose-errors');
  await getField(page, 'Blood glucose').fill('6.1');
  await getButton(page, 'HbA1c').click();
  await capture('entry-hba1c');

  await page.getByRole('radio', { name: 'Body' }).click();
  await getButton(page, /Ana/).click();
  await page.getByRole('radio', { name: 'Leo' }).click();
  await getField(page, 'Weight').fill('21');
  await capture('entry-child');
  await getButton(page, 'Close').click();
  await capture('entry-discard');
});

defineTour('Editing a reading', { demo: 'family' }, async ({ page, capture }) => {
  await openTab(page, 'History');
  await getButton(page, /mmHg/).first().click();
  await capture('entry-edit');
  await getButton(page, 'Delete reading').click();
  await capture('entry-delete');
});

defineTour(
  'A deleted reading',
  { demo: 'family', path: '/reading?id=deleted' },
  async ({ page, capture }) => {
    await expect(page.getByRole('heading', { name: 'This reading is gone' })).toBeVisible();
    await capture('entry-not-found');
  },
);

defineTour('Reading form loading', { demo: 'family', path: '/reading', fault: 'slow-reads' }, ({ capture }) =>
  capture('entry-loading'),
);

defineTour(
  'Reading form error',
  { demo: 'family', path: '/reading', fault: 'failing-reads' },
  ({ capture }) => capture('entry-load-error'),
);
