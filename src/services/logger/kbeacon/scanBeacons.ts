import type { GattTransport } from '../gattTransport';
import { type BeaconIdentity, decodeAdvertisement } from './advertisements';

export interface Beacon extends BeaconIdentity {
  deviceId: string;
  rssiDbm: number;
}

/**
 * Reports a KBeacon at each of its advertisements, with everything that it has sent so far, since
 * iOS delivers the scan response separately. Returns a function that stops the scan.
 */
export function scanBeacons(
  gatt: GattTransport,
  onBeacon: (beacon: Beacon) => void,
  onError: (error: unknown) => void,
): () => void {
  const beacons = new Map<string, Beacon>();
  return gatt.scan((advertisement) => {
    const { deviceId, rssiDbm } = advertisement;
    const identity = decodeAdvertisement(advertisement);
    if (identity === null && !beacons.has(deviceId)) {
      return;
    }
    const beacon = { ...beacons.get(deviceId), ...identity, deviceId, rssiDbm };
    if (gatt.isDeviceIdMac) {
      beacon.mac = deviceId;
    }
    beacons.set(deviceId, beacon);
    onBeacon(beacon);
  }, onError);
}
