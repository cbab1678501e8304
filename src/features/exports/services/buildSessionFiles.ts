import { AppError, toAppError } from '@/src/domain/errors';
import { runWithLoggerLock } from '@/src/features/loggers/services/loggerLock';
import { markLoggerExtracted } from '@/src/features/loggers/services/loggerRows';
import { discardCorruptChunks } from '@/src/features/sessions/services/chunks';
import {
  findLatestSession,
  getSession,
  listSessionsInStates,
  updateSession,
} from '@/src/features/sessions/services/sessionRows';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import { runTransaction } from '@/src/services/db/transactions';
import { getIsoTime } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { ensureFileIntact } from './ensureFileIntact';
import { reportExportError } from './exportErrors';
import { recordExportEvent } from './exportEvents';
import { findSessionFile, listSessionFiles } from './exportFileRows';
import { runInQueue } from './exportQueue';
import { type ExportProgressListener, saveMissingFiles } from './exportSteps';
import { copyPendingFiles } from './publicCopies';

/** A PDF build that kills the app must not do so at every start. */
const MAX_AUTOMATIC_PDF_BUILD_COUNT = 2;

interface BuildOptions {
  onProgress?: ExportProgressListener;
}

function recordFailure(services: PlatformServices, sessionId: string, error: AppError): void {
  runTransaction(services, () => {
    const session = getSession(services, sessionId);
    if (session.state === 'Building') {
      // Corrupt readings need the logger again. For any other failure, Retry is enough.
      const state = error.code === 'readingsCorrupt' ? 'Failed' : 'Building';
      updateSession(services, sessionId, {
        state,
        error: error.code,
        errorParameters: error.parameters,
      });
    }
    const kind = findSessionFile(services, sessionId, 'CSV') === null ? 'CSV' : 'PDF';
    recordExportEvent(services, session, { action: 'save', kind }, error);
  });
}

/** Runs `build` in the session's queue, records its failure, and copies what was saved. */
async function runBuild(
  services: PlatformServices,
  sessionId: string,
  build: (session: SessionRow) => Promise<void>,
): Promise<SessionRow> {
  try {
    await runInQueue(services, sessionId, () => build(getSession(services, sessionId)));
  } catch (error) {
    recordFailure(services, sessionId, toAppError(error));
    throw error;
  } finally {
    await copyPendingFiles(services);
  }
  return getSession(services, sessionId);
}

async function completeSession(
  services: PlatformServices,
  { id, loggerId, endedAt: storedEndedAt, receivedCount, expectedCount }: SessionRow,
  onProgress?: ExportProgressListener,
): Promise<void> {
  if (receivedCount !== expectedCount) {
    throw new AppError(
      'readingsCorrupt',
      `Session ${id} has receivedCount ${receivedCount} but expectedCount ${expectedCount}`,
    );
  }
  // The PDF prints this time, so it is fixed before the first build.
  const endedAt = storedEndedAt ?? getIsoTime(services.clock);
  const patch = { state: 'Building', endedAt, error: null, errorParameters: null } as const;
  await saveMissingFiles(services, updateSession(services, id, patch), onProgress);

  runTransaction(services, () => {
    updateSession(services, id, { state: 'Complete' });
    markLoggerExtracted(services, loggerId, endedAt);
  });
}

/**
 * Takes a session from Building to Complete, from its stored readings alone.
 * After a failure it stays in Building with its `error` set, and this function is its Retry.
 */
export function buildSessionFiles(
  services: PlatformServices,
  sessionId: string,
  { onProgress }: BuildOptions = {},
): Promise<SessionRow> {
  return runBuild(services, sessionId, async (session) => {
    if (session.state !== 'Complete') {
      await completeSession(services, session, onProgress);
    }
  });
}

async function savePartialFiles(
  services: PlatformServices,
  { id, state, warnings }: SessionRow,
  onProgress?: ExportProgressListener,
): Promise<void> {
  if (state !== 'Failed') {
    throw new Error(`Partial files need the state Failed, but session ${id} is ${state}`);
  }
  if (findSessionFile(services, id, 'CSV') === null) {
    await discardCorruptChunks(services, id);
  } else if (!warnings.includes('partialTransfer')) {
    throw new AppError('readingsCorrupt', `Session ${id} already has a complete CSV`);
  }

  const session = getSession(services, id);
  if (session.receivedCount === 0) {
    throw new AppError('readingsCorrupt', `Session ${id} has no intact readings`);
  }
  await (session.receivedCount === session.expectedCount
    ? completeSession(services, session, onProgress)
    : saveMissingFiles(services, session, onProgress));
}

/**
 * Saves the intact readings of a Failed session. It stays Failed and resumable, unless it turns
 * out to have all its readings.
 */
export function buildPartialFiles(
  services: PlatformServices,
  sessionId: string,
  { onProgress }: BuildOptions = {},
): Promise<SessionRow> {
  // The lock stops a Resume from continuing this session while its partial CSV is being saved.
  return runWithLoggerLock(services, getSession(services, sessionId).mac, () =>
    runBuild(services, sessionId, (session) => savePartialFiles(services, session, onProgress)),
  );
}

async function finishBuild(services: PlatformServices, session: SessionRow): Promise<void> {
  const buildCount = session.unfinishedPdfBuildCount;
  if (buildCount < MAX_AUTOMATIC_PDF_BUILD_COUNT) {
    await buildSessionFiles(services, session.id);
  } else if (session.error === null) {
    const message = `${buildCount} PDF builds of session ${session.id} did not finish`;
    recordFailure(services, session.id, new AppError('pdfBuildFailed', message));
  }
}

/**
 * Runs at app start: finishes sessions in Building, repairs the latest session's files, which a
 * power loss may have damaged, and makes the copies that are pending. Never rejects.
 */
export async function finishPendingExports(services: PlatformServices): Promise<void> {
  const reportError = (error: unknown): void => reportExportError(services, error);
  for (const session of listSessionsInStates(services, ['Building'])) {
    await finishBuild(services, session).catch(reportError);
  }
  const latestSession = findLatestSession(services);
  const latestFiles = latestSession === null ? [] : listSessionFiles(services, latestSession.id);
  for (const file of latestFiles) {
    await ensureFileIntact(services, file.id).catch(reportError);
  }
  await copyPendingFiles(services);
}
