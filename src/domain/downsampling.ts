import type { ChartSeries } from './chartSeries';
import { QUANTITY_SCALES } from './quantities';
import { MISSING_VALUE, type Readings } from './readings';
import type { Quantity } from './tripSummary';

const MAX_STEP_INTERVALS = 1.5;

interface DownsamplingOptions {
  intervalSec: number;
  bucketCount: number;
}

/**
 * Reduces a trip to its first reading, its last reading and each bucket's minimum and maximum,
 * so that a single outlier stays visible. The result has at most `2 * bucketCount + 2` points.
 */
export function downsampleReadings(
  readings: Readings,
  quantity: Quantity,
  { intervalSec, bucketCount }: DownsamplingOptions,
): ChartSeries {
  const values = quantity === 'temperature' ? readings.temperaturesCenti : readings.humiditiesDeci;
  const divisor = QUANTITY_SCALES[quantity];
  const selectedSeqs = selectSeqs(values, bucketCount);

  const series: ChartSeries = [];
  let previousTimeSec = -Infinity;
  let hasGap = true;
  for (let seq = 0; seq < values.length; seq += 1) {
    const value = values[seq] ?? MISSING_VALUE;
    const timeSec = readings.timesSec[seq] ?? 0;
    const stepSec = timeSec - previousTimeSec;
    previousTimeSec = timeSec;
    if (value === MISSING_VALUE || stepSec < 0 || stepSec > MAX_STEP_INTERVALS * intervalSec) {
      hasGap = true;
    }
    if (selectedSeqs.has(seq)) {
      if (hasGap) {
        series.push([]);
        hasGap = false;
      }
      series.at(-1)?.push({ timeSec, value: value / divisor });
    }
  }
  return series;
}

function selectSeqs(values: Int16Array, bucketCount: number): Set<number> {
  const isPresent = (value: number): boolean => value !== MISSING_VALUE;
  const seqs = new Set([values.findIndex(isPresent), values.findLastIndex(isPresent)]);
  const bucketSize = Math.ceil(values.length / bucketCount);
  for (let startSeq = 0; startSeq < values.length; startSeq += bucketSize) {
    for (const index of findExtremeIndexes(values.subarray(startSeq, startSeq + bucketSize))) {
      seqs.add(startSeq + index);
    }
  }
  return seqs;
}

/** Returns the indexes of the minimum and the maximum, or nothing if every value is missing. */
function findExtremeIndexes(bucket: Int16Array): number[] {
  let minValue = Infinity;
  let maxValue = -Infinity;
  for (let index = 0; index < bucket.length; index += 1) {
    const value = bucket[index] ?? MISSING_VALUE;
    if (value !== MISSING_VALUE) {
      minValue = value < minValue ? value : minValue;
      maxValue = value > maxValue ? value : maxValue;
    }
  }
  return minValue === Infinity ? [] : [bucket.indexOf(minValue), bucket.lastIndexOf(maxValue)];
}
