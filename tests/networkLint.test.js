// Lints code samples with the project's ESLint configuration, as if they were app files.
import path from 'node:path';
import { Linter } from 'eslint';
import eslintConfig from '../eslint.config';

const APP_FILE_PATHS = [
  'index.js',
  'App.js',
  'adapters/sample.js',
  'components/common/Sample.js',
  'features/lock/screens/SampleScreen.js',
  'features/lock/services/sample.js',
  'utils/sample.js',
];

const linter = new Linter({ cwd: path.dirname(__dirname) });
const isRestrictionRule = ({ ruleId }) => Boolean(ruleId?.startsWith('no-restricted-'));

function listRejectingFiles(code) {
  return APP_FILE_PATHS.filter((filename) =>
    linter.verify(code, eslintConfig, { filename, ruleFilter: isRestrictionRule }).some(isRestrictionRule),
  );
}

it.each([
  'fetch(url);',
  'globalThis.fetch(url);',
  'window.fetch(url);',
  'self.fetch(url);',
  'const { fetch: sendRequest } = global;',
  'new XMLHttpRequest();',
  'new WebSocket(url);',
  'new EventSource(url);',
  'navigator.sendBeacon(url);',
  "import { fetch } from 'expo/fetch';",
  "require('expo/fetch');",
  "import networking from 'react-native/Libraries/Network/RCTNetworking';",
  "import { Networking } from 'react-native';",
  "import { checkForUpdateAsync } from 'expo-updates';",
  "import { getExpoPushTokenAsync } from 'expo-notifications';",
  'Notifications.getDevicePushTokenAsync();',
  'File.downloadFileAsync(url, directory);',
  'file.upload(url);',
  "<Image source={{ uri: 'https://host.invalid/logo.png' }} />;",
  'openUrl(`https://host.invalid/${phoneNumber}`);',
])('refuses %s in every kind of app file', (code) => {
  expect(listRejectingFiles(code)).toEqual(APP_FILE_PATHS);
});

it.each([
  'openUrl(`whatsapp://send?phone=${phoneNumber}`);',
  "readBytes('file:///documents/bill.jpg');",
  'const markup = `<svg xmlns="http://www.w3.org/2000/svg" />`;',
])('accepts %s', (code) => {
  expect(listRejectingFiles(code)).toEqual([]);
});
