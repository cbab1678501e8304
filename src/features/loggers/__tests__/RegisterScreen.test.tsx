import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addLoggerRow, LOGGER_LABEL, LOGGER_MAC, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import {
  advanceTime,
  LOGGER_TIMEOUT,
  pressButton,
  scanLabel,
  typeLabel,
} from '@/dev/testing/screenActions';
import { LIMIT_PRESETS } from '@/src/domain/limits';

import {
  confirmWithDefaults,
  findText,
  openRegister,
  setUpRegister,
  typeBothLabels,
} from './registerActions';
import { listLoggerRows, summarizeEvents } from './testSetup';

let services;
let device;

beforeEach(async () => {
  ({ services, device } = await setUpRegister());
});

async function pressEnter(fieldName, text) {
  const field = await screen.findByLabelText(fieldName);
  await fireEvent(field, 'submitEditing', { nativeEvent: { text } });
}

test('acceptance check 2: two scanned labels register the logger as Deployed', async () => {
  await openRegister(services);
  await pressButton('Scan shipment label');
  await scanLabel(services, ']C100095287654321012346');
  await scanLabel(services, LOGGER_LABEL);
  await fireEvent.press(await screen.findByRole('radio', { name: '5 min' }));

  await confirmWithDefaults();

  expect(await findText('Deployed')).toBeOnTheScreen();
  expect(screen.getByText('095287654321012346')).toBeOnTheScreen();
  expect(summarizeEvents(services)).toContain('register success');
});

test('acceptance check 2: two typed labels register the logger, and each step ticks', async () => {
  device.options.connectionIntervalMs = 200;
  await typeBothLabels(services);
  await fireEvent.press(await screen.findByRole('radio', { name: '5 min' }));

  await confirmWithDefaults();

  for (const step of [
    'Connect',
    'Restore factory settings',
    'Erase memory',
    'Set interval to 5 min',
  ]) {
    expect(await screen.findByLabelText(`${step}: done`, {}, LOGGER_TIMEOUT)).toBeOnTheScreen();
  }
  expect(await findText('Deployed')).toBeOnTheScreen();
  expect(summarizeEvents(services)).toContain('register success');
});

test('acceptance check 3: a listed MAC in lower case shows "Already registered."', async () => {
  addLoggerRow(services);
  await openRegister(services);
  await typeLabel('Shipment ID', 'SHP-NEW');

  await typeLabel('MAC address', LOGGER_MAC.toLowerCase());

  expect(screen.getByText('Already registered.')).toBeOnTheScreen();
  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
});

test('the defaults take two scans and three taps after the + button', async () => {
  await openRegister(services);

  await pressButton('Scan shipment label');
  await scanLabel(services, SHIPMENT_ID);
  await scanLabel(services, LOGGER_LABEL);
  await pressButton('Continue');
  await pressButton('Erase and register');

  expect(await findText('Deployed')).toBeOnTheScreen();
});

test('one confirmation replaces a listed logger', async () => {
  addLoggerRow(services, { shipmentId: 'SHP-OLD' });
  await typeBothLabels(services);

  await pressButton('Replace and continue');
  await confirmWithDefaults();

  expect(await findText('Deployed')).toBeOnTheScreen();
  expect(screen.queryByText('SHP-OLD')).toBeNull();
});

test('the capacity follows the interval', async () => {
  await typeBothLabels(services);
  expect(screen.getByText('194 days')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('radio', { name: '10 s' }));

  expect(screen.getByText('6 days')).toBeOnTheScreen();
});

test('the chosen limits are saved with the logger', async () => {
  await typeBothLabels(services);
  await pressButton(/Limits/);
  await fireEvent.press(screen.getByRole('radio', { name: /Frozen/ }));
  await pressButton('Save');

  await confirmWithDefaults();
  await findText('Deployed');

  expect(listLoggerRows(services)).toMatchObject([{ limits: LIMIT_PRESETS.frozen }]);
});

describe('label entry', () => {
  test('a malformed shipment ID shows the rule and stays in the field', async () => {
    await openRegister(services);

    await typeLabel('Shipment ID', 'PO/12_3');

    expect(screen.getByRole('alert')).toHaveTextContent(/3 to 40 characters/);
    expect(screen.getByLabelText('Shipment ID')).toHaveDisplayValue('PO/12_3');
  });

  test('a malformed MAC shows the rule and loses neither field', async () => {
    await openRegister(services);
    await typeLabel('Shipment ID', SHIPMENT_ID);

    await typeLabel('MAC address', 'BC:57:29');

    expect(screen.getByRole('alert')).toHaveTextContent(/has 12 characters/);
    expect(screen.getByLabelText('MAC address')).toHaveDisplayValue('BC:57:29');
    await pressButton('Back');
    expect(screen.getByLabelText('Shipment ID')).toHaveDisplayValue(SHIPMENT_ID);
  });

  test('the second label keeps the screen that has made room for the keyboard', async () => {
    await openRegister(services);
    const title = await screen.findByText('Step 1 of 4');

    await typeLabel('Shipment ID', SHIPMENT_ID);

    expect(title).toHaveTextContent('Step 2 of 4');
  });

  test("a hardware scanner's CR and LF advance one step", async () => {
    await openRegister(services);

    await pressEnter('Shipment ID', 'shp-001');
    await pressEnter('MAC address', '');

    expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test("a hardware scanner's Enter reaches no field after the labels", async () => {
    await openRegister(services);
    await pressEnter('Shipment ID', SHIPMENT_ID);
    await pressEnter('MAC address', LOGGER_LABEL);
    expect(screen.queryAllByDisplayValue(/.*/)).toEqual([]);

    await pressButton('Continue');
    await advanceTime(5000);

    expect(screen.queryAllByDisplayValue(/.*/)).toEqual([]);
    expect(device.connectionCount).toBe(0);
  });

  test.each([
    ['in its advertisement', 'systemFrame', LOGGER_MAC],
    ['only over a connection', 'name', /633640/],
  ])('a nearby logger that gives its MAC %s can be chosen', async (_, identity, rowName) => {
    services.gatt.isDeviceIdMac = false;
    device.options.advertisedIdentity = identity;
    await openRegister(services);
    await typeLabel('Shipment ID', SHIPMENT_ID);

    await pressButton(/Label torn or missing/);
    await fireEvent.press((await screen.findAllByText(rowName, {}, LOGGER_TIMEOUT))[0]);

    expect(await findText('Step 3 of 4')).toBeOnTheScreen();
    expect(screen.getByText(LOGGER_MAC)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test("the system's back button goes to the previous step", async () => {
    await typeBothLabels(services);

    await act(async () => router.back());

    expect(await screen.findByLabelText('MAC address')).toHaveDisplayValue(LOGGER_MAC);
  });

  test('a confirmed stop ends the search and saves no logger', async () => {
    device.faults.isOutOfRange = true;
    await typeBothLabels(services);
    await confirmWithDefaults();

    await pressButton('Cancel');
    await pressButton('Stop');

    expect(await findText(/No loggers yet/)).toBeOnTheScreen();
    expect(summarizeEvents(services)).toEqual(['register cancelled']);
    expect(services.device.wakeLockCount).toBe(0);
  });
});
