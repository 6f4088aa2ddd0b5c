// The wage sheet of route.params.contactId: unsettled wages by trade and by day, then earlier settlements.
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import RecordList from '../../../components/common/RecordList';
import Row from '../../../components/common/Row';
import TotalCard from '../../../components/common/TotalCard';
import { ROUTES } from '../../../constants/routes';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { formatPeriod } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';
import useHouse from '../../houses/hooks/useHouse';
import TradeTotals from '../components/TradeTotals';
import { describeCrews, formatWeekdayDate } from '../services/diaryText';
import { getBalanceAfterSettlement, getWageSheet, listWageSettlements } from '../services/wageQueries';

function SheetTotal({ sheet }) {
  const balancePaise = getBalanceAfterSettlement(sheet, sheet.unsettledPaise);
  const stats = [
    sheet.creditOwedPaise > 0
      ? { label: 'Already owed', value: formatRupees(sheet.creditOwedPaise) }
      : { label: 'Advance paid', value: formatRupees(sheet.heldAdvancePaise) },
    { label: balancePaise < 0 ? 'Advance left' : 'To pay', value: formatRupees(Math.abs(balancePaise)) },
  ];
  return <TotalCard label="Wages to settle" value={formatRupees(sheet.unsettledPaise)} stats={stats} />;
}

export default function WageSheetScreen({ navigation, route }) {
  const { houseId, contactId } = route.params;
  const { isCompleted } = useHouse(houseId);
  const sheetQuery = useLiveQuery(getWageSheet, { houseId, contactId });
  const settlementQuery = useLiveQuery(listWageSettlements, { houseId, contactId });
  const sheet = sheetQuery.data;
  const openRoute = (routeName, params) => navigation.navigate(routeName, { houseId, ...params });

  const renderDay = ({ id, date, crews, wagePaise }) => (
    <ListRow
      title={formatWeekdayDate(date)}
      subtitle={describeCrews(crews)}
      value={formatRupees(wagePaise)}
      hasChevron
      onPress={() => openRoute(ROUTES.diaryEntry, { entryId: id })}
    />
  );
  const renderSettlement = ({ id, startDate, endDate, dayCount, amountPaise }) => (
    <ListRow
      title={formatPeriod(startDate, endDate)}
      subtitle={formatCount(dayCount, 'day')}
      value={formatRupees(amountPaise)}
      hasChevron
      onPress={() => openRoute(ROUTES.purchaseForm, { purchaseId: id })}
    />
  );

  function renderMainAction() {
    if (sheet.days.length > 0 && !isCompleted) {
      return <Button label="Settle wages" onPress={() => openRoute(ROUTES.wageSettlementForm, { contactId })} />;
    }
    return (
      sheet.creditOwedPaise > 0 && (
        <Button
          label="Pay balance"
          onPress={() => openRoute(ROUTES.paymentForm, { scheduleId: sheet.creditAccountId })}
        />
      )
    );
  }

  return (
    <RecordList
      title="Wage sheet"
      subtitle={sheet?.payeeName ?? ' '}
      actions={[
        {
          icon: 'person-outline',
          label: 'Open their account',
          onPress: () => openRoute(ROUTES.contactDetail, { contactId }),
        },
      ]}
      query={settlementQuery}
      headerQueries={[sheetQuery]}
      rows={sheet && settlementQuery.data ? [...sheet.days, ...settlementQuery.data] : null}
      header={
        sheet && (
          <>
            <SheetTotal sheet={sheet} />
            <TradeTotals sheet={sheet} />
          </>
        )
      }
      getSection={(row) => ({ title: row.crews ? 'By day' : 'Settled' })}
      renderRow={(row) => (row.crews ? renderDay(row) : renderSettlement(row))}
      emptyState={{ icon: 'cash-outline', title: 'No days in the diary' }}
      footer={
        sheet &&
        (!isCompleted || sheet.creditOwedPaise > 0) && (
          <Row isEqualWidth>
            {!isCompleted && (
              <Button
                variant="secondary"
                label="Give advance"
                onPress={() => openRoute(ROUTES.wageAdvanceForm, { contactId })}
              />
            )}
            {renderMainAction()}
          </Row>
        )
      }
    />
  );
}
