import { createRecords, createTrip } from '@/dev/fixtures/trip';

import { LIMIT_PRESETS } from '../limits';
import { computeStatistics } from '../statistics';

function computeFor(values, limits = {}) {
  const { readings } = createTrip(createRecords(values));
  return computeStatistics(readings, { ...LIMIT_PRESETS.chilled, ...limits });
}

test('minimum, maximum and mean cover both quantities', () => {
  const stats = computeFor({ temperaturesC: [-18.5, 0.5, 6], humiditiesRh: [40, 50.5, 89.5] });

  expect(stats).toMatchObject({ minT: -18.5, maxT: 6, meanT: -4, minH: 40, maxH: 89.5, meanH: 60 });
});

test('a sensor fault is left out', () => {
  const stats = computeFor({ temperaturesC: [4, null, 6] });

  expect(stats).toMatchObject({ minT: 4, meanT: 5, outOfRangeCount: 0 });
});

test('a trip without readings has null figures', () => {
  const { outOfRangeCount, ...figures } = computeFor({ readingCount: 0 });

  expect(outOfRangeCount).toBe(0);
  expect(new Set(Object.values(figures))).toEqual(new Set([null]));
});

test.each([
  [[20, 30], 26.2599],
  [[2, 8], 5.5364],
  [[-20, -20, -20, -5], -12.6945],
  [Array(52).fill(25), 25],
])('the mean kinetic temperature of case %# is right to 0.001', (temperaturesC, expectedC) => {
  expect(computeFor({ temperaturesC }).mktC).toBeCloseTo(expectedC, 3);
});

test('a value exactly on a limit is inside, also where the limit has no exact binary form', () => {
  const stats = computeFor({ temperaturesC: [1.1, 8.2] }, { tempLowC: 1.1, tempHighC: 8.2 });

  expect(stats.outOfRangeCount).toBe(0);
});

test('a value 0.01 °C beyond a limit is outside', () => {
  expect(computeFor({ temperaturesC: [1.99, 5, 8.01] }).outOfRangeCount).toBe(2);
});

test('a reading beyond two limits counts once', () => {
  const stats = computeFor({ temperaturesC: [12], humiditiesRh: [95] }, { rhHigh: 80 });

  expect(stats.outOfRangeCount).toBe(1);
});
