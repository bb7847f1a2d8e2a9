import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS, getActivityName, type Activity } from '@/entities/activity';
import { SPACE } from '@/shared/theme';
import { Glyph, UserText } from '@/shared/ui';

export function ActivityHeading({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Glyph name={CATEGORY_ICONS[activity.category]} />
      <UserText variant="heading">{getActivityName(activity, t)}</UserText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
