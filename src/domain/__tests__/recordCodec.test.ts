import { MISSING_TIME_SEC, MISSING_VALUE, sliceRecords } from '../readings';
import { decodeReadings, encodeRecords, formatRecordHex } from '../recordCodec';

describe.each([
  ['a typical record', [1_767_225_600, 450, 553], '6955b90001c20229'],
  ['the maximum values', [0xffff_fffe, 12_799, 1000], 'fffffffe31ff03e8'],
  ['the minimum values', [0, -12_800, 0], '00000000ce000000'],
  ['missing values', [MISSING_TIME_SEC, MISSING_VALUE, MISSING_VALUE], 'ffffffff80008000'],
])('%s', (_name, [timeSec, temperatureCenti, humidityDeci], expectedHex) => {
  const record = { timeSec, temperatureCenti, humidityDeci };

  test('encodes as 8 big-endian bytes', () => {
    expect(formatRecordHex(record)).toBe(expectedHex);
  });

  test('decodes unchanged', () => {
    expect(sliceRecords(decodeReadings(encodeRecords([record])), 0, 1)).toEqual([record]);
  });
});
