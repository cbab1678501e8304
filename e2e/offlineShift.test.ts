import { listAllEvents } from '@/dev/fixtures/auditTrail';
import { TEST_LOGINS } from '@/dev/testLogins';
import { LIMIT_PRESETS } from '@/src/domain/limits';
import { MS_PER_DAY } from '@/src/domain/units';
import { verifyChain } from '@/src/features/audit/services/chainVerification';
import { ensureInstallation } from '@/src/features/audit/services/installations';
import { getCurrentUser, isSignInRequired } from '@/src/features/auth/services/currentUser';
import { signIn } from '@/src/features/auth/services/signIn';
import { signOut } from '@/src/features/auth/services/signOut';
import { writeToken } from '@/src/features/auth/services/tokenStore';
import { receiveLogger } from '@/src/features/loggers/services/receiveLogger';
import { removeLogger } from '@/src/features/loggers/services/removeLogger';
import { saveSettings } from '@/src/features/settings/services/settingsStore';
import { runSync } from '@/src/features/uploads/services/syncWorker';
import { countUnsent } from '@/src/features/uploads/services/uploadQueue';

import { FieldPhone } from './support/FieldPhone';
import { expectSameEvents, queryServer, verifyServerChains } from './support/serverData';
import { setUpTestServer } from './support/testServer';

const NOTHING_UNSENT = { fileCount: 0, failedFileCount: 0, recordCount: 0, refusedRecordCount: 0 };

const server = setUpTestServer();
let phone;

beforeEach(async () => {
  phone = await FieldPhone.signIn(server);
});

test('after a shift offline, the server holds exactly the events of the phone', async () => {
  phone.services.network.setConnected(false);
  await phone.restart();
  const session = await phone.completeTrip('SHP-1');
  removeLogger(phone.services, session.loggerId);
  await saveSettings(phone.services, { reportTitle: 'Kühlkette Süd' });
  await phone.restart();

  phone.services.network.setConnected(true);
  await runSync(phone.services);

  const events = listAllEvents(phone.services);
  const successes = events.filter(({ outcome }) => outcome === 'success');
  expect([...new Set(successes.map(({ type }) => type))]).toEqual([
    'signIn',
    'reset',
    'register',
    'extract',
    'export',
    'remove',
    'settings',
    'upload',
  ]);
  expectSameEvents(server, phone.services);
  expect(await verifyServerChains(server)).toContain(
    `${ensureInstallation(phone.services).id}: valid, ${events.length} events\n`,
  );
  expect((await verifyChain(phone.services)).defect).toBeNull();
  expect(countUnsent(phone.services)).toEqual(NOTHING_UNSENT);
});

test('work after an offline shift change is sent later, under the user who did it', async () => {
  await signIn(phone.services, TEST_LOGINS.destination);
  phone.services.network.setConnected(false);
  await signOut(phone.services, { unsentFileCount: 0 });
  await signIn(phone.services, TEST_LOGINS.operator);
  const session = await phone.completeTrip('SHP-2');

  phone.services.network.setConnected(true);
  await signIn(phone.services, TEST_LOGINS.destination);
  await runSync(phone.services);

  expect(queryServer(server, `SELECT user_email FROM sessions WHERE id = '${session.id}'`)).toEqual(
    [{ user_email: TEST_LOGINS.operator.email }],
  );
  expectSameEvents(server, phone.services);
});

test('a rejected token holds the work back only until the next sign-in', async () => {
  await writeToken(phone.services, getCurrentUser(phone.services).id, 'expired-token');
  await runSync(phone.services);
  expect(isSignInRequired(phone.services)).toBe(true);
  await phone.completeTrip('SHP-3');

  await signIn(phone.services, TEST_LOGINS.operator);
  await runSync(phone.services);

  expect(countUnsent(phone.services)).toEqual(NOTHING_UNSENT);
});

test('the worker renews a token that is a day old', async () => {
  await phone.services.clock.advance(MS_PER_DAY);

  await runSync(phone.services);

  expect(getCurrentUser(phone.services).tokenIssuedAt).toBe('2026-01-02T00:00:00.000Z');
});

test('the server refuses a wrong password', async () => {
  const credentials = { ...TEST_LOGINS.supervisor, password: 'wrong' };

  await expect(signIn(phone.services, credentials)).rejects.toMatchObject({
    code: 'invalidCredentials',
  });
});

test('a synced registration lets another phone receive the logger offline', async () => {
  const logger = phone.addLogger();
  await phone.register(logger, 'SHP-4', { limits: LIMIT_PRESETS.frozen });
  await phone.syncRecords();
  const destination = await FieldPhone.signIn(server, TEST_LOGINS.destination);
  await destination.syncRecords();
  destination.services.network.setConnected(false);
  destination.services.gatt.addLogger({ mac: logger.options.mac, memory: logger.memory });

  const request = { macLabel: logger.options.mac, shipmentLabel: 'SHP-4' };
  const { signal } = new AbortController();
  const row = await destination.runUntilSettled(
    receiveLogger(destination.services, request, { signal }),
  );

  expect(row).toMatchObject({
    limits: LIMIT_PRESETS.frozen,
    deployedByEmail: TEST_LOGINS.operator.email,
  });
});

test('a synced extraction lets another phone erase the logger without a warning', async () => {
  const logger = phone.addLogger();
  const loggerRow = await phone.register(logger, 'SHP-5');
  await phone.recordTrip(logger);
  await phone.extract(loggerRow);
  await phone.syncRecords();
  const other = await FieldPhone.signIn(server, TEST_LOGINS.destination);
  other.services.gatt.addLogger({ mac: logger.options.mac, memory: logger.memory });
  await expect(other.register(logger, 'SHP-6')).rejects.toMatchObject({
    code: 'eraseNotConfirmed',
  });

  await other.syncRecords();

  expect((await other.register(logger, 'SHP-6')).status).toBe('Deployed');
});
