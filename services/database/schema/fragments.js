// SQL fragments that the schema scripts share. Their output is part of released migrations and must not change.

/** Returns the definition of a `YYYY-MM-DD` column. */
export function defineDateColumn(columnName, { isNullable = false } = {}) {
  return `${columnName} TEXT ${isNullable ? '' : 'NOT NULL '}CHECK (${columnName} IS date(${columnName}))`;
}

/** Returns the statements that let rows of ownerTable own attachments through ownerColumn. */
export function defineAttachmentOwner(ownerColumn, ownerTable) {
  return `
ALTER TABLE attachments ADD COLUMN ${ownerColumn} TEXT REFERENCES ${ownerTable} (id) ON DELETE CASCADE;
CREATE INDEX attachments_${ownerColumn} ON attachments (${ownerColumn}) WHERE ${ownerColumn} IS NOT NULL;`;
}
