// A compact table whose first column is a label and whose other columns are amounts.
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';

export default function AmountTable({ label, headers, rows }) {
  const renderRow = (cells, rowIndex) => (
    <View key={cells[0]} role="row" accessible style={[styles.row, rowIndex > 0 && styles.divided]}>
      {cells.map((text, columnIndex) => (
        <AppText
          key={columnIndex}
          role={rowIndex === 0 ? 'columnheader' : 'cell'}
          variant="caption"
          tone={rowIndex === 0 ? 'muted' : 'default'}
          align={columnIndex === 0 ? 'left' : 'right'}
          isNumeric
          style={columnIndex === 0 ? styles.labelCell : styles.amountCell}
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
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  labelCell: { flex: 2 },
  amountCell: { flex: 5 },
  divided: { borderTopWidth: SIZES.border, borderColor: COLORS.border },
});
