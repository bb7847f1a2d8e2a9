import { expect, test } from '../support/fixtures';
import { PreviewApp } from '../support/PreviewApp';

test('a swiped row can be deleted and restored', async ({ app }) => {
  await app.open();
  await app.pressControl('Activities', 'tab');
  await app.swipeRow('Work');
  await app.pressControl('Delete Work');
  await expect(app.findControl('Work')).toBeHidden();

  await app.pressControl('Undo');

  await expect(app.findControl('Work')).toBeVisible();
});

test('a row swipes the other way after a live switch to Arabic', async ({ app, page }) => {
  const arabicApp = new PreviewApp(page, { ...app.settings, locale: 'ar' });
  await app.open();
  await app.pressControl('Activities', 'tab');
  await app.pressControl('Settings', 'tab');
  await app.pressControl('Language');
  await app.pressControl('العربية', 'radio');
  await arabicApp.pressControl('رجوع');
  await arabicApp.pressControl('الأنشطة', 'tab');

  await arabicApp.swipeRow('العمل');
  await arabicApp.pressControl('حذف العمل');

  await expect(arabicApp.findControl('العمل')).toBeHidden();
});
