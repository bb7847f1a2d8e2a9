import type { ReactElement, ReactNode } from 'react';

import { HealthContext } from '@/entities/reminder-health';
import { UserDataContext } from '@/entities/user-data';
import { UpdateCheckerContext } from '@/features/check-update';
import { SnackbarProvider } from '@/shared/feedback';
import { PlatformContext } from '@/shared/platform';

import type { AppRuntime } from '../createAppRuntime';

export function RuntimeProviders({
  runtime,
  children,
}: {
  runtime: AppRuntime;
  children: ReactNode;
}): ReactElement {
  return (
    <PlatformContext value={runtime.services}>
      <UserDataContext value={runtime.store}>
        <HealthContext value={runtime.health}>
          <UpdateCheckerContext value={runtime.updateChecker}>
            <SnackbarProvider>{children}</SnackbarProvider>
          </UpdateCheckerContext>
        </HealthContext>
      </UserDataContext>
    </PlatformContext>
  );
}
