import { expect, test } from '@playwright/test';

import { findLayoutProblems } from '../support/findLayoutProblems';

const BROKEN_LAYOUTS = {
  'Broken word': '<p style="width: 30px; overflow-wrap: anywhere">Erinnerungen</p>',
  'Horizontal overflow': '<p style="margin-left: 370px">Erinnerungen</p>',
  Clipped: '<p style="width: 40px; height: 20px; line-height: 20px">one two three</p>',
  Overlap: '<div>one</div><div style="margin-top: -12px">two</div>',
  'Small touch target': '<div role="button" tabindex="0">one</div>',
};

for (const [problem, html] of Object.entries(BROKEN_LAYOUTS)) {
  test(`the layout check reports "${problem}"`, async ({ page }) => {
    await page.setContent(html);

    expect(await page.evaluate(findLayoutProblems)).toContainEqual(
      expect.stringContaining(problem),
    );
  });
}
