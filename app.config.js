// Expo configuration of the phone app.
const { version } = require('./package.json');

const BRAND_COLOR = '#0F1B2D';
const MICROPHONE_PERMISSION = 'Plinthbook uses the microphone to record voice notes in your site diary.';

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
  ios: { bundleIdentifier: 'app.plinthbook', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.plinthbook',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Plinthbook uses the camera to photograph bills, site work and documents.',
        photosPermission: 'Plinthbook adds the photos you choose to your house records.',
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
  ],
};
