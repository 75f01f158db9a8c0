import { expect, type Page } from '@playwright/test';

/** Scheduling finishes after the screen has updated, so a jump of the clock must wait for it. */
export async function waitUntilScheduled(page: Page) {
  await expect(page.locator('[data-has-pending=true]')).toBeAttached();
}
