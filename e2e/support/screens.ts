import { join } from 'node:path';

import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';
import type { TFunction } from 'i18next';

import { resolveLanguage } from '@/domain/language';
import { createI18n } from '@/locales/createI18n';

import { startApp, type StartOptions } from './app';

const PHONE = { width: 390, height: 844 };

interface Variant {
  viewport: { width: number; height: number };
  options: StartOptions;
}

const VARIANTS = {
  light: { viewport: PHONE, options: {} },
  dark: { viewport: PHONE, options: { settings: { theme: 'dark' } } },
  'zh-hans': {
    viewport: PHONE,
    options: { demo: 'chinese', settings: { language: 'zhHans', glucoseUnit: 'mmol', lipidUnit: 'mmol' } },
  },
  'zh-hant': { viewport: PHONE, options: { demo: 'chinese', settings: { language: 'zhHant' } } },
  'large-text': { viewport: { width: 320, height: 640 }, options: { demo: 'crowded', fontScale: 2 } },
  narrow: { viewport: { width: 320, height: 640 }, options: {} },
  landscape: { viewport: { width: 800, height: 390 }, options: {} },
  tablet: { viewport: { width: 1180, height: 820 }, options: {} },
} satisfies Record<string, Variant>;

export interface Tour {
  page: Page;
  /** Translates to the variant's language, for finding controls by name. */
  t: TFunction;
  /** Checks the current state with axe-core, and saves its picture if SCREENSHOT_DIRECTORY is set. */
  capture: (name: string) => Promise<void>;
}

interface TourOptions extends StartOptions {
  /** Runs the tour in dark, both Chinese scripts, large text, a narrow phone, landscape and tablet as well. */
  isMain?: boolean;
}

async function listSeriousViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => (window as unknown as { axe: typeof axe }).axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
}

/** Returns how much taller the window must be to show everything that scrolls vertically. */
function measureOverflow() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

async function saveScreenshots(page: Page, pathPrefix: string, viewport: Variant['viewport']) {
  await page.screenshot({ path: `${pathPrefix}.png` });
  const overflow = await page.evaluate(measureOverflow);
  if (overflow < 40) return;
  await page.setViewportSize({ ...viewport, height: viewport.height + Math.min(overflow, 1800) });
  await page.waitForTimeout(400);
  await page.screenshot({ path: `${pathPrefix}.full.png` });
  await page.setViewportSize(viewport);
}

/** Defines a test that opens the app and visits states. Pictures are named `NAME.VARIANT.png`. */
export function defineTour(
  title: string,
  { isMain, ...options }: TourOptions,
  visit: (tour: Tour) => Promise<void>,
) {
  const variants: [string, Variant][] = isMain ? Object.entries(VARIANTS) : [['light', VARIANTS.light]];
  for (const [variantName, { viewport, options: variantOptions }] of variants) {
    test(`${title} @${variantName}`, async ({ page }) => {
      const settings = { ...options.settings, ...variantOptions.settings };
      const demo = options.demo && (variantOptions.demo ?? options.demo);
      await page.setViewportSize(viewport);
      await startApp(page, { time: '2027-01-11T07:48:00Z', ...options, ...variantOptions, demo, settings });
      await visit({
        page,
        t: createI18n(resolveLanguage(settings.language ?? 'en', [])).t,
        async capture(name) {
          // A phone has no hover state.
          await page.mouse.move(0, 0);
          // Paper's transitions do not follow the reduced-motion setting in a browser.
          await page.waitForTimeout(500);
          const directory = process.env.SCREENSHOT_DIRECTORY;
          if (directory) await saveScreenshots(page, join(directory, `${name}.${variantName}`), viewport);
          expect.soft(await listSeriousViolations(page), `axe-core violations of ${name}`).toEqual([]);
        },
      });
    });
  }
}
