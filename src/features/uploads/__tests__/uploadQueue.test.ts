import { addQueuedFile } from '@/dev/fixtures/queuedFile';
import { getExportFile } from '@/src/features/exports/services/exportFileRows';

import { listUploadEvents, setUpQueue } from './setUpQueue';
import {
  countUnsent,
  listQueuedFiles,
  retryAllUploads,
  retryUpload,
} from '../services/uploadQueue';

const FAILED = { uploadState: 'Failed', attempts: 10, lastError: 'serverError' };
const RESET = { uploadState: 'Pending', attempts: 0, lastError: null, nextAttemptAt: null };

async function setUpEveryState() {
  const { services } = await setUpQueue();
  for (const uploadState of ['Uploaded', 'Uploading', 'Failed']) {
    await addQueuedFile(services, { uploadState });
  }
  return services;
}

test('countUnsent counts every file that is not Uploaded', async () => {
  const services = await setUpEveryState();

  expect(countUnsent(services)).toMatchObject({ fileCount: 3, failedFileCount: 1 });
});

test('listQueuedFiles lists Failed, then Uploading, then Pending', async () => {
  const services = await setUpEveryState();

  const states = listQueuedFiles(services, 20).map((file) => file.uploadState);

  expect(states).toEqual(['Failed', 'Uploading', 'Pending']);
});

test('retryUpload resets the attempts and records the retry', async () => {
  const { services, file, getFile } = await setUpQueue(FAILED);

  retryUpload(services, file.id);

  expect(getFile()).toMatchObject(RESET);
  expect(listUploadEvents(services)).toEqual([
    { outcome: 'started', action: 'retry', kind: 'CSV', attempts: 10 },
  ]);
});

test.each(['Uploading', 'Uploaded'])(
  'retryUpload ignores a file that is %s',
  async (uploadState) => {
    const { services, file, getFile } = await setUpQueue({ uploadState });

    retryUpload(services, file.id);

    expect(getFile()).toEqual(file);
  },
);

test('retryAllUploads resets Failed files and ends the backoff of Pending ones', async () => {
  const { services, getFile } = await setUpQueue(FAILED);
  const pendingFile = await addQueuedFile(services, {
    attempts: 3,
    nextAttemptAt: '2026-01-01T00:15:00.000Z',
  });

  retryAllUploads(services);

  expect(getFile()).toMatchObject(RESET);
  expect(getExportFile(services, pendingFile.id)).toMatchObject(RESET);
});

test('retryAllUploads records no retry for a file that was never attempted', async () => {
  const { services } = await setUpQueue();

  retryAllUploads(services);

  expect(listUploadEvents(services)).toEqual([]);
});
