import { addLoggerRow, LOGGER_MAC } from '@/dev/fixtures/loggerRow';

import { createPhoneWithLogger, listEvents } from './testSetup';
import { runWithLoggerLock } from '../services/loggerLock';
import {
  getLogger,
  listActiveLoggers,
  listUnsyncedLoggers,
  markLoggerExtracted,
  markLoggerSynced,
} from '../services/loggerRows';
import { removeLogger } from '../services/removeLogger';

const EXTRACTED_AT = '2026-01-02T00:00:00.000Z';

test.each(['shp-204', '1c:d6', '1CD6A6', '1c-d6-a6'])(
  'the search %j finds a logger',
  async (search) => {
    const { services } = await createPhoneWithLogger();
    const logger = addLoggerRow(services);
    addLoggerRow(services, { mac: 'BC:57:29:00:00:01', shipmentId: 'AWB-1' });

    expect(listActiveLoggers(services, { search, limit: 10 })).toEqual([logger]);
  },
);

test('a row that changed while it was being sent stays unsynced', async () => {
  const { services } = await createPhoneWithLogger();
  const { id, revision } = addLoggerRow(services);

  markLoggerExtracted(services, id, EXTRACTED_AT);
  markLoggerSynced(services, id, revision);

  expect(listUnsyncedLoggers(services, 10)).toMatchObject([{ id, status: 'Extracted' }]);
});

test('an extraction that finishes after Remove does not list the logger again', async () => {
  const { services } = await createPhoneWithLogger();
  const { id } = addLoggerRow(services);
  removeLogger(services, id);

  markLoggerExtracted(services, id, EXTRACTED_AT);

  expect(getLogger(services, id).status).toBe('Removed');
});

test('removeLogger audits once that the logger was never extracted', async () => {
  const { services } = await createPhoneWithLogger();
  const { id } = addLoggerRow(services);

  removeLogger(services, id);
  removeLogger(services, id);

  expect(listEvents(services)).toMatchObject([
    { type: 'remove', loggerId: id, detail: { reason: 'manual', wasExtracted: false } },
  ]);
});

test('removeLogger refuses a logger on which an operation is running', async () => {
  const { services } = await createPhoneWithLogger();
  const { id } = addLoggerRow(services);

  const removal = runWithLoggerLock(services, LOGGER_MAC, async () => removeLogger(services, id));

  await expect(removal).rejects.toMatchObject({ code: 'loggerInUse' });
});

test('runWithLoggerLock releases the lock after a failure', async () => {
  const { services } = await createPhoneWithLogger();
  const failure = runWithLoggerLock(services, LOGGER_MAC, () => Promise.reject(new Error('work')));
  await expect(failure).rejects.toThrow('work');

  await expect(runWithLoggerLock(services, LOGGER_MAC, async () => 1)).resolves.toBe(1);
});
