import type { ServerBlocker } from '@/src/shared/hooks/useServerBlocker';

/** The state that every history screen shows. */
export interface RemoteData<Data> {
  /** May be stale while there is a `problem`. */
  data: Data | undefined;
  updatedAtMs: number;
  problem: ServerBlocker | Error | null;
  isFetching: boolean;
  retry: () => void;
}
