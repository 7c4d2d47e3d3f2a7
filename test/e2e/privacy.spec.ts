import { expect, test } from '@playwright/test';

import { MODEL_URL } from '../../dev/browser/modelUrls';
import { getButton, openApp, pressButton } from './app';
import { downloadFile, dropFile } from './files';

/** The page, its scripts and images, and the model with its description. */
const OWN_FILE_PATH = /^\/$|\.(js|bundle|wasm|png)$|^\/assets\/|^\/model\//;

test('a week’s work requests only the app’s own files and the model', async ({ page, context, baseURL }) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  await openApp(page);

  await pressButton(page, 'Download now');
  await pressButton(page, 'Add your first employee');
  await page.getByLabel('Names').fill('Zenobia\nBen');
  await pressButton(page, 'Add');
  await expect(page.getByLabel('Names')).toHaveValue('');
  await page.getByRole('link', { name: /back/i }).click();

  await pressButton(page, 'Ben, Monday 11 January, add a shift');
  await pressButton(page, 'Save');
  await page.getByLabel('Tell me the change…').fill('Zenobia works 10 to 6 on Tuesday');
  await pressButton(page, 'Send');
  await pressButton(page, 'Apply all');
  await expect(getButton(page, /^Zenobia, Tuesday 12 January, work/)).toBeVisible();

  await pressButton(page, 'Share');
  for (const format of [/^Picture/, /^Calendar file/]) {
    await pressButton(page, format);
    await downloadFile(page, 'Share');
    await page.getByRole('link', { name: /back/i }).click();
  }
  const roster = await downloadFile(page, 'Share file');
  await dropFile(page, roster.bytes, roster.name);
  await expect(page.getByRole('heading', { name: /^Import/ })).toBeVisible();

  const unexpectedRequests = requests.filter((request) => {
    const { protocol, origin, pathname, href } = new URL(request.url());
    if (protocol === 'blob:' || protocol === 'data:') return false;
    return (
      request.method() !== 'GET' ||
      origin !== baseURL ||
      !OWN_FILE_PATH.test(pathname) ||
      href.includes('Zenobia')
    );
  });
  expect(unexpectedRequests.map((request) => request.url())).toEqual([]);
  expect(requests.filter((request) => request.url().endsWith(MODEL_URL))).toHaveLength(1);
});
