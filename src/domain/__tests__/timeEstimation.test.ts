import { MISSING_TIME_SEC } from '../readings';
import { estimateTimes } from '../timeEstimation';

const START = 1_767_225_600;
const NOW = START + 10_000;

function estimateRecordTimes(loggerTimesSec, timing = {}) {
  const timesSec = estimateTimes(Float64Array.from(loggerTimesSec), {
    intervalSec: 300,
    loggerClockSec: NOW,
    phoneClockSec: NOW,
    expectedCount: loggerTimesSec.length,
    deployedAtSec: null,
    ...timing,
  });
  return Array.from(timesSec);
}

test('times from a set clock are kept, even if it drifted', () => {
  expect(estimateRecordTimes([START, START + 301], { loggerClockSec: NOW + 480 })).toEqual([
    START,
    START + 301,
  ]);
});

test('times from an unset clock are shifted by the difference between the clocks', () => {
  expect(estimateRecordTimes([0, 300, 600], { loggerClockSec: 700 })).toEqual([
    NOW - 700,
    NOW - 400,
    NOW - 100,
  ]);
});

test('after a restart, only the run since that restart is shifted', () => {
  const timesSec = estimateRecordTimes([START, 300, 600, 10, 310], { loggerClockSec: 310 });

  expect(timesSec).toEqual([START, START + 300, START + 600, NOW - 300, NOW]);
});

test('a run is not shifted if the clock restarted after its last record', () => {
  expect(estimateRecordTimes([START, 300, 600], { loggerClockSec: 20 })).toEqual([
    START,
    START + 300,
    START + 600,
  ]);
});

test('records from before the clock was set count back from the first real time', () => {
  expect(estimateRecordTimes([0, 300, START])).toEqual([START - 600, START - 300, START]);
});

test('a record without a time follows its predecessor', () => {
  expect(estimateRecordTimes([START, MISSING_TIME_SEC, START + 600])[1]).toBe(START + 300);
});

test('a record without a time does not end the run of an unset clock', () => {
  const timesSec = estimateRecordTimes([0, MISSING_TIME_SEC, 600], { loggerClockSec: 600 });

  expect(timesSec).toEqual([NOW - 600, NOW - 300, NOW]);
});

test('without any usable time, readings count from the registration', () => {
  expect(estimateRecordTimes([0, 300], { deployedAtSec: START })).toEqual([START, START + 300]);
});

test('without any usable time or registration, readings count back from the extraction', () => {
  expect(estimateRecordTimes([0, 300])).toEqual([NOW - 300, NOW]);
});
