import type { ReactElement } from 'react';

import { useSaveChange, type UserData } from '@/entities/user-data';
import { useSnackbar } from '@/shared/feedback';
import { getTranslator } from '@/shared/i18n';
import { useExclusiveTask } from '@/shared/lib';
import { usePlatform } from '@/shared/platform';
import { useOverlay } from '@/shared/ui';

import { ImportConfirmDialog } from './ImportConfirmDialog';
import { ImportFailureDialog } from './ImportFailureDialog';
import { pickImportFile, type ImportFailure } from './pickImportFile';

interface Props {
  renderTrigger(startImport: () => void): ReactElement;
  onImported?(): void;
}

/** Picks a file, says what it holds and, once confirmed, replaces all data in one write. */
export function ImportFlow({ renderTrigger, onImported }: Props): ReactElement {
  const services = usePlatform();
  const { showSnackbar } = useSnackbar();
  const { runExclusiveTask } = useExclusiveTask();
  const saveChange = useSaveChange();
  const confirmDialog = useOverlay<UserData>();
  const failureDialog = useOverlay<ImportFailure>();

  async function chooseFile(): Promise<void> {
    const result = await pickImportFile(services);
    if (result === null) {
      return;
    }
    if ('failure' in result) {
      failureDialog.open(result.failure);
    } else {
      confirmDialog.open(result.userData);
    }
  }

  async function replaceUserData(userData: UserData): Promise<void> {
    const settings = { ...userData.settings, onboarded: true };
    if (await saveChange(() => ({ ...userData, settings }))) {
      const t = getTranslator(settings.locale);
      showSnackbar({ text: t('import.done') });
      onImported?.();
    }
  }

  return (
    <>
      {renderTrigger(() => runExclusiveTask(chooseFile))}
      <ImportConfirmDialog overlay={confirmDialog} onConfirm={replaceUserData} />
      <ImportFailureDialog overlay={failureDialog} />
    </>
  );
}
