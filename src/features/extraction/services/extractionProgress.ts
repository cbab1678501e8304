import { MS_PER_SECOND } from '@/src/domain/units';
import type { Clock } from '@/src/services/platform/clock';

export type ExtractionPhase =
  'searching' | 'connecting' | 'transferring' | 'reconnecting' | 'savingCsv' | 'buildingPdf';

export interface ExtractionProgress {
  phase: ExtractionPhase;
  /** Null until the session exists. */
  sessionId: string | null;
  rssiDbm: number | null;
  batteryPercent: number | null;
  receivedCount: number;
  /** Null until the logger has reported it. */
  expectedCount: number | null;
  recordsPerSecond: number | null;
  /** Of the file that is being built, from 0 to 1. */
  buildFraction: number;
  /** True if an earlier session could not be continued, so that this one started from the beginning. */
  hasMemoryChanged: boolean;
}

export type ProgressUpdater = (patch: Partial<ExtractionProgress>) => void;

export const INITIAL_PROGRESS: ExtractionProgress = {
  phase: 'searching',
  sessionId: null,
  rssiDbm: null,
  batteryPercent: null,
  receivedCount: 0,
  expectedCount: null,
  recordsPerSecond: null,
  buildFraction: 0,
  hasMemoryChanged: false,
};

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

export function isBuildingFiles({ phase }: ExtractionProgress): boolean {
  return phase === 'savingCsv' || phase === 'buildingPdf';
}

export function estimateRemainingSec(progress: ExtractionProgress): number | null {
  const { expectedCount, receivedCount, recordsPerSecond } = progress;
  if (expectedCount === null || recordsPerSecond === null) {
    return null;
  }
  return Math.ceil((expectedCount - receivedCount) / recordsPerSecond);
}
