import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { FakeHistoryServer } from '@/dev/fakes/FakeHistoryServer';
import {
  CHILLED_STATS,
  createRemoteFile,
  createRemoteSession,
  createRemoteShipment,
  type RemoteShipment,
} from '@/dev/fixtures/historyData';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { fetchShipmentPage } from '@/src/features/upload-history/services/historyRequests';

import type { Scenario } from './scenario';

const LIST_ROUTE = '/upload-history';
const SESSION_ID = '0b8f6c1e-52d4-4a37-9c1b-7e3a5d9f2c60';
const SESSION_ROUTE = `/history/session/${SESSION_ID}`;

function createShipments(shipmentId = 'SHP-20377'): RemoteShipment[] {
  const warmSession = createRemoteSession({
    id: SESSION_ID,
    shipmentId,
    mac: 'BC:57:29:1C:D2:0F',
    limitStatus: 'outOfLimits',
    stats: { ...CHILLED_STATS, maxT: 11.61, outOfRangeCount: 82 },
    missingKinds: ['PDF'],
    record: {
      excursionCount: 1,
      longestExcursions: [
        {
          quantity: 'temperature',
          direction: 'high',
          startSeq: 1190,
          readingCount: 82,
          startAt: '2027-01-08T11:45:00Z',
          endAt: '2027-01-08T18:30:00Z',
          durationSec: 24_600,
          peak: 11.61,
          isBoundary: false,
        },
      ],
    },
  });
  return [
    createRemoteShipment(
      [
        warmSession,
        createRemoteSession({ shipmentId, mac: 'BC:57:29:1C:7A:11' }),
        createRemoteSession({ shipmentId, mac: 'BC:57:29:0A:C0:4E' }),
      ],
      ['BC:57:29:0A:41:7C'],
    ),
    createRemoteShipment([
      createRemoteSession({ shipmentId: 'SEA-88120', startedAt: '2027-01-10T15:12:00Z' }),
    ]),
  ];
}

function createFlaggedShipment(): RemoteShipment {
  const session = createRemoteSession({
    id: SESSION_ID,
    limitStatus: 'indeterminate',
    warnings: ['loggingGap'],
    flags: ['shipmentMismatch'],
  });
  return createRemoteShipment([{ ...session, shipmentId: 'SHP-20299' }]);
}

/** Signs a supervisor in against a server that `configure` may change. */
function prepareServer(
  route: string,
  configure?: (server: FakeHistoryServer, services: FakeServices) => unknown,
): Scenario['prepare'] {
  return async (services) => {
    await addSignedInUser(services, { role: 'supervisor' });
    const server = new FakeHistoryServer(services.http, createShipments());
    await configure?.(server, services);
    return route;
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'upload-history-list',
    prepare: prepareServer(LIST_ROUTE),
    steps: [{ waitFor: 'SHP-20377' }],
  },
  {
    name: 'upload-history-notes',
    prepare: prepareServer(LIST_ROUTE, (server) => {
      server.shipments = [createFlaggedShipment()];
      server.unassignedFiles = [createRemoteFile({ shipmentId: null })];
      server.isMailConfigured = false;
    }),
    steps: [{ waitFor: 'Alert e-mails are off' }],
  },
  {
    name: 'upload-history-long-shipment-id',
    prepare: prepareServer(LIST_ROUTE, (server) => {
      server.shipments = createShipments('W'.repeat(40));
    }),
    steps: [{ waitFor: 'SEA-88120' }],
  },
  {
    name: 'upload-history-empty',
    prepare: prepareServer(LIST_ROUTE, (server, services) => {
      server.shipments = [];
      return addSignedInUser(services);
    }),
    steps: [{ waitFor: 'No uploads yet' }],
  },
  {
    name: 'upload-history-no-match',
    prepare: prepareServer(LIST_ROUTE),
    steps: [{ fill: 'Shipment, MAC or e-mail', value: 'AWB' }, { waitFor: 'No match' }],
  },
  {
    name: 'upload-history-loading',
    prepare: prepareServer(LIST_ROUTE, (server, { http }) => {
      server.errorStatus = 503;
      http.handleRequest = () => new Promise(() => {});
    }),
  },
  {
    name: 'upload-history-error',
    prepare: prepareServer(LIST_ROUTE, (server) => {
      server.errorStatus = 503;
    }),
    steps: [{ waitFor: 'Could not load' }],
  },
  {
    name: 'upload-history-sign-in-required',
    prepare: prepareServer(LIST_ROUTE, (server) => {
      server.errorStatus = 401;
    }),
    steps: [{ waitFor: 'Sign in again' }],
  },
  {
    name: 'upload-history-offline',
    prepare: prepareServer(LIST_ROUTE, (_, { network }) => network.setConnected(false)),
    steps: [{ waitFor: 'Offline' }],
  },
  {
    name: 'upload-history-offline-cached',
    prepare: prepareServer(LIST_ROUTE, async (_, services) => {
      await fetchShipmentPage(services, { scope: 'mine', search: '' }, undefined);
      services.network.setConnected(false);
    }),
    steps: [{ waitFor: 'SHP-20377' }],
  },
  {
    name: 'upload-history-shipment',
    prepare: prepareServer('/history/shipment/SHP-20377'),
    steps: [{ waitFor: 'BC:57:29:0A:41:7C' }],
  },
  {
    name: 'upload-history-session',
    prepare: prepareServer(SESSION_ROUTE),
    steps: [{ waitFor: 'Open CSV' }],
  },
  {
    name: 'upload-history-session-timeline',
    prepare: prepareServer(SESSION_ROUTE),
    steps: [{ scrollTo: 'CSV uploaded' }],
  },
  {
    name: 'upload-history-session-flagged',
    prepare: prepareServer(SESSION_ROUTE, (server) => {
      server.shipments = [createFlaggedShipment()];
    }),
    steps: [{ waitFor: 'Different shipment' }],
  },
];
