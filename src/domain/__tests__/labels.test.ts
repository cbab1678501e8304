import * as fc from 'fast-check';

import { AppError } from '../errors';
import { parseMacLabel, parseShipmentLabel } from '../labels';

const SSCC = '095287654321012346';
const MAC = 'BC:57:29:1C:D6:A6';
const KBEACON_LABEL = 'MAC:BC57291CD6A6,SERIAL:633640;';

function matchErrorCode(code: string) {
  return expect.objectContaining({ code });
}

describe('parseShipmentLabel', () => {
  test.each([
    `]C100${SSCC}`,
    `\u001d00${SSCC}`,
    `00${SSCC}`,
    `(00)${SSCC}`,
    `(00) 0 9528765 432101234 6`,
    `https://id.gs1.org/00/${SSCC}`,
    `]d2400PO17\u001d00${SSCC}`,
  ])('returns the SSCC in %j', (text) => {
    expect(parseShipmentLabel(text)).toBe(SSCC);
  });

  test('rejects a marked SSCC with a wrong check digit', () => {
    expect(() => parseShipmentLabel(']C100095287654321012347')).toThrow(
      matchErrorCode('shipmentCheckDigit'),
    );
  });

  test('keeps unmarked digits with a wrong check digit', () => {
    expect(parseShipmentLabel('00095287654321012347')).toBe('00095287654321012347');
  });

  test('removes the symbology prefix from other content', () => {
    expect(parseShipmentLabel(']C1DR5951')).toBe('DR5951');
  });

  test('skips the postal code before a tracking number', () => {
    expect(parseShipmentLabel(']C142090210\u001d9405511206213')).toBe('9405511206213');
  });

  test.each(['C1-4471', '1Z5R89390357567127', 'RB123456785GB', '123456789012'])(
    'keeps %j unchanged',
    (text) => {
      expect(parseShipmentLabel(text)).toBe(text);
    },
  );

  test.each(['shp-001', 'SHP-001\r\n', '\nSHP-001\t'])('normalises %j', (text) => {
    expect(parseShipmentLabel(text)).toBe('SHP-001');
  });

  test('removes spaces', () => {
    expect(parseShipmentLabel('0307 1790 0005 2348 3741')).toBe('03071790000523483741');
  });

  test.each(['PO/12_3', 'AB', 'A'.repeat(41), '', 'Straße-1', 'SHP-1\nSHP-2', 'ABC\u001dDEF'])(
    'rejects %j',
    (text) => {
      expect(() => parseShipmentLabel(text)).toThrow(matchErrorCode('shipmentInvalid'));
    },
  );

  test.each([KBEACON_LABEL, MAC, 'BC57291CD6A6'])('recognises the logger label %j', (text) => {
    expect(() => parseShipmentLabel(text)).toThrow(matchErrorCode('shipmentIsLoggerLabel'));
  });

  test('recognises the MAC that was entered before', () => {
    expect(() => parseShipmentLabel('DD3402061A2B', 'DD:34:02:06:1A:2B')).toThrow(
      matchErrorCode('shipmentIsLoggerLabel'),
    );
  });
});

describe('parseMacLabel', () => {
  test('returns the MAC and serial of a KBeacon label', () => {
    expect(parseMacLabel(KBEACON_LABEL)).toEqual({ mac: MAC, serial: '633640' });
  });

  test.each([
    'bc:57:29:1c:d6:a6',
    'BC-57-29-1C-D6-A6',
    'BC57291CD6A6',
    'MAC: BC:57:29:1C:D6:A6\r',
    ']Q1MAC:BC57291CD6A6',
  ])('normalises %j', (text) => {
    expect(parseMacLabel(text)).toEqual({ mac: MAC, serial: null });
  });

  test.each([
    '123e4567-e89b-12d3-a456-426614174000',
    'BC57291CD6A6F',
    'MAC:BC57291CD6A6F,SERIAL:633640;',
    'BC:57:29:1C:D6:A6 BC:57:29:1C:D6:A7',
    'MAC:BC57291CD6A6,MAC:BC57291CD6A7;',
    'ABC-123456789',
    '',
  ])('rejects %j', (text) => {
    expect(() => parseMacLabel(text)).toThrow(matchErrorCode('macInvalid'));
  });

  test.each([
    ['123456789012', '123456789012'],
    ['shp-001\r', 'SHP-001'],
    [`]C100${SSCC}`, SSCC],
  ])('recognises %j as the label of shipment %s', (text, shipmentId) => {
    expect(() => parseMacLabel(text, shipmentId)).toThrow(matchErrorCode('macIsShipmentLabel'));
  });
});

describe('for any text', () => {
  const options = { seed: 20260101, numRuns: 5000 };
  const fragment = fc.oneof(
    fc.constantFrom(']C1', '\u001d', '(00)', '00', SSCC, 'MAC:', 'SERIAL:', MAC, 'ß', 'ı', '\r\n'),
    fc.stringMatching(/^[0-9a-fA-F]{12}$/),
    fc.stringMatching(/^[0-9a-zA-Z:,; -]{0,20}$/),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const labelText = fc.array(fragment, { maxLength: 4 }).map((fragments) => fragments.join(''));

  function isValidOrRejected(parse: () => string, pattern: RegExp) {
    try {
      return pattern.test(parse());
    } catch (error) {
      return error instanceof AppError;
    }
  }

  test('parseShipmentLabel returns a valid shipment ID or throws an AppError', () => {
    const property = fc.property(labelText, (text) =>
      isValidOrRejected(() => parseShipmentLabel(text), /^[A-Z0-9-]{3,40}$/),
    );

    expect(() => fc.assert(property, options)).not.toThrow();
  });

  test('parseMacLabel returns a valid MAC or throws an AppError', () => {
    const property = fc.property(labelText, (text) =>
      isValidOrRejected(() => parseMacLabel(text).mac, /^([0-9A-F]{2}:){5}[0-9A-F]{2}$/),
    );

    expect(() => fc.assert(property, options)).not.toThrow();
  });
});
