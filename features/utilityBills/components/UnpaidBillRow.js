// An item of listUnpaidBills. Its button asks for the day of payment.
import { pickDate } from '../../../components/overlays/dialogs';
import { useDeps } from '../../../contexts/DepsContext';
import { showToast } from '../../../contexts/overlays';
import { getToday } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import UpcomingRow from '../../houses/components/UpcomingRow';
import { markBillPaid } from '../services/utilityBillService';

export default function UnpaidBillRow({ item }) {
  const deps = useDeps();

  async function markPaid() {
    const paidDate = await pickDate({
      title: `When did you pay ${formatRupees(item.amountPaise)}?`,
      date: getToday(deps),
    });
    if (!paidDate) return;
    await markBillPaid(deps, item.id, paidDate);
    showToast('Bill marked paid');
  }

  return <UpcomingRow item={item} action={{ label: 'Pay', onPress: markPaid }} />;
}
