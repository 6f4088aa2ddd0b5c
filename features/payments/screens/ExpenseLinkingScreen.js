// Offers the unlinked expenses of route.params.contactId as payments on one of that vendor's schedules.
import { useState } from 'react';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ChipGroup from '../../../components/common/ChipGroup';
import Column from '../../../components/common/Column';
import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';
import RecordList from '../../../components/common/RecordList';
import Row from '../../../components/common/Row';
import { ROUTES } from '../../../constants/routes';
import { SIZES } from '../../../constants/theme';
import { useDeps } from '../../../contexts/DepsContext';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { sumBy } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount, formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import ResultingBalance from '../components/ResultingBalance';
import { getLinkCandidates, linkExpenses } from '../services/paymentService';
import { describeCategories } from '../services/paymentText';

const NO_EXPENSES = {
  icon: 'link-outline',
  title: 'Nothing to link',
  message: 'This vendor has no expense outside their contracts and credit.',
};

function BillCheckbox({ bill, isChecked, onPress }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={SIZES.iconLarge}
          tone={isChecked ? 'accent' : 'muted'}
        />
      }
      title={describeCategories(bill.categories)}
      subtitle={joinDetails(formatDate(bill.date), bill.note)}
      value={formatRupees(bill.amountPaise)}
      onPress={onPress}
    />
  );
}

export default function ExpenseLinkingScreen({ navigation, route }) {
  const { houseId, contactId } = route.params;
  const deps = useDeps();
  const query = useLiveQuery(getLinkCandidates, { houseId, contactId });
  const [scheduleId, setScheduleId] = useState(route.params.scheduleId);
  const [checkedById, setCheckedById] = useState({});
  const { contact, balances = [], bills = [] } = query.data ?? {};
  const target = balances.find(({ id }) => id === scheduleId) ?? balances[0];
  const checkedBills = bills.filter((bill) => checkedById[bill.id]);
  const isAllChecked = checkedBills.length === bills.length;
  const hasCandidates = Boolean(target) && bills.length > 0;
  const toggleAll = () => setCheckedById(Object.fromEntries(bills.map((bill) => [bill.id, !isAllChecked])));

  async function linkCheckedBills() {
    await linkExpenses(deps, { scheduleId: target.id, expenseIds: checkedBills.map((bill) => bill.id) });
    setCheckedById({});
    navigation.goBack();
  }

  const header = hasCandidates && (
    <Column gap="sm">
      <AppText tone="secondary">
        Tick what you have already paid towards “{target.title}”, so that nothing is paid twice.
      </AppText>
      {balances.length > 1 && (
        <ChipGroup
          label="Count towards"
          options={balances.map(({ id, title }) => ({ key: id, label: title }))}
          value={target.id}
          onChange={setScheduleId}
        />
      )}
      <Button variant="secondary" isCompact label={isAllChecked ? 'Untick all' : 'Tick all'} onPress={toggleAll} />
    </Column>
  );
  const footer = hasCandidates && (
    <>
      <ResultingBalance balancePaise={target.balancePaise - sumBy(checkedBills, 'amountPaise')} />
      <Row isEqualWidth>
        <Button variant="secondary" label="Not now" onPress={() => navigation.goBack()} />
        <Button
          variant="save"
          label={checkedBills.length === 0 ? 'Link' : `Link ${formatNumber(checkedBills.length)}`}
          isDisabled={checkedBills.length === 0}
          onPress={linkCheckedBills}
        />
      </Row>
    </>
  );
  const noSchedules = {
    icon: 'document-text-outline',
    title: 'No contract or credit yet',
    message: 'Add the contract first, then choose the expenses that paid it.',
    children: (
      <Button label="Add contract" onPress={() => navigation.replace(ROUTES.contractForm, { houseId, contactId })} />
    ),
  };

  return (
    <RecordList
      title="Link expenses"
      subtitle={contact?.name ?? ' '}
      query={query}
      rows={query.data && (target ? bills : [])}
      header={header}
      getSection={() => ({ title: `${formatCount(bills.length, 'expense')} already entered` })}
      renderRow={(bill) => (
        <BillCheckbox
          bill={bill}
          isChecked={Boolean(checkedById[bill.id])}
          onPress={() => setCheckedById((current) => ({ ...current, [bill.id]: !current[bill.id] }))}
        />
      )}
      emptyState={target ? NO_EXPENSES : noSchedules}
      footer={footer}
    />
  );
}
