import { isSignInRequired } from '@/src/features/auth/services/currentUser';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/src/shared/hooks/usePagedQuery';
import { useServices } from '@/src/shared/hooks/useServices';
import { useUiStore } from '@/src/shared/store/useUiStore';

import { runSync } from '../services/syncWorker';
import {
  countUnsent,
  listQueuedFiles,
  type QueuedFile,
  retryAllUploads,
  retryUpload,
  type UnsentCounts,
} from '../services/uploadQueue';

/** What keeps every file from being sent. */
export type QueueBlocker = 'offline' | 'signInRequired';

interface UploadQueue {
  files: QueuedFile[];
  counts: UnsentCounts;
  blocker: QueueBlocker | null;
  loadNextPage: () => void;
  retryFile: (fileId: string) => void;
  retryAll: () => void;
}

function useQueueBlocker(): QueueBlocker | null {
  const isOnline = useUiStore((state) => state.isOnline);
  const isTokenMissing = useDatabaseQuery(isSignInRequired);
  if (!isOnline) {
    return 'offline';
  }
  return isTokenMissing ? 'signInRequired' : null;
}

export function useUploadQueue(): UploadQueue {
  const services = useServices();
  const { rows, loadNextPage } = usePagedQuery(listQueuedFiles);
  const retry = useAsyncAction(
    (resetAttempts: () => void) => {
      resetAttempts();
      void runSync(services);
    },
    { shouldToastError: true },
  );

  return {
    files: rows,
    counts: useDatabaseQuery(countUnsent),
    blocker: useQueueBlocker(),
    loadNextPage,
    retryFile: (fileId) => retry.run(() => retryUpload(services, fileId)),
    retryAll: () => retry.run(() => retryAllUploads(services)),
  };
}
