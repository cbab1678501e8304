import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import type { OffsetClock } from '@/dev/fakes/OffsetClock';

import { browserReportAssets } from './browserReportAssets';

/** Builds an in-memory phone in the browser: a fresh install, unless `databaseBytes` is given. */
export async function createBrowserServices(
  clock: OffsetClock,
  databaseBytes?: Uint8Array,
): Promise<FakeServices<OffsetClock>> {
  const { Database } = await initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri });
  const sqlite = new Database(databaseBytes);
  const services = await createFakeServices({ clock, sqlite, reportAssets: browserReportAssets });
  services.crashReporter.reportError = console.error;
  return services;
}
