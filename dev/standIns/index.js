// The adapters of the browser preview.
import createPreferencesAdapter from '../../adapters/preferences';
import { audio } from './audio';
import { biometrics } from './biometrics';
import { directoryPicker } from './directoryPicker';
import { files } from './files';
import { imageProcessor } from './imageProcessor';
import { notifications } from './notifications';
import { pdfView } from './pdfView';
import { documentPicker, imagePicker } from './pickers';
import { printer } from './printer';
import { screenPrivacy } from './screenPrivacy';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { sqlite } from './sqlite';
import { appState, backButton, clock, haptics, keepAwake, links, splashScreen } from './system';

export const adapters = {
  appState,
  backButton,
  clock,
  documentPicker,
  files,
  haptics,
  imagePicker,
  imageProcessor,
  keepAwake,
  links,
  preferences: createPreferencesAdapter(),
  sharing,
  splashScreen,
  sqlite,
  printer,
  pdfView,
  secureStore,
  biometrics,
  screenPrivacy,
  directoryPicker,
  notifications,
  audio,
};
