import { desc, eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';

import { GENESIS_HASH } from '@/src/domain/auditChain';
import { type InstallationRow, installations } from '@/src/services/db/schema/installations';
import { runTransaction } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

/** Oldest first. */
export function listInstallations({ database }: PlatformServices): InstallationRow[] {
  return database.select().from(installations).orderBy(installations.position).all();
}

export function getInstallation({ database }: PlatformServices, id: string): InstallationRow {
  const installation = database.select().from(installations).where(eq(installations.id, id)).get();
  if (installation === undefined) {
    throw new Error(`No installation has the id ${id}`);
  }
  return installation;
}

/** Returns the installation that takes new events, and creates it in a new database. */
export function ensureInstallation(services: PlatformServices): InstallationRow {
  const installation = services.database
    .select()
    .from(installations)
    .orderBy(desc(installations.position))
    .limit(1)
    .get();
  return installation ?? startInstallation(services, createUuid());
}

/** Starts a new hash chain under a new id. */
function startInstallation(services: PlatformServices, key: string): InstallationRow {
  return runTransaction(services, () =>
    services.database
      .insert(installations)
      .values({ id: createUuid(), key, lastHash: GENESIS_HASH })
      .returning()
      .get(),
  );
}

export function updateInstallation(
  services: PlatformServices,
  id: string,
  patch: Partial<Omit<InstallationRow, 'position' | 'id' | 'key'>>,
): void {
  runTransaction(services, () => {
    services.database.update(installations).set(patch).where(eq(installations.id, id)).run();
  });
}

/**
 * Notes that the server holds events from `sequence` on that this phone lacks. Further events would
 * reuse their numbers, so the chain ends here and a new one starts under the same key.
 */
export function markEventsMissing(services: PlatformServices, id: string, sequence: number): void {
  runTransaction(services, () => {
    const { key, firstMissingSequence } = getInstallation(services, id);
    updateInstallation(services, id, {
      firstMissingSequence: Math.min(sequence, firstMissingSequence ?? sequence),
    });
    if (firstMissingSequence === null) {
      startInstallation(services, key);
    }
  });
}

export function countUnsyncedEvents(services: PlatformServices): number {
  return listInstallations(services).reduce(
    (total, { lastSequence, syncedSequence }) => total + lastSequence - syncedSequence,
    0,
  );
}
