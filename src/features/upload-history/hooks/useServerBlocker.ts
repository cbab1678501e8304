import { isSignInRequired } from '@/src/features/auth/services/currentUser';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { useUiStore } from '@/src/shared/store/useUiStore';

/** Why a page has no fresh data: something that blocks every request, or a request's error. */
export type LoadProblem = 'offline' | 'signInRequired' | Error;

/** The state that every history screen shows. `data` may be stale while there is a `problem`. */
export interface RemoteData<Data> {
  data: Data | undefined;
  updatedAtMs: number;
  problem: LoadProblem | null;
  isFetching: boolean;
  retry: () => void;
}

export function useServerBlocker(): 'offline' | 'signInRequired' | null {
  const isOnline = useUiStore((state) => state.isOnline);
  const isTokenMissing = useDatabaseQuery(isSignInRequired);
  if (!isOnline) {
    return 'offline';
  }
  return isTokenMissing ? 'signInRequired' : null;
}
