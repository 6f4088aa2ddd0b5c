import { MAX_PAGE_COUNT, EMPTY_WINDOW, appendPage, prependPage, reloadWindow } from './pageWindow';

const PAGE_ROW_COUNT = 2;
const ROW_COUNT = 10 * MAX_PAGE_COUNT;

const listRows = ({ pages }) => pages.flatMap((page) => page.rows);

let storedRows;
let readPage;

beforeEach(() => {
  storedRows = Array.from({ length: ROW_COUNT }, (_, index) => index + 1);
  readPage = jest.fn(async (cursor = 0) => {
    const rows = storedRows.filter((row) => row > cursor).slice(0, PAGE_ROW_COUNT);
    return { rows, nextCursor: rows.length === PAGE_ROW_COUNT ? rows.at(-1) : null };
  });
});

function expectAdjacentRows(pageWindow) {
  const rows = listRows(pageWindow);
  expect(pageWindow.pages.length).toBeLessThanOrEqual(MAX_PAGE_COUNT);
  expect(rows).toEqual(storedRows.filter((row) => row >= rows[0] && row <= rows.at(-1)));
}

async function scrollToEnd() {
  let pageWindow = await reloadWindow(readPage, EMPTY_WINDOW);
  while (pageWindow.pages.at(-1).nextCursor) {
    pageWindow = await appendPage(readPage, pageWindow);
    expectAdjacentRows(pageWindow);
  }
  return pageWindow;
}

it('reads each page once on the way to the last row', async () => {
  expect(listRows(await scrollToEnd()).at(-1)).toBe(ROW_COUNT);
  expect(readPage).toHaveBeenCalledTimes(ROW_COUNT / PAGE_ROW_COUNT + 1);
});

it('reloads only the pages of the window', async () => {
  const pageWindow = await scrollToEnd();
  storedRows.pop();
  readPage.mockClear();
  expect(listRows(await reloadWindow(readPage, pageWindow))).toEqual(listRows(pageWindow).slice(0, -1));
  expect(readPage.mock.calls.length).toBeLessThanOrEqual(MAX_PAGE_COUNT);
});

it.each([
  ['deleted', (rows) => rows.filter((row) => row % 3 > 0)],
  ['inserted', (rows) => rows.flatMap((row) => (row % 3 === 0 ? [row, row + 0.5] : row))],
])('skips and repeats no row on the way back after rows were %s', async (_, changeRows) => {
  let pageWindow = await scrollToEnd();
  storedRows = changeRows(storedRows);
  pageWindow = await reloadWindow(readPage, pageWindow);
  while (pageWindow.cursors.length > 0) {
    const [visibleRow] = listRows(pageWindow);
    pageWindow = await prependPage(readPage, pageWindow);
    expectAdjacentRows(pageWindow);
    expect(listRows(pageWindow)).toContain(visibleRow);
  }
  expect(listRows(pageWindow)[0]).toBe(1);
});

it('moves to the preceding rows when all rows of the window are deleted', async () => {
  const pageWindow = await scrollToEnd();
  storedRows = [1, 2, 3];
  expect(listRows(await reloadWindow(readPage, pageWindow))).toEqual([1, 2, 3]);
});
