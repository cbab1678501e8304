import { setTimeout as sleep } from 'node:timers/promises';

import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { addQueuedFile } from '@/dev/fixtures/queuedFile';
import { MS_PER_HOUR } from '@/src/domain/units';
import { isSignInRequired } from '@/src/features/auth/services/currentUser';
import { getExportFile } from '@/src/features/exports/services/exportFileRows';
import { runSync } from '@/src/features/uploads/services/syncWorker';
import { retryUpload } from '@/src/features/uploads/services/uploadQueue';

import { startFaultServer } from './support/testServer';

let faultServer;

beforeAll(async () => {
  faultServer = await startFaultServer();
});
afterAll(() => faultServer.kill());

async function setFault(mode) {
  await fetch(`${faultServer.baseUrl}/fault`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ mode }),
  });
}

async function countAttempts() {
  const response = await fetch(`${faultServer.baseUrl}/fault`);
  return (await response.json()).attempts.length;
}

async function setUpPhone(mode) {
  await setFault(mode);
  const services = await createNodeServices(new FakeClock());
  services.http.connectToServer(faultServer.baseUrl);
  const { id } = await addQueuedFile(services);
  return { services, getFile: () => getExportFile(services, id) };
}

test('acceptance check 9: a refused upload becomes Failed, and Retry resets its attempts', async () => {
  const { services, getFile } = await setUpPhone('500');

  for (let hour = 0; hour < 12; hour += 1) {
    await runSync(services);
    await services.clock.advance(MS_PER_HOUR);
  }
  expect(await countAttempts()).toBe(10);
  expect(getFile()).toMatchObject({
    uploadState: 'Failed',
    attempts: 10,
    lastError: 'serverError',
    lastErrorParameters: { status: 500 },
  });

  retryUpload(services, getFile().id);
  expect(getFile()).toMatchObject({ uploadState: 'Pending', attempts: 0, lastError: null });

  await setFault('accept');
  await runSync(services);
  expect(getFile().uploadState).toBe('Uploaded');
});

test('a 401 fails the file and asks for a new sign-in', async () => {
  const { services, getFile } = await setUpPhone('401');

  await runSync(services);

  expect(getFile()).toMatchObject({ uploadState: 'Failed', lastError: 'signInRequired' });
  expect(isSignInRequired(services)).toBe(true);
});

test('a response that is delayed beyond 30 s counts as a failed attempt', async () => {
  const { services, getFile } = await setUpPhone('delay');
  const run = runSync(services);
  while ((await countAttempts()) === 0) {
    await sleep(20);
  }

  await services.clock.advance(30_000);
  await run;

  expect(getFile()).toMatchObject({ attempts: 1, lastError: 'transferTimeout' });
});
