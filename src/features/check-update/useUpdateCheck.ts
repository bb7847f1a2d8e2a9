import { useState } from 'react';
import { useStore } from 'zustand';

import { useOpenUrl } from '@/shared/feedback';
import { createRequiredContext } from '@/shared/lib';
import { usePlatform } from '@/shared/platform';

import type { UpdateChecker } from './createUpdateChecker';

const [UpdateCheckerContext, useUpdateChecker] =
  createRequiredContext<UpdateChecker>('UpdateChecker');

export { UpdateCheckerContext };

interface UpdateCheck {
  availableVersion: string | null;
  /** The state of the last manual check; null before the first one. */
  status: 'checking' | 'current' | 'failed' | null;
  /** Opens the store listing instead when the release has no `latest.json` URL. */
  checkForUpdate(): Promise<void>;
  openStore(): void;
}

export function useUpdateCheck(): UpdateCheck {
  const { versionChecker, deviceInfo, logger } = usePlatform();
  const checker = useUpdateChecker();
  const release = useStore(checker.availableRelease);
  const openUrl = useOpenUrl();
  const [status, setStatus] = useState<UpdateCheck['status']>(null);

  function openStore(): void {
    openUrl(release?.storeUrl.startsWith('https://') ? release.storeUrl : deviceInfo.getStoreUrl());
  }

  async function checkForUpdate(): Promise<void> {
    if (!versionChecker.isConfigured) {
      openStore();
      return;
    }
    setStatus('checking');
    try {
      await checker.checkVersion();
      setStatus('current');
    } catch (error) {
      logger.logError('Manual version check failed', error);
      setStatus('failed');
    }
  }

  return { availableVersion: release?.version ?? null, status, checkForUpdate, openStore };
}
