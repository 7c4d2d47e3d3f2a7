import { expect, test } from '@playwright/test';

import { createCafeSeed } from '../../dev/samples/cafe';
import { createWardSeed } from '../../dev/samples/ward';
import { MONDAY } from '../support/seeds';
import { answerDialog, getButton, openApp, pressButton } from './app';

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  }),
);

async function expectTapCountAtMost(page, limit) {
  const tapCount = await page.evaluate(() => window.tapCount);
  console.log(`${test.info().title}: ${tapCount}`);
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(limit);
}

/** The grid mounts only the rows near its viewport, so this scrolls until the cell exists. */
async function pressCell(page, name) {
  await expect(async () => {
    if ((await getButton(page, name).count()) === 0) {
      await page.getByTestId('week-grid').evaluate((grid) => {
        const isAtEnd = grid.scrollTop + grid.clientHeight >= grid.scrollHeight - 1;
        grid.scrollTop = isAtEnd ? 0 : grid.scrollTop + grid.clientHeight / 2;
      });
    }
    await expect(getButton(page, name)).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  // Scrolling recycles rows, so it must end before the click resolves its target.
  await getButton(page, name).scrollIntoViewIfNeeded();
  await pressButton(page, name);
}

test('a shift with usual hours takes at most 3 taps', async ({ page }) => {
  await openApp(page, createCafeSeed(MONDAY));

  await pressButton(page, 'Ana, Thursday 14 January, add a shift');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Ana, Thursday 14 January, work, 07:00 to 15:00')).toBeVisible();
  await expectTapCountAtMost(page, 3);
});

test('the café’s next week with five changes takes at most 20 taps', async ({ page }) => {
  await openApp(page, createCafeSeed(MONDAY));

  await pressButton(page, 'Copy');
  await pressButton(page, 'Copy 28 shifts');

  await pressCell(page, 'Ana, Thursday 21 January, add a shift');
  await pressButton(page, 'Save');

  await pressCell(page, /^Ana, Monday 18 January, work/);
  await pressButton(page, 'Swap');
  await pressButton(page, 'Exchange for 12:00–20:00 with Ben');

  await pressCell(page, /^Ben, Thursday 21 January, work/);
  await pressButton(page, 'Delete');

  await pressCell(page, /^Chloe, Friday 22 January, work/);
  await pressButton(page, 'Edit');
  await page.getByRole('checkbox', { name: '12:00–20:00' }).click();
  await pressButton(page, 'Save');

  await pressCell(page, 'Dev, Monday 18 January, add a shift');
  await page.getByRole('radio', { name: 'Off' }).click();
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Dev, Monday 18 January, off')).toBeVisible();
  await expect(getButton(page, /^Ana, Thursday 21 January, work/)).toBeVisible();
  await expect(getButton(page, /^Ben, Monday 18 January, work, 07:00/)).toBeVisible();
  await expect(getButton(page, 'Ben, Thursday 21 January, add a shift')).toBeVisible();
  await expect(getButton(page, /^Chloe, Friday 22 January, work, 12:00/)).toBeVisible();
  await expectTapCountAtMost(page, 20);
});

test('a sick call with the best cover takes at most 5 taps', async ({ page }) => {
  await openApp(page, createCafeSeed(MONDAY));

  await pressButton(page, /^Ana, Monday 11 January, work/);
  await pressButton(page, 'Mark off');
  await answerDialog(page, 'Find cover');
  await pressButton(page, /Best fit$/);

  await expect(getButton(page, 'Ana, Monday 11 January, off')).toBeVisible();
  await expect(getButton(page, 'Gus, Monday 11 January, work, 07:00 to 15:00')).toBeAttached();
  await expectTapCountAtMost(page, 5);
});

test('the ward’s four weeks take at most 140 taps', async ({ page }) => {
  test.slow();
  const { shifts, ...ward } = createWardSeed(MONDAY);
  await openApp(page, ward);

  await pressButton(page, 'Paint');
  for (const preset of ward.presets) {
    await page.getByRole('checkbox', { name: preset.name }).click();
    const presetShifts = shifts.filter(({ start }) => start === preset.start);
    for (const { employeeId, date } of presetShifts.sort((first, second) =>
      first.employeeId.localeCompare(second.employeeId),
    )) {
      await pressCell(page, new RegExp(`^${employeeId}, \\w+ ${date.slice(8)} January, add a shift`));
    }
  }
  await expect(page.getByText('119 shifts')).toBeAttached();
  await pressButton(page, 'Done');
  await pressButton(page, 'Copy');
  await pressButton(page, 'Increase: Times to repeat');
  await pressButton(page, 'Increase: Times to repeat');
  await pressButton(page, 'Copy 357 shifts');
  await expectTapCountAtMost(page, 140);

  await expect(getButton(page, /^18 – 24 Jan/)).toBeVisible();
  await pressButton(page, 'Next week');
  await pressButton(page, 'Next week');
  await expect(getButton(page, 'Sunday 7 February, working: 17, needed: 17')).toBeVisible();
});
