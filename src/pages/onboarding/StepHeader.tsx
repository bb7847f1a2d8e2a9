import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PAGE_MARGIN, SPACE } from '@/shared/theme';
import { createStyles, TitleBar } from '@/shared/ui';

const STEPS = [1, 2, 3] as const;
const MARKER_SIZE = 10;

interface Props {
  step: (typeof STEPS)[number];
  title?: string;
}

export function StepHeader({ step, title }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('onboarding.step', { step, total: STEPS.length })}
        style={styles.markers}
      >
        {STEPS.map(markerStep => (
          <View key={markerStep} style={[styles.marker, markerStep <= step && styles.reached]} />
        ))}
      </View>
      {title !== undefined && <TitleBar title={title} hasBackButton />}
    </>
  );
}

const useStyles = createStyles(colors => ({
  markers: {
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACE.lg,
  },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, backgroundColor: colors.fillMedium },
  reached: { backgroundColor: colors.foreground },
}));
