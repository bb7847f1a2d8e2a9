import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/shared/i18n';
import { useStackNavigation } from '@/shared/navigation';
import { ICON_SIZE, PAGE_MARGIN, SCRIPT_FONTS, TOUCH_TARGET_SIZE } from '@/shared/theme';

import { GlyphButton } from '../controls/GlyphButton';
import { FittedPixelText } from '../text/PixelText';
import { ThemedText } from '../text/ThemedText';

const MIN_HEIGHT = 56;
const PIXEL_TITLE_SIZE = 18;

/** Aligns the glyph of a button, rather than its touch target, with the page margin. */
const BUTTON_OVERHANG = (TOUCH_TARGET_SIZE - ICON_SIZE) / 2;

interface Props {
  title: string;
  hasBackButton?: boolean;
  action?: ReactNode;
}

export function TitleBar({ title, hasBackButton, action }: Props): ReactElement {
  const { t } = useTranslation();
  const { script } = useLocalization();
  const navigation = useStackNavigation();

  return (
    <View style={styles.bar}>
      {hasBackButton && (
        <View style={styles.backButton}>
          <GlyphButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
        </View>
      )}
      {script === 'latin' ? (
        <FittedPixelText role="heading" fontSize={PIXEL_TITLE_SIZE}>
          {title}
        </FittedPixelText>
      ) : (
        <ThemedText
          role="heading"
          style={[styles.title, { fontFamily: SCRIPT_FONTS[script].title }]}
        >
          {title}
        </ThemedText>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: PAGE_MARGIN,
  },
  backButton: { marginStart: -BUTTON_OVERHANG, marginEnd: 2 },
  title: { flex: 1, fontSize: 24, lineHeight: 40 },
  action: { marginEnd: -BUTTON_OVERHANG },
});
