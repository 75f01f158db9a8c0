import { join } from 'node:path';

import type { BrowserContext } from '@playwright/test';
import { extractText } from 'unpdf';

/**
 * Prints a report's HTML with Chromium, as a phone's web view does, and returns the text of each page.
 * Saves the PDF as `name` if SCREENSHOT_DIRECTORY is set.
 */
export async function printPageTexts(context: BrowserContext, html: string, name: string) {
  const page = await context.newPage();
  await page.setContent(html);
  const directory = process.env.SCREENSHOT_DIRECTORY;
  const path = directory ? join(directory, `${name}.pdf`) : undefined;
  const pdf = await page.pdf({ preferCSSPageSize: true, path });
  await page.close();
  const { text } = await extractText(new Uint8Array(pdf));
  // PDF fonts map some Chinese characters to their look-alike radicals.
  return text.map((pageText) => pageText.normalize('NFKC').replace(/\s+/g, ' '));
}
