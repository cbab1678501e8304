import { FakeBluetoothAccess } from '@/dev/fakes/FakeBluetoothAccess';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeGattTransport } from '@/dev/simulator/FakeGattTransport';

import { connectLogger } from '../connectLogger';

export const MAC = 'BC:57:29:1C:D6:A6';

/** Returns the services that the driver uses, with one simulated logger in range. */
export function createDriverFixture(setup = {}) {
  const clock = new FakeClock();
  const gatt = new FakeGattTransport(clock);
  const services = { clock, gatt, bluetooth: new FakeBluetoothAccess() };
  const device = gatt.addLogger({ mac: MAC, ...setup });
  const runUntilSettled = (promise) => clock.runUntilSettled(promise);
  const { signal } = new AbortController();
  const connectDriver = (options = {}) =>
    runUntilSettled(connectLogger(services, { mac: MAC, serial: null, signal, ...options }));
  return { services, clock, gatt, device, runUntilSettled, connectDriver };
}
