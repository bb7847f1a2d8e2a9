import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 1100, height: 900 } });

test('a reminder is delivered, snoozed, done, and still done after a reload', async ({
  app,
  page,
}) => {
  const shade = page.getByRole('region', { name: 'Notification shade' });
  const jumpButton = page.getByRole('button', { name: 'Jump to next reminder' });
  await page.goto('/');
  await app.pressControl('Continue');
  await app.pressControl('Continue');
  await app.pressControl('Allow notifications');
  await app.pressControl('Add activity');
  await app.pressControl('Save');

  await jumpButton.click();
  await expect(shade).toContainText('08:50:00');

  await shade.getByRole('button', { name: 'In 5 min' }).click();
  await jumpButton.click();
  await expect(shade).toContainText('08:55:');

  await shade.getByRole('button', { name: 'Done' }).click();
  await page.reload();
  await expect(app.findControl('Work: Done', 'checkbox')).toBeChecked();
});

test('system back during the discard sheet returns to the form', async ({ app, page }) => {
  const backButton = page.getByRole('button', { name: 'System back' });
  await app.open({ data: 'empty' });
  await app.pressControl('Add activity');
  await app.fillField('Name', 'Office');
  await backButton.click();
  await expect(app.findControl('Keep editing')).toBeVisible();

  await backButton.click();

  await expect(app.findControl('Name', 'textbox')).toHaveValue('Office');
});

test('a click on the widget opens Today', async ({ app, page }) => {
  await app.open();
  await app.pressControl('History');

  await page.getByTestId('widget-wide').click();

  await expect(app.findControl('Today', 'heading')).toBeVisible();
});
