const jestTransform = require('../support/jestTransform');

module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/corpus/*.test.ts'],
  testTimeout: 60000,
  ...jestTransform,
};
