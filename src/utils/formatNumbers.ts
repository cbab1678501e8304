import type { TFunction } from 'i18next';

import { FRACTION_DIGITS } from '@/src/domain/quantities';
import type { Quantity } from '@/src/domain/tripSummary';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@/src/domain/units';

const MISSING_VALUE_TEXT = '–';
const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** A null value is shown as a dash. Without `fractionDigits`, trailing zeros are dropped. */
export interface NumberFormatters {
  /** "56,000", "2.5", or with `fractionDigits` 2, "2.50". */
  formatNumber: (value: number | null, fractionDigits?: number) => string;
  /** "8 °C". */
  formatTemperature: (celsius: number | null, fractionDigits?: number) => string;
  /** "48.2 %RH". */
  formatHumidity: (percent: number | null, fractionDigits?: number) => string;
  /** "4.50 °C" or "48.0 %RH": with the precision at which the quantity is stored. */
  formatReading: (quantity: Quantity, value: number) => string;
  /** "2 to 8 °C". */
  formatTemperatureRange: (lowC: number, highC: number, fractionDigits?: number) => string;
  /** "0 to 100 %RH". */
  formatHumidityRange: (low: number, high: number, fractionDigits?: number) => string;
  /** "91 %", from a `percent` between 0 and 100. */
  formatPercent: (percent: number) => string;
  /** "47 s", "6 h 50 min" or "6 d 23 h 55 min". Seconds are dropped from one hour on. */
  formatDuration: (durationSec: number) => string;
  /** "10 s" or "60 min". */
  formatInterval: (intervalSec: number) => string;
  /** "138 kB" or "3.8 MB". */
  formatByteSize: (sizeBytes: number) => string;
}

export function createNumberFormatters(t: TFunction, locale: string): NumberFormatters {
  const formatsByFractionDigits = new Map<number | undefined, Intl.NumberFormat>();

  function formatNumber(value: number | null, fractionDigits?: number): string {
    if (value === null) {
      return MISSING_VALUE_TEXT;
    }
    const maximumFractionDigits = fractionDigits ?? 2;
    let format = formatsByFractionDigits.get(fractionDigits);
    if (format === undefined) {
      format = new Intl.NumberFormat(locale, {
        minimumFractionDigits: fractionDigits ?? 0,
        maximumFractionDigits,
      });
      formatsByFractionDigits.set(fractionDigits, format);
    }
    // Intl would print "-0.00".
    const roundsToZero = Math.abs(value) < 0.5 / 10 ** maximumFractionDigits;
    return format.format(roundsToZero ? 0 : value);
  }

  function formatRange(low: number, high: number, fractionDigits?: number): string {
    return t('common.range', {
      low: formatNumber(low, fractionDigits),
      high: formatNumber(high, fractionDigits),
    });
  }

  function formatWithUnit(value: number | null, unit: string, fractionDigits?: number): string {
    return value === null ? MISSING_VALUE_TEXT : `${formatNumber(value, fractionDigits)} ${unit}`;
  }

  function formatDuration(durationSec: number): string {
    const totalSec = Math.round(Math.abs(durationSec));
    const parts: [number, string][] = [
      [Math.floor(totalSec / SECONDS_PER_DAY), 'd'],
      [Math.floor((totalSec % SECONDS_PER_DAY) / SECONDS_PER_HOUR), 'h'],
      [Math.floor((totalSec % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE), 'min'],
      [totalSec < SECONDS_PER_HOUR ? totalSec % SECONDS_PER_MINUTE : 0, 's'],
    ];
    const texts = parts
      .filter(([value]) => value > 0)
      .map(([value, unit]) => formatWithUnit(value, unit));
    return texts.length === 0 ? '0 s' : texts.join(' ');
  }

  function formatByteSize(sizeBytes: number): string {
    const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
    return kilobytes < BYTES_PER_MEGABYTE / BYTES_PER_KILOBYTE
      ? formatWithUnit(kilobytes, 'kB')
      : formatWithUnit(sizeBytes / BYTES_PER_MEGABYTE, 'MB', 1);
  }

  const humidityUnit = t('common.humidityUnit');
  return {
    formatNumber,
    formatTemperature: (celsius, fractionDigits) => formatWithUnit(celsius, '°C', fractionDigits),
    formatHumidity: (percent, fractionDigits) =>
      formatWithUnit(percent, humidityUnit, fractionDigits),
    formatReading: (quantity, value) =>
      formatWithUnit(
        value,
        quantity === 'temperature' ? '°C' : humidityUnit,
        FRACTION_DIGITS[quantity],
      ),
    formatTemperatureRange: (lowC, highC, fractionDigits) =>
      `${formatRange(lowC, highC, fractionDigits)} °C`,
    formatHumidityRange: (low, high, fractionDigits) =>
      `${formatRange(low, high, fractionDigits)} ${humidityUnit}`,
    formatPercent: (percent) => formatWithUnit(percent, '%', 0),
    formatDuration,
    formatInterval: (intervalSec) =>
      intervalSec % SECONDS_PER_MINUTE === 0
        ? formatWithUnit(intervalSec / SECONDS_PER_MINUTE, 'min')
        : formatWithUnit(intervalSec, 's'),
    formatByteSize,
  };
}
