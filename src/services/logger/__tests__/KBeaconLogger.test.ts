import { REPLY_FORMS } from '@/dev/simulator/loggerOptions';

import { createDriverFixture } from './simulatedLogger';

/** Record `index` has the time `index`, and a temperature of `index` hundredths. */
function createReadings(count, startIndex = 0) {
  return Array.from({ length: count }, (_, offset) => ({
    timeSec: startIndex + offset,
    temperatureC: (startIndex + offset) / 100,
    humidityRh: 50,
  }));
}

async function connectWithRecords(recordCount, setup = {}) {
  const fixture = createDriverFixture(setup);
  fixture.device.loadReadings(createReadings(recordCount));
  return { ...fixture, logger: await fixture.connectDriver() };
}

const listTimes = (page) => page.records.map((record) => record.timeSec);

describe('readRecords', () => {
  const linkSetups = REPLY_FORMS.flatMap((replyForm) =>
    [23, 247].flatMap((mtu) =>
      [1, 4].map((windowFragmentCount) => ({ replyForm, mtu, windowFragmentCount })),
    ),
  );

  test.each(linkSetups)(
    'reads a page in the form $replyForm at MTU $mtu with a window of $windowFragmentCount',
    async (setup) => {
      const { logger, runUntilSettled } = await connectWithRecords(300, setup);
      const expectedRecords = createReadings(200, 50).map(({ timeSec }) => ({
        timeSec,
        temperatureCenti: timeSec,
        humidityDeci: 500,
      }));
      const page = await runUntilSettled(logger.readRecords(50, 200));
      expect(page).toEqual({ records: expectedRecords, isLastPage: false });
    },
  );

  test.each(['reject', 'emptyPage'])(
    'returns no records beyond the end if the firmware answers with %s',
    async (outOfRangeRead) => {
      const { logger, runUntilSettled } = await connectWithRecords(3, { outOfRangeRead });
      expect(await runUntilSettled(logger.readRecords(3, 200))).toEqual({
        records: [],
        isLastPage: true,
      });
    },
  );

  test.each([
    [1, [9]],
    [4, [6, 7, 8, 9]],
  ])('finds the oldest of %s records whose indexes start above 0', async (capacity, times) => {
    const { logger, runUntilSettled } = await connectWithRecords(10, {
      capacity,
      fullMemory: 'keepIndexes',
    });
    expect(listTimes(await runUntilSettled(logger.readRecords(0, 200)))).toEqual(times);
  });

  test('waits the full timeout only once for firmware that never reports completion', async () => {
    const { logger, runUntilSettled, clock } = await connectWithRecords(400, {
      sendsCompletion: false,
    });
    await runUntilSettled(logger.readRecords(0, 200));
    const startMs = clock.getTimeMs();
    expect((await runUntilSettled(logger.readRecords(200, 200))).records).toHaveLength(200);
    expect(clock.getTimeMs() - startMs).toBeLessThan(1000);
  });

  test('times out after 10 s of silence and closes the link', async () => {
    const { logger, runUntilSettled, clock, device } = await connectWithRecords(3);
    device.faults.isSilent = true;
    const startMs = clock.getTimeMs();
    await expect(runUntilSettled(logger.readRecords(0, 200))).rejects.toMatchObject({
      code: 'loggerTimeout',
    });
    expect([clock.getTimeMs() - startMs, device.isConnected]).toEqual([10_000, false]);
  });
});

describe('factoryReset', () => {
  test.each([true, false])(
    'allows a new connection when dropsLinkAfterReset is %s',
    async (dropsLinkAfterReset) => {
      const setup = { dropsLinkAfterReset, rebootDurationMs: 12_000, intervalSec: 10 };
      const { logger, runUntilSettled, connectDriver } = await connectWithRecords(0, setup);
      await runUntilSettled(logger.factoryReset());
      expect(await runUntilSettled((await connectDriver()).readIntervalSec())).toBe(300);
    },
  );
});

describe('eraseRecords', () => {
  test('waits for a slow erase', async () => {
    const { logger, runUntilSettled, device } = await connectWithRecords(5, {
      eraseDurationMs: 14_000,
    });
    await runUntilSettled(logger.eraseRecords());
    expect(device.memory.records).toEqual([]);
  });

  test('accepts a record that is written right after the erase', async () => {
    const setup = { recordsRightAfterErase: true, keepsIndexAfterErase: true };
    const { logger, runUntilSettled } = await connectWithRecords(5, setup);
    await expect(runUntilSettled(logger.eraseRecords())).resolves.toBeUndefined();
  });

  test.each([1, 5])('fails if %s old records remain', async (recordCount) => {
    const { logger, runUntilSettled, device } = await connectWithRecords(recordCount);
    device.faults.ignoresErase = true;
    await expect(runUntilSettled(logger.eraseRecords())).rejects.toMatchObject({
      code: 'loggerEraseFailed',
    });
  });
});

describe('writeInterval', () => {
  test('sets the interval and clears both change thresholds', async () => {
    const { logger, runUntilSettled, device } = await connectWithRecords(0, { mtu: 23 });
    await runUntilSettled(logger.writeInterval(10));
    expect(device.memory).toMatchObject({
      intervalSec: 10,
      temperatureThreshold: 0,
      humidityThreshold: 0,
    });
  });

  test.each([
    [{ ignoresInterval: true }, 'loggerSettingsMismatch'],
    [{ minIntervalSec: 60 }, 'loggerRejectedCommand'],
  ])('with firmware %j fails with %s', async (setup, code) => {
    const { logger, runUntilSettled } = await connectWithRecords(0, setup);
    await expect(runUntilSettled(logger.writeInterval(10))).rejects.toMatchObject({ code });
  });
});

describe.each([
  ['disablePowerButton', 'isPowerButtonDisabled'],
  ['advertiseMac', 'hasSystemSlot'],
])('%s', (method, setting) => {
  test.each([true, false])(
    'returns %s as the firmware accepts or refuses it',
    async (isAccepted) => {
      const { logger, runUntilSettled, device } = await connectWithRecords(0, {
        acceptsOptionalSettings: isAccepted,
      });
      expect(await runUntilSettled(logger[method]())).toBe(isAccepted);
      expect(device.memory[setting]).toBe(isAccepted);
    },
  );
});
