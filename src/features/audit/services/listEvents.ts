import { and, count, desc, eq, inArray, type SQL } from 'drizzle-orm';

import type { AuditEventType } from '@/src/domain/auditEvent';
import { type AuditEventRow, auditEvents } from '@/src/services/db/schema/auditEvents';
import { installations } from '@/src/services/db/schema/installations';
import { syncRefusals } from '@/src/services/db/schema/syncRefusals';
import { buildSearchCondition } from '@/src/services/db/searchCondition';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { countUnsyncedEvents, listInstallations } from './installations';

export interface EventFilter {
  /** A part of a shipment ID, or of a MAC with any separators. */
  search: string;
  type: AuditEventType | null;
  userEmail: string | null;
}

export const EMPTY_FILTER: EventFilter = { search: '', type: null, userEmail: null };

export interface ListedEvent extends AuditEventRow {
  syncState: 'sent' | 'unsent' | 'refused';
}

export type EventKey = Pick<AuditEventRow, 'installationId' | 'sequence'>;

export interface TrailSummary {
  eventCount: number;
  unsentCount: number;
  refusedCount: number;
  /** Set if the server holds events from this number on that the phone lacks. */
  firstMissingSequence: number | null;
}

export function buildFilterCondition({ search, type, userEmail }: EventFilter): SQL | undefined {
  return and(
    buildSearchCondition(auditEvents, search),
    type === null ? undefined : eq(auditEvents.type, type),
    userEmail === null ? undefined : eq(auditEvents.userEmail, userEmail),
  );
}

/** Returns the events that match `condition`, the last recorded first, whatever the clock said. */
export function selectEvents(
  { database }: PlatformServices,
  condition: SQL | undefined,
  limit: number,
): ListedEvent[] {
  const rows = database
    .select({
      event: auditEvents,
      syncedSequence: installations.syncedSequence,
      refusedId: syncRefusals.recordId,
    })
    .from(auditEvents)
    .leftJoin(installations, eq(installations.id, auditEvents.installationId))
    .leftJoin(syncRefusals, eq(syncRefusals.recordId, auditEvents.id))
    .where(condition)
    .orderBy(desc(auditEvents.position))
    .limit(limit)
    .all();

  return rows.map(({ event, syncedSequence, refusedId }) => {
    const isSent = event.sequence <= (syncedSequence ?? 0);
    return { ...event, syncState: refusedId !== null ? 'refused' : isSent ? 'sent' : 'unsent' };
  });
}

export function listEvents(
  services: PlatformServices,
  filter: EventFilter,
  limit: number,
): ListedEvent[] {
  return selectEvents(services, buildFilterCondition(filter), limit);
}

export function findEvent(
  services: PlatformServices,
  { installationId, sequence }: EventKey,
): ListedEvent | null {
  const condition = and(
    eq(auditEvents.installationId, installationId),
    eq(auditEvents.sequence, sequence),
  );
  return selectEvents(services, condition, 1)[0] ?? null;
}

/** Reads the heads of the chains instead of counting events, so its cost does not grow with them. */
export function getTrailSummary(services: PlatformServices): TrailSummary {
  const { database } = services;
  const chains = listInstallations(services);
  const refusedIds = database.select({ id: syncRefusals.recordId }).from(syncRefusals);
  const refused = database
    .select({ eventCount: count() })
    .from(auditEvents)
    .where(inArray(auditEvents.id, refusedIds))
    .get();

  return {
    eventCount: chains.reduce((total, { lastSequence }) => total + lastSequence, 0),
    unsentCount: countUnsyncedEvents(services),
    refusedCount: refused?.eventCount ?? 0,
    firstMissingSequence:
      chains.findLast((chain) => chain.firstMissingSequence !== null)?.firstMissingSequence ?? null,
  };
}
