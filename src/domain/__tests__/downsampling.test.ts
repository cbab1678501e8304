import * as fc from 'fast-check';

import { createRecords, createTrip, TRIP_INTERVAL_SEC } from '@/dev/fixtures/trip';

import { downsampleReadings } from '../downsampling';

function downsampleValues(records, { quantity = 'temperature', bucketCount = 120 } = {}) {
  const options = { intervalSec: TRIP_INTERVAL_SEC, bucketCount };
  return downsampleReadings(createTrip(records).readings, quantity, options).map((segment) =>
    segment.map((point) => point.value),
  );
}

test('keeps one high and one low reading among 56,000', () => {
  const outliers = { 10_001: 12, 10_002: -1 };
  const records = createRecords({
    readingCount: 56_000,
    temperaturesC: (seq) => outliers[seq] ?? 5,
  });

  const [values] = downsampleValues(records);

  expect(values.filter((value) => value !== 5)).toEqual([12, -1]);
});

test('keeps every reading of a short trip', () => {
  expect(downsampleValues(createRecords({ temperaturesC: [4, 5.25, -6] }))).toEqual([
    [4, 5.25, -6],
  ]);
});

test('returns humidity in %RH', () => {
  const records = createRecords({ readingCount: 2, humiditiesRh: [48.2, 71.5] });

  expect(downsampleValues(records, { quantity: 'humidity' })).toEqual([[48.2, 71.5]]);
});

test('a missing value splits the line', () => {
  expect(downsampleValues(createRecords({ temperaturesC: [4, null, 6] }))).toEqual([[4], [6]]);
});

test('a logging gap splits the line', () => {
  const records = createRecords({ temperaturesC: [1, 2, 3, 4, 5] }).toSpliced(2, 1);

  expect(downsampleValues(records)).toEqual([
    [1, 2],
    [4, 5],
  ]);
});

test.each([[[]], [[null, null]]])('the values %j give no segment', (temperaturesC) => {
  expect(downsampleValues(createRecords({ temperaturesC }))).toEqual([]);
});

test('any trip keeps its extremes within the bound on points', () => {
  const tripValues = fc.array(fc.option(fc.integer({ min: -40, max: 85 })), { size: 'large' });
  fc.assert(
    fc.property(tripValues, fc.integer({ min: 1, max: 10 }), (temperaturesC, bucketCount) => {
      const values = downsampleValues(createRecords({ temperaturesC }), { bucketCount }).flat();

      const presentValues = temperaturesC.filter((value) => value !== null);
      expect(values.length).toBeLessThanOrEqual(2 * bucketCount + 2);
      expect(Math.min(...values)).toBe(Math.min(...presentValues));
      expect(Math.max(...values)).toBe(Math.max(...presentValues));
    }),
  );
});
