import { createTimedCache } from '../timedCache';

let timeZone;
let getTimeZone;

beforeEach(() => {
  jest.useFakeTimers();
  timeZone = 'Europe/Berlin';
  getTimeZone = createTimedCache(() => timeZone);
  getTimeZone();
  timeZone = 'Europe/London';
});

afterEach(() => jest.useRealTimers());

test('the value is reused within a second', () => {
  jest.advanceTimersByTime(999);

  expect(getTimeZone()).toBe('Europe/Berlin');
});

test('the value is read again after a second', () => {
  jest.advanceTimersByTime(1000);

  expect(getTimeZone()).toBe('Europe/London');
});
