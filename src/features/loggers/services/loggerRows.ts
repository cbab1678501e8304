import { and, count, desc, eq, sql } from 'drizzle-orm';

import { AppError } from '@/src/domain/errors';
import { type LoggerRow, loggers } from '@/src/services/db/schema/loggers';
import { buildSearchCondition } from '@/src/services/db/searchCondition';
import { runTransaction } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

export type NewLogger = Omit<typeof loggers.$inferInsert, 'revision' | 'syncedRevision'>;

// SQLite uses a partial index only if the query repeats its condition without parameters.
const IS_ACTIVE = sql`${loggers.status} <> 'Removed'`;
const IS_UNSYNCED = sql`${loggers.syncedRevision} < ${loggers.revision}`;

/** Returns the row, also a removed one, or null. */
export function findLogger(services: PlatformServices, id: string): LoggerRow | null {
  return services.database.select().from(loggers).where(eq(loggers.id, id)).get() ?? null;
}

export function getLogger(services: PlatformServices, id: string): LoggerRow {
  const logger = findLogger(services, id);
  if (logger === null) {
    throw new AppError('loggerNotListed', `No logger row has id ${id}`);
  }
  return logger;
}

export function findActiveLogger(services: PlatformServices, mac: string): LoggerRow | null {
  const condition = and(IS_ACTIVE, eq(loggers.mac, mac));
  return services.database.select().from(loggers).where(condition).get() ?? null;
}

/** Returns the loggers that are not removed, newest first. */
export function listActiveLoggers(
  services: PlatformServices,
  { search, limit }: { search: string; limit: number },
): LoggerRow[] {
  return services.database
    .select()
    .from(loggers)
    .where(and(IS_ACTIVE, buildSearchCondition(loggers, search)))
    .orderBy(desc(loggers.registeredAt))
    .limit(limit)
    .all();
}

export function countActiveLoggers(services: PlatformServices, search = ''): number {
  const row = services.database
    .select({ rowCount: count() })
    .from(loggers)
    .where(and(IS_ACTIVE, buildSearchCondition(loggers, search)))
    .get();
  return row?.rowCount ?? 0;
}

export function insertLogger(services: PlatformServices, logger: NewLogger): LoggerRow {
  return runTransaction(services, () =>
    services.database.insert(loggers).values(logger).returning().get(),
  );
}

/** Raises the revision, so that the change is synced. */
export function updateLogger(
  services: PlatformServices,
  id: string,
  patch: Partial<NewLogger>,
): void {
  runTransaction(services, () => {
    services.database
      .update(loggers)
      .set({ ...patch, revision: sql`${loggers.revision} + 1` })
      .where(eq(loggers.id, id))
      .run();
  });
}

/** A logger that was removed while its files were being built stays removed. */
export function markLoggerExtracted(services: PlatformServices, id: string, at: string): void {
  const status = getLogger(services, id).status === 'Removed' ? 'Removed' : 'Extracted';
  updateLogger(services, id, { status, lastExtractedAt: at });
}

/** Returns the rows whose latest revision the server lacks, oldest first. */
export function listUnsyncedLoggers(services: PlatformServices, limit: number): LoggerRow[] {
  return services.database
    .select()
    .from(loggers)
    .where(IS_UNSYNCED)
    .orderBy(loggers.registeredAt)
    .limit(limit)
    .all();
}

/** `revision` is the one that was sent, so a row that has changed since then stays unsynced. */
export function markLoggerSynced(services: PlatformServices, id: string, revision: number): void {
  runTransaction(services, () => {
    services.database
      .update(loggers)
      .set({ syncedRevision: revision })
      .where(eq(loggers.id, id))
      .run();
  });
}

/** After a restore from a backup, the server may hold a higher revision than this phone. */
export function raiseLoggerRevision(
  services: PlatformServices,
  id: string,
  minRevision: number,
): void {
  runTransaction(services, () => {
    services.database
      .update(loggers)
      .set({ revision: sql`max(${loggers.revision}, ${minRevision})` })
      .where(eq(loggers.id, id))
      .run();
  });
}

export function markAllLoggersUnsynced(services: PlatformServices): void {
  runTransaction(services, () => {
    services.database.update(loggers).set({ syncedRevision: 0 }).run();
  });
}
