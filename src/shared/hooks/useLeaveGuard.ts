import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

export interface LeaveGuard {
  /** True after a blocked attempt to leave. Show a `ConfirmSheet` while it is. */
  isConfirming: boolean;
  /** Repeats the blocked navigation. */
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Call it just before a navigation that needs no confirmation, as after saving. */
  allowLeave: () => void;
}

/** While `isActive`, blocks every way of leaving the screen: header, gesture and back button. */
export function useLeaveGuard(isActive: boolean): LeaveGuard {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const allowLeave = usePreventRemove(isActive, ({ repeat }) => setBlockedNavigation({ repeat }));

  function confirmLeave(): void {
    setBlockedNavigation(null);
    allowLeave();
    blockedNavigation?.repeat();
  }

  return {
    isConfirming: isActive && blockedNavigation !== null,
    confirmLeave,
    cancelLeave: () => setBlockedNavigation(null),
    allowLeave,
  };
}
