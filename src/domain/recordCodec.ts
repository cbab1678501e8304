import { bytesToHex } from '@noble/hashes/utils.js';

import type { LoggerRecord, Readings } from './readings';

/** Big-endian: uint32 seconds, int16 0.01 °C, int16 0.1 %RH. */
export const RECORD_SIZE_BYTES = 8;
const TEMPERATURE_OFFSET = 4;
const HUMIDITY_OFFSET = 6;

export function encodeRecords(records: readonly LoggerRecord[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(records.length * RECORD_SIZE_BYTES));
  records.forEach((record, index) => {
    const offset = index * RECORD_SIZE_BYTES;
    view.setUint32(offset, record.timeSec);
    view.setInt16(offset + TEMPERATURE_OFFSET, record.temperatureCenti);
    view.setInt16(offset + HUMIDITY_OFFSET, record.humidityDeci);
  });
  return new Uint8Array(view.buffer);
}

export function decodeReadings(bytes: Uint8Array): Readings {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const recordCount = bytes.length / RECORD_SIZE_BYTES;
  const timesSec = new Float64Array(recordCount);
  const temperaturesCenti = new Int16Array(recordCount);
  const humiditiesDeci = new Int16Array(recordCount);
  for (let seq = 0; seq < recordCount; seq += 1) {
    const offset = seq * RECORD_SIZE_BYTES;
    timesSec[seq] = view.getUint32(offset);
    temperaturesCenti[seq] = view.getInt16(offset + TEMPERATURE_OFFSET);
    humiditiesDeci[seq] = view.getInt16(offset + HUMIDITY_OFFSET);
  }
  return { timesSec, temperaturesCenti, humiditiesDeci };
}

/** Returns 16 lower-case hex digits. Two records are equal exactly if these are. */
export function formatRecordHex(record: LoggerRecord): string {
  return bytesToHex(encodeRecords([record]));
}
