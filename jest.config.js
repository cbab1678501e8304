const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry',
  '@noble',
  'standard-navigation',
  'uuid',
  'fast-check',
  'pure-rand',
  'gifted-charts-core',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/output', '<rootDir>/dev/package.json'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', isServer: true } }] },
};

/** Screens and native adapters run under each platform's preset. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupPlatformTests.ts'],
    testMatch: ['**/__tests__/**/*.test.tsx', '**/{__tests__,e2e}/**/native*.test.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['**/__tests__/**/*.test.ts', '!**/native*.test.ts'],
    },
    {
      ...nodeOptions,
      displayName: 'integration',
      testMatch: ['<rootDir>/e2e/**/*.test.ts', '!**/native*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
