import { writeFile } from 'node:fs/promises';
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
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory) await writeFile(join(directory, `${name}.pdf`), pdf);
  const { text } = await extractText(new Uint8Array(pdf));
  // PDF fonts map some Chinese characters to their look-alike radicals.
  return text.map((pageText) => pageText.normalize('NFKC').replace(/\s+/g, ' '));
}
