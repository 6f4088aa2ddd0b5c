// The system share sheet.
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createTaskQueue } from '../utils/async';
import { getFileName } from '../utils/paths';

const PRESENTATION_DELAY_MS = 1000;

/** On iOS, Share.share never settles if the sheet closes after the owner cancels inside the chosen app. */
function shareText(message) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(resolve, PRESENTATION_DELAY_MS);
    Share.share({ message })
      .then(() => resolve(), reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

export default function createSharingAdapter() {
  // Android rejects a second call while a share sheet is open.
  const enqueue = createTaskQueue();
  return {
    /** Resolves when the sheet closes, whether the file was sent or not. uri must be a `file://` URI. */
    shareFile: (uri, { mimeType }) => enqueue(() => shareAsync(uri, { mimeType, dialogTitle: getFileName(uri) })),

    /** Resolves once the sheet is open. */
    shareText,
  };
}
