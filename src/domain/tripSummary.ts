export type LimitStatus = 'outOfLimits' | 'indeterminate' | 'boundaryExcursion' | 'withinLimits';

export type WarningCode =
  | 'noReadings'
  | 'partialTransfer'
  | 'missingValues'
  | 'loggingGap'
  | 'estimatedTimes'
  | 'leadingGap'
  | 'trailingGap'
  | 'clockDrift'
  | 'unverifiedStart';

export type Quantity = 'temperature' | 'humidity';

/** Values are °C and %RH, and null if no reading has that quantity. */
export interface Statistics {
  minT: number | null;
  maxT: number | null;
  meanT: number | null;
  mktC: number | null;
  minH: number | null;
  maxH: number | null;
  meanH: number | null;
  outOfRangeCount: number;
}

/** A run of consecutive readings beyond one limit. */
export interface Excursion {
  quantity: Quantity;
  direction: 'low' | 'high';
  startSeq: number;
  readingCount: number;
  startAt: string;
  endAt: string;
  durationSec: number;
  peak: number;
  isBoundary: boolean;
}

export interface ExcursionTotal {
  count: number;
  durationSec: number;
}

/** Covers all excursions, also those that a session row does not list. */
export type ExcursionTotals = Record<Quantity, Record<Excursion['direction'], ExcursionTotal>>;

export interface TripSummary {
  firstReadingAt: string | null;
  lastReadingAt: string | null;
  stats: Statistics;
  /** In time order. */
  excursions: Excursion[];
  excursionTotals: ExcursionTotals;
  warnings: WarningCode[];
  limitStatus: LimitStatus;
}
