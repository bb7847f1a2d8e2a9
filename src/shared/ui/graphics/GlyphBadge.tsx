import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { BADGE_SIZE } from '@/shared/theme';

import { createStyles } from '../createStyles';
import { Glyph } from './Glyph';

export function GlyphBadge(glyphProps: ComponentProps<typeof Glyph>): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.badge}>
      <Glyph {...glyphProps} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.fillMedium,
  },
}));
