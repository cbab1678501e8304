import { count, eq, sql } from 'drizzle-orm';

import { markLoggerSynced } from '@/src/features/loggers/services/loggerRows';
import { markSessionSynced } from '@/src/features/sessions/services/sessionRows';
import { auditEvents } from '@/src/services/db/schema/auditEvents';
import { loggers } from '@/src/services/db/schema/loggers';
import { sessions } from '@/src/services/db/schema/sessions';
import { syncRefusals } from '@/src/services/db/schema/syncRefusals';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { defineRuntimeState } from '@/src/services/runtimeState';

import { resendEvents } from './recordSyncEvents';

const MAX_LISTED_REFUSAL_COUNT = 5;

export interface Refusal {
  recordId: string;
  kind: 'logger' | 'session' | 'event';
  shipmentId: string | null;
  /** The server's technical explanation. */
  message: string;
}

const getRetryState = defineRuntimeState(() => ({ isDue: true }));

export function countRefusedRecords({ database }: PlatformServices): number {
  return database.select({ recordCount: count() }).from(syncRefusals).get()?.recordCount ?? 0;
}

/** Returns the first few, because one cause usually refuses many records alike. */
export function listRefusals({ database }: PlatformServices): Refusal[] {
  return database
    .select({
      recordId: syncRefusals.recordId,
      kind: sql<Refusal['kind']>`CASE
        WHEN ${loggers.id} IS NOT NULL THEN 'logger'
        WHEN ${sessions.id} IS NOT NULL THEN 'session'
        ELSE 'event' END`,
      shipmentId: sql<Refusal['shipmentId']>`coalesce(
        ${loggers.shipmentId}, ${sessions.shipmentId}, ${auditEvents.shipmentId})`,
      message: syncRefusals.message,
    })
    .from(syncRefusals)
    .leftJoin(loggers, eq(loggers.id, syncRefusals.recordId))
    .leftJoin(sessions, eq(sessions.id, syncRefusals.recordId))
    .leftJoin(auditEvents, eq(auditEvents.id, syncRefusals.recordId))
    .orderBy(sql`${syncRefusals}.rowid`)
    .limit(MAX_LISTED_REFUSAL_COUNT)
    .all();
}

/** Makes the next sync send the refused records again. */
export function requestRefusalRetry(services: PlatformServices): void {
  getRetryState(services).isDue = true;
}

/** A refusal holds until the app or the server is updated, so once per app start is enough. */
export async function retryRefusedRecords(
  services: PlatformServices,
  signal: AbortSignal,
): Promise<void> {
  const state = getRetryState(services);
  if (!state.isDue) {
    return;
  }
  const refusals = services.database.select().from(syncRefusals).all();
  const recordIds = refusals.map(({ recordId }) => recordId);
  for (const recordId of recordIds) {
    // Each call ignores the id of another kind of record.
    markLoggerSynced(services, recordId, 0);
    markSessionSynced(services, recordId, 0);
  }
  await resendEvents(services, recordIds, signal);
  state.isDue = false;
}
