import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { omitFinishedStarts } from '@/src/domain/auditEvent';
import { requireCurrentUser } from '@/src/features/auth/services/currentUser';
import { listUserEmails } from '@/src/features/auth/services/userRows';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/src/shared/hooks/usePagedQuery';
import { useServices } from '@/src/shared/hooks/useServices';

import { exportAuditLog } from '../services/exportAuditLog';
import {
  EMPTY_FILTER,
  type EventFilter,
  type ListedEvent,
  listEvents,
} from '../services/listEvents';

interface AuditLog {
  events: ListedEvent[];
  loadNextPage: () => void;
  filter: EventFilter;
  isFiltered: boolean;
  updateFilter: (patch: Partial<EventFilter>) => void;
  clearFilter: () => void;
  userEmails: string[];
  /** Exports the events that match `filter`. */
  exportCsv: () => void;
  isExporting: boolean;
}

export function useAuditLog(): AuditLog {
  const services = useServices();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // A search may scan the whole table, and must not hold up typing.
  const deferredFilter = useDeferredValue(filter);
  const { rows, loadNextPage } = usePagedQuery(
    useCallback(
      (queryServices: PlatformServices, limit: number) =>
        listEvents(queryServices, deferredFilter, limit),
      [deferredFilter],
    ),
  );
  const exportAction = useAsyncAction(
    () => exportAuditLog(services, requireCurrentUser(services), filter),
    { shouldToastError: true },
  );

  return {
    events: useMemo(() => omitFinishedStarts(rows), [rows]),
    loadNextPage,
    filter,
    isFiltered: [filter, deferredFilter].some(({ search, type, userEmail }) =>
      Boolean(search || type || userEmail),
    ),
    updateFilter: (patch) => setFilter((oldFilter) => ({ ...oldFilter, ...patch })),
    clearFilter: () => setFilter(EMPTY_FILTER),
    userEmails: useDatabaseQuery(listUserEmails),
    exportCsv: exportAction.run,
    isExporting: exportAction.isPending,
  };
}
