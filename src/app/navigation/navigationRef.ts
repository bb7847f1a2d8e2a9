import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

import type { StackRoutes } from '@/shared/navigation';

export const navigationRef = createNavigationContainerRef<StackRoutes>();

/** Returns to the Today tab. An editor with unsaved changes asks first. */
export function openToday(): void {
  const hasTabs =
    navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Tabs');
  if (hasTabs) {
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
  }
}
