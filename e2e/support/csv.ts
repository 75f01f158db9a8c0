import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Presses the button `buttonName`, and answers the file picker with `content`. */
export async function chooseCsvFile(
  page: Page,
  buttonName: string,
  content: string | Buffer,
  name = 'readings.csv',
) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
