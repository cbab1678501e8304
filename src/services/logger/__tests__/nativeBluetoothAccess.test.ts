import { Platform } from 'react-native';

import {
  emitEvent,
  encodeError,
  flushPromises,
  loadAdapters,
  NativeErrorCode,
} from './bleModuleMock';

const { OS } = Platform;

let ReactNative;
let nativeModule;
let gatt;
let bluetooth;
let preferences;

beforeEach(() => {
  ({ ReactNative, nativeModule, gatt, bluetooth, preferences } = loadAdapters());
});

test('creating the adapters does not start the Bluetooth manager', () => {
  bluetooth.subscribe(jest.fn());
  expect(nativeModule.createClient).not.toHaveBeenCalled();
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
