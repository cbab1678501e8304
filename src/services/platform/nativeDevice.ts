import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { CrashReporter } from './crashReporter';
import type { Device, HapticFeedback } from './device';
import { createTimedCache } from './timedCache';

const HAPTIC_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** A failed haptic or wake lock goes to `crashReporter` and never interrupts the operation. */
export function createNativeDevice(crashReporter: CrashReporter): Device {
  const reportError = (error: unknown): void => crashReporter.reportError(error);

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    getLocaleTag: createTimedCache(() => getLocales()[0].languageTag),
    openAppSettings: () => openSettings(),

    playHaptic(feedback) {
      HAPTIC_PLAYERS[feedback]().catch(reportError);
    },

    keepScreenAwake() {
      // Each holder has its own tag, so that one release does not end another's lock.
      const tag = createUuid();
      activateKeepAwakeAsync(tag).catch(reportError);
      return () => {
        deactivateKeepAwake(tag).catch(reportError);
      };
    },
  };
}
