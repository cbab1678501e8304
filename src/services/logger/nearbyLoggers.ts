import type { PlatformServices } from '@/src/services/platform/platformServices';

import { PacketLink } from './kbeacon/PacketLink';
import { type Beacon, scanBeacons } from './kbeacon/scanBeacons';
import { decodeSystemId } from './kbeacon/systemId';
import type { NearbyLogger } from './logger';

/** Advertisements can arrive hundreds of times a second in a full warehouse. */
const UPDATE_INTERVAL_MS = 500;
const LINK_TIMEOUT_MS = 10_000;

interface NearbyScanListeners {
  /** Receives every logger seen so far, strongest signal first. */
  onUpdate: (loggers: NearbyLogger[]) => void;
  onError: (error: unknown) => void;
}

/** Scans until the returned function is called. */
export function scanNearbyLoggers(
  { gatt, clock }: PlatformServices,
  { onUpdate, onError }: NearbyScanListeners,
): () => void {
  const loggers = new Map<string, NearbyLogger>();
  let cancelUpdate: (() => void) | null = null;

  function publishUpdate(): void {
    cancelUpdate = null;
    onUpdate([...loggers.values()].sort((a, b) => b.rssiDbm - a.rssiDbm));
  }

  const stopScan = scanBeacons(
    gatt,
    (beacon) => {
      loggers.set(beacon.deviceId, toNearbyLogger(beacon));
      cancelUpdate ??= clock.setTimer(publishUpdate, UPDATE_INTERVAL_MS);
    },
    onError,
  );
  return () => {
    stopScan();
    cancelUpdate?.();
  };
}

/** Connects only to read the MAC. It needs no password and writes nothing. */
export async function readLoggerMac(
  services: PlatformServices,
  deviceId: string,
  signal: AbortSignal,
): Promise<string> {
  const link = await PacketLink.open(services, deviceId, { timeoutMs: LINK_TIMEOUT_MS, signal });
  try {
    return decodeSystemId(await link.readSystemId());
  } finally {
    await link.disconnect();
  }
}

function toNearbyLogger(beacon: Beacon): NearbyLogger {
  return {
    deviceId: beacon.deviceId,
    mac: beacon.mac ?? null,
    serial: beacon.serial ?? null,
    name: beacon.name ?? null,
    rssiDbm: beacon.rssiDbm,
    batteryPercent: beacon.batteryPercent ?? null,
  };
}
