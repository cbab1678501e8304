import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { Actor, AuditDetail, AuditOutcome } from '@/src/domain/auditEvent';
import type { AppError } from '@/src/domain/errors';
import {
  getRetryDelayMs,
  MAX_UPLOAD_ATTEMPTS,
  NETWORK_ERROR_CODES,
  TRANSIENT_ERROR_CODES,
} from '@/src/domain/retryPolicy';
import { recordAuditEvent } from '@/src/features/audit/services/recordAuditEvent';
import { getCurrentUser } from '@/src/features/auth/services/currentUser';
import { getExportFile, updateUploadState } from '@/src/features/exports/services/exportFileRows';
import { getSession } from '@/src/features/sessions/services/sessionRows';
import { type ExportFileRow, exportFiles } from '@/src/services/db/schema/exportFiles';
import { runTransaction } from '@/src/services/db/transactions';
import { getIsoTime } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';

const NO_ERROR = { lastError: null, lastErrorParameters: null, nextAttemptAt: null };

function recordUploadEvent(
  services: PlatformServices,
  file: ExportFileRow,
  outcome: AuditOutcome,
  detail: Omit<AuditDetail<'upload'>, 'kind'>,
): void {
  const session = getSession(services, file.sessionId);
  // An upload can finish after sign-out.
  const actor: Actor = getCurrentUser(services) ?? { id: session.userId, email: session.userEmail };
  const { id: sessionId, loggerId, shipmentId, mac } = session;
  recordAuditEvent(services, {
    type: 'upload',
    outcome,
    actor,
    subject: { sessionId, loggerId, shipmentId, mac },
    detail: { ...detail, kind: file.kind },
  });
}

/** Commits nothing if no file matches, so that it does not wake the worker. */
function updateFilesWhere(
  services: PlatformServices,
  condition: SQL | undefined,
  updateFile: (file: ExportFileRow) => void,
): void {
  const files = services.database.select().from(exportFiles).where(condition).all();
  if (files.length > 0) {
    runTransaction(services, () => files.forEach(updateFile));
  }
}

/** Does nothing if the worker or a background session has already recorded the result. */
export function markUploaded(services: PlatformServices, fileId: string, remoteUrl: string): void {
  const file = getExportFile(services, fileId);
  if (file.uploadState === 'Uploaded') {
    return;
  }
  runTransaction(services, () => {
    updateUploadState(services, fileId, { ...NO_ERROR, uploadState: 'Uploaded', remoteUrl });
    recordUploadEvent(services, file, 'success', { action: 'upload', attempts: file.attempts + 1 });
  });
}

/** Counts a failed attempt. `file` is the row as it was before the attempt. */
export function markAttemptFailed(
  services: PlatformServices,
  file: ExportFileRow,
  error: AppError,
): void {
  const attempts = file.attempts + 1;
  const isFailed = attempts >= MAX_UPLOAD_ATTEMPTS || error.code === 'signInRequired';
  const nextAttemptMs = services.clock.getTimeMs() + getRetryDelayMs(attempts);

  runTransaction(services, () => {
    updateUploadState(services, file.id, {
      uploadState: isFailed ? 'Failed' : 'Pending',
      attempts,
      nextAttemptAt: isFailed ? null : new Date(nextAttemptMs).toISOString(),
      lastError: error.code,
      lastErrorParameters: error.parameters,
    });
    if (isFailed && file.uploadState !== 'Failed') {
      const detail = { action: 'upload', attempts, errorCode: error.code } as const;
      recordUploadEvent(services, file, 'failure', detail);
    }
  });
}

/** Ends an attempt without counting it. */
export function markAttemptInterrupted(services: PlatformServices, file: ExportFileRow): void {
  const uploadState = file.attempts >= MAX_UPLOAD_ATTEMPTS ? 'Failed' : 'Pending';
  updateUploadState(services, file.id, { uploadState });
}

function resetAttempts(services: PlatformServices, file: ExportFileRow): void {
  updateUploadState(services, file.id, { ...NO_ERROR, uploadState: 'Pending', attempts: 0 });
}

export function recordManualRetry(services: PlatformServices, file: ExportFileRow): void {
  runTransaction(services, () => {
    resetAttempts(services, file);
    recordUploadEvent(services, file, 'started', { action: 'retry', attempts: file.attempts });
  });
}

/** Requeues the files whose result was lost with the process. No attempt may be running. */
export function resetInterruptedUploads(services: PlatformServices): void {
  updateFilesWhere(services, eq(exportFiles.uploadState, 'Uploading'), (file) =>
    markAttemptInterrupted(services, file),
  );
}

/** Requeues the files that a 401 failed. Call it only with a token that is not known to be expired. */
export function resetUnauthorizedUploads(services: PlatformServices): void {
  const isUnauthorized = and(
    eq(exportFiles.uploadState, 'Failed'),
    eq(exportFiles.lastError, 'signInRequired'),
  );
  updateFilesWhere(services, isUnauthorized, (file) => resetAttempts(services, file));
}

function makeFilesDue(services: PlatformServices, condition: SQL | undefined): void {
  const nextAttemptAt = getIsoTime(services.clock);
  updateFilesWhere(services, condition, (file) =>
    updateUploadState(services, file.id, { nextAttemptAt }),
  );
}

/** Gives one more attempt to each file that failed through network errors or 5xx. It stays Failed. */
export function grantExtraAttempts(services: PlatformServices): void {
  makeFilesDue(
    services,
    and(
      eq(exportFiles.uploadState, 'Failed'),
      inArray(exportFiles.lastError, TRANSIENT_ERROR_CODES),
    ),
  );
}

/** Ends the backoff of the Pending files whose last attempt did not reach the server. */
export function endNetworkBackoff(services: PlatformServices): void {
  makeFilesDue(
    services,
    and(
      eq(exportFiles.uploadState, 'Pending'),
      inArray(exportFiles.lastError, NETWORK_ERROR_CODES),
    ),
  );
}
