import { screen } from 'expo-router/testing-library';

import { addCompletedSession } from '@/dev/fixtures/completedSession';
import { SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import { createScreenServices, renderApp, runUntilSettled } from '@/dev/testing/renderApp';

const CONDITIONS = {
  'no network': ({ network }) => network.setConnected(false),
  'a server that hangs': ({ http }) => (http.handleRequest = () => new Promise(() => {})),
  'an expired token': ({ http }) =>
    (http.handleRequest = async () => Response.json({}, { status: 401 })),
};

/** Each text comes from the screen's own data, where it has any. */
const SCREENS = [
  ['Devices', () => '/', SHIPMENT_ID],
  ['Register', () => '/register', 'Shipment ID'],
  ['Receive', () => '/receive', 'Type it instead'],
  ['Extract', ({ loggerId }) => `/extract/${loggerId}`, new RegExp(SHIPMENT_ID)],
  ['Sessions', () => '/sessions', SHIPMENT_ID],
  ['Session Detail', ({ id }) => `/session/${id}`, 'Within limits'],
  ['Upload Queue', () => '/upload-queue', new RegExp(SHIPMENT_ID)],
  ['Audit Log', () => '/audit-log', 'CSV saved'],
  ['Settings', () => '/settings', 'Sign out'],
];

describe.each(Object.keys(CONDITIONS))('with %s', (conditionName) => {
  test.each(SCREENS)('the app starts on %s', async (_name, getUrl, expectedText) => {
    const services = await createScreenServices();
    const session = await runUntilSettled(addCompletedSession(services, { readingCount: 3 }));
    CONDITIONS[conditionName](services);

    await renderApp(services, getUrl(session));

    // This gives up after one second of fake time, long before any request times out.
    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
    expect(services.crashReporter.errors).toEqual([]);
  });
});
