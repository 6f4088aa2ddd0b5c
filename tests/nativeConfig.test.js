// Generates the release Android and iOS projects from the template inside the expo package, and reads their settings.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import packageLock from '../package-lock.json';

const PROJECT_DIRECTORY = path.dirname(__dirname);
const PERMISSION_PREFIX = 'android.permission.';
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

let outputDirectory;
let manifest;

const readOutputFile = (relativePath) => fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
const readPlistText = (fileName) => readOutputFile(`ios/Plinthbook/${fileName}`).replace(/>\s+</g, '><');
const readManifest = async (filePath) => (await XML.readXMLAsync({ path: filePath })).manifest;

function listPermissions(androidManifest, { isBlocked }) {
  return (androidManifest['uses-permission'] ?? [])
    .filter((element) => (element.$['tools:node'] === 'remove') === isBlocked)
    .map((element) => element.$['android:name'].replace(PERMISSION_PREFIX, ''));
}

function runExpo(commandArguments, appVariant) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: outputDirectory,
    env: { ...process.env, APP_VARIANT: appVariant, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

beforeAll(async () => {
  // prebuild rewrites package.json, so it runs on a copy of the project.
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'plinthbook-prebuild-'));
  for (const entry of ['app.config.js', 'package.json', 'plugins', 'assets']) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, entry), path.join(outputDirectory, entry), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install', '--template', path.join(PROJECT_DIRECTORY, 'node_modules/expo/template.tgz')]);
  manifest = await readManifest(path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'));
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

describe('Android', () => {
  it('keeps only the expected permissions of the app manifest and the library manifests', async () => {
    const libraryManifests = await Promise.all(
      Object.keys(packageLock.packages)
        .filter((packagePath) => packagePath.startsWith('node_modules/'))
        .flatMap((packagePath) => [`${packagePath}/android`, `${packagePath}/ReactAndroid`])
        .map((modulePath) => path.join(PROJECT_DIRECTORY, modulePath, 'src/main/AndroidManifest.xml'))
        .filter((filePath) => fs.existsSync(filePath))
        .map(readManifest),
    );
    const blockedPermissions = listPermissions(manifest, { isBlocked: true });
    const actualPermissions = [manifest, ...libraryManifests]
      .flatMap((androidManifest) => listPermissions(androidManifest, { isBlocked: false }))
      .filter((permission) => !blockedPermissions.includes(permission));
    expect([...new Set(actualPermissions)].sort()).toEqual(EXPECTED_PERMISSIONS);
  });

  it('blocks the internet and push permissions, whichever library declares them', () => {
    expect(listPermissions(manifest, { isBlocked: true })).toEqual(
      expect.arrayContaining(['INTERNET', 'SYSTEM_ALERT_WINDOW', 'com.google.android.c2dm.permission.RECEIVE']),
    );
  });

  it('unblocks only the two permissions of Metro when APP_VARIANT is development', () => {
    const { android } = JSON.parse(runExpo(['config', '--json'], 'development'));
    const blockedPermissions = android.blockedPermissions.map((permission) =>
      permission.replace(PERMISSION_PREFIX, ''),
    );
    expect(
      listPermissions(manifest, { isBlocked: true })
        .filter((permission) => !blockedPermissions.includes(permission))
        .sort(),
    ).toEqual(['INTERNET', 'SYSTEM_ALERT_WINDOW']);
  });

  it('keeps the database and media out of cloud backup and device transfer', async () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
    const rulesPath = 'node_modules/expo-secure-store/android/src/main/res/xml/secure_store_data_extraction_rules.xml';
    const rules = (await XML.readXMLAsync({ path: path.join(PROJECT_DIRECTORY, rulesPath) }))['data-extraction-rules'];
    for (const transport of ['cloud-backup', 'device-transfer']) {
      expect(rules[transport][0].include.map((element) => element.$.domain)).toEqual(['sharedpref']);
    }
  });

  it('has a notification icon, and no update check, service or Firebase project', () => {
    const [application] = manifest.application;
    const metadata = application['meta-data'].map(({ $ }) => [
      $['android:name'],
      $['android:value'] ?? $['android:resource'],
    ]);
    expect(Object.fromEntries(metadata)).toMatchObject({
      'expo.modules.updates.ENABLED': 'false',
      'expo.modules.notifications.default_notification_icon': '@drawable/notification_icon',
      'expo.modules.notifications.default_notification_color': '@color/notification_icon_color',
    });
    expect(application.service).toBeUndefined();
    expect(readOutputFile('android/app/build.gradle')).not.toContain('google-services');
  });

  it('has each permission explained in docs/privacy.md', () => {
    const privacyPage = fs.readFileSync(path.join(PROJECT_DIRECTORY, 'docs/privacy.md'), 'utf8');
    expect(EXPECTED_PERMISSIONS.filter((permission) => !privacyPage.includes(`\`${permission}\``))).toEqual([]);
  });
});

describe('iOS', () => {
  it('describes each permission in the words of the app', () => {
    const matches = readPlistText('Info.plist').matchAll(/<key>NS(\w+)UsageDescription<\/key><string>([^<]*)/g);
    expect(Object.fromEntries([...matches].map((match) => match.slice(1)))).toEqual({
      Camera: 'Plinthbook uses the camera to photograph bills, site work and documents.',
      FaceID: 'Plinthbook uses Face ID to unlock your records.',
      Microphone: 'Plinthbook uses the microphone to record voice notes in your site diary.',
      PhotoLibrary: 'Plinthbook adds the photos you choose to your house records.',
    });
  });

  it.each([
    ['NSAllowsArbitraryLoads', 'Info.plist'],
    ['NSAllowsLocalNetworking', 'Info.plist'],
    ['ITSAppUsesNonExemptEncryption', 'Info.plist'],
    ['EXUpdatesEnabled', 'Supporting/Expo.plist'],
  ])('sets %s to false in %s', (key, fileName) => {
    expect(readPlistText(fileName)).toContain(`<key>${key}</key><false/>`);
  });

  it('has no background mode and no entitlement', () => {
    expect(readPlistText('Info.plist')).not.toContain('UIBackgroundModes');
    expect(readPlistText('Plinthbook.entitlements')).not.toContain('<key>');
  });

  it('uses the scene lifecycle', () => {
    expect(readPlistText('Info.plist')).toContain('<string>EXExpoAppSceneDelegate</string>');
  });

  it('excludes Documents from device backups at launch', () => {
    const [launchMethod] = readOutputFile('ios/Plinthbook/AppDelegate.swift').match(
      /didFinishLaunching.*?return super/s,
    );
    expect(launchMethod).toMatch(/\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues/s);
  });
});

it('installs no update, analytics or crash reporting package', () => {
  const pattern = /node_modules\/(expo-updates|expo-insights)$|analytics|firebase|sentry|bugsnag|crashlytics/;
  expect(Object.keys(packageLock.packages).filter((packagePath) => pattern.test(packagePath))).toEqual([]);
});

it('writes a source map in the iOS release configurations only', () => {
  const configurations = readOutputFile('ios/Plinthbook.xcodeproj/project.pbxproj').split(
    'isa = XCBuildConfiguration;',
  );
  const configurationNames = configurations
    .filter((text) => text.includes('SOURCEMAP_FILE = "$(SRCROOT)/main.jsbundle.map";'))
    .map((text) => /\tname = (\w+);/.exec(text)[1]);
  expect(configurationNames).toEqual(['Release', 'Release']);
});
