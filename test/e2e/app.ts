import { expect } from '@playwright/test';

import { MONDAY_MORNING } from '../support/seeds';

/** Opens the app on a new database. Without `seed` it starts as a fresh install. */
export async function openApp(page, seed, { now = MONDAY_MORNING } = {}) {
  await page.addInitScript((devOptions) => Object.assign(window, { devOptions }), { seed, now });
  // Keeps a dev server from reloading the page in the middle of a test.
  await page.routeWebSocket(/./, () => undefined);
  await page.goto('/');
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: 60_000 });
}

/** A string must equal the whole accessible name. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function answerDialog(page, label) {
  return pressButton(page.getByRole('alertdialog'), label);
}

/** Sets a date (`2027-01-11`) or time (`09:00`) field through its picker. */
export async function pickValue(page, label, value) {
  const field = getButton(page, new RegExp(`^${label}: `));
  await field.click();
  await page.getByLabel(label, { exact: true }).fill(value);
  await field.click();
}
