import * as fc from 'fast-check';

import { AppError } from '@/src/domain/errors';

import { expandUuid } from '../gattTransport';
import vectors from './kbeaconVectors.json';
import { formatHex, openScriptedLink } from './scriptedLink';
import { decodeAdvertisement } from '../kbeacon/advertisements';
import { authenticate, DEFAULT_PASSWORD } from '../kbeacon/authentication';
import { KBeaconLogger } from '../kbeacon/KBeaconLogger';
import { RequestClient } from '../kbeacon/RequestClient';

const PROPERTY_OPTIONS = { seed: 20_260_101, numRuns: 400 };

/** Runs `runCommand` against a device that answers its first write with all of `packets`. */
async function runAgainstPackets(packets, runCommand, prefix = []) {
  const script = [...prefix, ['>', ''], ...packets.map((packet) => ['<', packet])];
  const { link, clock } = await openScriptedLink(script);
  return clock.runUntilSettled(runCommand(link));
}

function runCommand(packets, command) {
  const runCommand = async (link) =>
    command(await KBeaconLogger.create(new RequestClient(link, 247)));
  return runAgainstPackets(packets, runCommand, vectors.exchanges.read_common);
}

const readPage = (logger) => logger.readRecords(0, 200);

test.each([
  ['an empty packet', ['']],
  ['a truncated acknowledgement', ['03 00 0A 03']],
  ['a truncated fragment', ['50 00']],
  ['an unknown fragment tag', ['57 00 00 02']],
  ['a request for an offset beyond the request', ['03 00 FF 03 E8 00 04']],
  ['completion in the middle of a message', ['50 00 00 02 00', '03 00 0A 03 E8 00 06']],
  ['completion without a message', ['03 00 0A 03 E8 00 06']],
  ['a message over 4,096 bytes', [`50 00 00 ${'00 '.repeat(4097)}`]],
  ['endless announcements of more messages', Array(1001).fill('03 00 0A 03 E8 00 07')],
])('%s is a malformed reply', async (_name, packets) => {
  await expect(runCommand(packets, readPage)).rejects.toMatchObject({
    code: 'loggerMalformedReply',
  });
});

test('a packet on another channel is ignored', async () => {
  const packets = ['93 01 02', vectors.exchanges.read_inline[1][1]];
  expect((await runCommand(packets, readPage)).records).toHaveLength(3);
});

describe('random bytes', () => {
  // Uniform bytes would rarely get past the first header, so most packets start with a real one.
  const headers = fc.constantFrom(
    ...['', '13 01', '13 0B', '13 02', '30 00 00', '33 00 00', '50 00 00', '51 00 04', '52 00 04'],
    ...['53 00 00 02', '03 00 00 03 E8 00', '23 00 00 03 E8 00'],
    ...['00', '04', '05', '06', '07'].map((cause) => `03 00 00 03 E8 00 ${cause}`),
  );
  const packetLists = fc.array(
    fc.tuple(headers, fc.uint8Array({ maxLength: 30 })).map(([h, bytes]) => h + formatHex(bytes)),
  );
  const isResultOrAppError = (promise) =>
    promise.then(
      () => true,
      (error) => error instanceof AppError,
    );

  test.each(['readIntervalSec', 'readStatus', 'readRecords', 'eraseRecords', 'advertiseMac'])(
    'end %s with a result or an AppError',
    async (method) => {
      const property = fc.asyncProperty(packetLists, async (packets) => {
        const result = runCommand(packets, (logger) => logger[method](0, 200));
        expect(await isResultOrAppError(result)).toBe(true);
      });
      await fc.assert(property, PROPERTY_OPTIONS);
    },
  );

  test('never authenticate', async () => {
    const options = {
      mac: 'BC:57:29:1C:D6:A6',
      password: DEFAULT_PASSWORD,
      appNonce: new Uint8Array(4),
    };
    const property = fc.asyncProperty(packetLists, async (packets) => {
      const result = runAgainstPackets(packets, (link) => authenticate(link, options));
      await expect(result).rejects.toBeInstanceOf(AppError);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('never crash the advertisement decoder', () => {
    const createBytes = (...prefix) =>
      fc.uint8Array().map((bytes) => Uint8Array.of(...prefix, ...bytes));
    const advertisements = fc.record({
      localName: fc.option(fc.string()),
      manufacturerData: fc.oneof(createBytes(), createBytes(0x53, 0x0a, 0x22)),
      serviceData: fc.record({
        [expandUuid('2080')]: createBytes(),
        [expandUuid('feaa')]: createBytes(0x22),
      }),
    });
    const property = fc.property(advertisements, (advertisement) => {
      expect(() => decodeAdvertisement(advertisement)).not.toThrow();
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
