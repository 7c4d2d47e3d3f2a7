import { expect, test } from '@playwright/test';

import { getButton, openApp, pressButton } from './app';

/** It is about half as high as the screen. */
async function openWeekPicker(page) {
  await pressButton(page, /^11 – 17 Jan/);
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
}

async function dragSheetDown(page, heightRatio) {
  await page.getByRole('dialog').getByRole('heading').hover();
  const { x, y, width, height } = await page.getByRole('dialog').boundingBox();
  await page.mouse.move(x + width / 2, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 10 + height * heightRatio, { steps: 10 });
  // A sideways end has no vertical velocity, so the distance alone decides.
  await page.mouse.move(x + width / 4, y + 10 + height * heightRatio, { steps: 25 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { employees: ['Ana'] });
  await openWeekPicker(page);
});

for (const [position, y] of [
  ['at the top of the screen', 5],
  ['just above a sheet', 350],
]) {
  test(`a tap ${position} closes the sheet`, async ({ page }) => {
    await page.mouse.click(195, y);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}

test('a sheet returns after a drag of less than half its height', async ({ page }) => {
  await dragSheetDown(page, 0.35);
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
});

test('a sheet closes after a drag of more than half its height', async ({ page }) => {
  await dragSheetDown(page, 0.65);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('another sheet opens after one was dragged away', async ({ page }) => {
  await dragSheetDown(page, 0.65);
  await expect(page.getByRole('heading', { name: 'Go to a week', includeHidden: true })).toBeHidden();

  await pressButton(page, 'Ana, Monday 11 January, add a shift');

  await expect(getButton(page, 'Save')).toBeInViewport();
});
