const { expect, test } = require('./support/fixtures');
const { SCREEN_ROUTE_NAMES, getRouteName, loadDemoRoutes, showRoutes } = require('./support/routeDriver');
const { createJpegFile } = require('./support/testImages');

// Handover is last, because it makes the other forms read-only.
const FORM_ROUTE_NAMES = [...SCREEN_ROUTE_NAMES.filter((name) => name.endsWith('Form')), 'DocumentScan', 'Handover'];
const SAVE_LABEL_PATTERN = /^(Save|Save as PDF|Mark paid|Settle|Mark Completed)$/;
const TEXT_LABEL_PATTERN = /^(House name|Name|Stage or name|Title|Caption|Label|Slot|Work done|Material|Note)$/;
const OUT_OF_SPACE_MESSAGE = 'This phone is out of space. Free some space and try again.';

// The numeric input of each form that requires one or has no text input.
const NUMERIC_INPUTS = {
  CategoryBudgetForm: ['Cement', '500'],
  WageAdvanceForm: ['Advance', '500'],
  WageSettlementForm: ['Wages, before any advance', '23,300'],
  StockMoveForm: ['Quantity on site', '175'],
  DeliveryForm: ['Quantity', '190'],
};

/** Resolves to the input values, selected options and control labels of the form. */
function getFormContent(app) {
  return app.content.evaluate((content) => ({
    values: [...content.querySelectorAll('input, textarea')].map((input) => input.value),
    selections: [...content.querySelectorAll('[aria-checked=true]')].map((option) => option.textContent),
    labels: [...content.querySelectorAll('button[aria-label]')].map((button) => button.ariaLabel),
  }));
}

async function addScanPage(app, page) {
  await app.chooseFiles('Gallery', await createJpegFile(page));
  await expect(app.getButton('View page 1')).toBeVisible();
}

async function editForm(app, routeName) {
  if (routeName === 'Handover') await app.setDate('Handover date', '6/1/2027');
  else if (routeName in NUMERIC_INPUTS) await app.fillInput(...NUMERIC_INPUTS[routeName]);
  else await app.getInput(TEXT_LABEL_PATTERN).first().fill(`சேமிக்காத மாற்றம் ${routeName}`);
}

test('every form keeps its content on a full disk, says why, and saves once there is space', async ({ app, page }) => {
  test.slow();
  const listRouteSamples = await loadDemoRoutes(app, page);
  for (const routeName of FORM_ROUTE_NAMES) {
    await test.step(routeName, async () => {
      await showRoutes(page, { name: 'About' }, listRouteSamples(routeName).at(-1));
      if (routeName === 'DocumentScan') await addScanPage(app, page);
      await app.setDevice({ isDiskFull: true });
      await editForm(app, routeName);
      const expectedContent = await getFormContent(app);

      // The draft write fails first. Save clears its message, so the second message comes from the save.
      await expect(page.getByText(OUT_OF_SPACE_MESSAGE)).toBeVisible();
      await app.pressButton(SAVE_LABEL_PATTERN);
      await expect(page.getByText(OUT_OF_SPACE_MESSAGE)).toBeInViewport();
      expect(await getRouteName(page)).toBe(routeName);
      expect(await getFormContent(app)).toEqual(expectedContent);

      await app.setDevice({ isDiskFull: false });
      await app.pressButton(SAVE_LABEL_PATTERN);
      if (routeName === 'WageSettlementForm') await app.pressButton('Later');
      await expect.poll(() => getRouteName(page)).not.toBe(routeName);
    });
  }
});

test('a form closes on a full disk with no error, and its discarded values do not return', async ({ app, page }) => {
  const { id: houseId } = await app.callService('createHouse', { name: 'Plot 27' });
  await app.navigate('ExpenseForm', { houseId });
  await app.fillInput('Amount', '4100');
  await expect.poll(() => app.callService('listDraftRoutes')).toHaveLength(1);
  await app.setDevice({ isDiskFull: true });
  await app.pressButton('Cancel');
  await app.pressButton('Discard');

  await app.pressButton(/Plot 27/);
  await app.pressButton('Add expense');
  await expect(app.getInput('Amount')).toHaveValue('');
  await expect(page.getByText(OUT_OF_SPACE_MESSAGE)).toBeHidden();
  await app.setDevice({ isDiskFull: false });
  await app.backgroundApp(1000);
  await expect.poll(() => app.callService('listDraftRoutes')).toEqual([]);
});
