import type { ChartSeries } from './chartSeries';
import type { Limits } from './limits';
import type { UtcOffsetLookup } from './timeZone';
import type { Quantity } from './tripSummary';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './units';

export interface Range {
  min: number;
  max: number;
}

interface TimeTick {
  timeSec: number;
  isMidnight: boolean;
}

export interface TimeLabel {
  timeSec: number;
  text: string;
}

const TIME_STEPS_SEC = [
  ...[1, 2, 5, 10, 15, 30].map((minutes) => minutes * SECONDS_PER_MINUTE),
  ...[1, 2, 3, 6, 12].map((hours) => hours * SECONDS_PER_HOUR),
];
/** The share of the value range that stays free beyond a limit or an extreme value. */
const VALUE_MARGIN = 0.08;

export function getLimitRange(limits: Limits, quantity: Quantity): Range {
  return quantity === 'temperature'
    ? { min: limits.tempLowC, max: limits.tempHighC }
    : { min: limits.rhLow, max: limits.rhHigh };
}

/** Returns where `value` lies in `range`: 0 at `min` and 1 at `max`. */
export function getFraction(value: number, { min, max }: Range): number {
  return max === min ? 0.5 : (value - min) / (max - min);
}

/** Returns an empty range, from Infinity to -Infinity, if `series` has no point. */
export function getSeriesRange(series: ChartSeries, key: 'timeSec' | 'value'): Range {
  const values = series.flat().map((point) => point[key]);
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** Returns whole-number ends that enclose every point and both limits. */
export function getValueAxis(series: ChartSeries, limitRange: Range, quantity: Quantity): Range {
  const valueRange = getSeriesRange(series, 'value');
  const min = Math.min(valueRange.min, limitRange.min);
  const max = Math.max(valueRange.max, limitRange.max);
  const margin = (max - min) * VALUE_MARGIN;
  const axis = { min: Math.floor(min - margin), max: Math.ceil(max + margin) };
  return quantity === 'humidity'
    ? { min: Math.max(0, axis.min), max: Math.min(100, axis.max) }
    : axis;
}

/**
 * Returns the limits and the axis ends, or the middle where the two coincide.
 * A tick that is closer to an earlier one than `minSpacing` of the axis is left out.
 */
export function getValueTicks(axis: Range, limitRange: Range, minSpacing: number): number[] {
  const minDistance = (axis.max - axis.min) * minSpacing;
  const ticks: number[] = [];
  const isAxisInsideLimits = axis.min === limitRange.min && axis.max === limitRange.max;
  const otherValues = isAxisInsideLimits ? [(axis.min + axis.max) / 2] : [axis.max, axis.min];
  for (const value of [limitRange.max, limitRange.min, ...otherValues]) {
    if (ticks.every((tick) => Math.abs(tick - value) >= minDistance)) {
      ticks.push(value);
    }
  }
  return ticks;
}

/** Returns at most `maxCount` round local times within `timeRange`. */
export function getTimeTicks(
  timeRange: Range,
  maxCount: number,
  getOffsetSec: UtcOffsetLookup,
): TimeTick[] {
  const minStepSec = (timeRange.max - timeRange.min + 1) / maxCount;
  const stepSec =
    TIME_STEPS_SEC.find((candidateSec) => candidateSec >= minStepSec) ??
    Math.ceil(minStepSec / SECONDS_PER_DAY) * SECONDS_PER_DAY;
  const alignmentSec = Math.min(stepSec, SECONDS_PER_DAY);
  const startOffsetSec = getOffsetSec(timeRange.min);
  const firstLocalSec = Math.ceil((timeRange.min + startOffsetSec) / alignmentSec) * alignmentSec;

  const ticks: TimeTick[] = [];
  for (let index = 0; index < maxCount; index += 1) {
    const nominalSec = firstLocalSec + index * stepSec;
    // Daily ticks follow midnight across an offset change. Shorter steps stay evenly spaced.
    const offsetSec =
      stepSec < SECONDS_PER_DAY ? startOffsetSec : getOffsetSec(nominalSec - startOffsetSec);
    const timeSec = nominalSec - offsetSec;
    if (timeSec <= timeRange.max) {
      const localTimeSec = timeSec + getOffsetSec(timeSec);
      ticks.push({ timeSec, isMidnight: localTimeSec % SECONDS_PER_DAY === 0 });
    }
  }
  return ticks;
}
