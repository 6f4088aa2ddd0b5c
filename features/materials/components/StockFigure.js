// A material's stock as a figure with its unit.
import AppText from '../../../components/common/AppText';
import { formatQuantityNumber, getUnitLabel } from '../services/materialText';

export default function StockFigure({ material: { stock, unit }, variant }) {
  return (
    <AppText variant={variant} isNumeric>
      {formatQuantityNumber(stock)}
      <AppText variant="small" tone="muted">{` ${getUnitLabel(stock, unit)}`}</AppText>
    </AppText>
  );
}
