import { createStore } from 'zustand/vanilla';

import { AppError, toAppError } from '@/src/domain/errors';
import { markTokenExpired } from '@/src/features/auth/services/token';
import { ensureFileIntact } from '@/src/features/exports/services/ensureFileIntact';
import {
  getExportFile,
  hasEarlierBuild,
  updateUploadState,
} from '@/src/features/exports/services/exportFileRows';
import type { ExportFileRow } from '@/src/services/db/schema/exportFiles';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { defineRuntimeState } from '@/src/services/runtimeState';

import { cancelBackgroundUpload } from './backgroundUploads';
import { startInactivityTimeout } from './inactivityTimeout';
import { sendSessions } from './recordSyncRows';
import { reportUnexpectedError } from './reportUnexpectedError';
import { sendFile } from './uploadRequest';
import { markAttemptFailed, markAttemptInterrupted, markUploaded } from './uploadTransitions';

/** The percentage sent of the one file that is Uploading. */
export const getUploadPercentStore = defineRuntimeState(() => createStore(() => 0));

async function sendFileWithTimeout(
  services: PlatformServices,
  file: ExportFileRow,
  token: string,
  signal: AbortSignal,
): Promise<string> {
  const timeout = startInactivityTimeout(services.clock);
  try {
    return await sendFile(services, file, token, {
      sessionType: 'foreground',
      signal: AbortSignal.any([signal, timeout.signal]),
      onProgress(sentBytes, totalBytes) {
        timeout.restart();
        getUploadPercentStore(services).setState(Math.floor((100 * sentBytes) / totalBytes));
      },
    });
  } catch (cause) {
    throw timeout.signal.aborted
      ? new AppError('transferTimeout', `File ${file.id} made no progress for 30 s`, { cause })
      : cause;
  } finally {
    timeout.cancel();
  }
}

async function recordFailure(
  services: PlatformServices,
  file: ExportFileRow,
  error: AppError,
  signal: AbortSignal,
): Promise<void> {
  const isInterrupted = signal.aborted || !(await services.network.isConnected());
  // A background session may have delivered the file during this attempt.
  if (getExportFile(services, file.id).uploadState !== 'Uploading') {
    return;
  }
  if (isInterrupted) {
    markAttemptInterrupted(services, file);
  } else {
    markAttemptFailed(services, file, error);
  }
}

/** Makes one attempt and commits its result. A cancelled attempt or a lost network is not counted. */
export async function attemptUpload(
  services: PlatformServices,
  file: ExportFileRow,
  token: string,
  signal: AbortSignal,
): Promise<void> {
  getUploadPercentStore(services).setState(0);
  updateUploadState(services, file.id, { uploadState: 'Uploading' });
  try {
    const intactFile = await ensureFileIntact(services, file.id);
    if (hasEarlierBuild(intactFile)) {
      // The server alerts supervisors if its copy of the session record lacks the file's hash.
      await sendSessions(services, signal);
    }
    markUploaded(services, file.id, await sendFileWithTimeout(services, intactFile, token, signal));
    cancelBackgroundUpload(services, file.id);
  } catch (thrown) {
    const error = toAppError(thrown);
    reportUnexpectedError(services, thrown);
    if (error.code === 'signInRequired') {
      await markTokenExpired(services, token);
    }
    await recordFailure(services, file, error, signal);
  }
}
