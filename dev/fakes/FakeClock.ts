import type { Clock } from '@/src/services/platform/clock';

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** Lets every pending promise callback run. */
function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A virtual clock for Node. Time passes only through its own methods. */
export class FakeClock implements Clock {
  timeZone = 'UTC';
  private elapsedMs = 0;
  /** Sorted by `dueMs`; timers that are due together keep their order. */
  private timers: Timer[] = [];

  constructor(private startTimeMs = Date.parse('2026-01-01T00:00:00Z')) {}

  getTimeMs(): number {
    return this.startTimeMs + this.elapsedMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueMs: this.elapsedMs + Math.max(0, delayMs), callback };
    const index = this.timers.findLastIndex(({ dueMs }) => dueMs <= timer.dueMs) + 1;
    this.timers.splice(index, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  /** Changes the time of day as a user would. Timers keep their remaining delays. */
  setTimeMs(timeMs: number): void {
    this.startTimeMs = timeMs - this.elapsedMs;
  }

  /** Moves time forward by `durationMs` and fires the timers that fall due. */
  async advance(durationMs: number): Promise<void> {
    const endMs = this.elapsedMs + durationMs;
    await flushMicrotasks();
    while (this.timers[0] !== undefined && this.timers[0].dueMs <= endMs) {
      this.fireNextTimer();
      await flushMicrotasks();
    }
    this.elapsedMs = endMs;
  }

  /** Fires timers until `promise` settles. Real I/O takes no part, so its timeouts fire early. */
  async runUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
    const progress = { isSettled: false };
    const markSettled = (): void => {
      progress.isSettled = true;
    };
    promise.then(markSettled, markSettled);

    await flushMicrotasks();
    while (!progress.isSettled) {
      this.fireNextTimer();
      await flushMicrotasks();
    }
    return promise;
  }

  private fireNextTimer(): void {
    const timer = this.timers.shift();
    if (timer !== undefined) {
      this.elapsedMs = timer.dueMs;
      timer.callback();
    }
  }
}
