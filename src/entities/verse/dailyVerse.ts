import { countDaysBetween, type LocalDate } from '@/shared/lib';

import surahs from './data/surahs.json';
import verses from './data/verses.json';

const EPOCH_DATE = '2000-01-01';

interface Verse {
  surah: number;
  ayah: number;
  arabic: string;
  english: string;
  surahName: { arabic: string; latin: string };
}

export function getDailyVerse(date: LocalDate): Verse {
  // `at` wraps the negative remainder of a date before `EPOCH_DATE`.
  const verse = verses.at(countDaysBetween(EPOCH_DATE, date) % verses.length);
  const surahName = verse && surahs[verse.surah - 1];
  if (!verse || !surahName) {
    throw new Error(`No bundled verse for date ${date}`);
  }
  return { ...verse, surahName };
}

/** Replaces the space before a pause mark with a no-break space, so the mark never starts a line. */
export function attachPauseMarks(arabic: string): string {
  return arabic.replace(/ (?=[\u06D6-\u06DC])/g, '\u00A0');
}
