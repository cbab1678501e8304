import { getTimeTicks, type Range, type TimeLabel } from '@/src/domain/chartAxes';
import type { UtcOffsetLookup } from '@/src/domain/timeZone';
import { MS_PER_SECOND, SECONDS_PER_DAY } from '@/src/domain/units';

import type { Formatters } from './formatters';

const YEAR_SEC = 365 * SECONDS_PER_DAY;

interface TimeLabelOptions {
  maxCount: number;
  /** Both must use the same time zone. */
  formatters: Formatters;
  getOffsetSec: UtcOffsetLookup;
}

/** Labels a chart's time axis: the date at midnight, and otherwise the time of day. */
export function listTimeLabels(
  timeRange: Range,
  { maxCount, formatters, getOffsetSec }: TimeLabelOptions,
): TimeLabel[] {
  const needsYear = timeRange.max - timeRange.min > YEAR_SEC;
  const formatDay = needsYear ? formatters.formatDate : formatters.formatShortDate;
  return getTimeTicks(timeRange, maxCount, getOffsetSec).map(({ timeSec, isMidnight }) => {
    const format = isMidnight ? formatDay : formatters.formatTime;
    return { timeSec, text: format(timeSec * MS_PER_SECOND) };
  });
}
