import { MISSING_TIME_SEC } from './readings';

/** 1999-12-25. A smaller time counts from power-on, because the logger's clock was not set. */
const MIN_SET_CLOCK_SEC = 946_080_000;

/** What a session knows about time, besides the records. */
export interface TripTiming {
  intervalSec: number;
  /** Both clocks at the moment when `expectedCount` was read. */
  loggerClockSec: number;
  phoneClockSec: number;
  expectedCount: number;
  /** The known registration, or null. */
  deployedAtSec: number | null;
}

export function isUnixTime(timeSec: number): boolean {
  return timeSec >= MIN_SET_CLOCK_SEC && timeSec !== MISSING_TIME_SEC;
}

/**
 * Converts the last increasing run of power-on times to Unix time. The difference between the
 * two clocks holds only for records written since the logger's clock last started.
 */
function shiftLastRun(timesSec: Float64Array, timing: TripTiming): void {
  if (isUnixTime(timing.loggerClockSec)) {
    return;
  }
  let nextTimeSec = timing.loggerClockSec + 1;
  for (let seq = timesSec.length - 1; seq >= 0; seq -= 1) {
    const timeSec = timesSec[seq] ?? MISSING_TIME_SEC;
    if (timeSec === MISSING_TIME_SEC) {
      continue;
    }
    if (timeSec >= nextTimeSec) {
      return;
    }
    timesSec[seq] = timeSec + timing.phoneClockSec - timing.loggerClockSec;
    nextTimeSec = timeSec;
  }
}

function estimateFirstTimeSec(timesSec: Float64Array, timing: TripTiming): number {
  const { intervalSec, deployedAtSec, phoneClockSec, expectedCount } = timing;
  const anchorSeq = timesSec.findIndex(isUnixTime);
  const anchorTimeSec = timesSec[anchorSeq];
  if (anchorTimeSec !== undefined) {
    return anchorTimeSec - anchorSeq * intervalSec;
  }
  return deployedAtSec ?? phoneClockSec - (expectedCount - 1) * intervalSec;
}

/** Returns a Unix time for every record. A time from a set clock is never changed. */
export function estimateTimes(loggerTimesSec: Float64Array, timing: TripTiming): Float64Array {
  const timesSec = loggerTimesSec.slice();
  shiftLastRun(timesSec, timing);

  let previousTimeSec = estimateFirstTimeSec(timesSec, timing) - timing.intervalSec;
  return timesSec.map((timeSec) => {
    previousTimeSec = isUnixTime(timeSec) ? timeSec : previousTimeSec + timing.intervalSec;
    return previousTimeSec;
  });
}
