import { and, eq } from 'drizzle-orm';

import { loggers } from '@/src/services/db/schema/loggers';
import type { RemoteRegistration } from '@/src/services/db/schema/remoteLoggers';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { findActiveLogger } from './loggerRows';
import { findRemoteLogger } from './remoteLoggers';

export interface RegistrationLookup {
  /** The latest registration of this logger for this shipment. */
  registration: RemoteRegistration | null;
  /** Set if the logger was last registered for a different shipment. */
  otherShipmentId: string | null;
}

/** Searches this phone's registrations and the synced one. It needs no network. */
export function lookUpRegistration(
  services: PlatformServices,
  mac: string,
  shipmentId: string,
): RegistrationLookup {
  const registrations = listRegistrations(services, mac);
  const latestShipmentId = registrations[0]?.shipmentId ?? null;
  return {
    registration: registrations.find((other) => other.shipmentId === shipmentId) ?? null,
    otherShipmentId: latestShipmentId === shipmentId ? null : latestShipmentId,
  };
}

/** Returns the shipment that this logger was last registered or received for, if one is known. */
export function findLastShipmentId(services: PlatformServices, mac: string): string | null {
  const candidates = [...listRegistrations(services, mac), findActiveLogger(services, mac)];
  const [latest] = candidates.filter((candidate) => candidate !== null).sort(compareNewestFirst);
  return latest?.shipmentId ?? null;
}

/** Returns the registrations of `mac`, newest first. */
function listRegistrations(services: PlatformServices, mac: string): RemoteRegistration[] {
  const localRegistrations = services.database
    .select({
      shipmentId: loggers.shipmentId,
      registeredAt: loggers.registeredAt,
      registeredByEmail: loggers.deployedByEmail,
      intervalSec: loggers.intervalSec,
      limits: loggers.limits,
    })
    .from(loggers)
    .where(and(eq(loggers.mac, mac), eq(loggers.source, 'register')))
    .all();
  const remoteRegistration = findRemoteLogger(services, mac)?.registration;
  // The sort is stable, so this phone's row comes before the server's copy of it.
  return [...localRegistrations, ...(remoteRegistration ? [remoteRegistration] : [])].sort(
    compareNewestFirst,
  );
}

function compareNewestFirst(
  first: { registeredAt: string },
  second: { registeredAt: string },
): number {
  return Date.parse(second.registeredAt) - Date.parse(first.registeredAt);
}
