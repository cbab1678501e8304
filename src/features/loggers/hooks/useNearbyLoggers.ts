import { useEffect, useRef, useState } from 'react';

import { type AppError, toAppError } from '@/src/domain/errors';
import { formatLoggerLabel } from '@/src/domain/labels';
import type { NearbyLogger } from '@/src/services/logger/logger';
import { readLoggerMac, scanNearbyLoggers } from '@/src/services/logger/nearbyLoggers';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useServices } from '@/src/shared/hooks/useServices';

/** A warehouse can hold hundreds of loggers, and the one in hand is among the closest. */
const MAX_LISTED_COUNT = 8;

interface NearbyLoggers {
  loggers: NearbyLogger[];
  error: AppError | null;
  /** True while the selected logger's MAC is being read over a connection. */
  isReadingMac: boolean;
  selectLogger: (logger: NearbyLogger) => void;
}

/** Scans while mounted. `onSelect` receives the text that the logger's label would hold. */
export function useNearbyLoggers(onSelect: (labelText: string) => void): NearbyLoggers {
  const services = useServices();
  const [loggers, setLoggers] = useState<NearbyLogger[]>([]);
  const [scanError, setScanError] = useState<AppError | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => {
    const stopScan = scanNearbyLoggers(services, {
      onUpdate: (allLoggers) => setLoggers(allLoggers.slice(0, MAX_LISTED_COUNT)),
      onError: (error) => setScanError(toAppError(error)),
    });
    return () => {
      stopScan();
      controllerRef.current?.abort();
    };
  }, [services]);

  const selection = useAsyncAction(async ({ deviceId, mac, serial }: NearbyLogger) => {
    controllerRef.current = new AbortController();
    const knownMac = mac ?? (await readLoggerMac(services, deviceId, controllerRef.current.signal));
    onSelect(formatLoggerLabel({ mac: knownMac, serial }));
  });

  return {
    loggers,
    error: selection.error ?? scanError,
    isReadingMac: selection.isPending,
    selectLogger: selection.run,
  };
}
