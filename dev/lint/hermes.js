// Node and Chromium have these features, so no test notices that Hermes lacks them.
const message = 'Hermes does not have this feature.';

const MISSING_GLOBALS = [
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
  'document',
  'localStorage',
  'window',
];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  RegExp: ['escape'],
  Symbol: ['asyncDispose', 'dispose'],
  Uint8Array: ['fromBase64', 'fromHex'],
  // react-native-get-random-values supplies only crypto.getRandomValues.
  crypto: ['randomUUID', 'subtle'],
};

const MISSING_METHODS = ['toBase64', 'toHex', 'transfer', 'transferToFixedLength'];

module.exports = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message },
    {
      selector: `CallExpression[callee.property.name=/^(${MISSING_METHODS.join('|')})$/]`,
      message,
    },
  ],
  'import/no-nodejs-modules': 'error',
};
