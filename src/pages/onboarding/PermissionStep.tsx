import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getIntentionTemplate } from '@/entities/activity';
import { changeSettings, useSaveChange } from '@/entities/user-data';
import { useHealthFixes } from '@/features/fix-reminder-health';
import { APP_NAME } from '@/shared/config';
import { useLocalization } from '@/shared/i18n';
import { useExclusiveTask } from '@/shared/lib';
import { SPACE } from '@/shared/theme';
import {
  Artwork,
  Card,
  Page,
  RaisedButton,
  ScrollContent,
  TextButton,
  ThemedText,
} from '@/shared/ui';

import { StepHeader } from './StepHeader';

const ILLUSTRATION_HEIGHT = 135;
const MARK_SIZE = 14;
const EXAMPLE_TIME = '08:50';

function NotificationExample(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useLocalization();

  return (
    <Card isRaised>
      <View style={styles.source}>
        <Artwork kind="mark" height={MARK_SIZE} />
        <ThemedText variant="detail" color="textSecondary">
          {`${APP_NAME} · ${formatTime(EXAMPLE_TIME)}`}
        </ThemedText>
      </View>
      <View>
        <ThemedText variant="heading">{t('category.work')}</ThemedText>
        <ThemedText variant="detail">{getIntentionTemplate('work', t)}</ThemedText>
      </View>
      <View aria-hidden style={styles.actions}>
        <ThemedText variant="detailBold">{t('notification.done')}</ThemedText>
        <ThemedText variant="detailBold">{t('notification.snooze')}</ThemedText>
      </View>
    </Card>
  );
}

export function PermissionStep(): ReactElement {
  const { t } = useTranslation();
  const { requestNotificationPermission } = useHealthFixes();
  const { runExclusiveTask } = useExclusiveTask();
  const saveChange = useSaveChange();

  async function finishOnboarding(): Promise<void> {
    await saveChange(changeSettings({ onboarded: true }));
  }

  async function allowNotifications(): Promise<void> {
    await requestNotificationPermission();
    await finishOnboarding();
  }

  return (
    <Page
      header={<StepHeader step={3} title={t('onboarding.permissionTitle')} />}
      footer={
        <>
          <RaisedButton
            label={t('onboarding.allow')}
            onPress={() => runExclusiveTask(allowNotifications)}
          />
          <TextButton
            variant="paragraphBold"
            label={t('common.notNow')}
            onPress={finishOnboarding}
          />
        </>
      }
    >
      <ScrollContent>
        <ThemedText color="textSecondary">{t('onboarding.permissionBody')}</ThemedText>
        <View style={styles.example}>
          <View style={styles.illustration}>
            <Artwork kind="illustration" height={ILLUSTRATION_HEIGHT} />
          </View>
          <NotificationExample />
        </View>
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  example: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xxl, paddingBottom: SPACE.xxl },
  illustration: { alignItems: 'center' },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xxl, paddingTop: SPACE.xs },
});
