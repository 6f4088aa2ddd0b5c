// The adapters of the browser preview.
import createPreferencesAdapter from '../../adapters/preferences';
import { files } from './files';
import { imageProcessor } from './imageProcessor';
import { documentPicker, imagePicker } from './pickers';
import { sharing } from './sharing';
import { sqlite } from './sqlite';
import { appState, backButton, clock, haptics, links, splashScreen } from './system';

export const adapters = {
  appState,
  backButton,
  clock,
  documentPicker,
  files,
  haptics,
  imagePicker,
  imageProcessor,
  links,
  preferences: createPreferencesAdapter(),
  sharing,
  splashScreen,
  sqlite,
};
