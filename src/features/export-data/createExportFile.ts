import { HISTORY_DAY_COUNT } from '@/entities/occurrence';
import type { UserData } from '@/entities/user-data';
import { addDays, toIsoString, type LocalDate } from '@/shared/lib';
import type { JsonFile } from '@/shared/platform';

const INDENT_WIDTH = 2;

/** Scheduled occurrences after `today` are left out, because an import derives them again. */
export function createExportFile(userData: UserData, nowMs: number, today: LocalDate): JsonFile {
  const firstDate = addDays(today, -HISTORY_DAY_COUNT);
  const exportFile = {
    schemaVersion: userData.schemaVersion,
    exportedAt: toIsoString(nowMs),
    settings: userData.settings,
    activities: userData.activities,
    occurrences: userData.occurrences.filter(
      ({ date, state }) => date >= firstDate && (date <= today || state !== 'scheduled'),
    ),
  };
  return {
    fileName: `nawa-${today}.json`,
    content: JSON.stringify(exportFile, null, INDENT_WIDTH),
  };
}
