import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getCommitCountStore } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { useServices } from './useServices';

/**
 * Runs `query` now and after each commit. Pass a module-level function or a `useCallback`.
 * A covered screen catches up when it is shown again, so that it does not slow a transfer down.
 */
export function useDatabaseQuery<Result>(query: (services: PlatformServices) => Result): Result {
  const services = useServices();
  const isFocused = useIsFocused();
  const commitCount = useStore(getCommitCountStore(services), (count) =>
    isFocused ? count : null,
  );
  // eslint-disable-next-line react-hooks/exhaustive-deps -- A commit invalidates the result.
  return useMemo(() => query(services), [query, services, commitCount]);
}
