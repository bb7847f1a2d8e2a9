import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ActivitiesPage } from '@/pages/activities';
import { SettingsPage } from '@/pages/settings';
import { TodayPage } from '@/pages/today';
import type { TabRoutes } from '@/shared/navigation';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Today" component={TodayPage} />
      <Tabs.Screen name="Activities" component={ActivitiesPage} />
      <Tabs.Screen name="Settings" component={SettingsPage} />
    </Tabs.Navigator>
  );
}
