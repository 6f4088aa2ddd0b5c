// A house with one vendor, and shorthands for the payment tests.
import { createContact } from '../../features/contacts/services/contactService';
import { createExpense } from '../../features/expenses/services/expenseService';
import { createHouse } from '../../features/houses/services/houseService';
import { createPurchase } from '../../features/payments/services/creditService';
import { getSchedule } from '../../features/payments/services/scheduleQueries';
import { createSchedule } from '../../features/payments/services/scheduleService';
import { createTestDeps } from './testDeps';

const CONTRACT_FIELDS = {
  title: 'Labour contract',
  category: 'Labour',
  totalPaise: 50_000_000,
  advancePaise: 5_000_000,
  installments: ['2027-01-06', '2027-01-14', '2027-01-15'].map((dueDate) => ({ dueDate, amountPaise: 15_000_000 })),
};

/** `vendor` is `{ houseId, contactId }`. Each add function takes the fields that differ from its defaults. */
export async function createPaymentFixture() {
  const deps = await createTestDeps();
  const { id: houseId } = await createHouse(deps, { name: 'House' });
  const vendor = { houseId, contactId: (await createContact(deps, { houseId, name: 'Vendor' })).id };
  return {
    deps,
    houseId,
    vendor,
    addContract: (fields) => createSchedule(deps, { ...vendor, ...CONTRACT_FIELDS, ...fields }),
    addPurchase: (fields) => createPurchase(deps, { ...vendor, category: 'Cement', amountPaise: 10_000, ...fields }),
    addExpense: (fields) => createExpense(deps, { ...vendor, category: 'Labour', amountPaise: 10_000, ...fields }),
    listOutstanding: async (id) => (await getSchedule(deps, id)).installments.map((row) => row.outstandingPaise),
  };
}
