import { type LoggerRecord, MISSING_VALUE } from '@/src/domain/readings';

import type { LoggerStatus, RecordPage } from '../logger';
import { createMalformedReplyError } from '../loggerErrors';
import { createDataView, encodeUint16, encodeUint32 } from './bytes';

/** As a next index: no more records. As a start index: the newest record. */
export const END_MARKER = 0xffff_ffff;

const Command = { readCount: 0x01, readRecords: 0x02, erase: 0x03 } as const;
const HUMIDITY_SENSOR_TYPE = 0x02;
/** The connection interval that the device asks for during the read, in units of 1.25 ms. */
const CONNECTION_INTERVAL_UNITS = 24;
const COUNT_REPLY_BYTES = 14;
const MESSAGE_HEADER_BYTES = 8;
const RECORD_BYTES = 8;
const FAULT_TEMPERATURES = [-0x8000, 0x7fff];
const MAX_HUMIDITY_DECI = 1000;

export const COUNT_REQUEST = Uint8Array.of(Command.readCount, HUMIDITY_SENSOR_TYPE);
export const ERASE_REQUEST = Uint8Array.of(Command.erase, HUMIDITY_SENSOR_TYPE);

export interface RecordMessage {
  records: LoggerRecord[];
  nextIndex: number;
}

export function encodeReadRequest(
  startIndex: number,
  maxCount: number,
  order: 'oldestFirst' | 'newestFirst',
): Uint8Array {
  return Uint8Array.of(
    Command.readRecords,
    HUMIDITY_SENSOR_TYPE,
    ...encodeUint32(startIndex),
    ...encodeUint16(maxCount),
    order === 'oldestFirst' ? 0 : 1,
    CONNECTION_INTERVAL_UNITS,
  );
}

export function decodeCountReply(reply: Uint8Array = new Uint8Array()): LoggerStatus {
  const isValid =
    reply.length >= COUNT_REPLY_BYTES &&
    reply[0] === Command.readCount &&
    reply[1] === HUMIDITY_SENSOR_TYPE;
  if (!isValid) {
    throw createMalformedReplyError(`Invalid record count reply of ${reply.length} bytes`);
  }
  const view = createDataView(reply);
  return { recordCount: view.getUint32(2), loggerClockSec: view.getUint32(10) };
}

export function decodeRecordMessage(message: Uint8Array = new Uint8Array()): RecordMessage {
  const view = createDataView(message);
  const isValid =
    message.length >= MESSAGE_HEADER_BYTES &&
    (message.length - MESSAGE_HEADER_BYTES) % RECORD_BYTES === 0 &&
    message[0] === Command.readRecords &&
    view.getUint16(1) === message.length - 3 &&
    message[3] === HUMIDITY_SENSOR_TYPE;
  if (!isValid) {
    throw createMalformedReplyError(`Invalid record message of ${message.length} bytes`);
  }

  const records: LoggerRecord[] = [];
  for (let offset = MESSAGE_HEADER_BYTES; offset < message.length; offset += RECORD_BYTES) {
    records.push(decodeRecord(view, offset));
  }
  return { records, nextIndex: view.getUint32(4) };
}

/** Records have no sequence number, so each message's next index is what proves their position. */
export function decodeRecordPage(messages: Uint8Array[], startIndex: number): RecordPage {
  if (messages.length === 0) {
    throw createMalformedReplyError(`Read from index ${startIndex} ended without a message`);
  }
  const page: RecordPage = { records: [], isLastPage: false };
  for (const message of messages) {
    if (page.isLastPage) {
      throw createMalformedReplyError('A record message follows the end marker');
    }
    const { records, nextIndex } = decodeRecordMessage(message);
    page.records.push(...records);
    page.isLastPage = nextIndex === END_MARKER;
    if (!page.isLastPage && nextIndex !== startIndex + page.records.length) {
      throw createMalformedReplyError(
        `Next index ${nextIndex} does not follow ${page.records.length} records from ${startIndex}`,
      );
    }
  }
  return page;
}

function decodeRecord(view: DataView, offset: number): LoggerRecord {
  const timeSec = view.getUint32(offset);
  const rawTemperature = view.getInt16(offset + 4);
  const rawHumidity = view.getInt16(offset + 6);
  const isErasedFlash = timeSec === 0xffff_ffff && rawTemperature === -1 && rawHumidity === -1;
  const isTemperatureMissing = isErasedFlash || FAULT_TEMPERATURES.includes(rawTemperature);
  return {
    timeSec,
    temperatureCenti: isTemperatureMissing ? MISSING_VALUE : scaleFixedPoint(rawTemperature, 100),
    humidityDeci:
      rawHumidity < 0
        ? MISSING_VALUE
        : Math.min(MAX_HUMIDITY_DECI, scaleFixedPoint(rawHumidity, 10)),
  };
}

/** Converts an 8.8 fixed-point value to units of 1/`scale`. Ties round away from zero; never -0. */
function scaleFixedPoint(rawValue: number, scale: number): number {
  const magnitude = Math.round((Math.abs(rawValue) * scale) / 256);
  return rawValue < 0 && magnitude > 0 ? -magnitude : magnitude;
}
