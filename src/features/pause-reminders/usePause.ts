import type { Activity } from '@/entities/activity';
import {
  changeActivity,
  changeSettings,
  useSaveChange,
  useSettings,
  useToday,
} from '@/entities/user-data';
import type { LocalDate } from '@/shared/lib';

interface Pause {
  /** The date on which reminders resume, or null when this pause is not in effect. */
  resumeDate: LocalDate | null;
  /** Null resumes at once. */
  setResumeDate(pausedUntil: LocalDate | null): void;
}

/** Reads and changes the pause of `activity`, or without it the pause of all reminders. */
export function usePause(activity?: Activity): Pause {
  const settings = useSettings();
  const today = useToday();
  const saveChange = useSaveChange();
  const storedDate = (activity ?? settings).pausedUntil;

  return {
    resumeDate: storedDate !== null && storedDate > today ? storedDate : null,
    setResumeDate: pausedUntil =>
      saveChange(
        activity ? changeActivity(activity.id, { pausedUntil }) : changeSettings({ pausedUntil }),
      ),
  };
}
