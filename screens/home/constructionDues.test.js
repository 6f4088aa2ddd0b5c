import { completeHouse } from '../../features/houses/services/houseService';
import { settleSchedule } from '../../features/payments/services/adjustmentService';
import { recordPayment } from '../../features/payments/services/paymentService';
import { createUtilityBill } from '../../features/utilityBills/services/utilityBillService';
import { createPaymentFixture } from '../../tests/support/paymentFixtures';
import { readAllPages } from '../../tests/support/readAllPages';
import { getHomeSummary, listComingUp, listHouseComingUp } from './homeQueries';

const toTuples = (items) => items.map(({ kind, date, amountPaise }) => [kind, date, amountPaise]);

it('merges construction dues by date, and lists every other balance until nothing is owed', async () => {
  const { deps, houseId, addContract, addPurchase } = await createPaymentFixture();
  const listDashboardTuples = async () => toTuples((await getHomeSummary(deps, houseId)).comingUp);
  const installments = ['2027-01-06', '2027-01-14', '2027-06-01'].map((dueDate) => ({ dueDate, amountPaise: 1000 }));
  const { id: scheduleId } = await addContract({ totalPaise: 3500, advancePaise: 0, installments });
  const purchase = await addPurchase({ amountPaise: 700 });
  expect(await listComingUp(deps, {})).toEqual([]);

  await completeHouse(deps, { houseId });
  await createUtilityBill(deps, { houseId, amountPaise: 300, dueDate: '2027-01-10' });
  const billTuple = ['Bill', '2027-01-10', 300];
  const dueTuples = [['Installment', '2027-01-06', 1000], billTuple, ['Installment', '2027-01-14', 1000]];
  expect(await listDashboardTuples()).toEqual([...dueTuples, ['Balance', null, 700]]);
  for (const limit of [1, 3, 4, 6]) {
    const items = await readAllPages(deps, listHouseComingUp, { houseId, endDate: '2028-01-07', limit });
    expect(toTuples(items)).toEqual([
      ...dueTuples,
      ['Installment', '2027-06-01', 1000],
      ['Balance', '2027-01-06', 3500],
      ['Balance', null, 700],
    ]);
  }

  await recordPayment(deps, { scheduleId, amountPaise: 2000 });
  expect(await listDashboardTuples()).toEqual([billTuple, ['Balance', '2027-06-01', 1500], ['Balance', null, 700]]);
  await recordPayment(deps, { scheduleId, amountPaise: 1000 });
  await recordPayment(deps, { scheduleId: purchase.scheduleId });
  expect(await listDashboardTuples()).toEqual([billTuple, ['Balance', null, 500]]);
  await settleSchedule(deps, scheduleId);
  expect(await listDashboardTuples()).toEqual([billTuple]);
});
