import { requireCurrentUser } from '@/src/features/auth/services/currentUser';
import { sendAuthorizedRequest } from '@/src/features/auth/services/token';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { type HistoryScope, saveFirstPage } from './historyCache';
import type { RemoteFile, RemoteSessionDetail, ShipmentDetail, ShipmentPage } from './historyTypes';

export interface HistoryFilter {
  scope: HistoryScope;
  search: string;
}

export async function fetchShipmentPage(
  services: PlatformServices,
  { scope, search }: HistoryFilter,
  cursor: string | undefined,
  signal?: AbortSignal,
): Promise<ShipmentPage> {
  const userId = requireCurrentUser(services).id;
  const query = { mine: scope === 'mine', search, cursor };
  const page = await sendAuthorizedRequest(services, (client) =>
    client.GET('/shipments', { params: { query }, signal }),
  );
  if (search === '' && cursor === undefined) {
    // On a full disk the page is still shown, only without an offline copy.
    await saveFirstPage(services, userId, scope, page).catch((error: unknown) =>
      services.crashReporter.reportError(error),
    );
  }
  return page;
}

/** Returns the recent files whose session record has not arrived, so that they have no shipment. */
export async function fetchUnassignedFiles(
  services: PlatformServices,
  { scope, search }: HistoryFilter,
  signal?: AbortSignal,
): Promise<RemoteFile[]> {
  const query = { mine: scope === 'mine', search };
  const page = await sendAuthorizedRequest(services, (client) =>
    client.GET('/uploads', { params: { query }, signal }),
  );
  return page.items.filter((file) => file.shipmentId === null);
}

export function fetchShipment(
  services: PlatformServices,
  shipmentId: string,
  signal?: AbortSignal,
): Promise<ShipmentDetail> {
  return sendAuthorizedRequest(services, (client) =>
    client.GET('/shipments/{shipment_id}', {
      params: { path: { shipment_id: shipmentId } },
      signal,
    }),
  );
}

export function fetchSession(
  services: PlatformServices,
  sessionId: string,
  signal?: AbortSignal,
): Promise<RemoteSessionDetail> {
  return sendAuthorizedRequest(services, (client) =>
    client.GET('/sessions/{session_id}', { params: { path: { session_id: sessionId } }, signal }),
  );
}
