import type { Limits } from './limits';
import { findExceededLimit, getQuantityColumn, type QuantityColumn } from './quantities';
import { MISSING_VALUE, type Readings, TEMPERATURE_SCALE } from './readings';
import type { Statistics } from './tripSummary';

const ZERO_CELSIUS_KELVIN = 273.15;
/** The activation energy of 83.144 kJ/mol divided by the gas constant. */
const ACTIVATION_KELVIN = 10_000;

type ValueRange = Record<'min' | 'max' | 'mean', number | null>;

function dropMissingValues(values: Int16Array): Int16Array {
  return values.includes(MISSING_VALUE)
    ? values.filter((value) => value !== MISSING_VALUE)
    : values;
}

function computeRange(storedValues: Int16Array, scale: number): ValueRange {
  const values = dropMissingValues(storedValues);
  if (values.length === 0) {
    return { min: null, max: null, mean: null };
  }
  let min = Infinity;
  let max = -Infinity;
  let sum = 0;
  for (const value of values) {
    min = value < min ? value : min;
    max = value > max ? value : max;
    sum += value;
  }
  return { min: min / scale, max: max / scale, mean: sum / values.length / scale };
}

function computeMeanKineticTemperatureC(temperaturesCenti: Int16Array): number | null {
  const values = dropMissingValues(temperaturesCenti);
  if (values.length === 0) {
    return null;
  }
  let rateSum = 0;
  for (const value of values) {
    rateSum += Math.exp(-ACTIVATION_KELVIN / (value / TEMPERATURE_SCALE + ZERO_CELSIUS_KELVIN));
  }
  return ACTIVATION_KELVIN / -Math.log(rateSum / values.length) - ZERO_CELSIUS_KELVIN;
}

function countOutOfRange(temperature: QuantityColumn, humidity: QuantityColumn): number {
  let outOfRangeCount = 0;
  for (let seq = 0; seq < temperature.values.length; seq += 1) {
    if (findExceededLimit(temperature, seq) !== null || findExceededLimit(humidity, seq) !== null) {
      outOfRangeCount += 1;
    }
  }
  return outOfRangeCount;
}

/** Leaves out missing values. The results are not rounded. */
export function computeStatistics(readings: Readings, limits: Limits): Statistics {
  const temperature = getQuantityColumn(readings, 'temperature', limits);
  const humidity = getQuantityColumn(readings, 'humidity', limits);
  const temperatureRange = computeRange(temperature.values, temperature.scale);
  const humidityRange = computeRange(humidity.values, humidity.scale);
  return {
    minT: temperatureRange.min,
    maxT: temperatureRange.max,
    meanT: temperatureRange.mean,
    mktC: computeMeanKineticTemperatureC(temperature.values),
    minH: humidityRange.min,
    maxH: humidityRange.max,
    meanH: humidityRange.mean,
    outOfRangeCount: countOutOfRange(temperature, humidity),
  };
}
