import { useCallback } from 'react';

import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';

import { lookUpRegistration, type RegistrationLookup } from '../services/knownRegistration';

/** Updates if a sync brings the registration while the screen is open. */
export function useRegistrationLookup(mac: string, shipmentId: string): RegistrationLookup {
  return useDatabaseQuery(
    useCallback((services) => lookUpRegistration(services, mac, shipmentId), [mac, shipmentId]),
  );
}
