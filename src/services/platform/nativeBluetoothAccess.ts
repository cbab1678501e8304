import { AppState, Linking, type Permission, PermissionsAndroid, Platform } from 'react-native';
import { State } from 'react-native-ble-plx';

import type { BluetoothAccess, BluetoothStatus } from './bluetoothAccess';
import type { KeyValueStore } from './keyValueStore';
import { bleStatusStore, getBleManager, notifyBleStatusChanged } from './nativeBleManager';

const IOS_PROMPT_SHOWN_KEY = 'bluetoothPromptShown';
const ANDROID_12_API_LEVEL = 31;

/** `Unknown` and `Resetting` are transitions, and have no status. */
const STATUS_BY_STATE: Partial<Record<State, BluetoothStatus>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'permissionBlocked',
  [State.Unsupported]: 'unsupported',
};

export function createNativeBluetoothAccess(preferences: KeyValueStore): BluetoothAccess {
  return Platform.OS === 'android' ? createAndroidAccess() : createIosAccess(preferences);
}

function createIosAccess(preferences: KeyValueStore): BluetoothAccess {
  return {
    async getStatus() {
      // Reading the radio's state would itself show the prompt.
      const wasPromptShown = (await preferences.getItem(IOS_PROMPT_SHOWN_KEY)) !== null;
      return wasPromptShown ? readRadioStatus() : 'permissionUndetermined';
    },
    subscribe: bleStatusStore.subscribe,
    async requestPermission() {
      await readRadioStatus();
      await preferences.setItem(IOS_PROMPT_SHOWN_KEY, 'true');
      notifyBleStatusChanged();
    },
    requestEnable: () => Linking.openSettings(),
    openLocationSettings: () => Linking.openSettings(),
  };
}

function createAndroidAccess(): BluetoothAccess {
  // Android tells "not asked" from "denied for good" only in the answer to a request.
  let statusWithoutPermission: BluetoothStatus = 'permissionUndetermined';

  // The user may have switched location on. If not, the next scan reports it again.
  // "focus" also follows the quick settings panel, which leaves the app active.
  AppState.addEventListener('focus', () => bleStatusStore.setState({ isLocationOff: false }));

  return {
    async getStatus() {
      const radioStatus = await readRadioStatus();
      if (radioStatus === 'unsupported') {
        return radioStatus;
      }
      const grants = await Promise.all(
        listAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)),
      );
      if (grants.includes(false)) {
        return statusWithoutPermission;
      }
      const { isLocationOff } = bleStatusStore.getState();
      return radioStatus === 'ready' && isLocationOff ? 'locationOff' : radioStatus;
    },
    subscribe: bleStatusStore.subscribe,
    async requestPermission() {
      const results = await PermissionsAndroid.requestMultiple(listAndroidPermissions());
      const isBlocked = Object.values(results).includes('never_ask_again');
      statusWithoutPermission = isBlocked ? 'permissionBlocked' : 'permissionDenied';
      notifyBleStatusChanged();
    },
    // The library's own `enable()` never settles on Android 12 and later.
    requestEnable: () =>
      Linking.sendIntent('android.bluetooth.adapter.action.REQUEST_ENABLE').catch(() =>
        Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
      ),
    openLocationSettings: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}

/** Beacon advertisements need precise location on every version, and 12 grants it only with coarse. */
function listAndroidPermissions(): Permission[] {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]
    : [ACCESS_FINE_LOCATION];
}

/** Waits until the radio's state has settled. On iOS that includes the answer to the prompt. */
function readRadioStatus(): Promise<BluetoothStatus> {
  return new Promise((resolve) => {
    const subscription = getBleManager().onStateChange((state) => {
      const status = STATUS_BY_STATE[state];
      if (status !== undefined) {
        subscription.remove();
        resolve(status);
      }
    }, true);
  });
}
