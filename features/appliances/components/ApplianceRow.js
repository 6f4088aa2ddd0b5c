// A row of listAppliances, with the state of its warranty. Other props go to ListRow.
import Badge from '../../../components/common/Badge';
import ListRow from '../../../components/common/ListRow';
import useToday from '../../../hooks/useToday';
import { findOption } from '../../../utils/collections';
import { countDaysBetween } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { WARRANTY_STATUSES } from '../../warranties/constants';
import { describeRemainingDays, getWarrantyStatus } from '../../warranties/services/warrantyQueries';
import { getApplianceIcon } from '../services/applianceIcons';

function WarrantyBadge({ appliance: { warrantyEnd, hasFurtherWarranty } }) {
  const today = useToday();
  if (!warrantyEnd || warrantyEnd < today) return hasFurtherWarranty && <Badge label="Extra warranty" />;
  const remainingDayCount = countDaysBetween(today, warrantyEnd);
  const { key, tone } = findOption(WARRANTY_STATUSES, getWarrantyStatus(remainingDayCount));
  return <Badge tone={tone} label={key === 'Ok' ? 'In warranty' : describeRemainingDays(remainingDayCount)} />;
}

export default function ApplianceRow({ appliance, ...props }) {
  return (
    <ListRow
      icon={getApplianceIcon(appliance.name)}
      title={appliance.name}
      subtitle={joinDetails(appliance.brand, appliance.model)}
      trailing={<WarrantyBadge appliance={appliance} />}
      {...props}
    />
  );
}
