import type { FakeServices } from '@/dev/fakes/createFakeServices';
import {
  addBuildingSession,
  addCompletedSession,
  addFailedSession,
} from '@/dev/fixtures/completedSession';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { getChilledTemperatureC } from '@/dev/fixtures/tripRecords';
import { LIMIT_PRESETS } from '@/src/domain/limits';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '@/src/domain/units';
import { buildPartialFiles } from '@/src/features/exports/services/buildSessionFiles';
import {
  listSessionFiles,
  updateUploadState,
} from '@/src/features/exports/services/exportFileRows';
import type { SessionRow } from '@/src/services/db/schema/sessions';

import type { Scenario, ScenarioStep } from './scenario';

const LONG_SHIPMENT_ID = 'MSKU70213458HAMBURG20270111PALLET0000042';

/** A week in which the cooling failed once. */
const WARM_TRIP = {
  readingCount: 2016,
  temperaturesC: (seq: number) =>
    getChilledTemperatureC(seq) + 6.4 * Math.exp(-(((seq - 1230) / 48) ** 2)),
  logger: { shipmentId: 'SHP-20377' },
};

const INTERRUPTED_TRIP = { readingCount: 2016, receivedCount: 1200 };

function getPastTime({ clock }: FakeServices, ageMs: number): string {
  return new Date(clock.getTimeMs() - ageMs).toISOString();
}

function markUploaded(services: FakeServices, session: SessionRow): SessionRow {
  for (const file of listSessionFiles(services, session.id)) {
    updateUploadState(services, file.id, { uploadState: 'Uploaded' });
  }
  return session;
}

async function addShift(services: FakeServices): Promise<string> {
  services.network.setConnected(false);
  const trips = [
    { ageHours: 1, readingCount: 864, logger: { shipmentId: 'SHP-20352' } },
    {
      ageHours: 17,
      readingCount: 1152,
      temperaturesC: (seq: number) => getChilledTemperatureC(seq) - 24,
      logger: { shipmentId: 'SEA-88120', limits: LIMIT_PRESETS.frozen },
    },
    { ageHours: 19, temperaturesC: [4.1, null, 5.8], logger: { shipmentId: 'SHP-20299' } },
    { ageHours: 70, temperaturesC: [12, 7, 5, 4.4], logger: { shipmentId: LONG_SHIPMENT_ID } },
  ];
  for (const { ageHours, ...trip } of trips) {
    const session = { startedAt: getPastTime(services, ageHours * MS_PER_HOUR) };
    markUploaded(services, await addCompletedSession(services, { ...trip, session }));
  }
  await addFailedSession(services, {
    ...INTERRUPTED_TRIP,
    logger: { shipmentId: 'AWB-176-4471' },
    session: { startedAt: getPastTime(services, 21 * MS_PER_HOUR) },
  });
  await addCompletedSession(services, WARM_TRIP);
  return '/sessions';
}

function defineSessionScenario(
  name: string,
  addSession: (services: FakeServices) => Promise<SessionRow>,
  steps?: ScenarioStep[],
): Scenario {
  return {
    name,
    steps,
    async prepare(services) {
      services.network.setConnected(false);
      return `/session/${(await addSession(services)).id}`;
    },
  };
}

function addWarmTrip(services: FakeServices): Promise<SessionRow> {
  return addCompletedSession(services, WARM_TRIP);
}

export const scenarios: Scenario[] = [
  { name: 'sessions', prepare: addShift },
  {
    name: 'sessions-no-match',
    prepare: addShift,
    steps: [{ fill: 'Shipment or MAC', value: 'XYZ' }],
  },
  {
    name: 'sessions-empty',
    async prepare(services) {
      await addSignedInUser(services);
      return '/sessions';
    },
  },
  {
    name: 'startup-failure',
    prepare: () => Promise.reject(new Error('database disk image is malformed')),
  },
  { name: 'drawer', prepare: addShift, steps: [{ press: 'Open menu' }] },

  defineSessionScenario('session-out-of-limits', addWarmTrip),
  defineSessionScenario('session-humidity', addWarmTrip, [{ press: 'Humidity' }]),
  defineSessionScenario('session-excursions', addWarmTrip, [{ scrollTo: 'Duration' }]),
  defineSessionScenario('session-timeline', addWarmTrip, [{ scrollTo: 'CSV saved' }]),
  defineSessionScenario('session-within-limits', async (services) =>
    markUploaded(services, await addCompletedSession(services, { readingCount: 864 })),
  ),
  defineSessionScenario('session-warnings', (services) =>
    addCompletedSession(services, {
      temperaturesC: (seq) => (seq > 120 && seq < 150 ? null : getChilledTemperatureC(seq)),
      logger: { shipmentId: LONG_SHIPMENT_ID, registeredAt: getPastTime(services, 4 * MS_PER_DAY) },
      session: { loggerClockSec: Math.floor(services.clock.getTimeMs() / MS_PER_SECOND) + 480 },
    }),
  ),
  defineSessionScenario(
    'session-upload-failed',
    async (services) => {
      const session = await addWarmTrip(services);
      for (const file of listSessionFiles(services, session.id)) {
        updateUploadState(services, file.id, {
          uploadState: 'Failed',
          attempts: 10,
          lastError: 'serverError',
          lastErrorParameters: { status: 503 },
        });
      }
      return session;
    },
    [{ scrollTo: 'Files' }],
  ),
  defineSessionScenario('session-empty-logger', (services) =>
    addCompletedSession(services, { readingCount: 0 }),
  ),
  defineSessionScenario('session-failed', (services) =>
    addFailedSession(services, INTERRUPTED_TRIP),
  ),
  defineSessionScenario('session-partial-files', async (services) =>
    buildPartialFiles(services, (await addFailedSession(services, INTERRUPTED_TRIP)).id),
  ),
  defineSessionScenario('session-cancelled', (services) =>
    addFailedSession(services, { receivedCount: 0, session: { state: 'Cancelled', error: null } }),
  ),
  defineSessionScenario('session-building', async (services) => {
    const session = await addBuildingSession(services);
    services.files.writeBytes = () => new Promise(() => undefined);
    return session;
  }),
  defineSessionScenario(
    'session-storage-full',
    async (services) => {
      const session = await addBuildingSession(services);
      services.files.capacityBytes = 0;
      return session;
    },
    [{ waitFor: 'Saving did not finish' }],
  ),
  {
    name: 'session-not-found',
    async prepare(services) {
      await addSignedInUser(services);
      return '/session/unknown';
    },
  },

  defineSessionScenario('data-table', addWarmTrip, [{ press: 'Temperature high' }]),
  defineSessionScenario('data-table-jump', addWarmTrip, [
    { press: 'Data table' },
    { press: 'Page 1 of 41' },
  ]),
];
