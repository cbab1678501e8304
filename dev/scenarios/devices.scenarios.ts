import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { addFailedSession } from '@/dev/fixtures/completedSession';
import { addLoggerRow } from '@/dev/fixtures/loggerRow';
import { addQueuedFile } from '@/dev/fixtures/queuedFile';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { MS_PER_HOUR } from '@/src/domain/units';
import { loggers } from '@/src/services/db/schema/loggers';

import type { Scenario } from './scenario';

async function addLoggers(services: FakeServices): Promise<string> {
  const getTimeBefore = (hourCount: number): string =>
    new Date(services.clock.getTimeMs() - hourCount * MS_PER_HOUR).toISOString();

  await addSignedInUser(services);
  addLoggerRow(services, { registeredAt: getTimeBefore(1) });
  addLoggerRow(services, {
    mac: 'BC:57:29:1C:D2:0F',
    shipmentId: 'SHP-20377',
    status: 'Extracted',
    registeredAt: getTimeBefore(20),
    lastExtractedAt: getTimeBefore(0),
  });
  addLoggerRow(services, {
    mac: 'BC:57:29:0A:41:7C',
    shipmentId: 'AWB-176-4471',
    intervalSec: 60,
    registeredAt: getTimeBefore(30),
  });
  // A scenario has no server, so Devices would report the rows as not sent.
  services.database.update(loggers).set({ syncedRevision: 1 }).run();
  return '/';
}

export const scenarios: Scenario[] = [
  {
    name: 'devices-empty',
    async prepare(services) {
      await addSignedInUser(services);
      return '/';
    },
  },
  { name: 'devices-list', prepare: addLoggers },
  {
    name: 'devices-offline-unfinished',
    async prepare(services) {
      services.network.setConnected(false);
      await addFailedSession(services, {
        readingCount: 100,
        receivedCount: 40,
        logger: { shipmentId: 'WMWMWMWMWM0123456789WMWMWMWMWM0123456789', status: 'Registered' },
      });
      await addQueuedFile(services, { shipmentId: 'SHP-20377' });
      return '/';
    },
  },
  {
    name: 'devices-no-match',
    prepare: addLoggers,
    steps: [{ fill: 'Shipment or MAC', value: 'SEA-88' }],
  },
  { name: 'devices-remove', prepare: addLoggers, steps: [{ press: 'Remove SHP-20418' }] },
];
