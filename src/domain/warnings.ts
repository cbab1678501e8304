import { NOMINAL_RECORD_CAPACITY } from './intervals';
import { MISSING_TIME_SEC, MISSING_VALUE, type Readings } from './readings';
import { isUnixTime, type TripTiming } from './timeEstimation';
import type { WarningCode } from './tripSummary';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './units';

const MAX_STEP_INTERVALS = 1.5;
const MAX_EDGE_GAP_INTERVALS = 2;
const CLOCK_TOLERANCE_SEC = 5 * SECONDS_PER_MINUTE;
/** Wider, because the two clocks drift apart during a trip. */
const PHONE_CLOCK_TOLERANCE_SEC = SECONDS_PER_HOUR;

export interface Trip {
  /** With estimated times applied. */
  readings: Readings;
  /** The times as the logger stored them. */
  loggerTimesSec: Float64Array;
  timing: TripTiming;
  /** When the logger was registered or received on this phone. It was recording by then. */
  listedAtSec: number;
  /** True if the readings come from a failed session. */
  isPartial: boolean;
}

export function isInformationalWarning(code: WarningCode): boolean {
  return code === 'clockDrift' || code === 'unverifiedStart';
}

function findStepRangeSec(timesSec: Float64Array): { min: number; max: number } {
  let min = Infinity;
  let max = -Infinity;
  for (let seq = 1; seq < timesSec.length; seq += 1) {
    const stepSec = (timesSec[seq] ?? NaN) - (timesSec[seq - 1] ?? NaN);
    min = stepSec < min ? stepSec : min;
    max = stepSec > max ? stepSec : max;
  }
  return { min, max };
}

function isEdgeGap(gapSec: number, intervalSec: number, toleranceSec: number): boolean {
  return gapSec > MAX_EDGE_GAP_INTERVALS * intervalSec && gapSec > toleranceSec;
}

function hasLeadingGap({ readings, timing, listedAtSec }: Trip): boolean {
  const firstTimeSec = readings.timesSec[0];
  if (firstTimeSec === undefined) {
    return false;
  }
  const { deployedAtSec, expectedCount, intervalSec } = timing;
  const mayHaveWrapped = deployedAtSec === null && expectedCount >= NOMINAL_RECORD_CAPACITY;
  const latestStartSec = deployedAtSec ?? listedAtSec;
  return (
    mayHaveWrapped || isEdgeGap(firstTimeSec - latestStartSec, intervalSec, CLOCK_TOLERANCE_SEC)
  );
}

function hasTrailingGap({ readings, loggerTimesSec, timing }: Trip): boolean {
  const lastTimeSec = readings.timesSec.at(-1);
  const lastLoggerTimeSec = loggerTimesSec.at(-1);
  // The logger's last record is unknown until all records are received.
  const isLastRecordReceived = loggerTimesSec.length >= timing.expectedCount;
  if (lastTimeSec === undefined || lastLoggerTimeSec === undefined || !isLastRecordReceived) {
    return false;
  }
  const { loggerClockSec, phoneClockSec, intervalSec } = timing;
  const ageByLoggerSec =
    loggerClockSec - (lastLoggerTimeSec === MISSING_TIME_SEC ? lastTimeSec : lastLoggerTimeSec);
  return (
    ageByLoggerSec < 0 ||
    isEdgeGap(ageByLoggerSec, intervalSec, CLOCK_TOLERANCE_SEC) ||
    isEdgeGap(phoneClockSec - lastTimeSec, intervalSec, PHONE_CLOCK_TOLERANCE_SEC)
  );
}

export function findWarnings(trip: Trip): WarningCode[] {
  const { readings, loggerTimesSec, timing, isPartial } = trip;
  const stepRangeSec = findStepRangeSec(readings.timesSec);
  const conditions: [WarningCode, boolean][] = [
    ['noReadings', timing.expectedCount === 0],
    ['partialTransfer', isPartial],
    [
      'missingValues',
      readings.temperaturesCenti.includes(MISSING_VALUE) ||
        readings.humiditiesDeci.includes(MISSING_VALUE),
    ],
    ['loggingGap', stepRangeSec.max > MAX_STEP_INTERVALS * timing.intervalSec],
    ['estimatedTimes', stepRangeSec.min < 0 || !loggerTimesSec.every(isUnixTime)],
    ['leadingGap', hasLeadingGap(trip)],
    ['trailingGap', hasTrailingGap(trip)],
    ['clockDrift', Math.abs(timing.loggerClockSec - timing.phoneClockSec) > CLOCK_TOLERANCE_SEC],
    ['unverifiedStart', timing.deployedAtSec === null],
  ];
  return conditions.filter(([, applies]) => applies).map(([code]) => code);
}
