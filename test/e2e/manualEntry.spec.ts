import { expect, test } from '@playwright/test';

import { createWork, MONDAY, TUESDAY } from '../support/seeds';
import { answerDialog, getButton, openApp, pickValue, pressButton } from './app';

test('2. Manual shift', async ({ page }) => {
  await openApp(page, { employees: ['Ana'] });

  await pressButton(page, 'Ana, Monday 11 January, add a shift');
  await pickValue(page, 'Start', '09:00');
  await pickValue(page, 'End', '17:00');
  await pressButton(page, 'Save');

  await pressButton(page, 'Ana, Monday 11 January, work, 09:00 to 17:00');
  await expect(page.getByRole('dialog')).toContainText('Manual');
});

test('3. Night shift', async ({ page }) => {
  await openApp(page, { employees: ['Ana'] });

  await pressButton(page, 'Ana, Monday 11 January, add a shift');
  await pickValue(page, 'Start', '22:00');
  await pickValue(page, 'End', '06:00');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alertdialog')).toContainText('Ends next day?');
  await answerDialog(page, 'Yes');

  await pressButton(page, 'Ana, Monday 11 January, work, 22:00 to 06:00');
  await expect(page.getByRole('dialog')).toContainText('8 h');
});

test('4. Overlap', async ({ page }) => {
  await openApp(page, { employees: ['Ana'], shifts: [createWork('Ana', MONDAY, '09:00-17:00')] });

  await pressButton(page, /^Ana, Monday 11 January, work/);
  await pressButton(page, 'Add a shift this day');
  await pickValue(page, 'Start', '15:00');
  await pickValue(page, 'End', '20:00');

  await expect(page.getByRole('alert')).toContainText('Overlapping shifts');
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('8. Swap', async ({ page }) => {
  await openApp(page, {
    employees: ['Ana', 'Ben'],
    shifts: [createWork('Ana', TUESDAY, '09:00-17:00'), createWork('Ben', TUESDAY, '12:00-20:00')],
  });

  await pressButton(page, /^Ana, Tuesday 12 January, work/);
  await pressButton(page, 'Swap');
  await pressButton(page, 'Exchange for 12:00–20:00 with Ben');
  await expect(getButton(page, 'Ana, Tuesday 12 January, work, 12:00 to 20:00')).toBeVisible();
  await expect(getButton(page, 'Ben, Tuesday 12 January, work, 09:00 to 17:00')).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(getButton(page, 'Ana, Tuesday 12 January, work, 09:00 to 17:00')).toBeVisible();
  await expect(getButton(page, 'Ben, Tuesday 12 January, work, 12:00 to 20:00')).toBeVisible();
});

for (const [action, expectedMondayCount] of [
  ['Move', 0],
  ['Copy', 1],
]) {
  test(`long press and drag, then ${action}`, async ({ page }) => {
    await openApp(page, { employees: ['Ana', 'Ben'], shifts: [createWork('Ana', MONDAY, '09:00-17:00')] });
    const target = await getButton(page, 'Ben, Thursday 14 January, add a shift').boundingBox();

    await getButton(page, /^Ana, Monday 11 January, work/).hover();
    await page.mouse.down();
    await expect(page.getByTestId('dragged-shift')).toBeVisible();
    await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 5 });
    await page.mouse.up();
    await answerDialog(page, action);

    await expect(getButton(page, 'Ben, Thursday 14 January, work, 09:00 to 17:00')).toBeVisible();
    await expect(getButton(page, /^Ana, Monday 11 January, work/)).toHaveCount(expectedMondayCount);
  });
}

test('the release that ends a drag does not open the shift', async ({ page }) => {
  await openApp(page, { employees: ['Ana'], shifts: [createWork('Ana', MONDAY, '09:00-17:00')] });

  await getButton(page, /^Ana, Monday 11 January, work/).hover();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-shift')).toBeVisible();
  await page.mouse.up();
  await expect(page.getByTestId('dragged-shift')).toBeHidden();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
