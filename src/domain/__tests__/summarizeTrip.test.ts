import { createRecords, createTrip, TRIP_START_SEC } from '@/dev/fixtures/trip';

import { LIMIT_PRESETS } from '../limits';
import { summarizeTrip } from '../summarizeTrip';
import { SECONDS_PER_DAY } from '../units';

/** One day of readings, from `TRIP_START_SEC` to `END_SEC`. */
const RECORDS = createRecords({ readingCount: 289 });
const END_SEC = TRIP_START_SEC + SECONDS_PER_DAY;

function summarizeRecords(records, timing = {}) {
  return summarizeTrip(createTrip(records, timing), LIMIT_PRESETS.chilled);
}

function shiftTimes(records, shiftSec) {
  return records.map((record) => ({ ...record, timeSec: record.timeSec + shiftSec }));
}

function setClocks(timeSec) {
  return { loggerClockSec: timeSec, phoneClockSec: timeSec };
}

describe('warnings', () => {
  test('an undisturbed trip has none', () => {
    expect(summarizeRecords(RECORDS).warnings).toEqual([]);
  });

  test('an empty logger gives noReadings', () => {
    expect(summarizeRecords([]).warnings).toEqual(['noReadings']);
  });

  test('a failed transfer gives partialTransfer and does not blame the logger', () => {
    const summary = summarizeRecords(RECORDS.slice(0, 100), {
      expectedCount: 289,
      ...setClocks(END_SEC),
    });

    expect(summary.warnings).toEqual(['partialTransfer']);
  });

  test.each([{ temperaturesC: [4, null, 6] }, { readingCount: 2, humiditiesRh: [50, null] }])(
    'a sensor fault gives missingValues: %j',
    (values) => {
      expect(summarizeRecords(createRecords(values)).warnings).toEqual(['missingValues']);
    },
  );

  test.each([
    [150, []],
    [151, ['loggingGap']],
  ])('a step of one interval plus %i s gives %j', (extraSec, expected) => {
    const records = [...RECORDS.slice(0, 10), ...shiftTimes(RECORDS.slice(10), extraSec)];

    expect(summarizeRecords(records).warnings).toEqual(expected);
  });

  test('times that run backwards give estimatedTimes', () => {
    const records = [...RECORDS.slice(0, 10), ...shiftTimes(RECORDS.slice(10), -3600)];

    expect(summarizeRecords(records).warnings).toEqual(['estimatedTimes']);
  });

  test('a logger erased by another phone on day 3 gives leadingGap', () => {
    expect(summarizeRecords(shiftTimes(RECORDS, 3 * SECONDS_PER_DAY)).warnings).toEqual([
      'leadingGap',
    ]);
  });

  test('a first reading two intervals after the registration is no gap', () => {
    expect(summarizeRecords(shiftTimes(RECORDS, 600)).warnings).toEqual([]);
  });

  test('a full logger without a known registration gives leadingGap', () => {
    const summary = summarizeRecords(createRecords({ readingCount: 56_000 }), {
      deployedAtSec: null,
    });

    expect(summary.warnings).toEqual(['leadingGap', 'unverifiedStart']);
  });

  test('a battery that dies after 200 of 289 readings gives trailingGap', () => {
    expect(summarizeRecords(RECORDS.slice(0, 200), setClocks(END_SEC)).warnings).toEqual([
      'trailingGap',
    ]);
  });

  test('a clock that stopped with the logger gives trailingGap by the phone’s clock', () => {
    const summary = summarizeRecords(RECORDS.slice(0, 200), { phoneClockSec: END_SEC });

    expect(summary.warnings).toEqual(['trailingGap', 'clockDrift']);
  });

  test('a clock that restarted after the last reading gives trailingGap', () => {
    expect(summarizeRecords(RECORDS, { loggerClockSec: 40 }).warnings).toContain('trailingGap');
  });

  test('a pulled battery with later readings gives loggingGap and estimatedTimes', () => {
    const laterRecords = shiftTimes(RECORDS.slice(0, 10), -TRIP_START_SEC);
    const summary = summarizeRecords([...RECORDS.slice(0, 200), ...laterRecords], {
      phoneClockSec: END_SEC,
    });

    expect(summary.warnings).toEqual(['loggingGap', 'estimatedTimes', 'clockDrift']);
  });

  test('a clock that is 8 min fast gives only clockDrift', () => {
    expect(summarizeRecords(RECORDS, { phoneClockSec: END_SEC - 480 }).warnings).toEqual([
      'clockDrift',
    ]);
  });

  test('a clock in 1970 gives estimatedTimes and the real dates', () => {
    const summary = summarizeRecords(shiftTimes(RECORDS, -TRIP_START_SEC), {
      phoneClockSec: END_SEC,
    });

    expect(summary).toMatchObject({
      warnings: ['estimatedTimes', 'clockDrift'],
      firstReadingAt: '2026-01-01T00:00:00Z',
      lastReadingAt: '2026-01-02T00:00:00Z',
    });
  });
});

describe('limitStatus', () => {
  test.each([
    ['no excursion', [5, 5, 5], 'withinLimits'],
    ['an excursion in the middle', [5, 9, 5], 'outOfLimits'],
    ['short excursions at both ends', [9, 5, 9], 'boundaryExcursion'],
    ['a warning', [5, null, 5], 'indeterminate'],
    ['a warning and a boundary excursion', [9, 5, null, 5], 'indeterminate'],
    ['a warning and an excursion in the middle', [5, 9, 5, null], 'outOfLimits'],
    ['no readings', [], 'indeterminate'],
  ])('%s', (_name, temperaturesC, expected) => {
    expect(summarizeRecords(createRecords({ temperaturesC })).limitStatus).toBe(expected);
  });

  test('warnings that are for information only leave a trip within limits', () => {
    const summary = summarizeRecords(RECORDS, {
      deployedAtSec: null,
      phoneClockSec: END_SEC - 480,
    });

    expect(summary.limitStatus).toBe('withinLimits');
  });

  test('a mean kinetic temperature within limits does not clear an excursion', () => {
    const summary = summarizeRecords(
      createRecords({ temperaturesC: (seq) => (seq === 100 ? 12 : 5) }),
    );

    expect(summary.stats.mktC).toBeLessThan(8);
    expect(summary.limitStatus).toBe('outOfLimits');
  });
});
