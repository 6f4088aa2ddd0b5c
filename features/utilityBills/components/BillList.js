// The bills of a house, below their chart and the bills that are expected soon. Other props go to RecordList.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import FilterBar from '../../../components/common/FilterBar';
import RecordList from '../../../components/common/RecordList';
import { pickOption } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import useLiveQuery from '../../../hooks/useLiveQuery';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useToday from '../../../hooks/useToday';
import { addCalendarDays } from '../../../utils/dates';
import UpcomingSection from '../../houses/components/UpcomingSection';
import { COMING_UP_DAY_COUNT } from '../../houses/constants';
import { UTILITY_TYPES } from '../constants';
import { listUtilityConnections, toConnectionOption } from '../services/connectionService';
import { listExpectedBills } from '../services/expectedBills';
import { getBillChart, listUtilityBills } from '../services/utilityBillQueries';
import BillChartCard from './BillChartCard';
import ExpectedBillRow from './ExpectedBillRow';
import UtilityBillRow from './UtilityBillRow';

const EXPECTED_BILL_COUNT = 2;

const NO_BILLS = {
  icon: 'flash-outline',
  title: 'No bills yet',
  message:
    'Add electricity, water, gas, property tax and society bills. Set one up under Connections to be reminded each time.',
};
const NO_MATCHES = { icon: 'search-outline', title: 'No bill matches', message: 'Change a filter.' };
const OTHER_BILL_OPTION = { key: null, label: 'Another bill', icon: 'receipt-outline' };
const NO_FILTER = { type: null, connectionId: null };

function getSection({ isUnpaid, dueDate }) {
  return { title: isUnpaid ? 'Unpaid' : `Paid bills of ${dueDate.slice(0, 4)}` };
}

/** Resolves to the id of a connection of the given type or of any, to null for none, or to undefined if dismissed. */
async function pickConnectionId(deps, houseId, type) {
  const connections = await listUtilityConnections(deps, houseId);
  const options = connections.filter((connection) => !type || connection.type === type).map(toConnectionOption);
  return options.length > 0 ? pickOption({ title: 'Which bill?', options: [...options, OTHER_BILL_OPTION] }) : null;
}

export default function BillList({ houseId, toolbar, ...listProps }) {
  const deps = useDeps();
  const navigation = useNavigation();
  const endDate = addCalendarDays(useToday(), COMING_UP_DAY_COUNT);
  // A connection has one type, so one filter replaces the other.
  const [filter, setFilter] = useState(NO_FILTER);
  const isFiltered = Object.values(filter).some(Boolean);
  const billQuery = usePagedQuery(listUtilityBills, { houseId, ...filter });
  const chartQuery = useLiveQuery(getBillChart, { houseId, ...filter });
  const { data: connections = [], isLoading } = useLiveQuery(listUtilityConnections, houseId);
  const expectedBillQuery = useLiveQuery(listExpectedBills, { houseId, ...filter, endDate });
  const expectedBills = expectedBillQuery.data ?? [];
  const hasChart = chartQuery.data?.periods.length > 1;

  // A bill without its connection would leave the expected bill open, so the connection is asked for first.
  async function addBill() {
    const { type } = filter;
    const connectionId = filter.connectionId ?? (await pickConnectionId(deps, houseId, type));
    if (connectionId === undefined) return;
    navigation.navigate(ROUTES.utilityBillForm, { houseId, connectionId, ...(type && { initialValues: { type } }) });
  }

  return (
    <RecordList
      {...listProps}
      query={billQuery}
      headerQueries={[chartQuery, expectedBillQuery]}
      toolbar={
        <>
          {toolbar}
          <FilterBar
            values={filter}
            onChange={(changes) => setFilter({ ...NO_FILTER, ...changes })}
            filters={[
              { name: 'type', label: 'Type', allLabel: 'All types', options: UTILITY_TYPES },
              {
                name: 'connectionId',
                label: 'Connection',
                allLabel: 'All connections',
                options: connections.map(toConnectionOption),
                isLoading,
              },
            ]}
          />
        </>
      }
      header={
        (hasChart || expectedBills.length > 0) && (
          <>
            {hasChart && <BillChartCard {...chartQuery.data} />}
            <UpcomingSection
              title="Expected"
              detail={`Next ${COMING_UP_DAY_COUNT} days`}
              items={expectedBills}
              maxCount={EXPECTED_BILL_COUNT}
              ItemRow={ExpectedBillRow}
            />
          </>
        )
      }
      getSection={getSection}
      renderRow={(bill) => <UtilityBillRow bill={bill} />}
      emptyState={isFiltered ? NO_MATCHES : NO_BILLS}
      addLabel="Add bill"
      onAdd={addBill}
    />
  );
}
