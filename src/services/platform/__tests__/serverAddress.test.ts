import { parseServerAddress } from '../serverAddress';

test('parseServerAddress removes a trailing slash', () => {
  expect(parseServerAddress('https://example.com/api/', true)).toBe('https://example.com/api');
});

test('parseServerAddress accepts HTTP in a development build', () => {
  expect(parseServerAddress('http://localhost:8000', false)).toBe('http://localhost:8000');
});

test.each(['http://example.com', 'example.com', '', undefined])(
  'parseServerAddress refuses %p in a release build',
  (address) => {
    expect(() => parseServerAddress(address, true)).toThrow('must start with https://');
  },
);
