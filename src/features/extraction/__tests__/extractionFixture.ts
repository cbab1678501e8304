import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { addDeployedLogger } from '@/dev/fixtures/deployedLogger';
import { getSessionCsv } from '@/src/features/exports/services/exportFileRows';
import { auditEvents } from '@/src/services/db/schema/auditEvents';
import { sessions } from '@/src/services/db/schema/sessions';

import { extractLogger } from '../services/extractLogger';

export const LONG_OUTAGE_MS = 10 * 60_000;

/** A phone with one deployed logger. `expectedCsv` is derived from the logger's raw memory. */
export async function createExtractionFixture(readingCount, setup = {}) {
  const clock = new FakeClock();
  const services = await createNodeServices(clock);
  const { device, row } = await addDeployedLogger(services, { readingCount, ...setup });

  function runExtraction(
    { signal = new AbortController().signal, onProgress } = {},
    phone = services,
  ) {
    return phone.clock.runUntilSettled(extractLogger(phone, row.id, { signal, onProgress }));
  }

  /** Runs an extraction that loses the logger half way, then brings the logger back. */
  async function extractUntilFailure() {
    Object.assign(device.faults, { disconnectAtFraction: 0.5, outageMs: LONG_OUTAGE_MS });
    await expect(runExtraction()).rejects.toMatchObject({ code: 'loggerNotFound' });
    await clock.advance(LONG_OUTAGE_MS);
    return listSessionRows(services).at(-1);
  }

  const expectedCsv = formatExpectedCsv(row.id, device.memory.records);
  return { clock, services, device, row, runExtraction, extractUntilFailure, expectedCsv };
}

export function formatExpectedCsv(loggerId, rawRecords) {
  const lines = rawRecords.map(([timeSec, rawTemperature, rawHumidity]) => {
    const timestamp = new Date(timeSec * 1000).toISOString().replace('.000', '');
    const values = [(rawTemperature / 256).toFixed(2), (rawHumidity / 256).toFixed(1)];
    return `${[loggerId, timestamp, ...values].join(',')}\n`;
  });
  return `logger_id,timestamp,temperature_c,humidity_rh\n${lines.join('')}`;
}

export async function readCsv(services, session) {
  const { localPath } = getSessionCsv(services, session.id);
  return new TextDecoder().decode(await services.files.readBytes(localPath));
}

export function listSessionRows(services) {
  return services.database.select().from(sessions).all();
}

export function listExtractEvents(services) {
  return services.database
    .select()
    .from(auditEvents)
    .all()
    .filter(({ type }) => type === 'extract')
    .map(({ outcome, detail }) => ({ outcome, ...JSON.parse(detail) }));
}

/** Returns an `onProgress` that calls `action` once, when `receivedCount` is reached. */
export function runOnceAtCount(receivedCount, action) {
  let hasRun = false;
  return (progress) => {
    if (!hasRun && progress.receivedCount >= receivedCount) {
      hasRun = true;
      action();
    }
  };
}

export function countPageReads(device) {
  return device.commandLog.filter((command) => command === 'readRecords').length;
}
