const { expectAccessible } = require('./support/accessibility');
const { expect, test } = require('./support/fixtures');
const { enableDemoLock, enterPasscode, expectLocked } = require('./support/lockDriver');

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(({ app }) => app.selectTab('Settings'));

test('setting the lock warns that there is no recovery and takes the passcode twice', async ({ app, page }) => {
  await app.getControl('switch', /App lock/).click();
  await expect(app.dialog).toContainText('cannot be recovered');
  await expect(app.getButton('Export a backup first')).toBeVisible();
  await app.pressButton('Set a passcode');

  await enterPasscode(app, '049');
  await expect(app.getButton('Continue')).toBeDisabled();
  await app.pressButton('1');
  await expect(app.getButton('Continue')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await app.pressButton('Continue');
  await enterPasscode(app, '0492');
  await expect(app.content).toContainText('The two passcodes were different');

  await enterPasscode(app, '0491789');
  await app.pressButton('Delete last digit');
  await app.pressButton('Continue');
  await enterPasscode(app, '04917');
  await expect(app.getControl('switch', /App lock/)).toBeChecked();

  await app.reload();
  await expectLocked(app);
  await enterPasscode(app, '04917');
  await expect(app.getButton('Add your first house')).toBeVisible();
});

test('changing and removing the lock need the passcode', async ({ app }) => {
  await enableDemoLock(app);
  await app.pressButton('Change passcode');
  await enterPasscode(app, '111111');
  await expect(app.content).toContainText('Wrong passcode');
  await enterPasscode(app);
  await enterPasscode(app, '8642');
  await app.pressButton('Continue');
  await enterPasscode(app, '8642');

  await app.getControl('switch', /App lock/).click();
  await enterPasscode(app, '2580');
  await expect(app.content).toContainText('Wrong passcode');
  await enterPasscode(app, '8642');
  await expect(app.getControl('switch', /App lock/)).not.toBeChecked();
  await expect.poll(app.getDevice).toMatchObject({ isScreenPrivacyEnabled: false });
  await app.reload();
  await expect(app.getButton('Add your first house')).toBeVisible();
});

test('face or fingerprint needs an enrolment and the passcode', async ({ app }) => {
  const biometricsSwitch = app.getControl('switch', 'Face or fingerprint');
  await enableDemoLock(app);
  await app.setDevice({ biometricsOutcome: 'NotEnrolled' });
  await biometricsSwitch.click();
  await expect(app.dialog).toContainText('is not set up');
  await app.pressButton('OK');

  await app.setDevice({ biometricsOutcome: 'Match' });
  for (const isChecked of [true, false]) {
    await biometricsSwitch.click();
    await enterPasscode(app);
    await expect(biometricsSwitch).toBeChecked({ checked: isChecked });
  }
});
