import { getRemoteFileContent, type RemoteShipment } from '@/dev/fixtures/historyData';
import type { RemoteFile } from '@/src/features/upload-history/services/historyTypes';

import type { FakeHttp } from './FakeHttp';
import { FakeWebSocket } from './FakeWebSocket';

function respondWith(body: object | undefined): Response {
  return body === undefined
    ? Response.json({ code: 'notFound', detail: 'Not found.' }, { status: 404 })
    : Response.json(body);
}

/** Serves the history endpoints from memory, for screen tests and screenshots. */
export class FakeHistoryServer {
  /** Listed only without `mine`. */
  otherTeamShipments: RemoteShipment[] = [];
  unassignedFiles: RemoteFile[] = [];
  isMailConfigured = true;
  pageSize = 20;
  /** If set, every request gets this status. */
  errorStatus: number | null = null;
  readonly requestUrls: URL[] = [];
  readonly sockets: FakeWebSocket[] = [];

  constructor(
    http: FakeHttp,
    public shipments: RemoteShipment[] = [],
  ) {
    http.handleRequest = async (request) => this.respond(new URL(request.url));
    http.handleSocket = (url) => this.acceptSocket(url);
  }

  notifyChange(): void {
    this.sockets.forEach((socket) => socket.receiveMessage());
  }

  private acceptSocket(url: string): FakeWebSocket {
    const socket = new FakeWebSocket(url);
    this.sockets.push(socket);
    if (this.errorStatus === null) {
      // The client attaches its handlers after this call returns.
      void Promise.resolve().then(() => {
        socket.open();
        socket.receiveMessage();
      });
    }
    return socket;
  }

  private respond(url: URL): Response {
    this.requestUrls.push(url);
    if (this.errorStatus !== null) {
      return Response.json({ code: 'fault', detail: 'Fault.' }, { status: this.errorStatus });
    }

    const [, resource, id, kind] = url.pathname.split('/');
    const shipments = [...this.shipments, ...this.otherTeamShipments];
    if (resource === 'shipments') {
      return id === undefined
        ? this.listShipments(url.searchParams)
        : respondWith(shipments.find((shipment) => shipment.shipmentId === id));
    }
    if (resource === 'sessions') {
      return respondWith(
        shipments.flatMap(({ sessions }) => sessions).find((session) => session.id === id),
      );
    }
    if (resource === 'uploads' && (kind === 'CSV' || kind === 'PDF')) {
      return new Response(new Uint8Array(getRemoteFileContent(kind)));
    }
    return respondWith(resource === 'uploads' ? { items: this.unassignedFiles } : undefined);
  }

  private listShipments(query: URLSearchParams): Response {
    const otherShipments = query.get('mine') === 'true' ? [] : this.otherTeamShipments;
    const search = (query.get('search') ?? '').toUpperCase();
    const matches = [...this.shipments, ...otherShipments].filter(({ shipmentId }) =>
      shipmentId.includes(search),
    );
    const startIndex = Number(query.get('cursor'));
    const endIndex = startIndex + this.pageSize;
    return Response.json({
      items: matches.slice(startIndex, endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
      isMailConfigured: this.isMailConfigured,
    });
  }
}
