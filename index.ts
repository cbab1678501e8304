// First, because uuid needs crypto.getRandomValues, also in a headless start.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeServices } from '@/src/services/platform/createNativeServices';
import { createNativeCrashReporter } from '@/src/services/platform/nativeCrashReporter';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { parseServerAddress } from '@/src/services/platform/serverAddress';
import { AppRoot } from '@/src/shell/AppRoot';
import { defineBackgroundTask, registerBackgroundTask } from '@/src/shell/backgroundTask';

const crashReporter = createNativeCrashReporter();
let servicesPromise: Promise<PlatformServices> | null = null;

/** The screens and the background task share one object. After a failure, a call tries again. */
async function getServices(): Promise<PlatformServices> {
  try {
    const serverAddress = parseServerAddress(process.env.EXPO_PUBLIC_API_URL, !__DEV__);
    servicesPromise ??= createNativeServices(serverAddress, crashReporter);
    return await servicesPromise;
  } catch (error) {
    servicesPromise = null;
    crashReporter.reportError(error);
    throw error;
  }
}

defineBackgroundTask(getServices);
registerBackgroundTask().catch((error: unknown) => crashReporter.reportError(error));
registerRootComponent(() => createElement(AppRoot, { createServices: getServices }));
