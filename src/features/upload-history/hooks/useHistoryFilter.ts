import { useEffect, useState } from 'react';

import { getCurrentUser } from '@/src/features/auth/services/currentUser';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { useServices } from '@/src/shared/hooks/useServices';

import type { HistoryScope } from '../services/historyCache';
import type { HistoryFilter } from '../services/historyRequests';

const SEARCH_DEBOUNCE_MS = 300;
/** The server refuses a longer search. */
const MAX_SEARCH_LENGTH = 100;

interface HistoryFilterState {
  /** Follows `searchText` after a pause in typing. */
  filter: HistoryFilter;
  searchText: string;
  isSupervisor: boolean;
  setSearchText: (text: string) => void;
  setScope: (scope: HistoryScope) => void;
}

export function useHistoryFilter(): HistoryFilterState {
  const { clock } = useServices();
  const isSupervisor = useDatabaseQuery(getCurrentUser)?.role === 'supervisor';
  const [scope, setScope] = useState<HistoryScope>('mine');
  const [searchText, setSearchText] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const applySearch = (): void => setSearch(searchText.trim().slice(0, MAX_SEARCH_LENGTH));
    return clock.setTimer(applySearch, SEARCH_DEBOUNCE_MS);
  }, [clock, searchText]);

  return { filter: { scope, search }, searchText, isSupervisor, setSearchText, setScope };
}
