import { useQuery } from '@tanstack/react-query';

import type { PlatformServices } from '@/src/services/platform/platformServices';
import { useServerBlocker } from '@/src/shared/hooks/useServerBlocker';
import { useServices } from '@/src/shared/hooks/useServices';

import type { RemoteData } from './remoteData';
import { useLiveUpdates } from './useLiveUpdates';
import { getHistoryQueryClient } from '../services/historyCache';
import { fetchSession, fetchShipment } from '../services/historyRequests';
import type { RemoteSessionDetail, ShipmentDetail } from '../services/historyTypes';

function useRemoteDetail<Data>(
  resource: 'shipment' | 'session',
  id: string,
  fetchDetail: (services: PlatformServices, id: string, signal: AbortSignal) => Promise<Data>,
): RemoteData<Data> {
  const services = useServices();
  const blocker = useServerBlocker();
  const query = useQuery(
    {
      queryKey: [resource, id],
      queryFn: ({ signal }) => fetchDetail(services, id, signal),
      enabled: blocker === null,
    },
    getHistoryQueryClient(services),
  );
  useLiveUpdates('all');

  return {
    data: query.data,
    updatedAtMs: query.dataUpdatedAt,
    problem: blocker ?? query.error,
    isFetching: query.isFetching,
    retry: () => void query.refetch(),
  };
}

export function useShipmentDetail(shipmentId: string): RemoteData<ShipmentDetail> {
  return useRemoteDetail('shipment', shipmentId, fetchShipment);
}

export function useSessionDetail(sessionId: string): RemoteData<RemoteSessionDetail> {
  return useRemoteDetail('session', sessionId, fetchSession);
}
