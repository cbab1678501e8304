import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError, toAppError } from '@/src/domain/errors';
import {
  type ExtractionProgress,
  INITIAL_PROGRESS,
  isBuildingFiles,
} from '@/src/domain/extractionProgress';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { defineRuntimeState } from '@/src/services/runtimeState';

import { extractLogger } from './extractLogger';

export interface ExtractionState {
  progress: ExtractionProgress;
  error: AppError | null;
  isComplete: boolean;
}

export interface ExtractionRun {
  store: StoreApi<ExtractionState>;
  /** Ends the transfer and keeps its readings for Resume. */
  stopTransfer: () => void;
  /** Ends the transfer and discards its readings. */
  cancelTransfer: () => void;
}

interface RunEntry {
  run: ExtractionRun;
  signal: AbortSignal;
  /** Never rejects. */
  completion: Promise<void>;
}

export const INITIAL_STATE: ExtractionState = {
  progress: INITIAL_PROGRESS,
  error: null,
  isComplete: false,
};

const getRunsByLoggerId = defineRuntimeState(() => new Map<string, RunEntry>());

/** Starts an extraction, or returns the one that is running, as after a double tap on Extract. */
export function joinExtraction(services: PlatformServices, loggerId: string): ExtractionRun {
  const runs = getRunsByLoggerId(services);
  const previousEntry = runs.get(loggerId);
  if (previousEntry !== undefined && isRunning(previousEntry)) {
    return previousEntry.run;
  }

  const store = createStore(() => INITIAL_STATE);
  const controller = new AbortController();
  const { signal } = controller;

  async function runExtraction(): Promise<void> {
    // An aborted transfer holds the logger's lock until its last write has ended.
    await previousEntry?.completion;
    const releaseWakeLock = services.device.keepScreenAwake();
    try {
      const onProgress = (progress: ExtractionProgress): void => store.setState({ progress });
      await extractLogger(services, loggerId, { signal, onProgress });
      store.setState({ isComplete: true });
    } catch (error) {
      const appError = toAppError(error);
      if (appError.code === 'unexpected') {
        services.crashReporter.reportError(error);
      }
      store.setState({ error: appError });
    } finally {
      releaseWakeLock();
    }
  }

  const run = {
    store,
    stopTransfer: () => controller.abort(new AppError('transferStopped', 'Stopped by the user')),
    cancelTransfer: () => controller.abort(),
  };
  runs.set(loggerId, { run, signal, completion: runExtraction() });
  return run;
}

/** An abort does not end a run that is already building its files. */
function isRunning({ run, signal }: RunEntry): boolean {
  const { progress, error, isComplete } = run.store.getState();
  return error === null && !isComplete && (!signal.aborted || isBuildingFiles(progress));
}
