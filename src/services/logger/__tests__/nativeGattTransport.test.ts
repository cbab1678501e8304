import { Platform } from 'react-native';

import {
  DEVICE,
  emitEvent,
  encodeError,
  flushPromises,
  loadAdapters,
  NativeErrorCode,
} from './bleModuleMock';
import { expandUuid } from '../gattTransport';

const ADDRESS = { serviceUuid: expandUuid('fea0'), characteristicUuid: expandUuid('fea2') };
const { OS } = Platform;

let nativeModule;
let gatt;

beforeEach(() => {
  ({ nativeModule, gatt } = loadAdapters());
});

function connect({ signal = new AbortController().signal, onDisconnect = jest.fn() } = {}) {
  return gatt.connect(DEVICE.id, { timeoutMs: 8000, signal, onDisconnect });
}

describe('scan', () => {
  test('is unfiltered, in low-latency mode, and reports duplicates', () => {
    gatt.scan(jest.fn(), jest.fn());
    expect(nativeModule.startDeviceScan).toHaveBeenCalledWith(null, {
      allowDuplicates: true,
      scanMode: 2,
    });
  });

  test('decodes the advertisement', () => {
    const onAdvertisement = jest.fn();
    gatt.scan(onAdvertisement, jest.fn());
    const serviceData = { [expandUuid('feaa').toUpperCase()]: 'IQE=' };
    emitEvent('ScanEvent', [
      null,
      { id: 'A', rssi: -60, localName: 'KBPro_1', serviceData, manufacturerData: 'Uwo=' },
    ]);
    expect(onAdvertisement).toHaveBeenCalledWith({
      deviceId: 'A',
      rssiDbm: -60,
      localName: 'KBPro_1',
      serviceData: { [expandUuid('feaa')]: Uint8Array.of(0x21, 0x01) },
      manufacturerData: Uint8Array.of(0x53, 0x0a),
    });
  });

  test('reports nothing after it is stopped', () => {
    const onAdvertisement = jest.fn();
    gatt.scan(onAdvertisement, jest.fn())();
    emitEvent('ScanEvent', [null, { id: 'A', rssi: -60 }]);
    expect(nativeModule.stopDeviceScan).toHaveBeenCalled();
    expect(onAdvertisement).not.toHaveBeenCalled();
  });

  test('reports a radio that is off as bluetoothUnavailable', () => {
    const onError = jest.fn();
    gatt.scan(jest.fn(), onError);
    emitEvent('ScanEvent', [encodeError(NativeErrorCode.poweredOff), null]);
    expect(onError.mock.lastCall[0].code).toBe('bluetoothUnavailable');
  });
});

describe('connect', () => {
  test('passes the timeout, and returns the MTU and the services after discovery', async () => {
    expect(await connect()).toMatchObject({ mtu: 247, serviceUuids: [expandUuid('fea0')] });
    expect(nativeModule.connectToDevice).toHaveBeenCalledWith(DEVICE.id, { timeout: 8000 });
  });

  test('requests MTU 251 on Android only', async () => {
    await connect();
    const requestedMtus = nativeModule.requestMTUForDevice.mock.calls.map(([, mtu]) => mtu);
    expect(requestedMtus).toEqual(OS === 'android' ? [251] : []);
  });

  test('tolerates a refused MTU request', async () => {
    nativeModule.requestMTUForDevice.mockRejectedValue(new Error(encodeError(206)));
    await expect(connect()).resolves.toBeDefined();
  });

  test('reports a failed attempt as loggerNotFound', async () => {
    nativeModule.connectToDevice.mockRejectedValue(
      new Error(encodeError(NativeErrorCode.connectionFailed)),
    );
    await expect(connect()).rejects.toMatchObject({ code: 'loggerNotFound' });
  });

  test('an abort cancels an attempt that never settles', async () => {
    nativeModule.connectToDevice.mockReturnValue(new Promise(() => undefined));
    const controller = new AbortController();
    const attempt = connect({ signal: controller.signal });
    await flushPromises();
    controller.abort();
    await expect(attempt).rejects.toMatchObject({ code: 'operationCancelled' });
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE.id);
  });
});

describe('a connection', () => {
  function emitNotification(error, value) {
    const transactionId = nativeModule.monitorCharacteristicForDevice.mock.lastCall[3];
    emitEvent('ReadEvent', [error, { value }, transactionId]);
  }

  test('writes base64 without response', async () => {
    await (await connect()).write(ADDRESS, Uint8Array.of(3, 2));
    expect(nativeModule.writeCharacteristicForDevice.mock.lastCall.slice(3, 5)).toEqual([
      'AwI=',
      false,
    ]);
  });

  test('reads bytes', async () => {
    expect(await (await connect()).read(ADDRESS)).toEqual(Uint8Array.of(1, 2, 3));
  });

  test('delivers notifications as bytes', async () => {
    const listener = jest.fn();
    (await connect()).subscribe(ADDRESS, listener);
    emitNotification(null, 'EwL3');
    expect(listener).toHaveBeenCalledWith(Uint8Array.of(0x13, 0x02, 0xf7));
  });

  test('reports a lost link once, although the monitor and the device both announce it', async () => {
    const onDisconnect = jest.fn();
    (await connect({ onDisconnect })).subscribe(ADDRESS, jest.fn());
    emitEvent('DisconnectionEvent', [null, DEVICE]);
    emitNotification(encodeError(NativeErrorCode.disconnected));
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('reports nothing for its own disconnect, even if the link is gone already', async () => {
    const onDisconnect = jest.fn();
    const connection = await connect({ onDisconnect });
    connection.subscribe(ADDRESS, jest.fn());
    nativeModule.cancelDeviceConnection.mockRejectedValue(new Error(encodeError(205)));
    await connection.disconnect();
    emitNotification(encodeError(2));
    expect(onDisconnect).not.toHaveBeenCalled();
  });
});
