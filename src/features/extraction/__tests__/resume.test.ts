import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeFileStore } from '@/dev/fakes/FakeFileStore';
import { buildPartialFiles } from '@/src/features/exports/services/buildSessionFiles';

import {
  countPageReads,
  createExtractionFixture,
  formatExpectedCsv,
  listExtractEvents,
  listSessionRows,
  readCsv,
  runOnceAtCount,
} from './extractionFixture';
import { recoverInterruptedWork } from '../services/recovery';

function corruptChunk(services, session, startSeq) {
  services.files.contents.get(`sessions/${session.id}/chunks/${startSeq}.bin`).fill(0);
}

/** Returns the temperature and humidity of each line. */
function listCsvValues(csv) {
  return csv.split('\n').map((line) => line.split(',').slice(2));
}

test('Resume continues the same session from its last record', async () => {
  const { services, device, runExtraction, extractUntilFailure, expectedCsv } =
    await createExtractionFixture(1000);
  const failedSession = await extractUntilFailure();
  device.commandLog.length = 0;
  const session = await runExtraction();

  expect([failedSession.receivedCount, session.id]).toEqual([399, failedSession.id]);
  expect(countPageReads(device)).toBe(4);
  expect(await readCsv(services, session)).toBe(expectedCsv);
});

test('a resumed session keeps the count and both clocks from its start', async () => {
  const { device, runExtraction, extractUntilFailure } = await createExtractionFixture(1000);
  const { loggerClockSec, phoneClockSec } = await extractUntilFailure();
  device.recordTrip(2);
  expect(await runExtraction()).toMatchObject({
    receivedCount: 1000,
    loggerClockSec,
    phoneClockSec,
  });
});

test('the failure and the Resume are audited', async () => {
  const { services, runExtraction, extractUntilFailure } = await createExtractionFixture(1000);
  await extractUntilFailure();
  await runExtraction();
  expect(listExtractEvents(services)).toMatchObject([
    { outcome: 'started', isResume: false },
    { outcome: 'failure', errorCode: 'loggerNotFound', receivedCount: 399 },
    { outcome: 'started', isResume: true },
    { outcome: 'success', receivedCount: 1000 },
  ]);
});

test('Resume after partial files completes under a new session id', async () => {
  const { services, clock, runExtraction, extractUntilFailure, expectedCsv } =
    await createExtractionFixture(1000);
  const failedSession = await extractUntilFailure();
  await clock.runUntilSettled(buildPartialFiles(services, failedSession.id));
  expect(await readCsv(services, await runExtraction())).toBe(expectedCsv);
  expect(listSessionRows(services).map(({ state }) => state)).toEqual(['Failed', 'Complete']);
});

describe('a memory that changes', () => {
  test.each([
    ['shiftIndexes', 1],
    ['shiftIndexes', 20],
    ['shiftIndexes', 398],
    ['keepIndexes', 20],
  ])('Resume finds its last record after %s by %s', async (fullMemory, newCount) => {
    const fixture = await createExtractionFixture(1000, { capacity: 1000, fullMemory });
    await fixture.extractUntilFailure();
    fixture.device.recordTrip(newCount);
    expect(await readCsv(fixture.services, await fixture.runExtraction())).toBe(
      fixture.expectedCsv,
    );
  });

  test('Resume gives no duplicates when the logger sends readings 379 to 398 again', async () => {
    const { services, device, runExtraction, extractUntilFailure, expectedCsv } =
      await createExtractionFixture(1000);
    await extractUntilFailure();
    device.memory.firstIndex = 20;
    expect(await readCsv(services, await runExtraction())).toBe(expectedCsv);
  });

  test('a log that ends early fails its session, which keeps every record that was there', async () => {
    const { services, device, runExtraction } = await createExtractionFixture(1000);
    await runExtraction({
      onProgress: runOnceAtCount(399, () => device.memory.records.splice(950)),
    });
    expect(listSessionRows(services)).toMatchObject([
      { state: 'Failed', error: 'loggerMemoryChanged', receivedCount: 950 },
      { state: 'Complete', receivedCount: 950 },
    ]);
  });

  test('a wrap during the transfer loses no record', async () => {
    const setup = { capacity: 1000, wrapRecordCount: 64 };
    const { services, device, runExtraction, expectedCsv } = await createExtractionFixture(
      1000,
      setup,
    );
    const session = await runExtraction({
      onProgress: runOnceAtCount(399, () => device.recordTrip(1)),
    });
    expect(await readCsv(services, session)).toBe(expectedCsv);
  });

  test('a full logger whose clock restarted is extracted while it keeps recording', async () => {
    const { services, clock, device, row, runExtraction } = await createExtractionFixture(1000, {
      capacity: 1000,
    });
    device.replaceBattery();
    device.recordTrip(700);
    await clock.advance(700 * 300_000);
    const expectedValues = listCsvValues(formatExpectedCsv(row.id, device.memory.records));
    const session = await runExtraction({
      onProgress: runOnceAtCount(399, () => device.recordTrip(1)),
    });

    expect(listCsvValues(await readCsv(services, session))).toEqual(expectedValues);
  });

  test.each([
    ['overwritten', (device) => device.recordTrip(399)],
    ['erased', (device) => device.eraseRecords()],
  ])(
    'if the last record was %s, the old session stays Failed and a new one starts',
    async (_name, changeMemory) => {
      const { services, device, row, runExtraction, extractUntilFailure } =
        await createExtractionFixture(1000, { capacity: 1000 });
      await extractUntilFailure();
      changeMemory(device);
      const session = await runExtraction();

      expect(listSessionRows(services)).toMatchObject([
        { state: 'Failed', error: 'loggerMemoryChanged', receivedCount: 399 },
        { state: 'Complete' },
      ]);
      expect(await readCsv(services, session)).toBe(
        formatExpectedCsv(row.id, device.memory.records),
      );
    },
  );
});

describe('a corrupt chunk', () => {
  test.each([0, 200])('at seq %s is downloaded again on Resume', async (startSeq) => {
    const { services, runExtraction, extractUntilFailure, expectedCsv } =
      await createExtractionFixture(1000);
    corruptChunk(services, await extractUntilFailure(), startSeq);
    expect(await readCsv(services, await runExtraction())).toBe(expectedCsv);
  });

  test('that the export notices is downloaded again without a tap', async () => {
    const { services, runExtraction, expectedCsv } = await createExtractionFixture(1000);
    const onProgress = runOnceAtCount(1000, () =>
      corruptChunk(services, listSessionRows(services)[0], 200),
    );
    expect(await readCsv(services, await runExtraction({ onProgress }))).toBe(expectedCsv);
  });
});

describe('after the app was killed', () => {
  /** Returns a second phone that starts from what was on disk when `isKillPoint` first held. */
  async function killDuringExtraction(isKillPoint) {
    const fixture = await createExtractionFixture(1000);
    const { services, clock, device } = fixture;
    let storedData = null;
    await fixture.runExtraction({
      onProgress(progress) {
        if (storedData === null && isKillPoint(progress)) {
          const files = new FakeFileStore(new Map(services.files.contents));
          storedData = { files, databaseBytes: services.sqlite.export() };
        }
      },
    });
    const phone = await createNodeServices(new FakeClock(clock.getTimeMs()), storedData);
    phone.gatt.addLogger({ mac: device.options.mac, memory: device.memory });
    await phone.clock.runUntilSettled(recoverInterruptedWork(phone));
    return { ...fixture, phone };
  }

  test('a transfer is marked Failed, and Resume completes it', async () => {
    const { phone, runExtraction, expectedCsv } = await killDuringExtraction(
      ({ receivedCount }) => receivedCount > 500,
    );
    expect(listSessionRows(phone)).toMatchObject([
      { state: 'Failed', error: 'transferInterrupted', receivedCount: 399 },
    ]);
    expect(await readCsv(phone, await runExtraction({}, phone))).toBe(expectedCsv);
  });

  test('the files of a session in Building are built from the stored readings', async () => {
    const { phone, expectedCsv } = await killDuringExtraction(({ phase }) => phase === 'savingCsv');
    const [session] = listSessionRows(phone);
    expect([session.state, phone.gatt.loggers[0].connectionCount]).toEqual(['Complete', 0]);
    expect(await readCsv(phone, session)).toBe(expectedCsv);
  });
});

test('a second recovery in the same run leaves a live transfer alone', async () => {
  const { services, runExtraction } = await createExtractionFixture(1000);
  await recoverInterruptedWork(services);
  await runExtraction({ onProgress: runOnceAtCount(399, () => recoverInterruptedWork(services)) });
  expect(listExtractEvents(services).map(({ outcome }) => outcome)).toEqual(['started', 'success']);
});
