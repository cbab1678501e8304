import { useCallback, useEffect, useRef, useState } from 'react';

import { watchBluetoothStatus } from '@/src/services/platform/bluetoothStatus';
import { useServices } from '@/src/shared/hooks/useServices';

import {
  type ExtractionRun,
  type ExtractionState,
  INITIAL_STATE,
  joinExtraction,
} from '../services/extractionRuns';

interface Extraction extends ExtractionState {
  retry: () => void;
  stopTransfer: () => void;
  cancelTransfer: () => void;
}

/** Extracts while the screen is mounted. Unmounting stops the transfer and keeps its readings. */
export function useExtraction(loggerId: string): Extraction {
  const services = useServices();
  const [state, setState] = useState(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(1);
  const runRef = useRef<ExtractionRun | null>(null);

  useEffect(() => {
    const run = joinExtraction(services, loggerId);
    runRef.current = run;
    const unsubscribe = run.store.subscribe(setState);
    return () => {
      unsubscribe();
      run.stopTransfer();
    };
  }, [services, loggerId, attemptCount]);

  const retry = useCallback(() => {
    setState(INITIAL_STATE);
    setAttemptCount((count) => count + 1);
  }, []);

  const isWaitingForBluetooth = state.error?.code === 'bluetoothUnavailable';
  useEffect(() => {
    if (!isWaitingForBluetooth) {
      return undefined;
    }
    // Only a change retries. A status that reads "ready" while the radio refuses would loop.
    let hadProblem = false;
    return watchBluetoothStatus(services, (status) => {
      if (status === 'ready' && hadProblem) {
        retry();
      }
      hadProblem = status !== 'ready';
    });
  }, [services, isWaitingForBluetooth, retry]);

  const hasFailed = state.error !== null && !isWaitingForBluetooth;
  useEffect(() => {
    if (state.isComplete || hasFailed) {
      services.device.playHaptic(hasFailed ? 'error' : 'success');
    }
  }, [services, state.isComplete, hasFailed]);

  return {
    ...state,
    retry,
    stopTransfer: () => runRef.current?.stopTransfer(),
    cancelTransfer: () => runRef.current?.cancelTransfer(),
  };
}
