import { MS_PER_SECOND } from '@/src/domain/units';
import type { Clock } from '@/src/services/platform/clock';

/** Limits the time without progress, not the total, so that a large file survives a slow link. */
const INACTIVITY_TIMEOUT_MS = 30 * MS_PER_SECOND;

interface InactivityTimeout {
  signal: AbortSignal;
  restart: () => void;
  cancel: () => void;
}

/** Aborts its `signal` unless `restart` is called at least every 30 s. */
export function startInactivityTimeout(clock: Clock): InactivityTimeout {
  const controller = new AbortController();
  const startTimer = (): (() => void) =>
    clock.setTimer(() => controller.abort(), INACTIVITY_TIMEOUT_MS);
  let cancelTimer = startTimer();

  return {
    signal: controller.signal,
    restart() {
      cancelTimer();
      cancelTimer = startTimer();
    },
    cancel: () => cancelTimer(),
  };
}
