import { usePlatform } from '@/shared/platform';

import { useSnackbar } from './SnackbarProvider';

type TaskRunner = (task: () => Promise<void>, failureText: string) => Promise<boolean>;

/** Returns a function that runs `task`. On failure it logs, shows `failureText` and returns false. */
export function useTaskRunner(): TaskRunner {
  const { logger } = usePlatform();
  const { showSnackbar } = useSnackbar();

  return async (task, failureText) => {
    try {
      await task();
      return true;
    } catch (error) {
      logger.logError('User-initiated task failed', error);
      showSnackbar({ text: failureText });
      return false;
    }
  };
}
