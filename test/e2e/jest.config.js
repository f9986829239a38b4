const jestTransform = require('../support/jestTransform');

module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/e2e/*.test.ts'],
  testTimeout: 240000,
  maxWorkers: 1,
  ...jestTransform,
};
