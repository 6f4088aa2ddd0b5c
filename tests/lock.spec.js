const { expectAccessible } = require('./support/accessibility');
const { expect, test } = require('./support/fixtures');
const { enableDemoLock, enterPasscode, expectLocked } = require('./support/lockDriver');
const { EXPECTED_SECURE_STORE_CONTRACT, runSecureStoreContract } = require('./support/secureStoreContract');

const TWO_MINUTES_MS = 120_000;

async function openExpense(app) {
  const { id: houseId } = await app.callService('createHouse', { name: 'Plot 27' });
  await app.callService('createExpense', { houseId, category: 'Cement', amountPaise: 410000, note: 'Roof slab' });
  await app.navigate('ExpenseList', { houseId });
  await app.pressButton(/Roof slab/);
  await expect(app.getInput('Amount')).toHaveValue('4,100');
}

async function expectUnlocked(app) {
  await expect(app.getButton('Add your first house')).toBeVisible();
}

test('the browser stand-in meets the secure store contract', async ({ page }) => {
  const storeHandle = await page.evaluateHandle(() => window.plinthbook.adapters.secureStore);
  expect(await storeHandle.evaluate(runSecureStoreContract)).toEqual(EXPECTED_SECURE_STORE_CONTRACT);
});

test('acceptance 11: 2 minutes in the background lock the app, and 5 wrong passcodes delay entry by 30 s', async ({
  app,
  page,
}) => {
  await enableDemoLock(app);
  await app.backgroundApp(30_000);
  await expectUnlocked(app);
  await app.backgroundApp(TWO_MINUTES_MS);
  await expectLocked(app);
  await expectAccessible(page);

  for (let index = 0; index < 5; index += 1) await enterPasscode(app, '111111');
  await expect(app.content).toContainText(/Try again in (30|2\d) seconds/);
  await expect(app.getButton('1')).toBeDisabled();

  // The wall clock is set forward and the phone reboots, so the delay does not depend on how long the reload takes.
  const { clockOffsetMs } = await app.getDevice();
  await app.setDevice({ clockOffsetMs: clockOffsetMs + TWO_MINUTES_MS, monotonicOffsetMs: 0 });
  await app.reload();
  await expect(app.getButton('1')).toBeDisabled();
  await app.pressButton('Forgot your passcode?');
  await expect(app.content).toContainText('nobody can reset the passcode');
  await app.pressButton('Back to the passcode');

  await app.backgroundApp(30_000);
  await enterPasscode(app);
  await expectUnlocked(app);
});

test('after cancelled face recognition, Back and Tab reach no record and the typed amount is kept', async ({
  app,
  page,
}) => {
  await enableDemoLock(app, { hasBiometrics: true });
  await openExpense(app);
  await app.fillInput('Amount', '5,200');
  await app.setDevice({ biometricsOutcome: 'Cancel', biometricsPromptCount: 0 });
  await app.backgroundApp(TWO_MINUTES_MS);
  await expect.poll(app.getDevice).toMatchObject({ biometricsPromptCount: 1 });

  for (const key of ['9', 'Escape', 'Escape', 'Tab']) await page.keyboard.press(key);
  await expectLocked(app);
  await expect(app.content.locator(':focus')).toHaveCount(1);
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Plot 27|Roof slab|5,200|Amount/);

  await enterPasscode(app);
  await expect(app.getInput('Amount')).toHaveValue('5,200');
  await expect(app.dialog).toHaveCount(0);
  expect((await app.getDevice()).biometricsPromptCount).toBe(1);
});

test('face recognition unlocks at launch, and again from its key after a cancellation', async ({ app }) => {
  await enableDemoLock(app, { hasBiometrics: true });
  await app.reload();
  await expectUnlocked(app);

  await app.setDevice({ biometricsOutcome: 'Cancel', biometricsPromptCount: 0 });
  await app.backgroundApp(TWO_MINUTES_MS);
  await expect.poll(app.getDevice).toMatchObject({ biometricsPromptCount: 1 });
  await app.setDevice({ biometricsOutcome: 'Match' });
  await app.pressButton('Use face or fingerprint');
  await expectUnlocked(app);
});

test('a dialog that opens while locked is hidden and does not receive Back', async ({ app, page }) => {
  await enableDemoLock(app);
  await openExpense(app);
  await app.pressButton('Add bill photo');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressButton('Take a photo')]);
  await app.backgroundApp(TWO_MINUTES_MS);
  await expectLocked(app);
  await fileChooser.setFiles({ name: 'bill.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
  await expect(app.dialog).toHaveCount(0);

  await page.keyboard.press('Escape');
  await enterPasscode(app);
  await expect(app.dialog).toContainText('That could not be done');
});

test('a toast is not rendered until the app is unlocked', async ({ app, page }) => {
  await enableDemoLock(app);
  const { id: houseId } = await app.callService('createHouse', { name: 'Plot 27' });
  await app.navigate('ExpenseForm', { houseId });
  await app.fillInput('Amount', '4,100');
  await app.selectChip('Cement');
  // The database queue is held, so that Save completes after the app has locked.
  await page.evaluate(async () => {
    const { database } = await window.plinthbook.getDeps();
    database.runExclusive(() => new Promise((resolve) => (window.releaseDatabase = resolve)));
  });
  await app.pressButton('Save and add another');
  await app.backgroundApp(TWO_MINUTES_MS);
  await expectLocked(app);
  await page.evaluate(() => window.releaseDatabase());
  await expect(page.getByRole('textbox', { name: 'Amount', exact: true, includeHidden: true })).toHaveValue('');
  expect(await page.getByRole('status', { includeHidden: true }).count()).toBe(0);

  await enterPasscode(app);
  await expect(page.getByRole('status')).toHaveText('₹4,100 saved');
});

test('the app switcher shows only the logo, and a locked launch mounts no record', async ({ app, page }) => {
  await enableDemoLock(app);
  const captureAppSwitcher = async () => {
    await app.setDevice({ appState: 'inactive' });
    await expect(app.getControl('img', 'Plinthbook')).toBeVisible();
    const screenshot = await page.screenshot();
    await app.setDevice({ appState: 'active' });
    return screenshot;
  };
  const expectedScreenshot = await captureAppSwitcher();
  await openExpense(app);
  expect((await captureAppSwitcher()).equals(expectedScreenshot)).toBe(true);

  await app.reload();
  await expectLocked(app);
  await expect.poll(app.getDevice).toMatchObject({ isScreenPrivacyEnabled: true });
  await expect(page.getByRole('tab', { includeHidden: true })).toHaveCount(0);
  await enterPasscode(app);
  await expect(app.getButton(/Plot 27/)).toBeVisible();
});

test('an unreadable secure store and an unreadable database both stay behind the lock', async ({ app, page }) => {
  await enableDemoLock(app);
  await page.evaluate(async () => {
    const { database } = await window.plinthbook.getDeps();
    await database.runExclusive((handle) => handle.executeScript('PRAGMA user_version = 999'));
  });
  await app.setDevice({ isSecureStoreFailing: true });
  await app.reload();
  await expect(app.content).toContainText('The lock could not be read');

  await app.setDevice({ isSecureStoreFailing: false });
  await app.pressButton('Try again');
  await expectLocked(app);
  await enterPasscode(app);
  await expect(app.content).toContainText('Your records could not be opened');
});
