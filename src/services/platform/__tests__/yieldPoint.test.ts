import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeLifecycle } from '@/dev/fakes/FakeLifecycle';

import { createYieldPoint } from '../yieldPoint';

let clock, lifecycle, yieldIfDue;

beforeEach(() => {
  clock = new FakeClock();
  lifecycle = new FakeLifecycle();
  yieldIfDue = createYieldPoint({ clock, lifecycle });
});

/** Lets promise callbacks run, but no timer of `clock`. */
function isPending(promise) {
  return Promise.race([
    promise.then(() => false),
    new Promise((resolve) => setImmediate(resolve, true)),
  ]);
}

test('does not wait within a time slice', async () => {
  await clock.advance(29);

  expect(await isPending(yieldIfDue())).toBe(false);
});

test('waits for a timer once the time slice is used up', async () => {
  await clock.advance(30);

  expect(await isPending(yieldIfDue())).toBe(true);
});

test('starts a new time slice after waiting', async () => {
  await clock.advance(30);
  await clock.runUntilSettled(yieldIfDue());

  expect(await isPending(yieldIfDue())).toBe(false);
});

test('stops waiting when the app moves to the background', async () => {
  await clock.advance(30);
  const promise = yieldIfDue();

  lifecycle.setInForeground(false);

  expect(await isPending(promise)).toBe(false);
});
