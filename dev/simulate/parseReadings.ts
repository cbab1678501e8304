import { z } from 'zod';

import type { SimulatedReading } from '@/dev/simulator/loggerMemory';
import { MISSING_TIME_SEC } from '@/src/domain/readings';
import { MS_PER_SECOND } from '@/src/domain/units';

import { InputError } from './InputError';
import { parseReadingsTable, type TableRow } from './readingsTable';

/** 2026-01-01T00:00:00Z, the first reading's time in a file without timestamps. */
export const DEFAULT_START_SEC = 1_767_225_600;
/** The logger stores a value as a signed 16-bit integer in units of 1/256. */
const MAX_ABSOLUTE_VALUE = 127.99;
const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

const localTimeSchema = z.iso.datetime({ local: true });

interface Column {
  name: string;
  /** -1 if the file lacks the column. */
  index: number;
}

function findColumn(columnNames: string[], name: string): Column {
  const index = columnNames.indexOf(name);
  if (index !== columnNames.lastIndexOf(name)) {
    throw new InputError(`The header names ${name} twice. Remove or rename one of the columns.`);
  }
  return { name, index };
}

function createCellError(row: TableRow, column: Column, fix: string): InputError {
  const text = row.cells[column.index];
  return new InputError(`Line ${row.lineNumber}: ${column.name} is "${text}". ${fix}`);
}

function parseValue(row: TableRow, column: Column): number | null {
  // Within the logger's range, a comma cannot be a thousands separator.
  const text = (row.cells[column.index] ?? '').replace(',', '.').replace('\u2212', '-');
  if (text === '') {
    return null;
  }
  if (!NUMBER_PATTERN.test(text)) {
    const fix = 'Write a number without a unit, or leave the field empty for a sensor fault.';
    throw createCellError(row, column, fix);
  }
  if (Math.abs(Number(text)) > MAX_ABSOLUTE_VALUE) {
    const fix = `Use a value from -${MAX_ABSOLUTE_VALUE} to ${MAX_ABSOLUTE_VALUE}, the logger's range.`;
    throw createCellError(row, column, fix);
  }
  return Number(text);
}

/** Rewrites the ISO 8601 forms that `Date.parse` lacks: the basic format and an offset in hours. */
function normalizeIsoTime(text: string): string {
  return text
    .toUpperCase()
    .replace(' ', 'T')
    .replace(/^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)/, '$1-$2-$3T$4:$5:$6')
    .replace(/T.+[+-]\d\d$/, '$&:00');
}

/** A time without an offset is local time, as in ISO 8601. */
function parseTimeSec(row: TableRow, column: Column): number {
  const text = normalizeIsoTime(row.cells[column.index] ?? '');
  const timeSec = Math.floor(Date.parse(text) / MS_PER_SECOND);
  // Date.parse alone would accept 30 February and formats other than ISO 8601.
  const isIsoTime = localTimeSchema.safeParse(text.replace(/(Z|[+-]\d\d:?\d\d)$/, '')).success;
  if (!isIsoTime || !(timeSec >= 0 && timeSec < MISSING_TIME_SEC)) {
    const fix = 'Write an ISO 8601 time from 1970 to 2105, such as 2026-01-31T08:00:00Z.';
    throw createCellError(row, column, fix);
  }
  return timeSec;
}

export function parseReadings(text: string, intervalSec: number): SimulatedReading[] {
  const { columnNames, rows } = parseReadingsTable(text);
  const timestamp = findColumn(columnNames, 'timestamp');
  const temperature = findColumn(columnNames, 'temperature_c');
  const humidity = findColumn(columnNames, 'humidity_rh');

  return rows.map((row, seq) => ({
    timeSec:
      timestamp.index === -1 ? DEFAULT_START_SEC + seq * intervalSec : parseTimeSec(row, timestamp),
    temperatureC: parseValue(row, temperature),
    humidityRh: parseValue(row, humidity),
  }));
}
