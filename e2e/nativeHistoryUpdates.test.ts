import { act, screen } from '@testing-library/react-native';

import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { addCompletedSession } from '@/dev/fixtures/completedSession';
import { renderApp } from '@/dev/testing/renderApp';
import { TEST_LOGINS } from '@/dev/testLogins';
import { signIn } from '@/src/features/auth/services/signIn';
import { getHistoryQueryClient } from '@/src/features/upload-history/services/historyCache';
import { runSync } from '@/src/features/uploads/services/syncWorker';
import { systemClock } from '@/src/services/platform/clock';

import { NODE_NETWORK } from './support/nodeNetwork';
import { setUpTestServer } from './support/testServer';

const WAIT_OPTIONS = { timeout: 20_000 };

beforeAll(() => {
  Object.assign(globalThis, NODE_NETWORK);
});

const server = setUpTestServer();
let supervisor;

afterAll(() => {
  // Cancels the cache's expiry timers, which would keep Jest alive.
  getHistoryQueryClient(supervisor).clear();
});

async function createPhone(baseUrl, login) {
  const services = await createNodeServices(systemClock);
  services.http.connectToServer(baseUrl);
  await signIn(services, login);
  return services;
}

test('Upload History updates when another API process takes the upload', async () => {
  const otherProcess = await server.startApiProcess();
  const operator = await createPhone(otherProcess.baseUrl, TEST_LOGINS.operator);
  await addCompletedSession(operator);
  supervisor = await createPhone(server.baseUrl, TEST_LOGINS.supervisor);
  // renderRouter installs fake timers, under which real I/O would time out at once.
  const rendering = renderApp(supervisor, '/upload-history');
  jest.useRealTimers();
  await rendering;
  await screen.findByText('No uploads yet', {}, WAIT_OPTIONS);
  await screen.findByText('Live', {}, WAIT_OPTIONS);

  await act(() => runSync(operator));

  expect(await screen.findByLabelText('PDF: Uploaded', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  expect(screen.getByText('1 of 1 logger extracted')).toBeOnTheScreen();
});
