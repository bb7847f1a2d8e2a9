import { SCRIPT_FONTS, VERSE_FONT } from '@/shared/theme';
import { listMissingGlyphs } from '@test/support/listMissingGlyphs';
import { readProjectFile } from '@test/support/projectFiles';

import { attachPauseMarks, getDailyVerse } from '../dailyVerse';
import verses from '../data/verses.json';

it.each([
  ['2000-01-01', 1, 1],
  ['2000-01-02', 51, 55],
  ['2000-12-31', 6, 95],
  ['2001-01-01', 1, 1],
  ['1999-12-31', 6, 95],
])('on %s shows %i:%i', (date, surah, ayah) => {
  expect(getDailyVerse(date)).toMatchObject({ surah, ayah });
});

it('bundles the verses of the reference list in order', () => {
  const references = JSON.parse(readProjectFile('scripts/verses/verse-references.json'));

  expect(verses.map(({ surah, ayah }) => `${surah}:${ayah}`)).toEqual(references);
});

it.each([
  ['arabic', VERSE_FONT],
  ['english', SCRIPT_FONTS.latin.regular],
])('has every character of the %s text in %s', (field, fontFamily) => {
  expect(listMissingGlyphs(fontFamily, verses.map(verse => verse[field]).join(''))).toEqual([]);
});

it('attaches a pause mark to the word before it', () => {
  expect(attachPauseMarks('ا \u06D6 ب')).toBe('ا\u00A0\u06D6 ب');
});
