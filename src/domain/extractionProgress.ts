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
