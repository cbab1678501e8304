import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addLoggerRow, LOGGER_MAC, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import { advanceTime, LOGGER_TIMEOUT, pressButton, typeLabel } from '@/dev/testing/screenActions';

import { confirmWithDefaults, findText, setUpRegister, typeBothLabels } from './registerActions';

let services;
let device;

beforeEach(async () => {
  ({ services, device } = await setUpRegister());
});

describe('device steps', () => {
  test('a failed step is marked, and Retry completes the registration', async () => {
    device.faults.rejectedCommands = ['erase'];
    await typeBothLabels(services);
    await confirmWithDefaults();
    await findText('This logger is not ready to ship.');
    expect(screen.getByLabelText('Erase memory: failed')).toBeOnTheScreen();

    device.clearFaults();
    await pressButton('Retry');

    expect(await findText('Deployed')).toBeOnTheScreen();
  });

  test('a device that is not a logger is explained, and the labels are kept', async () => {
    device.options.kind = 'beacon';
    await typeBothLabels(services);

    await confirmWithDefaults();

    expect(await findText(/not a temperature and humidity logger/)).toBeOnTheScreen();
    expect(screen.getByText(`${SHIPMENT_ID} · ${LOGGER_MAC}`)).toBeOnTheScreen();
  });

  test('the signal strength is shown while connecting', async () => {
    device.faults.isSilent = true;
    await typeBothLabels(services);

    await confirmWithDefaults();

    expect(await findText('Strong signal')).toBeOnTheScreen();
  });

  test('advice is given if the logger is not found', async () => {
    device.faults.isOutOfRange = true;
    await typeBothLabels(services);

    await confirmWithDefaults();

    expect(await findText('What to try')).toBeOnTheScreen();
  });

  test('a changed password is asked for', async () => {
    device.memory.password = 'dock-4711';
    await typeBothLabels(services);
    await confirmWithDefaults();

    await pressButton('Enter password');
    await fireEvent.changeText(screen.getByLabelText('Password'), 'dock-4711');
    await pressButton('Connect');

    expect(await findText('Deployed')).toBeOnTheScreen();
  });

  test('the leave confirmation stays mounted when the step behind it ends', async () => {
    device.options.batteryPercent = 12;
    device.options.connectionIntervalMs = 200;
    await typeBothLabels(services);
    await confirmWithDefaults();
    await pressButton('Cancel');
    const sheetTitle = screen.getByText('Stop registering?');

    await findText('Low battery: 12 %');

    expect(sheetTitle).toBeOnTheScreen();
  });

  test('a low battery is shown before the reset, and can be accepted', async () => {
    device.options.batteryPercent = 12;
    await typeBothLabels(services);
    await confirmWithDefaults();
    await findText('Low battery: 12 %');
    expect(device.commandLog).not.toContain('reset');

    await pressButton('Register anyway');

    expect(await findText('Deployed')).toBeOnTheScreen();
  });

  test('unsaved readings are erased only after "Erase anyway"', async () => {
    device.recordTrip(2016);
    await typeBothLabels(services);
    await confirmWithDefaults();
    await findText('2,016 unsaved readings');

    await pressButton('Erase anyway');

    expect(await findText('Deployed')).toBeOnTheScreen();
  });

  test('"Extract first" opens Receive with the MAC and the previous shipment', async () => {
    addLoggerRow(services, { shipmentId: 'SHP-OLD' });
    device.recordTrip(5);
    await typeBothLabels(services);
    await pressButton('Replace and continue');
    await confirmWithDefaults();

    await pressButton('Extract first');

    expect(await screen.findByLabelText('Shipment ID')).toHaveDisplayValue('SHP-OLD');
    await pressButton('Continue');
    expect(screen.getByText(LOGGER_MAC)).toBeOnTheScreen();
  });

  test('after "Extract first", Register finishes without asking again', async () => {
    device.recordTrip(5);
    await typeBothLabels(services);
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
    await typeBothLabels(services);
    await confirmWithDefaults();

    await pressButton(action);

    expect(await findText('Deployed')).toBeOnTheScreen();
  });

  test('a blocked permission links to the settings, and Register continues on return', async () => {
    const getStatus = jest.spyOn(services.bluetooth, 'getStatus');
    getStatus.mockResolvedValue('permissionBlocked');
    await typeBothLabels(services);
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
    await typeBothLabels(services);

    await confirmWithDefaults();

    expect(await findText(/Control Centre/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Turn on Bluetooth' })).toBeNull();
  });

  test('a phone without it is told so', async () => {
    services.bluetooth.setStatus('unsupported');
    await typeBothLabels(services);

    await confirmWithDefaults();

    expect(await findText('This phone cannot reach loggers')).toBeOnTheScreen();
  });

  test('Register starts again after it was switched off midway', async () => {
    await typeBothLabels(services);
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
