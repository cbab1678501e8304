import { AppError } from '@/src/domain/errors';
import type {
  Advertisement,
  GattConnection,
  GattConnectOptions,
  GattTransport,
} from '@/src/services/logger/gattTransport';
import { throwIfAborted } from '@/src/services/logger/loggerErrors';
import { type Clock, sleep } from '@/src/services/platform/clock';

import { FakeGattConnection } from './FakeGattConnection';
import { FakeLogger, type FakeLoggerSetup } from './FakeLogger';
import { createAdvertisements } from './firmware/advertising';

const ADVERTISING_PERIOD_MS = 100;

/** A phone's radio, with the simulated loggers that are in its range. */
export class FakeGattTransport implements GattTransport {
  /** Set it to false for iOS, where a device's id is a UUID that only this phone knows. */
  isDeviceIdMac = true;
  /** Push another phone's logger here to move it between phones. */
  readonly loggers: FakeLogger[] = [];
  /** If set, every scan fails with it. */
  scanError: AppError | null = null;
  scanCount = 0;

  constructor(readonly clock: Clock) {}

  addLogger(setup: FakeLoggerSetup): FakeLogger {
    const logger = new FakeLogger(this.clock, setup);
    this.loggers.push(logger);
    return logger;
  }

  scan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: unknown) => void,
  ): () => void {
    this.scanCount += 1;
    let cancelTimer: () => void;
    const advertise = (): void => {
      if (this.scanError !== null) {
        onError(this.scanError);
        return;
      }
      cancelTimer = this.clock.setTimer(advertise, ADVERTISING_PERIOD_MS);
      this.loggers
        .filter((logger) => logger.isReachable)
        .flatMap((logger) => createAdvertisements(logger, this.getDeviceId(logger)))
        .forEach((advertisement) => onAdvertisement(advertisement));
    };
    cancelTimer = this.clock.setTimer(advertise, ADVERTISING_PERIOD_MS);
    return () => cancelTimer();
  }

  async connect(
    deviceId: string,
    { timeoutMs, signal, onDisconnect }: GattConnectOptions,
  ): Promise<GattConnection> {
    for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += ADVERTISING_PERIOD_MS) {
      await sleep(this.clock, ADVERTISING_PERIOD_MS, signal);
      throwIfAborted(signal);
      const logger = this.loggers.find((other) => this.getDeviceId(other) === deviceId);
      if (logger?.isReachable) {
        return new FakeGattConnection(this.clock, logger, onDisconnect);
      }
    }
    throw new AppError('loggerNotFound', `Device ${deviceId} did not connect in ${timeoutMs} ms`);
  }

  private getDeviceId(logger: FakeLogger): string {
    const suffix = String(this.loggers.indexOf(logger)).padStart(12, '0');
    return this.isDeviceIdMac ? logger.options.mac : `00000000-0000-4000-8000-${suffix}`;
  }
}
