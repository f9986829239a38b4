const jestTransform = require('./test/support/jestTransform');

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['/test/(corpus|e2e|native)/'],
      ...jestTransform,
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/native/**/*.test.ts'],
      testPathIgnorePatterns: ['/test/(corpus|e2e)/'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupReactNative.ts'],
      ...jestTransform,
    },
  ],
};
