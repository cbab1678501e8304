import type { AppDatabase } from '@/src/services/db/database';
import type { GattTransport } from '@/src/services/logger/gattTransport';

import type { BluetoothAccess } from './bluetoothAccess';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { Device } from './device';
import type { FileStore } from './fileStore';
import type { FileTransfer } from './fileTransfer';
import type { FileViewer } from './fileViewer';
import type { Http } from './http';
import type { KeyValueStore } from './keyValueStore';
import type { Lifecycle } from './lifecycle';
import type { LogoPicker } from './logoPicker';
import type { Network } from './network';
import type { PublicDirectory } from './publicDirectory';
import type { ReportAssets } from './reportAssets';

/** Every capability of the phone. An entry point builds one of these for each run of the app. */
export interface PlatformServices {
  bluetooth: BluetoothAccess;
  camera: Camera;
  clock: Clock;
  crashReporter: CrashReporter;
  database: AppDatabase;
  device: Device;
  files: FileStore;
  fileTransfer: FileTransfer;
  fileViewer: FileViewer;
  gatt: GattTransport;
  http: Http;
  lifecycle: Lifecycle;
  logoPicker: LogoPicker;
  network: Network;
  preferences: KeyValueStore;
  publicDirectory: PublicDirectory;
  reportAssets: ReportAssets;
  secureStore: KeyValueStore;
}
