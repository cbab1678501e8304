// react-native-ble-plx's own JavaScript runs here. Only its native module is replaced.
import { Platform } from 'react-native';

import { FakeKeyValueStore } from '@/dev/fakes/FakeKeyValueStore';

import { expandUuid } from '../gattTransport';

const DEVICE = { id: 'BC:57:29:1C:D6:A6', mtu: 23 };
const ADDRESS = { serviceUuid: expandUuid('fea0'), characteristicUuid: expandUuid('fea2') };
const NativeErrorCode = {
  poweredOff: 102,
  connectionFailed: 200,
  disconnected: 201,
  locationOff: 601,
};
const { OS } = Platform;

let ReactNative;
let nativeModule;
let gatt;
let bluetooth;
let preferences;

const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));
const encodeError = (errorCode) => JSON.stringify({ errorCode });
const emitEvent = (name, payload) => ReactNative.DeviceEventEmitter.emit(name, payload);

function createNativeModule() {
  const resolveWith = (value) => jest.fn(async () => value);
  return {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    state: resolveWith('PoweredOn'),
    startDeviceScan: resolveWith(),
    stopDeviceScan: resolveWith(),
    isDeviceConnected: resolveWith(false),
    connectToDevice: resolveWith(DEVICE),
    cancelDeviceConnection: resolveWith(DEVICE),
    requestMTUForDevice: resolveWith({ ...DEVICE, mtu: 247 }),
    requestConnectionPriorityForDevice: resolveWith(DEVICE),
    discoverAllServicesAndCharacteristicsForDevice: resolveWith({ ...DEVICE, mtu: 247 }),
    servicesForDevice: resolveWith([{ uuid: expandUuid('fea0').toUpperCase() }]),
    readCharacteristicForDevice: resolveWith({ value: 'AQID' }),
    writeCharacteristicForDevice: resolveWith({}),
    monitorCharacteristicForDevice: jest.fn(() => new Promise(() => undefined)),
    cancelTransaction: resolveWith(),
  };
}

beforeEach(() => {
  // The manager is a singleton, so each test loads the modules afresh.
  jest.resetModules();
  ReactNative = jest.requireActual('react-native');
  nativeModule = createNativeModule();
  ReactNative.NativeModules.BlePlx = nativeModule;
  jest.spyOn(ReactNative.PermissionsAndroid, 'check').mockResolvedValue(true);
  preferences = new FakeKeyValueStore();
  gatt = jest.requireActual('../nativeGattTransport').createNativeGattTransport();
  const { createNativeBluetoothAccess } = jest.requireActual(
    '@/src/services/platform/nativeBluetoothAccess',
  );
  bluetooth = createNativeBluetoothAccess(preferences);
});

function connect({ signal = new AbortController().signal, onDisconnect = jest.fn() } = {}) {
  return gatt.connect(DEVICE.id, { timeoutMs: 8000, signal, onDisconnect });
}

test('creating the adapters does not start the Bluetooth manager', () => {
  bluetooth.subscribe(jest.fn());
  expect(nativeModule.createClient).not.toHaveBeenCalled();
});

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

describe('the status, once permission is granted', () => {
  beforeEach(() => preferences.setItem('bluetoothPromptShown', 'true'));

  test.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'poweredOff'],
    ['Unauthorized', 'permissionBlocked'],
    ['Unsupported', 'unsupported'],
  ])('for the state %s is %s', async (state, status) => {
    nativeModule.state.mockResolvedValue(state);
    expect(await bluetooth.getStatus()).toBe(status);
  });

  test('waits until the state leaves Unknown', async () => {
    nativeModule.state.mockResolvedValue('Unknown');
    const status = bluetooth.getStatus();
    await flushPromises();
    emitEvent('StateChangeEvent', 'PoweredOff');
    expect(await status).toBe('poweredOff');
  });

  test('notifies subscribers of a change', async () => {
    const listener = jest.fn();
    bluetooth.subscribe(listener);
    await bluetooth.getStatus();
    emitEvent('StateChangeEvent', 'PoweredOff');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

if (OS === 'ios') {
  describe('the iOS permission', () => {
    test('is undetermined before it is requested, and no prompt appears', async () => {
      expect(await bluetooth.getStatus()).toBe('permissionUndetermined');
      expect(nativeModule.createClient).not.toHaveBeenCalled();
    });

    test('is requested by starting the manager', async () => {
      await bluetooth.requestPermission();
      expect(nativeModule.createClient).toHaveBeenCalledTimes(1);
      expect(await bluetooth.getStatus()).toBe('ready');
    });
  });
}

if (OS === 'android') {
  describe('on Android', () => {
    function answerRequestWith(result) {
      ReactNative.PermissionsAndroid.check.mockResolvedValue(result === 'granted');
      return jest
        .spyOn(ReactNative.PermissionsAndroid, 'requestMultiple')
        .mockImplementation(async (names) =>
          Object.fromEntries(names.map((name) => [name, result])),
        );
    }

    test('the permission is undetermined before it is requested', async () => {
      ReactNative.PermissionsAndroid.check.mockResolvedValue(false);
      expect(await bluetooth.getStatus()).toBe('permissionUndetermined');
    });

    test.each([
      ['granted', 'ready'],
      ['denied', 'permissionDenied'],
      ['never_ask_again', 'permissionBlocked'],
    ])('the answer %s gives %s, and notifies subscribers', async (result, status) => {
      const listener = jest.fn();
      bluetooth.subscribe(listener);
      answerRequestWith(result);
      await bluetooth.requestPermission();
      expect([await bluetooth.getStatus(), listener.mock.calls.length]).toEqual([status, 1]);
    });

    test.each([
      [30, ['ACCESS_FINE_LOCATION']],
      [
        31,
        ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'],
      ],
    ])('API level %s requests %j', async (apiLevel, names) => {
      jest.spyOn(ReactNative.Platform, 'Version', 'get').mockReturnValue(apiLevel);
      const requestMultiple = answerRequestWith('granted');
      await bluetooth.requestPermission();
      expect(requestMultiple).toHaveBeenCalledWith(
        names.map((name) => `android.permission.${name}`),
      );
    });

    test('a scan reveals that location is off, until the user returns to the app', async () => {
      gatt.scan(jest.fn(), jest.fn());
      emitEvent('ScanEvent', [encodeError(NativeErrorCode.locationOff), null]);
      expect(await bluetooth.getStatus()).toBe('locationOff');

      const [, handleFocus] = ReactNative.AppState.addEventListener.mock.calls.find(
        ([type]) => type === 'focus',
      );
      handleFocus();
      expect(await bluetooth.getStatus()).toBe('ready');
    });

    test('the Bluetooth settings open if the enable prompt is unavailable', async () => {
      const sendIntent = jest.spyOn(ReactNative.Linking, 'sendIntent');
      sendIntent.mockRejectedValueOnce(new Error('No activity')).mockResolvedValueOnce();
      await bluetooth.requestEnable();
      expect(sendIntent.mock.calls).toEqual([
        ['android.bluetooth.adapter.action.REQUEST_ENABLE'],
        ['android.settings.BLUETOOTH_SETTINGS'],
      ]);
    });
  });
}
