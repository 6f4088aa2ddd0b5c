// The manifest of a backup.
import { z } from 'zod';
import { BACKUP_FORMAT } from '../constants';
import { InvalidBackupError } from './backupErrors';
import { readZipEntryText } from './zipFiles';

const MAX_MANIFEST_BYTES = 1024 * 1024;

const countSchema = z.number().int().min(0);
const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().int().min(1),
  createdAt: z.iso.datetime(),
  counts: z.record(z.string(), countSchema),
  mediaFileCount: countSchema,
  missingAttachmentCount: countSchema,
});

function parseManifestJson(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const reason = text.includes(BACKUP_FORMAT) ? 'corrupt' : 'foreignZip';
    throw new InvalidBackupError(reason, 'The manifest is not JSON', cause);
  }
}

/** @throws {InvalidBackupError} If entry is not the manifest of a backup whose version is at most maxVersion. */
export async function readManifest(entry, maxVersion) {
  if (entry.uncompressedSize > MAX_MANIFEST_BYTES) {
    throw new InvalidBackupError('foreignZip', `The manifest has ${entry.uncompressedSize} bytes`);
  }
  const chunks = [];
  await readZipEntryText(entry, (text) => chunks.push(text));
  const json = parseManifestJson(chunks.join(''));
  if (json?.format !== BACKUP_FORMAT) {
    throw new InvalidBackupError('foreignZip', `format must be ${BACKUP_FORMAT}, received ${json?.format}`);
  }
  // The version is checked first, because a newer manifest may have other fields.
  if (json.version > maxVersion) {
    throw new InvalidBackupError('newerVersion', `version must be at most ${maxVersion}, received ${json.version}`);
  }
  const { data: manifest, error } = manifestSchema.safeParse(json);
  if (error) throw new InvalidBackupError('corrupt', 'The manifest does not match manifestSchema', error);
  return manifest;
}

/** Returns the number of rows in all tables of counts. */
export function sumCounts(counts) {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}
