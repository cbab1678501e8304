import { addLoggerRow, LOGGER_LABEL, LOGGER_MAC } from '@/dev/fixtures/loggerRow';
import { LIMIT_PRESETS } from '@/src/domain/limits';

import { createPhoneWithLogger, listEvents, listLoggerRows, summarizeEvents } from './testSetup';
import { saveLoggerPassword } from '../services/loggerConnection';
import { findActiveLogger, getLogger } from '../services/loggerRows';

describe('a successful registration', () => {
  test('saves the logger as Deployed', async () => {
    const { services, user, runRegister } = await createPhoneWithLogger();

    const logger = await runRegister({ shipmentLabel: 'shp-7\r\n', limits: LIMIT_PRESETS.frozen });

    expect(listLoggerRows(services)).toEqual([logger]);
    expect(logger).toMatchObject({
      mac: LOGGER_MAC,
      serial: '633640',
      shipmentId: 'SHP-7',
      status: 'Deployed',
      source: 'register',
      limits: LIMIT_PRESETS.frozen,
      deployedAt: logger.registeredAt,
      deployedByEmail: user.email,
    });
  });

  test('leaves the logger empty, recording at the interval, with its clock set', async () => {
    const { device, runRegister, recordReadings } = await createPhoneWithLogger();
    await recordReadings(10);
    device.setClockSec(0);

    await runRegister({ intervalSec: 60, isEraseConfirmed: true });

    expect(device.memory).toMatchObject({
      records: [],
      intervalSec: 60,
      temperatureThreshold: 0,
      isPowerButtonDisabled: true,
      clockOffsetSec: 0,
    });
    expect(device.isConnected).toBe(false);
  });

  test('audits each destructive command and then the registration', async () => {
    const { services, runRegister } = await createPhoneWithLogger();

    await runRegister();

    expect(summarizeEvents(services)).toEqual([
      'factoryReset started',
      'factoryReset success',
      'erase started',
      'erase success',
      'register success',
    ]);
  });

  test('keeps the raw text of both labels in the audit event', async () => {
    const { services, runRegister } = await createPhoneWithLogger();

    await runRegister({ shipmentLabel: ']C1DR5951' });

    expect(listEvents(services).at(-1)).toMatchObject({
      shipmentId: 'DR5951',
      detail: { rawShipmentLabel: ']C1DR5951', rawMacLabel: LOGGER_LABEL },
    });
  });

  test('erases again, with its own audit events, if the logger recorded before the interval was set', async () => {
    const { services, device, runRegister } = await createPhoneWithLogger();

    await runRegister(
      {},
      { onProgress: ({ step }) => step === 'interval' && device.recordTrip(1) },
    );

    expect(device.memory.records).toEqual([]);
    expect(summarizeEvents(services).filter((event) => event === 'erase started')).toHaveLength(2);
  });

  test.each([
    ['takes 15 s to restart', { rebootDurationMs: 15_000 }],
    ['refuses the optional settings', { acceptsOptionalSettings: false }],
    ['records right after an erase', { recordsRightAfterErase: true }],
    ['has the smallest MTU', { mtu: 23 }],
  ])('is possible with a logger that %s', async (_, setup) => {
    const { runRegister } = await createPhoneWithLogger(setup);

    await expect(runRegister()).resolves.toMatchObject({ status: 'Deployed' });
  });
});

test.each([
  ['reset', 'factoryReset started'],
  ['erase', 'erase started'],
])('the %s command is audited before the logger receives it', async (command, expectedEvent) => {
  const { services, device, runRegister } = await createPhoneWithLogger();
  const lastEventByCommand = new Map();
  jest.spyOn(device.commandLog, 'push').mockImplementation((receivedCommand) => {
    return lastEventByCommand.set(receivedCommand, summarizeEvents(services).at(-1)).size;
  });

  await runRegister();

  expect(lastEventByCommand.get(command)).toBe(expectedEvent);
});

describe('a failed registration', () => {
  test.each([
    ['a refused reset', { rejectedCommands: ['reset' as const] }],
    ['a refused erase', { rejectedCommands: ['erase' as const] }],
    ['an ignored erase', { ignoresErase: true }],
  ])('writes no interval and saves no row after %s', async (_, faults) => {
    const { services, device, runRegister, recordReadings } = await createPhoneWithLogger();
    await recordReadings(10);
    Object.assign(device.faults, faults);

    await expect(runRegister({ isEraseConfirmed: true })).rejects.toThrow();

    expect(device.commandLog).not.toContain('writeSettings');
    expect(listLoggerRows(services)).toEqual([]);
  });

  test('is audited with the steps that ran', async () => {
    const { services, device, runRegister } = await createPhoneWithLogger();
    device.faults.rejectedCommands = ['erase'];

    await expect(runRegister()).rejects.toThrow();

    expect(summarizeEvents(services).slice(-2)).toEqual(['erase failure', 'register failure']);
    expect(listEvents(services).at(-1)?.detail).toMatchObject({
      errorCode: 'loggerRejectedCommand',
      completedSteps: ['connect', 'factoryReset'],
    });
  });

  test('results if the interval does not read back', async () => {
    const { runRegister } = await createPhoneWithLogger({ ignoresInterval: true });

    await expect(runRegister({ intervalSec: 60 })).rejects.toMatchObject({
      code: 'loggerSettingsMismatch',
    });
  });

  test('results if the clock does not read back', async () => {
    const { device, runRegister } = await createPhoneWithLogger();

    const registration = runRegister(
      {},
      { onProgress: ({ step }) => step === 'clock' && device.setClockSec(0) },
    );

    await expect(registration).rejects.toMatchObject({ code: 'loggerClockNotSet' });
  });

  test.each(['beacon', 'foreignDevice'] as const)('changes nothing on a %s', async (kind) => {
    const { device, runRegister } = await createPhoneWithLogger({ kind });

    await expect(runRegister()).rejects.toMatchObject({ code: 'notALogger' });

    expect(device.commandLog).not.toContain('reset');
  });

  test('sends no command to a logger with another MAC', async () => {
    const { services, device, runRegister } = await createPhoneWithLogger({
      mac: 'BC:57:29:00:00:01',
    });
    services.gatt.isDeviceIdMac = false;

    await expect(runRegister()).rejects.toThrow();

    expect(device.commandLog).toEqual([]);
  });

  test('rejects an interval that is not offered', async () => {
    const { runRegister } = await createPhoneWithLogger();

    await expect(runRegister({ intervalSec: 45 })).rejects.toMatchObject({
      code: 'intervalUnsupported',
    });
  });

  test('is audited as cancelled after an abort', async () => {
    const { services, runRegister } = await createPhoneWithLogger();
    const controller = new AbortController();

    const registration = runRegister(
      {},
      {
        signal: controller.signal,
        onProgress: ({ step }) => step === 'erase' && controller.abort(),
      },
    );

    await expect(registration).rejects.toMatchObject({ code: 'operationCancelled' });
    expect(summarizeEvents(services).at(-1)).toBe('register cancelled');
  });
});

describe('a MAC that Devices lists already', () => {
  test('is rejected before connecting', async () => {
    const { services, device, runRegister } = await createPhoneWithLogger();
    addLoggerRow(services);

    await expect(runRegister({ macLabel: LOGGER_MAC.toLowerCase() })).rejects.toMatchObject({
      code: 'alreadyRegistered',
    });
    expect(device.connectionCount).toBe(0);
  });

  test('is replaced on request', async () => {
    const { services, runRegister } = await createPhoneWithLogger();
    const previousLogger = addLoggerRow(services, { shipmentId: 'SHP-OLD' });

    const logger = await runRegister({ shouldReplace: true });

    expect(findActiveLogger(services, LOGGER_MAC)).toEqual(logger);
    expect(getLogger(services, previousLogger.id).status).toBe('Removed');
    expect(listEvents(services).at(-2)).toMatchObject({
      type: 'remove',
      shipmentId: 'SHP-OLD',
      detail: { reason: 'replaced' },
    });
  });

  test('stays listed if its replacement fails', async () => {
    const { services, device, runRegister } = await createPhoneWithLogger();
    const previousLogger = addLoggerRow(services);
    device.faults.isOutOfRange = true;

    await expect(runRegister({ shouldReplace: true })).rejects.toThrow();

    expect(listLoggerRows(services)).toEqual([previousLogger]);
  });
});

describe('a logger with a changed password', () => {
  test('is refused without it', async () => {
    const { runRegister } = await createPhoneWithLogger({ password: 'dock-4711' });

    await expect(runRegister()).rejects.toMatchObject({ code: 'loggerPasswordWrong' });
  });

  test.each([true, false])(
    'is registered with the stored one, with resetRestoresPassword %s',
    async (resetRestoresPassword) => {
      const { services, runRegister } = await createPhoneWithLogger({
        password: 'dock-4711',
        resetRestoresPassword,
      });
      await saveLoggerPassword(services, LOGGER_MAC, 'dock-4711');

      await expect(runRegister()).resolves.toMatchObject({ status: 'Deployed' });
    },
  );
});
