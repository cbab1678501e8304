import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { computeEventHash, escapeAuditText, serializeDetail } from '../auditChain';

const sharedChain = JSON.parse(readFileSync('server/tests/fixtures/audit_chain.json', 'utf8'));

test.each(sharedChain)('computeEventHash agrees with the server on event $sequence', (event) => {
  expect(computeEventHash(event)).toBe(event.hash);
});

test.each([
  ['a line feed', 'a\nb', 'a\\u000ab'],
  ['NUL', '\u0000', '\\u0000'],
  ['DEL and C1 controls', '\u007f\u0085', '\\u007f\\u0085'],
  ['a lone high surrogate', 'a\ud83e', 'a\\ud83e'],
  ['a lone low surrogate', 'x\uddca', 'x\\uddca'],
])('escapeAuditText escapes %s', (_name, text, expected) => {
  expect(escapeAuditText(text)).toBe(expected);
});

test('escapeAuditText keeps printable text outside ASCII', () => {
  expect(escapeAuditText('Kühlkette 冷链 🧊')).toBe('Kühlkette 冷链 🧊');
});

test('serializeDetail gives JSON from which any short label can be read back', () => {
  const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));

  fc.assert(
    fc.property(fc.string({ unit: codeUnit, maxLength: 200 }), (label) => {
      const text = serializeDetail({ label });

      expect(text.isWellFormed()).toBe(true);
      expect(JSON.parse(text)).toEqual({ label });
    }),
    { seed: 1 },
  );
});

test('serializeDetail truncates labels to fit 4,000 characters', () => {
  const label = '\u001d'.repeat(7000);

  const text = serializeDetail({ rawShipmentLabel: label, rawMacLabel: label, intervalSec: 300 });

  expect(text.length).toBeLessThanOrEqual(4000);
  expect(JSON.parse(text)).toMatchObject({
    rawMacLabel: expect.stringMatching(/…$/),
    intervalSec: 300,
  });
});
