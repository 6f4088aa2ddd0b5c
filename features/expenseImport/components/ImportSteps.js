// Says how to bring a sheet in, with a small example of one.
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Badge from '../../../components/common/Badge';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import { COLORS, RADIUS, SIZES, SPACING } from '../../../constants/theme';

const EXAMPLE_ROWS = [
  ['Date', 'Particulars', 'Amount'],
  ['3/4/26', 'Cement', '41,000'],
  ['9 Apr 26', 'M-sand', '16,500/-'],
];
const STEPS = [
  'In Excel, save your sheet as “CSV UTF-8”. In Google Sheets, download it as CSV.',
  'Choose that file here. It needs a date and an amount; category, vendor, mode, GST and notes come along.',
  'Check the preview, then import. Rows that the house already has are left out, and you can undo it all later.',
];

export default function ImportSteps() {
  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="heading">
        Bring in your expense sheet
      </AppText>
      <View accessible role="img" aria-label="An example sheet with Date, Particulars and Amount" style={styles.table}>
        {EXAMPLE_ROWS.map((cells, rowIndex) => (
          <Row
            key={cells[0]}
            gap="xs"
            isEqualWidth
            style={[styles.row, rowIndex === 0 ? styles.header : styles.divided]}
          >
            {cells.map((cell, columnIndex) => (
              <AppText
                key={cell}
                variant={rowIndex === 0 ? 'tag' : 'caption'}
                tone="secondary"
                align={columnIndex === cells.length - 1 ? 'right' : 'left'}
              >
                {cell}
              </AppText>
            ))}
          </Row>
        ))}
      </View>
      {STEPS.map((step, index) => (
        <Row key={step} gap="md" style={styles.step}>
          <Badge tone="accent" label={String(index + 1)} style={styles.stepNumber} />
          <AppText variant="small" tone="secondary" isFlexible>
            {step}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  table: { overflow: 'hidden', borderWidth: SIZES.border, borderColor: COLORS.border, borderRadius: RADIUS.control },
  row: { padding: SPACING.sm },
  header: { backgroundColor: COLORS.surfaceMuted },
  divided: { borderTopWidth: SIZES.border, borderColor: COLORS.border },
  step: { alignItems: 'flex-start' },
  stepNumber: { minWidth: SIZES.iconLarge, alignItems: 'center' },
});
