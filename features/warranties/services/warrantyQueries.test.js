import { readAllPages } from '../../../tests/support/readAllPages';
import { createTestHome } from '../../../tests/support/testHome';
import { addCalendarDays } from '../../../utils/dates';
import { createAppliance } from '../../appliances/services/applianceService';
import { createHouse } from '../../houses/services/houseService';
import {
  countHiddenWarranties,
  describeRemainingDays,
  listUpcomingWarranties,
  listWarranties,
  listWarrantyPage,
} from './warrantyQueries';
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

it('pages the timeline from the last two expired warranties, or through all that match a filter', async () => {
  for (const dayCount of [31, -9, 0, -1, 30, -5, 30, -2]) {
    await createWarranty(deps, { houseId, item: `Roof ${dayCount}`, end: addCalendarDays('2027-01-07', dayCount) });
  }
  for (const [filter, expectedHiddenCount, expectedDayCounts] of [
    [{}, 2, [-2, -1, 0, 30, 30, 31]],
    [{ status: 'Expired' }, 0, [-9, -5, -2, -1]],
    [{ status: 'ExpiringSoon' }, 0, [0, 30, 30]],
    [{ status: 'Ok' }, 0, [31]],
    [{ query: 'roof warranty -9' }, 0, [-9]],
  ]) {
    const rows = await readAllPages(deps, listWarrantyPage, { ...filter, limit: 2 });
    expect(rows.map((row) => row.remainingDayCount)).toEqual(expectedDayCounts);
    expect(await countHiddenWarranties(deps, filter)).toBe(expectedHiddenCount);
  }
});
