import type { Limits } from './limits';
import { findExceededLimit, getQuantityColumn, type QuantityColumn } from './quantities';
import { formatUtcTime } from './readingFormat';
import type { Readings } from './readings';
import type { Excursion, ExcursionTotals, Quantity } from './tripSummary';
import { SECONDS_PER_HOUR } from './units';

const MAX_BOUNDARY_DURATION_SEC = SECONDS_PER_HOUR;
/** Keeps a session record far below the server's request limit. */
const MAX_LISTED_EXCURSION_COUNT = 20;

interface ExcursionCriteria {
  limits: Limits;
  intervalSec: number;
}

type Run = Pick<Excursion, 'direction' | 'startSeq' | 'readingCount'>;

function findRuns(column: QuantityColumn): Run[] {
  const runs: Run[] = [];
  let openRun: Run | null = null;
  for (let seq = 0; seq < column.values.length; seq += 1) {
    const direction = findExceededLimit(column, seq);
    if (direction === null) {
      openRun = null;
    } else if (openRun !== null && openRun.direction === direction) {
      openRun.readingCount += 1;
    } else {
      openRun = { direction, startSeq: seq, readingCount: 1 };
      runs.push(openRun);
    }
  }
  return runs;
}

function findPeak(column: QuantityColumn, { direction, startSeq, readingCount }: Run): number {
  const selectExtreme = direction === 'low' ? Math.min : Math.max;
  const values = column.values.subarray(startSeq, startSeq + readingCount);
  return values.reduce((peak, value) => selectExtreme(peak, value)) / column.scale;
}

function findQuantityExcursions(
  readings: Readings,
  quantity: Quantity,
  { limits, intervalSec }: ExcursionCriteria,
): Excursion[] {
  const column = getQuantityColumn(readings, quantity, limits);
  const { timesSec } = readings;
  return findRuns(column).map((run) => {
    const lastSeq = run.startSeq + run.readingCount - 1;
    const durationSec = run.readingCount * intervalSec;
    const touchesStart = run.startSeq === 0;
    const touchesEnd = lastSeq === timesSec.length - 1;
    return {
      quantity,
      ...run,
      startAt: formatUtcTime(timesSec[run.startSeq] ?? NaN),
      // Each reading stands for the interval that follows it.
      endAt: formatUtcTime((timesSec[lastSeq] ?? NaN) + intervalSec),
      durationSec,
      peak: findPeak(column, run),
      isBoundary: touchesStart !== touchesEnd && durationSec <= MAX_BOUNDARY_DURATION_SEC,
    };
  });
}

/** Returns the excursions of both quantities in time order. A missing value ends an excursion. */
export function findExcursions(readings: Readings, criteria: ExcursionCriteria): Excursion[] {
  return [
    ...findQuantityExcursions(readings, 'temperature', criteria),
    ...findQuantityExcursions(readings, 'humidity', criteria),
  ].sort((a, b) => a.startSeq - b.startSeq);
}

export function sumExcursions(excursions: readonly Excursion[]): ExcursionTotals {
  const totals: ExcursionTotals = {
    temperature: { low: { count: 0, durationSec: 0 }, high: { count: 0, durationSec: 0 } },
    humidity: { low: { count: 0, durationSec: 0 }, high: { count: 0, durationSec: 0 } },
  };
  for (const { quantity, direction, durationSec } of excursions) {
    totals[quantity][direction].count += 1;
    totals[quantity][direction].durationSec += durationSec;
  }
  return totals;
}

export function countExcursions({ temperature, humidity }: ExcursionTotals): number {
  return temperature.low.count + temperature.high.count + humidity.low.count + humidity.high.count;
}

/** Returns the excursions that a session row lists, the longest first. */
export function selectLongestExcursions(excursions: readonly Excursion[]): Excursion[] {
  return [...excursions]
    .sort((a, b) => b.durationSec - a.durationSec || a.startSeq - b.startSeq)
    .slice(0, MAX_LISTED_EXCURSION_COUNT);
}
