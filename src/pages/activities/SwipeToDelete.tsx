import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useLocalization } from '@/shared/i18n';
import { SPACE, useActiveTheme } from '@/shared/theme';
import { Glyph, PressableArea, ThemedText } from '@/shared/ui';

const MIN_ACTION_WIDTH = 88;

interface Props {
  deleteLabel: string;
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  onDelete(): void;
  children: ReactNode;
}

/** Reveals a Delete button at the end side when `children` is swiped toward the start side. */
export function SwipeToDelete({
  deleteLabel,
  isOpen,
  onOpenChange,
  onDelete,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useActiveTheme();
  const { direction } = useLocalization();
  // `ReanimatedSwipeable` lays its actions out for the direction at launch, so its container keeps
  // that direction and only the content follows a language switch.
  const launchDirection = I18nManager.isRTL ? 'rtl' : 'ltr';

  function renderDeleteAction(): ReactElement {
    return (
      <PressableArea
        label={deleteLabel}
        aria-hidden={!isOpen}
        disabled={!isOpen}
        onPress={onDelete}
        style={[styles.action, { backgroundColor: colors.error }]}
      >
        <Glyph name="trash" color="background" />
        <ThemedText variant="detailBold" color="background">
          {t('common.delete')}
        </ThemedText>
      </PressableArea>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={direction === 'rtl' ? renderDeleteAction : undefined}
      renderRightActions={direction === 'ltr' ? renderDeleteAction : undefined}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableWillOpen={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
      containerStyle={{ direction: launchDirection }}
      childrenContainerStyle={{ direction, backgroundColor: colors.background }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: MIN_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: 0,
  },
});
