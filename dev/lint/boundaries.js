const boundaries = require('eslint-plugin-boundaries');

/** A feature's services may import only their own feature and those before it. */
const FEATURE_ORDER = [
  'audit',
  'auth',
  'settings',
  'scanner',
  'sessions',
  'loggers',
  'exports',
  'uploads',
  'extraction',
  'upload-history',
];

const FOUNDATION_TYPES = ['service', 'utils', 'i18n', 'domain'];
const SHARED_TYPES = ['shared', 'shared-hook'];

const selectTypes = (types) => types.map((type) => ({ element: { type } }));

const selectOwnFeature = (types) =>
  types.map((type) => ({
    element: { type, captured: { feature: '{{ from.element.captured.feature }}' } },
  }));

const selectFeatureServices = (feature) => ({
  element: { type: 'feature-service', captured: { feature } },
});

const allowImports = (fromType, to) => ({ from: { element: { type: fromType } }, allow: { to } });

const allowTypeImports = (fromType, toType) => ({
  from: { element: { type: fromType } },
  allow: { to: { element: { type: toType } }, dependency: { kind: 'type' } },
});

const defineFeatureElement = (type, directory) => ({
  type,
  pattern: `src/features/*/${directory}`,
  capture: ['feature'],
});

module.exports = {
  plugins: { boundaries },
  settings: {
    'boundaries/elements': [
      defineFeatureElement('screen', 'screens'),
      defineFeatureElement('component', 'components'),
      defineFeatureElement('hook', 'hooks'),
      defineFeatureElement('feature-service', 'services'),
      { type: 'shell', pattern: 'src/shell' },
      { type: 'shared-hook', pattern: 'src/shared/hooks' },
      { type: 'shared', pattern: 'src/shared' },
      { type: 'service', pattern: 'src/services' },
      { type: 'utils', pattern: 'src/utils' },
      { type: 'i18n', pattern: 'src/i18n' },
      { type: 'domain', pattern: 'src/domain' },
      { type: 'route', pattern: 'app' },
      { type: 'dev', pattern: 'dev' },
    ],
  },
  rules: {
    'boundaries/dependencies': [
      'error',
      {
        default: 'disallow',
        policies: [
          allowImports('route', selectTypes(['screen', 'shell'])),
          allowImports(
            'shell',
            selectTypes([
              'screen',
              'hook',
              'feature-service',
              ...SHARED_TYPES,
              ...FOUNDATION_TYPES,
            ]),
          ),
          ...['screen', 'component'].flatMap((type) => [
            allowImports(type, [
              ...selectOwnFeature(['component', 'hook']),
              ...selectTypes([...SHARED_TYPES, 'utils', 'i18n', 'domain']),
            ]),
            allowTypeImports(type, 'feature-service'),
            allowTypeImports(type, 'service'),
          ]),
          ...['hook', 'shared-hook'].map((type) =>
            allowImports(
              type,
              selectTypes(['feature-service', ...SHARED_TYPES, ...FOUNDATION_TYPES]),
            ),
          ),
          allowImports('feature-service', selectTypes(FOUNDATION_TYPES)),
          ...FEATURE_ORDER.slice(1).map((feature, index) => ({
            from: selectFeatureServices(feature),
            allow: { to: FEATURE_ORDER.slice(0, index + 1).map(selectFeatureServices) },
          })),
          allowImports('shared', selectTypes([...SHARED_TYPES, ...FOUNDATION_TYPES])),
          allowImports('service', selectTypes(['domain'])),
          allowImports('utils', selectTypes(['i18n', 'domain'])),
          // The error table's keys are the error codes.
          allowTypeImports('domain', 'i18n'),
        ],
      },
    ],
  },
};
