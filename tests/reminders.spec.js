const { expect, test } = require('./support/fixtures');
const { enableDemoLock, enterPasscode, expectLocked } = require('./support/lockDriver');
const { expectDelivered, expectScheduled, tapLatestNotification } = require('./support/notificationDriver');
const { EXPECTED_NOTIFICATIONS_CONTRACT, runNotificationsContract } = require('./support/notificationsContract');

const DAY_MS = 86_400_000;

const getMorningTimeMs = (date) => Date.parse(`${date}T09:00+05:30`);
const countPermissionRequests = async (app) => (await app.getDevice()).notificationPermissionRequestCount;
const expectScheduleOpen = (app) => expect(app.getButton('Mark paid: Installment 1')).toBeVisible();

/** Resolves to the route params of a new contract that has an installment of ₹60,000 for each of dueDates. */
async function addContract(app, ...dueDates) {
  const { id: houseId } = await app.callService('createHouse', { name: 'Plot 27' });
  const { id: contactId } = await app.callService('createContact', { houseId, name: 'Vaigai Traders' });
  const installments = dueDates.map((dueDate) => ({ dueDate, amountPaise: 6000000 }));
  const { id } = await app.callService('createSchedule', { houseId, contactId, totalPaise: 20000000, installments });
  return { houseId, scheduleId: id };
}

async function saveInstallment(app, dateText) {
  await app.pressButton('Add installment');
  await app.fillInput('Amount', '60,000');
  await app.setDate('Due date', dateText);
  await app.pressButton('Save');
}

async function payInstallment(app, { houseId }) {
  await app.pressButton('Mark paid: Installment 1');
  await app.pressButton('Mark paid');
  await expect.poll(() => app.callService('getBudgetSummary', houseId)).toMatchObject({ spentPaise: 6000000 });
}

test('the browser stand-in meets the notifications contract', async ({ app, page }) => {
  // Before the first unlock the app neither syncs nor receives taps.
  await enableDemoLock(app);
  await app.reload();
  const contextHandle = await page.evaluateHandle(() => {
    const { notifications, clock } = window.plinthbook.adapters;
    return { notifications, clock, tapNotification: notifications.simulator.tapNotification };
  });
  expect(await contextHandle.evaluate(runNotificationsContract)).toEqual(EXPECTED_NOTIFICATIONS_CONTRACT);
});

test.describe(() => {
  test.use({ currentTime: '2027-01-07T08:00:00+05:30' });

  test('acceptance 3: before 9:00, an installment due in 3 days is scheduled for 9:00 until paid', async ({ app }) => {
    const params = await addContract(app);
    await app.navigate('ScheduleDetail', params);
    await app.callService('syncReminders');
    expect(await countPermissionRequests(app)).toBe(0);
    await saveInstallment(app, '10/1/2027');
    await expectScheduled(app, [{ title: 'Pay Vaigai Traders', fireTimeMs: getMorningTimeMs('2027-01-07') }]);
    await payInstallment(app, params);
    await expectScheduled(app, []);
    await expectDelivered(app, []);
  });
});

test('acceptance 3: after 9:00, an installment due in 3 days fires at once, and only once', async ({ app }) => {
  const params = await addContract(app);
  await app.navigate('ScheduleDetail', params);
  await saveInstallment(app, '10/1/2027');
  await expectDelivered(app, [{ body: '₹60,000 · Due 10 Jan 2027 · Installment 1 · Plot 27', isPresented: true }]);
  await app.reload();
  await app.callService('syncReminders');
  await app.navigate('ScheduleDetail', params);
  await payInstallment(app, params);
  await expectDelivered(app, [{ isPresented: false }]);
  await expectScheduled(app, []);
});

test('the lead days and the switch in Settings move and cancel a reminder', async ({ app }) => {
  await addContract(app, '2027-01-20');
  await app.selectTab('Settings');
  await app.pressButton(/^Increase days/);
  await expectScheduled(app, [{ fireTimeMs: getMorningTimeMs('2027-01-16') }]);
  await app.getControl('switch', /^Reminders at 9:00 am/).click();
  await expectScheduled(app, []);
  await app.reload();
  await app.selectTab('Settings');
  await app.getControl('switch', /^Reminders at 9:00 am/).click();
  await expectScheduled(app, [{ fireTimeMs: getMorningTimeMs('2027-01-16') }]);
});

test('with notifications denied, the record saves and a message offers Settings once', async ({ app }) => {
  await app.setDevice({ deniedPermissions: ['notifications'] });
  await app.navigate('ScheduleDetail', await addContract(app));
  await saveInstallment(app, '20/1/2027');
  await expect(app.dialog).toContainText('needs notifications to remind you');
  await app.pressButton('Settings');
  await expect.poll(() => app.listDeviceEvents('link')).toEqual(['app-settings:']);

  await saveInstallment(app, '21/1/2027');
  await expect(app.getControl('group', 'Installment 2')).toBeVisible();
  await app.callService('syncReminders');
  expect(await countPermissionRequests(app)).toBe(1);
  await app.pressButton('Back');
  await app.selectTab('Settings');
  await app.pressButton(/^Reminders cannot reach you/);
  await expect.poll(() => app.listDeviceEvents('link')).toHaveLength(2);

  await app.setDevice({ deniedPermissions: [] });
  await app.backgroundApp(1000);
  await expectScheduled(app, [{ title: 'Pay Vaigai Traders' }, { title: 'Pay Vaigai Traders' }]);
  await expect(app.getButton(/^Reminders cannot reach you/)).toBeHidden();
});

test('a tap opens its record on a cold start, and returns to it if it is already open', async ({ app, page }) => {
  await addContract(app, '2027-01-09');
  await expectDelivered(app, [{ isPresented: true }]);
  await tapLatestNotification(page, { isAppClosed: true });
  await app.reload();
  await app.pressButton('Mark paid: Installment 1');
  await expect(app.getInput('Amount')).toBeVisible();
  await tapLatestNotification(page);
  await expectScheduleOpen(app);
  await app.pressButton('Back');
  await expect(app.getButton(/Plot 27/)).toBeVisible();
});

test('the lock removes names and amounts, and a tap opens its record after the passcode', async ({ app, page }) => {
  await addContract(app, '2027-01-09', '2027-01-11');
  await expectDelivered(app, [{ title: 'Pay Vaigai Traders', isPresented: true }]);
  await enableDemoLock(app);
  await expectScheduled(app, [{ title: 'A payment is coming up' }]);
  await expectDelivered(app, [{ isPresented: false }]);

  await app.backgroundApp(DAY_MS);
  await tapLatestNotification(page);
  await expectLocked(app);
  await enterPasscode(app);
  await expectScheduleOpen(app);

  await tapLatestNotification(page, { isAppClosed: true });
  await app.reload();
  await expectLocked(app);
  await enterPasscode(app);
  await expectScheduleOpen(app);
});

test('a tap for a deleted record says so', async ({ app, page }) => {
  const { houseId } = await addContract(app, '2027-01-09');
  await expectDelivered(app, [{ isPresented: true }]);
  await app.callService('deleteHouse', houseId);
  await tapLatestNotification(page);
  await expect(app.dialog).toContainText('paid, changed or deleted');
});

test('a summary opens the chosen record above an unsaved form of the same kind', async ({ app, page }) => {
  const { id: houseId } = await app.callService('createHouse', { name: 'Home', status: 'Completed' });
  await app.callService('setRemindersEnabled', false);
  await app.callService('createUtilityBill', { houseId, amountPaise: 184000, dueDate: '2027-01-09' });
  await app.callService('createAppliance', { houseId, name: 'Geyser', warrantyEnd: '2027-01-27' });
  await app.callService('setRemindersEnabled', true);
  await expectDelivered(app, [{ title: '2 things are coming up' }]);

  await app.navigate('UtilityBillForm', { houseId });
  await app.fillInput('Amount', '555');
  await tapLatestNotification(page);
  await expect(app.dialog).toContainText('Geyser warranty');
  await app.pressButton(/^Electricity bill/);
  await expect(app.getInput('Amount')).toHaveValue(/1,840/);
  await app.pressButton('Cancel');
  await expect(app.getInput('Amount')).toHaveValue(/555/);
});
