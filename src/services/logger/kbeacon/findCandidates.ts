import { toAppError } from '@/src/domain/errors';
import { sleep } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import type { ConnectLoggerOptions } from '../logger';
import { throwIfAborted } from '../loggerErrors';
import { type Beacon, scanBeacons } from './scanBeacons';

/** About three advertising periods. */
const SCAN_DURATION_MS = 3000;

export interface Candidate {
  deviceId: string;
  /** False if only its System ID can tell whether this is the requested logger. */
  isIdentified: boolean;
  rssiDbm: number | null;
}

/**
 * Scans once. Returns the requested logger as soon as it identifies itself, and otherwise the
 * KBeacons that could be it, strongest signal first.
 */
export async function findCandidates(
  { gatt, clock }: PlatformServices,
  options: ConnectLoggerOptions,
): Promise<Candidate[]> {
  const beacons = new Map<string, Beacon>();
  const scanEnd = new AbortController();
  const scanErrors: unknown[] = [];
  const stopScan = scanBeacons(
    gatt,
    (beacon) => {
      beacons.set(beacon.deviceId, beacon);
      if (matchBeacon(beacon, options) === 'match') {
        scanEnd.abort();
      }
    },
    (error) => {
      scanErrors.push(error);
      scanEnd.abort();
    },
  );
  await sleep(clock, SCAN_DURATION_MS, AbortSignal.any([options.signal, scanEnd.signal]));
  stopScan();
  throwIfAborted(options.signal);

  const sortedBeacons = [...beacons.values()].sort((a, b) => b.rssiDbm - a.rssiDbm);
  const match = sortedBeacons.find((beacon) => matchBeacon(beacon, options) === 'match');
  if (match !== undefined) {
    return [{ deviceId: match.deviceId, isIdentified: true, rssiDbm: match.rssiDbm }];
  }
  if (gatt.isDeviceIdMac) {
    // Android refuses a sixth scan within 30 s, but can connect by address without one.
    return [{ deviceId: options.mac, isIdentified: true, rssiDbm: null }];
  }
  if (scanErrors.length > 0) {
    throw toAppError(scanErrors[0]);
  }
  return sortedBeacons
    .filter((beacon) => matchBeacon(beacon, options) === 'unknown')
    .map(({ deviceId, rssiDbm }) => ({ deviceId, isIdentified: false, rssiDbm }));
}

function matchBeacon(
  beacon: Beacon,
  { mac, serial }: ConnectLoggerOptions,
): 'match' | 'mismatch' | 'unknown' {
  const advertisedMac = beacon.mac ?? beacon.macSuffix;
  if (advertisedMac !== undefined) {
    return mac.endsWith(advertisedMac) ? 'match' : 'mismatch';
  }
  if (beacon.serial !== undefined && serial !== null) {
    return Number(beacon.serial) === Number(serial) ? 'match' : 'mismatch';
  }
  return 'unknown';
}
