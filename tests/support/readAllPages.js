// Reads a paged query to its end.

/** Resolves to the rows of every page of listPage. filter.limit is the page size. */
export async function readAllPages(deps, listPage, filter) {
  const rows = [];
  let cursor;
  do {
    const page = await listPage(deps, { ...filter, cursor });
    expect(page.rows.length).toBeLessThanOrEqual(filter.limit);
    rows.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}
