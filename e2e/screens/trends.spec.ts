import { expect } from '@playwright/test';

import { confirmPicker, getButton } from '../support/app';
import { defineTour, type Tour } from '../support/screens';

const TRENDS = { demo: 'family', path: '/trends' } as const;

async function chooseRadio({ page }: Tour, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

async function selectMember({ page }: Tour, name: string) {
  await page.getByTestId('member-chip').click();
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function tapChart({ page }: Tour) {
  // A chart that is still being replaced would lose the selection.
  await page.waitForTimeout(500);
  const chart = page.getByRole('img').filter({ has: page.locator('circle') });
  await chart.click();
}

defineTour('Trends', { ...TRENDS, isMain: true }, async (tour) => {
  const { page, t, capture } = tour;
  await expect(getButton(page, t('trends.export'))).toBeVisible();
  await capture('trends-pressure');
  await getButton(page, t('readings.shortKinds.glucose')).click();
  await capture('trends-glucose');
  await chooseRadio(tour, t('trends.presetRange', { dayCount: 90 }));
  await getButton(page, t('readings.shortKinds.lipid')).click();
  await tapChart(tour);
  await capture('trends-lipids');
  await getButton(page, t('readings.shortKinds.body')).click();
  await chooseRadio(tour, t('trends.customRange'));
  await capture('trends-body');

  await getButton(page, t('readings.shortKinds.bp')).click();
  await getButton(page, t('trends.export')).click();
  await capture('export-pdf');
  await chooseRadio(tour, t('reports.formats.image'));
  await capture('export-image');
  await chooseRadio(tour, t('reports.formats.text'));
  await capture('export-text');
});

defineTour('Trends states', TRENDS, async (tour) => {
  const { page, capture } = tour;
  await getButton(page, 'Lipids').click();
  await capture('trends-one-reading');
  await chooseRadio(tour, '7 days');
  await capture('trends-empty-range');
  await getButton(page, 'Show all readings').click();
  await getButton(page, 'Body').click();
  await getButton(page, 'Height').click();
  await capture('trends-identical-readings');

  await selectMember(tour, 'Dad');
  await getButton(page, 'Pressure').click();
  await chooseRadio(tour, '7 days');
  await tapChart(tour);
  await capture('trends-home-limit');

  await selectMember(tour, 'Mum');
  await getButton(page, 'Glucose').click();
  await chooseRadio(tour, '30 days');
  await capture('trends-glucose-types');
  await getButton(page, 'Export').click();
  await chooseRadio(tour, 'Image');
  await capture('export-glucose-image');
  await page.keyboard.press('Escape');
  await chooseRadio(tour, 'Custom');
  await getButton(page, /^From: /).click();
  await confirmPicker(page, '2025-06-01');
  await getButton(page, 'HbA1c').click();
  await capture('trends-hba1c');

  await selectMember(tour, 'Leo');
  await chooseRadio(tour, '90 days');
  await getButton(page, 'Body').click();
  await getButton(page, 'BMI').click();
  await capture('trends-child');
  await getButton(page, 'Pressure').click();
  await capture('trends-empty');
});

defineTour('Trends export failure', TRENDS, async ({ page, capture }) => {
  await getButton(page, 'Export').click();
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Injected fault: createObjectURL');
    };
  });
  await getButton(page, 'Share PDF').click();
  await expect(page.getByText('That could not be shared')).toBeVisible();
  await capture('export-failure');
});

defineTour('Trends loading', { ...TRENDS, fault: 'slow-reads' }, ({ capture }) => capture('trends-loading'));

defineTour('Trends error', { ...TRENDS, fault: 'failing-reads' }, async ({ page, capture }) => {
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('trends-error');
});
