import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/shared/feedback';
import { useStackNavigation } from '@/shared/navigation';

import { useHiddenBackground } from './ModalBackground';
import type { OverlayState } from './useOverlay';

interface Props {
  overlay: OverlayState;
  title: string;
  placement: 'center' | 'bottom';
  maxWidth: number;
  /** Mounted only while visible, outside the navigation context of the screen. */
  children: ReactNode;
}

/** The backdrop of a sheet or dialog. A backdrop tap, system back or leaving the screen closes it. */
export function ModalLayer({
  overlay: { isOpen, close },
  title,
  placement,
  maxWidth,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  useHiddenBackground(isOpen);
  useAnnouncement(isOpen ? title : null);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    return navigation.addListener('blur', close);
  }, [isOpen, close, navigation]);

  // Paper splits the style of its surface across two views on iOS, which breaks percentage limits.
  const size = {
    width: Math.min(frame.width, maxWidth),
    maxHeight: frame.height - insets.top - (placement === 'bottom' ? 0 : insets.bottom),
  };

  return (
    <Portal>
      <Modal
        visible={isOpen}
        onDismiss={close}
        overlayAccessibilityLabel={t('common.close')}
        style={styles[placement]}
        contentContainerStyle={styles.surface}
      >
        <View role="dialog" aria-label={title} style={size}>
          {children}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  surface: { shadowColor: 'transparent', shadowOpacity: 0 },
  center: { alignItems: 'center' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end', marginBottom: 0 },
});
