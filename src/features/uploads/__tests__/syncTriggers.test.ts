import { restartApp } from '@/dev/fakes/createNodeServices';
import { acceptUpload, dropConnection, respondWithError } from '@/dev/fakes/FakeUploadServer';
import { addLoggerRow } from '@/dev/fixtures/loggerRow';
import { addQueuedFile } from '@/dev/fixtures/queuedFile';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/src/domain/units';
import { getExportFile } from '@/src/features/exports/services/exportFileRows';

import { listUploadEvents, setUpQueue } from './setUpQueue';
import { startSyncTriggers } from '../services/syncTriggers';

const failWith = (lastError) => ({ uploadState: 'Failed', attempts: 10, lastError });
const countRuns = (server) => server.paths.filter((path) => path === '/sync/state').length;

async function startTriggers(services) {
  const stop = startSyncTriggers(services);
  await services.clock.advance(5000);
  return stop;
}

async function reconnect(services) {
  services.network.setConnected(false);
  services.network.setConnected(true);
  await services.clock.advance(5000);
}

test('app start uploads a waiting file', async () => {
  const { services, getFile } = await setUpQueue();

  await startTriggers(services);

  expect(getFile().uploadState).toBe('Uploaded');
});

test('a file that waited a day offline uploads on network return, at its first attempt', async () => {
  const { clock, services, server, getFile } = await setUpQueue();
  services.network.setConnected(false);
  await startTriggers(services);
  await clock.advance(MS_PER_DAY);

  await reconnect(services);

  expect(getFile()).toMatchObject({ uploadState: 'Uploaded', attempts: 0 });
  expect(server.uploads).toHaveLength(1);
});

test('a return to the foreground starts a run', async () => {
  const { clock, services, server } = await setUpQueue({ uploadState: 'Uploaded' });
  await startTriggers(services);

  services.lifecycle.setInForeground(false);
  services.lifecycle.setInForeground(true);
  await clock.advance(0);

  expect(countRuns(server)).toBe(2);
});

test('a newly queued file uploads within a second', async () => {
  const { clock, services } = await setUpQueue();
  await startTriggers(services);

  const file = await addQueuedFile(services);
  await clock.advance(1000);

  expect(getExportFile(services, file.id).uploadState).toBe('Uploaded');
});

test('a new record starts a run within a second', async () => {
  const { clock, services, server } = await setUpQueue({ uploadState: 'Uploaded' });
  await startTriggers(services);

  addLoggerRow(services, { mac: 'BC:57:29:00:00:01' });
  await clock.advance(1000);

  expect(countRuns(server)).toBe(2);
});

test('sign-in uploads the file that a 401 failed', async () => {
  const { clock, services, server, getFile } = await setUpQueue();
  server.handleUpload = respondWithError(401);
  await startTriggers(services);
  server.handleUpload = acceptUpload;

  await addSignedInUser(services, { token: 'new-token' });
  await clock.advance(1000);

  expect(getFile().uploadState).toBe('Uploaded');
});

test('attempts follow after 1, 5 and 15 minutes, then hourly, and end after the tenth', async () => {
  const { clock, services, server, getFile } = await setUpQueue();
  const startMs = clock.getTimeMs();
  const attemptMinutes = [];
  server.handleUpload = (request) => {
    attemptMinutes.push((clock.getTimeMs() - startMs) / MS_PER_MINUTE);
    return respondWithError(500)(request);
  };

  await startTriggers(services);
  await clock.advance(MS_PER_DAY);

  expect(attemptMinutes).toEqual([0, 1, 6, 21, 81, 141, 201, 261, 321, 381]);
  expect(getFile()).toMatchObject({ uploadState: 'Failed', attempts: 10, nextAttemptAt: null });
  expect(listUploadEvents(services)).toEqual([
    expect.objectContaining({ outcome: 'failure', attempts: 10, errorCode: 'serverError' }),
  ]);
});

test('unsent records are retried after 1 and 5 minutes, then every 15', async () => {
  const { clock, services, server } = await setUpQueue({ uploadState: 'Uploaded' });

  await startTriggers(services);
  await clock.advance(51 * MS_PER_MINUTE);

  // At minutes 0, 1, 6, 21, 36 and 51.
  expect(countRuns(server)).toBe(6);
});

test('network return ends the backoff of a file that did not reach the server', async () => {
  const { services, server, getFile } = await setUpQueue();
  server.handleUpload = dropConnection;
  await startTriggers(services);
  server.handleUpload = acceptUpload;

  await reconnect(services);

  expect(getFile().uploadState).toBe('Uploaded');
});

test('a restart keeps the backoff of a Pending file', async () => {
  const { services, server } = await setUpQueue();
  server.handleUpload = respondWithError(500);
  const stop = await startTriggers(services);
  stop();

  await startTriggers(restartApp(services));

  expect(server.uploads).toHaveLength(1);
});

test('a file that 5xx failed gets one attempt per app start and network return', async () => {
  const { clock, services, server, getFile } = await setUpQueue(failWith('serverError'));
  server.handleUpload = respondWithError(500);

  await startTriggers(services);
  await reconnect(services);
  await clock.advance(MS_PER_DAY);

  expect(server.uploads).toHaveLength(2);
  expect(getFile().uploadState).toBe('Failed');
  expect(listUploadEvents(services)).toEqual([]);
});

test('a file that the server refused gets no extra attempt', async () => {
  const { services, server } = await setUpQueue(failWith('requestRefused'));

  await startTriggers(services);
  await reconnect(services);

  expect(server.uploads).toEqual([]);
});

test('nothing is sent after the triggers are stopped', async () => {
  const { clock, services, server } = await setUpQueue({ uploadState: 'Uploaded' });
  const stop = await startTriggers(services);

  stop();
  await addQueuedFile(services);
  await reconnect(services);
  await clock.advance(MS_PER_DAY);

  expect(countRuns(server)).toBe(1);
});
