// A compact table whose first column is a label and whose other columns are amounts.
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';

/** @param props.labelFlex The width of the first column, relative to an amount column. */
export default function AmountTable({ label, headers, rows, labelFlex, rowStyle }) {
  const renderRow = (cells, rowIndex) => (
    <View key={cells[0]} role="row" accessible style={[styles.row, rowIndex > 0 && styles.divided, rowStyle]}>
      {cells.map((text, columnIndex) => (
        <AppText
          key={columnIndex}
          role={rowIndex === 0 ? 'columnheader' : 'cell'}
          variant="caption"
          tone={rowIndex === 0 ? 'muted' : 'default'}
          align={columnIndex === 0 ? 'left' : 'right'}
          isNumeric
          style={{ flex: columnIndex === 0 ? labelFlex : 1 }}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
  return (
    <View role="table" aria-label={label}>
      {[headers, ...rows].map(renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  divided: { borderTopWidth: SIZES.border, borderColor: COLORS.border },
});
