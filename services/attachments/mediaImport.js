// Brings picked, captured and recorded files into the media directory. A file is on disk before its row commits.
import { IMAGE_MAX_EDGE_PX, MAX_PDF_BYTES, THUMBNAIL_MAX_EDGE_PX } from '../../constants/limits';
import { AppError, getUserMessage } from '../../utils/errors';
import { formatByteCount } from '../../utils/numbers';
import { dateSchema } from '../../utils/validation';
import { createId } from '../database/records';
import { getMediaUri } from './mediaFiles';

export const PDF_MIME_TYPE = 'application/pdf';

const PDF_HEADER_SEARCH_BYTES = 1024;

/** Runs storeFiles, and removes the files at uris if it rejects. */
async function runWithCleanup(deps, uris, storeFiles) {
  try {
    return await storeFiles();
  } catch (error) {
    await Promise.allSettled(uris.map((uri) => deps.files.remove(uri)));
    throw error;
  }
}

async function renderJpegTo(deps, sourceUri, targetUri, options) {
  let image;
  try {
    image = await deps.imageProcessor.renderJpeg(sourceUri, options);
  } catch (cause) {
    throw new AppError(`renderJpeg failed for ${sourceUri}`, { userMessage: 'A picture could not be read.', cause });
  }
  await runWithCleanup(deps, [image.uri], () => deps.files.move(image.uri, targetUri));
  return image;
}

/**
 * Stores source as an upright JPEG without metadata, with a thumbnail. The file at source.uri is left in place.
 * @param source `{ uri, capturedDate, isOversized, maxEdgePx, rotationDegrees }`; only uri is required.
 * @param commit Receives the columns of the attachments row and commits it. If it rejects, the files are removed.
 * @returns The result of commit.
 */
export function importImage(deps, source, commit) {
  const { uri, capturedDate, isOversized, maxEdgePx = IMAGE_MAX_EDGE_PX, rotationDegrees = 0 } = source;
  const id = createId();
  const columns = { id, mimeType: 'image/jpeg', path: `${id}.jpg`, thumbnailPath: `${id}-thumbnail.jpg` };
  const imageUri = getMediaUri(deps, columns.path);
  const thumbnailUri = getMediaUri(deps, columns.thumbnailPath);

  return runWithCleanup(deps, [imageUri, thumbnailUri], async () => {
    const { width, height } = await renderJpegTo(deps, uri, imageUri, { maxEdgePx, rotationDegrees, isOversized });
    await renderJpegTo(deps, imageUri, thumbnailUri, { maxEdgePx: THUMBNAIL_MAX_EDGE_PX });
    return commit({
      ...columns,
      width,
      height,
      byteCount: await deps.files.getSize(imageUri),
      capturedDate: dateSchema.safeParse(capturedDate).data ?? null,
    });
  });
}

/**
 * Stores a copy of the file at source.uri unchanged.
 * @param source `{ uri, extension, mimeType }` and any further attachments columns, such as fileName or durationSec.
 * @param commit As for importImage.
 */
export function importFile(deps, { uri, extension, ...columns }, commit) {
  const id = createId();
  const path = `${id}.${extension}`;
  const targetUri = getMediaUri(deps, path);
  return runWithCleanup(deps, [targetUri], async () => {
    await deps.files.copy(uri, targetUri);
    return commit({ ...columns, id, path, byteCount: await deps.files.getSize(targetUri) });
  });
}

/**
 * Stores a picked PDF.
 * @param commit As for importImage.
 * @throws {AppError} If the file exceeds MAX_PDF_BYTES or has no PDF header.
 */
export async function importPdf(deps, { uri, fileName }, commit) {
  const reader = await deps.files.openReader(uri);
  try {
    if (reader.byteCount > MAX_PDF_BYTES) {
      throw new AppError(`byteCount must be at most ${MAX_PDF_BYTES}, received ${reader.byteCount}`, {
        userMessage: `“${fileName}” is too large. A PDF can be at most ${formatByteCount(MAX_PDF_BYTES)}.`,
      });
    }
    if (!String.fromCharCode(...(await reader.read(0, PDF_HEADER_SEARCH_BYTES))).includes('%PDF-')) {
      throw new AppError(`${uri} has no PDF header`, { userMessage: `“${fileName}” is not a PDF.` });
    }
  } finally {
    await reader.close();
  }
  return importFile(deps, { uri, fileName, extension: 'pdf', mimeType: PDF_MIME_TYPE }, commit);
}

/**
 * Imports the temporary files that a picker returned, one at a time, and removes each of them afterwards.
 * A source that fails does not stop the others; an aborted signal skips the remaining ones.
 * @param importSource Imports one source and resolves to its result.
 * @returns The results of importSource.
 * @throws {AppError} After the last source, if any of them failed.
 */
export async function importPickedFiles(deps, sources, importSource, { reportProgress, signal } = {}) {
  const results = [];
  const errors = [];
  for (const [index, source] of sources.entries()) {
    reportProgress?.({ completedCount: index, totalCount: sources.length });
    try {
      if (!signal?.aborted) results.push(await importSource(source));
    } catch (error) {
      errors.push(error);
    }
    await Promise.allSettled([deps.files.remove(source.uri)]);
  }
  if (errors.length === 0) return results;

  const reasons = [...new Set(errors.map(getUserMessage))].join(' ');
  throw new AppError(`${errors.length} of ${sources.length} imports failed`, {
    userMessage: sources.length > 1 ? `${results.length} of ${sources.length} files were added. ${reasons}` : reasons,
    cause: errors[0],
  });
}
