import { AccessibilityInfo, Appearance, I18nManager } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import Share from 'react-native-share';

import {
  createScreenReader,
  externalApps,
  haptics,
  layoutDirection,
  systemAppearance,
} from '../systemUi';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

it.each([
  ['rtl', true],
  ['ltr', false],
])('stores the direction %s for the next launch', (direction, isRtl) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  layoutDirection.setDirection(direction);

  expect(allowRtl).toHaveBeenLastCalledWith(isRtl);
  expect(forceRtl).toHaveBeenLastCalledWith(isRtl);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the appearance %s as %s', (appearance, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  systemAppearance.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});

it('plays a light impact', () => {
  haptics.playLightImpact();

  expect(trigger).toHaveBeenCalledWith('impactLight');
});

it('shares text without failing on cancellation', async () => {
  await externalApps.shareText('Nawa');

  expect(Share.open).toHaveBeenCalledWith({ message: 'Nawa', failOnCancel: false });
});

it('notices a screen reader that starts later', () => {
  const screenReader = createScreenReader();
  const [, emitChange] = AccessibilityInfo.addEventListener.mock.lastCall;

  emitChange(true);

  expect(screenReader.isEnabled()).toBe(true);
});
