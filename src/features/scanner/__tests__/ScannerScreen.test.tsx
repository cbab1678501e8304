import { act, screen } from 'expo-router/testing-library';

import { LOGGER_LABEL, LOGGER_MAC, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp } from '@/dev/testing/renderApp';
import { advanceTime, pressButton, scanLabel } from '@/dev/testing/screenActions';

let services;

beforeEach(async () => {
  services = await createScreenServices();
  await addSignedInUser(services);
});

async function openScanner() {
  await renderApp(services, '/register');
  await pressButton('Scan shipment label');
}

function findTorchButton() {
  return screen.findByRole('button', { name: 'Turn torch on' });
}

test('a barcode that stays in view gives one result and one haptic', async () => {
  await openScanner();

  await scanLabel(services, SHIPMENT_ID);
  await scanLabel(services, SHIPMENT_ID);

  expect(screen.getByRole('heading', { name: 'Scan logger label' })).toBeOnTheScreen();
  expect(services.device.playedHaptics).toEqual(['success']);
});

test('a wrong label is explained, and the scanner keeps scanning', async () => {
  await openScanner();

  await scanLabel(services, LOGGER_LABEL);
  expect(screen.getByRole('alert')).toHaveTextContent(/This is the logger's label/);

  await scanLabel(services, SHIPMENT_ID);
  await scanLabel(services, LOGGER_LABEL);
  expect(await screen.findByText(LOGGER_MAC)).toBeOnTheScreen();
});

test('a 12-digit shipment label is not taken as the MAC', async () => {
  await openScanner();
  await scanLabel(services, '123456789012');
  await advanceTime(3000);

  await scanLabel(services, '123456789012');

  expect(screen.getByRole('alert')).toHaveTextContent(/This is the shipment label/);
});

test('"Type it instead" keeps the label that was scanned before', async () => {
  await openScanner();
  await scanLabel(services, SHIPMENT_ID);

  await pressButton('Type it instead');
  await screen.findByLabelText('MAC address');
  await pressButton('Back');

  expect(screen.getByLabelText('Shipment ID')).toHaveDisplayValue(SHIPMENT_ID);
});

test('the permission is requested at once if it was never asked for', async () => {
  services.camera.permission = 'undetermined';

  await openScanner();

  expect(await findTorchButton()).toBeOnTheScreen();
});

test('a denied permission is explained and can be requested again', async () => {
  services.camera.permission = 'denied';
  await openScanner();
  await screen.findByText('Camera access is denied');

  await pressButton('Allow camera');

  expect(await findTorchButton()).toBeOnTheScreen();
});

test('a blocked permission links to the settings, and scanning starts on return', async () => {
  services.camera.permission = 'blocked';
  await openScanner();
  await pressButton('Open settings');
  expect(services.device.appSettingsOpenCount).toBe(1);

  await act(async () => services.lifecycle.setInForeground(false));
  services.camera.permission = 'granted';
  await act(async () => services.lifecycle.setInForeground(true));

  expect(await findTorchButton()).toBeOnTheScreen();
});

test('manual entry stays available without a camera', async () => {
  services.camera.isAvailable = false;
  await openScanner();
  await screen.findByText('The camera is not available');

  await pressButton('Type it instead');

  expect(await screen.findByLabelText('Shipment ID')).toBeOnTheScreen();
});
