import { LOCALES } from '@/shared/i18n';

import { screenStates } from './states';
import { findLayoutProblems } from './support/findLayoutProblems';
import { expect, test } from './support/fixtures';

test.use({ contextOptions: { reducedMotion: 'reduce' }, viewport: { width: 320, height: 568 } });

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ appSettings: { locale, theme: 'fajr', appearance: 'light' } });

    for (const [stateName, openState] of Object.entries(screenStates)) {
      test(`${stateName} fits`, async ({ app, page }) => {
        const findProblems = () => page.evaluate(findLayoutProblems);
        await openState(app);

        await expect.poll(findProblems, { message: 'at 320×568' }).toEqual([]);

        await page.setViewportSize({ width: 390, height: 844 });
        await expect.poll(findProblems, { message: 'at 390×844' }).toEqual([]);

        await page.evaluate(() => window.doubleTextSize());
        await expect.poll(findProblems, { message: 'at 390×844 with 200% text' }).toEqual([]);
      });
    }
  });
}
