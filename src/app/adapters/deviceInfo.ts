import { Platform } from 'react-native';
import { getBundleId, getVersion } from 'react-native-device-info';
import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';

import { APP_NAME, APP_STORE_ID } from '@/shared/config';
import type { DeviceInfo } from '@/shared/platform';

export const deviceInfo: DeviceInfo = {
  getAppVersion: () => getVersion(),

  getStoreUrl() {
    if (Platform.OS === 'android') {
      return `https://play.google.com/store/apps/details?id=${getBundleId()}`;
    }
    return APP_STORE_ID === null
      ? `https://apps.apple.com/search?term=${APP_NAME}`
      : `https://apps.apple.com/app/id${APP_STORE_ID}`;
  },

  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),

  getRegionalSettings: () => ({ regionCode: getCountry(), uses24HourClock: uses24HourClock() }),
};
