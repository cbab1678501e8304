import { LIGHT_LEVELS_EV100 } from '@/dev/fakes/FakeCamera';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { sleep } from '@/src/services/platform/clock';

import { waitForLowLight } from '../services/lowLight';

const { bright, dark } = LIGHT_LEVELS_EV100;
const OBSERVATION_MS = 20_000;

type Measure = (elapsedMs: number, clock: FakeClock) => number | null | Promise<number | null>;

/** Returns when low light was detected, or null if it was not, and the number of samples. */
async function observeLight(measure: Measure, abortAfterMs = OBSERVATION_MS) {
  const clock = new FakeClock(0);
  const controller = new AbortController();
  clock.setTimer(() => controller.abort(), abortAfterMs);
  const measureEv100 = jest.fn(async () => measure(clock.getTimeMs(), clock));

  const isLowLight = await clock.runUntilSettled(
    waitForLowLight(clock, { measureEv100 }, controller.signal),
  );
  return {
    detectedAtMs: isLowLight ? clock.getTimeMs() : null,
    sampleCount: measureEv100.mock.calls.length,
  };
}

test('a room that is dark from the start is detected after 1 s', async () => {
  expect(await observeLight(() => dark)).toMatchObject({ detectedAtMs: 1000 });
});

test('a capture time of 250 ms delays the detection by at most that', async () => {
  const { detectedAtMs } = await observeLight((_, clock) => sleep(clock, 250).then(() => dark));

  expect(detectedAtMs).toBeLessThanOrEqual(1250);
});

test('light that fades later is detected 1 s after the first dark sample', async () => {
  const result = await observeLight((elapsedMs) => (elapsedMs < 2300 ? bright : dark));

  expect(result.detectedAtMs).toBe(3300);
});

test('shadows that last under 1 s are ignored', async () => {
  const result = await observeLight((elapsedMs) => (elapsedMs % 1500 < 900 ? bright : dark));

  expect(result.detectedAtMs).toBeNull();
});

test('sampling stops if the camera reports no exposure', async () => {
  expect(await observeLight(() => null)).toEqual({ detectedAtMs: null, sampleCount: 1 });
});

test('sampling stops after three failed captures in a row', async () => {
  const result = await observeLight(() => Promise.reject(new Error('Capture failed')));

  expect(result).toEqual({ detectedAtMs: null, sampleCount: 3 });
});

test('a capture that never settles is given up after 3 s', async () => {
  const result = await observeLight((elapsedMs) =>
    elapsedMs < 500 ? new Promise(() => {}) : dark,
  );

  expect(result.detectedAtMs).toBe(3800);
});

test('no sample is taken after an abort', async () => {
  expect(await observeLight(() => dark, 500)).toEqual({ detectedAtMs: null, sampleCount: 1 });
});
