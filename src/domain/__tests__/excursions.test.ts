import { createRecords, createTrip } from '@/dev/fixtures/trip';

import { findExcursions, selectLongestExcursions, sumExcursions } from '../excursions';
import { LIMIT_PRESETS } from '../limits';

function findFor(temperaturesC, humiditiesRh = undefined) {
  const { readings } = createTrip(createRecords({ temperaturesC, humiditiesRh }));
  const limits = { ...LIMIT_PRESETS.chilled, rhHigh: 80 };
  return findExcursions(readings, { limits, intervalSec: 300 });
}

test('an excursion lasts its reading count times the interval', () => {
  expect(findFor([5, 9, 11.5, 10, 5])).toEqual([
    {
      quantity: 'temperature',
      direction: 'high',
      startSeq: 1,
      readingCount: 3,
      startAt: '2026-01-01T00:05:00Z',
      endAt: '2026-01-01T00:20:00Z',
      durationSec: 900,
      peak: 11.5,
      isBoundary: false,
    },
  ]);
});

test('a jump from above to below the limits gives two excursions', () => {
  expect(findFor([5, 9, 1, -2, 5])).toMatchObject([
    { direction: 'high', peak: 9 },
    { direction: 'low', peak: -2 },
  ]);
});

test('a missing value ends an excursion', () => {
  expect(findFor([5, 9, null, 9, 5])).toHaveLength(2);
});

test('excursions of both quantities come in time order', () => {
  const excursions = findFor([5, 5, 9, 5], [50, 90, 50, 50]);

  expect(excursions.map(({ quantity }) => quantity)).toEqual(['humidity', 'temperature']);
});

test.each([
  ['60 min at the start', [...Array(12).fill(9), 5], true],
  ['65 min at the start', [...Array(13).fill(9), 5], false],
  ['5 min at the end', [5, 9], true],
  ['5 min in the middle', [5, 9, 5], false],
  ['a whole short trip', [9, 9], false],
])('isBoundary for %s', (_name, temperaturesC, expected) => {
  expect(findFor(temperaturesC)[0].isBoundary).toBe(expected);
});

test('totals add up each limit separately', () => {
  expect(sumExcursions(findFor([9, 5, 9, 9, 1])).temperature).toEqual({
    high: { count: 2, durationSec: 900 },
    low: { count: 1, durationSec: 300 },
  });
});

test('the 20 longest excursions are listed, the longest first', () => {
  const longest = selectLongestExcursions(findFor([...Array(25).fill([9, 5]).flat(), 9, 9]));

  expect(longest.map(({ readingCount }) => readingCount)).toEqual([2, ...Array(19).fill(1)]);
});
