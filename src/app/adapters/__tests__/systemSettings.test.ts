import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';

import { setPlatform } from '@test/support/setPlatform';

import { systemSettings } from '../notifee/systemSettings';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

function setAuthorization(statusName) {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[statusName],
    android: { alarm: AndroidNotificationSetting.DISABLED },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  // notifee's own mock lacks this method.
  notifee.openAlarmPermissionSettings = jest.fn();
});

it.each([
  ['android', 34, 'DENIED', { notificationsAllowed: false, exactAlarmsAllowed: false }],
  ['android', 30, 'AUTHORIZED', { notificationsAllowed: true, exactAlarmsAllowed: null }],
  ['ios', '18.0', 'NOT_DETERMINED', { notificationsAllowed: false, exactAlarmsAllowed: null }],
])(
  'reads the permissions on %s %s with the status %s',
  async (platform, version, statusName, expectedStatus) => {
    setPlatform(platform, version);
    setAuthorization(statusName);

    expect(await systemSettings.getPermissionStatus()).toMatchObject(expectedStatus);
  },
);

it('reports a blocked channel', async () => {
  notifee.isChannelBlocked.mockImplementationOnce(async channelId => channelId === 'reminders');

  expect(await systemSettings.getPermissionStatus()).toMatchObject({ channelBlocked: true });
});

it.each([
  ['AutoStartManagementActivity', 'Xiaomi'],
  [null, null],
])('with the power activity %s reports the vendor %s', async (activity, powerManagerVendor) => {
  notifee.isBatteryOptimizationEnabled.mockResolvedValueOnce(true);
  notifee.getPowerManagerInfo.mockResolvedValueOnce({ manufacturer: 'Xiaomi', activity });

  expect(await systemSettings.getPowerStatus()).toEqual({
    batteryOptimized: true,
    powerManagerVendor,
  });
});

it.each([
  ['notifications', 'openNotificationSettings', []],
  ['channel', 'openNotificationSettings', ['reminders']],
  ['exactAlarms', 'openAlarmPermissionSettings', []],
  ['battery', 'openBatteryOptimizationSettings', []],
  ['vendorPower', 'openPowerManagerSettings', []],
])('opens the %s screen with %s', async (screen, libraryMethod, parameters) => {
  await systemSettings.openScreen(screen);

  expect(notifee[libraryMethod]).toHaveBeenCalledWith(...parameters);
});

it.each([
  ['NOT_DETERMINED', notifee.requestPermission],
  ['DENIED', Linking.openSettings],
])('fixes the iOS status %s', async (statusName, expectedCall) => {
  setPlatform('ios');
  setAuthorization(statusName);

  await systemSettings.openScreen('notifications');

  expect(expectedCall).toHaveBeenCalledTimes(1);
});
