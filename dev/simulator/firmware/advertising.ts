import { type Advertisement, expandUuid } from '@/src/services/logger/gattTransport';

import type { FakeLogger } from '../FakeLogger';
import { toMacBytes } from './wireFormat';

const SENSOR_FRAME = [0x21, 0x01, 0x07, 0x0e, 0x5b, 0x05, 0x00, 0x3e, 0x00];

/** Returns the advertisement and the scan response as separate events, as iOS delivers them. */
export function createAdvertisements(logger: FakeLogger, deviceId: string): Advertisement[] {
  const { advertisedIdentity, batteryPercent, kind, mac, rssiDbm, serial } = logger.options;
  const emptyEvent = {
    deviceId,
    rssiDbm,
    localName: null,
    serviceData: {},
    manufacturerData: null,
  };
  if (kind === 'foreignDevice') {
    return [{ ...emptyEvent, localName: 'Headset' }];
  }

  const macBytes = toMacBytes(mac);
  const hasSystemFrame = advertisedIdentity === 'systemFrame' || logger.memory.hasSystemSlot;
  const frame = hasSystemFrame ? [0x22, 0, batteryPercent, ...macBytes, 6, 74] : SENSOR_FRAME;
  const scanResponse =
    advertisedIdentity === 'macSuffix'
      ? [batteryPercent, 0, 1, ...macBytes.slice(3)]
      : [batteryPercent, 1, 0, 0, 0, 0];
  return [
    { ...emptyEvent, serviceData: { [expandUuid('feaa')]: Uint8Array.from(frame) } },
    {
      ...emptyEvent,
      localName: advertisedIdentity === 'name' ? `KBPro_${serial}` : null,
      serviceData: { [expandUuid('2080')]: Uint8Array.from(scanResponse) },
    },
  ];
}

export function createSystemId({ options }: FakeLogger): Uint8Array {
  const bytes = toMacBytes(options.mac).reverse();
  if (options.systemIdBytes === 8) {
    bytes.splice(3, 0, 0xfe, 0xff);
  }
  return Uint8Array.from(bytes);
}
