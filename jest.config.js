const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
];

module.exports = {
  preset: 'jest-expo',
  testEnvironment: './test/environment.js',
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['./test/setup.js'],
  testMatch: ['**/*.test.{js,jsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(server|build|android|ios)/'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/emptyModule.js' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  clearMocks: true,
  // The first screen test of a run transforms React Native.
  testTimeout: 90_000,
};
