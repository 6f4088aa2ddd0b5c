const { expectAccessible } = require('./support/accessibility');
const { expect, test } = require('./support/fixtures');
const { listLayoutViolations } = require('./support/layoutViolations');
const { SCREEN_ROUTE_NAMES, getRouteName, loadDemoRoutes, showRoutes } = require('./support/routeDriver');
const { widenDemoContent } = require('./support/wideContent');

// Shards run in parallel, and each loads the demo data once.
const SHARD_COUNT = 3;
const ERROR_STATE_PATTERN = /Something went wrong|could not be (loaded|opened)|has been deleted|did not work/;
const INVALID_VALUE_PATTERN = /NaN|undefined|\bnull\b|Infinity|Invalid Date|\[object /;

test.use({ viewport: { width: 320, height: 800 } });

function getVisibleText(page) {
  return page.evaluate(() =>
    [
      document.body.innerText,
      ...[...document.querySelectorAll('input, textarea')].map((input) => input.value),
      ...[...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel),
    ].join('\n'),
  );
}

test('listLayoutViolations reports each kind of violation', async ({ app, page }) => {
  await expect(app.getButton('Add your first house')).toBeVisible();
  await app.content.evaluate((content) =>
    content.insertAdjacentHTML(
      'afterbegin',
      `<div style="width: 400px">Wide</div>
      <div style="width: 40px; overflow: hidden">₹1,00,00,000</div>
      <div style="width: 60px; overflow-wrap: anywhere">₹2,00,00,000</div>
      <button style="width: 44px; height: 43px">Low</button>`,
    ),
  );
  expect(await page.evaluate(listLayoutViolations)).toEqual([
    'Horizontal overflow: Wide',
    'Cut amount ₹1,00,00,000: ₹1,00,00,000',
    'Cut amount ₹2,00,00,000: ₹2,00,00,000',
    'Touch target of 44 x 43 px: Low',
  ]);
});

for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex += 1) {
  test(`screens hold Tamil names and crore amounts at 320 px, shard ${shardIndex + 1}`, async ({ app, page }) => {
    test.slow();
    // Without a listener, Chromium cancels the camera's file chooser, and PhotoCapture then goes back.
    page.on('filechooser', () => {});
    const listRouteSamples = await loadDemoRoutes(app, page);
    await widenDemoContent(page);
    await expect(app.content).toContainText(/திருப்பரங்குன்றம்.*₹42,42,00,000/);

    for (const routeName of SCREEN_ROUTE_NAMES.filter((_, index) => index % SHARD_COUNT === shardIndex)) {
      const samples = listRouteSamples(routeName);
      for (const [sampleIndex, route] of samples.entries()) {
        const sampleName = `${routeName}[${sampleIndex}]`;
        await showRoutes(page, route);
        expect(await getRouteName(page)).toBe(routeName);
        const text = await getVisibleText(page);
        expect.soft(text, sampleName).not.toMatch(ERROR_STATE_PATTERN);
        expect.soft(text, sampleName).not.toMatch(INVALID_VALUE_PATTERN);
        expect.soft(await page.evaluate(listLayoutViolations), sampleName).toEqual([]);
        // axe-core runs once per route, to limit the duration.
        if (route === samples.at(-1)) await expectAccessible(page, sampleName);
      }
    }
  });
}
