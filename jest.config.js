const expoPreset = require('jest-expo/jest-preset');

/** Packages that ship ES modules or untranspiled source, by name prefix. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'color',
  'd3-',
  'internmap',
  'ensure-string',
  '@exodus/bytes',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/{src,test,dev,plugins}/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setUpGlobals.ts'],
};
