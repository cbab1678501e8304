import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { addEvents, addShiftEvents, tamperWithEvents } from '@/dev/fixtures/auditTrail';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { ensureInstallation, markEventsMissing } from '@/src/features/audit/services/installations';

import type { Scenario } from './scenario';

const ROUTE = '/audit-log';

async function prepareShift(services: FakeServices): Promise<string> {
  await addShiftEvents(services);
  return ROUTE;
}

export const scenarios: Scenario[] = [
  { name: 'audit-log', prepare: prepareShift, steps: [{ waitFor: 'Trail verified' }] },
  {
    name: 'audit-log-empty',
    async prepare(services) {
      await addSignedInUser(services);
      return ROUTE;
    },
  },
  {
    name: 'audit-log-long-shipment',
    async prepare(services) {
      await addShiftEvents(services, 'WWWW-1234567890-1234567890-1234567890-WW');
      return ROUTE;
    },
    steps: [{ press: 'Reset' }],
  },
  {
    name: 'audit-log-no-matches',
    prepare: prepareShift,
    steps: [{ fill: 'Shipment or MAC', value: 'SEA-1' }, { waitFor: 'No matching events' }],
  },
  { name: 'audit-log-users', prepare: prepareShift, steps: [{ press: 'All users' }] },
  { name: 'audit-log-event', prepare: prepareShift, steps: [{ press: 'Logger registered' }] },
  { name: 'audit-log-failed-event', prepare: prepareShift, steps: [{ press: 'Reset failed' }] },
  {
    name: 'audit-log-broken',
    async prepare(services) {
      await addShiftEvents(services);
      tamperWithEvents(services, `UPDATE audit_events SET outcome = 'success' WHERE sequence = 5`);
      return ROUTE;
    },
    steps: [{ waitFor: 'Trail broken at event 5' }],
  },
  {
    name: 'audit-log-restored',
    async prepare(services) {
      addEvents(services, 30);
      await addShiftEvents(services);
      markEventsMissing(services, ensureInstallation(services).id, 31);
      return ROUTE;
    },
    steps: [{ waitFor: 'Events missing from number 31 on' }],
  },
];
