import type { Actor } from '@/src/domain/auditEvent';
import { AppError, hasErrorCode, toAppError } from '@/src/domain/errors';
import {
  type ExtractionProgress,
  INITIAL_PROGRESS,
  type ProgressUpdater,
} from '@/src/domain/extractionProgress';
import { requireCurrentUser } from '@/src/features/auth/services/currentUser';
import { buildSessionFiles } from '@/src/features/exports/services/buildSessionFiles';
import { runWithLoggerLock } from '@/src/features/loggers/services/loggerLock';
import { getLogger } from '@/src/features/loggers/services/loggerRows';
import { findResumableSession } from '@/src/features/sessions/services/resumeSession';
import { getSession } from '@/src/features/sessions/services/sessionRows';
import type { LoggerRow } from '@/src/services/db/schema/loggers';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import { assertBluetoothReady } from '@/src/services/logger/connectLogger';
import { throwIfAborted } from '@/src/services/logger/loggerErrors';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import {
  cancelSession,
  markSessionFailed,
  markSessionTransferred,
  resumeSession,
  startSession,
} from './sessionTransitions';
import { transferRecords } from './transferRecords';

interface ExtractOptions {
  /**
   * An abort cancels the transfer and discards its readings, unless its reason is an `AppError`
   * with the code `transferStopped`. Building the files ignores it.
   */
  signal: AbortSignal;
  onProgress?: (progress: ExtractionProgress) => void;
}

interface ExtractionContext {
  loggerRow: LoggerRow;
  actor: Actor;
  signal: AbortSignal;
  updateProgress: ProgressUpdater;
}

/**
 * Downloads the logger's readings and saves the CSV and the PDF. It continues the logger's
 * resumable session if there is one. Returns the Complete session.
 */
export async function extractLogger(
  services: PlatformServices,
  loggerId: string,
  { signal, onProgress }: ExtractOptions,
): Promise<SessionRow> {
  const loggerRow = getLogger(services, loggerId);
  if (loggerRow.status === 'Removed') {
    throw new AppError('loggerNotListed', `Logger row ${loggerId} has the status Removed`);
  }
  let progress = INITIAL_PROGRESS;
  const context: ExtractionContext = {
    loggerRow,
    actor: requireCurrentUser(services),
    signal,
    updateProgress(patch) {
      progress = { ...progress, ...patch };
      onProgress?.(progress);
    },
  };

  return runWithLoggerLock(services, loggerRow.mac, async () => {
    try {
      return await runExtraction(services, context);
    } catch (error) {
      const hasMemoryChanged = hasErrorCode(error, 'loggerMemoryChanged');
      if (!hasMemoryChanged && !hasErrorCode(error, 'readingsCorrupt')) {
        throw error;
      }
      // The second run starts a new session, or downloads the corrupt chunks again.
      context.updateProgress({ hasMemoryChanged });
      return runExtraction(services, context);
    }
  });
}

async function runExtraction(
  services: PlatformServices,
  context: ExtractionContext,
): Promise<SessionRow> {
  const resumableSession = findResumableSession(services, context.loggerRow.id);
  const session =
    resumableSession?.state === 'Building'
      ? resumableSession
      : await runTransfer(services, resumableSession, context);

  context.updateProgress({ ...getSessionProgress(session), phase: 'savingCsv', buildFraction: 0 });
  return buildSessionFiles(services, session.id, {
    onProgress: ({ step, fraction }) =>
      context.updateProgress({
        phase: step === 'csv' ? 'savingCsv' : 'buildingPdf',
        buildFraction: fraction,
      }),
  });
}

/** Returns the session in the state Building. If it rejects, the session is Failed or Cancelled. */
async function runTransfer(
  services: PlatformServices,
  failedSession: SessionRow | null,
  { loggerRow, actor, signal, updateProgress }: ExtractionContext,
): Promise<SessionRow> {
  await assertBluetoothReady(services);
  throwIfAborted(signal);
  const session =
    failedSession === null
      ? await startSession(services, loggerRow, actor)
      : await resumeSession(services, failedSession, actor);
  updateProgress({ ...getSessionProgress(session), phase: 'searching', recordsPerSecond: null });

  try {
    const hasAllRecords =
      session.receivedCount > 0 && session.receivedCount === session.expectedCount;
    if (!hasAllRecords) {
      await transferRecords(services, { loggerRow, session, signal, updateProgress });
    }
  } catch (error) {
    const { receivedCount } = getSession(services, session.id);
    if (!signal.aborted) {
      markSessionFailed(services, session.id, actor, toAppError(error));
    } else if (hasErrorCode(signal.reason, 'transferStopped') && receivedCount > 0) {
      markSessionFailed(services, session.id, actor, signal.reason);
    } else {
      cancelSession(services, session.id, actor);
    }
    throw error;
  }
  return markSessionTransferred(services, session.id, actor);
}

function getSessionProgress(session: SessionRow): Partial<ExtractionProgress> {
  return {
    sessionId: session.id,
    batteryPercent: session.batteryPercent,
    receivedCount: session.receivedCount,
    expectedCount: session.loggerClockSec === null ? null : session.expectedCount,
  };
}
