import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  USER_DATA_STORAGE_KEY,
  useToday,
  useUserDataState,
  useUserDataStore,
} from '@/entities/user-data';
import { DeleteAllDialog } from '@/features/delete-all-data';
import { useSaveFile } from '@/features/export-data';
import { useTaskRunner } from '@/shared/feedback';
import { usePlatform } from '@/shared/platform';
import { EmptyState, Page, RaisedButton, ScrollContent, useOverlay } from '@/shared/ui';

export function DataRecoveryPage(): ReactElement {
  const { t } = useTranslation();
  const { storage } = usePlatform();
  const store = useUserDataStore();
  const today = useToday();
  const loadFailure = useUserDataState(state => state.loadFailure ?? 'readFailed');
  const runTask = useTaskRunner();
  const saveFile = useSaveFile();
  const deleteDialog = useOverlay();

  function retryLoad(): Promise<void> {
    return store.updateUserData(userData => userData);
  }

  async function saveRawCopy(): Promise<void> {
    const content = await storage.getItem(USER_DATA_STORAGE_KEY);
    await saveFile({ fileName: `nawa-recovery-${today}.json`, content: content ?? '' });
  }

  return (
    <Page>
      <ScrollContent>
        <EmptyState title={t('recovery.title')} body={t(`recovery.reason.${loadFailure}`)} />
        <RaisedButton
          label={t('common.tryAgain')}
          onPress={() => runTask(retryLoad, t('recovery.stillFailing'))}
        />
        <RaisedButton
          variant="secondary"
          label={t('recovery.saveCopy')}
          onPress={() => runTask(saveRawCopy, t('export.failed'))}
        />
        <RaisedButton
          variant="destructive"
          label={t('recovery.startOver')}
          onPress={deleteDialog.open}
        />
      </ScrollContent>
      <DeleteAllDialog overlay={deleteDialog} />
    </Page>
  );
}
