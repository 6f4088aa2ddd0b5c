// The number of records of each kind, in one column per source.
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Row from '../../../components/common/Row';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';
import { formatNumber } from '../../../utils/numbers';
import { listCountRows } from '../services/backupText';

/** @param props.columns A list of `{ title, counts }`, where counts holds row counts by table name. */
export default function CountTable({ columns }) {
  return (
    <View role="table" aria-label="Number of records">
      <Row role="row" style={styles.header}>
        <AppText role="columnheader" variant="tag" tone="muted" isFlexible>
          Records
        </AppText>
        {columns.map(({ title }) => (
          <AppText key={title} role="columnheader" variant="tag" tone="muted" align="right" style={styles.cell}>
            {title}
          </AppText>
        ))}
      </Row>
      {listCountRows(columns.map((column) => column.counts)).map(({ label, counts }) => (
        <Row
          key={label}
          accessible
          role="row"
          aria-label={`${label}: ${counts.map((count, index) => `${columns[index].title} ${formatNumber(count)}`).join(', ')}`}
          style={styles.row}
        >
          <AppText role="rowheader" variant="small" isFlexible>
            {label}
          </AppText>
          {counts.map((count, index) => (
            <AppText key={columns[index].title} role="cell" variant="label" align="right" isNumeric style={styles.cell}>
              {formatNumber(count)}
            </AppText>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  row: { paddingVertical: SPACING.sm, borderTopWidth: SIZES.border, borderColor: COLORS.border },
  cell: { width: '27%' },
});
