// The system file picker. A picked document is `{ uri, fileName }`, a temporary `file://` copy that the caller removes.
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { PICKED_FILE_DIRECTORY } from '../constants/storage';
import { AppError } from '../utils/errors';
import { assertFreeSpace } from '../utils/freeSpace';
import { joinUri } from '../utils/paths';
import { translateLauncherError } from './launcherErrors';

/** A `content://` provider that reports size 0 copies nothing and still resolves, so the copy's size is checked. */
async function copyToCache(files, asset, targetUri) {
  assertFreeSpace(await files.getFreeByteCount(), asset.size ?? 0);
  await files.copy(asset.uri, targetUri);
  const byteCount = await files.getSize(targetUri);
  if (!byteCount || byteCount < (asset.size ?? 0)) {
    throw new AppError(`The copy of ${asset.uri} has ${byteCount} bytes, expected ${asset.size}`, {
      userMessage: `“${asset.name}” is empty or could not be read. Save it to this phone first, then choose it again.`,
    });
  }
  return targetUri;
}

export default function createDocumentPickerAdapter(files) {
  return {
    /** Resolves to the picked documents, or to an empty array on cancel. */
    async pickDocuments({ mimeType = '*/*', isMultiple = false } = {}) {
      // On Android the picker's own copy runs on the main thread and freezes the app for a large file.
      const isCopiedByPicker = Platform.OS === 'ios';
      const { assets } = await getDocumentAsync({
        type: mimeType,
        multiple: isMultiple,
        copyToCacheDirectory: isCopiedByPicker,
      }).catch((error) => Promise.reject(translateLauncherError(error)));
      const directoryUri = joinUri(files.cacheDirectoryUri, `${PICKED_FILE_DIRECTORY}/${createUuid()}`);
      const documents = [];
      try {
        for (const [index, asset] of (assets ?? []).entries()) {
          const uri = isCopiedByPicker ? asset.uri : await copyToCache(files, asset, joinUri(directoryUri, `${index}`));
          documents.push({ uri, fileName: asset.name });
        }
      } catch (error) {
        await files.remove(directoryUri);
        throw error;
      }
      return documents;
    },
  };
}
