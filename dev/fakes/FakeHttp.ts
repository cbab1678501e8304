import type { Http } from '@/src/services/platform/http';
import type { Network } from '@/src/services/platform/network';

import { FakeWebSocket } from './FakeWebSocket';

type RequestHandler = (request: Request) => Promise<Response>;

async function refuseConnection(request: Request): Promise<Response> {
  throw new Error(`No server is set up for ${request.method} ${request.url}`);
}

/** Fails while the network is off, and otherwise passes each request to `handleRequest`. */
export class FakeHttp implements Http {
  baseUrl = 'https://coldtrail.invalid';
  handleRequest: RequestHandler = refuseConnection;
  handleSocket: (url: string) => WebSocket | FakeWebSocket = (url) => new FakeWebSocket(url);

  constructor(private readonly network: Network) {}

  /** Sends all further requests to the real server at `baseUrl`. */
  connectToServer(baseUrl: string): void {
    this.baseUrl = baseUrl;
    this.handleRequest = (request) => fetch(request);
    this.handleSocket = (url) => new WebSocket(url);
  }

  async fetch(request: Request): Promise<Response> {
    if (!(await this.network.isConnected())) {
      throw new Error(`The network is off: ${request.method} ${request.url}`);
    }
    return this.handleRequest(request);
  }

  createWebSocket(url: string): WebSocket {
    return this.handleSocket(url) as WebSocket;
  }
}
