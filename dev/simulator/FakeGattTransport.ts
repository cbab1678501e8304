import type { GattTransport } from '@/src/services/logger/gattTransport';
import type { Clock } from '@/src/services/platform/clock';

export class FakeGattTransport implements GattTransport {
  isDeviceIdMac = true;

  constructor(readonly clock: Clock) {}
}
