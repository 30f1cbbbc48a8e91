const plainNode = require('../support/plainNodeProject');

module.exports = {
  ...plainNode,
  rootDir: '../..',
  testMatch: ['<rootDir>/test/data/*.test.ts'],
  testTimeout: 120000,
};
