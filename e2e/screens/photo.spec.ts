import { expect, type Route } from '@playwright/test';

import { getButton, getVisibleText } from '../support/app';
import { installMonitorCamera, takePhoto, waitForCameraImage } from '../support/camera';
import { defineTour } from '../support/screens';

installMonitorCamera();

const CAMERA_START = { demo: 'family', path: '/reading?start=camera' } as const;

defineTour('Photo', { ...CAMERA_START, isMain: true }, async ({ page, t, capture }) => {
  async function photographAndHoldUpload() {
    const upload = new Promise<Route>((resolve) => void page.route('**/ocr', resolve, { times: 1 }));
    await takePhoto(page, t('photo.takePhoto'));
    return upload;
  }

  await capture('photo-notice');
  await getButton(page, t('photo.notice.accept')).click();
  await waitForCameraImage(page);
  await capture('photo-viewfinder');

  const failingUpload = await photographAndHoldUpload();
  await capture('photo-processing');
  await failingUpload.abort();
  await expect(getVisibleText(page, t('photo.failures.unavailable.title'))).toBeVisible();
  await capture('photo-unavailable');

  await getButton(page, t('photo.retake')).click();
  await takePhoto(page, t('photo.takePhoto'));
  await expect(getVisibleText(page, t('photo.filled'))).toBeVisible();
  await capture('photo-filled');
});

defineTour('Photo problems', { ...CAMERA_START, recognition: 'empty' }, async ({ page, capture }) => {
  await getButton(page, 'Continue').click();
  await takePhoto(page);
  await expect(getVisibleText(page, 'No valid values found')).toBeVisible();
  await capture('photo-no-values');

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Could not start video source'));
  });
  await getButton(page, 'Retake photo').click();
  await expect(getVisibleText(page, 'The camera did not start')).toBeVisible();
  await capture('photo-camera-failed');

  await getButton(page, 'Type it').click();
  await page.context().clearPermissions();
  await getButton(page, 'From photo').click();
  await expect(getVisibleText(page, 'The camera was not allowed')).toBeVisible();
  await capture('photo-denied');
});
