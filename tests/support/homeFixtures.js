// The Playwright `test` of specs that start on the Home dashboard of an empty completed house.
const { expect, test } = require('./fixtures');

exports.expect = expect;

exports.test = test.extend({
  houseId: [
    async ({ app }, runTest) => {
      const house = await app.callService('createHouse', { name: 'Plot 27', status: 'Completed' });
      await app.selectTab('Home');
      await app.pressButton(/Plot 27/);
      await expect(app.getControl('group', 'Coming up')).toContainText('Nothing is due');
      await runTest(house.id);
    },
    { auto: true },
  ],
});
