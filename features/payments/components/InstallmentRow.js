// An installment or a purchase, with its status and Mark paid. A part-paid one leads with what remains.
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Badge from '../../../components/common/Badge';
import Button from '../../../components/common/Button';
import Column from '../../../components/common/Column';
import Row from '../../../components/common/Row';
import Touchable from '../../../components/common/Touchable';
import { SPACING } from '../../../constants/theme';
import { countDaysBetween, formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';

const STATUS_TONES = { Paid: 'success', Overdue: 'danger', Due: 'neutral' };

function describeTerms({ status, dueDate, paidPaise }, today) {
  return joinDetails(
    dueDate ? `Due ${formatDate(dueDate)}` : 'No due date yet',
    status === 'Overdue' && `${formatCount(countDaysBetween(dueDate, today), 'day')} late`,
    paidPaise > 0 && `${formatRupees(paidPaise)} paid`,
  );
}

/** @param props.onMoveDate Adds a button for the due date, where the installment cannot be edited otherwise. */
export default function InstallmentRow({ installment, today, onPress, onPay, onMoveDate }) {
  const { title, label, status, amountPaise, outstandingPaise, paidPaise, paidDate, purchaseDate } = installment;
  const isPaid = status === 'Paid';
  const isPartPaid = status === 'Due' && paidPaise > 0;
  return (
    <Row role="group" aria-label={title} style={styles.row}>
      <Touchable onPress={onPress} style={styles.summary}>
        <Row isWrapping>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          <Badge label={isPartPaid ? 'Part paid' : status} tone={isPartPaid ? 'warning' : STATUS_TONES[status]} />
        </Row>
        <AppText variant="heading" tone={isPaid ? 'secondary' : 'default'}>
          {formatRupees(isPaid ? amountPaise : outstandingPaise)}
          {!isPaid && outstandingPaise < amountPaise && (
            <AppText variant="caption" tone="muted">{` left of ${formatRupees(amountPaise)}`}</AppText>
          )}
        </AppText>
        {purchaseDate !== null && (
          <AppText variant="caption" tone="muted" numberOfLines={2}>
            {joinDetails(formatDate(purchaseDate), label)}
          </AppText>
        )}
        {!isPaid && (
          <AppText variant="caption" tone={status === 'Overdue' ? 'danger' : 'muted'}>
            {describeTerms(installment, today)}
          </AppText>
        )}
      </Touchable>
      {paidDate !== null && <AppText variant="caption" tone="muted">{`on ${formatDate(paidDate)}`}</AppText>}
      {!isPaid && (
        <Column style={styles.actions}>
          <Button
            variant={status === 'Overdue' ? 'primary' : 'secondary'}
            isCompact
            label="Mark paid"
            aria-label={`Mark paid: ${title}`}
            onPress={onPay}
          />
          {onMoveDate && (
            <Button
              variant="link"
              isCompact
              label="Move date"
              aria-label={`Move date: ${title}`}
              onPress={onMoveDate}
            />
          )}
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.lg },
  summary: { flex: 1, gap: SPACING.xxs, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
  actions: { paddingVertical: SPACING.sm },
});
