// Rewrites the demo data with the widest content that screens must hold: long Tamil names and crore amounts.
const { queryRows } = require('./routeDriver');

const HOUSE_NAME = 'திருப்பரங்குன்றம் மீனாட்சிசுந்தரேஸ்வரர் நகர் இரண்டாவது தெரு இல்லம்';
const CONTACT_NAME = 'ஸ்ரீ வெங்கடாசலபதி கட்டுமானப்பொருட்கள் மொத்த விற்பனையகம்';
const AMOUNT_FACTOR = 101;
const AMOUNT_COLUMNS_SQL = `
  SELECT tables.name AS tableName, group_concat(format('%s = %s * ${AMOUNT_FACTOR}', columns.name, columns.name)) AS assignments
  FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
  WHERE tables.type = 'table' AND columns.name GLOB '*Paise' GROUP BY tables.name`;

const scaleAmount = (key, value) => (key.endsWith('Paise') && value !== null ? value * AMOUNT_FACTOR : value);

/** Renames every house and contact, and multiplies every amount by AMOUNT_FACTOR, which keeps the totals consistent. */
exports.widenDemoContent = async function widenDemoContent(page) {
  const amountTables = await queryRows(page, AMOUNT_COLUMNS_SQL);
  const purchases = await queryRows(page, 'SELECT id, parts FROM paymentInstallments WHERE parts IS NOT NULL');
  const statements = [
    { sql: "UPDATE houses SET name = ? || ' ' || rowid", values: [HOUSE_NAME] },
    { sql: "UPDATE contacts SET name = ? || ' ' || rowid", values: [CONTACT_NAME] },
    ...amountTables.map(({ tableName, assignments }) => ({
      sql: `UPDATE ${tableName} SET ${assignments}`,
      values: [],
    })),
    ...purchases.map(({ id, parts }) => ({
      sql: 'UPDATE paymentInstallments SET parts = ? WHERE id = ?',
      values: [JSON.stringify(JSON.parse(parts, scaleAmount)), id],
    })),
  ];
  await page.evaluate(
    (statements) =>
      window.plinthbook.callService('runTransaction', async ({ database }) => {
        for (const statement of statements) await database.run(statement);
      }),
    statements,
  );
};
