import { and, count, eq, lte, notInArray, type SQL, sum } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import {
  listInstallations,
  markEventsMissing,
  updateInstallation,
} from '@/src/features/audit/services/installations';
import {
  listSessionFiles,
  updateUploadState,
} from '@/src/features/exports/services/exportFileRows';
import { markAllLoggersUnsynced } from '@/src/features/loggers/services/loggerRows';
import { markAllSessionsUnsynced } from '@/src/features/sessions/services/sessionRows';
import type { ApiSchemas } from '@/src/services/api/apiClient';
import { auditEvents } from '@/src/services/db/schema/auditEvents';
import type { InstallationRow } from '@/src/services/db/schema/installations';
import { loggers } from '@/src/services/db/schema/loggers';
import { sessions } from '@/src/services/db/schema/sessions';
import { syncRefusals } from '@/src/services/db/schema/syncRefusals';
import { runTransaction } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

type SyncState = ApiSchemas['SyncState'];
type ChainState = Omit<ApiSchemas['ChainState'], 'installationId' | 'flaggedCount'>;

const EMPTY_CHAIN: ChainState = {
  eventCount: 0,
  contiguousSequence: 0,
  lastSequence: 0,
  lastHash: null,
};

function getChainState({ chain, earlierChains }: SyncState, installationId: string): ChainState {
  const chains = [chain, ...earlierChains];
  return chains.find((other) => other.installationId === installationId) ?? EMPTY_CHAIN;
}

function excludeRefused({ database }: PlatformServices, idColumn: SQLiteColumn): SQL {
  return notInArray(idColumn, database.select({ id: syncRefusals.recordId }).from(syncRefusals));
}

function sumStoredRevisions(
  services: PlatformServices,
  table: typeof loggers | typeof sessions,
): number {
  const row = services.database
    .select({ revisionSum: sum(table.syncedRevision) })
    .from(table)
    .where(excludeRefused(services, table.id))
    .get();
  return Number(row?.revisionSum ?? 0);
}

function isChainBehind(
  services: PlatformServices,
  { id, syncedSequence }: InstallationRow,
  chain: ChainState,
): boolean {
  if (chain.contiguousSequence >= syncedSequence) {
    return false;
  }
  // A refused or deleted event leaves a gap that no resend fills, so the counts decide.
  const row = services.database
    .select({ eventCount: count() })
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.installationId, id),
        lte(auditEvents.sequence, syncedSequence),
        excludeRefused(services, auditEvents.id),
      ),
    )
    .get();
  return chain.eventCount < (row?.eventCount ?? 0);
}

function isPhoneBehind(
  { database }: PlatformServices,
  { id, lastSequence }: InstallationRow,
  chain: ChainState,
): boolean {
  const event = database
    .select({ hash: auditEvents.hash })
    .from(auditEvents)
    .where(and(eq(auditEvents.installationId, id), eq(auditEvents.sequence, chain.lastSequence)))
    .get();
  return (
    chain.lastSequence > lastSequence || (event !== undefined && event.hash !== chain.lastHash)
  );
}

/** Closes each chain that continues on the server with events that this phone lacks. */
export function recoverFromPhoneRestore(services: PlatformServices, state: SyncState): void {
  for (const installation of listInstallations(services)) {
    const chain = getChainState(state, installation.id);
    if (
      installation.firstMissingSequence === null &&
      isPhoneBehind(services, installation, chain)
    ) {
      // An upper bound. The server's flags on the unsynced events then give the exact number.
      const sequence = Math.min(installation.lastSequence + 1, chain.lastSequence);
      markEventsMissing(services, installation.id, sequence);
    }
  }
}

/** Queues everything again if the server holds less than it has acknowledged, and returns whether. */
export function recoverFromServerRestore(services: PlatformServices, state: SyncState): boolean {
  const installations = listInstallations(services);
  const isServerBehind =
    state.loggers.revisionSum < sumStoredRevisions(services, loggers) ||
    state.sessions.revisionSum < sumStoredRevisions(services, sessions) ||
    installations.some((row) => isChainBehind(services, row, getChainState(state, row.id)));
  if (!isServerBehind) {
    return false;
  }

  runTransaction(services, () => {
    markAllLoggersUnsynced(services);
    markAllSessionsUnsynced(services);
    for (const { id, syncedSequence, firstMissingSequence } of installations) {
      // From `firstMissingSequence`, the server's events may be those from before a phone restore.
      const keptSequence = Math.min(
        syncedSequence,
        getChainState(state, id).contiguousSequence,
        (firstMissingSequence ?? Infinity) - 1,
      );
      updateInstallation(services, id, { syncedSequence: keptSequence, loggerFeedCursor: null });
    }
  });
  return true;
}

/** Queues the files that this phone has uploaded and that the server no longer has intact. */
export function requeueMissingFiles(services: PlatformServices, { missingFiles }: SyncState): void {
  for (const { sessionId, kind } of missingFiles) {
    const file = listSessionFiles(services, sessionId).find((other) => other.kind === kind);
    if (file?.uploadState === 'Uploaded') {
      updateUploadState(services, file.id, {
        uploadState: 'Pending',
        attempts: 0,
        remoteUrl: null,
      });
    }
  }
}
