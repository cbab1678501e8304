import { screen } from 'expo-router/testing-library';

import { LOGGER_MAC, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp } from '@/dev/testing/renderApp';
import { LOGGER_TIMEOUT, pressButton, typeLabel } from '@/dev/testing/screenActions';

/** Builds a signed-in phone with one simulated logger in range. */
export async function setUpRegister() {
  const services = await createScreenServices();
  await addSignedInUser(services);
  return { services, device: services.gatt.addLogger({ mac: LOGGER_MAC }) };
}

export async function openRegister(services) {
  await renderApp(services);
  await pressButton('Register logger');
}

export async function typeBothLabels(services) {
  await openRegister(services);
  await typeLabel('Shipment ID', SHIPMENT_ID);
  await typeLabel('MAC address', LOGGER_MAC);
}

export async function confirmWithDefaults() {
  await pressButton('Continue');
  await pressButton('Erase and register');
}

export function findText(text) {
  return screen.findByText(text, {}, LOGGER_TIMEOUT);
}
