import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '@/shared/theme';
import { createStyles, Glyph, PressableArea, ThemedText } from '@/shared/ui';

const TABS = [
  { route: 'Today', icon: 'sun', labelKey: 'today.title' },
  { route: 'Activities', icon: 'repeat', labelKey: 'activities.title' },
  { route: 'Settings', icon: 'sliders-horizontal', labelKey: 'settings.title' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, icon, labelKey }) => {
        const isSelected = state.routeNames[state.index] === route;
        const color = isSelected ? 'foreground' : 'textSecondary';
        return (
          <PressableArea
            key={route}
            role="tab"
            aria-selected={isSelected}
            label={t(labelKey)}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selected]}>
              <Glyph name={icon} color={color} />
            </View>
            <ThemedText variant="tabLabel" color={color} isCentered style={styles.label}>
              {t(labelKey)}
            </ThemedText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2, paddingVertical: 6 },
  indicator: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  // Tabs are equal until a label at a large text size needs more than this width.
  label: { minWidth: 96 },
  selected: { backgroundColor: colors.fillMedium },
}));
