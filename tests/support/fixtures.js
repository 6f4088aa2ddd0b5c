// The Playwright `test` of every spec. It opens the app, and fails on a console error or a request to another origin.
const { test: baseTest, expect } = require('@playwright/test');
const { createAppDriver } = require('./appDriver');

exports.expect = expect;

exports.test = baseTest.extend({
  currentTime: [undefined, { option: true }],

  app: [
    async ({ page, context, baseURL, currentTime }, runTest) => {
      const violations = [];
      context.on('console', (message) => message.type() === 'error' && violations.push(message.text()));
      context.on('weberror', (webError) => violations.push(webError.error().stack));
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (!['blob:', 'data:'].includes(url.protocol) && url.origin !== baseURL) violations.push(`Request to ${url}`);
      });

      const app = createAppDriver(page);
      await app.open(currentTime);
      await runTest(app);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});
