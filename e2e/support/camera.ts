import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import config from '../../playwright.config';
import { getButton } from './app';

export const MONITOR_PHOTO_PATH = join(__dirname, '../../server/tests/photos/pressure-128-84-72.jpg');

/** Runs in the page. expo-camera mirrors the preview of a camera that reports no direction. */
function reportRearCamera() {
  const { getSettings } = MediaStreamTrack.prototype;
  MediaStreamTrack.prototype.getSettings = function () {
    return { ...getSettings.call(this), facingMode: 'environment' };
  };
}

/** Makes Chromium's camera show a monitor that reads 128/84/72, for every test of the calling file. */
export function installMonitorCamera() {
  test.use({
    permissions: ['camera'],
    launchOptions: [
      async ({ browserName }, provideOptions) => {
        const directory = mkdtempSync(join(tmpdir(), `kinpulse-${browserName}-camera-`));
        // One JPEG is a valid MJPEG stream, but Chromium chooses its parser by the extension.
        const videoPath = join(directory, 'monitor.mjpeg');
        copyFileSync(MONITOR_PHOTO_PATH, videoPath);
        const args = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`];
        await provideOptions({ ...config.use?.launchOptions, args });
        rmSync(directory, { recursive: true });
      },
      { scope: 'worker' },
    ],
  });
  test.beforeEach(({ page }) => page.addInitScript(reportRearCamera));
}

export async function waitForCameraImage(page: Page) {
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
}

export async function takePhoto(page: Page, shutterName = 'Take photo') {
  await waitForCameraImage(page);
  await getButton(page, shutterName).click();
}
