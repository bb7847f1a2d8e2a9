import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '@/shared/theme';

/** Room for an icon and the longest word of any translation. */
const MIN_CONTENT_WIDTH = 190;

interface Props {
  accessory?: ReactNode;
  minContentWidth?: number;
  children: ReactNode;
}

/** Content with a control at its end. The control moves below when both do not fit. */
export function AccessoryRow({
  accessory,
  minContentWidth = MIN_CONTENT_WIDTH,
  children,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      <View style={[styles.content, { flexBasis: minContentWidth * fontScale }]}>{children}</View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
  },
  content: { flexGrow: 1, flexShrink: 1 },
});
