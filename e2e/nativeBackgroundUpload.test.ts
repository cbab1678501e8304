import { createHash } from 'node:crypto';

import { TEST_LOGINS } from '@/dev/testLogins';

import { createNativePhone } from './support/nativePhone';
import { NODE_NETWORK } from './support/nodeNetwork';
import { setUpTestServer } from './support/testServer';

beforeAll(() => {
  Object.assign(globalThis, NODE_NETWORK);
});

const server = setUpTestServer();
let phone;

beforeEach(() => {
  phone = createNativePhone(server.baseUrl);
});
afterEach(() => phone.deleteData());

// The app's modules are loaded after `launchApp`, so that they belong to that launch.

/** Signs in, switches airplane mode on, and starts to extract a simulated logger. */
async function startOfflineExtraction() {
  const services = await phone.launchApp().getServices();
  const { FakeBluetoothAccess } = jest.requireActual('@/dev/fakes/FakeBluetoothAccess');
  const { addLoggerRow } = jest.requireActual('@/dev/fixtures/loggerRow');
  const { FakeGattTransport } = jest.requireActual('@/dev/simulator/FakeGattTransport');
  const { signIn } = jest.requireActual('@/src/features/auth/services/signIn');
  const { extractLogger } = jest.requireActual('@/src/features/extraction/services/extractLogger');

  await signIn(services, TEST_LOGINS.operator);
  phone.network.isConnected = false;
  services.bluetooth = new FakeBluetoothAccess();
  services.gatt = new FakeGattTransport(services.clock);
  const { id, mac } = addLoggerRow(services);
  services.gatt.addLogger({ mac }).recordTrip(120);

  const extraction = extractLogger(services, id, { signal: new AbortController().signal });
  return { services, extraction };
}

function readSession(services) {
  const { listSessions } = jest.requireActual('@/src/features/sessions/services/listSessions');
  return listSessions(services, { search: '', filter: 'all', limit: 1 })[0];
}

/** The network returns to a killed app, and the system starts it only for its task. */
async function runHeadlessTask() {
  phone.network.isConnected = true;
  const app = phone.launchApp();
  expect(await app.runBackgroundTasks()).toEqual(['success']);
  return app.getServices();
}

async function expectSessionOnServer(services) {
  const { getToken } = jest.requireActual('@/src/features/auth/services/token');
  const { listSessionFiles } = jest.requireActual('@/src/features/exports/services/exportFileRows');
  const { countUnsent } = jest.requireActual('@/src/features/uploads/services/uploadQueue');
  const headers = { Authorization: `Bearer ${await getToken(services)}` };
  const files = listSessionFiles(services, readSession(services).id);

  expect(files).toMatchObject([
    { kind: 'CSV', uploadState: 'Uploaded' },
    { kind: 'PDF', uploadState: 'Uploaded' },
  ]);
  for (const { remoteUrl, sha256 } of files) {
    const response = await fetch(server.baseUrl + remoteUrl, { headers });
    expect(
      createHash('sha256')
        .update(await response.bytes())
        .digest('hex'),
    ).toBe(sha256);
  }
  expect(countUnsent(services)).toEqual({
    fileCount: 0,
    failedFileCount: 0,
    recordCount: 0,
    refusedRecordCount: 0,
  });
}

test('acceptance check 8: the background task uploads an offline extraction after a kill', async () => {
  const { extraction } = await startOfflineExtraction();
  await extraction;

  const services = await runHeadlessTask();

  await expectSessionOnServer(services);
});

test('acceptance check 8: the background task finishes a session that was killed in Building', async () => {
  const { prototype } = phone.fileSystem.File;
  const { write } = prototype;
  const kill = Promise.withResolvers();
  // The process dies halfway through writing the PDF.
  prototype.write = async function writeUntilPdf(bytes) {
    if (String.fromCharCode(...bytes.slice(0, 4)) !== '%PDF') {
      return write.call(this, bytes);
    }
    await write.call(this, bytes.slice(0, bytes.length / 2));
    prototype.write = write;
    kill.resolve();
    return new Promise(() => {});
  };
  const killedApp = await startOfflineExtraction();
  await kill.promise;
  expect(readSession(killedApp.services).state).toBe('Building');

  const services = await runHeadlessTask();

  expect(readSession(services).state).toBe('Complete');
  await expectSessionOnServer(services);
});
