const { expect, test } = require('./support/fixtures');

const RECORD_COUNT = 800;
const MAX_MOUNTED_ROW_COUNT = 30;

/**
 * Scrolls the list by stepHeight at a time until it shows record lastNumber. Resolves to the numbers of the records that
 * were visible on the way, in order of appearance.
 */
function scrollToRecord(app, lastNumber, stepHeight) {
  return app.content.evaluate(
    async (content, [lastNumber, stepHeight]) => {
      const scrollView = [...content.querySelectorAll('[tabindex]')].find(
        (node) => getComputedStyle(node).overflowY === 'auto',
      );
      const viewport = scrollView.getBoundingClientRect();

      /** Waits until the list has rendered the rows of its scroll offset. */
      async function listVisibleNumbers() {
        await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve)));
        const rows = [...scrollView.querySelectorAll('button')].flatMap((button) => {
          const { top, bottom } = button.getBoundingClientRect();
          const number = Number(/Record (\d+)\./.exec(button.ariaLabel ?? button.textContent)?.[1]);
          return number && bottom > viewport.top && top < viewport.bottom ? { number, top, bottom } : [];
        });
        const numbers = rows.map((row) => row.number).sort((left, right) => (right - left) * stepHeight);
        const filledHeight = Math.max(...rows.map((row) => row.bottom)) - Math.min(...rows.map((row) => row.top));
        const isFilled = filledHeight > 0.8 * viewport.height || scrollView.scrollTop < viewport.height;
        return isFilled && Math.abs(numbers[0] - numbers.at(-1)) + 1 === numbers.length
          ? numbers
          : listVisibleNumbers();
      }

      const seenNumbers = new Set(await listVisibleNumbers());
      while (!seenNumbers.has(lastNumber)) {
        scrollView.scrollTop += stepHeight;
        (await listVisibleNumbers()).forEach((number) => seenNumbers.add(number));
      }
      return [...seenNumbers];
    },
    [lastNumber, stepHeight],
  );
}

/** Inserts RECORD_COUNT rows per script, which selects from `numbers (number, id)`. */
function insertRecords(page, scripts) {
  return page.evaluate(
    async ([recordCount, scripts]) => {
      const { database } = await window.plinthbook.getDeps();
      const numbers = `WITH RECURSIVE numbers (number, id) AS (
        SELECT 1, '0001' UNION ALL SELECT number + 1, format('%04d', number + 1) FROM numbers LIMIT ${recordCount})`;
      for (const script of scripts) await database.runExclusive((handle) => handle.executeScript(numbers + script));
    },
    [RECORD_COUNT, scripts],
  );
}

async function expectEveryRecordInBothDirections(app) {
  const ascendingNumbers = Array.from({ length: RECORD_COUNT }, (_, index) => index + 1);
  await expect(app.getButton(new RegExp(`Record ${RECORD_COUNT}\\.`))).toBeVisible();
  expect(await scrollToRecord(app, 1, 500)).toEqual([...ascendingNumbers].reverse());
  expect(await scrollToRecord(app, RECORD_COUNT, -500)).toEqual(ascendingNumbers);
}

test('a long expense list skips no row in either direction, and then shows a new first row', async ({ app, page }) => {
  const { id: houseId } = await app.callService('createHouse', { name: 'Plot 27' });
  await insertRecords(page, [
    `INSERT INTO expenses (id, groupId, houseId, date, category, amountPaise, gstRate, gstPaise, isGstExtra, mode,
      searchText, note)
    SELECT id, id, '${houseId}', date('2026-01-01', (number / 7) || ' days'), 'Sand', 100, 0, 0, 0, 'Cash', '',
      format('Record %d.', number) FROM numbers`,
  ]);
  await app.navigate('ExpenseList', { houseId });
  await expectEveryRecordInBothDirections(app);

  await app.getControl('group', 'Total').scrollIntoViewIfNeeded();
  await app.callService('createExpense', { houseId, category: 'Cement', amountPaise: 100 });
  await expect(app.getButton(/Cement/)).toBeInViewport();
});

test('a long section of the photo grid skips no photo in either direction', async ({ app, page }) => {
  const { id: houseId } = await app.callService('createHouse', { name: 'Plot 27' });
  await insertRecords(page, [
    `INSERT INTO photos (id, houseId, date, stage, caption, room, isConcealed, searchText)
    SELECT id, '${houseId}', '2026-01-01', 'During', format('Record %d.', number), '', 0, '' FROM numbers`,
    `INSERT INTO attachments (id, photoId, mimeType, path, thumbnailPath, byteCount)
    SELECT id, id, 'image/jpeg', id, id, 1 FROM numbers`,
  ]);
  await app.navigate('PhotoTimeline', { houseId });
  await expectEveryRecordInBothDirections(app);
});

test('a list mounts no further rows while a form covers it', async ({ app, page }) => {
  const { id: houseId } = await app.callService('createHouse', { name: 'Plot 27' });
  await insertRecords(page, [
    `INSERT INTO contacts (id, name, kind, phone, note, searchText)
    SELECT id, format('Record %d.', number), 'Mason', '', '', '' FROM numbers`,
  ]);
  await app.navigate('ContactList', { houseId });
  await expect(app.getButton(/Record 1\./)).toBeVisible();
  await app.getButton('Add contact').click();
  await app.fillInput('Name', 'Anbu');
  await app.getButton('Save').click();
  await expect(app.getButton(/Record 1\./)).toBeVisible();
  expect(await app.getButton(/Record/).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
