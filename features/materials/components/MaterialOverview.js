// The stock, rates and totals of a result of getMaterialOverview.
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import Row from '../../../components/common/Row';
import StatRow from '../../../components/common/StatRow';
import { formatRupees } from '../../../utils/money';
import { formatStockChange, formatStockQuantity } from '../services/materialText';
import CallSupplierButton from './CallSupplierButton';
import StockBadge from './StockBadge';
import StockFigure from './StockFigure';
import StockGauge from './StockGauge';

export default function MaterialOverview({ material, onCount }) {
  const { unit, received, used, adjusted, costPaise, lastRatePaise, averageRatePaise, supplier, isMonitored } =
    material;
  return (
    <Column gap="sm">
      <Card>
        <Row isSpread isWrapping>
          <StockFigure material={material} variant="hero" />
          <StockBadge material={material} />
        </Row>
        <StockGauge material={material} />
        {isMonitored && <Button variant="secondary" icon="clipboard-outline" label="Count stock" onPress={onCount} />}
        {isMonitored && supplier && <CallSupplierButton material={material} />}
      </Card>
      <Card>
        {lastRatePaise !== null && (
          <StatRow
            stats={[
              { label: 'Last rate', value: formatRupees(lastRatePaise) },
              { label: 'Average rate', value: formatRupees(averageRatePaise) },
              { label: 'Cost with GST', value: formatRupees(costPaise) },
            ]}
          />
        )}
        <StatRow
          stats={[
            { label: 'Received', value: formatStockQuantity(received, unit) },
            { label: 'Used', value: formatStockQuantity(used, unit) },
            adjusted !== 0 && { label: 'From counts', value: formatStockChange(adjusted, unit) },
          ]}
        />
      </Card>
    </Column>
  );
}
