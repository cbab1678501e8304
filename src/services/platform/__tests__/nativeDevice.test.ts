import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { FakeCrashReporter } from '@/dev/fakes/FakeCrashReporter';

import { createNativeDevice } from '../nativeDevice';
import { nativeLifecycle } from '../nativeLifecycle';
import { nativeNetwork } from '../nativeNetwork';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test('releasing one wake lock leaves another in place', () => {
  const device = createNativeDevice(new FakeCrashReporter());
  const releaseFirstLock = device.keepScreenAwake();
  device.keepScreenAwake();

  releaseFirstLock();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(secondTag).not.toBe(firstTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});

test('a failed haptic is reported and not thrown', async () => {
  const crashReporter = new FakeCrashReporter();
  const error = new Error('No vibrator');
  Haptics.selectionAsync.mockRejectedValue(error);

  createNativeDevice(crashReporter).playHaptic('selection');
  await new Promise((resolve) => setTimeout(resolve));

  expect(crashReporter.errors).toEqual([error]);
});

test('a LAN without internet access counts as connected', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await nativeNetwork.isConnected()).toBe(true);
});

test('a network listener is told when the connection ends', () => {
  const listener = jest.fn();
  nativeNetwork.subscribe(listener);

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test('a system prompt does not count as leaving the foreground', () => {
  const listener = jest.fn();
  nativeLifecycle.subscribe(listener);

  ['inactive', 'background', 'active'].forEach((state) =>
    AppState.addEventListener.mock.lastCall[1](state),
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
