import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACE } from '@/shared/theme';

import { createStyles } from '../createStyles';
import { OffsetShadow } from './OffsetShadow';

interface Props {
  /** A screen has at most one raised card, on what matters now. */
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isRaised = false, style, children }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View>
      {isRaised && <OffsetShadow color="foreground" radius={RADIUS.card} />}
      <View style={[styles.card, isRaised && styles.raised, style]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.fillLight,
  },
  raised: {
    borderWidth: BORDER_WIDTH,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
}));
