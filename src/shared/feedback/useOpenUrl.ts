import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/shared/platform';

import { useTaskRunner } from './useTaskRunner';

/** Returns a function that opens a URL in another app, or shows an error. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { externalApps } = usePlatform();
  const runTask = useTaskRunner();
  return url => runTask(() => externalApps.openUrl(url), t('common.openFailed'));
}
