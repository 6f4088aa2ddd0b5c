// Enforces the import direction, the adapter boundary, the absence of network APIs and the limits of Hermes.
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory imports only from its own entry and from later entries.
const DIRECTORY_LAYERS = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['components'],
  ['hooks', 'contexts'],
  ['services'],
  ['utils', 'constants'],
];

// A feature imports only from itself and from later entries.
const FEATURE_LAYERS = [
  ['reminders', 'search', 'reports', 'expenseImport', 'backup'],
  ['calculators', 'maintenance'],
  ['budget', 'materials', 'diary', 'appliances'],
  ['payments'],
  ['expenses', 'photos', 'documents', 'warranties', 'utilityBills', 'parking'],
  ['contacts'],
  ['houses', 'lock'],
];

const APP_DIRECTORIES = DIRECTORY_LAYERS.flat();
const APP_FILES = ['App.js', ...APP_DIRECTORIES.map((directory) => `${directory}/**`)];
const TEST_FILES = ['**/*.test.js'];

const DEVICE_MODULES = [
  'expo',
  'expo-*',
  '!expo-font',
  '!expo-image',
  '!expo-status-bar',
  'react-native-webview',
  '@react-native-async-storage/*',
];
const DEVICE_APIS = ['Alert', 'AppState', 'BackHandler', 'Linking', 'Modal', 'Platform', 'Share'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_FUNCTIONS = [
  'downloadFileAsync',
  'createDownloadTask',
  'createDownloadResumable',
  'createUploadTask',
  'uploadAsync',
  'DownloadTask',
  'UploadTask',
  'getDevicePushTokenAsync',
  'getExpoPushTokenAsync',
  'setAutoServerRegistrationEnabledAsync',
  'subscribeToTopicAsync',
  'unsubscribeFromTopicAsync',
  'unregisterForNotificationsAsync',
];
// A regular expression in a selector cannot contain a slash, so \x2F stands for it.
const NETWORK_SYNTAX = [
  `Identifier[name=/^(${NETWORK_FUNCTIONS.join('|')})$/]`,
  'MemberExpression[property.name="upload"]',
  'ImportSpecifier[imported.name="Networking"]',
  String.raw`Literal[value=/^(expo\x2Ffetch|expo-updates|react-native\x2FLibraries\x2F(Network|WebSocket))/]`,
  String.raw`Literal[value=/^(http|ws)s?:\x2F\x2F(?!www\.w3\.org\x2F)/i]`,
  String.raw`TemplateElement[value.raw=/(http|ws)s?:\x2F\x2F(?!www\.w3\.org\x2F)/i]`,
].map((selector) => ({ selector, message: 'App code makes no network request and names no remote URL.' }));
const BROWSER_GLOBALS = ['window', 'document', 'localStorage', 'location', 'name', 'status', 'event', 'close', 'open'];
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));
const LOCALE_DEPENDENT = ['localeCompare', 'toLocaleString', 'toLocaleDateString'].map((property) => ({
  property,
  message: 'The result depends on the locale data of the phone.',
}));

const importZones = [
  { target: ['App.js', ...APP_DIRECTORIES], from: ['adapters', 'dev', 'tests'] },
  { target: ['index.js', 'adapters'], from: ['dev', 'tests'] },
  { target: 'adapters', from: DIRECTORY_LAYERS.slice(0, -1).flat() },
  ...DIRECTORY_LAYERS.slice(1).map((target, index) => ({ target, from: DIRECTORY_LAYERS.slice(0, index + 1).flat() })),
  ...FEATURE_LAYERS.flatMap((features, index) =>
    features.map((feature) => ({
      target: `features/${feature}`,
      from: 'features',
      except: [feature, ...FEATURE_LAYERS.slice(index + 1).flat()],
    })),
  ),
];

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'assets/generated/', 'test-results/', 'android/', 'ios/'] },
  ...expoConfig,
  {
    settings: { 'import/ignore': ['node_modules', '\\.json$'] },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-empty': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: [...APP_FILES, 'index.js', 'adapters/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...BROWSER_GLOBALS, 'Intl'],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        ...LOCALE_DEPENDENT,
        ...NETWORK_GLOBALS.flatMap((property) =>
          ['globalThis', 'global', 'self'].map((object) => ({ object, property })),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        ...NETWORK_SYNTAX,
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
          message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
        },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [{ name: 'react-native', importNames: DEVICE_APIS }], patterns: [{ group: DEVICE_MODULES }] },
      ],
    },
  },
  {
    files: ['services/**', 'utils/**', 'features/*/services/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['react', 'react-*', 'expo', 'expo-*', '**/components/**', '**/hooks/**'] }] },
      ],
    },
  },
  {
    files: ['{tests,scripts,benchmarks,plugins}/**', 'dev/node/**', '**/*.config.js', ...TEST_FILES],
    languageOptions: { globals: { ...globals.jest, ...globals.node, setTimeZone: 'readonly' } },
  },
];
