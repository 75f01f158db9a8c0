import { expect } from '@playwright/test';

import { getButton, openTab } from '../support/app';
import { defineTour } from '../support/screens';

defineTour('Home and History', { demo: 'family', isMain: true }, async ({ page, t, capture }) => {
  await expect(getButton(page, t('home.add.bp'))).toBeVisible();
  await capture('home');
  await page.getByTestId('member-chip').click();
  await capture('member-sheet');
  await page.keyboard.press('Escape');
  await openTab(page, t('common.tabs.history'));
  await capture('history');
});

defineTour(
  "A child's Home",
  { demo: 'family', settings: { selectedMemberId: 'demo-member-3' } },
  async ({ page, t, capture }) => {
    await capture('home-child');
    await openTab(page, t('common.tabs.history'));
    await capture('history-child');
    await getButton(page, t('readings.shortKinds.lipid')).click();
    await capture('history-empty');
  },
);

for (const [state, fault] of [
  ['loading', 'slow-reads'],
  ['error', 'failing-reads'],
] as const) {
  defineTour(`Home and History, ${state}`, { demo: 'family', fault }, async ({ page, t, capture }) => {
    await capture(`home-${state}`);
    await openTab(page, t('common.tabs.history'));
    await capture(`history-${state}`);
  });
}
