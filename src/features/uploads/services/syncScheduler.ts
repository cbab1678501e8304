import { getRetryDelayMs } from '@/src/domain/retryPolicy';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/src/domain/units';
import { getCurrentUser, isSignInRequired } from '@/src/features/auth/services/currentUser';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { cancelAllBackgroundUploads } from './backgroundUploads';
import { countUnsyncedRecords } from './recordSync';
import { runSync, type SyncResult } from './syncWorker';
import { findDueFile, getNextUploadTimeMs } from './uploadSchedule';

/** A transfer commits many times a second, so commits are examined at most this often. */
const COMMIT_CHECK_DELAY_MS = MS_PER_SECOND;
/** Android skips the background job while the app is open, so a timer takes its place. */
const PERIODIC_DELAY_MS = 15 * MS_PER_MINUTE;

/** Identifies whose token the worker uses. Null while it has none. */
function getSenderId(services: PlatformServices): string | null {
  return isSignInRequired(services) ? null : (getCurrentUser(services)?.id ?? null);
}

/** Decides when the worker runs while the app is open. */
export class SyncScheduler {
  private isStopped = false;
  private senderId: string | null;
  /** The records that the last run failed to send, and how many runs in a row have failed so. */
  private remainingRecordCount = 0;
  private failedRunCount = 0;
  private cancelRunTimer: (() => void) | null = null;
  private cancelCheckTimer: (() => void) | null = null;
  private isRunning = false;

  constructor(private readonly services: PlatformServices) {
    this.senderId = getSenderId(services);
  }

  startRun(): void {
    const promise = runSync(this.services);
    if (!this.isRunning) {
      this.isRunning = true;
      promise
        .then((result) => this.finishRun(result))
        .catch((error: unknown) => this.services.crashReporter.reportError(error));
    }
  }

  scheduleCheck(): void {
    this.cancelCheckTimer ??= this.services.clock.setTimer(() => {
      this.cancelCheckTimer = null;
      this.checkForWork();
    }, COMMIT_CHECK_DELAY_MS);
  }

  resetRecordBackoff(): void {
    this.failedRunCount = 0;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRunTimer?.();
    this.cancelCheckTimer?.();
  }

  private checkForWork(): void {
    // The worker's own commits must not prolong its run.
    if (this.isRunning) {
      this.scheduleCheck();
      return;
    }
    const { services } = this;
    const senderId = getSenderId(services);
    const hasSenderChanged = senderId !== this.senderId;
    this.senderId = senderId;
    if (hasSenderChanged) {
      cancelAllBackgroundUploads(services);
    }

    const hasNewRecords = countUnsyncedRecords(services) > this.remainingRecordCount;
    if (hasSenderChanged || hasNewRecords || findDueFile(services) !== undefined) {
      this.startRun();
    }
  }

  private finishRun({ didRecordSyncSucceed }: SyncResult): void {
    this.isRunning = false;
    if (this.isStopped) {
      return;
    }
    this.remainingRecordCount = didRecordSyncSucceed ? 0 : countUnsyncedRecords(this.services);
    this.failedRunCount = this.remainingRecordCount > 0 ? this.failedRunCount + 1 : 0;
    this.cancelRunTimer?.();
    this.cancelRunTimer = this.services.clock.setTimer(() => this.startRun(), this.getDelayMs());
  }

  private getDelayMs(): number {
    const recordDelayMs = this.failedRunCount > 0 ? getRetryDelayMs(this.failedRunCount) : Infinity;
    const fileDelayMs = getNextUploadTimeMs(this.services) - this.services.clock.getTimeMs();
    // A file that is still due after a run lacks a network or a token.
    return Math.min(
      PERIODIC_DELAY_MS,
      recordDelayMs,
      fileDelayMs > 0 ? fileDelayMs : MS_PER_MINUTE,
    );
  }
}
