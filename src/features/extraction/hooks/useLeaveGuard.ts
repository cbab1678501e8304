import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

export interface LeaveGuard {
  /** True after a blocked attempt to leave. Show `StopTransferSheet` while it is. */
  isConfirming: boolean;
  /** Repeats the blocked navigation. */
  confirmLeave: () => void;
  cancelLeave: () => void;
}

/** While `isActive`, blocks every way of leaving the screen: header, gesture and back button. */
export function useLeaveGuard(isActive: boolean): LeaveGuard {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const isBlocking = isActive && !isLeaving;
  const disablePrevention = usePreventRemove(isBlocking, ({ repeat }) =>
    setBlockedNavigation({ repeat }),
  );

  if (!isBlocking && blockedNavigation !== null) {
    setBlockedNavigation(null);
  }

  function confirmLeave(): void {
    setIsLeaving(true);
    disablePrevention();
    blockedNavigation?.repeat();
  }

  return {
    isConfirming: blockedNavigation !== null,
    confirmLeave,
    cancelLeave: () => setBlockedNavigation(null),
  };
}
