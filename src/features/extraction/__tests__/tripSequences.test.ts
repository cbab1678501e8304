import { LOGGER_LABEL, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import { LIMIT_PRESETS } from '@/src/domain/limits';
import { MS_PER_DAY } from '@/src/domain/units';
import { buildPartialFiles } from '@/src/features/exports/services/buildSessionFiles';
import { receiveLogger } from '@/src/features/loggers/services/receiveLogger';
import { registerLogger } from '@/src/features/loggers/services/registerLogger';
import { removeLogger } from '@/src/features/loggers/services/removeLogger';
import { findResumableSession } from '@/src/features/sessions/services/resumeSession';
import { getSession } from '@/src/features/sessions/services/sessionRows';

import {
  createExtractionFixture,
  listSessionRows,
  readCsv,
  runOnceAtCount,
} from './extractionFixture';
import { extractLogger } from '../services/extractLogger';

const { signal } = new AbortController();
const REQUEST = {
  macLabel: LOGGER_LABEL,
  shipmentLabel: SHIPMENT_ID,
  limits: LIMIT_PRESETS.chilled,
};

describe('after the phone’s clock was set back', () => {
  test('the latest failed transfer is offered for Resume', async () => {
    const { services, clock, row, runExtraction, extractUntilFailure } =
      await createExtractionFixture(1000);
    await runExtraction();
    clock.setTimeMs(clock.getTimeMs() - MS_PER_DAY);
    const failedSession = await extractUntilFailure();

    expect(findResumableSession(services, row.id)?.id).toBe(failedSession.id);
  });

  test('a transfer that a later session has completed is not resumed again', async () => {
    const { services, clock, row, runExtraction, extractUntilFailure } =
      await createExtractionFixture(1000);
    await buildPartialFiles(services, (await extractUntilFailure()).id);
    clock.setTimeMs(clock.getTimeMs() - MS_PER_DAY);
    await runExtraction();

    expect(findResumableSession(services, row.id)).toBeNull();
  });
});

describe('a received logger that another phone has prepared for a new trip', () => {
  async function createReusedLoggerFixture() {
    const { services, clock, device } = await createExtractionFixture(10);
    const request = { ...REQUEST, shipmentLabel: 'ROUTE-7' };
    const receive = () => clock.runUntilSettled(receiveLogger(services, request, { signal }));
    const runExtraction = ({ id }) =>
      clock.runUntilSettled(extractLogger(services, id, { signal }));

    const row = await receive();
    await runExtraction(row);
    await clock.advance(MS_PER_DAY);
    device.eraseRecords();
    device.recordTrip(10);
    await clock.advance(9 * 300_000);
    return { row, receive, runExtraction };
  }

  test('gives leadingGap if it is extracted from its old row', async () => {
    const { row, runExtraction } = await createReusedLoggerFixture();

    expect((await runExtraction(row)).warnings).toEqual(['leadingGap', 'unverifiedStart']);
  });

  test('gives no leadingGap if it is received again under the same shipment ID', async () => {
    const { receive, runExtraction } = await createReusedLoggerFixture();

    expect((await runExtraction(await receive())).warnings).toEqual(['unverifiedStart']);
  });
});

describe('Cancel after Resume', () => {
  async function resumeAndCancel(runExtraction) {
    const controller = new AbortController();
    const onProgress = runOnceAtCount(500, () => controller.abort());
    await expect(runExtraction({ signal: controller.signal, onProgress })).rejects.toThrow();
  }

  test('keeps the partial files that were saved before', async () => {
    const { services, runExtraction, extractUntilFailure } = await createExtractionFixture(1000);
    const partialSession = await buildPartialFiles(services, (await extractUntilFailure()).id);
    const partialCsv = await readCsv(services, partialSession);
    await resumeAndCancel(runExtraction);

    expect(await readCsv(services, partialSession)).toBe(partialCsv);
  });

  test('leaves no limit status from a partial export that failed', async () => {
    const { services, runExtraction, extractUntilFailure } = await createExtractionFixture(1000);
    const { id } = await extractUntilFailure();
    services.files.capacityBytes = 0;
    await expect(buildPartialFiles(services, id)).rejects.toMatchObject({ code: 'storageFull' });
    services.files.capacityBytes = Infinity;
    await resumeAndCancel(runExtraction);

    expect(getSession(services, id)).toMatchObject({
      state: 'Cancelled',
      stats: null,
      limitStatus: null,
      warnings: [],
    });
  });
});

test('a removed logger is not extracted', async () => {
  const { services, row, runExtraction } = await createExtractionFixture(10);
  removeLogger(services, row.id);

  await expect(runExtraction()).rejects.toMatchObject({ code: 'loggerNotListed' });
  expect(listSessionRows(services)).toEqual([]);
});

describe('registering a logger again while its transfer is Failed', () => {
  const request = { ...REQUEST, shipmentLabel: 'SHP-NEXT', intervalSec: 300, shouldReplace: true };

  test('asks before the erase, also after partial files were saved', async () => {
    const { services, clock, extractUntilFailure } = await createExtractionFixture(1000);
    await buildPartialFiles(services, (await extractUntilFailure()).id);

    await expect(
      clock.runUntilSettled(registerLogger(services, request, { signal })),
    ).rejects.toMatchObject({ unsavedReadings: { count: 1000 } });
  });

  test('keeps the received readings for partial files', async () => {
    const { services, clock, extractUntilFailure, expectedCsv } =
      await createExtractionFixture(1000);
    const { id, receivedCount } = await extractUntilFailure();
    await clock.runUntilSettled(
      registerLogger(services, { ...request, isEraseConfirmed: true }, { signal }),
    );
    const csv = await readCsv(services, await buildPartialFiles(services, id));

    expect(csv.trimEnd().split('\n')).toEqual(expectedCsv.split('\n').slice(0, receivedCount + 1));
  });
});
