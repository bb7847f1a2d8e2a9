import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { countDoneOccurrences, type Occurrence } from '@/entities/occurrence';
import { SPACE } from '@/shared/theme';
import { createStyles, Section, ThemedText } from '@/shared/ui';

import { OccurrenceRow } from './OccurrenceRow';

const MAX_MARKER_COUNT = 8;
const MARKER_SIZE = 10;

interface Props {
  title: string;
  occurrences: Occurrence[];
  /** Draws one small square for each occurrence beside the count. */
  hasMarkers?: boolean;
  /** A line under the rows. */
  caption?: string;
}

export function OccurrenceList({ title, occurrences, hasMarkers, caption }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  const progress = occurrences.length > 0 && (
    <View style={styles.progress}>
      <ThemedText variant="detail" color="textSecondary">
        {t('occurrence.progress', {
          done: countDoneOccurrences(occurrences),
          total: occurrences.length,
        })}
      </ThemedText>
      {hasMarkers && occurrences.length <= MAX_MARKER_COUNT && (
        <View style={styles.markers}>
          {occurrences.map(({ id, state }) => (
            <View key={id} style={[styles.marker, styles[state]]} />
          ))}
        </View>
      )}
    </View>
  );

  return (
    <Section title={title} note={progress}>
      <LayoutAnimationConfig skipEntering>
        <View>
          {occurrences.map(occurrence => (
            <OccurrenceRow key={occurrence.id} occurrence={occurrence} />
          ))}
        </View>
      </LayoutAnimationConfig>
      {caption !== undefined && (
        <ThemedText variant="detail" color="textSecondary">
          {caption}
        </ThemedText>
      )}
    </Section>
  );
}

const useStyles = createStyles(colors => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  markers: { flexDirection: 'row', gap: SPACE.xs },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  scheduled: { backgroundColor: colors.fillMedium },
  snoozed: { backgroundColor: colors.fillMedium },
  done: { backgroundColor: colors.foreground },
  missed: { borderWidth: 1, borderColor: colors.textSecondary, borderStyle: 'dashed' },
}));
