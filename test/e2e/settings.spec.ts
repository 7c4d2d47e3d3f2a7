import { expect, test } from '@playwright/test';

import { RELEASE_URL } from '../../dev/browser/modelUrls';
import { describeModel } from '../../plugins/withModelRelease';
import { startModelServer } from '../support/modelServer';
import { createWork, MONDAY } from '../support/seeds';
import { answerDialog, getButton, openApp, pressButton } from './app';

const MODEL_BYTES = Buffer.alloc(2_000_000, 'GGUF');

async function openModelsScreen(page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^AI Models/);
}

/** Searches the bytes of every file that the page has stored: the database, its journal and the model. */
function isTextStored(page, text) {
  return page.evaluate(async (searchedText) => {
    const handles = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle.kind === 'directory') handles.push(...(await Array.fromAsync(handle.values())));
      else if ((await (await handle.getFile()).text()).includes(searchedText)) return true;
    }
    return false;
  }, text);
}

test.describe('model download', () => {
  let server;

  test.beforeEach(async ({ page }) => {
    server = await startModelServer(MODEL_BYTES);
    await page.route(RELEASE_URL, (route) => route.fulfill({ json: describeModel(MODEL_BYTES, server.url) }));
    await openApp(page, {});
    await openModelsScreen(page);
  });

  test.afterEach(() => server.close());

  test('a model installed by Retry is ready after a reload', async ({ page }) => {
    server.behavior = 'wrongBytes';
    await pressButton(page, 'Download');
    await expect(page.getByText(/The file arrived damaged/)).toBeVisible();
    server.behavior = 'complete';
    await pressButton(page, 'Retry');
    await expect(getButton(page, 'Delete')).toBeVisible();

    await page.reload();
    await pressButton(page, 'Settings');
    await expect(page.getByText('Ready')).toBeVisible();
  });

  test('a reload in the middle of a download ends in failed with Retry', async ({ page }) => {
    server.behavior = 'stall';
    await pressButton(page, 'Download');
    await expect(page.getByText('1 MB of 2 MB')).toBeVisible();

    await page.reload();
    await openModelsScreen(page);
    await expect(page.getByText(/The app closed during the download/)).toBeVisible();
    await expect(getButton(page, 'Retry')).toBeVisible();
  });
});

test('Delete all data leaves no name, note or model in any file', async ({ page }) => {
  const shifts = [createWork('Zenobia', MONDAY, '09:00-17:00', { note: 'dentist' })];
  const searchFiles = () =>
    Promise.all(['Zenobia', 'dentist', 'GGUF'].map((text) => isTextStored(page, text)));
  await openApp(page, { employees: ['Zenobia'], shifts, hasModel: true });
  expect(await searchFiles()).toEqual([true, true, true]);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all data');
  await answerDialog(page, 'Delete everything');

  await expect(getButton(page, 'Later')).toBeVisible();
  expect(await searchFiles()).toEqual([false, false, false]);
});
