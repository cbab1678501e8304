import type { FakeLogger } from '../FakeLogger';
import type { RawRecord } from '../loggerMemory';
import type { LoggerCommand } from '../loggerOptions';
import {
  type Bytes,
  type CommandResult,
  ErrorCause,
  fromBigEndian,
  toBigEndian,
} from './wireFormat';

const END_MARKER = 0xffff_ffff;
const SENSOR_TYPE = 2;
const RECORDS_PER_SPLIT_MESSAGE = 64;
const COMMANDS: Record<number, LoggerCommand> = { 1: 'readCount', 2: 'readRecords', 3: 'erase' };

export function runBinaryCommand(logger: FakeLogger, request: Bytes): CommandResult {
  const command = COMMANDS[request[0] ?? 0];
  if (command === undefined) {
    return { errorCause: ErrorCause.unknownMessage };
  }
  if (request[1] !== SENSOR_TYPE || logger.options.kind !== 'logger') {
    return { errorCause: ErrorCause.sensorNotSupported };
  }
  logger.commandLog.push(command);
  if (logger.faults.rejectedCommands.includes(command)) {
    return { errorCause: ErrorCause.executionFailed };
  }
  if (command === 'readRecords') {
    return readRecords(logger, request);
  }
  return command === 'erase' ? eraseRecords(logger) : readCount(logger);
}

function readCount(logger: FakeLogger): CommandResult {
  const count = toBigEndian(logger.memory.records.length, 4);
  const clock = toBigEndian(logger.getClockSec(), 4);
  return { messages: [[1, SENSOR_TYPE, ...count, ...count, ...clock]] };
}

function eraseRecords(logger: FakeLogger): CommandResult {
  if (!logger.faults.ignoresErase) {
    logger.eraseRecords();
    logger.recordTrip(logger.options.recordsRightAfterErase ? 1 : 0);
  }
  return { messages: [], durationMs: logger.options.eraseDurationMs };
}

function readRecords(logger: FakeLogger, request: Bytes): CommandResult {
  const { records, firstIndex } = logger.memory;
  const { maxPageRecordCount, outOfRangeRead, replyForm } = logger.options;
  const requestedIndex = fromBigEndian(request.slice(2, 6));
  const maxCount = Math.min(fromBigEndian(request.slice(6, 8)), maxPageRecordCount);
  const step = request[8] === 1 ? -1 : 1;
  const isFromNewest = step === -1 && requestedIndex === END_MARKER;
  const startOffset = isFromNewest ? records.length - 1 : requestedIndex - firstIndex;

  if (records[startOffset] === undefined) {
    return outOfRangeRead === 'emptyPage' && startOffset >= 0
      ? { messages: [encodeRecordMessage([], END_MARKER)] }
      : { errorCause: ErrorCause.invalidParameter };
  }
  const page =
    step === 1
      ? records.slice(startOffset, startOffset + maxCount)
      : records.slice(Math.max(0, startOffset - maxCount + 1), startOffset + 1).reverse();
  triggerTransferFaults(logger, (startOffset + page.length) / records.length);

  const messageRecordCount =
    replyForm === 'multipleMessages' ? RECORDS_PER_SPLIT_MESSAGE : maxCount;
  const messages: Bytes[] = [];
  for (let pageOffset = 0; pageOffset < page.length; pageOffset += messageRecordCount) {
    const messageRecords = page.slice(pageOffset, pageOffset + messageRecordCount);
    const nextOffset = startOffset + step * (pageOffset + messageRecords.length);
    const nextIndex = records[nextOffset] === undefined ? END_MARKER : firstIndex + nextOffset;
    messages.push(encodeRecordMessage(messageRecords, nextIndex));
  }
  return { messages };
}

function triggerTransferFaults(logger: FakeLogger, readFraction: number): void {
  const { faults } = logger;
  if (faults.silentAtFraction !== null && readFraction > faults.silentAtFraction) {
    faults.silentAtFraction = null;
    faults.isSilent = true;
  }
  if (faults.disconnectAtFraction !== null && readFraction > faults.disconnectAtFraction) {
    faults.disconnectAtFraction = null;
    logger.dropLink(faults.outageMs);
  }
}

function encodeRecordMessage(records: RawRecord[], nextIndex: number): Bytes {
  const length = 5 + 8 * records.length;
  const message = [2, ...toBigEndian(length, 2), SENSOR_TYPE, ...toBigEndian(nextIndex, 4)];
  for (const [timeSec, rawTemperature, rawHumidity] of records) {
    message.push(
      ...toBigEndian(timeSec, 4),
      ...toBigEndian(rawTemperature, 2),
      ...toBigEndian(rawHumidity, 2),
    );
  }
  return message;
}
