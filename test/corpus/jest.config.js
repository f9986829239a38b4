const {transformIgnorePatterns} = require('../support/transformIgnorePatterns');

module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/corpus/*.test.ts'],
  testTimeout: 60000,
  transformIgnorePatterns,
};
