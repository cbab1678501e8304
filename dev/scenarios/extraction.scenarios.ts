import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { addBuildingSession, addFailedSession } from '@/dev/fixtures/completedSession';
import { addDeployedLogger } from '@/dev/fixtures/deployedLogger';
import { addLoggerRow, LOGGER_MAC } from '@/dev/fixtures/loggerRow';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createTripRecords } from '@/dev/fixtures/tripRecords';
import type { FakeLoggerSetup } from '@/dev/simulator/FakeLogger';
import type { LoggerFaults } from '@/dev/simulator/loggerOptions';
import { MS_PER_HOUR } from '@/src/domain/units';
import { sleep } from '@/src/services/platform/clock';

import type { Scenario, ScenarioStep } from './scenario';
import { shortenTimers } from './shortenTimers';

/** A real link's, so that a transfer lasts for two minutes. */
const CONNECTION_INTERVAL_MS = 30;

function prepareExtraction(
  setup: Partial<FakeLoggerSetup> & { readingCount?: number } = {},
  faults: Partial<LoggerFaults> = {},
): Scenario['prepare'] {
  return async (services) => {
    const { device, row } = await addDeployedLogger(services, { readingCount: 56_000, ...setup });
    Object.assign(device.faults, faults);
    return `/extract/${row.id}`;
  };
}

/** Resumes a session at 60 %, so that the picture needs no long wait. */
async function prepareResumedTransfer(services: FakeServices): Promise<string> {
  const device = services.gatt.addLogger({
    mac: LOGGER_MAC,
    connectionIntervalMs: CONNECTION_INTERVAL_MS,
  });
  const records = createTripRecords({
    readingCount: 56_000,
    endSec: device.getClockSec(),
    intervalSec: 300,
  });
  device.loadReadings(
    records.map(({ timeSec, temperatureCenti, humidityDeci }) => ({
      timeSec,
      temperatureC: temperatureCenti / 100,
      humidityRh: humidityDeci / 10,
    })),
  );
  const session = await addFailedSession(services, { records, receivedCount: 33_600 });
  return `/extract/${session.loggerId}`;
}

function waitMs(delayMs: number): ScenarioStep {
  return { run: (services) => sleep(services.clock, delayMs) };
}

export const scenarios: Scenario[] = [
  {
    name: 'extract-searching',
    prepare: prepareExtraction({}, { isOutOfRange: true }),
    steps: [{ waitFor: 'Searching for the logger' }],
  },
  {
    name: 'extract-connecting',
    prepare: prepareExtraction({ rssiDbm: -72 }, { isSilent: true }),
    steps: [{ waitFor: 'Fair signal' }],
  },
  {
    name: 'extract-transferring',
    prepare: prepareResumedTransfer,
    steps: [{ waitFor: 'Connected' }, waitMs(1500)],
  },
  {
    name: 'extract-reconnecting',
    prepare: prepareExtraction({}, { disconnectAtFraction: 0.12, outageMs: MS_PER_HOUR }),
    steps: [{ waitFor: 'Reconnecting' }],
  },
  {
    name: 'extract-confirm-stop',
    prepare: prepareResumedTransfer,
    steps: [{ waitFor: 'Connected' }, { press: 'Cancel' }, { waitFor: 'Stop the transfer?' }],
  },
  {
    name: 'extract-not-found',
    async prepare(services) {
      shortenTimers(services, 20);
      await addSignedInUser(services);
      return `/extract/${addLoggerRow(services).id}`;
    },
    steps: [{ waitFor: 'Could not connect' }],
  },
  {
    name: 'extract-failed',
    async prepare(services) {
      const { device, row } = await addDeployedLogger(services, { readingCount: 2016 });
      device.faults.disconnectAtFraction = 0.7;
      device.faults.outageMs = MS_PER_HOUR;
      shortenTimers(services, 20);
      return `/extract/${row.id}`;
    },
    steps: [{ waitFor: 'Resume' }],
  },
  {
    name: 'extract-memory-changed',
    async prepare(services) {
      const session = await addFailedSession(services, { readingCount: 900, receivedCount: 400 });
      const setup = { mac: session.mac, connectionIntervalMs: CONNECTION_INTERVAL_MS };
      services.gatt.addLogger(setup).recordTrip(56_000);
      return `/extract/${session.loggerId}`;
    },
    steps: [{ waitFor: 'Started again' }, waitMs(2000)],
  },
  {
    name: 'extract-password',
    prepare: prepareExtraction({ password: 'warehouse-7' }),
    steps: [{ waitFor: 'Enter password' }],
  },
  {
    name: 'extract-not-a-logger',
    prepare: prepareExtraction({ kind: 'beacon' }),
    steps: [{ waitFor: 'Could not connect' }],
  },
  {
    name: 'extract-building',
    async prepare(services) {
      // Fonts that never load hold the screen at the PDF step.
      services.reportAssets = { loadFonts: () => new Promise(() => undefined) };
      return prepareExtraction({ readingCount: 2016 })(services);
    },
    steps: [{ waitFor: 'Transfer complete' }, waitMs(500)],
  },
  {
    name: 'extract-storage-full',
    async prepare(services) {
      const session = await addBuildingSession(services, { readingCount: 56_000 });
      services.files.capacityBytes = 1_000_000;
      return `/extract/${session.loggerId}`;
    },
    steps: [{ waitFor: 'Storage is full' }],
  },
  {
    name: 'extract-bluetooth-off',
    async prepare(services) {
      services.bluetooth.setStatus('poweredOff');
      return prepareExtraction()(services);
    },
    steps: [{ waitFor: 'Bluetooth is off' }],
  },
  {
    name: 'extract-unknown-logger',
    async prepare(services) {
      await addSignedInUser(services);
      return '/extract/unknown';
    },
  },
];
