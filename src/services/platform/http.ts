export interface Http {
  /** The server's address, without a trailing slash. */
  baseUrl: string;
  fetch(request: Request): Promise<Response>;
  createWebSocket(url: string): WebSocket;
}

export function createHttp(baseUrl: string): Http {
  return {
    baseUrl,
    fetch: (request) => fetch(request),
    createWebSocket: (url) => new WebSocket(url),
  };
}
