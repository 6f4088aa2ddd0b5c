// Remakes the pictures in docs/screenshots/ from the demo data. Usage: npm run screenshots
const { expect, test } = require('../tests/support/fixtures');

test('captures the screenshots of the manual', async ({ app, page }) => {
  async function captureScreen(fileName, expectedText) {
    await expect(app.content).toContainText(expectedText);
    await page.waitForTimeout(500);
    await page.screenshot({ path: `docs/screenshots/${fileName}.png` });
  }

  await app.loadDemoData();
  await app.pressButton(/Anna Nagar house/);
  await captureScreen('dashboard', 'Still owed');
  await app.pressButton('Photos');
  await captureScreen('photos', 'Today');
  await app.pressButton('Back');
  await app.selectTab('Home');
  await app.pressButton(/Thirunagar house/);
  await captureScreen('home', 'Coming up');
  await app.selectTab('Building');
  await app.pressButton('Add expense');
  await app.fillInput('Amount', '23600');
  await app.selectChip('Cement');
  await app.selectChip('18%');
  await captureScreen('expense', '₹20,000 + 18%');
});
