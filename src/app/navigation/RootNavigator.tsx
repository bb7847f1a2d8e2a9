import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useUserDataState, type UserDataState } from '@/entities/user-data';
import { AboutPage } from '@/pages/about';
import { ActivityEditorPage } from '@/pages/activity-editor';
import { DataRecoveryPage } from '@/pages/data-recovery';
import { HistoryPage } from '@/pages/history';
import { LanguagePage } from '@/pages/language';
import { LanguageStep, PermissionStep, ThemeStep } from '@/pages/onboarding';
import { ReminderHealthPage } from '@/pages/reminder-health';
import { ThemePage } from '@/pages/theme';
import { useLocalization } from '@/shared/i18n';
import type { StackRoutes } from '@/shared/navigation';
import { usePlatform } from '@/shared/platform';
import { useActiveTheme } from '@/shared/theme';

import { createNavigationTheme } from '../providers/libraryThemes';
import { LoadingScreen } from './LoadingScreen';
import { navigationRef, openToday } from './navigationRef';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

type AppPhase = 'loading' | 'recovery' | 'onboarding' | 'main';

function getAppPhase({ isLoaded, loadFailure, userData }: UserDataState): AppPhase {
  if (!isLoaded) {
    return loadFailure === null ? 'loading' : 'recovery';
  }
  return userData.settings.onboarded ? 'main' : 'onboarding';
}

export function RootNavigator(): ReactElement {
  const { lifecycle } = usePlatform();
  const { colors, colorScheme } = useActiveTheme();
  const { direction } = useLocalization();
  const isMotionReduced = useReducedMotion();
  const phase = useUserDataState(getAppPhase);

  useEffect(() => lifecycle.subscribeToOpenToday(openToday), [lifecycle]);

  if (phase === 'loading') {
    return <LoadingScreen />;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={createNavigationTheme(colors, colorScheme)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {phase === 'recovery' && <Stack.Screen name="DataRecovery" component={DataRecoveryPage} />}
        {phase === 'onboarding' && (
          <>
            <Stack.Screen name="OnboardingLanguage" component={LanguageStep} />
            <Stack.Screen name="OnboardingTheme" component={ThemeStep} />
            <Stack.Screen name="OnboardingPermission" component={PermissionStep} />
          </>
        )}
        {phase === 'main' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ActivityEditor" component={ActivityEditorPage} />
            <Stack.Screen name="History" component={HistoryPage} />
            <Stack.Screen name="Language" component={LanguagePage} />
            <Stack.Screen name="Theme" component={ThemePage} />
            <Stack.Screen name="ReminderHealth" component={ReminderHealthPage} />
            <Stack.Screen name="About" component={AboutPage} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
