import { SECONDS_PER_DAY } from './units';

export const INTERVALS_SEC = [10, 30, 60, 300, 600, 900, 1800, 3600] as const;

/** The capacity that the app promises. Some loggers hold 60,000 records. */
export const NOMINAL_RECORD_CAPACITY = 56_000;

/** Returns the number of whole days until the logger's memory is full. */
export function getCapacityDays(intervalSec: number): number {
  return Math.floor((NOMINAL_RECORD_CAPACITY * intervalSec) / SECONDS_PER_DAY);
}
