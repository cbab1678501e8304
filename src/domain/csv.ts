import { memoize } from './memoize';
import { formatHumidityField, formatTemperatureField, formatUtcTime } from './readingFormat';
import { MISSING_VALUE, type Readings } from './readings';
import { SECONDS_PER_DAY } from './units';

const HEADER_LINE = 'logger_id,timestamp,temperature_c,humidity_rh\n';
const DATE_LENGTH = 'yyyy-MM-ddT'.length;
/** Joining in batches lets the garbage collector free each line's strings early. */
const BATCH_LINE_COUNT = 1000;

/**
 * Returns UTF-8 without a BOM, with LF after every line.
 * Formatting is the main cost without a JIT, so each distinct field is formatted once.
 */
export function encodeReadingsCsv(loggerId: string, readings: Readings): Uint8Array {
  const formatLineStart = memoize(
    (dayStartSec: number) => `${loggerId},${formatUtcTime(dayStartSec).slice(0, DATE_LENGTH)}`,
  );
  const formatTimeOfDay = memoize((timeSec: number) => formatUtcTime(timeSec).slice(DATE_LENGTH));
  const formatTemperature = memoize((value: number) => `,${formatTemperatureField(value)}`);
  const formatLineEnd = memoize((value: number) => `,${formatHumidityField(value)}\n`);

  const { timesSec, temperaturesCenti, humiditiesDeci } = readings;

  function formatLine(timeSec: number, seq: number): string {
    const dayStartSec = Math.floor(timeSec / SECONDS_PER_DAY) * SECONDS_PER_DAY;
    return (
      formatLineStart(dayStartSec) +
      formatTimeOfDay(timeSec - dayStartSec) +
      formatTemperature(temperaturesCenti[seq] ?? MISSING_VALUE) +
      formatLineEnd(humiditiesDeci[seq] ?? MISSING_VALUE)
    );
  }

  const batches = [HEADER_LINE];
  for (let startSeq = 0; startSeq < timesSec.length; startSeq += BATCH_LINE_COUNT) {
    const batchTimesSec = timesSec.subarray(startSeq, startSeq + BATCH_LINE_COUNT);
    const lines = Array.from(batchTimesSec, (timeSec, offset) =>
      formatLine(timeSec, startSeq + offset),
    );
    batches.push(lines.join(''));
  }
  return new TextEncoder().encode(batches.join(''));
}
