import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isOccurrenceOpen } from '@/entities/occurrence';
import { useSettings, type UserData } from '@/entities/user-data';
import { Card, Dialog, ThemedText, type Overlay } from '@/shared/ui';

interface Props {
  overlay: Overlay<UserData>;
  onConfirm(userData: UserData): void;
}

function countHistoryEntries({ activities, occurrences }: UserData): number {
  const activityIds = new Set(activities.map(activity => activity.id));
  return occurrences.filter(
    occurrence => activityIds.has(occurrence.activityId) && !isOccurrenceOpen(occurrence),
  ).length;
}

export function ImportConfirmDialog({ overlay, onConfirm }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { onboarded } = useSettings();
  const userData = overlay.value;
  if (!userData) {
    return null;
  }

  return (
    <Dialog
      overlay={overlay}
      title={onboarded ? t('import.confirmTitle') : t('import.restoreTitle')}
      body={onboarded ? t('import.confirmBody') : undefined}
      confirmButton={{
        variant: onboarded ? 'destructive' : 'primary',
        label: onboarded ? t('import.replace') : t('import.restore'),
        onPress: () => onConfirm(userData),
      }}
    >
      <Card>
        <View>
          <ThemedText variant="detailBold" isCentered>
            {t('import.activityCount', { count: userData.activities.length })}
          </ThemedText>
          <ThemedText variant="detailBold" isCentered>
            {t('import.historyCount', { count: countHistoryEntries(userData) })}
          </ThemedText>
        </View>
      </Card>
    </Dialog>
  );
}
