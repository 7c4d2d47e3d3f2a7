import { expect, test } from '@playwright/test';

import { LANGUAGES } from '../../src/schedule/languages';
import { getButton, openApp, pressButton } from './app';
import { TOUR_SEED, tourScreens } from './screenTour';

/** The tour's own data, product names and file formats. */
const UNTRANSLATED_WORDS =
  /^(Maximiliane|Featherstonehaugh|Okonkwo|Senior|Early|Corner|Shift|Reader|Excel|Apple|Google|Outlook)$/;

test('11. Language', async ({ page }) => {
  test.slow();
  await openApp(page, TOUR_SEED);

  await pressButton(page, 'Settings');
  await pressButton(page, /^Language/);
  await pressButton(page, '日本語');
  await page.getByText('Deutsch').waitFor({ state: 'detached' });
  await page.getByLabel(/back$/).click();

  await expect(getButton(page, /1月11日 – 17日/)).toBeVisible();
  await tourScreens(page, 'ja', async (screenName) => {
    if (screenName === 'language') return;
    const latinWords = (await page.locator('body').innerText()).match(/[A-Za-z]{4,}/g) ?? [];
    expect
      .soft(
        latinWords.filter((word) => !UNTRANSLATED_WORDS.test(word)),
        screenName,
      )
      .toEqual([]);
  });
});

test('Arabic mirrors the week', async ({ page }) => {
  await openApp(page, { employees: ['Ana'], settings: { uiLang: 'ar' } });
  const cells = getButton(page, /^Ana/);
  expect((await cells.first().boundingBox()).x).toBeGreaterThan((await cells.last().boundingBox()).x);
});

/** Runs in the page. Finds text that is cut off by its own box or by the screen's sides. */
function listClippedTexts() {
  return [...document.querySelectorAll('#root [dir="auto"]:not(input, textarea)')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      const isCutVertically =
        getComputedStyle(element).overflowY !== 'visible' && element.scrollHeight > element.clientHeight + 4;
      return (
        width > 0 &&
        (left < -1 ||
          right > innerWidth + 1 ||
          element.scrollWidth > element.clientWidth + 1 ||
          isCutVertically)
      );
    })
    .map((element) => element.textContent);
}

for (const language of LANGUAGES) {
  test(`no text is clipped in ${language} on a narrow phone with a 12-hour clock`, async ({ page }) => {
    test.slow();
    await page.setViewportSize({ width: 320, height: 680 });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openApp(page, {
      ...TOUR_SEED,
      settings: { ...TOUR_SEED.settings, uiLang: language, clock24: false },
    });
    await tourScreens(page, language, async (screenName) => {
      // A preview is scaled to the screen one frame after it is laid out.
      await expect.poll(() => page.evaluate(listClippedTexts), { message: screenName }).toEqual([]);
    });
  });
}
