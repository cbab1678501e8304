import { type ErrorCode, toAppError } from '@/src/domain/errors';
import type { ProgressUpdater } from '@/src/domain/extractionProgress';
import { connectToLogger } from '@/src/features/loggers/services/loggerConnection';
import type { LoggerRow } from '@/src/services/db/schema/loggers';
import type { Logger, SearchProgress } from '@/src/services/logger/logger';
import { throwIfAborted } from '@/src/services/logger/loggerErrors';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import type { TransferWatchdog } from './TransferWatchdog';

const MAX_RETRY_COUNT = 3;
const MAX_RECONNECT_COUNT = 2;
const LINK_ERROR_CODES: ErrorCode[] = ['loggerNotFound', 'loggerDisconnected', 'loggerTimeout'];
const REPLY_ERROR_CODES: ErrorCode[] = ['loggerMalformedReply', 'loggerRejectedCommand'];

interface TransferLinkOptions {
  loggerRow: LoggerRow;
  signal: AbortSignal;
  watchdog: TransferWatchdog;
  updateProgress: ProgressUpdater;
}

/** A connection to the logger that repeats a failed request, and reconnects first if it must. */
export class TransferLink {
  private logger: Logger | null = null;
  private hasConnected = false;

  constructor(
    private readonly services: PlatformServices,
    private readonly options: TransferLinkOptions,
  ) {}

  /** Each request has its own limit of retries, so a stored page resets them. */
  async runRequest<Result>(
    request: (logger: Logger, retryCount: number) => Promise<Result>,
  ): Promise<Result> {
    const { signal, watchdog } = this.options;
    let retryCount = 0;
    let failedReconnectCount = 0;

    for (;;) {
      try {
        this.logger ??= await this.connect();
        const result = await request(this.logger, retryCount);
        watchdog.restartTimer();
        return result;
      } catch (error) {
        throwIfAborted(signal);
        const { code } = toAppError(error);
        const isLinkError = LINK_ERROR_CODES.includes(code);
        if (!isLinkError && !REPLY_ERROR_CODES.includes(code)) {
          throw error;
        }

        if (watchdog.wasInBackground) {
          // The suspension explains the failure, so it counts against no limit.
          await watchdog.waitForForeground(signal);
          watchdog.restartTimer();
        } else if (this.logger === null) {
          failedReconnectCount += 1;
        } else {
          retryCount += 1;
        }
        const maxFailedConnectCount = this.hasConnected ? MAX_RECONNECT_COUNT : 1;
        if (retryCount > MAX_RETRY_COUNT || failedReconnectCount >= maxFailedConnectCount) {
          throw error;
        }
        if (isLinkError) {
          await this.disconnect();
        }
      }
    }
  }

  async disconnect(): Promise<void> {
    const { logger } = this;
    this.logger = null;
    await logger?.disconnect();
  }

  private async connect(): Promise<Logger> {
    const { loggerRow, signal, updateProgress } = this.options;
    const reportSearch = ({ stage, rssiDbm }: SearchProgress): void =>
      updateProgress({ phase: stage, rssiDbm });
    if (this.hasConnected) {
      updateProgress({ phase: 'reconnecting', recordsPerSecond: null });
    }

    const onSearchProgress = this.hasConnected ? undefined : reportSearch;
    const logger = await connectToLogger(this.services, loggerRow, { signal, onSearchProgress });
    this.hasConnected = true;
    updateProgress({ phase: 'transferring', batteryPercent: logger.info.batteryPercent });
    return logger;
  }
}
