import { expandUuid } from '../gattTransport';
import { parseHex } from './scriptedLink';
import { decodeAdvertisement } from '../kbeacon/advertisements';

const SYSTEM_FRAME = '22 00 64 BC 57 29 1C D6 A6 06 4A';

function decodeCapture({ localName = null, uuid, data, manufacturerData }) {
  return decodeAdvertisement({
    deviceId: 'device',
    rssiDbm: -45,
    localName,
    serviceData: uuid ? { [expandUuid(uuid)]: parseHex(data) } : {},
    manufacturerData: manufacturerData ? parseHex(manufacturerData) : null,
  });
}

describe('captures of a K6, from custom-components/ble_monitor issue 835', () => {
  test('the scan response gives the serial and the clamped battery level, but no MAC', () => {
    const identity = decodeCapture({
      localName: 'KBPro_214810',
      uuid: '2080',
      data: '6D 01 00 00 00 00',
    });
    expect(identity).toEqual({ name: 'KBPro_214810', serial: '214810', batteryPercent: 100 });
  });

  test('the sensor frame marks a KBeacon without identifying it', () => {
    const data = '21 01 0F 0E 07 19 2A 22 4F FF FC FF EC 03 EB';
    expect(decodeCapture({ uuid: 'feaa', data })).toEqual({});
  });
});

test('a scan response can carry the last three bytes of the MAC', () => {
  expect(decodeCapture({ uuid: '2080', data: '64 00 01 1C D6 A6' }).macSuffix).toBe('1C:D6:A6');
});

test('a system frame in service data gives the MAC', () => {
  expect(decodeCapture({ uuid: 'feaa', data: SYSTEM_FRAME }).mac).toBe('BC:57:29:1C:D6:A6');
});

test('a system frame in manufacturer data gives the MAC', () => {
  expect(decodeCapture({ manufacturerData: `53 0A ${SYSTEM_FRAME}` }).mac).toBe(
    'BC:57:29:1C:D6:A6',
  );
});

test('the factory name is matched in either case', () => {
  expect(decodeCapture({ localName: 'KBPRO_633640' }).serial).toBe('633640');
});

test.each([
  ['another name', { localName: 'Headset' }],
  ['another manufacturer', { manufacturerData: `4C 00 ${SYSTEM_FRAME}` }],
  ['an Eddystone URL frame', { uuid: 'feaa', data: '10 00 03 61' }],
  ['a truncated system frame', { uuid: 'feaa', data: '22 00 64 BC 57' }],
  ['a truncated scan response', { uuid: '2080', data: '64 00 01' }],
])('%s is not a KBeacon', (_name, advertisement) => {
  expect(decodeCapture(advertisement)).toBeNull();
});
