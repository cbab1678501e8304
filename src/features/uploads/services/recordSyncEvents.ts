import { and, eq, gt, inArray } from 'drizzle-orm';

import {
  getInstallation,
  listInstallations,
  markEventsMissing,
  updateInstallation,
} from '@/src/features/audit/services/installations';
import { type AuditEventRow, auditEvents } from '@/src/services/db/schema/auditEvents';
import type { InstallationRow } from '@/src/services/db/schema/installations';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { BATCH_SIZE, sendBatch } from './recordSyncBatch';
import { toEventRecord } from './recordSyncPayloads';

function listUnsyncedEvents(
  { database }: PlatformServices,
  { id, syncedSequence }: InstallationRow,
): AuditEventRow[] {
  return database
    .select()
    .from(auditEvents)
    .where(and(eq(auditEvents.installationId, id), gt(auditEvents.sequence, syncedSequence)))
    .orderBy(auditEvents.sequence)
    .limit(BATCH_SIZE)
    .all();
}

function sendEventBatch(
  services: PlatformServices,
  events: AuditEventRow[],
  signal: AbortSignal,
): Promise<void> {
  return sendBatch(services, {
    items: events.map(toEventRecord),
    post: (client, body) => client.POST('/sync/audit-events', { body, signal }),
    applyResult({ installationId, sequence }, { flags }) {
      if (flags.includes('sequenceReused')) {
        markEventsMissing(services, installationId, sequence);
      }
    },
  });
}

async function sendChain(
  services: PlatformServices,
  installationId: string,
  signal: AbortSignal,
): Promise<void> {
  let installation = getInstallation(services, installationId);
  while (installation.syncedSequence < installation.lastSequence) {
    const events = listUnsyncedEvents(services, installation);
    if (events.length > 0) {
      await sendEventBatch(services, events, signal);
    }
    // The list is empty only if the last events were deleted, which verification reports.
    const syncedSequence = events.at(-1)?.sequence ?? installation.lastSequence;
    updateInstallation(services, installationId, { syncedSequence });
    installation = getInstallation(services, installationId);
  }
}

/** Sends the unsynced events in order. The server ignores one that it already has. */
export async function sendEvents(services: PlatformServices, signal: AbortSignal): Promise<void> {
  for (const { id } of listInstallations(services)) {
    await sendChain(services, id, signal);
  }
}

/** Sends the events among `recordIds` again, whether or not they count as synced. */
export async function resendEvents(
  services: PlatformServices,
  recordIds: string[],
  signal: AbortSignal,
): Promise<void> {
  for (let startIndex = 0; startIndex < recordIds.length; startIndex += BATCH_SIZE) {
    const events = services.database
      .select()
      .from(auditEvents)
      .where(inArray(auditEvents.id, recordIds.slice(startIndex, startIndex + BATCH_SIZE)))
      .all();
    if (events.length > 0) {
      await sendEventBatch(services, events, signal);
    }
  }
}
