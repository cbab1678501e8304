import { createStore } from 'zustand/vanilla';

import { getToken, renewToken } from '@/src/features/auth/services/token';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { defineRuntimeState } from '@/src/services/runtimeState';

import { startBackgroundUploads } from './backgroundUploads';
import { countUnsyncedRecords, syncRecords } from './recordSync';
import { reportUnexpectedError } from './reportUnexpectedError';
import { attemptUpload } from './uploadAttempt';
import { findDueFile } from './uploadSchedule';
import { resetInterruptedUploads, resetUnauthorizedUploads } from './uploadTransitions';

export interface SyncResult {
  /** If true, any record that is still unsent was written during the run. */
  didRecordSyncSucceed: boolean;
}

const NOT_SYNCED: SyncResult = { didRecordSyncSucceed: false };

interface SyncRun {
  controller: AbortController;
  promise: Promise<SyncResult>;
}

interface WorkerState {
  run: SyncRun | null;
  isPassRequested: boolean;
}

const getWorkerState = defineRuntimeState((): WorkerState => ({
  run: null,
  isPassRequested: false,
}));

/** Whether the latest record sync failed. Unsent records are then not merely on their way. */
export const getRecordSyncFailureStore = defineRuntimeState(() => createStore(() => false));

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

/** The records are tried again on every pass, and their failure must not hold up the files. */
async function trySyncRecords(services: PlatformServices, signal: AbortSignal): Promise<boolean> {
  const failureStore = getRecordSyncFailureStore(services);
  try {
    await syncRecords(services, signal);
    failureStore.setState(false);
    return true;
  } catch (error) {
    reportUnexpectedError(services, error);
    failureStore.setState(true);
    return false;
  }
}

async function syncOnline(services: PlatformServices, signal: AbortSignal): Promise<SyncResult> {
  await renewToken(services, signal).catch((error: unknown) =>
    reportUnexpectedError(services, error),
  );
  const didRecordSyncSucceed = await trySyncRecords(services, signal);
  await uploadDueFiles(services, signal);

  // Uploads write audit events, which a background run would otherwise leave for the next one.
  if (didRecordSyncSucceed && !signal.aborted && countUnsyncedRecords(services) > 0) {
    return { didRecordSyncSucceed: await trySyncRecords(services, signal) };
  }
  return { didRecordSyncSucceed };
}

async function runPass(services: PlatformServices, signal: AbortSignal): Promise<SyncResult> {
  // Passes never overlap, so an Uploading row is left over from a process that was killed.
  resetInterruptedUploads(services);
  const token = await getToken(services);
  if (token === null) {
    return NOT_SYNCED;
  }
  resetUnauthorizedUploads(services);

  const result = (await services.network.isConnected())
    ? await syncOnline(services, signal)
    : NOT_SYNCED;
  // Asked again, because the network may have been lost during the pass.
  if (services.device.platform === 'ios' && !(await services.network.isConnected())) {
    await startBackgroundUploads(services, token);
  }
  return result;
}

async function runRequestedPasses(
  services: PlatformServices,
  signal: AbortSignal,
): Promise<SyncResult> {
  const state = getWorkerState(services);
  let result = NOT_SYNCED;
  while (state.isPassRequested && !signal.aborted) {
    state.isPassRequested = false;
    result = await runPass(services, signal).catch((error: unknown) => {
      reportUnexpectedError(services, error);
      return NOT_SYNCED;
    });
  }
  state.run = null;
  return result;
}

/**
 * Renews the token, syncs the records and uploads the files that are due. It never rejects.
 * A call during a run joins that run and adds one pass to it.
 */
export function runSync(services: PlatformServices): Promise<SyncResult> {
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
