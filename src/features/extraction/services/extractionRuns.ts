import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError, toAppError } from '@/src/domain/errors';
import {
  type ExtractionProgress,
  INITIAL_PROGRESS,
  isBuildingFiles,
} from '@/src/domain/extractionProgress';
import type { Clock } from '@/src/services/platform/clock';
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

/** A render for every page of a fast link would delay the acknowledgements. */
const MIN_PUBLISH_INTERVAL_MS = 250;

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
      const onProgress = createProgressPublisher(services.clock, store);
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

/** Publishes every change of phase, and a running count at most four times a second. */
function createProgressPublisher(
  clock: Clock,
  store: StoreApi<ExtractionState>,
): (progress: ExtractionProgress) => void {
  let publishedAtMs = 0;
  return (progress) => {
    const { phase, recordsPerSecond } = store.getState().progress;
    const isRunningCount = progress.phase === phase && recordsPerSecond !== null;
    const elapsedMs = Math.abs(clock.getTimeMs() - publishedAtMs);
    if (!isRunningCount || elapsedMs >= MIN_PUBLISH_INTERVAL_MS) {
      publishedAtMs = clock.getTimeMs();
      store.setState({ progress });
    }
  };
}

/** An abort does not end a run that is already building its files. */
function isRunning({ run, signal }: RunEntry): boolean {
  const { progress, error, isComplete } = run.store.getState();
  return error === null && !isComplete && (!signal.aborted || isBuildingFiles(progress));
}
