import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabRoutes = {
  Today: undefined;
  Activities: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  /** Without `activityId` the editor creates an activity. */
  ActivityEditor: { activityId?: string };
  History: undefined;
  Language: undefined;
  Theme: undefined;
  ReminderHealth: undefined;
  About: undefined;
  OnboardingLanguage: undefined;
  OnboardingTheme: undefined;
  OnboardingPermission: undefined;
  DataRecovery: undefined;
};

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
