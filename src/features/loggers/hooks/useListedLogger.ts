import { useCallback } from 'react';

import type { LoggerRow } from '@/src/services/db/schema/loggers';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';

import { findActiveLogger } from '../services/loggerRows';

/** Returns the row that Devices lists for `mac`, or null. */
export function useListedLogger(mac: string | undefined): LoggerRow | null {
  return useDatabaseQuery(
    useCallback((services) => (mac === undefined ? null : findActiveLogger(services, mac)), [mac]),
  );
}
