import { sleep } from './clock';
import type { PlatformServices } from './platformServices';

const TIME_SLICE_MS = 30;

/**
 * Returns a function for long computations to await between steps. It lets the event loop run once
 * per time slice. Android stops timers in the background, so it never waits for a timer there.
 */
export function createYieldPoint({
  clock,
  lifecycle,
}: Pick<PlatformServices, 'clock' | 'lifecycle'>): () => Promise<void> {
  let sliceStartMs = clock.getTimeMs();

  return async () => {
    const elapsedMs = Math.abs(clock.getTimeMs() - sliceStartMs);
    if (elapsedMs < TIME_SLICE_MS || !lifecycle.isInForeground()) {
      return;
    }
    const controller = new AbortController();
    const unsubscribe = lifecycle.subscribe(() => controller.abort());
    await sleep(clock, 0, controller.signal);
    unsubscribe();
    sliceStartMs = clock.getTimeMs();
  };
}
