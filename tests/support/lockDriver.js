// Drives the lock screen and the passcode steps in a Playwright page.
const { expect } = require('@playwright/test');
const { DEMO_PASSCODE } = require('../../dev/demoPasscode');

/** Waits until the previous entry has been checked, then presses the keys of passcode. */
exports.enterPasscode = async function enterPasscode(app, passcode = DEMO_PASSCODE) {
  await expect(app.getControl('img', /^0 of \d digits/)).toBeVisible();
  for (const digit of passcode) await app.pressButton(digit);
};

exports.enableDemoLock = async function enableDemoLock(app, { hasBiometrics } = {}) {
  await app.callService('enableLock', { newPasscode: DEMO_PASSCODE });
  if (hasBiometrics) await app.callService('enableBiometrics', { currentPasscode: DEMO_PASSCODE });
};

exports.expectLocked = async function expectLocked(app) {
  await expect(app.content).toContainText('Plinthbook is locked');
};
