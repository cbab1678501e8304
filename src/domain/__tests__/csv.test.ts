import * as fc from 'fast-check';
import Papa from 'papaparse';

import { createRecords, createTrip } from '@/dev/fixtures/trip';

import { encodeReadingsCsv } from '../csv';

function encodeText(records) {
  const bytes = encodeReadingsCsv('logger-1', createTrip(records).readings);
  return Buffer.from(bytes).toString('utf8');
}

function parseRows(records) {
  return Papa.parse(encodeText(records), { header: true, skipEmptyLines: true }).data;
}

test('the CSV has the header, no BOM, and LF after every line', () => {
  const records = createRecords({ temperaturesC: [4.5, -18.25], humiditiesRh: [55.3, 100] });

  expect(encodeText(records)).toBe(
    'logger_id,timestamp,temperature_c,humidity_rh\n' +
      'logger-1,2026-01-01T00:00:00Z,4.50,55.3\n' +
      'logger-1,2026-01-01T00:05:00Z,-18.25,100.0\n',
  );
});

test('temperatures around and below zero are unchanged', () => {
  const rows = parseRows(createRecords({ temperaturesC: [0.01, 0, -0.01, -18.5, -40] }));

  expect(rows.map((row) => row.temperature_c)).toEqual([
    '0.01',
    '0.00',
    '-0.01',
    '-18.50',
    '-40.00',
  ]);
});

test('a sensor fault is an empty field', () => {
  const records = createRecords({ temperaturesC: [null, 4], humiditiesRh: [50, null] });

  expect(encodeText(records).split('\n').slice(1, 3)).toEqual([
    'logger-1,2026-01-01T00:00:00Z,,50.0',
    'logger-1,2026-01-01T00:05:00Z,4.00,',
  ]);
});

test.each([0, 1, 50, 51, 56_000, 60_000])('%i readings give one line each', (readingCount) => {
  const text = encodeText(createRecords({ readingCount }));

  expect(text.match(/\n/g)).toHaveLength(readingCount + 1);
  expect(text).not.toMatch(/NaN|undefined/);
});

test('an independent parser reads back any time and value', () => {
  const recordArbitrary = fc.record({
    timeSec: fc.integer({ min: 946_080_000, max: 0xffff_fffe }),
    temperatureCenti: fc.integer({ min: -12_800, max: 12_800 }),
    humidityDeci: fc.integer({ min: 0, max: 1000 }),
  });
  const property = fc.property(fc.array(recordArbitrary), (records) => {
    const parsedRecords = parseRows(records).map((row) => ({
      timeSec: Date.parse(row.timestamp) / 1000,
      temperatureCenti: Math.round(Number(row.temperature_c) * 100),
      humidityDeci: Math.round(Number(row.humidity_rh) * 10),
    }));
    expect(parsedRecords).toEqual(records);
  });

  fc.assert(property, { seed: 1 });
});
