// The warning or archived state of a material, if it has one.
import Badge from '../../../components/common/Badge';

export default function StockBadge({ material: { isArchived, hasWarning, isLowStock } }) {
  if (isArchived) return <Badge label="Not needed" />;
  return hasWarning && <Badge tone="warning" label={isLowStock ? 'Low' : 'Running out'} />;
}
