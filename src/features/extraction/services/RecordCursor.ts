import { AppError } from '@/src/domain/errors';
import type { LoggerRecord } from '@/src/domain/readings';
import { formatRecordHex } from '@/src/domain/recordCodec';
import { loadRecordRange } from '@/src/features/sessions/services/chunks';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import type { Logger, RecordPage } from '@/src/services/logger/logger';
import { createMalformedReplyError } from '@/src/services/logger/loggerErrors';
import type { PlatformServices } from '@/src/services/platform/platformServices';

/** Fits into one page. A larger shift that the search by time misses costs a full download. */
const MAX_BACKWARD_SEARCH_COUNT = 64;

/**
 * A transfer's position in the logger's memory. Records carry no sequence number and a full memory
 * may shift its indexes, so each page is requested from the last received record, and must start with it.
 */
export class RecordCursor {
  receivedCount: number;
  lastRecordIndex: number;

  private constructor(
    private readonly session: SessionRow,
    private lastRecord: LoggerRecord | undefined,
  ) {
    this.receivedCount = session.receivedCount;
    this.lastRecordIndex = session.lastRecordIndex ?? 0;
  }

  static async load(services: PlatformServices, session: SessionRow): Promise<RecordCursor> {
    if (session.receivedCount === 0) {
      return new RecordCursor(session, undefined);
    }
    const range = { startSeq: session.receivedCount - 1, count: 1 };
    const [lastRecord] = await loadRecordRange(services, session.id, range);
    return new RecordCursor(session, lastRecord);
  }

  get isAtEnd(): boolean {
    return this.receivedCount >= this.session.expectedCount;
  }

  /** Returns at least one new record and moves past them. `pageSize` includes the overlap. */
  async readNextRecords(logger: Logger, pageSize: number): Promise<LoggerRecord[]> {
    const remainingCount = this.session.expectedCount - this.receivedCount;
    const page =
      this.lastRecord === undefined
        ? await this.readFirstPage(logger, Math.min(pageSize, remainingCount))
        : await this.readPageAfter(logger, this.lastRecord, Math.min(pageSize, remainingCount + 1));
    const records = page.records.slice(0, remainingCount);

    if (records.length === 0) {
      throw page.isLastPage
        ? createMemoryChangedError(`The log ends ${remainingCount} records early`)
        : createMalformedReplyError(`No new record follows index ${this.lastRecordIndex}`);
    }
    this.lastRecordIndex += this.lastRecord === undefined ? records.length - 1 : records.length;
    this.lastRecord = records.at(-1);
    this.receivedCount += records.length;
    return records;
  }

  private async readFirstPage(logger: Logger, maxCount: number): Promise<RecordPage> {
    const page = await logger.readRecords(0, maxCount);
    const [firstRecord] = page.records;
    // It is set already if the session's first chunk was corrupt and is downloaded again.
    const { firstRecordHex } = this.session;
    if (firstRecord && firstRecordHex !== null && formatRecordHex(firstRecord) !== firstRecordHex) {
      throw createMemoryChangedError(`The oldest record is no longer ${firstRecordHex}`);
    }
    return page;
  }

  private async readPageAfter(
    logger: Logger,
    lastRecord: LoggerRecord,
    maxCount: number,
  ): Promise<RecordPage> {
    for (;;) {
      const { records, isLastPage } = await logger.readRecords(this.lastRecordIndex, maxCount);
      if (isSameRecord(records[0], lastRecord)) {
        return { records: records.slice(1), isLastPage };
      }
      this.lastRecordIndex = await findRecordIndex(logger, lastRecord, this.lastRecordIndex);
    }
  }
}

async function findRecordIndex(
  logger: Logger,
  target: LoggerRecord,
  previousIndex: number,
): Promise<number> {
  const index =
    (await searchByTime(logger, target)) ?? (await searchBackwards(logger, target, previousIndex));
  if (index === null) {
    throw createMemoryChangedError(`Record ${formatRecordHex(target)} is no longer in the logger`);
  }
  return index;
}

/** A binary search. It can miss if times run backwards or the indexes shift meanwhile. */
async function searchByTime(logger: Logger, target: LoggerRecord): Promise<number | null> {
  let lowIndex = 0;
  let highIndex = (await logger.readStatus()).recordCount - 1;
  // Index 0 comes first, because reading it lets the driver notice a new base index.
  let index = 0;
  while (lowIndex <= highIndex) {
    const [record] = (await logger.readRecords(index, 1)).records;
    if (isSameRecord(record, target)) {
      return index;
    }
    if (record !== undefined && record.timeSec < target.timeSec) {
      lowIndex = index + 1;
    } else {
      highIndex = index - 1;
    }
    index = Math.floor((lowIndex + highIndex) / 2);
  }
  return null;
}

/** A wrap only lowers indexes, so a small shift is found without comparing times. */
async function searchBackwards(
  logger: Logger,
  target: LoggerRecord,
  previousIndex: number,
): Promise<number | null> {
  const startIndex = Math.max(0, previousIndex - MAX_BACKWARD_SEARCH_COUNT);
  const { records } = await logger.readRecords(startIndex, MAX_BACKWARD_SEARCH_COUNT + 1);
  const offset = records.findLastIndex((record) => isSameRecord(record, target));
  return offset === -1 ? null : startIndex + offset;
}

function isSameRecord(record: LoggerRecord | undefined, other: LoggerRecord): boolean {
  return record !== undefined && formatRecordHex(record) === formatRecordHex(other);
}

function createMemoryChangedError(message: string): AppError {
  return new AppError('loggerMemoryChanged', message);
}
