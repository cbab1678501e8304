import { and, eq, isNull, or } from 'drizzle-orm';

import { type AuditEventRow, auditEvents } from '@/src/services/db/schema/auditEvents';
import type { PlatformServices } from '@/src/services/platform/platformServices';

/** Returns the session's events and its logger's, without those of other sessions. Oldest first. */
export function listTripEvents(
  { database }: PlatformServices,
  { sessionId, loggerId }: { sessionId: string; loggerId: string },
): AuditEventRow[] {
  return database
    .select()
    .from(auditEvents)
    .where(
      or(
        eq(auditEvents.sessionId, sessionId),
        and(eq(auditEvents.loggerId, loggerId), isNull(auditEvents.sessionId)),
      ),
    )
    .orderBy(auditEvents.position)
    .all();
}
