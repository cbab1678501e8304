import { respondWithError } from '@/dev/fakes/FakeUploadServer';
import { signOut } from '@/src/features/auth/services/signOut';

import { listUploadEvents, setUpQueue } from './setUpQueue';
import { startSyncTriggers } from '../services/syncTriggers';
import { runSync } from '../services/syncWorker';

async function setUpOfflinePhone(platform, fileOverrides) {
  const queue = await setUpQueue(fileOverrides);
  queue.services.device.platform = platform;
  queue.services.network.setConnected(false);
  await runSync(queue.services);
  return queue;
}

/** The network returns while the app is suspended, so only the system acts. */
async function runBackgroundSession(services) {
  services.network.setConnected(true);
  services.fileTransfer.startBackgroundUploads();
  await services.clock.advance(0);
}

test('iOS hands a waiting file to a background session once', async () => {
  const { services } = await setUpOfflinePhone('ios');

  await runSync(services);

  expect(services.fileTransfer.backgroundUploads.size).toBe(1);
});

test('a rebuilt PDF is left to the worker', async () => {
  const { services } = await setUpOfflinePhone('ios', {
    kind: 'PDF',
    previousSha256s: ['earlier'],
  });

  expect(services.fileTransfer.backgroundUploads.size).toBe(0);
});

test('Android uses no background session', async () => {
  const { services } = await setUpOfflinePhone('android');

  expect(services.fileTransfer.backgroundUploads.size).toBe(0);
});

test('a file that the background session delivers becomes Uploaded', async () => {
  const { services, getFile } = await setUpOfflinePhone('ios');

  await runBackgroundSession(services);

  expect(getFile().uploadState).toBe('Uploaded');
});

test('a failure in the background session is not counted', async () => {
  const { services, server, getFile } = await setUpOfflinePhone('ios');
  server.handleUpload = respondWithError(500);

  await runBackgroundSession(services);

  expect(getFile()).toMatchObject({ uploadState: 'Pending', attempts: 0 });
});

test('the background upload is cancelled once the worker has sent the file', async () => {
  const { services } = await setUpOfflinePhone('ios');
  services.network.setConnected(true);

  await runSync(services);

  expect(services.fileTransfer.backgroundUploads.size).toBe(0);
});

test('a file that the background session delivers stays Uploaded if the worker then fails', async () => {
  const { services, server, getFile } = await setUpOfflinePhone('ios');
  server.handleUpload = jest.fn(server.handleUpload).mockImplementationOnce(async (request) => {
    await runBackgroundSession(services);
    return respondWithError(500)(request);
  });
  services.network.setConnected(true);

  await runSync(services);

  expect(getFile()).toMatchObject({ uploadState: 'Uploaded', lastError: null });
  expect(listUploadEvents(services)).toHaveLength(1);
});

test("sign-out cancels the background uploads, which hold the user's token", async () => {
  const { clock, services } = await setUpOfflinePhone('ios');
  startSyncTriggers(services);

  await signOut(services, { unsentFileCount: 1 });
  await clock.advance(1000);

  expect(services.fileTransfer.backgroundUploads.size).toBe(0);
});
