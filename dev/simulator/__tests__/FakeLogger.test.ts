import { FakeClock } from '@/dev/fakes/FakeClock';

import { FakeLogger } from '../FakeLogger';

const MAC = 'BC:57:29:1C:D6:A6';

function createLogger(setup = {}) {
  return new FakeLogger(new FakeClock(0), { mac: MAC, intervalSec: 10, ...setup });
}

const listTimes = ({ memory }) => memory.records.map(([timeSec]) => timeSec);

function getMaxDeviationC({ memory }, baseC) {
  return memory.records.reduce((max, [, raw]) => Math.max(max, Math.abs(raw / 256 - baseC)), 0);
}

test('a trip has one record per interval, from the clock of the logger', () => {
  const logger = createLogger();
  logger.setClockSec(1000);
  logger.recordTrip(3);
  expect(listTimes(logger)).toEqual([1000, 1010, 1020]);
});

test('a trip of 56,000 readings stays within 2 °C of its base temperature', () => {
  const logger = createLogger({ intervalSec: 300 });
  logger.recordTrip(56_000, { baseTemperatureC: -20 });
  expect(getMaxDeviationC(logger, -20)).toBeLessThan(2);
});

test('an excursion leaves the chilled limits', () => {
  const logger = createLogger({ intervalSec: 300 });
  logger.recordTrip(2016, { hasExcursion: true });
  expect(getMaxDeviationC(logger, 5)).toBeGreaterThan(3);
});

test.each([
  ['shiftIndexes', [20, 30, 40], 0],
  ['keepIndexes', [20, 30, 40], 2],
  ['stopRecording', [0, 10, 20], 0],
])('a full memory with %s keeps the times %j', (fullMemory, times, firstIndex) => {
  const logger = createLogger({ capacity: 3, fullMemory });
  logger.recordTrip(5);
  expect([listTimes(logger), logger.memory.firstIndex]).toEqual([times, firstIndex]);
});

test('the memory survives JSON', () => {
  const logger = createLogger({ password: 'warehouse-7' });
  logger.recordTrip(3);
  const memory = JSON.parse(JSON.stringify(logger.memory));
  expect(new FakeLogger(new FakeClock(), { mac: MAC, memory }).memory).toEqual(logger.memory);
});

test('a new battery restarts the clock and keeps the records', () => {
  const logger = createLogger();
  logger.setClockSec(1000);
  logger.recordTrip(1);
  logger.replaceBattery();
  logger.recordTrip(1);
  expect(listTimes(logger)).toEqual([1000, 0]);
});
