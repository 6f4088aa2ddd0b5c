// A row of listMaterialsByUrgency.
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Column from '../../../components/common/Column';
import Row from '../../../components/common/Row';
import Touchable from '../../../components/common/Touchable';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';
import { formatDate } from '../../../utils/dates';
import { describeStockMove, formatStockChange } from '../services/materialText';
import CallSupplierButton from './CallSupplierButton';
import StockBadge from './StockBadge';
import StockFigure from './StockFigure';
import StockGauge from './StockGauge';

export default function MaterialRow({ material, onPress }) {
  const { name, unit, hasWarning, supplier, recentMoves = [] } = material;
  return (
    <>
      <Touchable onPress={onPress} style={styles.content}>
        <Row isSpread isWrapping>
          <Row style={styles.shrinking}>
            <AppText variant="strong" numberOfLines={2} style={styles.shrinking}>
              {name}
            </AppText>
            {hasWarning && <StockBadge material={material} />}
          </Row>
          <StockFigure material={material} variant="heading" />
        </Row>
        <StockGauge material={material} />
        {recentMoves.length > 0 && (
          <Column gap="xs" style={styles.moves}>
            {recentMoves.map((move) => (
              <Row key={move.id} gap="md">
                <AppText variant="small" tone="muted" isNumeric>
                  {formatDate(move.date)}
                </AppText>
                <AppText variant="small" tone="secondary" numberOfLines={1} isFlexible>
                  {describeStockMove(move)}
                </AppText>
                <AppText variant="small" isNumeric>
                  {formatStockChange(move.qty, unit)}
                </AppText>
              </Row>
            ))}
          </Column>
        )}
      </Touchable>
      {hasWarning && supplier && <CallSupplierButton material={material} style={styles.callButton} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  shrinking: { flexShrink: 1 },
  moves: { paddingTop: SPACING.sm, borderTopWidth: SIZES.border, borderColor: COLORS.border },
  callButton: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
