import { createTestHome } from '../../../tests/support/testHome';
import { createAppliance } from '../../appliances/services/applianceService';
import { createHouse } from '../../houses/services/houseService';
import { describeRemainingDays, listUpcomingWarranties, listWarranties } from './warrantyQueries';
import { createWarranty } from './warrantyService';

let deps, houseId, setToday;

beforeEach(async () => {
  ({ deps, houseId, setToday } = await createTestHome());
});

it.each(['Asia/Kolkata', 'America/Los_Angeles'])('has the status for 31, 30, 0 and -1 days in %s', async (timeZone) => {
  setTimeZone(timeZone);
  await createWarranty(deps, { houseId, item: 'Roof', end: '2027-03-31' });
  for (const [today, remainingDayCount, status] of [
    ['2027-02-28', 31, 'Ok'],
    ['2027-03-01', 30, 'ExpiringSoon'],
    ['2027-03-31', 0, 'ExpiringSoon'],
    ['2027-04-01', -1, 'Expired'],
  ]) {
    for (const time of ['00:01', '23:59']) {
      setToday(today, time);
      expect(await listWarranties(deps)).toMatchObject([{ remainingDayCount, status }]);
      expect(await listUpcomingWarranties(deps)).toHaveLength(status === 'Expired' ? 0 : 1);
    }
  }
});

it('lists each warranty of all houses and appliances once, by end date', async () => {
  const otherHouse = await createHouse(deps, { name: 'Flat', status: 'Completed' });
  const appliance = await createAppliance(deps, { houseId, name: 'Fridge', warrantyEnd: '2027-01-27' });
  await createWarranty(deps, { houseId, applianceId: appliance.id, item: 'Compressor', end: '2036-01-06' });
  await createWarranty(deps, { houseId: otherHouse.id, item: 'Waterproofing', end: '2030-05-01' });

  expect(await listWarranties(deps)).toMatchObject([
    { item: 'Fridge', end: '2027-01-27', status: 'ExpiringSoon', houseName: 'Home' },
    { item: 'Waterproofing', status: 'Ok', houseName: 'Flat' },
    { item: 'Fridge · Compressor', status: 'Ok' },
  ]);
  expect(await listWarranties(deps, { houseId: otherHouse.id })).toMatchObject([{ item: 'Waterproofing' }]);
});

it.each([
  [-50, '50 days ago'],
  [0, 'Ends today'],
  [1, '1 day left'],
  [251, '8 months left'],
  [365, '1 year left'],
  [729, '23 months left'],
  [1499, '4 years left'],
])('describes %i remaining days as %j', (dayCount, expectedText) => {
  expect(describeRemainingDays(dayCount)).toBe(expectedText);
});
