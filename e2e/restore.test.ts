import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeFileStore } from '@/dev/fakes/FakeFileStore';
import { addEvents, listAllEvents } from '@/dev/fixtures/auditTrail';
import { TEST_LOGINS } from '@/dev/testLogins';
import { verifyChain } from '@/src/features/audit/services/chainVerification';
import { ensureInstallation } from '@/src/features/audit/services/installations';
import { getTrailSummary } from '@/src/features/audit/services/listEvents';
import { signIn } from '@/src/features/auth/services/signIn';
import { listSessionFiles } from '@/src/features/exports/services/exportFileRows';
import { removeLogger } from '@/src/features/loggers/services/removeLogger';
import { runSync } from '@/src/features/uploads/services/syncWorker';
import { countUnsent } from '@/src/features/uploads/services/uploadQueue';

import { FieldPhone } from './support/FieldPhone';
import {
  backUpServer,
  expectSameEvents,
  listServerEvents,
  queryServer,
  verifyServerChains,
} from './support/serverData';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();
let phone;

beforeEach(async () => {
  phone = await FieldPhone.signIn(server);
});

/** Returns a function that restores the phone. A backup has no secure store, so the user signs in. */
function backUpPhone() {
  const { clock, files, sqlite } = phone.services;
  const backup = {
    databaseBytes: sqlite.export(),
    files: new FakeFileStore(new Map(files.contents)),
  };
  return async function restorePhone() {
    phone.services = await createNodeServices(clock, backup);
    phone.services.http.connectToServer(server.baseUrl);
    await signIn(phone.services, TEST_LOGINS.operator);
  };
}

describe('after the phone is restored from a backup', () => {
  let oldInstallation;
  let lostEvents;

  beforeEach(async () => {
    await phone.syncRecords();
    const restorePhone = backUpPhone();
    oldInstallation = ensureInstallation(phone.services);
    addEvents(phone.services, 5);
    await phone.syncRecords();
    lostEvents = listAllEvents(phone.services).slice(oldInstallation.lastSequence);

    await restorePhone();
    await phone.syncRecords();
  });

  test('the server keeps both the lost events and those that reused their numbers', () => {
    const expectedIds = [...listAllEvents(phone.services), ...lostEvents].map(({ id }) => id);

    const serverIds = listServerEvents(server, phone.services).map(({ id }) => id);

    expect(serverIds.sort()).toEqual(expectedIds.sort());
  });

  test('the phone names the first event that it lacks', async () => {
    expect(getTrailSummary(phone.services).firstMissingSequence).toBe(lostEvents[0].sequence);
    expect((await verifyChain(phone.services)).defect).toBeNull();
  });

  test('new events form a valid chain under a new installation id and the same key', async () => {
    addEvents(phone.services, 2);

    await phone.syncRecords();

    const { id, key } = ensureInstallation(phone.services);
    expect(id).not.toBe(oldInstallation.id);
    expect(key).toBe(oldInstallation.key);
    expect(await verifyServerChains(server)).toContain(`${id}: valid, 2 events\n`);
  });

  test('the next sync sends nothing again', async () => {
    const paths = phone.recordRequestPaths();

    await phone.syncRecords();

    expect(paths).toEqual(['/sync/state', '/sync/logger-feed']);
  });
});

test('a change on a restored phone replaces a higher revision from before the restore', async () => {
  const logger = phone.addLogger();
  const loggerRow = await phone.register(logger);
  const restorePhone = backUpPhone();
  await phone.recordTrip(logger);
  await phone.extract(loggerRow);
  await phone.extract(loggerRow);
  await phone.syncRecords();
  await restorePhone();

  removeLogger(phone.services, loggerRow.id);
  await phone.syncRecords();

  const query = `SELECT record->>'status' AS status FROM loggers WHERE id = '${loggerRow.id}'`;
  expect(queryServer(server, query)).toEqual([{ status: 'Removed' }]);
});

test('after the server is restored from a backup, one sync returns all that it lost', async () => {
  await runSync(phone.services);
  const restoreServer = backUpServer(server);
  const session = await phone.completeTrip('SHP-1');
  await runSync(phone.services);
  await restoreServer();
  expect(listServerEvents(server, phone.services)).toHaveLength(2);

  await runSync(phone.services);

  const files = listSessionFiles(phone.services, session.id);
  expect(
    queryServer(
      server,
      `SELECT uploads.kind, uploads.sha256 FROM uploads
       JOIN sessions ON sessions.id = uploads.session_id
       JOIN loggers ON loggers.id = '${session.loggerId}'
       WHERE sessions.id = '${session.id}' ORDER BY uploads.kind`,
    ),
  ).toEqual(files.map(({ kind, sha256 }) => ({ kind, sha256 })));
  expectSameEvents(server, phone.services);
  expect(countUnsent(phone.services)).toMatchObject({ fileCount: 0, recordCount: 0 });
}, 120_000);
