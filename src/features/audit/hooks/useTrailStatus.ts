import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { useServices } from '@/src/shared/hooks/useServices';

import { type ChainStatus, getChainStatusStore, verifyChain } from '../services/chainVerification';
import { getTrailSummary, type TrailSummary } from '../services/listEvents';

/** Verifies the chain while the screen is focused, and again after each new event. */
export function useTrailStatus(): ChainStatus & TrailSummary {
  const services = useServices();
  const isFocused = useIsFocused();
  const summary = useDatabaseQuery(getTrailSummary);
  const status = useStore(getChainStatusStore(services));

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const controller = new AbortController();
    verifyChain(services, controller.signal).catch((error: unknown) =>
      services.crashReporter.reportError(error),
    );
    return () => controller.abort();
  }, [services, isFocused, summary.eventCount]);

  return { ...status, ...summary };
}
