import { expect, type Page } from '@playwright/test';

import {
  confirmPicker,
  createFirstMember,
  getButton,
  getVisibleText,
  getField,
  openTab,
} from '../support/app';
import { defineTour } from '../support/screens';

const DEMO = { demo: 'family', path: '/reminders' } as const;

function getButtonStartingWith(page: Page, prefix: string) {
  return getButton(page, new RegExp(`^${prefix}`)).first();
}

defineTour('Reminders', { ...DEMO, isMain: true }, async ({ page, t, capture }) => {
  await expect(page.getByRole('switch').first()).toBeVisible();
  await capture('reminders');
  await getButtonStartingWith(page, t('reminders.doses.mark')).click();
  await expect(getButtonStartingWith(page, t('reminders.doses.undo'))).toBeVisible();
  await capture('reminders-taken');
  await getButton(page, t('reminders.addReminder')).click();
  await capture('reminder-templates');
  await getButtonStartingWith(page, t('reminders.templates.medication.name')).click();
  await getButton(page, t('reminders.repeats.custom')).click();
  await capture('reminder-form');
  await getButton(page, t('reminders.repeats.monthly')).click();
  await page.getByRole('radio').last().click();
  await capture('reminder-form-monthly');
});

defineTour('Reminder dialogs and notifications', DEMO, async ({ page, capture }) => {
  await getButtonStartingWith(page, '09:00').click();
  await capture('reminder-edit');
  await getButton(page, 'Delete reminder').click();
  await capture('reminder-delete');
  await getButton(page, 'Cancel').click();
  await getField(page, 'Title').fill('');
  await getButton(page, 'Once').click();
  await getButton(page, 'Save reminder').click();
  await capture('reminder-form-errors');
  await getButton(page, 'Close').click();
  await capture('reminder-discard');
  await getButton(page, 'Discard').click();
  await page.clock.fastForward('13:00');
  await expect(page.getByRole('status', { name: 'Notification' })).toBeVisible();
  await capture('reminder-notification');
  await getButton(page, 'Dismiss').click();
  await capture('reminders-due');
  await getButtonStartingWith(page, 'Mark taken').click();
  await getButtonStartingWith(page, 'Undo').click();
  await capture('reminders-undo');
});

defineTour('First reminder', { notifications: 'denied' }, async ({ page, capture }) => {
  await createFirstMember(page, 'Ana');
  await openTab(page, 'Reminders');
  await capture('reminders-empty');
  await getButtonStartingWith(page, 'Appointment').click();
  await getButtonStartingWith(page, 'Time').click();
  await confirmPicker(page, '10:15');
  await capture('reminder-form-once');
  await getButton(page, 'Save reminder').click();
  await expect(getVisibleText(page, 'Reminders cannot ring')).toBeVisible();
  await capture('reminders-denied');
  await page.clock.fastForward('48:00:00');
  await capture('reminders-past');
});

defineTour(
  'Reminders without exact alarms',
  { ...DEMO, notifications: 'restricted' },
  async ({ page, capture }) => {
    await expect(page.getByText('Reminders may ring late')).toBeVisible();
    await capture('reminders-inexact');
  },
);

defineTour(
  'Reminders that cannot be scheduled',
  { ...DEMO, notifications: 'failing' },
  async ({ page, capture }) => {
    await expect(getButton(page, 'Try again')).toBeVisible();
    await capture('reminders-scheduling-failed');
  },
);

defineTour('Missing reminder', { ...DEMO, path: '/reminder?id=deleted' }, async ({ page, capture }) => {
  await expect(page.getByText('This reminder no longer exists')).toBeVisible();
  await capture('reminder-missing');
});

defineTour('Reminders loading', { ...DEMO, fault: 'slow-reads' }, ({ capture }) =>
  capture('reminders-loading'),
);

defineTour('Reminders error', { ...DEMO, fault: 'failing-reads' }, async ({ page, capture }) => {
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('reminders-error');
});
