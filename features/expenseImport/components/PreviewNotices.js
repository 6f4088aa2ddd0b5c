// What the owner should check before importing.
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/common/Button';
import Column from '../../../components/common/Column';
import Notice from '../../../components/common/Notice';
import { SPACING } from '../../../constants/theme';
import useToday from '../../../hooks/useToday';
import { formatDate } from '../../../utils/dates';
import { listPreviewNotices } from '../services/previewSummary';

export default function PreviewNotices({ preview, selectedRows, onChangeView, onChangeOptions }) {
  const today = useToday();
  const notices = useMemo(() => listPreviewNotices(preview, selectedRows, today), [preview, selectedRows, today]);
  const { example, isProven, isMonthFirst } = preview.dateOrder;
  const isSwapOffered = example !== null && !isProven && selectedRows.length > 0;
  if (notices.length === 0 && !isSwapOffered) return null;

  return (
    <Column gap="sm">
      {notices.map(({ tone, message, view }) => (
        <Notice key={message} tone={tone} message={message} onPress={view && (() => onChangeView(view))} />
      ))}
      {isSwapOffered && (
        <Notice
          icon="calendar-outline"
          message={`“${example.text}” is read as ${formatDate(example.date)}.`}
          action={
            <Button
              variant="link"
              isCompact
              label="Swap"
              aria-label="Swap day and month"
              style={styles.action}
              onPress={() => onChangeOptions({ isMonthFirst: !isMonthFirst })}
            />
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.md },
});
