import { LOGGER_MAC } from '@/dev/fixtures/loggerRow';
import type { RawRecord } from '@/dev/simulator/loggerMemory';
import { extractLogger } from '@/src/features/extraction/services/extractLogger';

import { createPhoneWithLogger, listEvents } from './testSetup';
import { saveRemoteLoggers } from '../services/remoteLoggers';

const READINGS_PER_HOUR = 12;

/** Registers the logger, records 100 readings and extracts them. */
async function createPhoneAfterExtraction() {
  const phone = await createPhoneWithLogger();
  const { id } = await phone.runRegister();
  await phone.recordReadings(100);
  const { signal } = new AbortController();
  const session = await phone.clock.runUntilSettled(extractLogger(phone.services, id, { signal }));
  return { ...phone, session };
}

test('reports the count and times of readings that were never extracted', async () => {
  const { device, runRegister, recordReadings } = await createPhoneWithLogger();
  const firstTimeSec = device.getClockSec();
  await recordReadings(100);

  await expect(runRegister()).rejects.toMatchObject({
    code: 'eraseNotConfirmed',
    unsavedReadings: { count: 100, firstTimeSec, lastTimeSec: firstTimeSec + 99 * 300 },
  });
});

test('sends only read commands to a logger with unsaved readings', async () => {
  const { device, runRegister, recordReadings } = await createPhoneWithLogger();
  await recordReadings(100);

  await expect(runRegister()).rejects.toThrow();

  expect(device.commandLog.filter((command) => !command.startsWith('read'))).toEqual([]);
});

test('audits how many unsaved readings a confirmed erase destroys', async () => {
  const { services, runRegister, recordReadings } = await createPhoneWithLogger();
  await recordReadings(100);

  await runRegister({ isEraseConfirmed: true });

  expect(listEvents(services)[0]).toMatchObject({
    outcome: 'started',
    detail: { command: 'factoryReset', unsavedRecordCount: 100 },
  });
});

test('reports a low battery before the reset', async () => {
  const { device, runRegister } = await createPhoneWithLogger({ batteryPercent: 19 });

  await expect(runRegister()).rejects.toMatchObject({
    lowBatteryPercent: 19,
    unsavedReadings: null,
  });
  expect(device.commandLog).not.toContain('reset');
});

test('passes if an extraction reaches to within an hour of the last reading', async () => {
  const { runRegister, recordReadings } = await createPhoneAfterExtraction();
  await recordReadings(READINGS_PER_HOUR - 1);

  await expect(runRegister({ shouldReplace: true })).resolves.toBeDefined();
});

test('counts only the readings after the extraction', async () => {
  const { device, runRegister, recordReadings } = await createPhoneAfterExtraction();
  await recordReadings(2 * READINGS_PER_HOUR);

  await expect(runRegister({ shouldReplace: true })).rejects.toMatchObject({
    unsavedReadings: { count: 24, firstTimeSec: device.memory.records[100]?.[0] },
  });
});

test('does not rely on an extraction whose files are gone', async () => {
  const { services, runRegister } = await createPhoneAfterExtraction();
  services.files.contents.clear();

  await expect(runRegister({ shouldReplace: true })).rejects.toMatchObject({
    unsavedReadings: { count: 100 },
  });
});

test('does not rely on an extraction of an earlier trip', async () => {
  const { device, runRegister, recordReadings } = await createPhoneAfterExtraction();
  device.eraseRecords();
  await recordReadings(3);

  await expect(runRegister({ shouldReplace: true })).rejects.toMatchObject({
    unsavedReadings: { count: 3 },
  });
});

test('does not pass readings that were recorded after the clock restarted', async () => {
  const { device, runRegister, recordReadings } = await createPhoneAfterExtraction();
  device.replaceBattery();
  await recordReadings(50);

  await expect(runRegister({ shouldReplace: true })).rejects.toMatchObject({
    code: 'eraseNotConfirmed',
  });
});

test('does not pass on a blank last record, which has no time to compare', async () => {
  const { services, clock, device, runRegister, recordReadings } = await createPhoneWithLogger();
  const blankRecord: RawRecord = [0xffff_ffff, -1, -1];
  const { id } = await runRegister();
  await recordReadings(10);
  device.memory.records.push(blankRecord);
  const { signal } = new AbortController();
  await clock.runUntilSettled(extractLogger(services, id, { signal }));
  await recordReadings(100);
  device.memory.records.push(blankRecord);

  await expect(runRegister({ shouldReplace: true })).rejects.toMatchObject({
    code: 'eraseNotConfirmed',
  });
});

test("passes on another phone's synced extraction", async () => {
  const { device, session } = await createPhoneAfterExtraction();
  const { services, runRegister } = await createPhoneWithLogger({ memory: device.memory });
  const extraction = {
    shipmentId: session.shipmentId,
    firstRecordHex: session.firstRecordHex ?? '',
    lastRecordTimeSec: session.lastRecordTimeSec ?? 0,
  };
  saveRemoteLoggers(services, [{ mac: LOGGER_MAC, registration: null, extraction }]);

  await expect(runRegister()).resolves.toMatchObject({ status: 'Deployed' });
});
