// The page of route.params.connectionId, with its expected bills of the next 12 months.
import Card from '../../../components/common/Card';
import DetailRow from '../../../components/common/DetailRow';
import RecordList from '../../../components/common/RecordList';
import { ROUTES } from '../../../constants/routes';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { findOption } from '../../../utils/collections';
import { getUpcomingKey } from '../../houses/components/UpcomingRow';
import useHouse from '../../houses/hooks/useHouse';
import BillChartCard from '../components/BillChartCard';
import ExpectedBillRow from '../components/ExpectedBillRow';
import { REPEAT_INTERVALS } from '../constants';
import { toConnectionOption } from '../services/connectionService';
import { getConnectionSummary } from '../services/expectedBills';
import { getBillChart } from '../services/utilityBillQueries';

const NO_EXPECTED_BILLS = {
  icon: 'repeat-outline',
  title: 'No bills are expected',
  message: 'To be reminded of each bill, edit the connection and say how often it comes.',
};

export default function ConnectionDetailScreen({ navigation, route }) {
  const { houseId, connectionId } = route.params;
  const { houseName } = useHouse(houseId);
  const query = useLiveQuery(getConnectionSummary, connectionId);
  const chart = useLiveQuery(getBillChart, { houseId, connectionId }).data;
  const { connection, expectedBills = null } = query.data ?? {};
  const editConnection = () => navigation.navigate(ROUTES.connectionForm, { houseId, recordId: connectionId });

  return (
    <RecordList
      title={connection ? toConnectionOption(connection).label : 'Connection'}
      subtitle={houseName}
      actions={[connection && { icon: 'create-outline', label: 'Edit connection', onPress: editConnection }]}
      query={query}
      rows={expectedBills}
      header={
        connection && (
          <>
            <Card>
              <DetailRow label="Consumer number" value={connection.consumerNumber} />
              <DetailRow label="Bill" value={findOption(REPEAT_INTERVALS, connection.repeatMonthCount).label} />
            </Card>
            {chart?.periods.length > 1 && <BillChartCard {...chart} />}
          </>
        )
      }
      getRowKey={getUpcomingKey}
      getSection={() => ({ title: 'Expected', detail: 'Next 12 months' })}
      renderRow={(item) => <ExpectedBillRow item={item} />}
      emptyState={NO_EXPECTED_BILLS}
      addLabel="Add bill"
      onAdd={connection && (() => navigation.navigate(ROUTES.utilityBillForm, { houseId, connectionId }))}
    />
  );
}
