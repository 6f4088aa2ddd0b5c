// Reads and taps the notifications of the simulated phone in a Playwright page.
const { expect } = require('@playwright/test');

function expectDeviceList(app, stateKey, expectedEntries) {
  return expect.poll(async () => (await app.getDevice())[stateKey]).toMatchObject(expectedEntries);
}

/** Waits until the scheduled notifications, earliest first, match expectedEntries. */
exports.expectScheduled = (app, expectedEntries) => expectDeviceList(app, 'scheduledNotifications', expectedEntries);

/** Waits until all deliveries so far, oldest first, match expectedEntries. */
exports.expectDelivered = (app, expectedEntries) => expectDeviceList(app, 'deliveredNotifications', expectedEntries);

/** Taps the latest delivered notification. With options.isAppClosed, the app receives the tap on its next launch. */
exports.tapLatestNotification = function tapLatestNotification(page, { isAppClosed = false } = {}) {
  return page.evaluate(
    (methodName) => {
      const { simulator } = window.plinthbook.adapters.notifications;
      simulator[methodName](simulator.listDelivered().at(-1).identifier);
    },
    isAppClosed ? 'queueTap' : 'tapNotification',
  );
};
