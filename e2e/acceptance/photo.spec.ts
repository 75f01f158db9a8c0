import { readFileSync } from 'node:fs';

import { expect, type Page, test } from '@playwright/test';

import { createFirstMember, getButton, getField, getVisibleText, openTab, startApp } from '../support/app';
import { installMonitorCamera, MONITOR_PHOTO_PATH, takePhoto } from '../support/camera';

installMonitorCamera();

/** A JPEG segment that holds an empty EXIF directory. */
const EXIF_SEGMENT = Buffer.from('ffe100164578696600004d4d002a00000008000000000000', 'hex');

interface Upload {
  base64: string;
  width: number;
  height: number;
}

/** Runs in the page. Playwright cannot read the file parts of a request, so this records them. */
function recordUploads() {
  const sendRequest = window.fetch;
  window.fetch = async (request, options) => {
    if (request instanceof Request && request.url.endsWith('/ocr')) {
      const image = (await request.clone().formData()).get('image') as Blob;
      const { width, height } = await createImageBitmap(image);
      const base64 = btoa(Array.from(await image.bytes(), (byte) => String.fromCharCode(byte)).join(''));
      Object.assign(window, { lastUpload: { base64, width, height } });
    }
    return sendRequest(request, options);
  };
}

async function readLastUpload(page: Page) {
  const upload = await page.evaluate(() => (window as unknown as { lastUpload: Upload }).lastUpload);
  const bytes = Buffer.from(upload.base64, 'base64');
  return {
    isJpeg: bytes.toString('hex', 0, 3) === 'ffd8ff',
    hasExif: bytes.includes('Exif\0\0'),
    longerSidePx: Math.max(upload.width, upload.height),
  };
}

/** Returns the monitor photo as a phone stores it: 4000 px long, with EXIF data. */
async function createGalleryPhoto(page: Page) {
  const dataUrl = await page.evaluate(
    async (base64) => {
      const image = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
      const scale = 4000 / Math.max(image.width, image.height);
      const size = { width: image.width * scale, height: image.height * scale };
      const canvas = Object.assign(document.createElement('canvas'), size);
      canvas.getContext('2d')!.drawImage(image, 0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    readFileSync(MONITOR_PHOTO_PATH, 'base64'),
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
}

async function openViewfinder(page: Page) {
  await getButton(page, 'From photo').click();
  await getButton(page, 'Continue').click();
}

async function expectPressure(page: Page, systolic: string, diastolic: string, pulse: string) {
  await expect(getField(page, 'Systolic')).toHaveValue(systolic);
  await expect(getField(page, 'Diastolic')).toHaveValue(diastolic);
  await expect(getField(page, 'Pulse')).toHaveValue(pulse);
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(recordUploads);
  await startApp(page);
  await createFirstMember(page, 'Ana');
});

test('check 7: a photo in airplane mode opens a blank form', async ({ page, context }) => {
  await context.setOffline(true);
  await openViewfinder(page);
  await takePhoto(page);

  await expect(getVisibleText(page, 'Recognition unavailable, enter manually')).toBeVisible();
  await expectPressure(page, '', '', '');
});

test('check 8: a photo of a monitor fills the form with 128/84/72', async ({ page }) => {
  await openViewfinder(page);
  await takePhoto(page);

  await expectPressure(page, '128', '84', '72');
  await expect(getVisibleText(page, 'Read from your photo. Please check.')).toBeVisible();
  const { longerSidePx, ...format } = await readLastUpload(page);
  expect(format).toEqual({ isJpeg: true, hasExif: false });
  expect(longerSidePx).toBeLessThanOrEqual(1600);
});

test('a large gallery photo is uploaded as a JPEG of 1600 px without EXIF data', async ({ page }) => {
  const buffer = await createGalleryPhoto(page);
  await openViewfinder(page);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Gallery').click();
  await (await fileChooser).setFiles({ name: 'monitor.jpg', mimeType: 'image/jpeg', buffer });

  await expectPressure(page, '128', '84', '72');
  expect(await readLastUpload(page)).toEqual({ isJpeg: true, hasExif: false, longerSidePx: 1600 });
});

test('a typed reading and a photographed one are both in History after a restart', async ({ page }) => {
  await getButton(page, 'Add blood pressure').click();
  await getField(page, 'Systolic').fill('1187670');
  await getButton(page, 'Save reading').click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await openViewfinder(page);
  await takePhoto(page);
  await getButton(page, 'Save reading').click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();

  await page.reload();
  await openTab(page, 'History');
  await expect(getButton(page, /118\/76/)).toBeVisible();
  await expect(getButton(page, /128\/84/)).toBeVisible();
});
