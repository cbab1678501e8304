import { useCallback } from 'react';

import { findResumableSession } from '@/src/features/sessions/services/resumeSession';
import type { LoggerRow } from '@/src/services/db/schema/loggers';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/src/shared/hooks/usePagedQuery';

import { countActiveLoggers, listActiveLoggers } from '../services/loggerRows';

export interface DeviceRow extends LoggerRow {
  hasResumableSession: boolean;
}

interface Devices {
  rows: DeviceRow[];
  /** All loggers that match `search`, including those on later pages. */
  matchCount: number;
  loadNextPage: () => void;
}

export function useDevices(search: string): Devices {
  const { rows, loadNextPage } = usePagedQuery(
    useCallback(
      (services, limit) =>
        listActiveLoggers(services, { search, limit }).map((logger) => ({
          ...logger,
          hasResumableSession: findResumableSession(services, logger.id) !== null,
        })),
      [search],
    ),
  );
  const matchCount = useDatabaseQuery(
    useCallback((services) => countActiveLoggers(services, search), [search]),
  );
  return { rows, matchCount, loadNextPage };
}
