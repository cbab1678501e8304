import { useIsFocused, usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';

import { goBack } from '@/src/shared/navigation/goBack';

interface FlowExitOptions {
  hasInput: boolean;
  /** Null where Back leaves the flow: on its first step and while the logger is being changed. */
  goToPreviousStep: (() => void) | null;
}

export interface FlowExit {
  isConfirming: boolean;
  /** The header's back button. The system's back button and gesture do the same. */
  handleBack: () => void;
  /** Asks first if anything would be lost. */
  requestExit: () => void;
  cancelExit: () => void;
  /** Leaves without asking, through `navigate`. */
  exitFlow: (navigate?: () => void) => void;
}

export function useFlowExit({ hasInput, goToPreviousStep }: FlowExitOptions): FlowExit {
  const isFocused = useIsFocused();
  const [isConfirming, setIsConfirming] = useState(false);
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  function exitFlow(navigate = goBack): void {
    setIsConfirming(false);
    setExit({ navigate });
  }

  function requestExit(): void {
    if (hasInput) {
      setIsConfirming(true);
    } else {
      exitFlow();
    }
  }

  const handleBack = goToPreviousStep ?? requestExit;
  usePreventRemove(isFocused && hasInput && exit === null, handleBack);
  // Navigates after the render that has lifted the prevention.
  useEffect(() => exit?.navigate(), [exit]);

  return {
    isConfirming,
    handleBack,
    requestExit,
    cancelExit: () => setIsConfirming(false),
    exitFlow,
  };
}
