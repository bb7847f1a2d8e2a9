import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserDataStore } from '@/entities/user-data';
import { useTaskRunner } from '@/shared/feedback';
import { useExclusiveTask } from '@/shared/lib';
import { usePlatform, type JsonFile } from '@/shared/platform';
import { MenuRow, RaisedButton, Sheet, useOverlay } from '@/shared/ui';

import { createExportFile } from './createExportFile';
import { useSaveFile } from './useSaveFile';

export function ExportMenuRow(): ReactElement {
  const { t } = useTranslation();
  const { fileTransfer, clock } = usePlatform();
  const { isRunning, runExclusiveTask } = useExclusiveTask();
  const store = useUserDataStore();
  const runTask = useTaskRunner();
  const saveFile = useSaveFile();
  const sheet = useOverlay();

  async function exportData(transferFile: (file: JsonFile) => Promise<void>): Promise<void> {
    sheet.close();
    const { userData, today } = store.state.getState();
    const file = createExportFile(userData, clock.getNowMs(), today);
    await runExclusiveTask(() => runTask(() => transferFile(file), t('export.failed')));
  }

  return (
    <>
      <MenuRow
        icon="upload"
        label={t('export.title')}
        value={isRunning ? t('export.busy') : undefined}
        onPress={sheet.open}
      />
      <Sheet overlay={sheet} title={t('export.title')} body={t('export.body')}>
        <RaisedButton
          icon="save"
          label={t('export.saveFile')}
          onPress={() => exportData(saveFile)}
        />
        <RaisedButton
          variant="secondary"
          icon="share"
          label={t('export.share')}
          onPress={() => exportData(file => fileTransfer.shareFile(file))}
        />
      </Sheet>
    </>
  );
}
