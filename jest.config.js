// These packages ship untranspiled modules.
const transformedPackages = [
  '@?react-native[\\w-]*',
  '@react-navigation',
  '@rneui',
  '@noble',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'standard-navigation',
  'expo[\\w-]*',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/__tests__'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.tsx'],
  transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')})/)`],
  // With a cold cache, the first screen test of a file also transpiles React Native.
  testTimeout: 180_000,
};
