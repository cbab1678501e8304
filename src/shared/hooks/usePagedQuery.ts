import { useCallback, useState } from 'react';

import type { PlatformServices } from '@/src/services/platform/platformServices';

import { useDatabaseQuery } from './useDatabaseQuery';

const PAGE_SIZE = 20;

type PagedQuery<Row> = (services: PlatformServices, limit: number) => Row[];

interface PagedRows<Row> {
  rows: Row[];
  loadNextPage: () => void;
}

/** Loads a list page by page. A new `query`, as after a search, starts at the first page again. */
export function usePagedQuery<Row>(query: PagedQuery<Row>): PagedRows<Row> {
  const [paging, setPaging] = useState({ query, limit: PAGE_SIZE });
  const limit = paging.query === query ? paging.limit : PAGE_SIZE;
  const rows = useDatabaseQuery(useCallback((services) => query(services, limit), [query, limit]));

  function loadNextPage(): void {
    if (rows.length === limit) {
      setPaging({ query, limit: limit + PAGE_SIZE });
    }
  }

  return { rows, loadNextPage };
}
