import type { ReactElement } from 'react';
import { FAB } from 'react-native-paper';

import { ADD_BUTTON_SIZE, useActiveTheme } from '@/shared/theme';

import { createStyles } from '../createStyles';
import { Glyph } from '../graphics/Glyph';

function renderIcon(): ReactElement {
  return <Glyph name="plus" color="background" />;
}

export function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const styles = useStyles();
  const { colors } = useActiveTheme();

  return (
    <FAB
      accessibilityLabel={label}
      icon={renderIcon}
      mode="flat"
      animated={false}
      customSize={ADD_BUTTON_SIZE}
      color={colors.background}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const useStyles = createStyles(colors => ({
  button: {
    alignSelf: 'flex-end',
    borderRadius: ADD_BUTTON_SIZE / 2,
    backgroundColor: colors.foreground,
  },
}));
