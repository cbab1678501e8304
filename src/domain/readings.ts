/** Marks a sensor fault in `temperatureCenti` and `humidityDeci`. */
export const MISSING_VALUE = -32_768;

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
