import { fireEvent, screen } from '@testing-library/react-native';

import { addCompletedSession, addFailedSession } from '@/dev/fixtures/completedSession';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp, runUntilSettled } from '@/dev/testing/renderApp';
import {
  listSessionFiles,
  updateUploadState,
} from '@/src/features/exports/services/exportFileRows';

let services;

beforeEach(async () => {
  services = await createScreenServices();
  services.network.setConnected(false);
  await addSignedInUser(services);
});

function addSession(shipmentId, { temperaturesC = [4, 5], mac, startedAt } = {}) {
  return runUntilSettled(
    addCompletedSession(services, {
      temperaturesC,
      logger: { shipmentId, ...(mac && { mac }) },
      session: startedAt && { startedAt },
    }),
  );
}

function getListedShipmentIds() {
  return screen.queryAllByText(/^SHP-/).map((text) => text.props.children);
}

test('a phone without sessions shows the empty state', async () => {
  await renderApp(services, '/sessions');

  expect(screen.getByText('No extractions yet.')).toBeOnTheScreen();
});

test('a row shows the reading count, the temperature range and the upload states', async () => {
  await addSession('SHP-1', { temperaturesC: [3.5, 5, 6.2] });
  await renderApp(services, '/sessions');

  expect(screen.getByText('…D6:A6 · 3 readings')).toBeOnTheScreen();
  expect(screen.getByText('3.5 to 6.2 °C')).toBeOnTheScreen();
  expect(screen.getByLabelText('CSV: Waiting')).toBeOnTheScreen();
  expect(screen.getByLabelText('PDF: Waiting')).toBeOnTheScreen();
});

test('sessions are grouped by local day, newest first', async () => {
  await addSession('SHP-OLD', { startedAt: '2027-01-10T22:30:00.000Z' });
  await addSession('SHP-NEW', { startedAt: '2027-01-10T23:30:00.000Z' });
  await renderApp(services, '/sessions');

  const texts = screen.getAllByText(/^(Today|Yesterday|SHP-.*)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'Today',
    'SHP-NEW',
    'Yesterday',
    'SHP-OLD',
  ]);
});

test('a trip that was out of limits says so in words', async () => {
  await addSession('SHP-1', { temperaturesC: [5, 12, 5] });
  await renderApp(services, '/sessions');

  expect(screen.getByText('Out of limits')).toBeOnTheScreen();
});

test('a failed session says so in words', async () => {
  await runUntilSettled(addFailedSession(services, { readingCount: 4, receivedCount: 2 }));
  await renderApp(services, '/sessions');

  expect(screen.getByText('Extraction failed')).toBeOnTheScreen();
});

test('the search finds a session by part of its MAC', async () => {
  await addSession('SHP-1', { mac: 'BC:57:29:00:AA:01' });
  await addSession('SHP-2', { mac: 'BC:57:29:00:BB:02' });
  await renderApp(services, '/sessions');

  await fireEvent.changeText(screen.getByLabelText('Shipment or MAC'), 'bb:02');

  expect(getListedShipmentIds()).toEqual(['SHP-2']);
});

test('a search without a match offers to show all sessions again', async () => {
  await addSession('SHP-1');
  await renderApp(services, '/sessions');
  await fireEvent.changeText(screen.getByLabelText('Shipment or MAC'), 'unknown');

  await fireEvent.press(screen.getByRole('button', { name: 'Show all sessions' }));

  expect(getListedShipmentIds()).toEqual(['SHP-1']);
});

test('the filter "Not in limits" hides trips that were within limits', async () => {
  await addSession('SHP-GOOD');
  await addSession('SHP-WARM', { temperaturesC: [5, 12, 5] });
  await renderApp(services, '/sessions');

  await fireEvent.press(screen.getByRole('radio', { name: 'Not in limits' }));

  expect(getListedShipmentIds()).toEqual(['SHP-WARM']);
});

test('the filter "Not uploaded" hides sessions whose files are on the server', async () => {
  const uploadedSession = await addSession('SHP-SENT');
  await addSession('SHP-WAITING');
  for (const file of listSessionFiles(services, uploadedSession.id)) {
    updateUploadState(services, file.id, { uploadState: 'Uploaded' });
  }
  await renderApp(services, '/sessions');

  await fireEvent.press(screen.getByRole('radio', { name: 'Not uploaded' }));

  expect(getListedShipmentIds()).toEqual(['SHP-WAITING']);
});

test('a row opens Session Detail', async () => {
  await addSession('SHP-1');
  await renderApp(services, '/sessions');

  await fireEvent.press(screen.getByText('SHP-1'));

  expect(await screen.findByText('Every reading is within the limits.')).toBeOnTheScreen();
});
