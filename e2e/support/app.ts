import { expect, type Page } from '@playwright/test';

import type { PreviewOptions } from '@/dev/browser/previewOptions';
import type { Settings } from '@/domain/settings';

import { apiUrl } from '../../playwright.config';

export interface StartOptions extends PreviewOptions {
  /** The route to open, with any parameters of its own. */
  path?: string;
  settings?: Partial<Settings>;
  /** Starts the browser's clock at this ISO time. It then runs normally. */
  time?: string;
}

/** Opens the preview, empty unless `demo` is given, and waits until the first screen is shown. */
export async function startApp(
  page: Page,
  { path = '/', settings = {}, time, ...options }: StartOptions = {},
) {
  // Metro's sockets would reload the page when a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  if (time !== undefined) await page.clock.install({ time });
  await page.addInitScript(
    ([state, previewOptions]) => {
      if (sessionStorage.getItem('preview-options') !== null) return;
      sessionStorage.setItem('preview-options', JSON.stringify(previewOptions));
      localStorage.setItem('settings', JSON.stringify({ state, version: 1 }));
    },
    [settings, { api: apiUrl, ...options }],
  );
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 90_000 });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Matches only the screen in view: the navigator keeps the others in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function getField(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Goes through first run, from the welcome screen to Home. */
export async function createFirstMember(page: Page, name: string) {
  await getButton(page, 'I understand, get started').click();
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Save member').click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
}

/** Fills and confirms the open picker with `yyyy-MM-dd` or `HH:mm`. */
export async function confirmPicker(page: Page, value: string) {
  await page.locator('input[type=date], input[type=time]').fill(value);
  await getButton(page, 'Done').click();
}
