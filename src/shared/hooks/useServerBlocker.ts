import { isSignInRequired } from '@/src/features/auth/services/currentUser';
import { useUiStore } from '@/src/shared/store/useUiStore';

import { useDatabaseQuery } from './useDatabaseQuery';

export type ServerBlocker = 'offline' | 'signInRequired';

/** Returns what keeps every request from being sent, or null. */
export function useServerBlocker(): ServerBlocker | null {
  const isOnline = useUiStore((state) => state.isOnline);
  const isTokenMissing = useDatabaseQuery(isSignInRequired);
  if (!isOnline) {
    return 'offline';
  }
  return isTokenMissing ? 'signInRequired' : null;
}
