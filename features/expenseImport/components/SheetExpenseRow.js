// A row of the sheet as the expense that it becomes, with a tick box.
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Column from '../../../components/common/Column';
import Icon from '../../../components/common/Icon';
import Row from '../../../components/common/Row';
import Touchable from '../../../components/common/Touchable';
import { SIZES, SPACING } from '../../../constants/theme';
import { findOption } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { EXPENSE_CATEGORIES, PAYMENT_MODES } from '../../expenses/constants';
import { DUPLICATE_LABELS } from '../constants';

/** @param props.duplicate The row's value in the result of findDuplicateRows, if it has one. */
export default function SheetExpenseRow({ row, duplicate, isSelected, onChange }) {
  const isRefund = row.amountPaise < 0;
  const description = joinDetails(row.vendorName, row.note);
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={() => onChange(!isSelected)} style={styles.row}>
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={SIZES.iconLarge}
        tone={isSelected ? 'accent' : 'muted'}
      />
      <Column isFlexible>
        <Row isSpread isWrapping>
          <AppText variant="strong">{findOption(EXPENSE_CATEGORIES, row.category).label}</AppText>
          <AppText variant="strong" tone={isRefund ? 'success' : 'default'} isNumeric style={styles.amount}>
            {formatRupees(row.amountPaise)}
          </AppText>
        </Row>
        {description !== '' && (
          <AppText variant="small" tone="secondary" numberOfLines={2}>
            {description}
          </AppText>
        )}
        <Row>
          <AppText variant="caption" tone="muted" isFlexible>
            {joinDetails(
              formatDate(row.date),
              isRefund && 'Refund',
              findOption(PAYMENT_MODES, row.mode).label,
              row.gstPaise !== 0 && `GST ${formatRupees(Math.abs(row.gstPaise))}`,
            )}
          </AppText>
          <AppText variant="caption" tone="muted">
            Row {row.rowNumber}
          </AppText>
        </Row>
        {duplicate && (
          <AppText variant="tag" tone={duplicate.kind === 'Similar' ? 'warning' : 'secondary'}>
            {DUPLICATE_LABELS[duplicate.kind]}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  amount: { marginLeft: 'auto' },
});
