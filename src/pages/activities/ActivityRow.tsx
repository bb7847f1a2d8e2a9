import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { CATEGORY_ICONS, formatLead, getActivityName, type Activity } from '@/entities/activity';
import { changeActivity, useSaveChange } from '@/entities/user-data';
import { useDeleteActivity } from '@/features/delete-activity';
import { PauseNotice } from '@/features/pause-reminders';
import { useLocalization } from '@/shared/i18n';
import { useStackNavigation } from '@/shared/navigation';
import { ANIMATION_DURATION_MS, PAGE_MARGIN, SPACE } from '@/shared/theme';
import { GlyphBadge, PressableArea, ThemedText, Toggle, UserText } from '@/shared/ui';

import { formatSchedule } from './formatSchedule';
import { SwipeToDelete } from './SwipeToDelete';

function ActivityRowView({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const localization = useLocalization();
  const navigation = useStackNavigation();
  const saveChange = useSaveChange();
  const deleteActivity = useDeleteActivity();
  const [isSwiped, setIsSwiped] = useState(false);

  const name = getActivityName(activity, t);
  const summaryLines = [
    formatSchedule(activity, localization, t),
    formatLead(activity.leadMinutes, t),
  ];
  const deleteLabel = t('activities.deleteLabel', { name });
  const color = activity.enabled ? 'foreground' : 'textSecondary';

  function handlePress(): void {
    // A tap on a swiped row only closes it.
    if (!isSwiped) {
      navigation.navigate('ActivityEditor', { activityId: activity.id });
    }
  }

  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
    >
      <SwipeToDelete
        deleteLabel={deleteLabel}
        isOpen={isSwiped}
        onOpenChange={setIsSwiped}
        onDelete={() => deleteActivity(activity)}
      >
        <View style={styles.row}>
          <PressableArea
            label={[name, ...summaryLines].join(', ')}
            accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && deleteActivity(activity)
            }
            onPress={handlePress}
            style={styles.summary}
          >
            <GlyphBadge name={CATEGORY_ICONS[activity.category]} color={color} />
            <View style={styles.texts}>
              <UserText variant="paragraphBold" color={color}>
                {name}
              </UserText>
              {summaryLines.map(line => (
                <ThemedText key={line} variant="detail" color="textSecondary">
                  {line}
                </ThemedText>
              ))}
            </View>
          </PressableArea>
          <Toggle
            label={t('activities.switchLabel', { name })}
            isOn={activity.enabled}
            onChange={enabled => saveChange(changeActivity(activity.id, { enabled }))}
          />
        </View>
      </SwipeToDelete>
      <View style={styles.pauseNotice}>
        <PauseNotice activity={activity} isCompact />
      </View>
    </Animated.View>
  );
}

export const ActivityRow = memo(ActivityRowView);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: PAGE_MARGIN,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginStart: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  pauseNotice: { paddingHorizontal: PAGE_MARGIN },
});
