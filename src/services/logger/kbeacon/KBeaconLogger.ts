import { AppError, hasErrorCode } from '@/src/domain/errors';

import type { Logger, LoggerInfo, LoggerStatus, RecordPage } from '../logger';
import { createMalformedReplyError } from '../loggerErrors';
import {
  assertIntervalApplied,
  createIntervalRequest,
  createSystemSlotRequest,
  decodeIntervalSec,
  decodeLoggerInfo,
  decodeSlots,
  DISABLE_POWER_BUTTON_REQUEST,
  FACTORY_RESET_REQUEST,
  isPowerButtonDisabled,
  READ_COMMON_REQUEST,
  READ_SENSORS_REQUEST,
  READ_SLOTS_REQUEST,
} from './configurationMessages';
import {
  COUNT_REQUEST,
  decodeCountReply,
  decodeRecordMessage,
  decodeRecordPage,
  encodeReadRequest,
  END_MARKER,
  ERASE_REQUEST,
} from './recordMessages';
import type { RequestClient } from './RequestClient';

const READ_TIMEOUT_MS = 10_000;
const COMMAND_TIMEOUT_MS = 15_000;
/** A record younger than this was written after the erase. */
const MAX_AGE_AFTER_ERASE_SEC = 5;
/** Feature not supported, sensor not supported, unknown message. */
const UNSUPPORTED_CAUSES: unknown[] = ['0x0104', '0x0118', '0x0119'];

export class KBeaconLogger implements Logger {
  /** The device's index of its oldest record. It may be above 0 after an erase or a wrap. */
  private baseIndex = 0;

  private constructor(
    private readonly client: RequestClient,
    readonly info: LoggerInfo,
  ) {}

  static async create(client: RequestClient): Promise<KBeaconLogger> {
    const reply = await client.sendJson(READ_COMMON_REQUEST, READ_TIMEOUT_MS);
    return new KBeaconLogger(client, decodeLoggerInfo(reply));
  }

  async readIntervalSec(): Promise<number | null> {
    return decodeIntervalSec(await this.client.sendJson(READ_SENSORS_REQUEST, READ_TIMEOUT_MS));
  }

  async readStatus(): Promise<LoggerStatus> {
    try {
      const [reply] = await this.client.sendBinary(COUNT_REQUEST, READ_TIMEOUT_MS);
      return decodeCountReply(reply);
    } catch (error) {
      if (isRejection(error) && UNSUPPORTED_CAUSES.includes(error.parameters.cause)) {
        throw new AppError('notALogger', 'Device has no record memory', { cause: error });
      }
      throw error;
    }
  }

  async readRecords(startIndex: number, maxCount: number): Promise<RecordPage> {
    try {
      return await this.readPage(this.baseIndex + startIndex, maxCount);
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      return this.readRecordsAfterRejection(startIndex, maxCount);
    }
  }

  async factoryReset(): Promise<void> {
    await this.client.sendJson(FACTORY_RESET_REQUEST, COMMAND_TIMEOUT_MS);
    await this.disconnect();
  }

  async eraseRecords(): Promise<void> {
    await this.client.sendBinary(ERASE_REQUEST, COMMAND_TIMEOUT_MS);
    this.baseIndex = 0;
    const { recordCount, loggerClockSec } = await this.readStatus();
    if (recordCount === 0) {
      return;
    }
    const [oldestRecord] = (await this.readRecords(0, 1)).records;
    const ageSec = Math.abs(loggerClockSec - (oldestRecord?.timeSec ?? 0));
    if (recordCount > 1 || ageSec > MAX_AGE_AFTER_ERASE_SEC) {
      throw new AppError('loggerEraseFailed', `${recordCount} records remain after the erase`);
    }
  }

  async writeInterval(intervalSec: number): Promise<void> {
    await this.client.sendJson(createIntervalRequest(intervalSec), COMMAND_TIMEOUT_MS);
    const reply = await this.client.sendJson(READ_SENSORS_REQUEST, READ_TIMEOUT_MS);
    assertIntervalApplied(reply, intervalSec);
  }

  disablePowerButton(): Promise<boolean> {
    return runOptionalCommand(async () => {
      await this.client.sendJson(DISABLE_POWER_BUTTON_REQUEST, COMMAND_TIMEOUT_MS);
      const reply = await this.client.sendJson(READ_COMMON_REQUEST, READ_TIMEOUT_MS);
      return isPowerButtonDisabled(reply);
    });
  }

  advertiseMac(): Promise<boolean> {
    return runOptionalCommand(async () => {
      const reply = await this.client.sendJson(READ_SLOTS_REQUEST, READ_TIMEOUT_MS);
      const { hasSystemSlot, unusedSlot } = decodeSlots(reply);
      if (hasSystemSlot || unusedSlot === null) {
        return hasSystemSlot;
      }
      await this.client.sendJson(createSystemSlotRequest(unusedSlot), COMMAND_TIMEOUT_MS);
      return true;
    });
  }

  disconnect(): Promise<void> {
    return this.client.disconnect();
  }

  private async readPage(deviceIndex: number, maxCount: number): Promise<RecordPage> {
    const request = encodeReadRequest(deviceIndex, maxCount, 'oldestFirst');
    return decodeRecordPage(await this.client.sendBinary(request, READ_TIMEOUT_MS), deviceIndex);
  }

  /** Derives `baseIndex` from the record count and the newest record's index, then reads again. */
  private async readRecordsAfterRejection(
    startIndex: number,
    maxCount: number,
  ): Promise<RecordPage> {
    const { recordCount } = await this.readStatus();
    if (startIndex >= recordCount) {
      return { records: [], isLastPage: true };
    }
    const request = encodeReadRequest(END_MARKER, 1, 'newestFirst');
    const [message] = await this.client.sendBinary(request, READ_TIMEOUT_MS);
    const { records, nextIndex } = decodeRecordMessage(message);
    if (recordCount === 1) {
      return { records, isLastPage: true };
    }

    const newestIndex = nextIndex + 1;
    const baseIndex = newestIndex - (recordCount - 1);
    // A record written between the two requests would make the oldest record go unread.
    const isCountUnchanged = (await this.readStatus()).recordCount === recordCount;
    if (nextIndex === END_MARKER || baseIndex < 0 || !isCountUnchanged) {
      throw createMalformedReplyError(`Next index ${nextIndex} contradicts count ${recordCount}`);
    }
    this.baseIndex = baseIndex;
    return this.readPage(baseIndex + startIndex, maxCount);
  }
}

function isRejection(error: unknown): error is AppError {
  return hasErrorCode(error, 'loggerRejectedCommand');
}

/** Returns false if the device refuses `command`. Link errors still reject. */
async function runOptionalCommand(command: () => Promise<boolean>): Promise<boolean> {
  try {
    return await command();
  } catch (error) {
    if (isRejection(error) || hasErrorCode(error, 'loggerMalformedReply')) {
      return false;
    }
    throw error;
  }
}
