import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canShowNotifications, useReminderHealth } from '@/entities/reminder-health';
import { useInstantFormatter, useUserDataStore } from '@/entities/user-data';
import { useAnnouncement } from '@/shared/feedback';
import { RaisedButton, ThemedText } from '@/shared/ui';

export function TestReminderControl(): ReactElement {
  const { t } = useTranslation();
  const store = useUserDataStore();
  const formatInstant = useInstantFormatter();
  const isAllowed = useReminderHealth(canShowNotifications);
  const pendingAtMs = useReminderHealth(health => health.testReminderAtMs);

  const pendingText =
    pendingAtMs === null ? null : t('health.testPending', { time: formatInstant(pendingAtMs) });
  const disabledReason = isAllowed ? pendingText : t('health.testBlocked');
  useAnnouncement(pendingText);

  return (
    <>
      {disabledReason !== null && (
        <ThemedText variant="detail" color="textSecondary" isCentered>
          {disabledReason}
        </ThemedText>
      )}
      <RaisedButton
        variant="secondary"
        icon="bell-ring"
        label={t('health.sendTest')}
        disabled={disabledReason !== null}
        onPress={() => store.rebuildWindow({ sendTestReminder: true })}
      />
    </>
  );
}
