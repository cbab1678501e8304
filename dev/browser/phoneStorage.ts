import { sql } from 'drizzle-orm';
import * as indexedDb from 'idb-keyval';

import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { OffsetClock } from '@/dev/fakes/OffsetClock';
import { saveOnChange } from '@/dev/panel/saveOnChange';
import { getCommitCountStore } from '@/src/services/db/transactions';

import { createBrowserServices } from './createBrowserServices';

type StoredMap = Map<string, Uint8Array | string>;

interface PhoneSnapshot {
  databaseBytes: Uint8Array;
  maps: StoredMap[];
}

function listStoredMaps({ files, preferences, secureStore }: FakeServices): StoredMap[] {
  return [files.contents, preferences.items, secureStore.items];
}

function getPhoneFingerprint(services: FakeServices): string {
  const entries = listStoredMaps(services).flatMap((map) =>
    [...map].map(([key, value]) => [key, typeof value === 'string' ? value : value.length]),
  );
  return JSON.stringify([getCommitCountStore(services).getState(), entries]);
}

function getPhoneSnapshot(services: FakeServices): PhoneSnapshot {
  const databaseBytes = services.sqlite.export();
  // sql.js reopens the database to export it, which resets this setting.
  services.database.run(sql`PRAGMA foreign_keys = ON`);
  return { databaseBytes, maps: listStoredMaps(services) };
}

/** Builds a phone whose data is kept in IndexedDB, so that a reload is an app restart. */
export async function openStoredPhone(storageKey: string): Promise<FakeServices<OffsetClock>> {
  const snapshot = await indexedDb.get<PhoneSnapshot>(storageKey);
  const services = await createBrowserServices(new OffsetClock(), snapshot?.databaseBytes);
  listStoredMaps(services).forEach((map, index) =>
    snapshot?.maps[index]?.forEach((value, key) => map.set(key, value)),
  );
  saveOnChange(
    () => getPhoneFingerprint(services),
    () => indexedDb.set(storageKey, getPhoneSnapshot(services)),
  );
  return services;
}
