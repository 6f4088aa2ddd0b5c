// A bounded run of adjacent pages of a keyset-paginated list.
// A window is `{ cursors, pages }`. cursors holds the start of each dropped page before pages, and a page is
// `{ cursor, rows, nextCursor }`. readPage(cursor) resolves to `{ rows, nextCursor }`.

export const MAX_PAGE_COUNT = 12;
// FlashList corrects the scroll offset only when the row count changes, so several pages are dropped at once.
export const RETAINED_PAGE_COUNT = 6;

export const EMPTY_WINDOW = { cursors: [], pages: [] };

const isSameCursor = (left, right) => JSON.stringify(left) === JSON.stringify(right);

/** Resolves to at most pageCount pages from startCursor on. Those of currentPages are not read again. */
async function readPages(readPage, startCursor, pageCount, currentPages = []) {
  const pages = [];
  let cursor = startCursor;
  do {
    pages.push(
      currentPages.find((page) => isSameCursor(page.cursor, cursor)) ?? { cursor, ...(await readPage(cursor)) },
    );
    cursor = pages.at(-1).nextCursor;
  } while (cursor && pages.length < pageCount);
  return pages;
}

/** Reads the pages of the window again. If too few rows remain to scroll in, it takes in preceding pages. */
export async function reloadWindow(readPage, { cursors, pages }) {
  let pageWindow = { cursors, pages: await readPages(readPage, pages[0]?.cursor, pages.length) };
  while (pageWindow.pages.length === 1 && pageWindow.cursors.length > 0) {
    pageWindow = await prependPage(readPage, pageWindow);
  }
  return pageWindow;
}

export async function appendPage(readPage, { cursors, pages }) {
  const allPages = await readPages(readPage, pages[0].cursor, pages.length + 1, pages);
  const droppedPages = allPages.length > MAX_PAGE_COUNT ? allPages.slice(0, -RETAINED_PAGE_COUNT) : [];
  return {
    cursors: [...cursors, ...droppedPages.map((page) => page.cursor)],
    pages: allPages.slice(droppedPages.length),
  };
}

/** A commit can have moved the end of the preceding page; the pages after it are then read again. */
export async function prependPage(readPage, { cursors, pages }) {
  if (cursors.length === 0) return { cursors, pages };
  const pageCount = pages.length < MAX_PAGE_COUNT ? pages.length + 1 : RETAINED_PAGE_COUNT;
  return { cursors: cursors.slice(0, -1), pages: await readPages(readPage, cursors.at(-1), pageCount, pages) };
}
