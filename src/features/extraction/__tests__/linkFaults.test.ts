import * as fc from 'fast-check';

import { applyFaultPreset } from '@/dev/simulator/faultPresets';
import { REPLY_FORMS } from '@/dev/simulator/loggerOptions';

import {
  countPageReads,
  createExtractionFixture,
  listExtractEvents,
  listSessionRows,
  LONG_OUTAGE_MS,
  readCsv,
  runOnceAtCount,
} from './extractionFixture';

/** Two for authentication, and one each for the information, the settings and the count. */
const SETUP_PACKET_COUNT = 5;

test('acceptance check 6: a 10 s outage resumes at the last seq without duplicates', async () => {
  const { services, device, runExtraction, expectedCsv } = await createExtractionFixture(2000);
  Object.assign(device.faults, { disconnectAtFraction: 0.5, outageMs: 10_000 });
  const phases = [];
  const session = await runExtraction({ onProgress: ({ phase }) => phases.push(phase) });

  expect(await readCsv(services, session)).toBe(expectedCsv);
  expect(phases).toContain('reconnecting');
  // An baseline transfer takes 11. One request is lost, and the next asks for half a page.
  expect(countPageReads(device)).toBe(12);
});

test.each([
  ['the first 3 packets are lost', {}, { droppedPacketIndexes: [0, 1, 2] }],
  [
    'the first 3 record packets are lost',
    { windowFragmentCount: 4 },
    { droppedPacketIndexes: [6, 7, 8] },
  ],
  ['1 packet in 500 is lost', { mtu: 23 }, { dropEveryNthPacket: 500 }],
  ['packets arrive as 0, 2, 1, 3', { windowFragmentCount: 4 }, { reorderedPacketIndexes: [7] }],
  [
    'packets are reordered and the logger does not retransmit',
    { windowFragmentCount: 4, retransmitsOnMismatch: false },
    { reorderedPacketIndexes: [7] },
  ],
  ['a packet is truncated', {}, { truncatedPacketIndexes: [SETUP_PACKET_COUNT] }],
  ['the logger sends only 7 records a page', { maxPageRecordCount: 7 }, {}],
])('the CSV is unchanged when %s', async (_name, setup, faults) => {
  const { services, device, runExtraction, expectedCsv } = await createExtractionFixture(
    3000,
    setup,
  );
  Object.assign(device.faults, faults);
  expect(await readCsv(services, await runExtraction())).toBe(expectedCsv);
});

test.each([
  ['the last packet', 1],
  ['the last fragment', 2],
])('the CSV is unchanged when %s is lost', async (_name, distanceFromEnd) => {
  const baseline = await createExtractionFixture(500);
  await baseline.runExtraction();
  const { services, device, runExtraction, expectedCsv } = await createExtractionFixture(500);
  device.faults.droppedPacketIndexes = [baseline.device.sentPacketCount - distanceFromEnd];
  expect(await readCsv(services, await runExtraction())).toBe(expectedCsv);
});

test.each(['disconnect', 'dropped-packets', 'reordered-packets', 'small-mtu'])(
  'a transfer survives the preset %s',
  async (presetName) => {
    const { services, device, runExtraction, expectedCsv } = await createExtractionFixture(700);
    applyFaultPreset(device, presetName);
    expect(await readCsv(services, await runExtraction())).toBe(expectedCsv);
  },
);

test('an excursion across a chunk boundary and a reconnect counts once', async () => {
  const { device, runExtraction } = await createExtractionFixture(600);
  device.memory.records.slice(190, 210).forEach((record) => (record[1] = 12 * 256));
  device.faults.disconnectAtFraction = 0.5;
  const session = await runExtraction();
  expect(device.connectionCount).toBe(2);
  expect([session.longestExcursions.length, session.stats.outOfRangeCount]).toEqual([1, 20]);
});

test('a logger that stops answering is given up after 10 s, and the session fails', async () => {
  const { services, clock, device, runExtraction } = await createExtractionFixture(1000);
  applyFaultPreset(device, 'response-timeout');
  const updates = [];
  const onProgress = ({ phase }) => updates.push({ phase, timeMs: clock.getTimeMs() });
  await expect(runExtraction({ onProgress })).rejects.toMatchObject({ code: 'loggerTimeout' });
  const reconnectIndex = updates.findIndex(({ phase }) => phase === 'reconnecting');
  expect(updates[reconnectIndex].timeMs - updates[reconnectIndex - 1].timeMs).toBe(10_000);
  expect(listSessionRows(services)).toMatchObject([{ state: 'Failed', receivedCount: 399 }]);
});

test('a page is requested again 3 times, and then the session fails', async () => {
  const { services, device, runExtraction } = await createExtractionFixture(1000);
  function corruptPages() {
    Object.assign(device.options, {
      windowFragmentCount: 8,
      retransmitsOnMismatch: false,
      mtu: 40,
    });
    device.faults.reorderEveryNthPacket = 2;
  }
  await expect(
    runExtraction({ onProgress: runOnceAtCount(200, corruptPages) }),
  ).rejects.toMatchObject({
    code: 'loggerMalformedReply',
  });
  expect(countPageReads(device)).toBe(1 + 4);
  expect(listExtractEvents(services).at(-1)).toMatchObject({
    outcome: 'failure',
    receivedCount: 200,
  });
});

test('halving the page gets through a link that loses a packet in every full page', async () => {
  const { services, device, runExtraction, expectedCsv } = await createExtractionFixture(600, {
    mtu: 23,
  });
  device.faults.dropEveryNthPacket = 60;
  expect(await readCsv(services, await runExtraction())).toBe(expectedCsv);
});

test('each stored page resets the limits, so a link may drop after every page', async () => {
  const { services, device, runExtraction, expectedCsv } = await createExtractionFixture(2000);
  let lastCount = 0;
  function dropLinkAfterPage({ receivedCount }) {
    if (receivedCount > lastCount) {
      lastCount = receivedCount;
      device.dropLink(3000);
    }
  }
  expect(await readCsv(services, await runExtraction({ onProgress: dropLinkAfterPage }))).toBe(
    expectedCsv,
  );
  expect(device.connectionCount).toBeGreaterThan(10);
});

test('two minutes without a page fail the session, although packets still arrive', async () => {
  const { runExtraction } = await createExtractionFixture(1000, {
    mtu: 23,
    connectionIntervalMs: 700,
  });
  await expect(runExtraction()).rejects.toMatchObject({ code: 'transferStalled' });
});

test('a link that is lost in the background is restored on return, however long it took', async () => {
  const { services, clock, device, runExtraction, expectedCsv } =
    await createExtractionFixture(1000);
  function suspendApp() {
    services.lifecycle.setInForeground(false);
    device.dropLink(LONG_OUTAGE_MS);
    clock.setTimer(() => services.lifecycle.setInForeground(true), LONG_OUTAGE_MS);
  }
  const session = await runExtraction({ onProgress: runOnceAtCount(399, suspendApp) });
  expect(await readCsv(services, session)).toBe(expectedCsv);
});

test('random link faults end in the identical CSV, at once or after Resume', async () => {
  const packetIndexes = fc.array(fc.nat(120), { maxLength: 12 });
  const period = fc.option(fc.integer({ min: 2, max: 80 }), { freq: 2 });
  const fraction = fc.option(fc.double({ min: 0, max: 1, noNaN: true }), { freq: 2 });
  const setups = fc.record({
    mtu: fc.constantFrom(23, 64, 185, 247),
    replyForm: fc.constantFrom(...REPLY_FORMS),
    windowFragmentCount: fc.integer({ min: 1, max: 6 }),
    retransmitsOnMismatch: fc.boolean(),
    sendsCompletion: fc.boolean(),
  });
  const faultSets = fc.record({
    droppedPacketIndexes: packetIndexes,
    reorderedPacketIndexes: packetIndexes,
    truncatedPacketIndexes: packetIndexes,
    dropEveryNthPacket: period,
    reorderEveryNthPacket: period,
    disconnectAtFraction: fraction,
    silentAtFraction: fraction,
    outageMs: fc.constantFrom(0, 9000, LONG_OUTAGE_MS),
  });
  const outcomes = new Set();

  const property = fc.asyncProperty(
    fc.nat(900),
    setups,
    faultSets,
    async (count, setup, faults) => {
      const { services, clock, device, runExtraction, expectedCsv } = await createExtractionFixture(
        count,
        setup,
      );
      Object.assign(device.faults, faults);
      const session = await runExtraction().catch(async () => {
        const failedSession = listSessionRows(services).at(-1);
        expect(failedSession.state).toBe('Failed');
        outcomes.add(failedSession.receivedCount > 0 ? 'resumed' : 'restarted');
        device.clearFaults();
        await clock.advance(LONG_OUTAGE_MS);
        return runExtraction();
      });
      expect(await readCsv(services, session)).toBe(expectedCsv);
    },
  );
  await fc.assert(property, { seed: 20_260_101, numRuns: 50 });
  expect(outcomes).toContain('resumed');
});
