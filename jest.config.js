/** Packages that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@exodus',
  'ensure-string',
  'gifted-charts-core',
  'standard-navigation',
];

const commonOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // Metro resolves this source. Jest would take the CommonJS build, whose worklets Babel misses.
    '/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable/ReanimatedSwipeable.tsx',
  },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

module.exports = {
  // The first test of a file loads every route.
  testTimeout: 180_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupCommon.ts'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...commonOptions,
      preset: `jest-expo/${platform}`,
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: [
        '<rootDir>/test/support/setupNative.ts',
        '<rootDir>/test/support/setupCommon.ts',
      ],
    })),
  ],
};
