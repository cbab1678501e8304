import { readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { OffsetClock } from '@/dev/fakes/OffsetClock';
import { addCompletedSession } from '@/dev/fixtures/completedSession';
import { addLoggerRow } from '@/dev/fixtures/loggerRow';
import { TEST_LOGINS } from '@/dev/testLogins';
import { MS_PER_MINUTE } from '@/src/domain/units';
import { signIn } from '@/src/features/auth/services/signIn';
import { listSessionFiles, updateExportFile } from '@/src/features/exports/services/exportFileRows';
import { fetchSession } from '@/src/features/upload-history/services/historyRequests';
import { viewRemoteFile } from '@/src/features/upload-history/services/viewRemoteFile';
import { countUnsyncedRecords } from '@/src/features/uploads/services/recordSync';
import { startSyncTriggers } from '@/src/features/uploads/services/syncTriggers';
import { runSync } from '@/src/features/uploads/services/syncWorker';

import { runSql } from './support/serverData';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();

async function createPhone(login) {
  const services = await createNodeServices(new OffsetClock());
  services.http.connectToServer(server.baseUrl);
  await signIn(services, login);
  return services;
}

async function setUpExtraction() {
  const services = await createPhone(TEST_LOGINS.operator);
  const { id: sessionId } = await addCompletedSession(services);
  return { services, sessionId, getFiles: () => listSessionFiles(services, sessionId) };
}

/** Passes the first upload to `handleUpload`, and every other request to the server. */
function interceptFirstUpload({ http }, handleUpload) {
  const { handleRequest } = http;
  http.handleRequest = (request) => {
    if (!request.url.endsWith('/uploads')) {
      return handleRequest(request);
    }
    http.handleRequest = handleRequest;
    return handleUpload(request);
  };
}

function countStoredFiles() {
  const entries = readdirSync(server.storageDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

/** Leaves the PDF as another version of the app would have built it. Returns its row. */
async function replacePdf({ services, getFiles }, text) {
  const [, { id, localPath }] = getFiles();
  await services.files.writeBytes(localPath, new TextEncoder().encode(text));
  updateExportFile(services, id, {
    sizeBytes: services.files.getSizeBytes(localPath),
    sha256: await services.files.computeSha256(localPath),
  });
  return getFiles()[1];
}

async function retryAfterBackoff(services) {
  services.clock.offsetMs += MS_PER_MINUTE;
  await runSync(services);
}

async function expectFilesOnServer({ services, sessionId, getFiles }) {
  const { files } = await fetchSession(services, sessionId);
  expect(getFiles().map((file) => file.uploadState)).toEqual(['Uploaded', 'Uploaded']);
  expect(files.map((file) => file.sha256)).toEqual(getFiles().map((file) => file.sha256));
}

test('a retry after a lost response stores no second file', async () => {
  const phone = await setUpExtraction();
  interceptFirstUpload(phone.services, async (request) => {
    await fetch(request);
    throw new Error('The response was lost');
  });
  await runSync(phone.services);
  expect(phone.getFiles()[0]).toMatchObject({ uploadState: 'Pending', attempts: 1 });
  const storedFileCount = countStoredFiles();

  await retryAfterBackoff(phone.services);

  await expectFilesOnServer(phone);
  expect(countStoredFiles()).toBe(storedFileCount);
});

test('a server that is killed in mid-upload gets both files once after its restart', async () => {
  const phone = await setUpExtraction();
  const storedFileCount = countStoredFiles();
  interceptFirstUpload(phone.services, async (request) => {
    const bytes = await request.bytes();
    async function* sendHalfThenKill() {
      yield bytes.slice(0, bytes.length / 2);
      await sleep(200);
      await server.api.kill();
    }
    const { url, headers } = request;
    return fetch(url, { method: 'POST', headers, body: sendHalfThenKill(), duplex: 'half' });
  });
  await runSync(phone.services);
  expect(phone.getFiles()[0]).toMatchObject({ attempts: 1, lastError: 'serverUnreachable' });

  await server.startApiProcess(server.api.port);
  await retryAfterBackoff(phone.services);

  await expectFilesOnServer(phone);
  expect(countStoredFiles()).toBe(storedFileCount + 2);
});

test('a rebuilt PDF counts as Uploaded if the server holds the earlier build', async () => {
  const { services, getFiles } = await setUpExtraction();
  await runSync(services);
  const [, pdf] = getFiles();
  await replacePdf({ services, getFiles }, '%PDF-1.7 rebuilt');
  updateExportFile(services, pdf.id, {
    previousSha256s: [pdf.sha256],
    uploadState: 'Pending',
    remoteUrl: null,
  });

  await runSync(services);

  expect(getFiles()[1]).toMatchObject({ uploadState: 'Uploaded', remoteUrl: pdf.remoteUrl });
});

test('the server has the hash of a rebuilt PDF before the PDF arrives', async () => {
  const phone = await setUpExtraction();
  const { services, sessionId, getFiles } = phone;
  const earlierPdf = await replacePdf(phone, '%PDF-1.7 earlier');
  services.files.deleteFile(earlierPdf.localPath);
  updateExportFile(services, getFiles()[0].id, { uploadState: 'Uploaded' });
  let sessionAtUpload;
  interceptFirstUpload(services, async (request) => {
    sessionAtUpload = await fetchSession(services, sessionId);
    return fetch(request);
  });

  await runSync(services);

  expect(sessionAtUpload.record).toMatchObject({
    pdfSha256: getFiles()[1].sha256,
    previousPdfSha256s: [earlierPdf.sha256],
  });
});

test('a rebuilt PDF replaces an earlier build that the server has lost', async () => {
  const phone = await setUpExtraction();
  const earlierPdf = await replacePdf(phone, '%PDF-1.7 earlier');
  await runSync(phone.services);
  phone.services.files.deleteFile(earlierPdf.localPath);
  runSql(
    server,
    `UPDATE uploads SET verification = 'damaged' WHERE sha256 = '${earlierPdf.sha256}'`,
  );

  await runSync(phone.services);

  await expectFilesOnServer(phone);
});

test('a supervisor opens the CSV that an operator uploaded', async () => {
  const { services, sessionId, getFiles } = await setUpExtraction();
  await runSync(services);
  const supervisor = await createPhone(TEST_LOGINS.supervisor);

  const { files } = await fetchSession(supervisor, sessionId);
  await viewRemoteFile(supervisor, files[0], 'open');

  const [openedPath] = supervisor.fileViewer.openedPaths;
  expect(openedPath.endsWith(`/${getFiles()[0].fileName}`)).toBe(true);
  expect(await supervisor.files.computeSha256(openedPath)).toBe(getFiles()[0].sha256);
});

test('records that are written while the worker runs follow without a backoff', async () => {
  const services = await createPhone(TEST_LOGINS.operator);
  const unusedMacs = ['BC:57:29:00:00:01', 'BC:57:29:00:00:02', 'BC:57:29:00:00:03'];
  const { handleRequest } = services.http;
  // The logger feed is the last request of a record sync.
  services.http.handleRequest = (request) => {
    if (request.url.includes('/sync/logger-feed') && unusedMacs.length > 0) {
      addLoggerRow(services, { mac: unusedMacs.pop() });
    }
    return handleRequest(request);
  };
  const countOutstanding = () => unusedMacs.length + countUnsyncedRecords(services);
  // Half of the shortest backoff.
  const deadlineMs = Date.now() + MS_PER_MINUTE / 2;

  const stopTriggers = startSyncTriggers(services);
  while (countOutstanding() > 0 && Date.now() < deadlineMs) {
    await sleep(100);
  }
  stopTriggers();

  expect(countOutstanding()).toBe(0);
});
