import { expect, test } from '../support/fixtures';
import { PreviewApp } from '../support/PreviewApp';

test('a swiped row can be deleted and restored', async ({ app }) => {
  await app.open();
  await app.press('Activities', 'tab');
  await app.swipeRow('Work');
  await app.press('Delete Work');
  await expect(app.findControl('Work')).toBeHidden();

  await app.press('Undo');

  await expect(app.findControl('Work')).toBeVisible();
});

test('a row swipes the other way after a live switch to Arabic', async ({ app, page }) => {
  const arabicApp = new PreviewApp(page, { ...app.settings, locale: 'ar' });
  await app.open();
  await app.press('Activities', 'tab');
  await app.press('Settings', 'tab');
  await app.press('Language');
  await app.press('العربية', 'radio');
  await arabicApp.press('رجوع');
  await arabicApp.press('الأنشطة', 'tab');

  await arabicApp.swipeRow('العمل');
  await arabicApp.press('حذف العمل');

  await expect(arabicApp.findControl('العمل')).toBeHidden();
});
