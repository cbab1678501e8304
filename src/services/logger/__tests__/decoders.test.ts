import { utf8ToBytes } from '@noble/hashes/utils.js';

import { MISSING_VALUE } from '@/src/domain/readings';

import { parseHex } from './scriptedLink';
import { computeProof, DEFAULT_PASSWORD, foldDigest } from '../kbeacon/authentication';
import { decodeIntervalSec, decodeLoggerInfo } from '../kbeacon/configurationMessages';
import { decodeCountReply, decodeRecordMessage, decodeRecordPage } from '../kbeacon/recordMessages';
import { decodeSystemId } from '../kbeacon/systemId';

const MALFORMED = expect.objectContaining({ code: 'loggerMalformedReply' });
const RECORD = '6955B900 0480 3740';
const encodeJson = (value) => utf8ToBytes(JSON.stringify(value));

describe('computeProof', () => {
  // From jappeace/kbeacon-ota-tool, test/Test.hs.
  const credentials = { mac: 'AA:BB:CC:DD:EE:FF', password: DEFAULT_PASSWORD };

  test.each([
    ['12345678', '82fd5b28f21c70b727755b53d9e8113a'],
    ['DEADBEEF', '0c36cbccd3addaa76ac69cf5809a1c7c'],
  ])('matches the published digest for nonce %s', (nonce, digest) => {
    expect(computeProof(credentials, parseHex(nonce))).toEqual(parseHex(digest));
  });

  test('matches the published short form', () => {
    const digest = computeProof(credentials, parseHex('12345678'));
    expect(foldDigest(digest)).toEqual(parseHex('a588007b2bf4618d'));
  });
});

describe('decodeSystemId', () => {
  test.each([
    ['A6D61C FEFF 2957BC', 'BC:57:29:1C:D6:A6'],
    ['A6D61C 2957BC', 'BC:57:29:1C:D6:A6'],
    ['FFFFFF 0000 FFFFFF', 'FF:FF:FF:FF:FF:FF'],
    ['000000 FFFF 000000', '00:00:00:00:00:00'],
  ])('reads %s as %s', (hex, mac) => {
    expect(decodeSystemId(parseHex(hex))).toBe(mac);
  });

  test.each(['', 'A6D61C 00 2957BC'])('rejects the length of "%s"', (hex) => {
    expect(() => decodeSystemId(parseHex(hex))).toThrow(MALFORMED);
  });
});

describe('decodeCountReply', () => {
  test.each([
    ['the maximum', '0102 FFFFFFFF 00000000 FFFFFFFF', 4_294_967_295, 4_294_967_295],
    ['the minimum', '0102 00000000 00000000 00000000', 0, 0],
    ['a reply with extra bytes', '0102 00000007 00000001 00000009 AB', 7, 9],
  ])('reads %s', (_name, hex, recordCount, loggerClockSec) => {
    expect(decodeCountReply(parseHex(hex))).toEqual({ recordCount, loggerClockSec });
  });

  test.each([
    ['a short reply', '0102 00000007 00000001 000000'],
    ['another command', '0202 00000007 00000001 00000009'],
    ['another sensor', '0103 00000007 00000001 00000009'],
  ])('rejects %s', (_name, hex) => {
    expect(() => decodeCountReply(parseHex(hex))).toThrow(MALFORMED);
  });
});

describe('decodeRecordMessage', () => {
  test.each([
    ['the maximum', 'FFFFFFFE 7FFE 6400', 4_294_967_294, 12_799, 1000],
    ['the minimum', '00000000 8001 0000', 0, -12_800, 0],
    ['a captured sample', '00000001 192A 224F', 1, 2516, 343],
    ['a captured sample below zero', '00000001 EFBB 42D1', 1, -1627, 668],
    ['a positive tie, away from zero', '00000001 0020 0040', 1, 13, 3],
    ['a negative tie, away from zero', '00000001 FFE0 0000', 1, -13, 0],
    ['a value just below zero, as zero', '00000001 FFFF 0000', 1, 0, 0],
    ['humidity above 100, clamped', '00000001 0000 6480', 1, 0, 1000],
    ['temperature 0x8000, as missing', '00000001 8000 3200', 1, MISSING_VALUE, 500],
    ['temperature 0x7FFF, as missing', '00000001 7FFF 3200', 1, MISSING_VALUE, 500],
    ['negative humidity, as missing', '00000001 0500 FFFF', 1, 500, MISSING_VALUE],
    ['erased flash, as missing', 'FFFFFFFF FFFF FFFF', 4_294_967_295, MISSING_VALUE, MISSING_VALUE],
  ])('reads %s', (_name, hex, timeSec, temperatureCenti, humidityDeci) => {
    const { records } = decodeRecordMessage(parseHex(`02 000D 02 00000001 ${hex}`));
    expect(records).toEqual([{ timeSec, temperatureCenti, humidityDeci }]);
  });

  test.each([
    ['an empty message', ''],
    ['a length that disagrees', `02 0015 02 00000001 ${RECORD}`],
    ['half a record', '02 0009 02 00000001 6955B900'],
    ['another command', `01 000D 02 00000001 ${RECORD}`],
    ['another sensor', `02 000D 03 00000001 ${RECORD}`],
  ])('rejects %s', (_name, hex) => {
    expect(() => decodeRecordMessage(parseHex(hex))).toThrow(MALFORMED);
  });
});

describe('decodeRecordPage', () => {
  const createMessage = (nextIndex) => parseHex(`02 000D 02 ${nextIndex} ${RECORD}`);

  test.each([
    ['no message', []],
    ['a next index that skips a record', ['0000000C']],
    ['a repeated message', ['0000000B', '0000000B']],
    ['a message after the end marker', ['FFFFFFFF', 'FFFFFFFF']],
  ])('rejects %s', (_name, nextIndexes) => {
    expect(() => decodeRecordPage(nextIndexes.map(createMessage), 10)).toThrow(MALFORMED);
  });
});

describe('decodeLoggerInfo', () => {
  test.each([
    [117, 100],
    [0, 0],
    [undefined, null],
  ])('reads battery level %s as %s', (btPt, batteryPercent) => {
    const info = decodeLoggerInfo(encodeJson({ bCap: 8, btPt, unknownKey: [] }));
    expect(info).toEqual({ model: null, firmware: null, batteryPercent });
  });

  // Read from real devices by notf0und/irabelle-waste-management.
  test.each([
    { model: 'K4p_NRF52XX', ver: 'V6.73', bCap: 3_129_093, btPt: 117 },
    { model: 'BC04P', ver: 'V6.65', bCap: 3_096_325, btPt: 104 },
  ])('rejects a $model, which has no humidity sensor', (reply) => {
    const expectedError = expect.objectContaining({ code: 'notALogger' });
    expect(() => decodeLoggerInfo(encodeJson(reply))).toThrow(expectedError);
  });

  test.each(['', '{"bCap":', 'null', '{"bCap":"8"}'])('rejects the text "%s"', (text) => {
    expect(() => decodeLoggerInfo(utf8ToBytes(text))).toThrow(MALFORMED);
  });
});

describe('decodeIntervalSec', () => {
  test.each([
    [14_400, 14_400],
    [1, 1],
    [0, null],
    [undefined, null],
  ])('reads lgItvl %s as %s', (lgItvl, intervalSec) => {
    const srObj = [
      { srType: 1, lgItvl: 77 },
      { srType: 2, lgItvl },
    ];
    expect(decodeIntervalSec(encodeJson({ srObj }))).toBe(intervalSec);
  });

  test('rejects settings that are not a list', () => {
    expect(() => decodeIntervalSec(encodeJson({ srObj: 2 }))).toThrow(MALFORMED);
  });
});
