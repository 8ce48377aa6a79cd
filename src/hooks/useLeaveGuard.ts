import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { goBack } from './goBack';

export interface LeaveGuard {
  /** The rider has tried to leave with unsaved changes, and has yet to confirm or cancel. */
  isConfirming: boolean;
  confirm(): void;
  cancel(): void;
  /** Leaves without asking, such as after a save. `navigate` defaults to going back. */
  leave(navigate?: () => void): void;
}

/** Intercepts every way of leaving the screen while `hasChanges` is true. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    confirm() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancel: () => setBlockedAction(null),
    leave(navigate = goBack) {
      isLeavingRef.current = true;
      navigate();
    },
  };
}
