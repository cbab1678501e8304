import { MS_PER_MINUTE } from '@/src/domain/units';
import type { PlatformServices } from '@/src/services/platform/platformServices';

const STALL_TIMEOUT_MS = 2 * MS_PER_MINUTE;

/**
 * Calls `onStall` after two minutes without a page. Time in the background does not count, since
 * the system suspends timers and links there.
 */
export class TransferWatchdog {
  /** True if the app has been in the background since the last `restartTimer`. */
  wasInBackground = false;
  private cancelTimer: (() => void) | null = null;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly services: PlatformServices,
    private readonly onStall: () => void,
  ) {
    this.unsubscribe = services.lifecycle.subscribe(() => {
      this.restartTimer();
      this.wasInBackground = true;
    });
    this.restartTimer();
  }

  restartTimer(): void {
    const { clock, lifecycle } = this.services;
    this.cancelTimer?.();
    this.wasInBackground = !lifecycle.isInForeground();
    this.cancelTimer = this.wasInBackground ? null : clock.setTimer(this.onStall, STALL_TIMEOUT_MS);
  }

  /** Resolves when the app is in the foreground, or as soon as `signal` aborts. */
  waitForForeground(signal: AbortSignal): Promise<void> {
    const { lifecycle } = this.services;
    return new Promise((resolve) => {
      const finishIfReady = (): void => {
        if (lifecycle.isInForeground() || signal.aborted) {
          unsubscribe();
          signal.removeEventListener('abort', finishIfReady);
          resolve();
        }
      };
      const unsubscribe = lifecycle.subscribe(finishIfReady);
      signal.addEventListener('abort', finishIfReady);
      finishIfReady();
    });
  }

  stop(): void {
    this.cancelTimer?.();
    this.unsubscribe();
  }
}
