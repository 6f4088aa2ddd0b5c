// Stand-in for the share sheet: a file is downloaded, and text is logged.
import { getFileName } from '../../utils/paths';
import { logDeviceEvent } from './deviceStore';
import { readBlob } from './files';

export const sharing = {
  async shareFile(uri, { mimeType }) {
    const href = URL.createObjectURL(new Blob([await readBlob(uri)], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: getFileName(uri) }).click();
    logDeviceEvent('share', getFileName(uri));
  },

  shareText: async (message) => logDeviceEvent('share', message),
};
