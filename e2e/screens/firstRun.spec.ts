import { expect } from '@playwright/test';

import { getButton, getField, openTab } from '../support/app';
import { defineTour } from '../support/screens';

defineTour('First run', { isMain: true }, async ({ page, t, capture }) => {
  await capture('welcome');
  await getButton(page, t('onboarding.start')).click();
  await capture('first-member');
  await getButton(page, t('members.saveMember')).click();
  await capture('first-member-error');
  await getField(page, t('members.name')).fill('Ana');
  await getButton(page, t('members.saveMember')).click();
  await expect(getButton(page, t('home.add.bp'))).toBeVisible();
  await capture('home-empty');
  await openTab(page, t('common.tabs.history'));
  await capture('history-first');
});

defineTour('Recovery', { fault: 'missing-key' }, ({ capture }) => capture('recovery'));

defineTour('An unknown link', { demo: 'family', path: '/unknown' }, ({ capture }) => capture('not-found'));
