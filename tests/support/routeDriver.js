// Opens any route on the demo data in a Playwright page.
const { expect } = require('@playwright/test');
const { ROUTES } = require('../../constants/routes');
const { loadRouteSamples } = require('./routeSamples');

const NAVIGATOR_ROUTE_NAMES = [ROUTES.tabs, ROUTES.buildingTab, ROUTES.homeTab];

exports.SCREEN_ROUTE_NAMES = Object.values(ROUTES).filter((routeName) => !NAVIGATOR_ROUTE_NAMES.includes(routeName));

function queryRows(page, sql) {
  return page.evaluate(async (sql) => (await window.plinthbook.getDeps()).database.getAll({ sql, values: [] }), sql);
}

exports.queryRows = queryRows;

/** Loads the demo data and resolves to the listRouteSamples function of loadRouteSamples. */
exports.loadDemoRoutes = async function loadDemoRoutes(app, page) {
  return loadRouteSamples((sql) => queryRows(page, sql), await app.loadDemoData());
};

/** Waits until the queued statements have run and the rendered text is stable. */
async function waitForIdle(page) {
  await page.evaluate(async () => {
    const { database } = await window.plinthbook.getDeps();
    let previousText;
    do {
      previousText = document.body.textContent;
      await new Promise((resolve) => requestIdleCallback(resolve));
      // Statements run in order, so this one resolves after those that the screen has queued.
      await database.getAll({ sql: 'SELECT 1', values: [] });
      await new Promise((resolve) => requestIdleCallback(resolve));
    } while (document.body.textContent !== previousText);
  });
  await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
}

/** Replaces the root stack with routes. */
exports.showRoutes = async function showRoutes(page, ...routes) {
  await page.evaluate((routes) => window.plinthbook.navigationRef.resetRoot({ routes }), routes);
  await waitForIdle(page);
};

exports.getRouteName = (page) => page.evaluate(() => window.plinthbook.navigationRef.getCurrentRoute().name);
