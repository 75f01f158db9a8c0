import { expect, type Page } from '@playwright/test';

import { getButton, getField } from '../support/app';
import { defineTour } from '../support/screens';

function openRow(page: Page, title: string) {
  return page.getByRole('button', { name: title }).first().click();
}

defineTour(
  'Settings and members',
  { demo: 'family', path: '/settings', isMain: true },
  async ({ page, t, capture }) => {
    await capture('settings');
    await openRow(page, t('members.title'));
    await capture('members');
    await openRow(page, t('members.sexes.m'));
    await capture('member-profile');
    await getButton(page, t('members.deleteMember')).click();
    await capture('member-delete');
    await getButton(page, t('common.cancel')).click();
    await getButton(page, t('common.edit')).click();
    await capture('member-edit');
    await getField(page, t('members.height')).fill('17');
    await getButton(page, t('common.close')).click();
    await capture('discard-dialog');
  },
);

defineTour('Settings pages', { demo: 'family', path: '/settings' }, async ({ page, t, capture }) => {
  for (const name of ['units', 'language', 'appearance', 'disclaimer', 'privacy'] as const) {
    await openRow(page, t(`settings.${name}`));
    await capture(name);
    await getButton(page, t('common.back')).click();
  }
  await openRow(page, t('settings.feedback'));
  await capture('feedback');
  await getField(page, t('feedback.message')).fill('Please add a widget for the home screen.');
  await getButton(page, t('feedback.send')).click();
  await openRow(page, t('settings.feedback'));
  await capture('feedback-drafts');
  await openRow(page, 'Please add a widget');
  await capture('feedback-draft');
});

defineTour(
  'A failed save',
  { demo: 'family', path: '/member-form', fault: 'failing-writes' },
  async ({ page, t, capture }) => {
    await getField(page, t('members.name')).fill('Grandpa');
    await getButton(page, t('members.saveMember')).click();
    await expect(page.getByText(t('common.saveFailed'))).toBeVisible();
    await capture('member-save-failed');
  },
);
