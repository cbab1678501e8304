import type { FakeServices } from '@/dev/fakes/createFakeServices';

/** Divides every timer's delay by `divisor`, so that a long wait ends within the step timeout. */
export function shortenTimers({ clock }: FakeServices, divisor: number): void {
  const setTimer = clock.setTimer.bind(clock);
  clock.setTimer = (callback, delayMs) => setTimer(callback, delayMs / divisor);
}
