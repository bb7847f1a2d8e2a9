import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { CATEGORY_ICONS, getActivityName } from '@/entities/activity';
import type { Occurrence } from '@/entities/occurrence';
import { useActivity, useInstantFormatter } from '@/entities/user-data';
import { useStackNavigation } from '@/shared/navigation';
import { ANIMATION_DURATION_MS, SPACE } from '@/shared/theme';
import { AccessoryRow, Glyph, PressableArea, Timestamp, UserText } from '@/shared/ui';

import { StateChip } from './StateChip';

const MIN_CONTENT_WIDTH = 156;

function OccurrenceRowView({ occurrence }: { occurrence: Occurrence }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatInstant = useInstantFormatter();
  const activity = useActivity(occurrence.activityId);
  if (!activity) {
    return null;
  }

  const name = getActivityName(activity, t);
  const time = formatInstant(Date.parse(occurrence.startAt));

  return (
    <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)}>
      <AccessoryRow
        accessory={<StateChip occurrence={occurrence} activityName={name} />}
        minContentWidth={MIN_CONTENT_WIDTH}
      >
        <PressableArea
          label={t('occurrence.edit', { name, time })}
          onPress={() => navigation.navigate('ActivityEditor', { activityId: activity.id })}
          style={styles.row}
        >
          <Timestamp time={time} />
          <View style={styles.activity}>
            <Glyph name={CATEGORY_ICONS[activity.category]} />
            <UserText variant="paragraphBold">{name}</UserText>
          </View>
        </PressableArea>
      </AccessoryRow>
    </Animated.View>
  );
}

export const OccurrenceRow = memo(OccurrenceRowView);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACE.md,
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  activity: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
