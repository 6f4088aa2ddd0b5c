// The stock, rates and totals of a result of getMaterialOverview.
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import Row from '../../../components/common/Row';
import StatRow from '../../../components/common/StatRow';
import { formatRupees } from '../../../utils/money';
import { formatQuantityNumber } from '../services/materialText';
import CallSupplierButton from './CallSupplierButton';
import StockBadge from './StockBadge';
import StockFigure from './StockFigure';
import StockGauge from './StockGauge';

export default function MaterialOverview({ material, onCount }) {
  const { opening, received, used, adjusted, costPaise, lastRatePaise, averageRatePaise, supplier, isMonitored } =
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
      {lastRatePaise !== null && (
        <Card>
          <StatRow
            stats={[
              { label: 'Last rate', value: formatRupees(lastRatePaise) },
              { label: 'Average rate', value: formatRupees(averageRatePaise) },
              { label: 'Cost with GST', value: formatRupees(costPaise) },
            ]}
          />
        </Card>
      )}
      <Card>
        <StatRow
          stats={[
            opening > 0 && { label: 'Opening', value: formatQuantityNumber(opening) },
            { label: 'Received', value: formatQuantityNumber(received) },
            { label: 'Used', value: formatQuantityNumber(used) },
            adjusted !== 0 && { label: 'From counts', value: formatQuantityNumber(adjusted) },
          ]}
        />
      </Card>
    </Column>
  );
}
