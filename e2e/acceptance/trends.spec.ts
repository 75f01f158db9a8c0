import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { confirmPicker, createFirstMember, getButton, getField, openTab, startApp } from '../support/app';
import { printPageTexts } from '../support/pdf';

const TIME = '2027-01-11T07:48:00Z';

async function addPressure(page: Page, date: string, values: [string, string, string]) {
  await getButton(page, 'Add blood pressure').click();
  for (const [index, name] of ['Systolic', 'Diastolic', 'Pulse'].entries()) {
    await getField(page, name).fill(values[index]!);
  }
  await getButton(page, /^Date: /).click();
  await confirmPicker(page, date);
  await getButton(page, 'Save reading').click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
}

/** The preview downloads what a phone hands to the share sheet. */
async function shareExport(page: Page, buttonName: string) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test('check 12: five readings in 30 days match a hand calculation, on screen and in the PDF', async ({
  page,
  context,
}) => {
  await startApp(page, { time: TIME });
  await createFirstMember(page, 'Ana');
  await addPressure(page, '2026-12-13', ['120', '80', '60']);
  await addPressure(page, '2026-12-20', ['130', '78', '70']);
  await addPressure(page, '2026-12-31', ['140', '90', '80']);
  await addPressure(page, '2027-01-06', ['125', '85', '66']);
  await addPressure(page, '2027-01-11', ['135', '82', '74']);

  await openTab(page, 'Trends');
  await page.getByRole('radio', { name: '30 days' }).click();
  // 650 / 5 = 130, 415 / 5 = 83 and 350 / 5 = 70.
  await expect(page.getByRole('group', { name: /^Average: / })).toHaveText('Average130/8370 bpm');
  await expect(page.getByRole('group', { name: /^Maximum: / })).toHaveText('Maximum140/9080 bpm');
  await expect(page.getByRole('group', { name: /^Minimum: / })).toHaveText('Minimum120/7860 bpm');

  await getButton(page, 'Export').click();
  const { name, content } = await shareExport(page, 'Share PDF');
  expect(name).toMatch(/^Ana_Blood-pressure_2026-12-13_2027-01-11\./);
  const [firstPage] = await printPageTexts(context, content.toString(), 'report-check-12');
  expect(firstPage).toContain('Blood pressure mmHg 130/83 140/90 120/78');
});

test.describe('with the demo family', () => {
  test.use({ hasTouch: true });

  test.beforeEach(({ page }) => startApp(page, { time: TIME, demo: 'family', path: '/trends' }));

  function getChart(page: Page) {
    return page.getByRole('img', { name: /^Chart of/ });
  }

  /** Returns a point near the right end of the chart, once its lines are drawn. */
  async function findChartEnd(page: Page) {
    await expect(getChart(page).locator('path').first()).toBeAttached();
    const { x, y, width, height } = (await getChart(page).boundingBox())!;
    return { x: x + width - 32, y: y + height / 2 };
  }

  async function dragFinger(page: Page, start: { x: number; y: number }, distance: { x: number; y: number }) {
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    for (let step = 1; step <= 10; step++) {
      const point = { x: start.x + (distance.x * step) / 10, y: start.y + (distance.y * step) / 10 };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test('a tap on the chart shows the time and values of a reading', async ({ page }) => {
    const { x, y } = await findChartEnd(page);
    await page.touchscreen.tap(x, y);
    await expect(getChart(page)).toContainText(/Today 07:30129Systolic82Diastolic\d+Pulse/);
  });

  test('a sideways drag on the chart moves to an earlier reading', async ({ page }) => {
    await dragFinger(page, await findChartEnd(page), { x: -200, y: 0 });
    await expect(getChart(page)).toContainText(/Dec 2026 \d\d:\d\d.*Systolic/);
  });

  test('a vertical drag on the chart scrolls the screen', async ({ page }) => {
    await dragFinger(page, await findChartEnd(page), { x: 0, y: -200 });
    await expect(page.getByRole('heading', { name: 'Trends' })).not.toBeInViewport();
    await expect(getChart(page)).not.toContainText('Systolic');
  });

  test('a value that equals a reference lies on its line', async ({ page }) => {
    await getButton(page, 'Lipids').click();
    await page.getByRole('radio', { name: '90 days' }).click();
    // The first total cholesterol is 200, which is also the highest reference.
    await expect(getChart(page).locator('circle')).toHaveCount(12);
    const getCenterY = (element: Element) => {
      const { top, bottom } = element.getBoundingClientRect();
      return (top + bottom) / 2;
    };
    const pointY = await getChart(page).locator('circle').first().evaluate(getCenterY);
    const referenceY = await getChart(page).locator('line[stroke-dasharray]').first().evaluate(getCenterY);
    expect(pointY).toBeCloseTo(referenceY, 0);
  });

  test('the draw animation ends with the last point in view', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await page.reload();
    await page.getByRole('radio', { name: '7 days' }).click();
    await expect(getChart(page).locator('circle').last()).toBeInViewport({ ratio: 0.9 });
  });

  test('the image export is a PNG', async ({ page }) => {
    await getButton(page, 'Export').click();
    await page.getByRole('radio', { name: 'Image' }).click();
    const { name, content } = await shareExport(page, 'Share image');
    expect(name).toBe('Ana_Blood-pressure_2026-12-13_2027-01-11.png');
    expect(content.subarray(1, 4).toString()).toBe('PNG');
  });
});
