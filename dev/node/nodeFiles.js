// The interface of adapters/files.js on Node's file system.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

function prepareTargetPath(uri) {
  const targetPath = fileURLToPath(uri);
  fs.mkdirSync(path.dirname(targetPath), { recursive: true });
  return targetPath;
}

export default function createNodeFiles(dataDirectory) {
  return {
    documentDirectoryUri: pathToFileURL(path.join(dataDirectory, 'documents')).href,
    cacheDirectoryUri: pathToFileURL(path.join(dataDirectory, 'cache')).href,

    getSize: async (uri) => fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null,

    async getFreeByteCount() {
      const { bavail, bsize } = fs.statfsSync(dataDirectory);
      return bavail * bsize;
    },

    getDisplayUri: async (uri) => uri,

    copy: async (sourceUri, targetUri) =>
      fs.copyFileSync(fileURLToPath(sourceUri), prepareTargetPath(targetUri), fs.constants.COPYFILE_EXCL),

    async move(sourceUri, targetUri) {
      const targetPath = prepareTargetPath(targetUri);
      if (fs.existsSync(targetPath)) throw new Error(`EEXIST: ${targetUri} already exists`);
      fs.renameSync(fileURLToPath(sourceUri), targetPath);
    },

    remove: async (uri) => fs.rmSync(fileURLToPath(uri), { recursive: true, force: true }),
    readBytes: async (uri) => new Uint8Array(fs.readFileSync(fileURLToPath(uri))),
    readBase64: async (uri) => fs.readFileSync(fileURLToPath(uri), 'base64'),
    writeBytes: async (uri, bytes) => fs.writeFileSync(prepareTargetPath(uri), bytes),

    async openReader(uri) {
      const descriptor = fs.openSync(fileURLToPath(uri), 'r');
      return {
        byteCount: fs.fstatSync(descriptor).size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },

    async openWriter(uri) {
      const descriptor = fs.openSync(prepareTargetPath(uri), 'w');
      return {
        write: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
  };
}
