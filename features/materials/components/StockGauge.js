// A material's stock as a bar with a tick at its reorder level, and the days left.
import AppText from '../../../components/common/AppText';
import ProgressBar from '../../../components/common/ProgressBar';
import Row from '../../../components/common/Row';
import { COLORS } from '../../../constants/theme';
import { describeDaysLeft, formatStockQuantity } from '../services/materialText';

const TRACK_TO_REORDER_RATIO = 4;

export default function StockGauge({ material }) {
  const { stock, reorderLevel, unit, hasWarning, isMonitored } = material;
  if (!isMonitored) return null;
  return (
    <>
      <ProgressBar
        segments={[{ value: stock, color: hasWarning ? COLORS.warning : COLORS.accent }]}
        total={Math.max(stock, reorderLevel * TRACK_TO_REORDER_RATIO)}
        markerValue={reorderLevel}
      />
      <Row isSpread isWrapping>
        <AppText variant="caption" tone="muted">
          {reorderLevel > 0 ? `Reorder at ${formatStockQuantity(reorderLevel, unit)}` : 'No reorder level'}
        </AppText>
        <AppText variant={hasWarning ? 'tag' : 'caption'} tone={hasWarning ? 'warning' : 'muted'}>
          {stock === 0 ? 'none left' : describeDaysLeft(material)}
        </AppText>
      </Row>
    </>
  );
}
