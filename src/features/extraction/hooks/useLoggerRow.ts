import { useMemo } from 'react';

import { findLogger } from '@/src/features/loggers/services/loggerRows';
import type { LoggerRow } from '@/src/services/db/schema/loggers';
import { useServices } from '@/src/shared/hooks/useServices';

/** Read once: the shipment and the MAC never change, and a transfer commits with every page. */
export function useLoggerRow(loggerId: string): LoggerRow | null {
  const services = useServices();
  return useMemo(() => findLogger(services, loggerId), [services, loggerId]);
}
