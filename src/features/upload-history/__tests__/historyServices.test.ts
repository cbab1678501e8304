import { QueryObserver } from '@tanstack/react-query';

import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeHistoryServer } from '@/dev/fakes/FakeHistoryServer';
import { createRemoteFile } from '@/dev/fixtures/historyData';
import { addSignedInUser, FIXTURE_TOKEN } from '@/dev/fixtures/signedInUser';
import { signOut } from '@/src/features/auth/services/signOut';

import {
  clearHistoryOnSignOut,
  getHistoryQueryClient,
  loadFirstPage,
} from '../services/historyCache';
import { fetchShipmentPage } from '../services/historyRequests';
import { runLiveUpdates } from '../services/liveUpdates';
import { viewRemoteFile } from '../services/viewRemoteFile';

const TEAM_FILTER = { scope: 'mine', search: '' };

let services;
let server;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock());
  server = new FakeHistoryServer(services.http);
  await addSignedInUser(services);
});

describe('the saved first page', () => {
  test('is the last one that was fetched without a search', async () => {
    const page = await fetchShipmentPage(services, TEAM_FILTER);
    server.isMailConfigured = false;
    await fetchShipmentPage(services, { ...TEAM_FILTER, search: 'SHP' });

    expect(await loadFirstPage(services, 'mine')).toMatchObject({ page });
  });

  test('is hidden from another user', async () => {
    await fetchShipmentPage(services, TEAM_FILTER);

    await addSignedInUser(services, { id: 'other', email: 'other@example.com' });

    expect(await loadFirstPage(services, 'mine')).toBeNull();
  });

  test('is not written by a response that arrives after sign-out', async () => {
    const { handleRequest } = services.http;
    services.http.handleRequest = async (request) => {
      await signOut(services, { unsentFileCount: 0 });
      return handleRequest(request);
    };

    await fetchShipmentPage(services, TEAM_FILTER);

    await addSignedInUser(services);
    expect(await loadFirstPage(services, 'mine')).toBeNull();
  });
});

test('sign-out deletes the saved page, the queries and the downloads', async () => {
  const queryClient = getHistoryQueryClient(services);
  clearHistoryOnSignOut(services);
  queryClient.setQueryData(['shipments'], await fetchShipmentPage(services, TEAM_FILTER));
  await viewRemoteFile(services, createRemoteFile(), 'open');

  await signOut(services, { unsentFileCount: 0 });

  await addSignedInUser(services);
  expect(await loadFirstPage(services, 'mine')).toBeNull();
  expect(queryClient.getQueryData(['shipments'])).toBeUndefined();
  expect(services.files.contents.size).toBe(0);
});

describe('viewRemoteFile', () => {
  test('opens an earlier download without a network', async () => {
    const file = createRemoteFile();
    await viewRemoteFile(services, file, 'open');
    services.network.setConnected(false);

    await viewRemoteFile(services, file, 'open');

    expect(services.fileViewer.openedPaths).toHaveLength(2);
  });

  test('discards a download whose hash differs from the listed one', async () => {
    const view = viewRemoteFile(services, createRemoteFile({ sha256: 'other' }), 'open');

    await expect(view).rejects.toMatchObject({ code: 'downloadFailed' });
    expect(services.files.contents.size).toBe(0);
  });

  test('keeps a file name with path parts inside the download directory', async () => {
    const file = createRemoteFile({ fileName: '../../coldtrail.db' });

    await viewRemoteFile(services, file, 'open');

    expect(services.fileViewer.openedPaths).toEqual([
      `downloads/${file.sessionId}/______coldtrail.csv`,
    ]);
  });
});

describe('runLiveUpdates', () => {
  async function startLiveUpdates() {
    const controller = new AbortController();
    const queryFn = jest.fn(async () => 'data');
    const options = { queryKey: ['open'], queryFn, initialData: 'data', staleTime: Infinity };
    new QueryObserver(getHistoryQueryClient(services), options).subscribe(() => {});
    runLiveUpdates(services, { scope: 'mine', signal: controller.signal, onLiveChange() {} });
    await services.clock.advance(1000);
    queryFn.mockClear();
    return { controller, queryFn };
  }

  test('sends the token in the first message and not in the URL', async () => {
    await startLiveUpdates();

    expect(server.sockets).toMatchObject([
      {
        url: 'wss://coldtrail.invalid/uploads/live',
        sentMessages: [JSON.stringify({ token: FIXTURE_TOKEN, mine: true })],
      },
    ]);
  });

  test('answers a burst of 50 messages with one refetch at its start and one after it', async () => {
    const { queryFn } = await startLiveUpdates();

    for (let index = 0; index < 50; index += 1) {
      server.notifyChange();
    }
    await services.clock.advance(10_000);

    expect(queryFn).toHaveBeenCalledTimes(2);
  });

  test('reconnects after a close, and refetches what it missed', async () => {
    const { queryFn } = await startLiveUpdates();

    server.sockets[0].close(1006);
    await services.clock.advance(1000);

    expect(server.sockets).toHaveLength(2);
    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  test('closes the socket for good when its signal aborts', async () => {
    const { controller } = await startLiveUpdates();

    controller.abort();
    await services.clock.advance(60_000);

    expect(server.sockets).toMatchObject([{ isClosed: true }]);
  });
});
