import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { useLocalization } from '@/shared/i18n';
import { detectScript } from '@/shared/lib';
import {
  BORDER_WIDTH,
  getTextStyle,
  RADIUS,
  SPACE,
  TOUCH_TARGET_SIZE,
  useActiveTheme,
} from '@/shared/theme';

import { createStyles } from '../createStyles';
import { ThemedText } from '../text/ThemedText';

interface Props extends Pick<TextInputProps, 'placeholder' | 'multiline'> {
  label: string;
  value: string;
  /** Marks the main input of a screen with a `>` prompt and a permanent border. */
  hasPrompt?: boolean;
  isInvalid: boolean;
  onChangeText(text: string): void;
  onFocusChange?(isFocused: boolean): void;
}

export function TextField({
  label,
  value,
  hasPrompt,
  isInvalid,
  onFocusChange,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useActiveTheme();
  const { direction, script } = useLocalization();
  const [isFocused, setIsFocused] = useState(false);
  const textStyle: TextStyle = {
    ...getTextStyle('paragraph', value === '' ? script : detectScript(value)),
    // Unlike `Text`, `TextInput` aligns physically.
    textAlign: direction === 'rtl' ? 'right' : 'left',
  };

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View
      style={[
        styles.field,
        (isFocused || hasPrompt) && styles.outlined,
        isInvalid && styles.invalid,
      ]}
    >
      {hasPrompt && (
        <ThemedText aria-hidden script="latin" variant="paragraphBold" style={styles.prompt}>
          {'>'}
        </ThemedText>
      )}
      <TextInput
        {...inputProps}
        aria-label={label}
        value={value}
        scrollEnabled={false}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.disabled}
        selectionHandleColor={colors.foreground}
        cursorColor={colors.foreground}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={[styles.input, textStyle]}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
    backgroundColor: colors.fillLight,
  },
  outlined: { borderColor: colors.foreground },
  invalid: { borderColor: colors.error },
  prompt: { flexShrink: 0, paddingTop: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
    color: colors.foreground,
  },
}));
