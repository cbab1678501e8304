import { LOGGER_LABEL, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';

import { simulateTrip } from '../simulateTrip';

const OPTIONS = {
  intervalSec: 300,
  shipmentLabel: SHIPMENT_ID,
  macLabel: LOGGER_LABEL,
  faults: [],
  timeZone: 'UTC',
};

test('readings from 1970 are those of an unset clock, read by a phone whose clock is set', async () => {
  const readings = [0, 300, 600].map((timeSec) => ({ timeSec, temperatureC: 5, humidityRh: 50 }));

  const { session } = await simulateTrip(readings, OPTIONS);

  expect(session).toMatchObject({
    firstReadingAt: '2026-01-01T00:00:00Z',
    warnings: ['estimatedTimes', 'clockDrift'],
  });
});

test('response-timeout fails the session of an empty logger too', async () => {
  const { session } = await simulateTrip([], { ...OPTIONS, faults: ['response-timeout'] });

  expect(session.state).toBe('Failed');
});
