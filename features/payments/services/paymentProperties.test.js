import {
  checkPaymentSequences,
  getExpectedPendingPaise,
  listExpectedInstallments,
} from '../../../tests/support/paymentModel';
import { createTestDeps } from '../../../tests/support/testDeps';
import { sumBy } from '../../../utils/collections';
import { getBudgetSummary } from '../../budget/services/budgetService';
import { listOpenInstallments, listOwedByCategory } from './dueQueries';
import { listSchedules } from './scheduleQueries';
import { getVendorStatement } from './vendorQueries';

const mapOutstanding = (rows) => Object.fromEntries(rows.map((row) => [row.id, row.outstandingPaise]));

it('agrees with a simple model after every create, pay, edit and delete', async () => {
  const deps = await createTestDeps();
  await checkPaymentSequences(deps, async (model) => {
    const { houseId } = model;
    const expectedSchedules = model.schedules.map((schedule) => ({
      id: schedule.id,
      pendingPaise: getExpectedPendingPaise(model, schedule),
      installments: listExpectedInstallments(model, schedule),
    }));
    const schedules = await listSchedules(deps, { houseId });
    expect(schedules).toMatchObject(expectedSchedules);
    for (const { totalPaise, advancePaise, paidPaise, pendingPaise } of schedules) {
      expect(pendingPaise).toBe(Math.max(0, totalPaise - advancePaise - paidPaise));
    }

    const owedPaise = sumBy(expectedSchedules, 'pendingPaise');
    expect(await getBudgetSummary(deps, houseId)).toMatchObject({
      spentPaise: sumBy(model.expenses, 'amountPaise'),
      owedPaise,
    });
    expect(sumBy(await listOwedByCategory(deps, houseId), 'owedPaise')).toBe(owedPaise);

    const expectedOpenRows = expectedSchedules
      .flatMap((row) => row.installments)
      .filter((row) => row.dueDate && row.outstandingPaise > 0);
    expect(mapOutstanding(await listOpenInstallments(deps))).toEqual(mapOutstanding(expectedOpenRows));

    const { summary, entries } = await getVendorStatement(deps, { houseId, contactId: model.contactIds[0] });
    expect(entries.at(-1)?.balancePaise ?? 0).toBe(summary.owedPaise - summary.excessPaise);
  });
});
