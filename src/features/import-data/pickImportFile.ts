import { parseUserData, type ParseFailure, type UserData } from '@/entities/user-data';
import type { FilePickResult, PlatformServices } from '@/shared/platform';

const MAX_FILE_MEGABYTES = 5;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface ImportFailure extends Omit<ParseFailure, 'reason'> {
  reason: ParseFailure['reason'] | 'readFailed' | 'tooLarge';
}

type ImportResult = { userData: UserData } | { failure: ImportFailure };

/** Lets the user choose a file and validates all of it. Returns null when the picker is cancelled. */
export async function pickImportFile({
  fileTransfer,
  logger,
}: PlatformServices): Promise<ImportResult | null> {
  let picked: FilePickResult;
  try {
    picked = await fileTransfer.pickFile(MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE);
  } catch (error) {
    logger.logError('Failed to read the import file', error);
    return { failure: { reason: 'readFailed' } };
  }
  switch (picked.status) {
    case 'cancelled':
      return null;
    case 'tooLarge':
      return { failure: { reason: 'tooLarge', limit: MAX_FILE_MEGABYTES } };
    case 'picked':
      return parseUserData(picked.content);
  }
}
