import { MS_PER_SECOND } from '@/src/domain/units';
import { getToken } from '@/src/features/auth/services/token';
import { reportUnexpectedError } from '@/src/features/uploads/services/reportUnexpectedError';
import { sleep } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { getHistoryQueryClient, type HistoryScope } from './historyCache';

const TOKEN_ENDED_CLOSE_CODE = 4401;
const MAX_RECONNECT_DELAY_MS = 30 * MS_PER_SECOND;
const MIN_REFETCH_INTERVAL_MS = MS_PER_SECOND;

interface LiveOptions {
  scope: HistoryScope;
  signal: AbortSignal;
  onLiveChange: (isLive: boolean) => void;
}

/** Returns a function that refetches the open queries. A burst of calls causes two refetches. */
function createRefetcher(services: PlatformServices, signal: AbortSignal): () => void {
  let isRequested = false;
  let isRunning = false;

  async function refetchWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested && !signal.aborted) {
      isRequested = false;
      await getHistoryQueryClient(services).invalidateQueries();
      await sleep(services.clock, MIN_REFETCH_INTERVAL_MS, signal);
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) {
      void refetchWhileRequested();
    }
  };
}

/** Resolves with the close code, or with undefined if `signal` closed the socket. */
function listenUntilClosed(
  { http }: PlatformServices,
  subscription: { token: string; mine: boolean },
  signal: AbortSignal,
  onMessage: () => void,
): Promise<number | undefined> {
  return new Promise((resolve) => {
    const socket = http.createWebSocket(`${http.baseUrl.replace(/^http/, 'ws')}/uploads/live`);
    const closeSocket = (): void => {
      socket.onclose = null;
      socket.close();
      resolve(undefined);
    };
    signal.addEventListener('abort', closeSocket);
    // The token goes in a message, because proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify(subscription));
    socket.onmessage = onMessage;
    socket.onclose = ({ code }) => {
      signal.removeEventListener('abort', closeSocket);
      resolve(code);
    };
  });
}

/**
 * Refetches the open history queries whenever the server reports a change, until `signal` aborts.
 * The server also sends a message on connecting, which covers the changes since the last connection.
 */
export async function runLiveUpdates(
  services: PlatformServices,
  { scope, signal, onLiveChange }: LiveOptions,
): Promise<void> {
  const requestRefetch = createRefetcher(services, signal);
  let reconnectDelayMs = MS_PER_SECOND;

  function handleMessage(): void {
    reconnectDelayMs = MS_PER_SECOND;
    onLiveChange(true);
    requestRefetch();
  }

  async function connectOnce(): Promise<void> {
    const token = await getToken(services);
    if (token === null || signal.aborted) {
      return;
    }
    const subscription = { token, mine: scope === 'mine' };
    const closeCode = await listenUntilClosed(services, subscription, signal, handleMessage);
    onLiveChange(false);
    if (closeCode === TOKEN_ENDED_CLOSE_CODE) {
      // Only the 401 of a request proves expiry.
      requestRefetch();
    }
  }

  while (!signal.aborted) {
    await connectOnce().catch((error: unknown) => reportUnexpectedError(services, error));
    await sleep(services.clock, reconnectDelayMs, signal);
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
  }
}
