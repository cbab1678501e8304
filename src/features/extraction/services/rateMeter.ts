import { MS_PER_SECOND } from '@/src/domain/units';
import type { Clock } from '@/src/services/platform/clock';

const RATE_SAMPLE_COUNT = 20;

/** Returns a function that takes the count after each page and returns the recent rate. */
export function createRateMeter(
  clock: Clock,
  initialCount: number,
): (receivedCount: number) => number | null {
  const samples = [{ timeMs: clock.getTimeMs(), receivedCount: initialCount }];
  return (receivedCount) => {
    const newest = { timeMs: clock.getTimeMs(), receivedCount };
    samples.push(newest);
    samples.splice(0, samples.length - RATE_SAMPLE_COUNT);
    const [oldest = newest] = samples;
    const elapsedSec = (newest.timeMs - oldest.timeMs) / MS_PER_SECOND;
    const addedCount = receivedCount - oldest.receivedCount;
    return elapsedSec > 0 && addedCount > 0 ? addedCount / elapsedSec : null;
  };
}
