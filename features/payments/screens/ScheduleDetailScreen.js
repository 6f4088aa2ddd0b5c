// The Contract or Credit account route.params.scheduleId, with its installments, adjustments and payments.
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import RecordList from '../../../components/common/RecordList';
import Row from '../../../components/common/Row';
import { ROUTES } from '../../../constants/routes';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useToday from '../../../hooks/useToday';
import { joinDetails } from '../../../utils/text';
import { toContactOption } from '../../contacts/services/contactOptions';
import useHouse from '../../houses/hooks/useHouse';
import InstallmentRow from '../components/InstallmentRow';
import ScheduleOverview from '../components/ScheduleOverview';
import useScheduleActions from '../hooks/useScheduleActions';
import { getSchedule } from '../services/scheduleQueries';
import { buildScheduleRows } from '../services/scheduleRows';

export default function ScheduleDetailScreen({ navigation, route }) {
  const { houseId, scheduleId } = route.params;
  const { isCompleted } = useHouse(houseId);
  const today = useToday();
  const query = useLiveQuery(getSchedule, scheduleId);
  const schedule = query.data;
  const { openMenu, moveDueDate } = useScheduleActions(schedule, isCompleted);
  const isContract = schedule?.kind === 'Contract';
  const openRoute = (routeName, params) => navigation.navigate(routeName, { houseId, ...params });
  const openPayment = (installmentId) => openRoute(ROUTES.paymentForm, { scheduleId, installmentId });

  function openInstallment(id) {
    if (isContract) openRoute(ROUTES.installmentForm, { scheduleId, installmentId: id });
    else openRoute(ROUTES.purchaseForm, id ? { purchaseId: id } : { contactId: schedule.contactId });
  }

  function renderRow(row) {
    const { type, id, title, subtitle, value } = row;
    if (type === 'Installment') {
      return (
        <InstallmentRow
          installment={row}
          today={today}
          onPress={() => openInstallment(id)}
          onPay={() => openPayment(id)}
          onMoveDate={isCompleted && (() => moveDueDate(row))}
        />
      );
    }
    const openRecord = () =>
      type === 'Payment'
        ? openRoute(ROUTES.expenseForm, { expenseId: id })
        : openRoute(ROUTES.adjustmentForm, { scheduleId, adjustmentId: id });
    return <ListRow title={title} subtitle={subtitle} value={value} onPress={openRecord} />;
  }

  const footer = schedule && (!isCompleted || schedule.pendingPaise > 0) && (
    <Row isEqualWidth>
      {!isCompleted && (
        <Button
          variant="secondary"
          label={isContract ? 'Add installment' : 'Add purchase'}
          onPress={() => openInstallment()}
        />
      )}
      <Button label="Pay a sum" onPress={() => openPayment()} />
    </Row>
  );

  return (
    <RecordList
      title={schedule?.vendorName ?? 'Payments'}
      subtitle={schedule ? joinDetails(toContactOption({ kind: schedule.vendorKind }).detail, schedule.title) : ' '}
      actions={[
        isContract &&
          !isCompleted && {
            icon: 'create-outline',
            label: 'Edit contract',
            onPress: () => openRoute(ROUTES.contractForm, { scheduleId }),
          },
        schedule && { icon: 'ellipsis-vertical', label: 'More actions', onPress: openMenu },
      ]}
      query={query}
      rows={schedule && buildScheduleRows(schedule)}
      header={schedule && <ScheduleOverview schedule={schedule} />}
      getSection={(row) => row.section}
      renderRow={renderRow}
      emptyState={{
        icon: 'calendar-clear-outline',
        title: isContract ? 'No installments or payments yet' : 'No purchases or payments yet',
        message: !isCompleted && `Add ${isContract ? 'an installment' : 'a purchase'}, or pay a sum.`,
      }}
      footer={footer}
    />
  );
}
