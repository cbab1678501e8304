import type { TFunction } from 'i18next';

import type { Limits } from '@/src/domain/limits';
import { isUnixTime } from '@/src/domain/timeEstimation';
import type {
  Excursion,
  ExcursionTotals,
  LimitStatus,
  WarningCode,
} from '@/src/domain/tripSummary';

import type { NumberFormatters } from './formatNumbers';

interface TripOutcome {
  limitStatus: LimitStatus;
  limits: Limits;
  excursionTotals: ExcursionTotals | null;
  warnings: readonly WarningCode[];
}

interface TripTransfer {
  receivedCount: number;
  expectedCount: number;
  loggerClockSec: number | null;
  phoneClockSec: number | null;
}

/** Returns one sentence per limit that was passed, such as "Above 8 °C once, for 2 h." */
function describeExcursionTotals(
  t: TFunction,
  { formatTemperature, formatHumidity, formatDuration, formatNumber }: NumberFormatters,
  { limits, excursionTotals: totals }: TripOutcome,
): string[] {
  if (totals === null) {
    return [];
  }
  const limitTotals = [
    ['high', formatTemperature(limits.tempHighC), totals.temperature.high],
    ['low', formatTemperature(limits.tempLowC), totals.temperature.low],
    ['high', formatHumidity(limits.rhHigh), totals.humidity.high],
    ['low', formatHumidity(limits.rhLow), totals.humidity.low],
  ] as const;
  return limitTotals
    .filter(([, , total]) => total.count > 0)
    .map(([direction, limit, { count, durationSec }]) =>
      t(`trip.excursionTotal.${direction}`, {
        count,
        countText: formatNumber(count),
        limit,
        duration: formatDuration(durationSec),
      }),
    );
}

function describeCompleteness(t: TFunction, { limitStatus, warnings }: TripOutcome): string[] {
  if (limitStatus === 'withinLimits') {
    return [t('trip.allWithinLimits')];
  }
  if (limitStatus === 'indeterminate') {
    return [t(warnings.includes('noReadings') ? 'trip.nothingToJudge' : 'trip.notFullyCovered')];
  }
  return [];
}

export function describeLimitStatus(
  t: TFunction,
  formatters: NumberFormatters,
  trip: TripOutcome,
): { title: string; sentence: string } {
  const sentences = [
    ...describeCompleteness(t, trip),
    ...describeExcursionTotals(t, formatters, trip),
  ];
  return { title: t(`trip.status.${trip.limitStatus}`), sentence: sentences.join(' ') };
}

export function describeWarning(
  t: TFunction,
  { formatNumber, formatDuration }: NumberFormatters,
  code: WarningCode,
  { receivedCount, expectedCount, loggerClockSec, phoneClockSec }: TripTransfer,
): string {
  if (code === 'partialTransfer') {
    return t('trip.warning.partialTransfer', {
      received: formatNumber(receivedCount),
      expected: formatNumber(expectedCount),
    });
  }
  if (code === 'clockDrift') {
    if (!isUnixTime(loggerClockSec ?? 0)) {
      return t('trip.warning.clockNotSet');
    }
    const differenceSec = (loggerClockSec ?? 0) - (phoneClockSec ?? 0);
    const key = differenceSec > 0 ? 'trip.warning.clockAhead' : 'trip.warning.clockBehind';
    return t(key, { duration: formatDuration(Math.abs(differenceSec)) });
  }
  return t(`trip.warning.${code}`);
}

/** Returns a text such as "8 min ahead", or null if the clocks were never read. */
export function describeClockDifference(
  t: TFunction,
  { formatDuration }: NumberFormatters,
  { loggerClockSec, phoneClockSec }: TripTransfer,
): string | null {
  if (loggerClockSec === null || phoneClockSec === null) {
    return null;
  }
  if (!isUnixTime(loggerClockSec)) {
    return t('trip.clock.notSet');
  }
  const differenceSec = loggerClockSec - phoneClockSec;
  if (differenceSec === 0) {
    return t('trip.clock.exact');
  }
  const key = differenceSec > 0 ? 'trip.clock.ahead' : 'trip.clock.behind';
  return t(key, { duration: formatDuration(Math.abs(differenceSec)) });
}

/** Returns a name such as "Temperature high". */
export function describeExcursion(
  t: TFunction,
  { quantity, direction }: Pick<Excursion, 'quantity' | 'direction'>,
): string {
  return t(`trip.excursion.${quantity}.${direction}`);
}
