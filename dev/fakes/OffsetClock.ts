import { type Clock, systemClock } from '@/src/services/platform/clock';

/** Runs at real speed, `offsetMs` ahead of the system clock. */
export class OffsetClock implements Clock {
  constructor(public offsetMs = 0) {}

  getTimeMs(): number {
    return systemClock.getTimeMs() + this.offsetMs;
  }

  getTimeZone(): string {
    return systemClock.getTimeZone();
  }

  setTimer(callback: () => void, delayMs: number): () => void {
    return systemClock.setTimer(callback, delayMs);
  }
}
