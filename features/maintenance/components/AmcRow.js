// A row of listAmcs, with Renew until it has a renewal.
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import { formatPeriod } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { describeAmc } from '../services/amcService';

export default function AmcRow({ amc }) {
  const navigation = useNavigation();
  const openForm = (params) => navigation.navigate(ROUTES.amcForm, { houseId: amc.houseId, ...params });
  const title = describeAmc(amc);
  return (
    <ListRow
      title={title}
      subtitle={`${formatPeriod(amc.start, amc.end)}\n${joinDetails(formatRupees(amc.amountPaise), amc.provider)}`}
      detail={amc.isRenewed && 'Renewed'}
      onPress={() => openForm({ recordId: amc.id })}
      actions={
        !amc.isRenewed &&
        !amc.isDismissed && (
          <Button
            variant="secondary"
            isCompact
            label="Renew"
            aria-label={`Renew: ${title}`}
            onPress={() => openForm({ predecessorId: amc.id })}
          />
        )
      }
    />
  );
}
