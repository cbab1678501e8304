import { AppError } from '@/src/domain/errors';
import { estimateRemainingSec } from '@/src/domain/extractionProgress';
import { getLogger } from '@/src/features/loggers/services/loggerRows';
import { sleep } from '@/src/services/platform/clock';

import {
  createExtractionFixture,
  listExtractEvents,
  listSessionRows,
  readCsv,
  runOnceAtCount,
} from './extractionFixture';
import { joinExtraction } from '../services/extractionRuns';

test('acceptance check 5: 56,000 records give a CSV of 56,001 lines', async () => {
  const { services, runExtraction, expectedCsv } = await createExtractionFixture(56_000);
  const session = await runExtraction();
  const csv = await readCsv(services, session);

  expect(session).toMatchObject({ state: 'Complete', receivedCount: 56_000 });
  expect(csv.trimEnd().split('\n')).toHaveLength(56_001);
  expect(csv === expectedCsv).toBe(true);
});

test('acceptance check 11: no session is created while Bluetooth is off', async () => {
  const { services, runExtraction } = await createExtractionFixture(10);
  services.bluetooth.setStatus('poweredOff');
  await expect(runExtraction()).rejects.toMatchObject({ code: 'bluetoothUnavailable' });
  expect(listSessionRows(services)).toEqual([]);
});

test.each([0, 1, 199, 200, 201, 399, 400])('%s records are extracted exactly', async (count) => {
  const { services, runExtraction, expectedCsv } = await createExtractionFixture(count);
  expect(await readCsv(services, await runExtraction())).toBe(expectedCsv);
});

test('a logger with 60,000 records is not truncated', async () => {
  const { runExtraction } = await createExtractionFixture(60_000);
  expect(await runExtraction()).toMatchObject({ expectedCount: 60_000, receivedCount: 60_000 });
});

test('a count above 1,000,000 is refused', async () => {
  const { device, runExtraction } = await createExtractionFixture(0);
  device.memory.records.length = 1_000_001;
  await expect(runExtraction()).rejects.toMatchObject({ code: 'loggerRecordCountInvalid' });
});

test('the session takes the interval, the details and the clock from the logger', async () => {
  const { device, runExtraction } = await createExtractionFixture(3, { batteryPercent: 64 });
  Object.assign(device.memory, { intervalSec: 600, clockOffsetSec: 480 });
  const session = await runExtraction();
  expect(session).toMatchObject({ intervalSec: 600, firmware: 'V6.74', batteryPercent: 64 });
  expect(session.loggerClockSec - session.phoneClockSec).toBe(480);
});

test('an extraction only reads, and then disconnects', async () => {
  const { device, runExtraction } = await createExtractionFixture(3);
  await runExtraction();
  expect(new Set(device.commandLog)).toEqual(new Set(['readSettings', 'readCount', 'readRecords']));
  expect(device.isConnected).toBe(false);
});

test('an extraction is audited and marks the logger Extracted', async () => {
  const { services, row, runExtraction } = await createExtractionFixture(3);
  await runExtraction();
  expect(listExtractEvents(services)).toEqual([
    { outcome: 'started', isResume: false },
    { outcome: 'success', expectedCount: 3, receivedCount: 3 },
  ]);
  expect(getLogger(services, row.id).status).toBe('Extracted');
});

test('records that the logger writes during the transfer are left out', async () => {
  const { services, device, runExtraction, expectedCsv } = await createExtractionFixture(500);
  const session = await runExtraction({
    onProgress: runOnceAtCount(200, () => device.recordTrip(5)),
  });
  expect(await readCsv(services, session)).toBe(expectedCsv);
});

test('progress passes through each phase in order', async () => {
  const { runExtraction } = await createExtractionFixture(500);
  const phases = new Set();
  await runExtraction({ onProgress: ({ phase }) => phases.add(phase) });
  expect([...phases]).toEqual([
    'searching',
    'connecting',
    'transferring',
    'savingCsv',
    'buildingPdf',
  ]);
});

test('the time left at the half-way point matches the time that the rest takes', async () => {
  const { clock, runExtraction } = await createExtractionFixture(6000, {
    connectionIntervalMs: 30,
  });
  const samples = [];
  await runExtraction({
    onProgress: (progress) => samples.push({ ...progress, timeMs: clock.getTimeMs() }),
  });
  const middle = samples.find(({ receivedCount }) => receivedCount >= 3000);
  const end = samples.find(({ receivedCount }) => receivedCount === 6000);
  expect(estimateRemainingSec(middle)).toBe(Math.ceil((end.timeMs - middle.timeMs) / 1000));
});

describe('disk writes', () => {
  function delayWrites({ clock, files }, delayMs) {
    const writeBytes = files.writeBytes.bind(files);
    files.writeBytes = (path, bytes) => sleep(clock, delayMs).then(() => writeBytes(path, bytes));
  }

  test('the next page does not wait for a slow disk', async () => {
    const { services, runExtraction, expectedCsv } = await createExtractionFixture(1000);
    delayWrites(services, 5000);
    let storedCount = null;
    const readStoredCount = () => (storedCount = listSessionRows(services)[0].receivedCount);
    const session = await runExtraction({ onProgress: runOnceAtCount(1000, readStoredCount) });
    expect(storedCount).toBe(0);
    expect(await readCsv(services, session)).toBe(expectedCsv);
  });

  test('Cancel during a write leaves no chunk file', async () => {
    const { services, clock, runExtraction } = await createExtractionFixture(1000);
    delayWrites(services, 500);
    const controller = new AbortController();
    const onProgress = runOnceAtCount(399, () => controller.abort());
    await expect(runExtraction({ signal: controller.signal, onProgress })).rejects.toThrow();
    await clock.advance(5000);
    expect(services.files.contents.size).toBe(0);
  });

  test('a full disk fails the transfer, and Resume completes it once there is space', async () => {
    const { services, runExtraction, expectedCsv } = await createExtractionFixture(1000);
    const onProgress = runOnceAtCount(500, () => (services.files.capacityBytes = 0));
    await expect(runExtraction({ onProgress })).rejects.toMatchObject({ code: 'storageFull' });
    expect(listSessionRows(services)).toMatchObject([{ state: 'Failed', receivedCount: 399 }]);
    services.files.capacityBytes = 1e9;
    expect(await readCsv(services, await runExtraction())).toBe(expectedCsv);
  });

  test('after a full disk during Building, Retry needs neither the logger nor Bluetooth', async () => {
    const { services, runExtraction, expectedCsv } = await createExtractionFixture(1000);
    function fillDiskBeforeCsv({ phase }) {
      services.files.capacityBytes = phase === 'savingCsv' ? 0 : 1e9;
    }
    await expect(runExtraction({ onProgress: fillDiskBeforeCsv })).rejects.toMatchObject({
      code: 'storageFull',
    });
    services.files.capacityBytes = 1e9;
    services.bluetooth.setStatus('poweredOff');
    expect(await readCsv(services, await runExtraction())).toBe(expectedCsv);
  });
});

describe('an abort', () => {
  async function abortAtCount(receivedCount, reason) {
    const fixture = await createExtractionFixture(1000);
    const controller = new AbortController();
    const onProgress = runOnceAtCount(receivedCount, () => controller.abort(reason));
    await expect(
      fixture.runExtraction({ signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({
      code: 'operationCancelled',
    });
    return fixture;
  }

  test('cancels the session and discards its readings', async () => {
    const { services } = await abortAtCount(399);
    expect(listSessionRows(services)).toMatchObject([{ state: 'Cancelled', receivedCount: 0 }]);
    expect(listExtractEvents(services).at(-1)).toMatchObject({
      outcome: 'cancelled',
      receivedCount: 399,
    });
  });

  test('with the reason transferStopped keeps the readings', async () => {
    const { services } = await abortAtCount(399, new AppError('transferStopped', 'Stopped'));
    expect(listSessionRows(services)).toMatchObject([
      { state: 'Failed', error: 'transferStopped', receivedCount: 399 },
    ]);
  });

  test('acts at once while the logger is silent', async () => {
    const { clock, device, runExtraction } = await createExtractionFixture(1000);
    device.faults.silentAtFraction = 0.5;
    const controller = new AbortController();
    clock.setTimer(() => controller.abort(), 5000);
    const startMs = clock.getTimeMs();
    await expect(runExtraction({ signal: controller.signal })).rejects.toThrow();
    expect([clock.getTimeMs() - startMs, device.isConnected]).toEqual([5000, false]);
  });
});

describe('joinExtraction', () => {
  test('Extract tapped twice gives one session', async () => {
    const { services, clock, row } = await createExtractionFixture(500);
    const firstRun = joinExtraction(services, row.id);
    expect(joinExtraction(services, row.id)).toBe(firstRun);
    await clock.advance(5000);
    expect(listSessionRows(services)).toMatchObject([{ state: 'Complete' }]);
  });

  test('a fast link publishes its count about four times a second', async () => {
    const { services, clock, row } = await createExtractionFixture(20_000);
    const { store } = joinExtraction(services, row.id);
    await clock.advance(1000);
    const listener = jest.fn();
    store.subscribe(listener);
    await clock.advance(1024);
    expect(listener).toHaveBeenCalledTimes(4);
  });

  test('a start right after a stop resumes the same session', async () => {
    const { services, clock, row } = await createExtractionFixture(2000, {
      connectionIntervalMs: 30,
    });
    const firstRun = joinExtraction(services, row.id);
    await clock.advance(2000);
    firstRun.stopTransfer();
    joinExtraction(services, row.id);
    await clock.advance(10_000);
    expect(listSessionRows(services)).toMatchObject([{ state: 'Complete', receivedCount: 2000 }]);
  });
});
