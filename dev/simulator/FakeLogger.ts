import type { Clock } from '@/src/services/platform/clock';

import {
  createFactoryMemory,
  FACTORY_PASSWORD,
  FACTORY_SETTINGS,
  type LoggerMemory,
  type SimulatedReading,
  toRawRecord,
} from './loggerMemory';
import {
  createNoFaults,
  DEFAULT_OPTIONS,
  type LoggerCommand,
  type LoggerFaults,
  type LoggerOptions,
} from './loggerOptions';
import { createTripReadings, type TripOptions } from './tripReadings';

export interface FakeLoggerSetup extends Partial<LoggerOptions> {
  mac: string;
  password?: string;
  intervalSec?: number;
  /** Restores a saved logger. */
  memory?: LoggerMemory;
}

/** A simulated KBeacon Pro. It records only when told to, so its content is repeatable. */
export class FakeLogger {
  readonly options: LoggerOptions;
  readonly memory: LoggerMemory;
  faults: LoggerFaults = createNoFaults();
  readonly commandLog: LoggerCommand[] = [];
  sentPacketCount = 0;
  connectionCount = 0;
  /** Set by the open link, if there is one. */
  closeLink: (() => void) | null = null;
  /** A reset takes effect when the link closes. */
  isResetPending = false;
  private activeOutageCount = 0;

  constructor(
    private readonly clock: Clock,
    { memory = createFactoryMemory(), password, intervalSec, ...options }: FakeLoggerSetup,
  ) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
    this.memory = {
      ...memory,
      password: password ?? memory.password,
      intervalSec: intervalSec ?? memory.intervalSec,
    };
  }

  get isConnected(): boolean {
    return this.closeLink !== null;
  }

  get isReachable(): boolean {
    return !this.faults.isOutOfRange && this.activeOutageCount === 0;
  }

  getClockSec(): number {
    return Math.floor(this.clock.getTimeMs() / 1000) + this.memory.clockOffsetSec;
  }

  setClockSec(timeSec: number): void {
    this.memory.clockOffsetSec += timeSec - this.getClockSec();
  }

  /** Appends one record per interval, starting at the logger's clock. The caller moves the clock. */
  recordTrip(count: number, tripOptions: TripOptions = {}): void {
    const { intervalSec, records } = this.memory;
    const clockSec = this.getClockSec();
    const startTimeSec = records.at(-1)?.[0] === clockSec ? clockSec + intervalSec : clockSec;
    this.loadReadings(createTripReadings({ count, startTimeSec, intervalSec }, tripOptions));
  }

  /** Appends the given readings. A full memory behaves as `options.fullMemory` says. */
  loadReadings(readings: SimulatedReading[]): void {
    const { memory, options } = this;
    const records = memory.records.concat(readings.map(toRawRecord));
    const excessCount = Math.max(0, records.length - options.capacity);
    if (options.fullMemory === 'stopRecording') {
      memory.records = records.slice(0, options.capacity);
      return;
    }
    const removedCount = Math.ceil(excessCount / options.wrapRecordCount) * options.wrapRecordCount;
    memory.records = records.slice(removedCount);
    if (options.fullMemory === 'keepIndexes') {
      memory.firstIndex += removedCount;
    }
  }

  eraseRecords(): void {
    const { memory, options } = this;
    memory.firstIndex = options.keepsIndexAfterErase
      ? memory.firstIndex + memory.records.length
      : 0;
    memory.records = [];
  }

  replaceBattery(): void {
    this.dropLink();
    if (!this.options.keepsClockWithoutBattery) {
      this.setClockSec(0);
    }
    if (!this.options.keepsRecordsWithoutBattery) {
      this.eraseRecords();
    }
  }

  /** Closes the open link, and stays unreachable for `outageMs`. */
  dropLink(outageMs = 0): void {
    if (outageMs > 0) {
      this.activeOutageCount += 1;
      this.clock.setTimer(() => (this.activeOutageCount -= 1), outageMs);
    }
    this.closeLink?.();
  }

  clearFaults(): void {
    this.faults = createNoFaults();
  }

  handleLinkClosed(): void {
    this.closeLink = null;
    if (this.isResetPending) {
      this.isResetPending = false;
      this.applyFactoryReset();
    }
  }

  private applyFactoryReset(): void {
    Object.assign(this.memory, FACTORY_SETTINGS);
    if (this.options.resetErasesRecords) {
      this.eraseRecords();
    }
    if (this.options.resetClearsClock) {
      this.setClockSec(0);
    }
    if (this.options.resetRestoresPassword) {
      this.memory.password = FACTORY_PASSWORD;
    }
    this.dropLink(this.options.rebootDurationMs);
  }
}
