import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeUploadServer, respondWithError, stallUpload } from '@/dev/fakes/FakeUploadServer';
import { addLoggerRow } from '@/dev/fixtures/loggerRow';
import { addQueuedFile } from '@/dev/fixtures/queuedFile';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp } from '@/dev/testing/renderApp';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/src/domain/units';
import { syncRefusals } from '@/src/services/db/schema/syncRefusals';

const FAILED = {
  uploadState: 'Failed',
  attempts: 10,
  lastError: 'requestRefused',
  lastErrorParameters: { message: 'The file is empty.' },
};

let services;
let server;

beforeEach(async () => {
  services = await createScreenServices();
  server = new FakeUploadServer(services.http);
  await addSignedInUser(services);
});

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openScreen(route = '/upload-queue') {
  await renderApp(services, route);
  await advanceTime(0);
}

test('an empty queue says that all files are uploaded', async () => {
  await openScreen();

  expect(screen.getByText('All files are uploaded')).toBeOnTheScreen();
  expect(screen.queryByText('Retry all')).toBeNull();
});

test('a running upload shows its progress', async () => {
  server.handleUpload = stallUpload;
  await addQueuedFile(services);
  await openScreen();

  await act(() => services.fileTransfer.lastUpload.onProgress(72, 100));

  expect(await screen.findByText('Uploading · 72 %')).toBeOnTheScreen();
});

test('a waiting file shows its last error and counts down to the next attempt', async () => {
  server.handleUpload = respondWithError(503);
  await addQueuedFile(services, { attempts: 1 });
  await openScreen();
  expect(await screen.findByText('64 kB · Retry in 5 min')).toBeOnTheScreen();
  expect(screen.getByText(/503/)).toBeOnTheScreen();

  await advanceTime(2 * MS_PER_MINUTE);

  expect(screen.getByText('64 kB · Retry in 3 min')).toBeOnTheScreen();
});

test('acceptance check 9: a refused file shows Failed with its error, and Retry resets it', async () => {
  server.handleUpload = respondWithError(422, 'The file is empty.');
  await addQueuedFile(services);
  await openScreen();

  await advanceTime(7 * MS_PER_HOUR);
  expect(screen.getByText('64 kB · 10 of 10 attempts')).toBeOnTheScreen();
  expect(screen.getByText(/The file is empty\./)).toBeOnTheScreen();

  await pressButton('Retry SHP-20418 · CSV');
  expect(await screen.findByText('64 kB · Retry in 1 min')).toBeOnTheScreen();
});

test('Retry all sends every failed file', async () => {
  await addQueuedFile(services, FAILED);
  await addQueuedFile(services, FAILED);
  await openScreen();

  await pressButton('Retry all');

  expect(await screen.findByText('All files are uploaded')).toBeOnTheScreen();
  expect(server.uploads).toHaveLength(2);
});

test('a file waits for a network, and leaves the queue when one returns', async () => {
  services.network.setConnected(false);
  await addQueuedFile(services);
  await openScreen();
  expect(screen.getByText('64 kB · Waiting for a network')).toBeOnTheScreen();

  await act(() => services.network.setConnected(true));

  expect(await screen.findByText('All files are uploaded')).toBeOnTheScreen();
});

describe('the banner on Devices', () => {
  test('counts the files that wait offline, and opens the queue', async () => {
    services.network.setConnected(false);
    await addQueuedFile(services);
    await addQueuedFile(services);
    await openScreen('/');

    await pressButton(/Offline · 2 files waiting/);

    expect(screen.getByText('Retry all')).toBeOnTheScreen();
  });

  test('counts the failed uploads', async () => {
    await addQueuedFile(services, FAILED);
    await openScreen('/');

    expect(screen.getByText('1 upload failed')).toBeOnTheScreen();
  });

  test('counts the records that wait offline', async () => {
    services.network.setConnected(false);
    addLoggerRow(services);
    await openScreen('/');

    expect(screen.getByText('Offline · 1 record waiting')).toBeOnTheScreen();
  });

  test('counts the records that a failing server has not taken', async () => {
    addLoggerRow(services);
    await openScreen('/');

    expect(await screen.findByText('1 record not sent yet')).toBeOnTheScreen();
  });

  test('leads to a refused record and its reason', async () => {
    const { id } = addLoggerRow(services);
    services.database.insert(syncRefusals).values({ recordId: id, message: 'invalid: mac' }).run();
    await openScreen('/');

    await pressButton(/The server refused 1 record/);

    expect(screen.getByText('Logger · SHP-20418')).toBeOnTheScreen();
    expect(screen.getByText('invalid: mac')).toBeOnTheScreen();
  });

  test('leads to sign-in after a 401', async () => {
    server.handleUpload = respondWithError(401);
    await addQueuedFile(services);
    await openScreen('/');

    await fireEvent.press(await screen.findByText('Sign in again to upload'));

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });
});
