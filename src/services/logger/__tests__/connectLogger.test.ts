import { AppError } from '@/src/domain/errors';

import { readLoggerMac, scanNearbyLoggers } from '../nearbyLoggers';
import { createDriverFixture, MAC } from './simulatedLogger';

const OTHER_MAC = 'DD:34:02:06:D0:6C';

describe('on Android', () => {
  test('the search reports the signal strength', async () => {
    const { connectDriver } = createDriverFixture({ rssiDbm: -71 });
    const onSearchProgress = jest.fn();
    await connectDriver({ onSearchProgress });
    expect(onSearchProgress).toHaveBeenNthCalledWith(1, { stage: 'searching', rssiDbm: null });
    expect(onSearchProgress).toHaveBeenLastCalledWith({ stage: 'connecting', rssiDbm: -71 });
  });

  test('a refused scan falls back to connecting by address', async () => {
    const { connectDriver, gatt } = createDriverFixture();
    gatt.scanError = new AppError('bluetoothScanFailed', 'Too many scans');
    expect((await connectDriver()).info.model).toBe('K6p_NRF52XX');
  });

  test('a second connection needs no scan', async () => {
    const { connectDriver, gatt } = createDriverFixture();
    await (await connectDriver()).disconnect();
    await connectDriver();
    expect(gatt.scanCount).toBe(1);
  });
});

describe('on iOS', () => {
  function createFixtureWithStrongerNeighbor(advertisedIdentity) {
    const fixture = createDriverFixture({ advertisedIdentity, serial: '633640', rssiDbm: -80 });
    fixture.gatt.isDeviceIdMac = false;
    const setup = { mac: OTHER_MAC, advertisedIdentity, serial: '214810', rssiDbm: -40 };
    return { ...fixture, neighbor: fixture.gatt.addLogger(setup) };
  }

  test.each(['systemFrame', 'macSuffix', 'name'])(
    'a logger that advertises its %s is found without connecting to another',
    async (advertisedIdentity) => {
      const { connectDriver, device, neighbor } =
        createFixtureWithStrongerNeighbor(advertisedIdentity);
      await connectDriver({ serial: '633640' });
      expect([device.connectionCount, neighbor.connectionCount]).toEqual([1, 0]);
    },
  );

  test('an anonymous logger is found by its System ID, and the neighbour receives no packet', async () => {
    const { connectDriver, device, neighbor } = createFixtureWithStrongerNeighbor('none');
    await connectDriver({ shouldSetClock: true });
    expect([device.isConnected, neighbor.isConnected]).toEqual([true, false]);
    expect([neighbor.connectionCount, neighbor.sentPacketCount]).toEqual([1, 0]);
  });

  test('a wrong password of an anonymous logger is reported', async () => {
    const { connectDriver } = createFixtureWithStrongerNeighbor('none');
    await expect(connectDriver({ password: 'incorrect' })).rejects.toMatchObject({
      code: 'loggerPasswordWrong',
    });
  });

  test('a device with the right serial and another MAC is refused', async () => {
    const { connectDriver, neighbor } = createFixtureWithStrongerNeighbor('name');
    await expect(connectDriver({ serial: '214810' })).rejects.toMatchObject({
      code: 'loggerMacMismatch',
    });
    expect(neighbor.commandLog).toEqual([]);
  });

  test('a neighbour is tried only once while the logger is missing', async () => {
    const { connectDriver, device, neighbor } = createFixtureWithStrongerNeighbor('none');
    device.faults.isOutOfRange = true;
    await expect(connectDriver()).rejects.toMatchObject({ code: 'loggerNotFound' });
    expect(neighbor.connectionCount).toBe(1);
  });

  test('a failed scan is reported', async () => {
    const { connectDriver, gatt } = createFixtureWithStrongerNeighbor('name');
    gatt.scanError = new AppError('bluetoothScanFailed', 'Scan refused');
    await expect(connectDriver()).rejects.toBe(gatt.scanError);
  });

  test('readLoggerMac reads the MAC of a nearby logger that does not advertise it', async () => {
    const { services, clock, runUntilSettled } = createFixtureWithStrongerNeighbor('name');
    const onUpdate = jest.fn();
    const stopScan = scanNearbyLoggers(services, { onUpdate, onError: jest.fn() });
    await clock.advance(1000);
    stopScan();
    const [nearest] = onUpdate.mock.lastCall[0];
    expect(nearest).toMatchObject({ mac: null, serial: '214810' });
    const { signal } = new AbortController();
    expect(await runUntilSettled(readLoggerMac(services, nearest.deviceId, signal))).toBe(
      OTHER_MAC,
    );
  });
});

test('the nearby scan lists only KBeacons, strongest first', async () => {
  const { services, clock, gatt } = createDriverFixture({ rssiDbm: -80, batteryPercent: 109 });
  gatt.addLogger({ mac: OTHER_MAC, rssiDbm: -40 });
  gatt.addLogger({ mac: '00:11:22:33:44:55', kind: 'foreignDevice' });
  const onUpdate = jest.fn();
  scanNearbyLoggers(services, { onUpdate, onError: jest.fn() });
  await clock.advance(1000);
  expect(onUpdate.mock.lastCall[0]).toMatchObject([
    { mac: OTHER_MAC, rssiDbm: -40 },
    { mac: MAC, rssiDbm: -80, batteryPercent: 100 },
  ]);
});

test.each([
  ['a wrong password', { password: 'warehouse-7' }, 'loggerPasswordWrong'],
  ['a wrong password at MTU 23', { password: 'warehouse-7', mtu: 23 }, 'loggerPasswordWrong'],
  ['a beacon without a humidity sensor', { kind: 'beacon' }, 'notALogger'],
  ['a device without the KBeacon service', { kind: 'foreignDevice' }, 'notALogger'],
])('%s fails at the first attempt and closes the link', async (_name, setup, code) => {
  const { connectDriver, device } = createDriverFixture(setup);
  await expect(connectDriver()).rejects.toMatchObject({ code });
  expect([device.connectionCount, device.isConnected]).toEqual([1, false]);
});

test('a changed password is accepted', async () => {
  const { connectDriver, device } = createDriverFixture({
    password: 'warehouse-7',
    systemIdBytes: 6,
  });
  await connectDriver({ password: 'warehouse-7' });
  expect(device.isConnected).toBe(true);
});

test('the first packets may be lost while the subscription takes effect', async () => {
  const { connectDriver, device } = createDriverFixture();
  device.faults.droppedPacketIndexes = [0, 1, 2];
  await connectDriver();
  expect(device.connectionCount).toBe(1);
});

test.each([
  [undefined, -480],
  [true, 0],
])('shouldSetClock %s leaves a clock offset of %s s', async (shouldSetClock, offsetSec) => {
  const { connectDriver, device } = createDriverFixture();
  device.memory.clockOffsetSec = -480;
  await connectDriver({ shouldSetClock });
  expect(device.memory.clockOffsetSec).toBe(offsetSec);
});

test('a missing logger is reported after 20 to 30 s', async () => {
  const { connectDriver, clock, device } = createDriverFixture();
  device.faults.isOutOfRange = true;
  const startMs = clock.getTimeMs();
  await expect(connectDriver()).rejects.toMatchObject({ code: 'loggerNotFound' });
  expect(clock.getTimeMs() - startMs).toBeGreaterThanOrEqual(20_000);
  expect(clock.getTimeMs() - startMs).toBeLessThan(30_000);
});

test.each([1000, 5000])('an abort after %s ms ends the search at once', async (abortMs) => {
  const { connectDriver, clock, device } = createDriverFixture();
  device.faults.isOutOfRange = true;
  const controller = new AbortController();
  clock.setTimer(() => controller.abort(), abortMs);
  const startMs = clock.getTimeMs();
  await expect(connectDriver({ signal: controller.signal })).rejects.toMatchObject({
    code: 'operationCancelled',
  });
  expect(clock.getTimeMs() - startMs).toBe(abortMs);
});

test('nothing is scanned while Bluetooth is off', async () => {
  const { connectDriver, services, gatt } = createDriverFixture();
  services.bluetooth.setStatus('poweredOff');
  await expect(connectDriver()).rejects.toMatchObject({ code: 'bluetoothUnavailable' });
  expect(gatt.scanCount).toBe(0);
});
