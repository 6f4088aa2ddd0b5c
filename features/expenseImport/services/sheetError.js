// The error for a sheet, or a row of one, that cannot be read.
import { AppError } from '../../../utils/errors';

const MAX_QUOTED_LENGTH = 40;

export class SheetError extends AppError {
  /** @param rowNumber The row to report when the error concerns the whole sheet. */
  constructor(message, userMessage, rowNumber = 1) {
    super(message, { userMessage });
    this.name = 'SheetError';
    this.rowNumber = rowNumber;
  }
}

/** Returns the text of a cell in quotation marks, truncated for use in a message. */
export function quoteCell(text) {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
