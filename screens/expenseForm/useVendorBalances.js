// The values of the expense form, with the balances of its vendor.
import { useWatch } from 'react-hook-form';
import { listScheduleBalances } from '../../features/expenses/services/scheduleLinks';
import useLiveQuery from '../../hooks/useLiveQuery';

/** Returns `{ entry, balances }`. The balances leave out the stored bill expenseId. */
export default function useVendorBalances(expenseId) {
  const entry = useWatch();
  const { houseId, contactId } = entry;
  const balances = useLiveQuery(listScheduleBalances, { houseId, contactId, excludedBillId: expenseId }).data ?? [];
  return { entry, balances };
}
