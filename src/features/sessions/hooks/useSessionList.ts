import { useCallback } from 'react';

import { usePagedQuery } from '@/src/shared/hooks/usePagedQuery';

import { listSessions, type SessionFilter, type SessionListItem } from '../services/listSessions';

export function useSessionList(
  search: string,
  filter: SessionFilter,
): { rows: SessionListItem[]; loadNextPage: () => void } {
  return usePagedQuery(
    useCallback(
      (services, limit) => listSessions(services, { search, filter, limit }),
      [search, filter],
    ),
  );
}
