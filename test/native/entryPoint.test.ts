import notifee, { EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildDailyActivity, buildUserData } from '../builders';

const mockLoadNavigation = jest.fn();

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-share', () => ({}));
// Every screen imports this package.
jest.mock('@react-navigation/native', () => mockLoadNavigation());

beforeAll(async () => {
  await AsyncStorage.setItem(
    'nawa.userData',
    JSON.stringify(buildUserData({ activities: [buildDailyActivity()] })),
  );
  jest.useFakeTimers({ now: Date.parse('2027-01-11T05:00Z') });
  require('../../index');
  const [handleBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleBackgroundEvent({ type: EventType.DELIVERED, detail: {} });
});

it('schedules the stored activities through the real adapters on a background event', () => {
  // Jest runs as iOS: eight reminders and the renewal notice.
  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(9);
});

it('loads no screen in a background run', () => {
  expect(mockLoadNavigation).not.toHaveBeenCalled();
});
