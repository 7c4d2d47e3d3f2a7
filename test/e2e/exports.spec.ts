import { read, utils } from '@e965/xlsx';
import { expect, test } from '@playwright/test';
import { convertIcsCalendar } from 'ts-ics';

import { createCafeSeed } from '../../dev/samples/cafe';
import { createWardSeed } from '../../dev/samples/ward';
import { createI18n } from '../../src/i18n/createI18n';
import { createWork, MONDAY } from '../support/seeds';
import { getButton, openApp, pressButton } from './app';
import { downloadFile } from './files';

async function openExport(page, formatName) {
  await pressButton(page, 'Share');
  await pressButton(page, new RegExp(`^${formatName}`));
}

/** Decodes a PNG in the page, and returns its size and the colour of its first pixel. */
function inspectPicture(page, bytes) {
  return page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(image, 0, 0);
    return {
      width: image.width,
      height: image.height,
      background: [...context.getImageData(0, 0, 1, 1).data],
    };
  }, bytes.toString('base64'));
}

test.describe('in dark mode', () => {
  test.use({ colorScheme: 'dark' });

  test('32 people are exported as two light pictures of at most 9:16', async ({ page }) => {
    await openApp(page, createWardSeed(MONDAY));
    await openExport(page, 'Picture');
    for (const pictureNumber of [1, 2]) {
      const { bytes } = await downloadFile(page, `Share picture ${pictureNumber} of 2`);
      const { width, height, background } = await inspectPicture(page, bytes);
      expect({ width, background }).toEqual({ width: 1680, background: [255, 255, 255, 255] });
      expect(height / width).toBeLessThanOrEqual(16 / 9);
    }
  });
});

for (const uiLang of ['en', 'ja', 'ar']) {
  test(`in ${uiLang}, the PDF of 32 people prints on two landscape pages`, async ({ page, context }) => {
    const seed = createWardSeed(MONDAY);
    const { t } = createI18n(uiLang);
    await openApp(page, { ...seed, settings: { ...seed.settings, uiLang, clock24: true } });
    await pressButton(page, t('week.share'));
    await page.getByText(t('share.format.pdf'), { exact: true }).click();
    await pressButton(page, t('share.submit'));

    const printPage = await context.newPage();
    await printPage.setContent(await page.locator('#print-view').getAttribute('srcdoc'));
    const pdf = (await printPage.pdf({ preferCSSPageSize: true })).toString('latin1');
    const pageSizes = [...pdf.matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)];
    expect(pageSizes.map(([, width, height]) => Number(width) > Number(height))).toEqual([true, true]);
  });
}

test('the calendar has an event for each shift', async ({ page }) => {
  await openApp(page, createCafeSeed(MONDAY));
  await openExport(page, 'Calendar file');
  const { bytes } = await downloadFile(page, 'Share');
  expect(convertIcsCalendar(undefined, bytes.toString()).events).toHaveLength(28);
});

test('the payroll workbook has a row for each shift and for each person', async ({ page }) => {
  await openApp(page, createCafeSeed(MONDAY));
  await openExport(page, 'Payroll');
  const { Sheets } = read((await downloadFile(page, 'Share')).bytes);
  expect([Sheets.Shifts, Sheets.Totals].map((sheet) => utils.sheet_to_json(sheet).length)).toEqual([28, 9]);
});

test.describe('after a shared shift was deleted', () => {
  const EXPECTED_CHANGE = /Ana\s+Mon.*11.*→ No shift/;

  /** Shares a message, waits until that is recorded, and returns to the week. */
  async function shareMessage(page, formatName) {
    await openExport(page, formatName);
    const { bytes } = await downloadFile(page, 'Share');
    await expect(getButton(page, 'Share')).toBeEnabled();
    const backButton = page.getByLabel(/back/i).filter({ visible: true });
    await backButton.click();
    await backButton.click();
    return bytes.toString();
  }

  test.beforeEach(async ({ page }) => {
    await openApp(page, { employees: ['Ana'], shifts: [createWork('Ana', MONDAY, '09:00-17:00')] });
    await shareMessage(page, 'Text message');
    await pressButton(page, /^Ana, .*, work/);
    await pressButton(page, 'Delete');
  });

  test('"What changed" lists it', async ({ page }) => {
    expect(await shareMessage(page, 'What changed')).toMatch(EXPECTED_CHANGE);
  });

  test('an earlier share still shows it after the changes were shared', async ({ page }) => {
    await shareMessage(page, 'What changed');
    await openExport(page, 'What changed');
    await expect(page.getByText('Nothing has changed')).toBeVisible();
    await pressButton(page, /^Since: /);
    await getButton(page, /^(?!Since).*2027, /)
      .last()
      .click();
    await expect(page.getByText(EXPECTED_CHANGE)).toBeVisible();
  });
});
