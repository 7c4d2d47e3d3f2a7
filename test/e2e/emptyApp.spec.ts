import { expect, test } from '@playwright/test';

import { getButton, openApp, pressButton } from './app';

test('1. Empty app', async ({ page }) => {
  await openApp(page);

  await pressButton(page, 'Later');

  await expect(getButton(page, 'Add your first employee')).toBeVisible();
  await expect(page.getByLabel('Tell me the change…')).toBeDisabled();
  await expect(getButton(page, 'Speak the change')).toBeDisabled();
  await pressButton(page, 'Install a model or add shifts by hand');
  await expect(getButton(page, 'Download')).toBeVisible();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('a fresh install has Sunday weeks and a 12-hour clock', async ({ page }) => {
    await openApp(page);

    await pressButton(page, 'Later');
    await pressButton(page, 'Settings');

    await expect(getButton(page, /^Week starts on.*Sunday/)).toBeVisible();
    await expect(getButton(page, /^Time format.*12-hour/)).toBeVisible();
  });
});
