// A row of the sheet that is skipped or cannot be read, with the cause.
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Column from '../../../components/common/Column';
import { SPACING } from '../../../constants/theme';

/** @param props.row A member of the `skippedRows` or `errors` of parseExpenseSheet. */
export default function OmittedRow({ row }) {
  return (
    <Column accessible gap="xxs" style={styles.row}>
      <AppText variant="label" tone={row.message ? 'danger' : 'default'}>
        Row {row.rowNumber}: {row.message ?? row.reason}
      </AppText>
      <AppText variant="caption" tone="muted" numberOfLines={2}>
        {row.excerpt}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
