const { expectAccessible } = require('./support/accessibility');
const { expect, test } = require('./support/fixtures');

// Calculator, input, typed text and a figure of the result.
const CASES_BY_GROUP = {
  'Cost and loan': [
    ['Construction cost', 'Built-up area', '1,500', '₹39,60,000'],
    ['Budget planner', 'Built-up area', '1250', '₹2,000 per sq ft'],
    ['EMI', 'Yearly rate', '0', '₹10,417'],
    ['Loan eligibility', 'Yearly rate', '0', '₹72,00,000'],
    ['Interest', 'Amount', '2.5 lakh', '₹30,000'],
  ],
  Materials: [
    ['Concrete', 'Wet volume', '2', '16.14 bags'],
    ['Bricks and blocks', 'Wall length', `10'6"`, '973.79 bricks'],
    ['Steel', 'Built-up area', '1500', '6,000 kg'],
    ['Tiles', 'Tiles in a box', '2', '19 boxes'],
    ['Flooring', 'Material rate', '100', '₹14,700'],
    ['Paint', 'Coats of paint', '3', '9.81 litres'],
  ],
  'Around the house': [
    ['Water tank', 'People', '8', '2,160 litres'],
    ['Compound wall', 'Plot length', '60', '₹2,12,500'],
    ['Parking', 'Cars', '2', '38.5 m²'],
    ['Staircase', 'Floor to floor', '11', '20 risers'],
  ],
};

const getResult = (app) => app.getControl('group', 'Result');
const openCalculator = (app, label) => app.pressButton(new RegExp(`^${label}`));

test.beforeEach(({ app }) => app.selectTab('Calculators'));

for (const [groupTitle, cases] of Object.entries(CASES_BY_GROUP)) {
  test(`updates each calculator of "${groupTitle}" as an input changes`, async ({ app }) => {
    for (const [label, inputLabel, text, expectedFigure] of cases) {
      await openCalculator(app, label);
      await app.fillInput(inputLabel, text);
      await expect(getResult(app)).toContainText(expectedFigure);
      await expect(app.content).toContainText(/How this is worked out.*qualified engineer or architect/);
      await app.pressButton('Back');
    }
  });
}

test('acceptance 5: needs about 8 bags for 1 m³ of M20, and shares the working', async ({ app, page }) => {
  await openCalculator(app, 'Concrete');
  await app.selectChip('M20');
  await app.selectChip('cft');
  await expect(app.getInput('Wet volume')).toHaveValue('35.31');
  await app.fillInput('Wet volume', '1');
  await app.selectChip('m³');
  await expect(app.getInput('Wet volume')).toHaveValue('1');
  await expect(getResult(app)).toContainText('8.07 bagsBuy 9');

  await app.pressButton('Share');
  expect((await app.listDeviceEvents('share'))[0]).toContain('Bags: 0.28 ÷ 0.0347 = 8.07 bags');
});

test('acceptance 6: shows an EMI of ₹12,668 and 10 yearly rows, with no serious accessibility violation', async ({
  app,
  page,
}) => {
  await openCalculator(app, 'EMI');
  await app.fillInput('Loan amount', '10,00,000');
  await app.fillInput('Yearly rate', '9');
  await app.fillInput('Tenure', '10');
  await expect(getResult(app)).toContainText('₹12,668');
  const yearlyRows = app.content.getByRole('row').filter({ has: page.getByRole('cell') });
  await expect(yearlyRows).toHaveCount(10);
  await expect(yearlyRows.last().getByRole('cell').last()).toHaveText('₹0');

  await expectAccessible(page);

  await app.fillInput('Tenure', '30');
  await app.pressButton('Show all 30 years');
  await expect(yearlyRows).toHaveCount(30);
});

test('shows bad input at its field and no result until it is corrected', async ({ app }) => {
  const alert = app.content.getByRole('alert');
  await openCalculator(app, 'Bricks and blocks');
  for (const text of ['0', '-3']) {
    await app.fillInput('Wall length', text);
    await expect(alert).toContainText('Enter a number above zero');
  }
  await app.fillInput('Wall length', '10');
  await app.fillInput('Doors and windows', '120');
  await expect(alert).toContainText('must be smaller than the wall');
  await app.selectChip('Metres');
  await expect(alert).toContainText('must be smaller than the wall');
  await expect(getResult(app)).toBeHidden();
  await expect(app.getButton('Save to house')).toBeDisabled();
  await app.fillInput('Wall length', '20');
  await expect(alert).toBeHidden();
  await expect(getResult(app)).toBeVisible();

  await app.pressButton('Back');
  await openCalculator(app, 'Loan eligibility');
  await app.fillInput('EMIs you pay now', '35000');
  await expect(alert).toContainText('50% or more of the income');
});

test('opens More for a changed assumption, and points to an error inside it', async ({ app }) => {
  await app.navigate('Calculator', { calculator: 'Emi', inputs: { prepaymentPaise: 10000000 } });
  await expect(app.getInput('Prepayment')).toHaveValue('1,00,000');
  await app.pressButton(/^More/);
  await app.fillInput('Tenure', '1');
  await app.pressButton('More Check “Paid after EMI number”');
  await expect(app.content.getByRole('alert')).toContainText('before the last EMI, number 12');
  await app.fillInput('Paid after EMI number', '6');
  await expect(app.content).toContainText('Interest saved');
});

test('converts lengths to metres without changing the result, and remembers the choice', async ({ app }) => {
  await openCalculator(app, 'Bricks and blocks');
  await app.fillInput('Wall length', '12’6”');
  await expect(getResult(app)).toContainText('1,159.27 bricks');
  await app.selectChip('Metres');
  await expect(app.getInput('Wall length')).toHaveValue('3.81');
  await expect(getResult(app)).toContainText('1,159.27 bricks');
  await app.reload();
  await app.navigate('Calculator', { calculator: 'Tiles' });
  await expect(app.getInput('Room width')).toHaveValue('3.048');
});

test('fills in the sizes of a block, and keeps the inputs of a mode that is switched away', async ({ app }) => {
  await openCalculator(app, 'Compound wall');
  await app.fillInput('Plot length', '60');
  await app.selectChip('By length');
  await app.pressButton(/^More/);
  await app.selectChip('4 inch');
  await expect(app.getInput('Brick width')).toHaveValue('100');
  await app.selectChip('Red brick');
  await expect(app.getInput('Wall thickness')).toHaveValue('230');
  await expect(app.getInput('Brick width')).toHaveValue('110');
  await app.selectChip('Whole plot');
  await expect(app.getInput('Plot length')).toHaveValue('60');
  await app.pressButton(/^More/);
  await app.selectChip('AAC block');
  await expect(app.content).toContainText('610 × 210 × 200 mm');
  await app.pressButton(/^More/);
  await expect(app.getInput('Brick length')).toHaveValue('600');
});
