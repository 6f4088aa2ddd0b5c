// Launch and context options shared by the Playwright tests and the scripts that drive Chromium.
const fs = require('node:fs');
const path = require('node:path');

const executablePath =
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(path.delimiter)
    .flatMap((directory) => ['chromium', 'chromium-browser'].map((fileName) => path.join(directory, fileName)))
    .find((filePath) => fs.existsSync(filePath));

// The address bar's popups start a renderer for each context, which costs about a second of CPU time per test. This
// list replaces Playwright's own, so it also names the features that make network requests.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

exports.LAUNCH_OPTIONS = {
  executablePath,
  args: [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--disable-features=${DISABLED_FEATURES.join()}`,
  ],
};

exports.CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
};
