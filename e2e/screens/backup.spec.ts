import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { BACKUP_FIXTURE } from '../../__tests__/support/fixtures';
import { getButton, getVisibleText } from '../support/app';
import { chooseFile, getPassphraseField, receiveSharedFile } from '../support/backup';
import { defineTour, type Tour } from '../support/screens';

const { passphrase } = BACKUP_FIXTURE;

/** Suspends key derivation when it first yields, until the returned function is called. */
async function suspendTask(page: Page) {
  const resume = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<void>();
    Object.assign(Reflect.get(window, 'scheduler'), { yield: () => promise });
    return resolve;
  });
  return () => resume.evaluate((resolve) => resolve());
}

async function openBackup({ page, t }: Tour, file: Buffer = readFileSync(BACKUP_FIXTURE.path)) {
  await chooseFile(page, t('backup.restore.chooseFile'), file);
  await getPassphraseField(page, t('backup.passphrase')).fill(passphrase);
  await getButton(page, t('backup.restore.open')).click();
  await expect(page.getByRole('heading', { name: t('backup.restore.madeAt') })).toBeVisible();
}

defineTour('Backup and restore', { demo: 'family', path: '/backup', isMain: true }, async (tour) => {
  const { page, t, capture } = tour;
  await capture('backup');
  await getPassphraseField(page, t('backup.passphrase')).fill(passphrase);
  await getPassphraseField(page, t('backup.confirmation')).fill(passphrase);
  const file = await receiveSharedFile(page, t('backup.create'));
  await capture('backup-ready');

  await getButton(page, t('common.done')).click();
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await getButton(page, t('settings.restore')).click();
  await capture('restore');
  await openBackup(tour, file);
  await capture('restore-preview');
  await page.getByRole('radio', { name: t('backup.restore.modes.replace.label') }).click();
  await getButton(page, t('backup.restore.modes.replace.action')).click();
  await capture('restore-confirm');
  await getButton(page, t('backup.restore.confirmations.replace.action')).click();
  await expect(getButton(page, t('common.done'))).toBeVisible();
  await capture('restore-done');
});

defineTour(
  'Backup errors and progress',
  { demo: 'family', path: '/backup', settings: { lastBackupAt: Date.parse('2027-01-08T19:12Z') } },
  async ({ page, t, capture }) => {
    await getPassphraseField(page).fill('short');
    await getButton(page, t('backup.create')).click();
    await capture('backup-invalid');
    await getPassphraseField(page).fill(passphrase);
    await getPassphraseField(page, t('backup.confirmation')).fill(passphrase);
    const resumeTask = await suspendTask(page);
    await getButton(page, t('backup.create')).click();
    await capture('backup-progress');
    await getButton(page, t('common.cancel')).click();
    await resumeTask();
    await getButton(page, t('backup.create')).click();
    await expect(getVisibleText(page, t('backup.readyTitle'))).toBeVisible();
  },
);

defineTour('Backup failure', { demo: 'family', path: '/backup', fault: 'failing-reads' }, async (tour) => {
  const { page, t, capture } = tour;
  await getPassphraseField(page).fill(passphrase);
  await getPassphraseField(page, t('backup.confirmation')).fill(passphrase);
  await getButton(page, t('backup.create')).click();
  await expect(getVisibleText(page, t('backup.createFailedTitle'))).toBeVisible();
  await capture('backup-failed');
});

defineTour('Restore refusals', { demo: 'crowded', path: '/restore' }, async ({ page, t, capture }) => {
  const file = readFileSync(BACKUP_FIXTURE.path);
  const chooseAnother = t('backup.restore.chooseAnother');
  await chooseFile(page, t('backup.restore.chooseFile'), Buffer.from('Date,Systolic'));
  await capture('restore-not-a-backup');
  await chooseFile(page, chooseAnother, file.subarray(0, 200));
  await capture('restore-damaged');
  await chooseFile(page, chooseAnother, Buffer.from(file).fill(2, 8, 9));
  await capture('restore-newer-version');

  await chooseFile(page, chooseAnother, file);
  await getPassphraseField(page).fill('another passphrase');
  await getButton(page, t('backup.restore.open')).click();
  await expect(getVisibleText(page, t('backup.restore.wrongPassphrase'))).toBeVisible();
  await capture('restore-wrong-passphrase');
  await getPassphraseField(page).fill(passphrase);
  await getButton(page, t('backup.restore.open')).click();
  await getButton(page, t('backup.restore.modes.merge.action')).click();
  await expect(getVisibleText(page, t('backup.restore.problems.tooManyMembers.title'))).toBeVisible();
  await capture('restore-too-many-members');
});

defineTour('Restore by merging', { demo: 'family', path: '/restore' }, async (tour) => {
  const { page, t, capture } = tour;
  for (const outcome of ['merged', 'unchanged'] as const) {
    await openBackup(tour);
    await getButton(page, t('backup.restore.modes.merge.action')).click();
    await expect(getVisibleText(page, t(`backup.restore.outcomes.${outcome}.title`))).toBeVisible();
    await capture(`restore-${outcome}`);
    await page.reload();
  }
});

defineTour('Restore from recovery', { fault: 'missing-key' }, async (tour) => {
  const { page, t, capture } = tour;
  await getButton(page, 'Restore a backup').click();
  await openBackup(tour);
  await capture('restore-preview-recovery');
  await getButton(page, t('backup.restore.action')).click();
  await capture('restore-confirm-recovery');
  await getButton(page, t('backup.restore.confirmations.recover.action')).click();
  await getButton(page, t('common.done')).click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

defineTour('Crash', { fault: 'crash' }, async ({ page, t, capture }) => {
  await expect(getButton(page, t('backup.crash.restart'))).toBeVisible();
  await capture('crash');
});
