import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '@/entities/user-data';
import { attachPauseMarks, getDailyVerse } from '@/entities/verse';
import { useLocalization } from '@/shared/i18n';
import { SPACE, VERSE_FONT } from '@/shared/theme';
import { Card, ThemedText } from '@/shared/ui';

export function VerseCard(): ReactElement {
  const { script } = useLocalization();
  const { surah, ayah, arabic, english, surahName } = getDailyVerse(useToday());
  const localSurahName = script === 'arabic' ? surahName.arabic : surahName.latin.toUpperCase();

  return (
    <Card style={styles.card}>
      <ThemedText accessibilityLanguage="ar" direction="rtl" isCentered style={styles.arabic}>
        {attachPauseMarks(arabic)}
      </ThemedText>
      <ThemedText
        accessibilityLanguage="en"
        variant="detail"
        script="latin"
        direction="ltr"
        isCentered
      >
        {english}
      </ThemedText>
      <ThemedText
        variant="groupHeading"
        color="textSecondary"
        script={script === 'arabic' ? script : 'latin'}
        isCentered
      >
        {`${localSurahName} · ${surah}:${ayah}`}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.sm },
  // The padding keeps overhanging marks inside the bounds of the text view.
  arabic: {
    marginBottom: -SPACE.sm,
    padding: SPACE.sm,
    fontFamily: VERSE_FONT,
    fontSize: 24,
    lineHeight: 48,
  },
});
