import { getToken, renewToken } from '@/src/features/auth/services/token';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { defineRuntimeState } from '@/src/services/runtimeState';

import { startBackgroundUploads } from './backgroundUploads';
import { countUnsyncedRecords, syncRecords } from './recordSync';
import { reportUnexpectedError } from './reportUnexpectedError';
import { attemptUpload } from './uploadAttempt';
import { findDueFile } from './uploadSchedule';
import { resetInterruptedUploads, resetUnauthorizedUploads } from './uploadTransitions';

interface SyncRun {
  controller: AbortController;
  promise: Promise<void>;
}

interface WorkerState {
  run: SyncRun | null;
  isPassRequested: boolean;
}

const getWorkerState = defineRuntimeState((): WorkerState => ({
  run: null,
  isPassRequested: false,
}));

/** Returns null if nothing can be sent now. */
async function getTokenIfOnline(services: PlatformServices): Promise<string | null> {
  return (await services.network.isConnected()) ? getToken(services) : null;
}

async function uploadDueFiles(services: PlatformServices, signal: AbortSignal): Promise<void> {
  for (;;) {
    // Read for each file, because the network or the user can change during a long queue.
    const token = await getTokenIfOnline(services);
    const file = findDueFile(services);
    if (signal.aborted || token === null || file === undefined) {
      return;
    }
    await attemptUpload(services, file, token, signal);
  }
}

async function syncOnline(services: PlatformServices, signal: AbortSignal): Promise<void> {
  // The token and the records are tried again on every pass, and must not hold up the files.
  const reportError = (error: unknown): void => reportUnexpectedError(services, error);
  await renewToken(services, signal).catch(reportError);
  await syncRecords(services, signal).catch(reportError);

  // Uploads write audit events, which a background run would otherwise leave for the next one.
  const recordCount = countUnsyncedRecords(services);
  await uploadDueFiles(services, signal);
  if (!signal.aborted && countUnsyncedRecords(services) > recordCount) {
    await syncRecords(services, signal).catch(reportError);
  }
}

async function runPass(services: PlatformServices, signal: AbortSignal): Promise<void> {
  // Passes never overlap, so an Uploading row is left over from a process that was killed.
  resetInterruptedUploads(services);
  const token = await getToken(services);
  if (token === null) {
    return;
  }
  resetUnauthorizedUploads(services);

  if (await services.network.isConnected()) {
    await syncOnline(services, signal);
  }
  if (services.device.platform === 'ios' && !(await services.network.isConnected())) {
    await startBackgroundUploads(services, token);
  }
}

async function runRequestedPasses(services: PlatformServices, signal: AbortSignal): Promise<void> {
  const state = getWorkerState(services);
  while (state.isPassRequested && !signal.aborted) {
    state.isPassRequested = false;
    await runPass(services, signal).catch((error: unknown) =>
      reportUnexpectedError(services, error),
    );
  }
  state.run = null;
}

/**
 * Renews the token, syncs the records and uploads the files that are due. It never rejects.
 * A call during a run joins that run and adds one pass to it.
 */
export function runSync(services: PlatformServices): Promise<void> {
  const state = getWorkerState(services);
  state.isPassRequested = true;
  if (state.run === null) {
    const controller = new AbortController();
    state.run = { controller, promise: runRequestedPasses(services, controller.signal) };
  }
  return state.run.promise;
}

/** Ends the current run, if there is one. The interrupted attempt is not counted. */
export function cancelSync(services: PlatformServices): void {
  getWorkerState(services).run?.controller.abort();
}
