// Stand-in for the directory picker: the directory is always the browser's download directory.
import { sharing } from './sharing';

export const directoryPicker = {
  pickDirectory: async () => ({ saveFile: (uri) => sharing.shareFile(uri, { mimeType: 'application/octet-stream' }) }),
};
