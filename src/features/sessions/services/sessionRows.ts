import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';

import type { Actor } from '@/src/domain/auditEvent';
import { resolveLanguage, type Settings } from '@/src/domain/settings';
import type { LoggerRow } from '@/src/services/db/schema/loggers';
import { type SessionRow, sessions } from '@/src/services/db/schema/sessions';
import { runTransaction } from '@/src/services/db/transactions';
import { getIsoTime } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';

interface NewSession {
  logger: LoggerRow;
  actor: Actor;
  settings: Settings;
}

type SessionPatch = Partial<Omit<SessionRow, 'id' | 'revision' | 'syncedRevision'>>;

/** A running transfer changes with every page, so it is synced once it has ended. */
const IS_UNSYNCED = and(
  sql`synced_revision < revision`,
  sql`state NOT IN ('Connecting', 'Transferring')`,
);

/** Inserts a session in the state Connecting. */
export function createSession(
  services: PlatformServices,
  { logger, actor, settings }: NewSession,
): SessionRow {
  return runTransaction(services, () =>
    services.database
      .insert(sessions)
      .values({
        id: createUuid(),
        loggerId: logger.id,
        mac: logger.mac,
        shipmentId: logger.shipmentId,
        userId: actor.id,
        userEmail: actor.email,
        startedAt: getIsoTime(services.clock),
        state: 'Connecting',
        intervalSec: logger.intervalSec,
        limits: logger.limits,
        deployedAt: logger.deployedAt,
        deployedByEmail: logger.deployedByEmail,
        model: logger.model,
        firmware: logger.firmware,
        reportTitle: settings.reportTitle,
        logoPath: settings.logoPath,
        language: resolveLanguage(settings.language, services.device.getLocaleTag()),
        timeZone: services.clock.getTimeZone(),
        appVersion: services.device.appVersion,
      })
      .returning()
      .get(),
  );
}

export function findSession(services: PlatformServices, sessionId: string): SessionRow | null {
  return services.database.select().from(sessions).where(eq(sessions.id, sessionId)).get() ?? null;
}

/** Uses insertion order, because `startedAt` runs backwards if the phone's clock is set back. */
export function findLatestSession({ database }: PlatformServices): SessionRow | null {
  const newestFirst = desc(sql`rowid`);
  return database.select().from(sessions).orderBy(newestFirst).limit(1).get() ?? null;
}

export function getSession(services: PlatformServices, sessionId: string): SessionRow {
  const session = findSession(services, sessionId);
  if (session === null) {
    throw new Error(`No session has the id ${sessionId}`);
  }
  return session;
}

/** Applies `patch` and raises the revision, so that the session is synced again. */
export function updateSession(
  services: PlatformServices,
  sessionId: string,
  patch: SessionPatch,
): SessionRow {
  return runTransaction(services, () => {
    services.database
      .update(sessions)
      .set({ ...patch, revision: sql`${sessions.revision} + 1` })
      .where(eq(sessions.id, sessionId))
      .run();
    return getSession(services, sessionId);
  });
}

export function listSessionsInStates(
  services: PlatformServices,
  states: SessionRow['state'][],
): SessionRow[] {
  return services.database.select().from(sessions).where(inArray(sessions.state, states)).all();
}

export function listUnsyncedSessions(services: PlatformServices, limit: number): SessionRow[] {
  return services.database
    .select()
    .from(sessions)
    .where(IS_UNSYNCED)
    .orderBy(sessions.startedAt)
    .limit(limit)
    .all();
}

export function countUnsyncedSessions(services: PlatformServices): number {
  const row = services.database.select({ count: count() }).from(sessions).where(IS_UNSYNCED).get();
  return row?.count ?? 0;
}

/** `revision` is the one that was sent. A session that changed meanwhile stays unsynced. */
export function markSessionSynced(
  services: PlatformServices,
  sessionId: string,
  revision: number,
): void {
  runTransaction(services, () => {
    services.database
      .update(sessions)
      .set({ syncedRevision: revision })
      .where(eq(sessions.id, sessionId))
      .run();
  });
}

/** Lets a phone that was restored from a backup overtake the revision that the server holds. */
export function raiseSessionRevision(
  services: PlatformServices,
  sessionId: string,
  minRevision: number,
): void {
  runTransaction(services, () => {
    services.database
      .update(sessions)
      .set({ revision: sql`max(${sessions.revision}, ${minRevision})` })
      .where(eq(sessions.id, sessionId))
      .run();
  });
}

export function markAllSessionsUnsynced(services: PlatformServices): void {
  runTransaction(services, () => {
    services.database.update(sessions).set({ syncedRevision: 0 }).run();
  });
}
