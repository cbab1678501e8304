import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeHistoryServer } from '@/dev/fakes/FakeHistoryServer';
import {
  createRemoteFile,
  createRemoteSession,
  createRemoteShipment,
} from '@/dev/fixtures/historyData';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp } from '@/dev/testing/renderApp';

import { saveFirstPage } from '../services/historyCache';

const MACS = ['BC:57:29:00:00:01', 'BC:57:29:00:00:02', 'BC:57:29:00:00:03'];
const OUTSTANDING_MAC = 'BC:57:29:00:00:04';

let services;
let server;
let user;

beforeEach(async () => {
  services = await createScreenServices();
  user = await addSignedInUser(services, { role: 'supervisor' });
  server = new FakeHistoryServer(services.http, [createShipment('SHP-1')]);
});

function createShipment(shipmentId, overrides = {}) {
  return createRemoteShipment([createRemoteSession({ shipmentId, ...overrides })]);
}

function createPartlyExtractedShipment() {
  const sessions = MACS.map((mac) => createRemoteSession({ shipmentId: 'SHP-1', mac }));
  return createRemoteShipment(sessions, [OUTSTANDING_MAC]);
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getShipmentIds = () => screen.queryAllByText(/^SHP-\d$/).map((text) => text.props.children);

async function press(text) {
  await fireEvent.press(screen.getByText(text));
  await advanceTime(100);
}

async function openScreen(route = '/upload-history') {
  await renderApp(services, route);
  await advanceTime(100);
}

describe('the list', () => {
  test('groups sessions by shipment, with who extracted each and when', async () => {
    server.shipments = [createPartlyExtractedShipment()];

    await openScreen();

    expect(screen.getByText('3 of 4 loggers extracted')).toBeOnTheScreen();
    expect(screen.getAllByText('destination@example.com')).toHaveLength(3);
    expect(screen.getAllByText(/^today, 09:30/)).toHaveLength(3);
  });

  test('shows the limit status, flags and missing files', async () => {
    const findings = {
      limitStatus: 'outOfLimits',
      flags: ['limitsMismatch'],
      missingKinds: ['PDF'],
    };
    server.shipments = [createShipment('SHP-1', findings)];

    await openScreen();

    expect(screen.getByText('Out of limits')).toBeOnTheScreen();
    expect(screen.getByText('Different limits')).toBeOnTheScreen();
    expect(screen.getByText('1 file missing')).toBeOnTheScreen();
    expect(screen.getByLabelText('PDF: Not received yet')).toBeOnTheScreen();
  });

  test('shows a file whose session record has not arrived', async () => {
    server.unassignedFiles = [createRemoteFile({ shipmentId: null }), createRemoteFile()];

    await openScreen();

    expect(screen.getAllByText('CSV · 138 kB')).toHaveLength(1);
  });

  test('lets a supervisor switch to all teams', async () => {
    server.otherTeamShipments = [createShipment('SHP-2')];
    await openScreen();
    expect(getShipmentIds()).toEqual(['SHP-1']);

    await press('All teams');

    expect(getShipmentIds()).toEqual(['SHP-1', 'SHP-2']);
  });

  test('offers an operator no choice of teams', async () => {
    await addSignedInUser(services, { role: 'operator' });

    await openScreen();

    expect(getShipmentIds()).toEqual(['SHP-1']);
    expect(screen.queryByText('All teams')).toBeNull();
  });

  test('searches on the server', async () => {
    server.shipments.push(createShipment('SHP-2'));
    await openScreen();

    await fireEvent.changeText(screen.getByLabelText('Shipment, MAC or e-mail'), ' shp-2 ');
    await advanceTime(300);
    await advanceTime(100);

    expect(getShipmentIds()).toEqual(['SHP-2']);
  });

  test('loads the next page at its end', async () => {
    server.pageSize = 1;
    server.shipments.push(createShipment('SHP-2'));
    await openScreen();

    await fireEvent(screen.getByText('SHP-1'), 'endReached');
    await advanceTime(100);

    expect(getShipmentIds()).toEqual(['SHP-1', 'SHP-2']);
  });

  test('updates when the server reports a change', async () => {
    await openScreen();

    server.shipments = [createShipment('SHP-2'), ...server.shipments];
    server.notifyChange();
    await advanceTime(1100);

    expect(getShipmentIds()).toEqual(['SHP-2', 'SHP-1']);
  });

  test('closes its socket while the app is in the background', async () => {
    await openScreen();
    expect(screen.getByText('Live')).toBeOnTheScreen();

    await act(() => services.lifecycle.setInForeground(false));

    expect(server.sockets.map((socket) => socket.isClosed)).toEqual([true]);
  });

  test('says when the server sends no alert mail', async () => {
    server.isMailConfigured = false;

    await openScreen();

    expect(screen.getByText('Alert e-mails are off')).toBeOnTheScreen();
  });

  test('explains an empty history', async () => {
    server.shipments = [];

    await openScreen();

    expect(screen.getByText('No uploads yet')).toBeOnTheScreen();
  });
});

describe('without the server', () => {
  test('an offline start shows the saved first page and its age', async () => {
    const page = { items: server.shipments, nextCursor: null, isMailConfigured: true };
    await saveFirstPage(services, user.id, 'mine', page);
    services.network.setConnected(false);

    await openScreen();

    expect(getShipmentIds()).toEqual(['SHP-1']);
    expect(screen.getByText(/^Last updated today, 09:41/)).toBeOnTheScreen();
  });

  test('the list loads by itself when the network returns', async () => {
    services.network.setConnected(false);
    await openScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();

    await act(() => services.network.setConnected(true));
    await advanceTime(100);

    expect(getShipmentIds()).toEqual(['SHP-1']);
  });

  test('a server error offers Retry', async () => {
    server.errorStatus = 503;
    await openScreen();
    expect(screen.getByText(/503/)).toBeOnTheScreen();

    server.errorStatus = null;
    await press('Retry');

    expect(getShipmentIds()).toEqual(['SHP-1']);
  });

  test('a 401 asks for a new sign-in', async () => {
    server.errorStatus = 401;

    await openScreen();

    expect(screen.getByText('Sign in again')).toBeOnTheScreen();
  });
});

test('a shipment names the loggers that are not extracted', async () => {
  server.shipments = [createPartlyExtractedShipment()];
  await openScreen();

  await press('SHP-1');

  expect(screen.getByText('Not extracted yet')).toBeOnTheScreen();
  expect(screen.getByText(OUTSTANDING_MAC)).toBeOnTheScreen();
});

describe('a session', () => {
  async function openSession(session = server.shipments[0].sessions[0]) {
    server.shipments = [createRemoteShipment([session])];
    await openScreen(`/history/session/${session.id}`);
  }

  test("shows its record and both phones' events", async () => {
    await openScreen();

    await press('BC:57:29:1C:D6:A6');

    expect(screen.getByText('Every reading is within the limits.')).toBeOnTheScreen();
    expect(screen.getByText('4.99')).toBeOnTheScreen();
    expect(screen.getByText('Logger registered')).toBeOnTheScreen();
    expect(screen.getByText('CSV uploaded')).toBeOnTheScreen();
  });

  test('names the shipment that its logger was registered for, if that differs', async () => {
    const session = createRemoteSession({ shipmentId: 'SHP-1', flags: ['shipmentMismatch'] });

    await openSession({ ...session, shipmentId: 'SHP-2' });

    expect(screen.getByText('The logger was registered for SHP-1.')).toBeOnTheScreen();
  });

  test.each([
    ['Open PDF', 'openedPaths'],
    ['Share PDF', 'sharedPaths'],
  ])('%s downloads the file and hands it to the system', async (name, pathsField) => {
    await openSession();

    await fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime(100);

    expect(services.fileViewer[pathsField]).toEqual([expect.stringMatching(/083000\.pdf$/)]);
  });

  test('reports a failed download', async () => {
    await openSession();
    server.errorStatus = 503;

    await fireEvent.press(screen.getByRole('button', { name: 'Open CSV' }));

    expect(await screen.findByText(/could not be downloaded/)).toBeOnTheScreen();
  });
});
