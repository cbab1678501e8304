import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type AppError, toAppError } from '@/src/domain/errors';
import { showToast } from '@/src/shared/components/showToast';
import { describeError } from '@/src/utils/describeError';

import { useServices } from './useServices';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never throws. A call while the action is pending is ignored. */
  run: (...actionArguments: Arguments) => void;
  isPending: boolean;
  error: AppError | null;
  /** The translated text of `error`. */
  errorText: string | null;
  clearError: () => void;
}

/** Tracks an action that a user starts. An unexpected error also goes to the crash reporter. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
  { shouldToastError = false }: { shouldToastError?: boolean } = {},
): AsyncAction<Arguments> {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  // State updates too late to stop the second half of a double tap.
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<AppError | null>(null);

  async function runAction(actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (thrown) {
      const appError = toAppError(thrown);
      setError(appError);
      if (appError.code === 'unexpected') {
        crashReporter.reportError(thrown);
      }
      if (shouldToastError) {
        showToast(describeError(t, appError), 'error');
      }
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return {
    run: (...actionArguments) => void runAction(actionArguments),
    isPending,
    error,
    errorText: error && describeError(t, error),
    clearError: () => setError(null),
  };
}
