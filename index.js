// Entry point of the phone app: creates the device adapters and registers the root component.
// uuid needs crypto.getRandomValues, so this polyfill is the first import.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import createAppStateAdapter from './adapters/appState';
import createAudioAdapter from './adapters/audio';
import createBackButtonAdapter from './adapters/backButton';
import createBiometricsAdapter from './adapters/biometrics';
import createClockAdapter from './adapters/clock';
import createDirectoryPickerAdapter from './adapters/directoryPicker';
import createDocumentPickerAdapter from './adapters/documentPicker';
import createFilesAdapter from './adapters/files';
import createHapticsAdapter from './adapters/haptics';
import createImagePickerAdapter from './adapters/imagePicker';
import createImageProcessorAdapter from './adapters/imageProcessor';
import createKeepAwakeAdapter from './adapters/keepAwake';
import createLinksAdapter from './adapters/links';
import createNotificationsAdapter from './adapters/notifications';
import createPdfViewAdapter from './adapters/pdfView';
import createPreferencesAdapter from './adapters/preferences';
import createPrinterAdapter from './adapters/printer';
import createScreenPrivacyAdapter from './adapters/screenPrivacy';
import createSecureStoreAdapter from './adapters/secureStore';
import createSharingAdapter from './adapters/sharing';
import createSplashScreenAdapter from './adapters/splashScreen';
import createSqliteAdapter from './adapters/sqlite';
import App from './App';

const files = createFilesAdapter();

const adapters = {
  appState: createAppStateAdapter(),
  backButton: createBackButtonAdapter(),
  clock: createClockAdapter(),
  documentPicker: createDocumentPickerAdapter(files),
  files,
  haptics: createHapticsAdapter(),
  imagePicker: createImagePickerAdapter(),
  imageProcessor: createImageProcessorAdapter(),
  keepAwake: createKeepAwakeAdapter(),
  links: createLinksAdapter(),
  preferences: createPreferencesAdapter(),
  sharing: createSharingAdapter(),
  splashScreen: createSplashScreenAdapter(),
  sqlite: createSqliteAdapter(),
  printer: createPrinterAdapter(),
  pdfView: createPdfViewAdapter(),
  secureStore: createSecureStoreAdapter(),
  biometrics: createBiometricsAdapter(),
  screenPrivacy: createScreenPrivacyAdapter(),
  directoryPicker: createDirectoryPickerAdapter(),
  notifications: createNotificationsAdapter(),
  audio: createAudioAdapter(),
};

registerRootComponent(() => <App adapters={adapters} />);
