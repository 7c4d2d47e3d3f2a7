import { expect, test } from '@playwright/test';

import { NOW } from '../support/seeds';
import { getButton, openApp, pressButton } from './app';

const SEED = { employees: ['Ana', 'Ben'], hasModel: true };
const TWO_CHANGES = 'Ana is off tomorrow, Ben works 10 to 6 Monday';

const getField = (page) => page.getByLabel('Tell me the change…');
const getLines = (page) => page.getByTestId('proposal-line');

async function sendRequest(page, text) {
  await getField(page).fill(text);
  await getField(page).press('Enter');
}

async function expectTwoChangesInCalendar(page) {
  await expect(getButton(page, 'Ana, Monday 11 January, off')).toBeVisible();
  await expect(getButton(page, 'Ben, Monday 11 January, work, 10:00 to 18:00')).toBeVisible();
}

test('5. AI text', async ({ page }) => {
  await openApp(page, SEED, { now: NOW });

  await sendRequest(page, TWO_CHANGES);
  await expect(getLines(page)).toHaveCount(2);
  await pressButton(page, 'Apply all');

  await expectTwoChangesInCalendar(page);
});

test('6. Unknown name', async ({ page }) => {
  await openApp(page, SEED);

  await sendRequest(page, 'Carl works Friday 8 to 4');
  await expect(page.getByText('Unknown: Carl')).toBeVisible();
  await expect(getButton(page, 'Apply all')).toBeDisabled();

  await pressButton(page, 'Pick someone');
  await pressButton(page, 'Ben');
  await pressButton(page, 'Apply all');
  await expect(getButton(page, 'Ben, Friday 15 January, work, 08:00 to 16:00')).toBeVisible();
});

test('7. Offline', async ({ page, context }) => {
  await openApp(page, SEED);
  // A phone has llama.cpp built in. The page fetches it with its first request, so that comes before airplane mode.
  await getField(page).fill('Ana is off on Friday');
  await expect(page.getByLabel(/^Proposed: Ana/)).toBeVisible();
  await pressButton(page, 'Clear');
  await context.setOffline(true);
  const failedUrls = [];
  context.on('requestfailed', (request) => failedUrls.push(request.url()));

  await pressButton(page, 'Speak the change');
  await page.getByLabel('Spoken words').pressSequentially('Ben works nine to five on Friday');
  await pressButton(page, 'Apply all');

  await expect(getButton(page, 'Ben, Friday 15 January, work, 09:00 to 17:00')).toBeVisible();
  expect(failedUrls).toEqual([]);
});

test('a pasted list keeps its lines', async ({ page }) => {
  await openApp(page, SEED);
  const list = 'Tuesday\nAna 9-17\nBen 12-20\nWednesday\nAna off';

  await sendRequest(page, list);

  await expect(getLines(page)).toHaveText([
    /^AnaTue 12 Jan09:00–17:00/,
    /^BenTue 12 Jan12:00–20:00/,
    /^AnaWed 13 JanOff/,
  ]);
  await pressButton(page, /^Edit your request/);
  await expect(page.getByLabel('Your request', { exact: true })).toHaveValue(list);
});

test('a fresh install gets from an empty team to an applied request that survives a reload', async ({
  page,
}) => {
  await openApp(page, undefined, { now: NOW });
  await pressButton(page, 'Later');
  await pressButton(page, 'Add your first employee');
  await page.getByLabel('Names').fill('Ana\nBen');
  await pressButton(page, 'Add');
  await page.getByLabel(/back/i).click();

  await pressButton(page, 'Install a model or add shifts by hand');
  await pressButton(page, 'Download');
  await expect(getButton(page, 'Delete')).toBeVisible();
  await page.getByLabel(/back/i).click();

  await sendRequest(page, TWO_CHANGES);
  await expect(getLines(page)).toHaveCount(2);
  await pressButton(page, 'Apply all');
  await expectTwoChangesInCalendar(page);

  await page.reload();
  await pressButton(page, 'Next week');
  await expectTwoChangesInCalendar(page);
});
