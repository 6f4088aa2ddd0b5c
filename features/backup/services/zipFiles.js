// zip.js on the files adapter. Data passes through in chunks, so memory use does not depend on file sizes.
import {
  ERR_BAD_FORMAT,
  ERR_ENCRYPTED,
  ERR_EOCDR_NOT_FOUND,
  ERR_UNSAFE_FILENAME,
  Reader,
  ZipReader,
  ZipWriter,
  configure,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import { MAX_BACKUP_ENTRY_COUNT } from '../../../constants/limits';
import { AppError } from '../../../utils/errors';
import { InvalidBackupError } from './backupErrors';

// The largest read or write that the files adapter allows.
const FILE_CHUNK_BYTES = 1024 * 1024;
// Enough for a whole photo. zip.js passes a larger entry through a chain of streams, which copies it three times.
const ZIP_CHUNK_BYTES = 2 * FILE_CHUNK_BYTES;

configure({ chunkSize: ZIP_CHUNK_BYTES, useWebWorkers: false, useCompressionStream: false });

// The overlap check would retain every entry that was read. The free space check already bounds the extracted size.
const READER_OPTIONS = { checkCrc32: true, checkLocalFilename: true, checkOverlappingEntry: false };
const ZIP_SIGNATURE = 'PK';
const REASONS_BY_ZIP_ERROR = {
  [ERR_BAD_FORMAT]: 'truncated',
  [ERR_EOCDR_NOT_FOUND]: 'truncated',
  [ERR_ENCRYPTED]: 'encrypted',
  [ERR_UNSAFE_FILENAME]: 'unsafePath',
};

class ChunkReader extends Reader {
  constructor(byteCount, readChunk) {
    super();
    this.size = byteCount;
    this.readChunk = readChunk;
  }

  createReadable(options) {
    return super.createReadable({ ...options, chunkSize: FILE_CHUNK_BYTES });
  }

  async readUint8Array(offset, length) {
    const availableLength = Math.min(length, this.size - offset);
    return availableLength > 0 ? this.readChunk(offset, availableLength) : new Uint8Array();
  }
}

async function writeChunks(output, bytes) {
  for (let offset = 0; offset < bytes.length; offset += FILE_CHUNK_BYTES) {
    await output.write(bytes.subarray(offset, offset + FILE_CHUNK_BYTES));
  }
}

/** Resolves to the result of callback(handle) and closes handle. An error of callback takes precedence. */
async function runWithHandle(handle, callback) {
  const outcomes = [...(await Promise.allSettled([callback(handle)])), ...(await Promise.allSettled([handle.close()]))];
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
  return outcomes[0].value;
}

/** Creates an uncompressed zip at uri and resolves to the result of addEntries({ addChunks, addFile }). */
export async function writeZipFile(deps, uri, addEntries) {
  return runWithHandle(await deps.files.openWriter(uri), async (output) => {
    const writer = new ZipWriter(new WritableStream({ write: (bytes) => writeChunks(output, bytes) }), {
      level: 0,
      lastModDate: deps.clock.getCurrentTime(),
      extendedTimestamp: false,
    });

    /** @param readNextChunk Resolves to bytes, or to a falsy value at the end. The total must be below 4 GiB. */
    async function addChunks(path, readNextChunk) {
      async function pull(controller) {
        const bytes = await readNextChunk();
        if (bytes) controller.enqueue(bytes);
        else controller.close();
      }
      await writer.add(path, new ReadableStream({ pull }), { zip64: false });
    }

    /** @param onChunk Is awaited with the length of each chunk. */
    async function addFile(path, sourceUri, onChunk) {
      await runWithHandle(await deps.files.openReader(sourceUri), async (input) => {
        async function readChunk(offset, length) {
          await onChunk(length);
          return input.read(offset, length);
        }
        return writer.add(path, new ChunkReader(input.byteCount, readChunk));
      });
    }

    const result = await addEntries({ addChunks, addFile });
    await writer.close();
    return result;
  });
}

function translateZipError(error) {
  if (error instanceof AppError) return error;
  const reason = REASONS_BY_ZIP_ERROR[error.message] ?? 'corrupt';
  return new InvalidBackupError(reason, `Reading the zip failed: ${error.message}`, error);
}

/** Parses only the first entry, for which zip.js reports the entry count that the zip declares. */
async function assertEntryCountAllowed(reader) {
  let entryCount = 0;
  const entries = reader.getEntriesGenerator({ onprogress: (_, totalCount) => (entryCount = totalCount) });
  await entries.next().catch((error) => Promise.reject(translateZipError(error)));
  if (entryCount <= MAX_BACKUP_ENTRY_COUNT) return;
  throw new InvalidBackupError(
    'tooManyEntries',
    `entryCount must be at most ${MAX_BACKUP_ENTRY_COUNT}, received ${entryCount}`,
  );
}

/**
 * Opens the zip at uri and resolves to the result of callback(visitEntries).
 * visitEntries(visitEntry) awaits visitEntry for each file. An entry takes kilobytes, so callers retain few of them.
 * @throws {InvalidBackupError} If the file is not an intact zip.
 */
export async function readZipFile(deps, uri, callback) {
  const rejectAsUnreadable = (cause) =>
    Promise.reject(new InvalidBackupError('unreadable', `Reading ${uri} failed`, cause));

  const input = await deps.files.openReader(uri).catch(rejectAsUnreadable);
  try {
    const readChunk = (offset, length) => input.read(offset, length).catch(rejectAsUnreadable);
    if (String.fromCharCode(...(await readChunk(0, ZIP_SIGNATURE.length))) !== ZIP_SIGNATURE) {
      throw new InvalidBackupError('notZip', `${uri} has no zip signature`);
    }
    const createReader = () => new ZipReader(new ChunkReader(input.byteCount, readChunk), READER_OPTIONS);
    await assertEntryCountAllowed(createReader());
    return await callback(async function visitEntries(visitEntry) {
      const entries = createReader().getEntriesGenerator();
      for (;;) {
        const { done, value: entry } = await entries.next().catch((error) => Promise.reject(translateZipError(error)));
        if (done) return;
        if (!entry.directory) await visitEntry(entry);
      }
    });
  } finally {
    // callback may have committed a restore, which a rejection here would report as failed.
    await input.close().catch((error) => console.warn(`Closing ${uri} failed`, error));
  }
}

/**
 * Awaits consumeChunk(bytes) for each chunk of entry. No call of it is pending or starts once this function settles.
 * @throws {InvalidBackupError} If the content does not match its CRC-32.
 */
export async function readZipEntry(entry, consumeChunk) {
  let pendingChunk;
  let hasFailed = false;
  function write(bytes) {
    if (!hasFailed) pendingChunk = consumeChunk(bytes);
    return pendingChunk;
  }
  try {
    await entry.getData(new WritableStream({ write }));
  } catch (error) {
    hasFailed = true;
    // This rethrows an error of consumeChunk, which is not a fault of the zip.
    await pendingChunk;
    throw translateZipError(error);
  }
}

/** Writes the content of entry to targetUri, and awaits onChunk with the length of each chunk. */
export async function extractZipEntry(deps, entry, targetUri, onChunk) {
  await runWithHandle(await deps.files.openWriter(targetUri), (output) =>
    readZipEntry(entry, async (bytes) => {
      await writeChunks(output, bytes);
      await onChunk(bytes.length);
    }),
  );
}

/** Like readZipEntry, for UTF-8 text. */
export function readZipEntryText(entry, consumeText) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decodeChunk(bytes) {
    try {
      return decoder.decode(bytes, { stream: true });
    } catch (error) {
      throw translateZipError(error);
    }
  }
  return readZipEntry(entry, async (bytes) => consumeText(decodeChunk(bytes)));
}
