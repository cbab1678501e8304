import type { Limits } from './limits';
import { HUMIDITY_SCALE, MISSING_VALUE, type Readings, TEMPERATURE_SCALE } from './readings';
import type { Excursion, Quantity } from './tripSummary';

/** A stored integer divided by its scale gives °C or %RH. */
export const QUANTITY_SCALES: Record<Quantity, number> = {
  temperature: TEMPERATURE_SCALE,
  humidity: HUMIDITY_SCALE,
};

/** The precision with which readings are stored. */
export const FRACTION_DIGITS: Record<Quantity, number> = { temperature: 2, humidity: 1 };

/** One quantity's stored integers and its limits. Dividing by `scale` gives °C or %RH. */
export interface QuantityColumn {
  values: Int16Array;
  scale: number;
  low: number;
  high: number;
}

export function getQuantityColumn(
  readings: Readings,
  quantity: Quantity,
  limits: Limits,
): QuantityColumn {
  return quantity === 'temperature'
    ? {
        values: readings.temperaturesCenti,
        scale: TEMPERATURE_SCALE,
        low: limits.tempLowC,
        high: limits.tempHighC,
      }
    : {
        values: readings.humiditiesDeci,
        scale: HUMIDITY_SCALE,
        low: limits.rhLow,
        high: limits.rhHigh,
      };
}

/** Returns the limit that the reading is beyond. A missing value is beyond neither. */
export function findExceededLimit(
  column: QuantityColumn,
  seq: number,
): Excursion['direction'] | null {
  const storedValue = column.values[seq] ?? MISSING_VALUE;
  if (storedValue === MISSING_VALUE) {
    return null;
  }
  // Scaling the limit instead would be inexact: 2.3 * 100 is below 230, but 230 / 100 is 2.3.
  const value = storedValue / column.scale;
  if (value < column.low) {
    return 'low';
  }
  return value > column.high ? 'high' : null;
}
