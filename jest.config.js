// `logic` runs services and pure functions under Node, `adapters` runs the adapters and tests/native under the Expo
// preset, and `shared` reads the public fixtures outside the repository.
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'uuid|@noble|@zip.js|sql-template-tag';

const baseConfig = {
  resolver: '<rootDir>/tests/support/resolver.js',
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
};

const nodeConfig = {
  ...baseConfig,
  testEnvironment: '<rootDir>/tests/support/nodeEnvironment.js',
  transform: {
    '\\.js$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform: 'ios' } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}))`],
};

module.exports = {
  testTimeout: 120000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      ...nodeConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/adapters/', '<rootDir>/tests/(native|shared)/'],
    },
    {
      ...baseConfig,
      displayName: 'adapters',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/adapters/**/*.test.js', '<rootDir>/tests/native/*.test.js'],
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ),
    },
    { ...nodeConfig, displayName: 'shared', testMatch: ['<rootDir>/tests/shared/*.test.js'] },
  ],
};
