import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHADOW_OFFSET, useActiveTheme, type ColorToken } from '@/shared/theme';

/** A hard shadow behind its next sibling. It is a view because `boxShadow` needs Android 9. */
export function OffsetShadow({
  color,
  radius,
}: {
  color: ColorToken;
  radius: number;
}): ReactElement {
  const { colors } = useActiveTheme();
  return <View style={[styles.shadow, { backgroundColor: colors[color], borderRadius: radius }]} />;
}

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    top: SHADOW_OFFSET,
    bottom: -SHADOW_OFFSET,
    start: SHADOW_OFFSET,
    end: -SHADOW_OFFSET,
  },
});
