import { setPlatform } from '@test/support/setPlatform';

import { deviceInfo } from '../deviceInfo';

jest.mock('react-native-device-info', () => ({ getBundleId: () => 'app.nawa.reminder' }));
jest.mock('react-native-localize', () => ({
  getCountry: () => 'PK',
  getLocales: () => [{ languageCode: 'ur' }, { languageCode: 'en' }],
  uses24HourClock: () => false,
}));

it("lists the phone's languages in order", () => {
  expect(deviceInfo.getLanguageCodes()).toEqual(['ur', 'en']);
});

it('reads the region and the clock format', () => {
  expect(deviceInfo.getRegionalSettings()).toEqual({ regionCode: 'PK', uses24HourClock: false });
});

it.each([
  ['android', 'https://play.google.com/store/apps/details?id=app.nawa.reminder'],
  ['ios', 'https://apps.apple.com/'],
])('links to the %s store', (platform, expectedUrl) => {
  setPlatform(platform);

  expect(deviceInfo.getStoreUrl()).toContain(expectedUrl);
});
