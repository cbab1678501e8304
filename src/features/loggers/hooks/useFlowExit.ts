import { useIsFocused, usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { goBack } from '@/src/shared/navigation/goBack';

interface FlowExitOptions {
  hasInput: boolean;
  isComplete: boolean;
  /** Null where Back leaves the flow: on its first step and while the logger is connected. */
  goToPreviousStep: (() => void) | null;
  /** Navigates away once `isComplete` is set. */
  onComplete: () => void;
}

export interface FlowExit {
  isConfirming: boolean;
  /** The header's back button. The system's back button and gesture do the same. */
  handleBack: () => void;
  /** Asks first if anything would be lost. */
  requestExit: () => void;
  confirmExit: () => void;
  cancelExit: () => void;
}

export function useFlowExit({
  hasInput,
  isComplete,
  goToPreviousStep,
  onComplete,
}: FlowExitOptions): FlowExit {
  const isFocused = useIsFocused();
  const [state, setState] = useState<'open' | 'confirming' | 'abandoned'>('open');
  const isLeaving = isComplete || state === 'abandoned';

  const requestExit = (): void => setState(hasInput ? 'confirming' : 'abandoned');
  const handleBack = goToPreviousStep ?? requestExit;
  usePreventRemove(isFocused && hasInput && !isLeaving, handleBack);

  // Navigates after the render that has lifted the prevention.
  const leaveScreen = useEffectEvent(() => (isComplete ? onComplete() : goBack()));
  useEffect(() => {
    if (isLeaving) {
      leaveScreen();
    }
  }, [isLeaving]);

  return {
    isConfirming: state === 'confirming' && !isComplete,
    handleBack,
    requestExit,
    confirmExit: () => setState('abandoned'),
    cancelExit: () => setState('open'),
  };
}
