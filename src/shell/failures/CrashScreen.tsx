import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useServices } from '@/src/shared/hooks/useServices';

import { FailureScreen } from './FailureScreen';

/** Shown when a screen throws while it renders. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return <FailureScreen kind="crash" error={error} onRetry={() => void retry()} />;
}
