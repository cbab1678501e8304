import { SECONDS_PER_DAY } from '@/src/domain/units';

import type { SimulatedReading } from './loggerMemory';

export interface TripOptions {
  baseTemperatureC?: number;
  /** Adds a cooling failure after two thirds of the trip. */
  hasExcursion?: boolean;
}

interface TripTiming {
  count: number;
  startTimeSec: number;
  intervalSec: number;
}

const COMPRESSOR_CYCLE_SEC = 9300;
const ROUTE_CYCLE_SEC = 11 * SECONDS_PER_DAY;
const EXCURSION_RISE_C = 6.5;

/** Models a refrigerated load. Without an excursion it stays within 2 °C of the base temperature. */
export function createTripReadings(
  { count, startTimeSec, intervalSec }: TripTiming,
  { baseTemperatureC = 5, hasExcursion = false }: TripOptions,
): SimulatedReading[] {
  const excursionIndex = Math.floor((count * 2) / 3);
  const excursionWidth = Math.min(60, Math.max(1, count / 50));

  return Array.from({ length: count }, (_, index) => {
    const elapsedSec = index * intervalSec;
    const getWave = (periodSec: number): number => Math.sin((2 * Math.PI * elapsedSec) / periodSec);
    const excursionC = hasExcursion
      ? EXCURSION_RISE_C * Math.exp(-(((index - excursionIndex) / excursionWidth) ** 2))
      : 0;
    const deviationC =
      0.7 * getWave(SECONDS_PER_DAY) +
      0.25 * getWave(COMPRESSOR_CYCLE_SEC) +
      0.6 * getWave(ROUTE_CYCLE_SEC) +
      0.08 * getNoise(index) +
      excursionC;
    return {
      timeSec: startTimeSec + elapsedSec,
      temperatureC: baseTemperatureC + deviationC,
      humidityRh: 62 - 2.5 * deviationC + 0.6 * getNoise(index + count),
    };
  });
}

/** Returns repeatable noise between -1 and 1. */
export function getNoise(seed: number): number {
  return (Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}
