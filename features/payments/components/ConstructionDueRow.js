// An upcoming item of kind Installment or Balance, with its Pay button. The row opens its schedule.
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes';
import UpcomingRow from '../../houses/components/UpcomingRow';

export default function ConstructionDueRow({ item }) {
  const navigation = useNavigation();
  const isInstallment = item.kind === 'Installment';
  const paymentParams = { ...item.route.params, ...(isInstallment && { installmentId: item.id }) };
  return (
    <UpcomingRow
      item={item}
      dateLabel={isInstallment ? 'Due' : 'Whole balance · Next due'}
      detail={item.detail}
      action={{ label: 'Pay', onPress: () => navigation.navigate(ROUTES.paymentForm, paymentParams) }}
    />
  );
}
