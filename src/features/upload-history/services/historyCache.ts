import { QueryClient } from '@tanstack/react-query';

import { getCurrentUser } from '@/src/features/auth/services/currentUser';
import { getCommitCountStore } from '@/src/services/db/transactions';
import { getIsoTime } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { defineRuntimeState } from '@/src/services/runtimeState';

import type { ShipmentPage } from './historyTypes';

export const DOWNLOAD_DIRECTORY = 'downloads';

const HISTORY_SCOPES = ['mine', 'all'] as const;
/** `mine` is an operator's own uploads or a supervisor's team's. `all` is every team's. */
export type HistoryScope = (typeof HISTORY_SCOPES)[number];

export interface SavedPage {
  userId: string;
  /** The page's format may differ between versions of the app. */
  appVersion: string;
  savedAt: string;
  page: ShipmentPage;
}

/** The screens disable their queries while offline, and offer their own Retry. */
export const getHistoryQueryClient = defineRuntimeState(
  () => new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } }),
);

function getPageKey(scope: HistoryScope): string {
  return `history.firstPage.${scope}`;
}

/** Keeps the first page for offline use, unless `userId` has signed out since requesting it. */
export async function saveFirstPage(
  services: PlatformServices,
  userId: string,
  scope: HistoryScope,
  page: ShipmentPage,
): Promise<void> {
  if (getCurrentUser(services)?.id !== userId) {
    return;
  }
  const { appVersion } = services.device;
  const savedPage: SavedPage = { userId, appVersion, savedAt: getIsoTime(services.clock), page };
  await services.preferences.setItem(getPageKey(scope), JSON.stringify(savedPage));
}

export async function loadFirstPage(
  services: PlatformServices,
  scope: HistoryScope,
): Promise<SavedPage | null> {
  const json = await services.preferences.getItem(getPageKey(scope));
  const savedPage = json === null ? null : (JSON.parse(json) as SavedPage);
  const isUsable =
    savedPage?.appVersion === services.device.appVersion &&
    savedPage.userId === getCurrentUser(services)?.id;
  return isUsable ? savedPage : null;
}

async function clearHistory(services: PlatformServices): Promise<void> {
  getHistoryQueryClient(services).clear();
  services.files.deleteDirectory(DOWNLOAD_DIRECTORY);
  for (const scope of HISTORY_SCOPES) {
    await services.preferences.removeItem(getPageKey(scope));
  }
}

/** Deletes cached pages and downloads when their user leaves. Returns a function that unsubscribes. */
export function clearHistoryOnSignOut(services: PlatformServices): () => void {
  let userId = getCurrentUser(services)?.id;
  return getCommitCountStore(services).subscribe(() => {
    const previousUserId = userId;
    userId = getCurrentUser(services)?.id;
    if (previousUserId !== undefined && previousUserId !== userId) {
      clearHistory(services).catch((error: unknown) => services.crashReporter.reportError(error));
    }
  });
}
