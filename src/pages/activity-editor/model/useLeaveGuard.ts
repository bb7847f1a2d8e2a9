import { CommonActions, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useStackNavigation } from '@/shared/navigation';
import { useOverlay, type Overlay } from '@/shared/ui';

interface LeaveGuard {
  /** Opens with the navigation action that was prevented. */
  discardSheet: Overlay<NavigationAction>;
  /** Leaves without asking. Later calls are ignored. */
  leaveEditor(action?: NavigationAction): void;
}

/** Intercepts header back, system back and the back gesture while `hasUnsavedChanges`. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useStackNavigation();
  const discardSheet = useOverlay<NavigationAction>();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges && leaveAction === null, ({ data }) =>
    discardSheet.open(data.action),
  );

  // Dispatching from an effect lets `usePreventRemove` release the screen first.
  useEffect(() => {
    if (leaveAction !== null) {
      navigation.dispatch(leaveAction);
    }
  }, [leaveAction, navigation]);

  return {
    discardSheet,
    leaveEditor: (action = CommonActions.goBack()) => setLeaveAction(current => current ?? action),
  };
}
