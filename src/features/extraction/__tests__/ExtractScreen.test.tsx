import { act, fireEvent, screen } from '@testing-library/react-native';

import { addDeployedLogger } from '@/dev/fixtures/deployedLogger';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp } from '@/dev/testing/renderApp';

import { listSessionRows, LONG_OUTAGE_MS } from './extractionFixture';

/** With 1,000 readings, three pages have arrived after 2 s, and the transfer takes 3 s. */
const REAL_LINK = { connectionIntervalMs: 30 };

let services;

beforeEach(async () => {
  services = await createScreenServices();
  services.network.setConnected(false);
  await addSignedInUser(services);
});

async function openExtract(setup = {}, faults = {}) {
  const { device, row } = await addDeployedLogger(services, { readingCount: 1000, ...setup });
  Object.assign(device.faults, faults);
  await renderApp(services, `/extract/${row.id}`);
  return device;
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const listStates = () => listSessionRows(services).map(({ state }) => state);

describe('during a transfer', () => {
  test('shows the connection, the count, the rate, the time left and the battery', async () => {
    await openExtract(REAL_LINK);
    await advanceTime(2000);

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByText('598 of 1,000 readings')).toBeOnTheScreen();
    expect(screen.getByText('Readings/s').parent).toHaveTextContent(/415$/);
    expect(screen.getByText('Time left').parent).toHaveTextContent(/1\ss$/);
    expect(screen.getByText('Battery').parent).toHaveTextContent(/91\s%$/);
  });

  test('shows the signal strength while connecting', async () => {
    await openExtract({ rssiDbm: -88 }, { isSilent: true });
    await advanceTime(1000);

    expect(screen.getByText('Weak signal')).toBeOnTheScreen();
  });

  test('says so while it reconnects', async () => {
    await openExtract({}, { disconnectAtFraction: 0.5 });
    await advanceTime(2000);

    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  });

  test('keeps the screen awake until the files are saved', async () => {
    await openExtract(REAL_LINK);
    await advanceTime(2000);
    expect(services.device.wakeLockCount).toBe(1);

    await advanceTime(5000);
    expect(services.device.wakeLockCount).toBe(0);
  });
});

test('opens Session Detail with haptic feedback when it is done', async () => {
  await openExtract();
  await advanceTime(5000);

  expect(await screen.findByText('Within limits')).toBeOnTheScreen();
  expect(services.device.playedHaptics).toEqual(['success']);
});

test('an erased logger’s empty session points to the readings received before', async () => {
  const device = await openExtract(REAL_LINK);
  await advanceTime(2000);
  device.eraseRecords();
  await advanceTime(3000);

  expect(await screen.findByText('The logger held no readings.')).toBeOnTheScreen();
  expect(screen.getByText(/The earlier readings are kept in Sessions/)).toBeOnTheScreen();
});

describe('leaving', () => {
  test.each(['Cancel', 'Back'])('%s asks first, and the transfer can continue', async (name) => {
    await openExtract(REAL_LINK);
    await advanceTime(2000);
    await pressButton(name);
    await pressButton('Continue transfer');
    await advanceTime(5000);

    expect(listStates()).toEqual(['Complete']);
  });

  test.each([
    ['Discard readings', { state: 'Cancelled', receivedCount: 0 }],
    ['Stop and keep readings', { state: 'Failed', receivedCount: 598 }],
  ])('%s ends the transfer and returns to Devices', async (name, expectedSession) => {
    await openExtract(REAL_LINK);
    await advanceTime(2000);
    await pressButton('Cancel');
    await pressButton(name);
    await advanceTime(1000);

    expect(listSessionRows(services)).toMatchObject([expectedSession]);
    expect(screen.getByRole('heading', { name: 'Devices' })).toBeOnTheScreen();
  });

  test('Cancel needs no confirmation before the first reading', async () => {
    await openExtract({}, { isOutOfRange: true });
    await advanceTime(1000);
    await pressButton('Cancel');
    await advanceTime(1000);

    expect(listStates()).toEqual(['Cancelled']);
  });
});

describe('Bluetooth', () => {
  test('acceptance check 11: when it is off, the app prompts and creates no session', async () => {
    services.bluetooth.setStatus('poweredOff');
    await openExtract();
    await advanceTime(5000);

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
    expect(listStates()).toEqual([]);
  });

  test('the extraction starts by itself once it is switched on', async () => {
    services.bluetooth.setStatus('poweredOff');
    await openExtract();
    await advanceTime(1000);
    await act(async () => services.bluetooth.setStatus('ready'));
    await advanceTime(5000);

    expect(listStates()).toEqual(['Complete']);
  });

  test('a transfer that lost it resumes by itself', async () => {
    const device = await openExtract(REAL_LINK);
    await advanceTime(2000);
    await act(async () => {
      services.bluetooth.setStatus('poweredOff');
      device.dropLink();
    });
    await advanceTime(1000);
    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();

    await act(async () => services.bluetooth.setStatus('ready'));
    await advanceTime(5000);
    expect(listStates()).toEqual(['Complete']);
  });
});

describe('after a failure', () => {
  async function interruptTransfer() {
    await openExtract({}, { disconnectAtFraction: 0.5, outageMs: LONG_OUTAGE_MS });
    await advanceTime(LONG_OUTAGE_MS + 1000);
  }

  test('a missing logger gets advice and Retry', async () => {
    const device = await openExtract({}, { isOutOfRange: true });
    await advanceTime(30_000);
    expect(screen.getByText('Move closer')).toBeOnTheScreen();

    device.clearFaults();
    await pressButton('Retry');
    await advanceTime(5000);
    expect(listStates().at(-1)).toBe('Complete');
  });

  test('Resume completes the same session', async () => {
    await interruptTransfer();
    expect(screen.getByText('399 of 1,000 readings')).toBeOnTheScreen();

    await pressButton('Resume');
    await advanceTime(5000);
    expect(listStates()).toEqual(['Complete']);
  });

  test('the received readings can be saved as partial files', async () => {
    await interruptTransfer();
    await pressButton('Save partial files');
    await advanceTime(5000);

    expect(listSessionRows(services)[0].warnings).toContain('partialTransfer');
    expect(screen.queryByText('Transfer interrupted')).not.toBeOnTheScreen();
  });

  test('a changed password is asked for', async () => {
    await openExtract({ password: 'warehouse-7' });
    await advanceTime(1000);
    await fireEvent.changeText(screen.getByLabelText('Password'), 'warehouse-7');
    await pressButton('Connect');
    await advanceTime(5000);

    expect(listStates().at(-1)).toBe('Complete');
  });

  test('a device that is not a logger is named as such', async () => {
    await openExtract({ kind: 'beacon' });
    await advanceTime(1000);

    expect(screen.getByText(/not a temperature and humidity logger/)).toBeOnTheScreen();
  });

  test('a full disk states the space needed, and Retry needs no logger', async () => {
    services.files.capacityBytes = 220_000;
    const device = await openExtract();
    await advanceTime(5000);
    expect(screen.getByText('Free space needed: 1 MB.')).toBeOnTheScreen();

    services.files.capacityBytes = 1e9;
    device.faults.isOutOfRange = true;
    await pressButton('Retry');
    await advanceTime(5000);
    expect(listStates()).toEqual(['Complete']);
  });
});

test('a link to an unknown logger says so', async () => {
  await renderApp(services, '/extract/unknown');

  expect(await screen.findByText('Unknown logger')).toBeOnTheScreen();
});
