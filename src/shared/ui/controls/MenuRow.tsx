import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, type ColorToken, type IconName } from '@/shared/theme';

import { Glyph } from '../graphics/Glyph';
import { AccessoryRow } from '../layout/AccessoryRow';
import { SplitRow } from '../layout/SplitRow';
import { ThemedText } from '../text/ThemedText';
import { PressableArea } from './PressableArea';

const MIN_HEIGHT = 52;

interface Props {
  icon: IconName;
  label: string;
  color?: ColorToken;
  /** The current setting, at the end of the row. */
  value?: string;
  /** A second line under `label`. */
  detail?: string;
  detailColor?: ColorToken;
  hasChevron?: boolean;
  /** A separate control at the end of the row. It replaces the chevron. */
  accessory?: ReactNode;
  onPress(): void;
}

export function MenuRow({
  icon,
  label,
  color,
  value,
  detail,
  detailColor = 'textSecondary',
  hasChevron,
  accessory,
  onPress,
}: Props): ReactElement {
  return (
    <AccessoryRow accessory={accessory}>
      <PressableArea
        label={[label, value, detail].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.row}
      >
        <Glyph name={icon} color={color} />
        <View style={styles.texts}>
          <SplitRow>
            <ThemedText color={color}>{label}</ThemedText>
            {value !== undefined && (
              <ThemedText variant="detail" color="textSecondary">
                {value}
              </ThemedText>
            )}
          </SplitRow>
          {detail !== undefined && (
            <ThemedText variant="detail" color={detailColor}>
              {detail}
            </ThemedText>
          )}
        </View>
        {hasChevron && !accessory && <Glyph name="chevron-right" color="textSecondary" />}
      </PressableArea>
    </AccessoryRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  texts: { flex: 1 },
});
