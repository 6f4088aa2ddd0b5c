// Actions and assertions that the steps of journey.spec.js share.
const fs = require('node:fs');
const { expect } = require('@playwright/test');

/** Runs action, and resolves to the number of pointer presses that the page received meanwhile. */
exports.countPresses = async function countPresses(page, action) {
  const counter = await page.evaluateHandle(() => {
    const state = { pressCount: 0, handleEvent: () => (state.pressCount += 1) };
    window.addEventListener('pointerdown', state, true);
    return state;
  });
  await action();
  return counter.evaluate((state) => {
    window.removeEventListener('pointerdown', state, true);
    return state.pressCount;
  });
};

/** Unlike `app.fillInput`, this fails if the input would need a press to take the focus. */
exports.typeInFocusedInput = async function typeInFocusedInput({ app, page }, inputName, text) {
  await expect(app.getInput(inputName)).toBeFocused();
  await page.keyboard.insertText(text);
};

/** Presses Back once for each of headings, and waits for the screen with that heading. */
exports.goBackThrough = async function goBackThrough(app, ...headings) {
  for (const heading of headings) {
    await app.pressButton('Back');
    await expect(app.getControl('heading', heading)).toBeVisible();
  }
};

exports.downloadFile = async function downloadFile({ app, page }, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton(buttonName)]);
  return fs.readFileSync(await download.path());
};

/** Checks the construction dashboard. Each value is the displayed text of an amount. */
exports.expectTotals = async function expectTotals(app, { spent, owed, left }) {
  await expect(app.getControl('group', 'Budget').getByText(spent, { exact: true }).first()).toBeVisible();
  await expect(app.getControl('group', `Still owed: ${owed}`)).toBeVisible();
  await expect(app.getControl('group', `Left after dues: ${left}`)).toBeVisible();
};
