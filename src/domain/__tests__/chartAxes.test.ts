import { getTimeTicks, getValueAxis, getValueTicks } from '../chartAxes';
import { createUtcOffsetLookup, formatZonedTime } from '../timeZone';

const CHILLED_RANGE = { min: 2, max: 8 };

function createSeries(...values) {
  return [values.map((value, timeSec) => ({ timeSec, value }))];
}

function listBerlinTicks(startIso, endIso, maxCount) {
  const getOffsetSec = createUtcOffsetLookup('Europe/Berlin');
  const timeRange = { min: Date.parse(startIso) / 1000, max: Date.parse(endIso) / 1000 };
  return getTimeTicks(timeRange, maxCount, getOffsetSec).map(({ timeSec }) =>
    formatZonedTime(timeSec, getOffsetSec),
  );
}

test('the value axis encloses the values and both limits', () => {
  const axis = getValueAxis(createSeries(-18, -20), CHILLED_RANGE, 'temperature');

  expect(axis).toEqual({ min: -23, max: 11 });
});

test('the humidity axis stays within 0 and 100', () => {
  const axis = getValueAxis(createSeries(50), { min: 0, max: 100 }, 'humidity');

  expect(axis).toEqual({ min: 0, max: 100 });
});

test('an axis end that is too close to a limit gets no tick', () => {
  expect(getValueTicks({ min: 1, max: 14 }, CHILLED_RANGE, 0.1)).toEqual([8, 2, 14]);
});

test('daily ticks stay at local midnight across a clock change', () => {
  expect(listBerlinTicks('2026-03-27T10:00Z', '2026-03-30T10:00Z', 4)).toEqual([
    '2026-03-28 00:00 UTC+01:00',
    '2026-03-29 00:00 UTC+01:00',
    '2026-03-30 00:00 UTC+02:00',
  ]);
});

test('a short trip gets ticks at round minutes', () => {
  expect(listBerlinTicks('2026-01-01T10:07Z', '2026-01-01T10:52Z', 4)).toEqual([
    '2026-01-01 11:15 UTC+01:00',
    '2026-01-01 11:30 UTC+01:00',
    '2026-01-01 11:45 UTC+01:00',
  ]);
});
