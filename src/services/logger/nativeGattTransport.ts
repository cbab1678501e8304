import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { BleError, BleErrorCode, type Device, ScanMode } from 'react-native-ble-plx';

import type { AppError } from '@/src/domain/errors';
import { bleStatusStore, getBleManager } from '@/src/services/platform/nativeBleManager';

import type { Advertisement, GattTransport } from './gattTransport';
import { openNativeConnection, toTransportError } from './nativeGattConnection';

/** iOS reports 127 when it has no measurement. */
const UNAVAILABLE_RSSI = 127;

export function createNativeGattTransport(): GattTransport {
  return {
    isDeviceIdMac: Platform.OS === 'android',
    scan: startScan,
    connect: openNativeConnection,
  };
}

function startScan(
  onAdvertisement: (advertisement: Advertisement) => void,
  onError: (error: AppError) => void,
): () => void {
  const manager = getBleManager();
  function handleError(error: unknown): void {
    if (error instanceof BleError && error.errorCode === BleErrorCode.LocationServicesDisabled) {
      bleStatusStore.setState({ isLocationOff: true });
    }
    onError(toTransportError(error, 'bluetoothScanFailed'));
  }

  // A service filter would match nothing: the logger's UUIDs appear only as service data.
  // iOS delivers the scan response as a duplicate.
  manager
    .startDeviceScan(
      null,
      { allowDuplicates: true, scanMode: ScanMode.LowLatency },
      (error, device) => {
        if (error !== null) {
          handleError(error);
        } else if (device !== null && device.rssi !== null && device.rssi !== UNAVAILABLE_RSSI) {
          onAdvertisement(toAdvertisement(device, device.rssi));
        }
      },
    )
    .catch(handleError);
  return () => {
    manager.stopDeviceScan().catch(handleError);
  };
}

function toAdvertisement(device: Device, rssiDbm: number): Advertisement {
  const serviceData = Object.entries(device.serviceData ?? {}).map(
    ([uuid, base64]) => [uuid.toLowerCase(), toByteArray(base64)] as const,
  );
  return {
    deviceId: device.id,
    rssiDbm,
    localName: device.localName ?? device.name,
    serviceData: Object.fromEntries(serviceData),
    manufacturerData: device.manufacturerData ? toByteArray(device.manufacturerData) : null,
  };
}
