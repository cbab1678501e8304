import { isSignInRequired } from '@/src/features/auth/services/currentUser';
import { countUnsent } from '@/src/features/uploads/services/uploadQueue';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { useUiStore } from '@/src/shared/store/useUiStore';

interface SyncStatus extends ReturnType<typeof countUnsent> {
  isOnline: boolean;
  isSignInRequired: boolean;
}

export function useSyncStatus(): SyncStatus {
  return {
    ...useDatabaseQuery(countUnsent),
    isOnline: useUiStore((state) => state.isOnline),
    isSignInRequired: useDatabaseQuery(isSignInRequired),
  };
}
