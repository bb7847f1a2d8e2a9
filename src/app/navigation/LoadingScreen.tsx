import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LAUNCH_MARK_SIZE } from '@/shared/theme';
import { Artwork } from '@/shared/ui';

/** Continues the native launch screen until storage has been read. */
export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.screen}>
      <Artwork kind="mark" height={LAUNCH_MARK_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
