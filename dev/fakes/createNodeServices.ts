import initSqlJs from 'sql.js';

import type { Clock } from '@/src/services/platform/clock';

import { createFakeServices, type FakeServices } from './createFakeServices';
import type { FakeFileStore } from './FakeFileStore';
import { nodeReportAssets } from './nodeReportAssets';

interface StoredData {
  databaseBytes?: Uint8Array;
  files?: FakeFileStore;
}

/** Builds a phone for tests, benchmarks and `simulate`: a fresh install, unless data is given. */
export async function createNodeServices<ClockType extends Clock>(
  clock: ClockType,
  { databaseBytes, files }: StoredData = {},
): Promise<FakeServices<ClockType>> {
  const { Database } = await initSqlJs();
  const sqlite = new Database(databaseBytes);
  return createFakeServices({ clock, sqlite, files, reportAssets: nodeReportAssets });
}

/** Returns the same phone after an app restart: stored data stays and runtime state is gone. */
export function restartApp<Services extends FakeServices>(services: Services): Services {
  return { ...services };
}
