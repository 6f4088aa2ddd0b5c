const fs = require('node:fs');
const { expect, test } = require('./support/fixtures');

const A4_EDGES_PT = [595, 842];

async function downloadFile(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { fileName: download.suggestedFilename(), bytes: fs.readFileSync(await download.path()) };
}

/** Resolves to the text of each page, after checking that the page is A4. */
async function readPageTexts({ bytes }) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const pdfPage = await pdf.getPage(pageNumber);
    expect(pdfPage.view.slice(2).sort()).toEqual(A4_EDGES_PT.map((edgePt) => expect.closeTo(edgePt, -0.5)));
    const { items } = await pdfPage.getTextContent();
    pageTexts.push(
      items
        .map((item) => item.str + (item.hasEOL ? ' ' : ''))
        .join('')
        .replace(/\s+/g, ' '),
    );
  }
  await pdf.destroy();
  return pageTexts;
}

async function chooseOption(app, label, optionText) {
  await app.pressButton(new RegExp(`^${label}:`));
  await app.dialog.getByRole('button', { name: optionText }).click();
}

test.describe('one house', () => {
  let houseId;
  const addExpense = (app, fields) =>
    app.callService('createExpense', { houseId, category: 'Cement', amountPaise: 10_000, mode: 'Cash', ...fields });

  test.beforeEach(async ({ app }) => {
    houseId = (await app.callService('createHouse', { name: 'Plot 27' })).id;
  });

  test('acceptance 12: the expenses CSV of a month has one row per expense and a total', async ({ app, page }) => {
    const { id: contactId } = await app.callService('createContact', { houseId, name: 'Cement depot' });
    await addExpense(app, { date: '2026-11-30' });
    await addExpense(app, { date: '2026-12-31', category: 'Sand', amountPaise: 425_050, note: 'மணல் रेत ₹' });
    await addExpense(app, { date: '2026-12-01', contactId, amountPaise: 11_800_000, gstRate: 18, mode: 'UPI' });
    await addExpense(app, { date: '2027-01-01' });
    await app.pressButton(/Plot 27/);
    await app.pressButton('Reports');
    await app.selectChip(/Every expense/);
    await chooseOption(app, 'Dates', 'Last month');
    await app.selectChip('CSV');

    const { fileName, bytes } = await downloadFile(page, app.getButton('Share'));
    expect(fileName).toBe('Expenses - 2026-12-01 to 2026-12-31 - Plot 27.csv');
    expect(bytes.toString().split('\r\n')).toEqual([
      '\uFEFFDate,Category,Vendor,Note,Mode,Price before tax,GST rate,GST amount,Amount',
      '2026-12-01,Cement,Cement depot,,UPI,100000,18,18000,118000',
      '2026-12-31,Sand,,மணல் रेत ₹,Cash,4250.5,0,0,4250.5',
      'Total,,,,,104250.5,,18000,122250.5',
      '',
    ]);
  });

  test('says that a range is empty and shares nothing', async ({ app }) => {
    await addExpense(app);
    await app.navigate('Reports', { houseId, report: 'Expenses' });
    await chooseOption(app, 'Dates', 'Last financial year');
    await app.pressButton('Share');
    await expect(app.dialog).toContainText('No expenses from 1 Apr 2025 to 31 Mar 2026. Choose other dates.');
    expect(await app.listDeviceEvents('share')).toEqual([]);
  });

  test('repeats the header and the house on each page and splits no row', async ({ app, page }) => {
    for (let index = 0; index < 20; index += 1) await addExpense(app, { note: '<b>Start\n2\n3\n4\nEnd</b>' });
    await app.navigate('Reports', { houseId, report: 'Expenses' });
    const pageTexts = await readPageTexts(await downloadFile(page, app.getButton('Share')));

    expect(pageTexts.length).toBeGreaterThan(1);
    pageTexts.forEach((text, index) => {
      expect(text).toContain('Date Category Vendor Note Mode');
      expect(text).toContain('Expenses · Plot 27 · All dates');
      expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
    });
    expect(pageTexts.flatMap((text) => text.match(/<b>Start 2 3 4 End<\/b>/g) ?? [])).toHaveLength(20);
    expect(pageTexts.at(-1)).toContain('Total 2,000.00 0.00 2,000.00');
  });

  test('offers each part of a long PDF until the list is closed', async ({ app, page }) => {
    for (let index = 0; index < 31; index += 1) await addExpense(app, { note: 'long note '.repeat(999) });
    await app.navigate('Reports', { houseId, report: 'Expenses' });
    await app.pressButton('Share');
    const firstPart = await downloadFile(page, app.getButton(/Part 1 of 2/));
    const secondPart = await downloadFile(page, app.getButton(/Part 2 of 2/));

    expect((await readPageTexts(firstPart)).at(-1)).toContain('Carried forward 3,000.00');
    expect((await readPageTexts(secondPart)).join(' ')).toMatch(
      /Rows 31 to 31 of 31.*Brought forward 3,000.00.*Total 3,100.00/,
    );
  });
});

test('prints all seven reports of a completed house, and a vendor statement', async ({ app, page }) => {
  const { houseId } = await app.loadDemoData({ hasMedia: false });
  await app.navigate('Reports', { houseId });
  await chooseOption(app, 'House', 'Thirunagar house');
  for (const title of [
    'Budget summary',
    'Expenses',
    'Payments',
    'Materials',
    'Maintenance',
    'Construction timeline',
    'Vendors',
  ]) {
    await app.selectChip(new RegExp(`^${title}`));
    const file = await downloadFile(page, app.getButton('Share'));
    expect(file.fileName).toBe(`${title} - All dates - Thirunagar house.pdf`);
    expect((await readPageTexts(file)).join(' ')).toMatch(/Plinthbook.*Thirunagar house.*7 Jan 2027.*Total [\d,]+/);
  }

  await chooseOption(app, 'Vendor', 'Marutham Cements');
  const { fileName } = await downloadFile(page, app.getButton('Share'));
  expect(fileName).toBe('Vendor statement - All dates - Thirunagar house - Marutham Cements.pdf');
});
