import { screen } from '@testing-library/react-native';

import { buildActivity, buildUserData } from '../builders';
import { getControl, pressControl, renderApp, runUiTask } from '../support/renderApp';

it.each([
  [['tr', 'en'], 'Türkçe'],
  [['sw', 'fr'], 'Français'],
  [['sw'], 'English'],
])('preselects the first supported language of %j', async (languageCodes, name) => {
  await renderApp({ storedText: null, languageCodes });

  expect(getControl(name, 'radio')).toBeChecked();
});

describe.each([
  ['ur', 'English', 'ltr'],
  ['en', 'العربية', 'rtl'],
])('on a phone set to %s, choosing %s', (languageCode, name, direction) => {
  async function chooseLanguage() {
    const device = await renderApp({ storedText: null, languageCodes: [languageCode] });
    await pressControl(name, 'radio');
    return device;
  }

  it('sets the direction at once', async () => {
    const device = await chooseLanguage();

    expect(screen.getByTestId('app-root')).toHaveStyle({ direction });
    expect(device.services.layoutDirection.direction.getState()).toBe(direction);
  });

  it('keeps the direction after a restart', async () => {
    const device = await chooseLanguage();

    await runUiTask(() => device.killApp());
    await runUiTask(() => device.openApp());

    expect(screen.getByTestId('app-root')).toHaveStyle({ direction });
  });
});

it('applies a theme at once', async () => {
  const device = await renderApp({ storedText: null });
  await pressControl('Continue');

  await pressControl('Layl, Night', 'radio');
  await pressControl('Dark', 'radio');

  expect(screen.getByTestId('app-root')).toHaveStyle({ backgroundColor: '#080C1C' });
  expect(device.services.systemAppearance.appearance).toBe('dark');
});

it.each([
  ['Allow notifications', 0],
  ['Not now', 1],
])('after "%s" shows Today with %i banners', async (buttonName, bannerCount) => {
  const device = await renderApp({
    storedText: null,
    systemSettings: { notificationsAllowed: false },
  });
  device.services.systemSettings.acceptsPermissionPrompt = true;
  await pressControl('Continue');
  await pressControl('Continue');

  await pressControl(buttonName);

  expect(getControl('Today', 'heading')).toBeOnTheScreen();
  expect(screen.queryAllByText('Reminders are off')).toHaveLength(bannerCount);
});

describe('restoring from a file', () => {
  async function restoreFile() {
    const device = await renderApp({ storedText: null });
    device.services.fileTransfer.pickedContent = JSON.stringify(
      buildUserData({ activities: [buildActivity()] }),
    );
    await pressControl('Restore from a file');
    await pressControl('Restore');
    return device;
  }

  it('shows its activities on Today', async () => {
    await restoreFile();

    expect(getControl('Edit Work, 09:00')).toBeOnTheScreen();
  });

  it('asks for the notification permission', async () => {
    const device = await restoreFile();

    expect(device.services.systemSettings.permissionRequestCount).toBe(1);
  });
});
