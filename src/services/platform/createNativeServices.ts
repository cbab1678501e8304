import AsyncStorage from '@react-native-async-storage/async-storage';

import { createNativeGattTransport } from '@/src/services/logger/nativeGattTransport';

import { systemClock } from './clock';
import type { CrashReporter } from './crashReporter';
import { createHttp } from './http';
import { createNativeBluetoothAccess } from './nativeBluetoothAccess';
import { nativeCamera } from './nativeCamera';
import { openNativeDatabase } from './nativeDatabase';
import { createNativeDevice } from './nativeDevice';
import { nativeFileStore } from './nativeFileStore';
import { nativeFileTransfer } from './nativeFileTransfer';
import { nativeFileViewer } from './nativeFileViewer';
import { nativeLifecycle } from './nativeLifecycle';
import { nativeLogoPicker } from './nativeLogoPicker';
import { nativeNetwork } from './nativeNetwork';
import { createNativePublicDirectory } from './nativePublicDirectory';
import { nativeReportAssets } from './nativeReportAssets';
import { nativeSecureStore } from './nativeSecureStore';
import type { PlatformServices } from './platformServices';

export async function createNativeServices(
  serverAddress: string,
  crashReporter: CrashReporter,
): Promise<PlatformServices> {
  return {
    bluetooth: createNativeBluetoothAccess(AsyncStorage),
    camera: nativeCamera,
    clock: systemClock,
    crashReporter,
    database: await openNativeDatabase(),
    device: createNativeDevice(crashReporter),
    files: nativeFileStore,
    fileTransfer: nativeFileTransfer,
    fileViewer: nativeFileViewer,
    gatt: createNativeGattTransport(),
    http: createHttp(serverAddress),
    lifecycle: nativeLifecycle,
    logoPicker: nativeLogoPicker,
    network: nativeNetwork,
    preferences: AsyncStorage,
    publicDirectory: createNativePublicDirectory(AsyncStorage),
    reportAssets: nativeReportAssets,
    secureStore: nativeSecureStore,
  };
}
