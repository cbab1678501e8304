import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addLoggerRow, LOGGER_LABEL, LOGGER_MAC, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp } from '@/dev/testing/renderApp';
import {
  advanceTime,
  LOGGER_TIMEOUT,
  pressButton,
  scanLabel,
  typeLabel,
} from '@/dev/testing/screenActions';
import { LIMIT_PRESETS } from '@/src/domain/limits';

import { listLoggerRows, summarizeEvents } from './testSetup';

let services;
let device;

beforeEach(async () => {
  services = await createScreenServices();
  await addSignedInUser(services);
  device = services.gatt.addLogger({ mac: LOGGER_MAC });
});

async function openRegister() {
  await renderApp(services);
  await pressButton('Register logger');
}

async function typeBothLabels() {
  await openRegister();
  await typeLabel('Shipment ID', SHIPMENT_ID);
  await typeLabel('MAC address', LOGGER_MAC);
}

async function confirmWithDefaults() {
  await pressButton('Continue');
  await pressButton('Erase and register');
}

function findText(text) {
  return screen.findByText(text, {}, LOGGER_TIMEOUT);
}

async function pressEnter(fieldName, text) {
  const field = await screen.findByLabelText(fieldName);
  await fireEvent(field, 'submitEditing', { nativeEvent: { text } });
}

test('acceptance check 2: two scanned labels register the logger as Deployed', async () => {
  await openRegister();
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
  await typeBothLabels();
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
  await openRegister();
  await typeLabel('Shipment ID', 'SHP-NEW');

  await typeLabel('MAC address', LOGGER_MAC.toLowerCase());

  expect(screen.getByText('Already registered.')).toBeOnTheScreen();
  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
});

test('the defaults take two scans and three taps after the + button', async () => {
  await openRegister();

  await pressButton('Scan shipment label');
  await scanLabel(services, SHIPMENT_ID);
  await scanLabel(services, LOGGER_LABEL);
  await pressButton('Continue');
  await pressButton('Erase and register');

  expect(await findText('Deployed')).toBeOnTheScreen();
});

test('one confirmation replaces a listed logger', async () => {
  addLoggerRow(services, { shipmentId: 'SHP-OLD' });
  await typeBothLabels();

  await pressButton('Replace and continue');
  await confirmWithDefaults();

  expect(await findText('Deployed')).toBeOnTheScreen();
  expect(screen.queryByText('SHP-OLD')).toBeNull();
});

test('the capacity follows the interval', async () => {
  await typeBothLabels();
  expect(screen.getByText('194 days')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('radio', { name: '10 s' }));

  expect(screen.getByText('6 days')).toBeOnTheScreen();
});

test('the chosen limits are saved with the logger', async () => {
  await typeBothLabels();
  await pressButton(/Limits/);
  await fireEvent.press(screen.getByRole('radio', { name: /Frozen/ }));
  await pressButton('Save');

  await confirmWithDefaults();
  await findText('Deployed');

  expect(listLoggerRows(services)).toMatchObject([{ limits: LIMIT_PRESETS.frozen }]);
});

describe('label entry', () => {
  test('a malformed shipment ID shows the rule and stays in the field', async () => {
    await openRegister();

    await typeLabel('Shipment ID', 'PO/12_3');

    expect(screen.getByRole('alert')).toHaveTextContent(/3 to 40 characters/);
    expect(screen.getByLabelText('Shipment ID')).toHaveDisplayValue('PO/12_3');
  });

  test('a malformed MAC shows the rule and loses neither field', async () => {
    await openRegister();
    await typeLabel('Shipment ID', SHIPMENT_ID);

    await typeLabel('MAC address', 'BC:57:29');

    expect(screen.getByRole('alert')).toHaveTextContent(/has 12 characters/);
    expect(screen.getByLabelText('MAC address')).toHaveDisplayValue('BC:57:29');
    await pressButton('Back');
    expect(screen.getByLabelText('Shipment ID')).toHaveDisplayValue(SHIPMENT_ID);
  });

  test('the second label keeps the screen that has made room for the keyboard', async () => {
    await openRegister();
    const title = await screen.findByText('Step 1 of 4');

    await typeLabel('Shipment ID', SHIPMENT_ID);

    expect(title).toHaveTextContent('Step 2 of 4');
  });

  test("a hardware scanner's CR and LF advance one step", async () => {
    await openRegister();

    await pressEnter('Shipment ID', 'shp-001');
    await pressEnter('MAC address', '');

    expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test("a hardware scanner's Enter reaches no field after the labels", async () => {
    await openRegister();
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
    await openRegister();
    await typeLabel('Shipment ID', SHIPMENT_ID);

    await pressButton(/Label torn or missing/);
    await fireEvent.press((await screen.findAllByText(rowName, {}, LOGGER_TIMEOUT))[0]);

    expect(await findText('Step 3 of 4')).toBeOnTheScreen();
    expect(screen.getByText(LOGGER_MAC)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test("the system's back button goes to the previous step", async () => {
    await typeBothLabels();

    await act(async () => router.back());

    expect(await screen.findByLabelText('MAC address')).toHaveDisplayValue(LOGGER_MAC);
  });

  test('a confirmed stop ends the search and saves no logger', async () => {
    device.faults.isOutOfRange = true;
    await typeBothLabels();
    await confirmWithDefaults();

    await pressButton('Cancel');
    await pressButton('Stop');

    expect(await findText(/No loggers yet/)).toBeOnTheScreen();
    expect(summarizeEvents(services)).toEqual(['register cancelled']);
    expect(services.device.wakeLockCount).toBe(0);
  });
});

describe('device steps', () => {
  test('a failed step is marked, and Retry completes the registration', async () => {
    device.faults.rejectedCommands = ['erase'];
    await typeBothLabels();
    await confirmWithDefaults();
    await findText('This logger is not ready to ship.');
    expect(screen.getByLabelText('Erase memory: failed')).toBeOnTheScreen();

    device.clearFaults();
    await pressButton('Retry');

    expect(await findText('Deployed')).toBeOnTheScreen();
  });

  test('a device that is not a logger is explained, and the labels are kept', async () => {
    device.options.kind = 'beacon';
    await typeBothLabels();

    await confirmWithDefaults();

    expect(await findText(/not a temperature and humidity logger/)).toBeOnTheScreen();
    expect(screen.getByText(`${SHIPMENT_ID} · ${LOGGER_MAC}`)).toBeOnTheScreen();
  });

  test('the signal strength is shown while connecting', async () => {
    device.faults.isSilent = true;
    await typeBothLabels();

    await confirmWithDefaults();

    expect(await findText('Strong signal')).toBeOnTheScreen();
  });

  test('advice is given if the logger is not found', async () => {
    device.faults.isOutOfRange = true;
    await typeBothLabels();

    await confirmWithDefaults();

    expect(await findText('What to try')).toBeOnTheScreen();
  });

  test('a changed password is asked for', async () => {
    device.memory.password = 'dock-4711';
    await typeBothLabels();
    await confirmWithDefaults();

    await pressButton('Enter password');
    await fireEvent.changeText(screen.getByLabelText('Password'), 'dock-4711');
    await pressButton('Connect');

    expect(await findText('Deployed')).toBeOnTheScreen();
  });

  test('the leave confirmation stays mounted when the step behind it ends', async () => {
    device.options.batteryPercent = 12;
    device.options.connectionIntervalMs = 200;
    await typeBothLabels();
    await confirmWithDefaults();
    await pressButton('Cancel');
    const sheetTitle = screen.getByText('Stop registering?');

    await findText('Low battery: 12 %');

    expect(sheetTitle).toBeOnTheScreen();
  });

  test('a low battery is shown before the reset, and can be accepted', async () => {
    device.options.batteryPercent = 12;
    await typeBothLabels();
    await confirmWithDefaults();
    await findText('Low battery: 12 %');
    expect(device.commandLog).not.toContain('reset');

    await pressButton('Register anyway');

    expect(await findText('Deployed')).toBeOnTheScreen();
  });

  test('unsaved readings are erased only after "Erase anyway"', async () => {
    device.recordTrip(2016);
    await typeBothLabels();
    await confirmWithDefaults();
    await findText('2,016 unsaved readings');

    await pressButton('Erase anyway');

    expect(await findText('Deployed')).toBeOnTheScreen();
  });

  test('"Extract first" opens Receive with the MAC and the previous shipment', async () => {
    addLoggerRow(services, { shipmentId: 'SHP-OLD' });
    device.recordTrip(5);
    await typeBothLabels();
    await pressButton('Replace and continue');
    await confirmWithDefaults();

    await pressButton('Extract first');

    expect(await screen.findByLabelText('Shipment ID')).toHaveDisplayValue('SHP-OLD');
    await pressButton('Continue');
    expect(screen.getByText(LOGGER_MAC)).toBeOnTheScreen();
  });

  test('after "Extract first", Register finishes without asking again', async () => {
    device.recordTrip(5);
    await typeBothLabels();
    await confirmWithDefaults();
    await pressButton('Extract first');
    await typeLabel('Shipment ID', 'SHP-OLD');
    await fireEvent.press(screen.getByRole('radio', { name: /Chilled/ }));
    await pressButton('Extract readings');
    await screen.findAllByRole('button', { name: /Share/ }, LOGGER_TIMEOUT);

    await pressButton('Back');
    await pressButton('Erase and register');

    expect(await findText('Deployed')).toBeOnTheScreen();
  });
});

describe('Bluetooth', () => {
  test.each([
    ['permissionUndetermined', 'Allow access'],
    ['permissionDenied', 'Allow access'],
    ['poweredOff', 'Turn on Bluetooth'],
    ['locationOff', 'Open location settings'],
  ])('the status %s offers "%s", and Register then continues', async (status, action) => {
    services.bluetooth.setStatus(status);
    await typeBothLabels();
    await confirmWithDefaults();

    await pressButton(action);

    expect(await findText('Deployed')).toBeOnTheScreen();
  });

  test('a blocked permission links to the settings, and Register continues on return', async () => {
    const getStatus = jest.spyOn(services.bluetooth, 'getStatus');
    getStatus.mockResolvedValue('permissionBlocked');
    await typeBothLabels();
    await confirmWithDefaults();
    await pressButton('Open settings');
    expect(services.device.appSettingsOpenCount).toBe(1);

    await act(async () => services.lifecycle.setInForeground(false));
    getStatus.mockResolvedValue('ready');
    await act(async () => services.lifecycle.setInForeground(true));

    expect(await findText('Deployed')).toBeOnTheScreen();
  });

  test('iOS gets instructions instead of a button to turn it on', async () => {
    services.device.platform = 'ios';
    services.bluetooth.setStatus('poweredOff');
    await typeBothLabels();

    await confirmWithDefaults();

    expect(await findText(/Control Centre/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Turn on Bluetooth' })).toBeNull();
  });

  test('a phone without it is told so', async () => {
    services.bluetooth.setStatus('unsupported');
    await typeBothLabels();

    await confirmWithDefaults();

    expect(await findText('This phone cannot reach loggers')).toBeOnTheScreen();
  });

  test('Register starts again after it was switched off midway', async () => {
    await typeBothLabels();
    await confirmWithDefaults();
    await screen.findByLabelText('Restore factory settings: done', {}, LOGGER_TIMEOUT);
    await act(async () => {
      services.bluetooth.setStatus('poweredOff');
      device.dropLink(20_000);
    });
    await advanceTime(30_000);

    await pressButton('Turn on Bluetooth');

    expect(await findText('Deployed')).toBeOnTheScreen();
  });
});
