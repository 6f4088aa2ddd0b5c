// The behaviour that every notifications adapter shares. runNotificationsContract has no free variables, so a browser
// can run it. tapNotification(identifier) taps a presented notification.

exports.runNotificationsContract = async function runNotificationsContract({ notifications, clock, tapNotification }) {
  const startTimeMs = clock.getCurrentTime().getTime();
  const schedule = (identifier, delayMs, title = identifier) =>
    notifications.schedule({
      identifier,
      title,
      body: 'வீடு ₹500',
      fireTimeMs: startTimeMs + delayMs,
      data: { identifiers: [identifier], isRedacted: false },
    });
  const toResults = (entries) =>
    entries.map(({ fireTimeMs, ...entry }) => ({ ...entry, delayMs: fireTimeMs - startTimeMs }));

  const permissions = [
    await notifications.isPermissionGranted(),
    await notifications.requestPermission(),
    await notifications.isPermissionGranted(),
  ];

  await schedule('replaced', 3_600_000);
  await schedule('replaced', 7_200_000, 'New title');
  await schedule('cancelled', 3_600_000);
  await notifications.cancel('cancelled');
  await notifications.cancel('missing');
  await schedule('past', 3_600_000);
  await schedule('past', -1000);
  await schedule('current', 0);
  await schedule('dismissed', 0);
  await notifications.dismiss('dismissed');
  await notifications.dismiss('missing');
  const scheduled = toResults(await notifications.listScheduled());
  const presented = toResults(await notifications.listPresented());

  const taps = [];
  const recordTap = (notification) => taps.push(notification);
  tapNotification('past');
  const unsubscribe = notifications.subscribeToTaps(recordTap);
  tapNotification('current');
  unsubscribe();
  notifications.subscribeToTaps(recordTap)();
  await schedule('unsubscribed', 0);
  tapNotification('unsubscribed');

  return { permissions, scheduled, presented, taps: toResults(taps) };
};

function buildResult(identifier, delayMs, title = identifier) {
  return { identifier, title, body: 'வீடு ₹500', delayMs, data: { identifiers: [identifier], isRedacted: false } };
}

exports.EXPECTED_NOTIFICATIONS_CONTRACT = {
  permissions: [false, true, true],
  scheduled: [buildResult('replaced', 7_200_000, 'New title')],
  presented: [buildResult('past', -1000), buildResult('current', 0)],
  taps: [buildResult('past', -1000), buildResult('current', 0)],
};
