import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/shared/feedback';
import { usePlatform, type JsonFile } from '@/shared/platform';

/** Returns a function that opens the system save dialog and confirms a completed save. */
export function useSaveFile(): (file: JsonFile) => Promise<void> {
  const { t } = useTranslation();
  const { fileTransfer } = usePlatform();
  const { showSnackbar } = useSnackbar();

  return async file => {
    if ((await fileTransfer.saveFile(file)) === 'saved') {
      showSnackbar({ text: t('export.saved') });
    }
  };
}
