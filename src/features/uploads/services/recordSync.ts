import { count, sql } from 'drizzle-orm';

import {
  countUnsyncedEvents,
  ensureInstallation,
  updateInstallation,
} from '@/src/features/audit/services/installations';
import { sendAuthorizedRequest } from '@/src/features/auth/services/token';
import { saveRemoteLoggers } from '@/src/features/loggers/services/remoteLoggers';
import { countUnsyncedSessions } from '@/src/features/sessions/services/sessionRows';
import type { ApiSchemas } from '@/src/services/api/apiClient';
import { loggers } from '@/src/services/db/schema/loggers';
import { runTransaction } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { getCredentials } from './recordSyncBatch';
import { sendEvents } from './recordSyncEvents';
import { toRemoteLoggerRow } from './recordSyncPayloads';
import {
  recoverFromPhoneRestore,
  recoverFromServerRestore,
  requeueMissingFiles,
} from './recordSyncRecovery';
import { retryRefusedRecords } from './recordSyncRefusals';
import { sendLoggers, sendSessions } from './recordSyncRows';

function fetchSyncState(
  services: PlatformServices,
  signal: AbortSignal,
): Promise<ApiSchemas['SyncState']> {
  return sendAuthorizedRequest(services, (client) =>
    client.POST('/sync/state', { body: getCredentials(services), signal }),
  );
}

/** Fetches other phones' registrations and extractions, for Receive and the erase guard. */
async function fetchLoggerFeed(services: PlatformServices, signal: AbortSignal): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { id, loggerFeedCursor } = ensureInstallation(services);
    const query = { cursor: loggerFeedCursor ?? undefined };
    const page = await sendAuthorizedRequest(services, (client) =>
      client.GET('/sync/logger-feed', { params: { query }, signal }),
    );
    if (page.items.length > 0) {
      runTransaction(services, () => {
        saveRemoteLoggers(services, page.items.map(toRemoteLoggerRow));
        updateInstallation(services, id, { loggerFeedCursor: page.cursor });
      });
    }
    hasMore = page.hasMore;
  }
}

/**
 * Sends logger rows, sessions and audit events, and fetches the logger feed. Every request can be
 * repeated, so a failure at any point leaves the rest for the next call. Calls must not overlap.
 */
export async function syncRecords(services: PlatformServices, signal: AbortSignal): Promise<void> {
  const state = await fetchSyncState(services, signal);
  recoverFromPhoneRestore(services, state);
  const wasServerBehind = recoverFromServerRestore(services, state);

  await retryRefusedRecords(services, signal);
  await sendLoggers(services, signal);
  await sendSessions(services, signal);
  await sendEvents(services, signal);

  // The server can name only the missing files of the sessions that it knows.
  requeueMissingFiles(services, wasServerBehind ? await fetchSyncState(services, signal) : state);
  await fetchLoggerFeed(services, signal);
}

export function countUnsyncedRecords(services: PlatformServices): number {
  const row = services.database
    .select({ loggerCount: count() })
    .from(loggers)
    .where(sql`synced_revision < revision`)
    .get();
  return (row?.loggerCount ?? 0) + countUnsyncedSessions(services) + countUnsyncedEvents(services);
}
