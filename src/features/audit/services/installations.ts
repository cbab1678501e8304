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
export function startInstallation(services: PlatformServices, key: string): InstallationRow {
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
