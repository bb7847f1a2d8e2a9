import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FAB } from 'react-native-paper';

import { ADD_BUTTON_SIZE, BORDER_WIDTH, useActiveTheme } from '@/shared/theme';

import { createStyles } from '../createStyles';
import { Glyph } from '../graphics/Glyph';

function renderIcon(): ReactElement {
  return <Glyph name="plus" color="background" />;
}

export function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const styles = useStyles();
  const { colors } = useActiveTheme();

  return (
    <View style={styles.ring}>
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
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // Separates the button from switches and chips of the same colour that scroll under it.
  ring: {
    alignSelf: 'flex-end',
    margin: -BORDER_WIDTH,
    padding: BORDER_WIDTH,
    borderRadius: ADD_BUTTON_SIZE,
    backgroundColor: colors.background,
  },
  button: {
    borderRadius: ADD_BUTTON_SIZE / 2,
    backgroundColor: colors.foreground,
  },
}));
