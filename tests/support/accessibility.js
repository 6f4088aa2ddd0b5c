// The accessibility check of the browser tests.
const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');

/** Fails on a serious or critical axe-core violation. The sandboxed frame of the PDF viewer cannot be inspected. */
exports.expectAccessible = async function expectAccessible(page, message) {
  // Evaluating the axe-core source takes longer than the analysis, so later calls inject an empty statement.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .exclude('iframe')
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  expect.soft(findings, message).toEqual([]);
};
