// Reads the text of a picked sheet.
import { AppError } from '../../../utils/errors';
import { assertSheetSize } from './sheetTable';

function decodeSheet(bytes, fileName) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new AppError(`${fileName} is not valid UTF-8`, {
      userMessage: `“${fileName}” cannot be read as it is. Open it in Excel or Google Sheets, save it as “CSV UTF-8”, and choose that file.`,
      cause,
    });
  }
}

/**
 * Resolves to the text of a document from deps.documentPicker, and removes its temporary file.
 * @throws {AppError} If the file exceeds MAX_CSV_BYTES or is not valid UTF-8.
 */
export async function readSheetFile(deps, { uri, fileName }) {
  try {
    assertSheetSize(await deps.files.getSize(uri));
    return decodeSheet(await deps.files.readBytes(uri), fileName);
  } finally {
    await deps.files.remove(uri);
  }
}
