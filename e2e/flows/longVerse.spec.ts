import { expect, test } from '../support/fixtures';

const LONGEST_VERSE_NOW = '2028-01-07T15:37Z';

test.use({ viewport: { width: 320, height: 568 } });

test('the Add button stays in view under the longest verse', async ({ app }) => {
  await app.open({ data: 'empty', now: LONGEST_VERSE_NOW });

  await expect(app.findControl('Add activity')).toBeInViewport({ ratio: 1 });
});

test('a due reminder comes into view under the longest verse', async ({ app }) => {
  await app.open({ data: 'sample', now: LONGEST_VERSE_NOW });

  await app.advanceClockTo('2028-01-07T16:20Z');

  await expect(app.findControl('Done')).toBeInViewport({ ratio: 1 });
});
