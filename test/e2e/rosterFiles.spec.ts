import { expect, test } from '@playwright/test';

import { createRoster, toJsonBytes } from '../support/rosterJson';
import { createWork, THURSDAY } from '../support/seeds';
import { SHARED_WEEK_LABELS, SHARED_WEEK_SEED } from '../support/sharedWeek';
import { getButton, openApp, pressButton } from './app';
import { downloadFile, dropFile, pickFile } from './files';

const ANA_THURSDAY = createWork('Ana', THURSDAY, '08:00-12:00');

async function expectSharedWeek(page) {
  for (const label of SHARED_WEEK_LABELS) await expect(getButton(page, label)).toBeVisible();
  await expect(getButton(page, /, work, /)).toHaveCount(SHARED_WEEK_LABELS.length);
}

test('9. Share and import', async ({ page: sender, browser }) => {
  await openApp(sender, SHARED_WEEK_SEED);
  await pressButton(sender, 'Share');
  const file = await downloadFile(sender, 'Share file');

  // A page from `browser.newPage` has a context, and so a database, of its own.
  const receiver = await browser.newPage();
  await openApp(receiver, { employees: ['Ana'], shifts: [ANA_THURSDAY] });
  await dropFile(receiver, file.bytes, file.name);
  await expect(receiver.getByLabel('New: 5')).toBeVisible();
  await pressButton(receiver, 'Replace this week');

  await expectSharedWeek(receiver);
  await receiver.close();
});

test('10. Bad file', async ({ page }) => {
  await openApp(page, SHARED_WEEK_SEED);
  const bytes = toJsonBytes(createRoster([ANA_THURSDAY])).slice(0, -20);

  await pressButton(page, 'Settings');
  await pickFile(page, 'Import from file', { name: 'week.roster', bytes });

  await expect(page.getByText("This roster file isn't supported.")).toBeVisible();
  await page.reload();
  await expectSharedWeek(page);
});

test('a backup moves everything to a fresh install', async ({ page: oldPhone, browser }) => {
  await openApp(oldPhone, SHARED_WEEK_SEED);
  await pressButton(oldPhone, 'Settings');
  const file = await downloadFile(oldPhone, /^Save a backup/);

  const newPhone = await browser.newPage();
  await openApp(newPhone);
  await pressButton(newPhone, 'Later');
  await pressButton(newPhone, 'Settings');
  await pickFile(newPhone, 'Restore a backup', file);
  await pressButton(newPhone, 'Restore');

  await expectSharedWeek(newPhone);
  await newPhone.close();
});
