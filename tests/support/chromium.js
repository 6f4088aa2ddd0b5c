// Launch and context options shared by the Playwright tests and the scripts that drive Chromium.
const fs = require('node:fs');
const path = require('node:path');

const executablePath =
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(path.delimiter)
    .flatMap((directory) => ['chromium', 'chromium-browser'].map((fileName) => path.join(directory, fileName)))
    .find((filePath) => fs.existsSync(filePath));

exports.LAUNCH_OPTIONS = {
  executablePath,
  args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
};

exports.CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
};
