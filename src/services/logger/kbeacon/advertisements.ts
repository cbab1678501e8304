import { type Advertisement, expandUuid } from '../gattTransport';
import { formatMac } from './bytes';
import { clampBatteryPercent } from './configurationMessages';

const SCAN_RESPONSE_SERVICE = expandUuid('2080');
const EDDYSTONE_SERVICE = expandUuid('feaa');
const SCAN_RESPONSE_BYTES = 6;
const SYSTEM_FRAME_BYTES = 11;
const SENSOR_FRAME_TYPE = 0x21;
const SYSTEM_FRAME_TYPE = 0x22;
const KKM_COMPANY_ID = 0x0a53;
const FACTORY_NAME_PATTERN = /^KBPro_(\d+)$/i;

/** What one advertisement reveals. Which fields are present depends on the device's settings. */
export interface BeaconIdentity {
  mac?: string;
  /** The MAC's last three bytes, such as `1C:D6:A6`. */
  macSuffix?: string;
  serial?: string;
  name?: string;
  batteryPercent?: number;
}

/** Returns null if the advertisement does not come from a KBeacon. */
export function decodeAdvertisement(advertisement: Advertisement): BeaconIdentity | null {
  const { localName, serviceData, manufacturerData } = advertisement;
  const parts = [
    decodeFactoryName(localName),
    decodeScanResponse(serviceData[SCAN_RESPONSE_SERVICE]),
    decodeFrame(serviceData[EDDYSTONE_SERVICE]),
    decodeManufacturerData(manufacturerData),
  ].filter((part) => part !== null);
  if (parts.length === 0) {
    return null;
  }
  const initialIdentity: BeaconIdentity = localName === null ? {} : { name: localName };
  return parts.reduce((identity, part) => ({ ...identity, ...part }), initialIdentity);
}

function decodeFactoryName(localName: string | null): BeaconIdentity | null {
  const serial = FACTORY_NAME_PATTERN.exec(localName ?? '')?.[1];
  return serial === undefined ? null : { serial };
}

function decodeScanResponse(data: Uint8Array | undefined): BeaconIdentity | null {
  if (data === undefined || data.length < SCAN_RESPONSE_BYTES) {
    return null;
  }
  const batteryPercent = clampBatteryPercent(data[0] ?? 0);
  const hasMacSuffix = data[1] === 0x00 && data[2] === 0x01;
  return hasMacSuffix
    ? { batteryPercent, macSuffix: formatMac(data.subarray(3, 6)) }
    : { batteryPercent };
}

function decodeFrame(frame: Uint8Array | undefined): BeaconIdentity | null {
  if (frame?.[0] === SYSTEM_FRAME_TYPE && frame.length >= SYSTEM_FRAME_BYTES) {
    const batteryPercent = clampBatteryPercent(frame[2] ?? 0);
    return { batteryPercent, mac: formatMac(frame.subarray(3, 9)) };
  }
  return frame?.[0] === SENSOR_FRAME_TYPE ? {} : null;
}

function decodeManufacturerData(data: Uint8Array | null): BeaconIdentity | null {
  if (data?.[0] !== (KKM_COMPANY_ID & 0xff) || data[1] !== KKM_COMPANY_ID >> 8) {
    return null;
  }
  return decodeFrame(data.subarray(2)) ?? {};
}
