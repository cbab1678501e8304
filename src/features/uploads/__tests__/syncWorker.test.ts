import { createNodeServices, restartApp } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import {
  dropConnection,
  FAKE_REMOTE_URL,
  FakeUploadServer,
  respondWithError,
  stallUpload,
} from '@/dev/fakes/FakeUploadServer';
import { addCompletedSession } from '@/dev/fixtures/completedSession';
import { addQueuedFile } from '@/dev/fixtures/queuedFile';
import { addSignedInUser, FIXTURE_TOKEN } from '@/dev/fixtures/signedInUser';
import { MS_PER_DAY, MS_PER_HOUR } from '@/src/domain/units';
import { isSignInRequired } from '@/src/features/auth/services/currentUser';
import { getExportFile, listSessionFiles } from '@/src/features/exports/services/exportFileRows';
import { getSession, markSessionSynced } from '@/src/features/sessions/services/sessionRows';

import { listUploadEvents, setUpQueue } from './setUpQueue';
import { cancelSync, runSync } from '../services/syncWorker';
import { getUploadPercentStore } from '../services/uploadAttempt';

describe('an accepted upload', () => {
  test('sends the token, sessionId, kind, sha256 and the named file', async () => {
    const { services, server, file } = await setUpQueue();

    await runSync(services);

    const [request] = server.uploads;
    expect(request.headers.get('Authorization')).toBe(`Bearer ${FIXTURE_TOKEN}`);
    expect(Object.fromEntries(await request.formData())).toEqual({
      sessionId: file.sessionId,
      kind: 'CSV',
      sha256: file.sha256,
      file: expect.objectContaining({ name: file.fileName, size: file.sizeBytes }),
    });
  });

  test('stores the remoteUrl and records one audit event', async () => {
    const { services, getFile } = await setUpQueue();

    await runSync(services);

    expect(getFile()).toMatchObject({ uploadState: 'Uploaded', remoteUrl: FAKE_REMOTE_URL });
    expect(listUploadEvents(services)).toEqual([
      { outcome: 'success', action: 'upload', kind: 'CSV', attempts: 1 },
    ]);
  });

  test('follows token renewal and the records, and does not depend on them', async () => {
    const { clock, services, server } = await setUpQueue();
    await clock.advance(MS_PER_DAY);

    await runSync(services);

    expect(server.paths.slice(0, 3)).toEqual(['/auth/refresh', '/sync/state', '/uploads']);
  });

  test('sends a rebuilt file if the stored one is damaged', async () => {
    const services = await createNodeServices(new FakeClock());
    const server = new FakeUploadServer(services.http);
    const session = await services.clock.runUntilSettled(addCompletedSession(services));
    const [csv] = listSessionFiles(services, session.id);
    const originalBytes = await services.files.readBytes(csv.localPath);
    await services.files.writeBytes(csv.localPath, originalBytes.slice(0, 10));

    await runSync(services);

    const sentFile = (await server.uploads[0].formData()).get('file');
    expect(await sentFile.text()).toBe(new TextDecoder().decode(originalBytes));
  });
});

describe('a failed attempt', () => {
  const respondWithHtml = (status) => () => new Response('<html></html>', { status });

  test.each([
    ['a 503', respondWithError(503), 'serverError', { status: 503 }],
    ['a 422', respondWithError(422, 'Empty file.'), 'requestRefused', { message: 'Empty file.' }],
    ['a 413 from a proxy', respondWithHtml(413), 'requestRefused', { status: 413 }],
    ['a captive portal', respondWithHtml(200), 'invalidResponse', {}],
    ['a dropped connection', dropConnection, 'serverUnreachable', {}],
  ])('through %s is counted with its error', async (_, handler, lastError, parameters) => {
    const { services, server, getFile } = await setUpQueue();
    server.handleUpload = handler;

    await runSync(services);

    expect(getFile()).toMatchObject({
      uploadState: 'Pending',
      attempts: 1,
      nextAttemptAt: '2026-01-01T00:01:00.000Z',
      lastError,
      lastErrorParameters: parameters,
    });
    expect(services.crashReporter.errors).toEqual([]);
  });

  test('does not hold up the next file', async () => {
    const { clock, services, server } = await setUpQueue();
    await clock.advance(1000);
    const nextFile = await addQueuedFile(services);
    server.handleUpload = jest.fn(server.handleUpload).mockImplementationOnce(dropConnection);

    await runSync(services);

    expect(getExportFile(services, nextFile.id).uploadState).toBe('Uploaded');
  });

  test('is not repeated before its backoff ends', async () => {
    const { services, server } = await setUpQueue();
    server.handleUpload = dropConnection;

    await runSync(services);
    await runSync(services);

    expect(server.uploads).toHaveLength(1);
  });

  test('is repeated at once after the clock was set back', async () => {
    const { clock, services, server } = await setUpQueue();
    server.handleUpload = dropConnection;
    await runSync(services);
    clock.setTimeMs(clock.getTimeMs() - 2 * MS_PER_HOUR);

    await runSync(services);

    expect(server.uploads).toHaveLength(2);
  });
});

describe('the timeout', () => {
  test('counts 30 s without progress as a failed attempt', async () => {
    const { clock, services, server, getFile } = await setUpQueue();
    server.handleUpload = stallUpload;
    runSync(services);

    await clock.advance(29_999);
    expect(getFile().uploadState).toBe('Uploading');
    await clock.advance(1);
    expect(getFile()).toMatchObject({ attempts: 1, lastError: 'transferTimeout' });
  });

  test('lets a slow upload continue while it makes progress', async () => {
    const { clock, services, server, getFile } = await setUpQueue();
    server.handleUpload = stallUpload;
    runSync(services);

    for (const sentBytes of [25, 50, 72]) {
      await clock.advance(25_000);
      services.fileTransfer.lastUpload.onProgress(sentBytes, 100);
    }

    expect(getFile()).toMatchObject({ uploadState: 'Uploading', attempts: 0 });
    expect(getUploadPercentStore(services).getState()).toBe(72);
  });
});

describe('no attempt is counted', () => {
  const UNCOUNTED = { uploadState: 'Pending', attempts: 0, lastError: null };

  test('without a network', async () => {
    const { services, getFile } = await setUpQueue();
    services.network.setConnected(false);

    await runSync(services);

    expect(getFile()).toMatchObject(UNCOUNTED);
  });

  test('if the network is lost during the upload', async () => {
    const { services, server, getFile } = await setUpQueue();
    server.handleUpload = (request) => {
      services.network.setConnected(false);
      return dropConnection(request);
    };

    await runSync(services);

    expect(getFile()).toMatchObject(UNCOUNTED);
  });

  test('if the run is cancelled', async () => {
    const { clock, services, server, getFile } = await setUpQueue();
    server.handleUpload = stallUpload;
    const run = runSync(services);
    await clock.advance(1000);

    cancelSync(services);
    await run;

    expect(getFile()).toMatchObject(UNCOUNTED);
  });

  test('while the secure store is locked', async () => {
    const { services, getFile } = await setUpQueue();
    jest.spyOn(services.secureStore, 'getItem').mockRejectedValue(new Error('Locked'));

    await runSync(services);

    expect(getFile()).toMatchObject(UNCOUNTED);
    expect(isSignInRequired(services)).toBe(false);
  });
});

describe('a 401', () => {
  test('fails that file, asks for sign-in and leaves the other files waiting', async () => {
    const { clock, services, server, getFile } = await setUpQueue();
    await clock.advance(1000);
    const nextFile = await addQueuedFile(services);
    server.handleUpload = respondWithError(401);

    await runSync(services);

    expect(getFile()).toMatchObject({ uploadState: 'Failed', lastError: 'signInRequired' });
    expect(isSignInRequired(services)).toBe(true);
    expect(getExportFile(services, nextFile.id).attempts).toBe(0);
  });

  test('is undone by the next sign-in', async () => {
    const { services, server, getFile } = await setUpQueue();
    server.handleUpload = jest
      .fn(server.handleUpload)
      .mockImplementationOnce(respondWithError(401));
    await runSync(services);

    await addSignedInUser(services, { token: 'new-token' });
    await runSync(services);

    expect(getFile().uploadState).toBe('Uploaded');
  });
});

test('a rebuilt file is not sent while its session record cannot be', async () => {
  const { services, server, getFile } = await setUpQueue({ previousSha256s: ['earlier'] });

  await runSync(services);

  expect(server.uploads).toHaveLength(0);
  expect(getFile()).toMatchObject({ uploadState: 'Pending', attempts: 1 });
});

describe('a 409', () => {
  async function setUpRebuiltFile() {
    const queue = await setUpQueue({ previousSha256s: ['earlier'] });
    const { id, revision } = getSession(queue.services, queue.file.sessionId);
    markSessionSynced(queue.services, id, revision);
    return queue;
  }

  const respondWithConflict = (storedSha256) => () =>
    Response.json({ code: 'conflict', detail: 'Other content.', storedSha256 }, { status: 409 });

  test('with the hash of an earlier build counts as Uploaded', async () => {
    const { services, server, file, getFile } = await setUpRebuiltFile();
    server.handleUpload = respondWithConflict('earlier');

    await runSync(services);

    expect(getFile()).toMatchObject({
      uploadState: 'Uploaded',
      remoteUrl: `/uploads/${file.sessionId}/CSV`,
    });
  });

  test('with an unknown hash is a failed attempt', async () => {
    const { services, server, getFile } = await setUpRebuiltFile();
    server.handleUpload = respondWithConflict('unknown');

    await runSync(services);

    expect(getFile()).toMatchObject({ attempts: 1, lastError: 'uploadConflict' });
  });
});

test('simultaneous calls send a file once', async () => {
  const { services, server } = await setUpQueue();

  await Promise.all([runSync(services), runSync(services), runSync(services)]);

  expect(server.uploads).toHaveLength(1);
});

test('a file that was Uploading when the app was killed is sent after the restart', async () => {
  const { services, getFile } = await setUpQueue({ uploadState: 'Uploading' });

  await runSync(restartApp(services));

  expect(getFile().uploadState).toBe('Uploaded');
});
