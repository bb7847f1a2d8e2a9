import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACE, useActiveTheme } from '@/shared/theme';
import {
  Artwork,
  createStyles,
  Glyph,
  OffsetShadow,
  PressableArea,
  ThemedText,
  useMeasuredWidth,
} from '@/shared/ui';

const MAX_ILLUSTRATION_HEIGHT = 81;
const ILLUSTRATION_HEIGHT_PER_ROW_WIDTH = 0.23;

interface Props {
  isSelected: boolean;
  onPress(): void;
}

/** Presents the theme of the nearest `PaletteProvider` in its own colours. */
export function ThemeOption({ isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { themeName } = useActiveTheme();
  const styles = useStyles();
  const [width, handleLayout] = useMeasuredWidth();
  const name = t(`theme.name.${themeName}`);
  const description = t(`theme.description.${themeName}`);

  return (
    <View onLayout={handleLayout}>
      {isSelected && <OffsetShadow color="foreground" radius={RADIUS.card} />}
      <View style={[styles.card, isSelected && styles.selected]}>
        <PressableArea
          role="radio"
          aria-checked={isSelected}
          label={`${name}, ${description}`}
          onPress={onPress}
          style={styles.row}
        >
          <View style={styles.texts}>
            <View style={styles.nameLine}>
              <ThemedText variant="heading">{name}</ThemedText>
              {isSelected && <Glyph name="check" />}
            </View>
            <ThemedText variant="detail" color="textSecondary">
              {description}
            </ThemedText>
          </View>
          <Artwork
            kind="illustration"
            height={Math.min(MAX_ILLUSTRATION_HEIGHT, width * ILLUSTRATION_HEIGHT_PER_ROW_WIDTH)}
          />
        </PressableArea>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    borderWidth: BORDER_WIDTH,
    borderColor: colors.fillMedium,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.foreground },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  texts: { maxWidth: '100%' },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
}));
