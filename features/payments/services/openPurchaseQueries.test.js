import fc from 'fast-check';
import { createPaymentFixture } from '../../../tests/support/paymentFixtures';
import { checkPaymentSequences } from '../../../tests/support/paymentModel';
import { PROPERTY_OPTIONS } from '../../../tests/support/properties';
import { createTestDeps } from '../../../tests/support/testDeps';
import { createContact } from '../../contacts/services/contactService';
import { recordPayment } from './paymentService';
import { listOwedParts, proposePaymentSplit } from './paymentSplit';
import { listSchedules } from './scheduleQueries';

/** Returns everything about schedule that must not depend on isHistoryOmitted. */
function describeOpenState(schedule) {
  const { installments, payments, ...fields } = schedule;
  const openInstallments = installments
    .filter(({ status }) => status !== 'Paid')
    .map(({ paidPaise, expenseId, expenseIds, ...installment }) => installment);
  const proposeSplits = (installmentId) =>
    [1, Math.ceil(schedule.pendingPaise / 2) + 1, schedule.pendingPaise + 100].map((amountPaise) =>
      proposePaymentSplit(schedule, { amountPaise, date: '2026-06-01', installmentId }),
    );
  const splits = schedule.kind === 'Credit' && [null, ...openInstallments.map(({ id }) => id)].map(proposeSplits);
  return { ...fields, openInstallments, owedParts: listOwedParts(schedule), splits };
}

async function expectSameOpenState(deps, filter) {
  const schedules = await listSchedules(deps, { ...filter, isHistoryOmitted: true });
  expect(schedules.map(describeOpenState)).toEqual((await listSchedules(deps, filter)).map(describeOpenState));
  return schedules;
}

it('gives the amounts of the full history after every create, pay, edit and delete', async () => {
  const deps = await createTestDeps();
  await checkPaymentSequences(deps, async ({ houseId }) => {
    await expectSameOpenState(deps, { houseId });
  });
});

it('gives the amounts of the full history for any mix of lump sums and payments of one purchase', async () => {
  const { deps, houseId, addPurchase } = await createPaymentFixture();
  const purchaseArbitrary = fc.record({
    date: fc.constantFrom('2026-12-01', '2026-12-02', '2026-12-03'),
    amountPaise: fc.integer({ min: 1, max: 4 }),
    linkedPaise: fc.constantFrom(0, 0, 1, 2, 5),
    lumpPaise: fc.nat(2),
  });
  const property = fc.asyncProperty(fc.array(purchaseArbitrary, { minLength: 3 }), async (purchases) => {
    const { id: contactId } = await createContact(deps, { houseId, name: 'Shop' });
    for (const { date, amountPaise, linkedPaise, lumpPaise } of purchases) {
      const { id: installmentId, scheduleId } = await addPurchase({ contactId, date, amountPaise });
      if (linkedPaise > 0) await recordPayment(deps, { scheduleId, installmentId, amountPaise: linkedPaise });
      if (lumpPaise > 0) await recordPayment(deps, { scheduleId, amountPaise: lumpPaise });
      await expectSameOpenState(deps, { contactId });
    }
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 20 });
});

it('omits the purchases that a lump sum has paid', async () => {
  const { deps, houseId, addPurchase } = await createPaymentFixture();
  const purchases = [];
  while (purchases.length < 6) purchases.push(await addPurchase());
  await recordPayment(deps, { scheduleId: purchases[0].scheduleId, amountPaise: 43_000 });
  const [account] = await expectSameOpenState(deps, { houseId });
  expect(account.installments.map((purchase) => purchase.outstandingPaise)).toEqual([7000, 10_000]);
});
