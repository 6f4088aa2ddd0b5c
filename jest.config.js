// Two projects: `logic` runs services and pure functions under Node; `adapters` runs under the Expo preset.
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'uuid|@noble|@zip.js|sql-template-tag';
const sharedConfig = {
  resolver: '<rootDir>/tests/support/resolver.js',
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
};

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: '<rootDir>/tests/support/nodeEnvironment.js',
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/adapters/'],
      transform: {
        '\\.js$': [
          'babel-jest',
          { presets: ['expo/internal/babel-preset'], caller: { name: 'metro', bundler: 'metro', platform: 'ios' } },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}))`],
    },
    {
      ...sharedConfig,
      displayName: 'adapters',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/adapters/**/*.test.js'],
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ),
    },
  ],
};
