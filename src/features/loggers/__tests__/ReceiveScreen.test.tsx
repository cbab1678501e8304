import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { LOGGER_LABEL, LOGGER_MAC, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import { addRemoteRegistration } from '@/dev/fixtures/remoteRegistration';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp } from '@/dev/testing/renderApp';
import { LOGGER_TIMEOUT, pressButton, scanLabel, typeLabel } from '@/dev/testing/screenActions';
import { LIMIT_PRESETS } from '@/src/domain/limits';
import { sessions } from '@/src/services/db/schema/sessions';

let services;
let device;

beforeEach(async () => {
  services = await createScreenServices();
  await addSignedInUser(services);
  services.network.setConnected(false);
  device = services.gatt.addLogger({ mac: LOGGER_MAC });
  device.recordTrip(5);
});

async function scanBothLabels() {
  await renderApp(services);
  await pressButton('Receive');
  await scanLabel(services, LOGGER_LABEL);
  await scanLabel(services, SHIPMENT_ID);
}

async function expectExtraction(expectedFields) {
  await waitFor(
    () =>
      expect(services.database.select().from(sessions).all()).toMatchObject([
        { shipmentId: SHIPMENT_ID, state: 'Complete', receivedCount: 5, ...expectedFields },
      ]),
    LOGGER_TIMEOUT,
  );
}

test('a known logger takes two scans and one tap after the Receive button', async () => {
  addRemoteRegistration(services, { limits: LIMIT_PRESETS.frozen });
  await scanBothLabels();

  await pressButton('Extract readings');

  await expectExtraction({ limits: LIMIT_PRESETS.frozen });
});

test('an unknown logger takes two scans and two taps after the Receive button', async () => {
  await scanBothLabels();

  await fireEvent.press(await screen.findByRole('radio', { name: /Room temperature/ }));
  await pressButton('Extract readings');

  await expectExtraction({ limits: LIMIT_PRESETS.roomTemperature });
});

test('an unknown logger cannot be extracted until limits are chosen', async () => {
  await scanBothLabels();

  expect(await screen.findByRole('button', { name: 'Extract readings' })).toBeDisabled();
});

test('a registration for another shipment is pointed out', async () => {
  addRemoteRegistration(services, { shipmentId: 'SHP-OTHER' });

  await scanBothLabels();

  expect(await screen.findByText('Registered for shipment SHP-OTHER')).toBeOnTheScreen();
});

test('both labels can be typed', async () => {
  await renderApp(services);
  await pressButton('Receive');

  await pressButton('Type it instead');
  await typeLabel('MAC address', LOGGER_MAC);
  await typeLabel('Shipment ID', SHIPMENT_ID);

  expect(screen.getByText('Which limits apply?')).toBeOnTheScreen();
});

test('Retry continues after the logger was not found', async () => {
  addRemoteRegistration(services);
  device.faults.isOutOfRange = true;
  await scanBothLabels();
  await pressButton('Extract readings');
  await screen.findByText('What to try', {}, LOGGER_TIMEOUT);

  device.clearFaults();
  await pressButton('Retry');

  await expectExtraction({});
});

test('a link with a malformed MAC starts at the logger label', async () => {
  await renderApp(services, '/receive?mac=12345');

  expect(await screen.findByText('Barcodes and QR codes')).toBeOnTheScreen();
});
