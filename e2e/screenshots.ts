import type { Locale } from '@/shared/i18n';
import type { ThemeName } from '@/shared/theme';

import { screenStates, swipeStates } from './states';
import { test } from './support/fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_TIMEOUT_MS = 600;

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  largeText: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

/** Each variant is `locale-theme-appearance-viewport`. Together they cover the eight palettes. */
const DEFAULT_VARIANTS = [
  'en-fajr-light-phone',
  'en-layl-dark-small',
  'en-sahara-light-tablet',
  'en-zaytun-dark-largeText',
  'ar-zaytun-light-phone',
  'ar-sahara-dark-small',
  'ar-fajr-dark-tablet',
  'ur-layl-light-largeText',
];

type Variant = [Locale, ThemeName, 'light' | 'dark', keyof typeof VIEWPORTS];

for (const variant of process.env.VARIANTS?.split(',') ?? DEFAULT_VARIANTS) {
  const [locale, theme, appearance, viewportName] = variant.split('-') as Variant;

  test.describe(variant, () => {
    test.use({ appSettings: { locale, theme, appearance }, viewport: VIEWPORTS[viewportName] });

    for (const [stateName, openState] of Object.entries({ ...screenStates, ...swipeStates })) {
      test(stateName, async ({ app, page }) => {
        await openState(app);
        await page.mouse.move(0, 0);
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        if (viewportName === 'largeText') {
          await page.evaluate(() => window.doubleTextSize());
        }
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${stateName}.png` });
      });
    }

    for (const data of ['sample', 'empty']) {
      test(`widget-${data}`, async ({ app, page }) => {
        await page.setViewportSize({ width: 1000, height: 900 });
        await app.open({ data });
        for (const size of ['wide', 'small']) {
          await page.getByTestId(`widget-${size}`).screenshot({
            path: `${OUTPUT_DIRECTORY}/${variant}/widget-${data}-${size}.png`,
            omitBackground: true,
            style: 'body { background: none }',
          });
        }
      });
    }
  });
}
