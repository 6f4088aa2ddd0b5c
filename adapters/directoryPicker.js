// The system directory picker.
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { AppError } from '../utils/errors';
import { translateLauncherError } from './launcherErrors';
import { retainDuring } from './nativeObjects';

/** Android creates the target before it copies, and a failure leaves a truncated file that looks like a backup. */
function deletePartialCopy(source, directory, nativeError) {
  if (Platform.OS !== 'android' || /already exists/i.test(nativeError.message)) return;
  try {
    const isPartialCopy = (entry) => entry instanceof File && entry.name === source.name && entry.size < source.size;
    directory.list().find(isPartialCopy)?.delete();
  } catch (error) {
    console.warn(`Deleting the partial copy of ${source.uri} failed`, error);
  }
}

/** Android cannot create a file by URI inside a picked directory, so the copy's target is the directory object. */
async function copyToDirectory(uri, directory) {
  const source = new File(uri);
  try {
    await retainDuring([source, directory], () => source.copy(directory));
  } catch (nativeError) {
    deletePartialCopy(source, directory, nativeError);
    const error = new AppError(`Copying ${uri} to ${directory.uri} failed with code ${nativeError.code}`, {
      userMessage: 'The file could not be saved there. That folder may be full or already have it. Choose another one.',
    });
    // As a `cause`, a full memory card would be reported as a full phone.
    throw Object.assign(error, { nativeError });
  }
}

export default function createDirectoryPickerAdapter() {
  return {
    /** Resolves to `{ saveFile(uri) }`, which copies a file into the directory under its name, or to null on cancel. */
    async pickDirectory() {
      try {
        const directory = await Directory.pickDirectoryAsync();
        return { saveFile: (uri) => copyToDirectory(uri, directory) };
      } catch (error) {
        if (/CANCELLED/.test(error.code)) return null;
        throw translateLauncherError(error);
      }
    },
  };
}
