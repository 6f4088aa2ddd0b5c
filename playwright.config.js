// Runs the specs against the exported dev/ build. With PORT set, a server that already listens there is reused.
const { CONTEXT_OPTIONS, LAUNCH_OPTIONS } = require('./tests/support/chromium');

const port = Number(process.env.PORT ?? 4173);

module.exports = {
  testDir: 'tests',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  workers: 2,
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 15000 },
  use: {
    ...CONTEXT_OPTIONS,
    baseURL: `http://localhost:${port}`,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testIgnore: 'tests/shared/**' },
    { name: 'screenshots', testDir: 'scripts' },
    { name: 'shared', testDir: 'tests/shared' },
  ],
  webServer: {
    command: `serve dev/dist --no-clipboard --no-compression --listen tcp://localhost:${port}`,
    port,
    reuseExistingServer: process.env.PORT !== undefined,
    env: { NO_UPDATE_CHECK: '1' },
  },
};
