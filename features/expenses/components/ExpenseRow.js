// A bill in a list.
import Badge from '../../../components/common/Badge';
import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';
import { SIZES } from '../../../constants/theme';
import { findOption } from '../../../utils/collections';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { EXPENSE_CATEGORIES, PAYMENT_MODES } from '../constants';

/** @param props.bill A row of listExpenses. */
export default function ExpenseRow({ bill, onPress }) {
  const categories = EXPENSE_CATEGORIES.filter((category) => bill.categories.includes(category.key));
  const isRefund = bill.amountPaise < 0;
  return (
    <ListRow
      icon={categories[0].icon}
      title={categories.map((category) => category.label).join(', ')}
      titleAccessory={
        <>
          {bill.attachmentCount > 0 && <Icon name="attach-outline" size={SIZES.iconSmall} tone="muted" />}
          {bill.partCount > 1 && <Badge label="Split" />}
        </>
      }
      subtitle={joinDetails(bill.vendorName, bill.note)}
      value={formatRupees(bill.amountPaise)}
      valueTone={isRefund ? 'success' : 'default'}
      detail={isRefund ? 'Refund' : findOption(PAYMENT_MODES, bill.mode).label}
      onPress={onPress}
    />
  );
}
