// Rows of the attachments table. An owner is an object with one foreign key column, such as `{ expenseId }`.
import sql from 'sql-template-tag';
import { AppError } from '../../utils/errors';
import { buildValueList } from '../database/queries';
import { quoteIdentifier } from '../database/records';

const DEFAULT_ROLE = 'main';

export const ATTACHMENT_COLUMNS = sql`
  id, mimeType, fileName, path, thumbnailPath, byteCount, width, height, durationSec, capturedDate`;

function buildOwnerExpression(owner) {
  const [[ownerColumn, ownerId]] = Object.entries(owner);
  return sql`${quoteIdentifier(ownerColumn)} = ${ownerId}`;
}

/** @param role Distinguishes several lists of one owner, such as an invoice and a serial plate. */
export function listAttachments(deps, owner, role = DEFAULT_ROLE) {
  return deps.database.getAll(sql`
    SELECT ${ATTACHMENT_COLUMNS} FROM attachments
    WHERE ${buildOwnerExpression(owner)} AND role = ${role} ORDER BY position, id`);
}

/**
 * Makes attachments the owner's list for role: moves new ones from their draft and deletes the ones left out.
 * Needs the deps of a transaction.
 * @throws {AppError} If an attachment belongs neither to a draft nor to the owner.
 */
export async function saveAttachments(deps, owner, attachments, role = DEFAULT_ROLE) {
  const ownerExpression = buildOwnerExpression(owner);
  const ids = attachments.map((attachment) => attachment.id);
  await deps.database.run(sql`
    DELETE FROM attachments WHERE ${ownerExpression} AND role = ${role} AND id NOT IN ${buildValueList(ids)}`);
  for (const [position, id] of ids.entries()) {
    const { changes } = await deps.database.run(sql`
      UPDATE attachments SET ${ownerExpression}, draftId = NULL, role = ${role}, position = ${position}
      WHERE id = ${id} AND (draftId IS NOT NULL OR ${ownerExpression})`);
    if (changes === 0) {
      throw new AppError(`Attachment ${id} belongs neither to a draft nor to ${JSON.stringify(owner)}`, {
        userMessage: 'One of the attached files is no longer available. Remove it and add it again.',
      });
    }
  }
}
