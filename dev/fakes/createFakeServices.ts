import { drizzle } from 'drizzle-orm/sql-js';
import type { Database } from 'sql.js';

import { FakeGattTransport } from '@/dev/simulator/FakeGattTransport';
import { migrateDatabase } from '@/src/services/db/database';
import type { Clock } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import type { ReportAssets } from '@/src/services/platform/reportAssets';

import { FakeBluetoothAccess } from './FakeBluetoothAccess';
import { FakeCamera } from './FakeCamera';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeDevice } from './FakeDevice';
import { FakeFileStore } from './FakeFileStore';
import { FakeFileTransfer } from './FakeFileTransfer';
import { FakeFileViewer } from './FakeFileViewer';
import { FakeHttp } from './FakeHttp';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLogoPicker } from './FakeLogoPicker';
import { FakeNetwork } from './FakeNetwork';
import { FakePublicDirectory } from './FakePublicDirectory';

export interface FakeServices<ClockType extends Clock = Clock> extends PlatformServices {
  bluetooth: FakeBluetoothAccess;
  camera: FakeCamera;
  clock: ClockType;
  crashReporter: FakeCrashReporter;
  device: FakeDevice;
  files: FakeFileStore;
  fileTransfer: FakeFileTransfer;
  fileViewer: FakeFileViewer;
  gatt: FakeGattTransport;
  http: FakeHttp;
  lifecycle: FakeLifecycle;
  logoPicker: FakeLogoPicker;
  network: FakeNetwork;
  preferences: FakeKeyValueStore;
  publicDirectory: FakePublicDirectory;
  secureStore: FakeKeyValueStore;
  /** The connection behind `database`. */
  sqlite: Database;
}

export interface FakeServicesOptions<ClockType extends Clock> {
  clock: ClockType;
  sqlite: Database;
  reportAssets: ReportAssets;
  files?: FakeFileStore;
}

/** Builds a whole phone in memory. */
export async function createFakeServices<ClockType extends Clock>({
  clock,
  sqlite,
  reportAssets,
  files = new FakeFileStore(),
}: FakeServicesOptions<ClockType>): Promise<FakeServices<ClockType>> {
  const database = drizzle(sqlite);
  await migrateDatabase(database);
  const network = new FakeNetwork();
  const http = new FakeHttp(network);

  return {
    bluetooth: new FakeBluetoothAccess(),
    camera: new FakeCamera(),
    clock,
    crashReporter: new FakeCrashReporter(),
    database,
    device: new FakeDevice(),
    files,
    fileTransfer: new FakeFileTransfer(files, http),
    fileViewer: new FakeFileViewer(),
    gatt: new FakeGattTransport(clock),
    http,
    lifecycle: new FakeLifecycle(),
    logoPicker: new FakeLogoPicker(),
    network,
    preferences: new FakeKeyValueStore(),
    publicDirectory: new FakePublicDirectory(),
    reportAssets,
    secureStore: new FakeKeyValueStore(),
    sqlite,
  };
}
