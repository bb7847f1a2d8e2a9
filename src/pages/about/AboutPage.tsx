import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APP_NAME } from '@/shared/config';
import { useTaskRunner } from '@/shared/feedback';
import { usePlatform } from '@/shared/platform';
import { SPACE } from '@/shared/theme';
import {
  Artwork,
  MenuRow,
  Page,
  PixelText,
  ScrollContent,
  Section,
  ThemedText,
  TitleBar,
} from '@/shared/ui';

import { Credits } from './Credits';
import { UpdateMenuRow } from './UpdateMenuRow';

const MARK_SIZE = 56;
const NAME_FONT_SIZE = 24;

export function AboutPage(): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo, externalApps } = usePlatform();
  const runTask = useTaskRunner();

  function shareApp(): Promise<void> {
    return externalApps.shareText(t('about.shareText', { url: deviceInfo.getStoreUrl() }));
  }

  return (
    <Page header={<TitleBar title={t('about.title')} hasBackButton />}>
      <ScrollContent>
        <View style={styles.identity}>
          <Artwork kind="mark" height={MARK_SIZE} />
          <PixelText fontSize={NAME_FONT_SIZE}>{APP_NAME}</PixelText>
          <ThemedText variant="detail" color="textSecondary">
            {t('about.version', { version: deviceInfo.getAppVersion() })}
          </ThemedText>
        </View>

        <View>
          <MenuRow
            icon="share"
            label={t('about.share')}
            onPress={() => runTask(shareApp, t('common.openFailed'))}
          />
          <UpdateMenuRow />
        </View>

        <Credits />

        <Section title={t('about.intentionsTitle')}>
          <ThemedText variant="detail">{t('about.intentionsBody')}</ThemedText>
        </Section>

        <Section title={t('about.privacyTitle')}>
          <ThemedText variant="detail">{t('about.privacyBody')}</ThemedText>
        </Section>
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.md },
});
