import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { PlatformServices } from '@/src/services/platform/platformServices';
import { ServicesContext } from '@/src/shared/providers/ServicesContext';

import { FailureScreen } from '../failures/FailureScreen';

type Startup =
  | { state: 'pending' }
  | { state: 'ready'; services: PlatformServices }
  | { state: 'failed'; error: unknown };

interface ServicesProviderProps {
  createServices: () => Promise<PlatformServices>;
  children: ReactNode;
}

/** Renders `children` once the database is open, and offers Retry if it fails to open. */
export function ServicesProvider({
  createServices,
  children,
}: ServicesProviderProps): ReactElement | null {
  const [startup, setStartup] = useState<Startup>({ state: 'pending' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    createServices().then(
      (services) => setStartup({ state: 'ready', services }),
      (error: unknown) => setStartup({ state: 'failed', error }),
    );
  }, [createServices, attemptCount]);

  switch (startup.state) {
    case 'pending':
      return null;
    case 'failed':
      return (
        <SafeAreaProvider>
          <FailureScreen
            kind="startupFailure"
            error={startup.error}
            onRetry={() => setAttemptCount(attemptCount + 1)}
          />
        </SafeAreaProvider>
      );
    case 'ready':
      return <ServicesContext value={startup.services}>{children}</ServicesContext>;
  }
}
