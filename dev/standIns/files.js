// The interface of adapters/files.js on IndexedDB: one Blob per URI.
import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import { assertDiskNotFull, useDeviceStore } from './deviceStore';

const MAX_OBJECT_URL_COUNT = 500;

const blobStore = createStore('plinthbook-files', 'blobs');
const objectUrls = [];

export async function readBlob(uri) {
  const blob = await get(uri, blobStore);
  if (!blob) throw new Error(`ENOENT: no such file ${uri}`);
  return blob;
}

async function writeBlob(uri, blob) {
  assertDiskNotFull();
  await set(uri, blob, blobStore);
}

/** Stores blob under a new URI in the cache directory and resolves to that URI. */
export async function writeTemporaryBlob(blob) {
  const uri = `${files.cacheDirectoryUri}${crypto.randomUUID()}`;
  await writeBlob(uri, blob);
  return uri;
}

async function readBlobBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

export const files = {
  documentDirectoryUri: 'file:///documents/',
  cacheDirectoryUri: 'file:///cache/',

  getSize: async (uri) => (await get(uri, blobStore))?.size ?? null,

  async getFreeByteCount() {
    const { quota, usage } = await navigator.storage.estimate();
    return useDeviceStore.getState().isDiskFull ? 0 : quota - usage;
  },

  /** A missing file resolves to an empty object URL, which fails to decode as a missing file does on a phone. */
  async getDisplayUri(uri) {
    const objectUrl = URL.createObjectURL((await get(uri, blobStore)) ?? new Blob());
    objectUrls.push(objectUrl);
    if (objectUrls.length > MAX_OBJECT_URL_COUNT) URL.revokeObjectURL(objectUrls.shift());
    return objectUrl;
  },

  async copy(sourceUri, targetUri) {
    if (await get(targetUri, blobStore)) throw new Error(`EEXIST: ${targetUri} already exists`);
    await writeBlob(targetUri, await readBlob(sourceUri));
  },

  async move(sourceUri, targetUri) {
    await files.copy(sourceUri, targetUri);
    await del(sourceUri, blobStore);
  },

  remove: (uri) =>
    blobStore('readwrite', (objectStore) => {
      objectStore.delete(uri);
      objectStore.delete(IDBKeyRange.bound(`${uri}/`, `${uri}/\uffff`));
      return promisifyRequest(objectStore.transaction);
    }),

  readBytes: async (uri) => readBlobBytes(await readBlob(uri)),
  readBase64: async (uri) => (await files.readBytes(uri)).toBase64(),
  writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes], { type: uri.endsWith('.svg') ? 'image/svg+xml' : '' })),

  async openReader(uri) {
    const blob = await readBlob(uri);
    return {
      byteCount: blob.size,
      read: (offset, length) => readBlobBytes(blob.slice(offset, offset + length)),
      close: async () => undefined,
    };
  },

  async openWriter(uri) {
    const chunks = [];
    return {
      async write(bytes) {
        assertDiskNotFull();
        chunks.push(new Blob([bytes]));
      },
      close: () => writeBlob(uri, new Blob(chunks)),
    };
  },
};
