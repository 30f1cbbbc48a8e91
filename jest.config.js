const plainNode = require('./test/support/plainNodeProject');

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...plainNode,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev}/**/__tests__/*.test.ts'],
    },
    {
      ...plainNode,
      displayName: 'server',
      globalSetup: '<rootDir>/test/sync/requirePostgres.ts',
      testMatch: [
        '<rootDir>/server/**/__tests__/*.test.ts',
        '<rootDir>/test/sync/**/*.test.ts',
      ],
    },
    {
      displayName: 'components',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/__tests__/*.test.tsx'],
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@shopify|@noble|@reduxjs|immer|react-redux|uuid))',
      ],
    },
  ],
};
