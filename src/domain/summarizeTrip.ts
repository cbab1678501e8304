import { findExcursions, sumExcursions } from './excursions';
import type { Limits } from './limits';
import { formatUtcTime } from './readingFormat';
import { computeStatistics } from './statistics';
import type { Excursion, LimitStatus, TripSummary, WarningCode } from './tripSummary';
import { findWarnings, isInformationalWarning, type Trip } from './warnings';

function getLimitStatus(excursions: Excursion[], warnings: WarningCode[]): LimitStatus {
  if (excursions.some((excursion) => !excursion.isBoundary)) {
    return 'outOfLimits';
  }
  if (!warnings.every(isInformationalWarning)) {
    return 'indeterminate';
  }
  return excursions.length > 0 ? 'boundaryExcursion' : 'withinLimits';
}

function formatOptionalTime(timeSec: number | undefined): string | null {
  return timeSec === undefined ? null : formatUtcTime(timeSec);
}

export function summarizeTrip(trip: Trip, limits: Limits): TripSummary {
  const { readings, timing } = trip;
  const excursions = findExcursions(readings, { limits, intervalSec: timing.intervalSec });
  const warnings = findWarnings(trip);
  return {
    firstReadingAt: formatOptionalTime(readings.timesSec[0]),
    lastReadingAt: formatOptionalTime(readings.timesSec.at(-1)),
    stats: computeStatistics(readings, limits),
    excursions,
    excursionTotals: sumExcursions(excursions),
    warnings,
    limitStatus: getLimitStatus(excursions, warnings),
  };
}
