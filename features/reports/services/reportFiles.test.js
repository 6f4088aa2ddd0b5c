import sql from 'sql-template-tag';
import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { generateDemoData } from '../../../dev/demoData';
import { getMediaUri } from '../../../services/attachments/mediaFiles';
import { createPaymentFixture } from '../../../tests/support/paymentFixtures';
import { readReportCsv, readReportPdfs } from '../../../tests/support/reportOutputs';
import { updateContact } from '../../contacts/services/contactService';
import { updateHouse } from '../../houses/services/houseService';
import { MAX_PDF_PHOTO_COUNT, MAX_PDF_ROW_COUNT } from '../constants';
import { buildMoneyColumn } from './columns';
import { listPdfParts } from './pdf/pdfParts';

let deps, houseId, vendor, addExpense, addContract, request;

beforeEach(async () => {
  ({ deps, houseId, vendor, addExpense, addContract } = await createPaymentFixture());
  request = { houseId, report: 'Expenses' };
});

describe('CSV', () => {
  it.each([
    ['மணல் रेत ₹', 'மணல் रेत ₹'],
    ['=40*410', "'=40*410"],
    ['+2 helpers', "'+2 helpers"],
    ['@site', "'@site"],
    ['Rods, 8" bends\nsecond trip', '"Rods, 8"" bends\nsecond trip"'],
  ])('writes a refund with the note %j after one byte-order mark', async (note, expectedCell) => {
    await addExpense({ note, amountPaise: -102_435, gstRate: 18, mode: 'BankTransfer' });
    expect((await readReportCsv(deps, request)).text).toBe(
      '\uFEFFDate,Category,Vendor,Note,Mode,Price before tax,GST rate,GST amount,Amount\r\n' +
        `2027-01-07,Labour,Vendor,${expectedCell},Bank transfer,-868.09,18,-156.26,-1024.35\r\n` +
        'Total,,,,,-868.09,,-156.26,-1024.35\r\n',
    );
  });

  it('keeps the report and the range in the file name of a house with the longest name', async () => {
    await updateHouse(deps, houseId, { name: `../${'வீடு'.repeat(49)}` });
    await addExpense();
    const { fileName } = await readReportCsv(deps, {
      ...request,
      dateRange: { startDate: '2027-01-01', endDate: '2027-01-31' },
    });
    expect(fileName).toMatch(/^Expenses - 2027-01-01 to 2027-01-31 - வீடு[^/.]+\.csv$/);
  });
});

it.each([
  ['Asia/Kolkata', '1 Apr 2026'],
  ['America/Los_Angeles', '31 Mar 2026'],
])('keeps the date of an expense saved at 00:30 in India when exported in %s', async (timeZone, expectedToday) => {
  deps.clock.getCurrentTime = () => new Date('2026-04-01T00:30:00+05:30');
  await addExpense();
  setTimeZone(timeZone);
  const [pdf] = await readReportPdfs(deps, request);
  expect((await readReportCsv(deps, request)).rows[0].Date).toBe('2026-04-01');
  expect(pdf.rows[0].Date).toBe('1 Apr 2026');
  expect(pdf.text).toContain(`<dd>${expectedToday}</dd>`);
});

describe('PDF', () => {
  it('escapes user text in the body, the title and the page footer', async () => {
    const name = `'}</style><u>"வீடு" &`;
    await updateHouse(deps, houseId, { name, city: name });
    await updateContact(deps, vendor.contactId, { name });
    await addContract({ title: name });
    await addExpense({ note: name.repeat(100) });
    for (const report of ['BudgetSummary', 'Expenses', 'Vendors', 'Payments', 'ConstructionTimeline']) {
      const [{ text }] = await readReportPdfs(deps, { ...vendor, report });
      expect(text).toContain('&#39;}&lt;/style&gt;&lt;u&gt;&quot;வீடு&quot; &amp;');
      expect(text).not.toMatch(/<u>|'}/);
    }
  });

  it.each([
    [MAX_PDF_ROW_COUNT, [MAX_PDF_ROW_COUNT]],
    [2 * MAX_PDF_ROW_COUNT + 1, [MAX_PDF_ROW_COUNT, MAX_PDF_ROW_COUNT, 1]],
  ])('divides %i rows into parts of %j', (rowCount, expectedCounts) => {
    const rows = Array.from({ length: rowCount }, (_, index) => ({ amountPaise: index }));
    const parts = listPdfParts({ columns: [buildMoneyColumn('amountPaise', 'Amount')], rows });
    expect(parts.map((part) => part.rows.length)).toEqual(expectedCounts);
    expect(parts.flatMap((part) => part.rows)).toEqual(rows);
  });

  it('divides by text length, truncates no note and carries the total forward', async () => {
    const note = 'n'.repeat(MAX_NOTE_LENGTH);
    for (let index = 0; index < 31; index += 1) await addExpense({ note });
    const parts = await readReportPdfs(deps, request);
    expect(parts.map(({ text }) => text.split(note).length - 1)).toEqual([29, 2]);
    expect(parts).toMatchObject([
      {
        fileName: 'Expenses - All dates - Part 1 of 2 - House.pdf',
        lastRow: { Date: 'Carried forward', Amount: '2,900.00' },
      },
      { fileName: 'Expenses - All dates - Part 2 of 2 - House.pdf', lastRow: { Date: 'Total', Amount: '3,100.00' } },
    ]);
    expect(parts[1].rows[0]).toMatchObject({ Date: 'Brought forward', Amount: '2,900.00' });
  });

  it('embeds a bounded number of thumbnails, and none whose file is missing', async () => {
    const { houseId } = await generateDemoData(deps, { size: 'usual', hasMedia: false });
    async function countImages() {
      const [{ text }] = await readReportPdfs(deps, { houseId, report: 'ConstructionTimeline' });
      return text.split('<img src="data:image/jpeg;base64,').length - 1;
    }
    expect(await countImages()).toBe(0);

    const photos = await deps.database.getAll(sql`SELECT thumbnailPath FROM attachments WHERE photoId IS NOT NULL`);
    for (const { thumbnailPath } of photos)
      await deps.files.writeBytes(getMediaUri(deps, thumbnailPath), Buffer.from('jpeg'));
    expect(await countImages()).toBe(MAX_PDF_PHOTO_COUNT);
  }, 60_000);
});
