import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServerBlocker } from '@/src/shared/hooks/useServerBlocker';
import { useServices } from '@/src/shared/hooks/useServices';

import type { RemoteData } from './remoteData';
import { getHistoryQueryClient, loadFirstPage } from '../services/historyCache';
import {
  fetchShipmentPage,
  fetchUnassignedFiles,
  type HistoryFilter,
} from '../services/historyRequests';
import type { RemoteFile, Shipment } from '../services/historyTypes';

interface ShipmentList extends RemoteData<Shipment[]> {
  unassignedFiles: RemoteFile[];
  isMailConfigured: boolean;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  /** True only during the fetch that `retry` started, as pull-to-refresh needs. */
  isRetrying: boolean;
  loadNextPage: () => void;
}

export function useShipmentList(filter: HistoryFilter): ShipmentList {
  const services = useServices();
  const queryClient = getHistoryQueryClient(services);
  const blocker = useServerBlocker();
  const enabled = blocker === null;
  const [isRetrying, setIsRetrying] = useState(false);

  const shipments = useInfiniteQuery(
    {
      queryKey: ['shipments', filter],
      queryFn: ({ pageParam, signal }) => fetchShipmentPage(services, filter, pageParam, signal),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor,
      // The list stays while the next search loads. Offline, it would pose as that search's result.
      placeholderData: enabled ? keepPreviousData : undefined,
      enabled,
    },
    queryClient,
  );
  const unassignedFiles = useQuery(
    {
      queryKey: ['unassignedFiles', filter],
      queryFn: ({ signal }) => fetchUnassignedFiles(services, filter, signal),
      enabled,
    },
    queryClient,
  );

  const problem = blocker ?? shipments.error;
  const needsSavedPage = problem !== null && shipments.data === undefined && filter.search === '';
  const savedPageQuery = useQuery(
    {
      queryKey: ['savedPage', filter.scope],
      queryFn: () => loadFirstPage(services, filter.scope),
      enabled: needsSavedPage,
    },
    queryClient,
  );
  const savedPage = needsSavedPage ? savedPageQuery.data : null;
  const pages = savedPage ? [savedPage.page] : shipments.data?.pages;
  const hasNextPage = enabled && shipments.hasNextPage;

  return {
    data: pages?.flatMap((page) => page.items),
    updatedAtMs: savedPage ? Date.parse(savedPage.savedAt) : shipments.dataUpdatedAt,
    problem,
    isFetching: shipments.isFetching,
    unassignedFiles: unassignedFiles.data ?? [],
    isMailConfigured: pages?.[0]?.isMailConfigured ?? true,
    hasNextPage,
    isLoadingNextPage: shipments.isFetchingNextPage,
    isRetrying,
    retry() {
      setIsRetrying(true);
      void queryClient.refetchQueries({ type: 'active' }).then(() => setIsRetrying(false));
    },
    loadNextPage() {
      if (hasNextPage && !shipments.isFetching) {
        void shipments.fetchNextPage();
      }
    },
  };
}
