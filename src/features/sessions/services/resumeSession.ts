import { desc, eq, sql } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';

import type { Actor } from '@/src/domain/auditEvent';
import { exportFiles } from '@/src/services/db/schema/exportFiles';
import { sessionChunks, type SessionRow, sessions } from '@/src/services/db/schema/sessions';
import { runTransaction } from '@/src/services/db/transactions';
import { getIsoTime } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import {
  countIntactRecords,
  discardCorruptChunks,
  loadRecordRange,
  truncateProgress,
  writeChunk,
} from './chunks';
import { getSession } from './sessionRows';
import { clearSessionSummary, EMPTY_SUMMARY } from './sessionSummary';

function isResumable({ state, receivedCount, error }: SessionRow): boolean {
  const canContinueTransfer = receivedCount > 0 && error !== 'loggerMemoryChanged';
  const canContinueBuild = error !== 'csvMismatch';
  return (state === 'Building' && canContinueBuild) || (state === 'Failed' && canContinueTransfer);
}

/**
 * Returns the logger's latest session if it can be continued: a Failed one that has readings, or
 * one in Building, which needs no logger.
 */
export function findResumableSession(
  services: PlatformServices,
  loggerId: string,
): SessionRow | null {
  const session = services.database
    .select()
    .from(sessions)
    .where(eq(sessions.loggerId, loggerId))
    // Insertion order, because `startedAt` runs backwards if the phone's clock is set back.
    .orderBy(desc(sql`rowid`))
    .limit(1)
    .get();
  return session !== undefined && isResumable(session) ? session : null;
}

function hasFiles(services: PlatformServices, session: SessionRow): boolean {
  const file = services.database
    .select({ id: exportFiles.id })
    .from(exportFiles)
    .where(eq(exportFiles.sessionId, session.id))
    .get();
  return file !== undefined;
}

async function copyToNewSession(
  services: PlatformServices,
  source: SessionRow,
  actor: Actor,
): Promise<SessionRow> {
  const intactCount = await countIntactRecords(services, source);
  const records = await loadRecordRange(services, source.id, { startSeq: 0, count: intactCount });
  const session: SessionRow = {
    ...source,
    ...truncateProgress(source, intactCount),
    ...EMPTY_SUMMARY,
    id: createUuid(),
    userId: actor.id,
    userEmail: actor.email,
    startedAt: getIsoTime(services.clock),
    unfinishedPdfBuildCount: 0,
    revision: 1,
    syncedRevision: 0,
  };
  const chunk =
    intactCount > 0 ? await writeChunk(services, { ...session, receivedCount: 0 }, records) : null;

  runTransaction(services, () => {
    services.database.insert(sessions).values(session).run();
    if (chunk !== null) {
      services.database.insert(sessionChunks).values(chunk).run();
    }
  });
  return session;
}

/**
 * Returns the session in which the transfer of a Failed one continues, holding only intact
 * records and still in the state Failed. It has a new id if partial files were saved, because the
 * server never replaces a session's file.
 */
export async function prepareResume(
  services: PlatformServices,
  session: SessionRow,
  actor: Actor,
): Promise<SessionRow> {
  if (!hasFiles(services, session)) {
    // An export that failed has left the summary of the readings that it saw.
    clearSessionSummary(services, session.id);
  } else if (session.warnings.includes('partialTransfer')) {
    return copyToNewSession(services, session, actor);
  }
  await discardCorruptChunks(services, session.id);
  return getSession(services, session.id);
}
