import { HUMIDITY_SCALE, MISSING_VALUE, TEMPERATURE_SCALE } from './readings';
import { MS_PER_SECOND } from './units';

/** Returns the CSV field: °C with 2 decimals, or an empty string for a missing value. */
export function formatTemperatureField(temperatureCenti: number): string {
  return temperatureCenti === MISSING_VALUE
    ? ''
    : (temperatureCenti / TEMPERATURE_SCALE).toFixed(2);
}

/** Returns the CSV field: %RH with 1 decimal, or an empty string for a missing value. */
export function formatHumidityField(humidityDeci: number): string {
  return humidityDeci === MISSING_VALUE ? '' : (humidityDeci / HUMIDITY_SCALE).toFixed(1);
}

/** Returns ISO 8601 UTC without fractions, as in `2026-01-01T00:00:00Z`. */
export function formatUtcTime(timeSec: number): string {
  return new Date(timeSec * MS_PER_SECOND).toISOString().replace(/\.\d+/, '');
}
