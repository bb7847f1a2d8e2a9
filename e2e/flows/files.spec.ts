import { readFileSync } from 'node:fs';

import { expect, test } from '../support/fixtures';

test('a downloaded export restores a new install', async ({ app, page }) => {
  await app.open();
  await app.pressControl('Settings', 'tab');
  await app.pressControl('Export data');
  const download = page.waitForEvent('download');
  await app.pressControl('Save to a file');
  const content = readFileSync(await (await download).path());

  await app.open({});
  await app.pickFile('Restore from a file', content);
  await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();

  await expect(app.findControl('Work: Done', 'checkbox')).toBeChecked();
});

test('a UTF-16 file gets a message that names the encoding', async ({ app, page }) => {
  await app.open({});

  await app.pickFile('Restore from a file', Buffer.from('\uFEFF{}', 'utf16le'));

  await expect(page.getByRole('dialog')).toContainText('saved as UTF-8');
});
