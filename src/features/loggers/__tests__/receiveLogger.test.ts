import { addLoggerRow, LOGGER_LABEL, LOGGER_MAC, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import { addRemoteRegistration } from '@/dev/fixtures/remoteRegistration';
import { LIMIT_PRESETS } from '@/src/domain/limits';

import { createPhoneWithLogger, listLoggerRows, summarizeEvents } from './testSetup';
import { lookUpRegistration } from '../services/knownRegistration';
import { findActiveLogger } from '../services/loggerRows';
import { receiveLogger, type ReceiveRequest } from '../services/receiveLogger';
import { removeLogger } from '../services/removeLogger';

const { chilled, frozen } = LIMIT_PRESETS;

async function createDestinationPhone() {
  const phone = await createPhoneWithLogger({ intervalSec: 600 });
  phone.services.network.setConnected(false);

  function runReceive(request: Partial<ReceiveRequest> = {}) {
    const labels = { macLabel: LOGGER_LABEL, shipmentLabel: SHIPMENT_ID };
    const { signal } = new AbortController();
    return phone.clock.runUntilSettled(
      receiveLogger(phone.services, { ...labels, ...request }, { signal }),
    );
  }
  return { ...phone, runReceive };
}

test("saves an unknown logger offline, with the chosen limits and the logger's interval", async () => {
  const { services, runReceive } = await createDestinationPhone();

  const logger = await runReceive({ limits: frozen });

  expect(logger).toMatchObject({
    status: 'Registered',
    source: 'receive',
    intervalSec: 600,
    limits: frozen,
    deployedAt: null,
  });
  expect(summarizeEvents(services)).toEqual(['receive success']);
});

test('writes nothing to the logger', async () => {
  const { device, runReceive, recordReadings } = await createDestinationPhone();
  await recordReadings(10);
  device.setClockSec(1000);
  const memoryBefore = JSON.stringify(device.memory);

  await runReceive({ limits: chilled });

  expect(JSON.stringify(device.memory)).toBe(memoryBefore);
});

test('requires limits if no registration is known', async () => {
  const { runReceive } = await createDestinationPhone();

  await expect(runReceive()).rejects.toMatchObject({ code: 'limitsRequired' });
});

test('takes the limits and the start from a synced registration', async () => {
  const { services, runReceive } = await createDestinationPhone();
  const registration = addRemoteRegistration(services, { limits: frozen });

  await expect(runReceive({ limits: chilled })).resolves.toMatchObject({
    limits: frozen,
    deployedAt: registration.registeredAt,
    deployedByEmail: registration.registeredByEmail,
  });
});

test("knows this phone's registration after its row was removed", async () => {
  const { services, runReceive } = await createDestinationPhone();
  const { id, deployedAt } = addLoggerRow(services, { limits: frozen });
  removeLogger(services, id);

  await expect(runReceive()).resolves.toMatchObject({ limits: frozen, deployedAt });
});

test('ignores a registration for another shipment', async () => {
  const { services, runReceive } = await createDestinationPhone();
  addRemoteRegistration(services, { shipmentId: 'SHP-OTHER', limits: frozen });

  await expect(runReceive({ limits: chilled })).resolves.toMatchObject({
    shipmentId: SHIPMENT_ID,
    limits: chilled,
    deployedAt: null,
  });
});

test('lookUpRegistration points out a later registration for another shipment', async () => {
  const { services } = await createDestinationPhone();
  addLoggerRow(services, { registeredAt: '2025-11-01T00:00:00.000Z' });
  addRemoteRegistration(services, { shipmentId: 'SHP-OTHER' });

  expect(lookUpRegistration(services, LOGGER_MAC, SHIPMENT_ID).otherShipmentId).toBe('SHP-OTHER');
});

test('returns the listed row when the same trip is received again', async () => {
  const { services, runReceive } = await createDestinationPhone();
  const logger = await runReceive({ limits: chilled });

  await runReceive({ limits: chilled });

  expect(listLoggerRows(services)).toEqual([logger]);
});

test('replaces the listed row of an earlier shipment', async () => {
  const { services, runReceive } = await createDestinationPhone();
  addLoggerRow(services, { shipmentId: 'SHP-OLD' });

  const logger = await runReceive({ limits: chilled });

  expect(findActiveLogger(services, LOGGER_MAC)).toEqual(logger);
  expect(summarizeEvents(services)).toEqual(['remove success', 'receive success']);
});

test('saves only a failure event if the logger is not found', async () => {
  const { services, device, runReceive } = await createDestinationPhone();
  device.faults.isOutOfRange = true;

  await expect(runReceive({ limits: chilled })).rejects.toMatchObject({ code: 'loggerNotFound' });

  expect(listLoggerRows(services)).toEqual([]);
  expect(summarizeEvents(services)).toEqual(['receive failure']);
});
