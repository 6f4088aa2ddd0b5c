// Expo configuration of the phone app.
const { version } = require('./package.json');

const BRAND_COLOR = '#0F1B2D';
const ACCENT_COLOR = '#2563EB';
const MICROPHONE_PERMISSION = 'Plinthbook uses the microphone to record voice notes in your site diary.';
const FACE_ID_PERMISSION = 'Plinthbook uses Face ID to unlock your records.';

// A development build loads its code from Metro. Every other build is a release build, with no network access.
const isDevelopment = process.env.APP_VARIANT === 'development';
const DEVELOPMENT_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];

// Libraries declare these, and the app uses none. docs/privacy.md lists the permissions that must stay.
const UNUSED_PERMISSIONS = [
  // The system pickers need no storage permission, and the app does not detect screenshots.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  // Dependencies of expo-notifications: push messages, install attribution and launcher badge counts.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = {
  name: 'Plinthbook',
  slug: 'plinthbook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: '#F6F8FB',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: 'app.plinthbook',
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment } },
  },
  android: {
    package: 'app.plinthbook',
    allowBackup: false,
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isDevelopment ? [] : DEVELOPMENT_PERMISSIONS)],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    // Mods run in reverse order, so this one sees the entitlement that expo-notifications adds.
    './plugins/withoutPushEntitlement',
    './plugins/withICloudBackupExclusion',
    './plugins/withIosSourceMap',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Plinthbook uses the camera to photograph bills, site work and documents.',
        photosPermission: 'Plinthbook adds the photos you choose to your house records.',
        // `false` would block RECORD_AUDIO for the whole app.
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    // Its default Android backup rules keep the database and media out of a device transfer, which ignores allowBackup.
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
  ],
};
