import { createTimedCache } from './timedCache';

export interface Clock {
  /** Unix time in milliseconds. It jumps when the user changes the phone's clock. */
  getTimeMs(): number;
  /** The IANA name of the phone's time zone. */
  getTimeZone(): string;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getTimeZone: createTimedCache(() => Intl.DateTimeFormat().resolvedOptions().timeZone),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function getIsoTime(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function sleep(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal?.aborted) {
      resolve();
      return;
    }
    const cancelTimer = clock.setTimer(finishWait, delayMs);
    signal?.addEventListener('abort', finishWait);

    function finishWait(): void {
      cancelTimer();
      signal?.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}
