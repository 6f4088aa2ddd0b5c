import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { DEMO_PASSCODE } from '../dev/demoPasscode';
import { createTemporaryDirectory } from '../tests/support/testDeps';

const MAX_BUNDLE_BYTES = 7_864_320;
const ICON_FONT = '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
const getInterFont = (weight) => `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;

const VALID_BUNDLE = {
  bytecode: 'bytecode',
  sources: ['/App.js', '/node_modules/library/dev/index.js'],
  fonts: [ICON_FONT, getInterFont('400Regular'), getInterFont('500Medium')],
};

function writeBundle(exportDirectory, bundle, { bytecode, sources, fonts }) {
  fs.writeFileSync(path.join(exportDirectory, bundle), bytecode);
  if (sources) fs.writeFileSync(path.join(exportDirectory, `${bundle}.map`), JSON.stringify({ sources }));
  fonts.forEach((font) => fs.copyFileSync(require.resolve(font), path.join(exportDirectory, path.basename(font))));
  return { bundle, assets: fonts.map((font) => ({ path: path.basename(font), ext: 'ttf' })) };
}

/** Runs the script on an export whose iOS bundle is valid and whose Android bundle has androidOverrides. */
function runCheck(androidOverrides) {
  const exportDirectory = createTemporaryDirectory();
  const fileMetadata = {
    ios: writeBundle(exportDirectory, 'ios.hbc', VALID_BUNDLE),
    android: writeBundle(exportDirectory, 'android.hbc', { ...VALID_BUNDLE, ...androidOverrides }),
  };
  fs.writeFileSync(path.join(exportDirectory, 'metadata.json'), JSON.stringify({ fileMetadata }));
  return spawnSync(process.execPath, [require.resolve('./check-native-export'), exportDirectory], { encoding: 'utf8' });
}

it('accepts a bundle of exactly the size limit', () => {
  expect(runCheck({ bytecode: Buffer.alloc(MAX_BUNDLE_BYTES) })).toMatchObject({ status: 0, stderr: '' });
});

it.each([
  ['a bundle one byte over the limit', 'has 7864321 bytes', { bytecode: Buffer.alloc(MAX_BUNDLE_BYTES + 1) }],
  ['the demo passcode', 'contains DEMO_PASSCODE', { bytecode: `code${DEMO_PASSCODE}` }],
  ['the demo passcode in UTF-16', 'contains DEMO_PASSCODE', { bytecode: Buffer.from(`₹${DEMO_PASSCODE}`, 'utf16le') }],
  ['a module of dev/', 'contains dev/standIns/biometrics.js', { sources: ['/App.js', '/dev/standIns/biometrics.js'] }],
  ['a missing source map', 'has no source map', { sources: null }],
  ['source paths with another root', 'does not list App.js', { sources: ['/project/App.js'] }],
  [
    'a third text weight',
    'unexpected font Inter_700Bold.ttf',
    { fonts: [...VALID_BUNDLE.fonts, getInterFont('700Bold')] },
  ],
  ['a missing icon font', `missing font ${ICON_FONT}`, { fonts: VALID_BUNDLE.fonts.slice(1) }],
])('rejects %s', (_, expectedMessage, androidOverrides) => {
  expect(runCheck(androidOverrides)).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
});
