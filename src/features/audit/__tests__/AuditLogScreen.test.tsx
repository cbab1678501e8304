import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addEvents, addShiftEvents, tamperWithEvents } from '@/dev/fixtures/auditTrail';
import { createScreenServices, renderApp } from '@/dev/testing/renderApp';

let services;

beforeEach(async () => {
  services = await createScreenServices();
  await addShiftEvents(services);
});

async function openAuditLog() {
  await renderApp(services, '/audit-log');
  await screen.findByText('2,016 readings extracted');
}

test('groups the events by day, with time and user', async () => {
  await openAuditLog();

  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Upper limit: 10 °C → 8 °C/ })).toHaveTextContent(
    /night-shift@example\.com16:41/,
  );
});

test('shows that the trail is verified and what the server lacks', async () => {
  await openAuditLog();

  expect(await screen.findByText('Trail verified')).toBeOnTheScreen();
  expect(screen.getByText('10 events · 3 not sent yet')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Not sent yet')).toHaveLength(3);
});

test('names the first bad event and opens it, even if its time is unreadable', async () => {
  tamperWithEvents(services, `UPDATE audit_events SET at = 'never' WHERE sequence = 7`);
  await openAuditLog();

  expect(await screen.findByText('Trail broken at event 7')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Show the event' }));

  expect(screen.getByText('Event 7')).toBeOnTheScreen();
});

test('filters by type', async () => {
  await openAuditLog();

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Register' }));

  expect(screen.getByText('Logger registered')).toBeOnTheScreen();
  expect(screen.queryByText('CSV saved')).not.toBeOnTheScreen();
});

test('filters by user', async () => {
  await openAuditLog();

  await fireEvent.press(screen.getByRole('button', { name: 'All users' }));
  await fireEvent.press(screen.getByRole('radio', { name: /^night-shift@/ }));

  expect(screen.getByText('Signed out')).toBeOnTheScreen();
  expect(screen.queryByText('Signed in')).not.toBeOnTheScreen();
});

test.each(['shp-20377', '1c-d2-0f'])('finds the events of a trip by %s', async (search) => {
  await openAuditLog();

  await fireEvent.changeText(screen.getByLabelText('Shipment or MAC'), search);

  expect(screen.getByText('CSV saved')).toBeOnTheScreen();
  expect(screen.queryByText('Logger registered')).not.toBeOnTheScreen();
});

test('offers to clear a search that matches nothing', async () => {
  await openAuditLog();
  await fireEvent.changeText(screen.getByLabelText('Shipment or MAC'), 'SEA-1');

  await fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(screen.getByText('Logger registered')).toBeOnTheScreen();
});

test('the detail sheet shows the label as it was read', async () => {
  await openAuditLog();

  await fireEvent.press(screen.getByText('Logger registered'));

  expect(screen.getByText(']C1SHP-20418')).toBeOnTheScreen();
});

test('shows an event that is recorded while the screen is open', async () => {
  await openAuditLog();

  await act(() => addEvents(services, 1));

  expect(screen.getByText('Logger removed')).toBeOnTheScreen();
});

test('exports the log through the share sheet', async () => {
  await openAuditLog();

  await fireEvent.press(screen.getByRole('button', { name: 'Export as CSV' }));

  await screen.findByText('Audit log exported');
  expect(services.fileViewer.sharedPaths).toEqual([expect.stringMatching(/\.csv$/)]);
});
