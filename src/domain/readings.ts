/** Marks a sensor fault in `temperatureCenti` and `humidityDeci`. */
export const MISSING_VALUE = -32_768;

/** The time of a record whose bytes are all 0xFF. */
export const MISSING_TIME_SEC = 0xffff_ffff;

/** Stored units per °C and per %RH. */
export const TEMPERATURE_SCALE = 100;
export const HUMIDITY_SCALE = 10;

/** One stored record, rounded once to 0.01 °C and 0.1 %RH. */
export interface LoggerRecord {
  /** Seconds on the logger's clock: Unix time, unless that clock was unset or restarted. */
  timeSec: number;
  temperatureCenti: number;
  humidityDeci: number;
}

/** A trip's readings as columns of equal length. The index of a reading is its `seq`. */
export interface Readings {
  timesSec: Float64Array;
  temperaturesCenti: Int16Array;
  humiditiesDeci: Int16Array;
}

/** Returns the rows from `startSeq` up to, but not including, `endSeq`. */
export function sliceRecords(readings: Readings, startSeq: number, endSeq: number): LoggerRecord[] {
  return Array.from(readings.timesSec.subarray(startSeq, endSeq), (timeSec, offset) => ({
    timeSec,
    temperatureCenti: readings.temperaturesCenti[startSeq + offset] ?? MISSING_VALUE,
    humidityDeci: readings.humiditiesDeci[startSeq + offset] ?? MISSING_VALUE,
  }));
}
