import { AccessibilityInfo, Appearance, I18nManager, Linking } from 'react-native';
import { trigger as triggerHaptic } from 'react-native-haptic-feedback';
import Share from 'react-native-share';

import type {
  ExternalApps,
  Haptics,
  LayoutDirection,
  ScreenReader,
  SystemAppearance,
} from '@/shared/platform';

export const externalApps: ExternalApps = {
  openUrl: url => Linking.openURL(url),
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};

export const haptics: Haptics = {
  playLightImpact: () => triggerHaptic('impactLight'),
};

export const layoutDirection: LayoutDirection = {
  setDirection(direction) {
    // `allowRTL(false)` keeps a left-to-right language from mirroring on a right-to-left phone.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};

export const systemAppearance: SystemAppearance = {
  setAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};

export function createScreenReader(): ScreenReader {
  let isEnabled = false;

  function setEnabled(value: boolean): void {
    isEnabled = value;
  }

  void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);

  return {
    isEnabled: () => isEnabled,
    // Without `queue`, VoiceOver drops an announcement when its focus moves.
    announce: message =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  };
}
