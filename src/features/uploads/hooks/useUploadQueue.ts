import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/src/shared/hooks/usePagedQuery';
import { type ServerBlocker, useServerBlocker } from '@/src/shared/hooks/useServerBlocker';
import { useServices } from '@/src/shared/hooks/useServices';

import { listRefusals, type Refusal, requestRefusalRetry } from '../services/recordSyncRefusals';
import { runSync } from '../services/syncWorker';
import {
  countUnsent,
  listQueuedFiles,
  type QueuedFile,
  retryAllUploads,
  retryUpload,
  type UnsentCounts,
} from '../services/uploadQueue';

interface UploadQueue {
  files: QueuedFile[];
  counts: UnsentCounts;
  refusals: Refusal[];
  blocker: ServerBlocker | null;
  loadNextPage: () => void;
  retryFile: (fileId: string) => void;
  retryAll: () => void;
  retryRefusals: () => void;
}

export function useUploadQueue(): UploadQueue {
  const services = useServices();
  const { rows, loadNextPage } = usePagedQuery(listQueuedFiles);
  const retry = useAsyncAction(
    (requeue: () => void) => {
      requeue();
      void runSync(services);
    },
    { shouldToastError: true },
  );

  return {
    files: rows,
    counts: useDatabaseQuery(countUnsent),
    refusals: useDatabaseQuery(listRefusals),
    blocker: useServerBlocker(),
    loadNextPage,
    retryFile: (fileId) => retry.run(() => retryUpload(services, fileId)),
    retryAll: () => retry.run(() => retryAllUploads(services)),
    retryRefusals: () => retry.run(() => requestRefusalRetry(services)),
  };
}
