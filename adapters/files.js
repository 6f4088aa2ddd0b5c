// The phone's file system. Every method takes URIs; writing methods create missing parent directories.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { retainDuring } from './nativeObjects';

function prepareTargetFile(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function createEmptyFile(uri) {
  const file = prepareTargetFile(uri);
  file.create({ overwrite: true });
  return file;
}

async function transferFile(methodName, sourceUri, targetUri) {
  const source = new File(sourceUri);
  const target = prepareTargetFile(targetUri);
  await retainDuring([source, target], () => source[methodName](target));
}

async function readFile(methodName, uri) {
  const file = new File(uri);
  return retainDuring([file], () => file[methodName]());
}

export default function createFilesAdapter() {
  return {
    documentDirectoryUri: Paths.document.uri,
    cacheDirectoryUri: Paths.cache.uri,

    /** Resolves to the size in bytes, or null if there is no such file. */
    async getSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },

    /** Resolves to null where the system does not report it. */
    getFreeByteCount: async () => Paths.availableDiskSpace ?? null,

    /** Resolves to a URI that an image or audio component can load. */
    getDisplayUri: async (uri) => uri,

    // Both reject if the target exists.
    copy: (sourceUri, targetUri) => transferFile('copy', sourceUri, targetUri),
    move: (sourceUri, targetUri) => transferFile('move', sourceUri, targetUri),

    /** Removes a file, or a directory with its content. A missing one is not an error. */
    async remove(uri) {
      const { exists, isDirectory } = Paths.info(uri);
      if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
    },

    readBytes: (uri) => readFile('bytes', uri),
    readBase64: (uri) => readFile('base64', uri),
    writeBytes: async (uri, bytes) => createEmptyFile(uri).write(bytes),

    /** Each read blocks the JavaScript thread; read at most 1 MiB at a time. */
    async openReader(uri) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      return {
        byteCount: handle.size,
        async read(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: async () => handle.close(),
      };
    },

    /** Each write blocks the JavaScript thread; write at most 1 MiB at a time. */
    async openWriter(uri) {
      const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
      return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
    },
  };
}
