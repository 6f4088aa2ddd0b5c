// The system share sheet.
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createTaskQueue } from '../utils/async';
import { getFileName } from '../utils/paths';

export default function createSharingAdapter() {
  // Android rejects a second call while a share sheet is open.
  const enqueue = createTaskQueue();
  return {
    /** Resolves when the sheet closes, whether the file was sent or not. uri must be a `file://` URI. */
    shareFile: (uri, { mimeType }) => enqueue(() => shareAsync(uri, { mimeType, dialogTitle: getFileName(uri) })),
    shareText: (message) => enqueue(() => Share.share({ message })),
  };
}
