import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';

import { createApiClient, getResponseData } from '../apiClient';

let services;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock());
});

async function fetchHealth(options = {}) {
  return getResponseData(await createApiClient(services, 'secret').GET('/health', options));
}

test('a request carries the token as a Bearer header', async () => {
  services.http.handleRequest = async ({ headers }) => Response.json(headers.get('Authorization'));

  expect(await fetchHealth()).toBe('Bearer secret');
});

test.each([
  [401, { code: 'signInRequired' }],
  [422, { code: 'requestRefused', parameters: { message: 'The reason' } }],
  [503, { code: 'serverError', parameters: { status: 503 } }],
])('status %i maps to %j', async (status, expectedError) => {
  services.http.handleRequest = async () => Response.json({ detail: 'The reason' }, { status });

  await expect(fetchHealth()).rejects.toMatchObject(expectedError);
});

test('a failed connection maps to serverUnreachable', async () => {
  services.network.setConnected(false);

  await expect(fetchHealth()).rejects.toMatchObject({ code: 'serverUnreachable' });
});

test("a captive portal's page maps to invalidResponse", async () => {
  services.http.handleRequest = async () => new Response('<html>Welcome</html>');

  await expect(fetchHealth()).rejects.toMatchObject({ code: 'invalidResponse' });
});

test.each([
  ['never answers', () => new Promise(() => {})],
  ['stalls in the body', async () => new Response(new ReadableStream())],
])('a server that %s times out after 30 s', async (_name, handleRequest) => {
  services.http.handleRequest = handleRequest;
  const startMs = services.clock.getTimeMs();

  const request = services.clock.runUntilSettled(fetchHealth());

  await expect(request).rejects.toMatchObject({ code: 'requestTimeout' });
  expect(services.clock.getTimeMs() - startMs).toBe(30_000);
});

test('aborting the signal cancels the request', async () => {
  const controller = new AbortController();
  let sentRequest;
  services.http.handleRequest = (request) => {
    sentRequest = request;
    controller.abort();
    return new Promise(() => {});
  };

  await expect(fetchHealth({ signal: controller.signal })).rejects.toMatchObject({
    code: 'requestCancelled',
  });
  expect(sentRequest.signal.aborted).toBe(true);
});
