import { parseSheet } from '../../../tests/support/expenseSheets';

describe('dates', () => {
  const parseDates = (texts, options) =>
    parseSheet(['Date\tNote\tAmount', ...texts.map((text) => `${text}\tSand\t600`)], options);

  it.each([
    [
      ['05/06/2026', '25/06/2026'],
      ['2026-06-05', '2026-06-25'],
    ],
    [
      ['05/06/2026', '05/25/2026'],
      ['2026-05-06', '2026-05-25'],
    ],
    [['22-11-25'], ['2025-11-22']],
    [['3/4/26', '03-Apr-2026', '3rd April 2026', '3.4.2026', '2026-04-03', '46115'], Array(6).fill('2026-04-03')],
    [['3/4/26', '', '""""', '-do-', 'Ditto', ',,', '〃', 'same'], Array(8).fill('2026-04-03')],
  ])('reads %j', (texts, expectedDates) => {
    expect(parseDates(texts).rows.map((row) => row.date)).toEqual(expectedDates);
  });

  it('swaps day and month at the owner’s choice', () => {
    expect(parseDates(['3/4/26'], { isMonthFirst: true })).toMatchObject({
      rows: [{ date: '2026-03-04' }],
      dateOrder: { isProven: false, example: { text: '3/4/26', date: '2026-03-04' } },
    });
  });

  it('refuses a column that proves both orders, until the owner chooses one', () => {
    const texts = ['1/2/26', '25/6/26', '6/26/26'];
    expect(parseDates(texts)).toMatchObject({
      rows: [],
      errors: [{ message: expect.stringMatching(/Row 3 .* row 4 /) }],
    });
    expect(parseDates(texts, { isMonthFirst: false })).toMatchObject({
      rows: [{ date: '2026-02-01' }, { date: '2026-06-25' }],
      errors: [{ rowNumber: 4, message: expect.stringContaining('other way round') }],
    });
  });

  it.each([
    ['31/4/26', 'not a real date'],
    ['3-Apr', 'no year'],
    ['April 3-10', 'not a real date'],
    ['41000', 'not a real date'],
  ])('reports %j, and the blank date below it', (text, expectedText) => {
    const message = expect.stringContaining(expectedText);
    expect(parseDates(['1/4/26', text, '']).errors).toMatchObject([3, 4].map((rowNumber) => ({ rowNumber, message })));
  });
});

describe('amounts', () => {
  const parseAmounts = (texts, delimiter = ',', options) =>
    parseSheet([`Date${delimiter}Amount`, ...texts.map((text) => `3/4/26${delimiter}"${text}"`)], options);
  const listPaise = (sheet) => sheet.rows.map((row) => row.amountPaise);

  it.each([
    [
      ['1,18,000', '₹ 1,18,000.50', '1.5L', '2 cr', '(500)', "'-500"],
      ',',
      [11800000, 11800050, 15000000, 2000000000, -50000, -50000],
    ],
    [['8474.576271', '-1,024.345', '1.180005E+05', '1 18 000'], ',', [847458, -102435, 11800050, 11800000]],
    [['980,5', '1.234', '41000', '1\u00a0234,50'], ';', [98050, 123400, 4100000, 123450]],
    [['980,50', '12,25'], ',', [98050, 1225]],
    [['12.450,75', '500'], ',', [1245075, 50000]],
    [['500 Dr', '50 Cr'], ',', [50000]],
    [['500.00', '50.00 Cr', '5.00 Cr'], ',', [50000]],
  ])('reads %j separated by %j', (texts, delimiter, expectedPaise) => {
    expect(listPaise(parseAmounts(texts, delimiter))).toEqual(expectedPaise);
    expect(parseAmounts(texts, delimiter).errors).toEqual([]);
  });

  it.each([
    [['12,50', '41000'], ',', 'two ways'],
    [['12,50', '41,000'], ';', 'two ways'],
    [['1.234', '41000'], ';', 'two ways'],
    [['500-', '41000'], ',', 'minus sign'],
    [['Rs-500/-', '41000'], ',', 'minus sign'],
    [['#REF!', '41000'], ',', '“#REF!” is not a number'],
    [['$500', '41000'], ',', 'not a number of rupees'],
    [['500 600', '41000'], ',', 'two ways'],
  ])('reports the first of %j separated by %j', (texts, delimiter, expectedText) => {
    expect(parseAmounts(texts, delimiter)).toMatchObject({
      rows: [{ amountPaise: 4100000 }],
      errors: [{ rowNumber: 2, message: expect.stringContaining(expectedText) }],
    });
  });

  it('reads negative amounts as payments at the owner’s choice', () => {
    expect(parseAmounts(['-500', '900'], ',', { isSignReversed: true })).toMatchObject({
      rows: [{ amountPaise: 50000 }],
      skippedRows: [{ rowNumber: 3, reason: 'Money received, not spent' }],
    });
  });
});

describe('GST', () => {
  it.each([
    ['Amount,GST %', '1180,18'],
    ['Amount,GST', '1180,18%'],
    ['Amount,GST', '1180,18'],
    ['Amount,GST', '1180,180'],
    ['Amount,GST', '1180,0.18'],
    ['Amount,GST rate', '1180,0.18'],
    ['Amount,GST @ 18%,Total', '1000,180,1180'],
    ['Amount,GST 18%', '1000,180'],
    ['Amount,GST %,GST amount', '1000,18,180'],
    ['Amount,GST,Total,Paid', '10000,1800,11800,1180'],
    ['Taxable value,CGST,SGST', '1000,90,90'],
    ['Amount (excl. GST),CGST %,SGST %', '1000,9,9'],
  ])('reads %j with %j as ₹1,180 including 18%%', (titles, cells) => {
    expect(parseSheet([`Date,${titles}`, `3/4/26,${cells}`]).rows).toMatchObject([
      { amountPaise: 118000, gstRate: 18, gstPaise: 18000 },
    ]);
  });

  it('reads a GST column titled in rupees as amounts', () => {
    expect(parseSheet(['Date,Amount,GST (₹)', '3/4/26,378,18']).rows).toMatchObject([{ gstRate: 5, gstPaise: 1800 }]);
  });

  it.each([
    ['180,', 'not a percentage'],
    ['extra,', 'not a percentage'],
    [',600', 'more than the amount'],
  ])('reports the rate and amount %j', (cells, expectedText) => {
    expect(parseSheet(['Date,Amount,GST rate,GST amount', `3/4/26,500,${cells}`]).errors).toMatchObject([
      { rowNumber: 2, message: expect.stringContaining(expectedText) },
    ]);
  });
});

describe('words', () => {
  it.each([
    ['M.Sand for tiles', 'Sand'],
    ['Cement blocks', 'BricksAndBlocks'],
    ['Steel gate', 'Fabrication'],
    ['Binding wire', 'Steel'],
    ['Water-proofing', 'Waterproofing'],
    ['Switches', 'Electrical'],
    ['कुल्हाड़ी', 'Other'],
    ['Sandwiches and tape', 'Other'],
  ])('takes the category of %j from the note', (note, category) => {
    expect(parseSheet(['Date,Item,Amount', `3/4/26,${note},500`]).rows).toMatchObject([{ category, note }]);
  });

  it('keeps unknown words in the note, lists each match, and applies the owner’s choices', () => {
    const lines = [
      'Date,Category,Mode,Note,Amount',
      '3/4/26,TMT,Chq 1042,,5',
      '3/4/26,Lorry,Wallet,Sand trip,6',
      '3/4/26,LORRY.,,,7',
    ];
    expect(parseSheet(lines)).toMatchObject({
      rows: [
        { category: 'Steel', mode: 'Cheque', note: 'Chq 1042' },
        { category: 'Other', mode: 'Cash', note: 'Sand trip · Lorry · Wallet' },
        { category: 'Other', mode: 'Cash', note: 'LORRY.' },
      ],
      categoryMatches: [
        { id: 'lorry', word: 'Lorry', key: 'Other', isRecognized: false, rowCount: 2 },
        { word: 'TMT', key: 'Steel', isRecognized: true, rowCount: 1 },
      ],
    });
    const options = { chosenCategories: new Map([['lorry', 'Sand']]), chosenModes: new Map([['', 'UPI']]) };
    expect(parseSheet(lines, options).rows.map((row) => `${row.category} ${row.mode}`)).toEqual([
      'Steel Cheque',
      'Sand Cash',
      'Sand UPI',
    ]);
  });

  it('takes the category of a Material from its particulars, and a missing mode from its narration', () => {
    expect(parseSheet(['Date,Type,Narration,Amount', '3/4/26,Material.,UPI/4123/M-sand,5']).rows).toMatchObject([
      { category: 'Sand', mode: 'UPI', note: 'UPI/4123/M-sand · Material.' },
    ]);
  });

  it('resolves ditto marks and ignores a dash for a vendor', () => {
    const { rows } = parseSheet([
      'Date,Item,Vendor,Amount',
      '3/4/26,Sand,Depot,5',
      '4/4/26,-do-,do,6',
      '5/4/26,Tea,-,7',
    ]);
    expect(rows.slice(1)).toMatchObject([{ category: 'Sand', note: 'Sand', vendorName: 'Depot' }, { vendorName: '' }]);
  });
});
