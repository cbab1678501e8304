import { useEffect } from 'react';
import { useStore } from 'zustand';

import { countUncopiedFiles } from '@/src/features/exports/services/exportFileRows';
import {
  copyPendingFiles,
  getCopyStatusStore,
  refreshPublicDirectory,
  selectPublicDirectory,
} from '@/src/features/exports/services/publicCopies';
import type { PublicDirectoryState } from '@/src/services/platform/publicDirectory';

import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

interface PublicDirectoryModel {
  /** Null until the first check. */
  directory: PublicDirectoryState | null;
  isSelectable: boolean;
  hasFailed: boolean;
  uncopiedFileCount: number;
  select: AsyncAction<[]>;
  retry: AsyncAction<[]>;
}

export function usePublicDirectory(): PublicDirectoryModel {
  const services = useServices();
  const { directory, hasFailed } = useStore(getCopyStatusStore(services));
  const uncopiedFileCount = useDatabaseQuery(countUncopiedFiles);
  const select = useAsyncAction(() => selectPublicDirectory(services), { shouldToastError: true });
  const retry = useAsyncAction(() => copyPendingFiles(services));

  useEffect(() => {
    function refreshState(isInForeground: boolean): void {
      if (isInForeground) {
        refreshPublicDirectory(services).catch((error) =>
          services.crashReporter.reportError(error),
        );
      }
    }
    refreshState(true);
    // The user deletes the directory or revokes the grant in another app.
    return services.lifecycle.subscribe(refreshState);
  }, [services]);

  const { isSelectable } = services.publicDirectory;
  return { directory, isSelectable, hasFailed, uncopiedFileCount, select, retry };
}
