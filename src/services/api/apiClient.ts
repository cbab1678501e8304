import createClient, { type Client } from 'openapi-fetch';

import { AppError } from '@/src/domain/errors';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { toHttpError } from './apiErrors';
import type { components, paths } from './generated/schema';

const DEFAULT_TIMEOUT_MS = 30_000;

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

export interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Reads the whole body, so that the timeout also covers a response that stalls halfway. */
async function fetchWholeResponse(services: PlatformServices, request: Request): Promise<Response> {
  try {
    const response = await services.http.fetch(request);
    const body = await response.text();
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch (cause) {
    throw new AppError('serverUnreachable', `${request.method} ${request.url} failed`, { cause });
  }
}

async function fetchWithTimeout(
  services: PlatformServices,
  request: Request,
  timeoutMs: number,
): Promise<Response> {
  const label = `${request.method} ${request.url}`;
  const controller = new AbortController();
  const interruption = Promise.withResolvers<never>();
  const cancelRequest = (): void =>
    interruption.reject(new AppError('requestCancelled', `${label} was aborted by its signal`));

  const cancelTimer = services.clock.setTimer(() => {
    interruption.reject(new AppError('requestTimeout', `${label} exceeded ${timeoutMs} ms`));
  }, timeoutMs);
  request.signal.addEventListener('abort', cancelRequest);
  if (request.signal.aborted) {
    cancelRequest();
    controller.abort();
  }

  try {
    return await Promise.race([
      interruption.promise,
      fetchWholeResponse(services, new Request(request, { signal: controller.signal })),
    ]);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    cancelTimer();
    request.signal.removeEventListener('abort', cancelRequest);
  }
}

/** A call rejects with `serverUnreachable`, `requestTimeout` or `requestCancelled`. */
export function createApiClient(
  services: PlatformServices,
  token: string | null,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): ApiClient {
  const client = createClient<paths>({
    baseUrl: services.http.baseUrl,
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
    fetch: (request) => fetchWithTimeout(services, request, timeoutMs),
  });
  client.use({
    onResponse({ request, response }) {
      // A captive portal answers any request with its own page and status 200.
      const contentType = response.headers.get('Content-Type');
      if (response.ok && !contentType?.includes('json')) {
        throw new AppError('invalidResponse', `${request.url} returned type ${contentType}`);
      }
    },
  });
  return client;
}

/** Returns the body of a successful call, and throws the mapped error for any other status. */
export function getResponseData<Data>({ data, error, response }: ApiResult<Data>): Data {
  if (data === undefined) {
    throw toHttpError(response.status, error);
  }
  return data;
}
