import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/shared/theme';

import { ButtonRow } from '../controls/ButtonRow';
import { RaisedButton, type RaisedButtonProps } from '../controls/RaisedButton';
import { Card } from '../layout/Card';
import { ThemedText } from '../text/ThemedText';
import { ModalLayer } from './ModalLayer';
import type { OverlayState } from './useOverlay';

const MAX_WIDTH = 350;

interface Props {
  overlay: OverlayState;
  title: string;
  body?: string;
  /** Closes the dialog, then runs. Destructive by default. Without it the only button is Close. */
  confirmButton?: RaisedButtonProps;
  children?: ReactNode;
}

export function Dialog({ overlay, title, body, confirmButton, children }: Props): ReactElement {
  const { t } = useTranslation();

  function handleConfirm(): void {
    overlay.close();
    confirmButton?.onPress();
  }

  return (
    <ModalLayer overlay={overlay} title={title} placement="center" maxWidth={MAX_WIDTH}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.margins}
      >
        <Card isRaised style={styles.card}>
          <View style={styles.texts}>
            <ThemedText role="heading" variant="heading" isCentered>
              {title}
            </ThemedText>
            {body !== undefined && (
              <ThemedText variant="detail" color="textSecondary" isCentered>
                {body}
              </ThemedText>
            )}
            {children}
          </View>
          <ButtonRow>
            <RaisedButton
              variant="secondary"
              label={confirmButton ? t('common.cancel') : t('common.close')}
              onPress={overlay.close}
            />
            {confirmButton && (
              <RaisedButton variant="destructive" {...confirmButton} onPress={handleConfirm} />
            )}
          </ButtonRow>
        </Card>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  // Yoga would otherwise stretch the scroll view to the maximum height of its parent.
  scrollView: { flexGrow: 0 },
  margins: { padding: SPACE.md },
  card: { gap: SPACE.xl, paddingVertical: SPACE.xl },
  texts: { gap: SPACE.sm },
});
