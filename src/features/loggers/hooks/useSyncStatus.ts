import { useStore } from 'zustand';

import { isSignInRequired } from '@/src/features/auth/services/currentUser';
import { getRecordSyncFailureStore } from '@/src/features/uploads/services/syncWorker';
import { countUnsent } from '@/src/features/uploads/services/uploadQueue';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { useServices } from '@/src/shared/hooks/useServices';
import { useUiStore } from '@/src/shared/store/useUiStore';

interface SyncStatus extends ReturnType<typeof countUnsent> {
  isOnline: boolean;
  isSignInRequired: boolean;
  hasRecordSyncFailed: boolean;
}

export function useSyncStatus(): SyncStatus {
  return {
    ...useDatabaseQuery(countUnsent),
    isOnline: useUiStore((state) => state.isOnline),
    isSignInRequired: useDatabaseQuery(isSignInRequired),
    hasRecordSyncFailed: useStore(getRecordSyncFailureStore(useServices())),
  };
}
