import { useRef, useState } from 'react';

import type { AppError } from '@/src/domain/errors';
import { useServices } from '@/src/shared/hooks/useServices';

import { useLoggerOperation } from './useLoggerOperation';
import { EraseWarningError } from '../services/eraseWarnings';
import type { RegisterProgress } from '../services/prepareLogger';
import { registerLogger, type RegisterRequest } from '../services/registerLogger';

export type EraseWarning = Pick<EraseWarningError, 'unsavedReadings' | 'lowBatteryPercent'>;

export interface Registration {
  /** Null until the operator confirms. */
  progress: RegisterProgress | null;
  isRunning: boolean;
  isComplete: boolean;
  error: AppError | null;
  /** Set if the operator must decide before anything is erased. */
  eraseWarning: EraseWarning | null;
  startRegistration: (request: RegisterRequest) => void;
  /** Starts again despite `eraseWarning`. */
  confirmErase: (request: RegisterRequest) => void;
  /** Returns to the state before the operator confirmed. */
  resetRegistration: () => void;
}

export function useRegistration(): Registration {
  const services = useServices();
  const isEraseConfirmedRef = useRef(false);
  const [progress, setProgress] = useState<RegisterProgress | null>(null);
  const [isComplete, setIsComplete] = useState(false);

  function handleProgress(nextProgress: RegisterProgress): void {
    // Once the erase guard has passed, a retry need not ask about the readings recorded since.
    isEraseConfirmedRef.current ||= nextProgress.step !== 'connect';
    setProgress(nextProgress);
  }

  const operation = useLoggerOperation(async (request: RegisterRequest, signal) => {
    await registerLogger(
      services,
      { ...request, isEraseConfirmed: isEraseConfirmedRef.current },
      { signal, onProgress: handleProgress },
    );
    setIsComplete(true);
  });

  function startRegistration(request: RegisterRequest): void {
    setProgress({ step: 'connect' });
    operation.run(request);
  }

  return {
    progress,
    isRunning: operation.isPending,
    isComplete,
    error: operation.error,
    eraseWarning: operation.error instanceof EraseWarningError ? operation.error : null,
    startRegistration,
    confirmErase(request) {
      isEraseConfirmedRef.current = true;
      startRegistration(request);
    },
    resetRegistration() {
      isEraseConfirmedRef.current = false;
      setProgress(null);
      operation.clearError();
    },
  };
}
