import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { getButton } from './app';

/** A password field has no role, so it is found by its label. */
export function getPassphraseField(page: Page, label = 'Passphrase') {
  return page.getByLabel(label, { exact: true });
}

/** Presses `buttonName`, and resolves to the content that a phone would hand to the share sheet. */
export async function receiveSharedFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download', { timeout: 90_000 });
  await getButton(page, buttonName).click();
  return readFileSync(await (await download).path());
}

export async function chooseFile(page: Page, buttonName: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const name = 'backup-2027-01-11.kinpulse';
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
