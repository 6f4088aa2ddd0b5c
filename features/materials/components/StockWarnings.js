// The first few materials that are low or running out, with a link to all of them.
import Button from '../../../components/common/Button';
import Column from '../../../components/common/Column';
import Notice from '../../../components/common/Notice';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { describeStockLevel, describeStockWarnings } from '../services/materialText';
import CallSupplierButton from './CallSupplierButton';

const MAX_ROW_COUNT = 3;

/** @param props.materials The result of listStockWarnings. */
export default function StockWarnings({ materials, onOpen, onOpenAll }) {
  if (materials.length === 0) return null;
  return (
    <Column gap="sm">
      {materials.slice(0, MAX_ROW_COUNT).map((material) => (
        <Notice
          key={material.id}
          tone="warning"
          message={joinDetails(describeStockWarnings([material]), describeStockLevel(material))}
          onPress={() => onOpen(material.id)}
          action={material.supplier && <CallSupplierButton material={material} isIconOnly />}
        />
      ))}
      {materials.length > MAX_ROW_COUNT && (
        <Button variant="link" label={`See all ${formatNumber(materials.length)} running low`} onPress={onOpenAll} />
      )}
    </Column>
  );
}
