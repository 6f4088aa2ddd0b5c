import { createPaymentFixture } from '../../../tests/support/paymentFixtures';
import { dumpTables } from '../../../tests/support/testDeps';
import { deleteExpense, updateExpense } from '../../expenses/services/expenseService';
import { HouseStatusError } from '../../houses/services/houseGuards';
import { completeHouse } from '../../houses/services/houseService';
import { createAdjustment, deleteAdjustment, settleSchedule, updateAdjustment } from './adjustmentService';
import { createAdvance, deletePurchase, updatePurchase } from './creditService';
import { getOwedPaise } from './dueQueries';
import { setInstallmentDueDate } from './installmentService';
import { linkExpenses, recordPayment } from './paymentService';
import { deleteSchedule, updateSchedule } from './scheduleService';

it('allows paying what is owed, correcting that payment, moving its date and settling', async () => {
  const { deps, houseId, addContract, listOutstanding } = await createPaymentFixture();
  const { id: scheduleId, installments } = await addContract();
  await completeHouse(deps, { houseId });

  const payment = await recordPayment(deps, { scheduleId });
  await expect(updateExpense(deps, payment.id, { amountPaise: 45_000_001 })).rejects.toMatchObject({
    field: 'amountPaise',
  });
  await updateExpense(deps, payment.id, { amountPaise: 16_000_000 });
  expect(await listOutstanding(scheduleId)).toEqual([0, 14_000_000, 15_000_000]);
  await deleteExpense(deps, payment.id);
  expect(await setInstallmentDueDate(deps, installments[0].id, '2027-03-01')).toMatchObject({ dueDate: '2027-03-01' });
  await settleSchedule(deps, scheduleId);
  expect(await getOwedPaise(deps, houseId)).toBe(0);
  await expect(recordPayment(deps, { scheduleId, amountPaise: 1 })).rejects.toThrow(HouseStatusError);
});

it('refuses every other write', async () => {
  const { deps, houseId, vendor, addContract, addExpense, addPurchase } = await createPaymentFixture();
  const { id: scheduleId, installments } = await addContract();
  const earlierPayment = await recordPayment(deps, { scheduleId, installmentId: installments[0].id });
  const adjustment = await createAdjustment(deps, { scheduleId, amountPaise: 100 });
  const [expense, purchase] = [await addExpense(), await addPurchase()];
  await completeHouse(deps, { houseId });
  const laterPayment = await recordPayment(deps, { scheduleId, amountPaise: 100 });
  const expectedTables = await dumpTables(deps);

  const writes = [
    () => addContract(),
    () => updateSchedule(deps, scheduleId, { title: 'Renamed' }),
    () => deleteSchedule(deps, scheduleId),
    () => setInstallmentDueDate(deps, installments[0].id, null),
    () => addPurchase(),
    () => updatePurchase(deps, purchase.id, { amountPaise: 1 }),
    () => deletePurchase(deps, purchase.id),
    () => createAdvance(deps, { ...vendor, category: 'Sand', amountPaise: 1 }),
    () => addExpense({ scheduleId, isAdvance: true }),
    () => addExpense({ scheduleId, isRefund: true }),
    () => createAdjustment(deps, { scheduleId, amountPaise: -1 }),
    () => updateAdjustment(deps, adjustment.id, { amountPaise: 1 }),
    () => deleteAdjustment(deps, adjustment.id),
    () => linkExpenses(deps, { scheduleId, expenseIds: [expense.id] }),
    () => updateExpense(deps, expense.id, { scheduleId }),
    () => updateExpense(deps, earlierPayment.id, { amountPaise: 1 }),
    () => deleteExpense(deps, earlierPayment.id),
    () => updateExpense(deps, laterPayment.id, { scheduleId: null }),
    () => updateExpense(deps, laterPayment.id, { scheduleId: purchase.scheduleId }),
  ];
  for (const runWrite of writes) await expect(runWrite()).rejects.toThrow(HouseStatusError);
  expect(await dumpTables(deps)).toEqual(expectedTables);
});
