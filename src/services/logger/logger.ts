import type { LoggerRecord } from '@/src/domain/readings';

export interface LoggerInfo {
  model: string | null;
  firmware: string | null;
  batteryPercent: number | null;
}

export interface LoggerStatus {
  recordCount: number;
  /** Unix time, unless the logger's clock is unset or has restarted. */
  loggerClockSec: number;
}

export interface RecordPage {
  /** Oldest first. There may be fewer than requested. */
  records: LoggerRecord[];
  /** True if the logger holds nothing after these records. */
  isLastPage: boolean;
}

/**
 * An authenticated connection to a logger whose MAC is verified. Call one method at a time.
 * After `loggerTimeout` or `loggerDisconnected` the link is closed: connect again.
 */
export interface Logger {
  /** Read while connecting. */
  readonly info: LoggerInfo;
  /** Returns null if the firmware does not report an interval. */
  readIntervalSec(): Promise<number | null>;
  readStatus(): Promise<LoggerStatus>;
  /** Index 0 is the oldest record. `startIndex` must be below the record count. */
  readRecords(startIndex: number, maxCount: number): Promise<RecordPage>;
  /** Disconnects afterwards, since the defaults apply only then. The password may be reset too. */
  factoryReset(): Promise<void>;
  /** Rejects with `loggerEraseFailed` unless the record count confirms the erase. */
  eraseRecords(): Promise<void>;
  /** Enables logging. Rejects with `loggerSettingsMismatch` unless the settings read back equal. */
  writeInterval(intervalSec: number): Promise<void>;
  /** Stops the button from switching the logger off. Returns false if the logger refuses. */
  disablePowerButton(): Promise<boolean>;
  /** Makes the logger advertise its MAC, for iOS. Returns false if the logger refuses. */
  advertiseMac(): Promise<boolean>;
  /** Idempotent, and never rejects. */
  disconnect(): Promise<void>;
}

export interface SearchProgress {
  stage: 'searching' | 'connecting';
  /** Null until an advertisement of the logger is received. */
  rssiDbm: number | null;
}

export interface ConnectLoggerOptions {
  /** Upper case with colons. */
  mac: string;
  /** From the label. iOS uses it to find the logger by name. */
  serial: string | null;
  /** Defaults to the factory password. */
  password?: string;
  /** Sets the logger's clock to the phone's. For registration only: it hides the drift. */
  shouldSetClock?: boolean;
  /** An abort, also after connecting, closes the link and rejects with `operationCancelled`. */
  signal: AbortSignal;
  onSearchProgress?: (progress: SearchProgress) => void;
}

export interface NearbyLogger {
  deviceId: string;
  /** Null on iOS if the logger does not advertise it. `readLoggerMac` then reads it. */
  mac: string | null;
  serial: string | null;
  name: string | null;
  rssiDbm: number;
  batteryPercent: number | null;
}
