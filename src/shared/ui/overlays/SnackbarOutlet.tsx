import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { SnackbarMessageContext, useSnackbar } from '@/shared/feedback';
import { RADIUS, SPACE } from '@/shared/theme';

import { TextButton } from '../controls/TextButton';
import { createStyles } from '../createStyles';
import { AccessoryRow } from '../layout/AccessoryRow';
import { ThemedText } from '../text/ThemedText';

const MIN_TEXT_WIDTH = 140;

/** Shows the current snackbar while its screen is focused. `SnackbarProvider` times and announces it. */
export function SnackbarOutlet(): ReactElement | null {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const message = useContext(SnackbarMessageContext);
  const { dismissSnackbar } = useSnackbar();
  if (!isFocused || !message) {
    return null;
  }

  const { text, action } = message;
  const actionButton = action && (
    <TextButton
      label={action.label}
      color="background"
      onPress={() => {
        dismissSnackbar(message);
        action.onPress();
      }}
    />
  );

  return (
    <Snackbar
      visible
      duration={Infinity}
      elevation={0}
      accessibilityLiveRegion="none"
      onDismiss={() => dismissSnackbar(message)}
      wrapperStyle={styles.wrapper}
      contentStyle={styles.content}
      style={styles.surface}
    >
      <AccessoryRow accessory={actionButton} minContentWidth={MIN_TEXT_WIDTH}>
        <View style={styles.text}>
          <ThemedText role="alert" variant="detail" color="background">
            {text}
          </ThemedText>
        </View>
      </AccessoryRow>
    </Snackbar>
  );
}

const useStyles = createStyles(colors => ({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  surface: { margin: 0, borderRadius: RADIUS.control, backgroundColor: colors.foreground },
  content: { marginVertical: 0 },
  text: { paddingVertical: SPACE.lg },
}));
