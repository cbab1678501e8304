// react-native-ble-plx's own JavaScript runs in the tests. Only its native module is replaced.
import { FakeKeyValueStore } from '@/dev/fakes/FakeKeyValueStore';

import { expandUuid } from '../gattTransport';

export const DEVICE = { id: 'BC:57:29:1C:D6:A6', mtu: 23 };
export const NativeErrorCode = {
  poweredOff: 102,
  connectionFailed: 200,
  disconnected: 201,
  locationOff: 601,
};

export const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));
export const encodeError = (errorCode) => JSON.stringify({ errorCode });
export const emitEvent = (name, payload) =>
  jest.requireActual('react-native').DeviceEventEmitter.emit(name, payload);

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

/** The manager is a singleton, so each call loads the modules afresh. */
export function loadAdapters() {
  jest.resetModules();
  const ReactNative = jest.requireActual('react-native');
  const nativeModule = createNativeModule();
  ReactNative.NativeModules.BlePlx = nativeModule;
  jest.spyOn(ReactNative.PermissionsAndroid, 'check').mockResolvedValue(true);
  const preferences = new FakeKeyValueStore();
  const gatt = jest.requireActual('../nativeGattTransport').createNativeGattTransport();
  const { createNativeBluetoothAccess } = jest.requireActual(
    '@/src/services/platform/nativeBluetoothAccess',
  );
  const bluetooth = createNativeBluetoothAccess(preferences);
  return { ReactNative, nativeModule, preferences, gatt, bluetooth };
}
