import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getCommitCountStore } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { useServices } from './useServices';

/** Runs `query` now and after each commit. Pass a module-level function or a `useCallback`. */
export function useDatabaseQuery<Result>(query: (services: PlatformServices) => Result): Result {
  const services = useServices();
  const commitCount = useStore(getCommitCountStore(services));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- A commit invalidates the result.
  return useMemo(() => query(services), [query, services, commitCount]);
}
