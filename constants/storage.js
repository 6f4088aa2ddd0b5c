// Names of files and directories that both services and adapters use.

export const DATABASE_NAME = 'plinthbook.db';

// Relative to the cache directory. expo-document-picker uses the same name for its own copies.
export const PICKED_FILE_DIRECTORY = 'DocumentPicker';
