import { md5 } from '@noble/hashes/legacy.js';

import vectors from './kbeaconVectors.json';
import { openScriptedLink, parseHex } from './scriptedLink';
import { authenticate, computeProof, DEFAULT_PASSWORD } from '../kbeacon/authentication';
import { createIntervalRequest, createSystemSlotRequest } from '../kbeacon/configurationMessages';
import { KBeaconLogger } from '../kbeacon/KBeaconLogger';
import { encodeReadRequest, END_MARKER } from '../kbeacon/recordMessages';
import { RequestClient } from '../kbeacon/RequestClient';

const { exchanges } = vectors;
const CREDENTIALS = { mac: 'BC:57:29:1C:D6:A6', password: DEFAULT_PASSWORD };
const HANDSHAKE_OPTIONS = { ...CREDENTIALS, appNonce: parseHex('12 34 56 78') };
const LOGGER_INFO = { model: 'K6p_NRF52XX', firmware: 'V6.74', batteryPercent: 100 };
const EMPTY_COUNT = [
  exchanges.record_count[0],
  ['<', '03 00 02 03 E8 00 00 01 02 00 00 00 00 00 00 00 00 6A 56 11 10'],
];
const PAGE = {
  isLastPage: true,
  records: [
    { timeSec: Date.parse('2026-01-01T00:00Z') / 1000, temperatureCenti: 450, humidityDeci: 553 },
    { timeSec: Date.parse('2026-01-01T00:05Z') / 1000, temperatureCenti: -1825, humidityDeci: 800 },
    { timeSec: Date.parse('2026-01-01T00:10Z') / 1000, temperatureCenti: -25, humidityDeci: 1000 },
  ],
};

/** Runs `runCommand` against `script` and fails unless the driver wrote exactly the script's bytes. */
async function replayScript(script, runCommand, options = {}) {
  const { link, clock, transcript } = await openScriptedLink(script, options);
  const result = await clock.runUntilSettled(runCommand(link));
  expect(transcript).toEqual(script);
  return result;
}

function replayWithLogger(script, runCommand) {
  return replayScript([...exchanges.read_common, ...script], async (link) =>
    runCommand(await KBeaconLogger.create(new RequestClient(link, 247))),
  );
}

describe('authentication', () => {
  test.each([
    ['12 34 56 78', exchanges.auth_hash_input[0][1]],
    ['DE AD BE EF', exchanges.auth_hash_input[1][1]],
  ])('auth_hash_input: the proof for nonce %s hashes the documented bytes', (nonce, input) => {
    expect(computeProof(CREDENTIALS, parseHex(nonce))).toEqual(md5(parseHex(input)));
  });

  test('auth_full negotiates MTU 247', async () => {
    const mtu = await replayScript(exchanges.auth_full, (link) =>
      authenticate(link, HANDSHAKE_OPTIONS),
    );
    expect(mtu).toBe(247);
  });

  test('auth_short negotiates MTU 23', async () => {
    const mtu = await replayScript(exchanges.auth_short, (link) =>
      authenticate(link, HANDSHAKE_OPTIONS),
    );
    expect(mtu).toBe(23);
  });

  test('auth_full over a smaller link uses the link MTU', async () => {
    const runCommand = (link) => authenticate(link, HANDSHAKE_OPTIONS);
    expect(await replayScript(exchanges.auth_full, runCommand, { mtu: 185 })).toBe(185);
  });

  test('auth_with_clock appends the time to the first step', async () => {
    const getTimeSec = () => Date.parse('2026-01-01T00:00Z') / 1000;
    const script = [...exchanges.auth_with_clock, ...exchanges.auth_full.slice(1)];
    const runCommand = (link) => authenticate(link, { ...HANDSHAKE_OPTIONS, getTimeSec });
    expect(await replayScript(script, runCommand)).toBe(247);
  });
});

describe('settings', () => {
  test('read_common gives the model, the firmware and the clamped battery level', async () => {
    expect(await replayWithLogger([], (logger) => logger.info)).toEqual(LOGGER_INFO);
  });

  test('read_common_fragmented gives the same information', async () => {
    const script = [exchanges.read_common[0], ...exchanges.read_common_fragmented];
    const logger = await replayScript(script, (link) =>
      KBeaconLogger.create(new RequestClient(link, 247)),
    );
    expect(logger.info).toEqual(LOGGER_INFO);
  });

  test('read_sensor gives the interval', async () => {
    const runCommand = (logger) => logger.readIntervalSec();
    expect(await replayWithLogger(exchanges.read_sensor, runCommand)).toBe(300);
  });

  test('factory_reset is acknowledged', async () => {
    const runCommand = (logger) => logger.factoryReset();
    await expect(replayWithLogger(exchanges.factory_reset, runCommand)).resolves.toBeUndefined();
  });

  test('set_interval is followed by a read-back', async () => {
    const script = [...exchanges.set_interval, ...exchanges.read_sensor];
    const runCommand = (logger) => logger.writeInterval(300);
    await expect(replayWithLogger(script, runCommand)).resolves.toBeUndefined();
  });

  test('set_interval_mtu_23 is sent in fragments of 17 bytes', async () => {
    const runCommand = (link) =>
      new RequestClient(link, 23).sendJson(createIntervalRequest(300), 1000);
    expect(await replayScript(exchanges.set_interval_mtu_23, runCommand)).toHaveLength(0);
  });

  test('set_interval_rejected fails with its cause', async () => {
    const script = [exchanges.set_interval[0], ...exchanges.set_interval_rejected];
    await expect(
      replayWithLogger(script, (logger) => logger.writeInterval(300)),
    ).rejects.toMatchObject({
      code: 'loggerRejectedCommand',
      parameters: { cause: '0x0103' },
    });
  });

  test('add_system_slot is acknowledged', async () => {
    const runCommand = (link) =>
      new RequestClient(link, 247).sendJson(createSystemSlotRequest(1), 1000);
    expect(await replayScript(exchanges.add_system_slot, runCommand)).toHaveLength(0);
  });
});

describe('records', () => {
  const readFirstPage = (logger) => logger.readRecords(0, 200);

  test('erase is verified by the record count', async () => {
    const script = [...exchanges.erase, ...EMPTY_COUNT];
    await expect(
      replayWithLogger(script, (logger) => logger.eraseRecords()),
    ).resolves.toBeUndefined();
  });

  test('record_count gives the count and the clock', async () => {
    expect(await replayWithLogger(exchanges.record_count, (logger) => logger.readStatus())).toEqual(
      {
        recordCount: 56_000,
        loggerClockSec: Date.parse('2026-07-14T10:36Z') / 1000,
      },
    );
  });

  test.each(['read_inline', 'read_fragmented', 'read_multiple_messages'])(
    '%s gives three records',
    async (name) => {
      expect(await replayWithLogger(exchanges[name], readFirstPage)).toEqual(PAGE);
    },
  );

  test('read_offset_mismatch asks for the missing fragment', async () => {
    const lines = exchanges.read_fragmented;
    const script = [...lines.slice(0, 3), ...exchanges.read_offset_mismatch, ...lines.slice(3)];
    expect(await replayWithLogger(script, readFirstPage)).toEqual(PAGE);
  });

  test('read_resume starts at index 28,000', async () => {
    const script = [...exchanges.read_resume, exchanges.read_inline[1]];
    const runCommand = (logger) => logger.readRecords(28_000, 200);
    expect(await replayWithLogger(script, runCommand)).toEqual(PAGE);
  });

  test('read_reverse starts at the newest record', async () => {
    const script = [...exchanges.read_reverse, exchanges.read_inline[1]];
    const request = encodeReadRequest(END_MARKER, 200, 'newestFirst');
    const runCommand = (link) => new RequestClient(link, 247).sendBinary(request, 1000);
    expect(await replayScript(script, runCommand)).toHaveLength(1);
  });
});
