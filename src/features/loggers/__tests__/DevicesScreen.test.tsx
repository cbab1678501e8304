import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addCompletedSession, addFailedSession } from '@/dev/fixtures/completedSession';
import { addLoggerRow } from '@/dev/fixtures/loggerRow';
import { addQueuedFile } from '@/dev/fixtures/queuedFile';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp, runUntilSettled } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/screenActions';

const EMPTY_TEXT = 'No loggers yet – tap + to register one.';

let services;

beforeEach(async () => {
  services = await createScreenServices();
  await addSignedInUser(services);
});

test('acceptance check 1: a fresh install shows the empty state', async () => {
  await renderApp(services);

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('acceptance check 10: a removed logger leaves Devices, and its session stays', async () => {
  await runUntilSettled(addCompletedSession(services, { readingCount: 3 }));
  await renderApp(services);

  await pressButton('Remove SHP-20418');
  await pressButton('Remove');
  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();

  await act(async () => router.navigate('/sessions'));
  expect(await screen.findByText('SHP-20418')).toBeOnTheScreen();
});

test('a row shows the shipment, MAC, interval, status and last extraction', async () => {
  addLoggerRow(services, { status: 'Extracted', lastExtractedAt: '2027-01-11T08:00:00Z' });

  await renderApp(services);

  expect(await screen.findByText('SHP-20418')).toBeOnTheScreen();
  expect(screen.getByText('BC:57:29:1C:D6:A6 · every 5 min')).toBeOnTheScreen();
  expect(screen.getByText('Extracted')).toBeOnTheScreen();
  expect(screen.getByText('Last extracted today, 09:00')).toBeOnTheScreen();
});

test('the search narrows the list', async () => {
  addLoggerRow(services);
  addLoggerRow(services, { mac: 'BC:57:29:00:00:01', shipmentId: 'AWB-176' });
  await renderApp(services);

  await fireEvent.changeText(await screen.findByLabelText('Shipment or MAC'), 'awb');

  expect(screen.getByText('AWB-176')).toBeOnTheScreen();
  expect(screen.queryByText('SHP-20418')).toBeNull();
});

test('Remove says so if the logger was never extracted', async () => {
  addLoggerRow(services);
  await renderApp(services);

  await pressButton('Remove SHP-20418');

  expect(screen.getByText('This logger was never extracted')).toBeOnTheScreen();
});

test('an unfinished extraction is offered for resuming', async () => {
  await runUntilSettled(addFailedSession(services, { readingCount: 10, receivedCount: 4 }));

  await renderApp(services);

  expect(await screen.findByRole('button', { name: 'Resume SHP-20418' })).toBeOnTheScreen();
});

test('the number of unsent files is shown while offline', async () => {
  services.network.setConnected(false);
  await runUntilSettled(addQueuedFile(services, { shipmentId: 'SHP-1' }));

  await renderApp(services);

  expect(await screen.findByText('Offline · 1 file waiting')).toBeOnTheScreen();
});
