import type { KeyValueStorage, Logger } from '@/shared/platform';

import { parseUserData } from './parseUserData';
import { USER_DATA_STORAGE_KEY, type UserData } from './userData';

export type LoadFailure = 'readFailed' | 'invalid' | 'newerVersion';

/** `userData` is null when nothing is stored. */
type LoadResult = { userData: UserData | null } | { failure: LoadFailure };

export async function loadUserData(storage: KeyValueStorage, logger: Logger): Promise<LoadResult> {
  let text: string | null;
  try {
    text = await storage.getItem(USER_DATA_STORAGE_KEY);
  } catch (error) {
    logger.logError(`Failed to read ${USER_DATA_STORAGE_KEY}`, error);
    return { failure: 'readFailed' };
  }
  if (text === null) {
    return { userData: null };
  }
  const result = parseUserData(text);
  if ('failure' in result) {
    const { reason, field } = result.failure;
    logger.logError(`Failed to validate ${USER_DATA_STORAGE_KEY}`, { reason, field });
    return { failure: reason === 'newerVersion' ? reason : 'invalid' };
  }
  return result;
}
