import { expect, test } from '@playwright/test';

import {
  confirmPicker,
  createFirstMember,
  getButton,
  getVisibleText,
  openTab,
  startApp,
} from '../support/app';
import { waitUntilScheduled } from '../support/notifications';

test('check 9: a weekly reminder for Monday 08:00 fires offline at the set time', async ({
  page,
  context,
}) => {
  await startApp(page, { time: '2027-01-09T12:00:00Z', notifications: 'unasked' });
  await createFirstMember(page, 'Ana');
  await context.setOffline(true);
  await openTab(page, 'Reminders');
  await getButton(page, /^Medication/).click();
  await getButton(page, 'Weekly').click();
  await page.getByRole('radio', { name: 'Monday' }).click();
  await getButton(page, /^Time/).click();
  await confirmPicker(page, '08:00');
  await getButton(page, 'Save reminder').click();
  await expect(getVisibleText(page, 'Ana · Every Monday')).toBeVisible();
  await waitUntilScheduled(page);
  const notification = page.getByRole('status', { name: 'Notification' });

  await page.clock.pauseAt('2027-01-11T07:59:59Z');
  await expect(notification).toHaveCount(0);
  await page.clock.runFor(1000);

  await expect(notification).toContainText('Take medication');
  await expect(notification).toContainText('Ana · 08:00');
});

test('"Taken" on a notification shows in the list of today', async ({ page }) => {
  await startApp(page, { time: '2027-01-11T07:48:00Z', demo: 'family', path: '/reminders' });
  await waitUntilScheduled(page);
  await page.clock.fastForward('15:00');

  await getButton(page, 'Taken').click();

  await expect(getVisibleText(page, /^Taken 08:0\d$/)).toBeVisible();
});
