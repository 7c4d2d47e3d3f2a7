import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openApp, pressButton } from './app';
import { TOUR_SEED, tourScreens } from './screenTour';

async function expectNoSeriousViolations(page, screenName) {
  // A sheet that is still sliding in, or a button that is still pressed, has other colours for a moment.
  await expect
    .configure({ soft: true })
    .poll(
      async () => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        return violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${screenName}: ${id}: ${html}`));
      },
      { timeout: 15_000, intervals: [500, 5000] },
    )
    .toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme, axe finds nothing serious`, () => {
    test.use({ colorScheme });

    test('on a fresh install', async ({ page }) => {
      await openApp(page);
      await expectNoSeriousViolations(page, 'onboarding');
      await pressButton(page, 'Later');
      await expect(page.getByText('Add your first employee')).toBeVisible();
      await expectNoSeriousViolations(page, 'emptyWeek');
    });

    test('on any other screen', async ({ page }) => {
      test.slow();
      await openApp(page, TOUR_SEED);
      await tourScreens(page, 'en', (screenName) => expectNoSeriousViolations(page, screenName));
    });
  });
}
